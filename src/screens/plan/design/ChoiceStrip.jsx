import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { ChoiceList } from './ChoiceList.jsx';

/**
 * A labeled ChoiceList that scrolls sideways. It shows the selection when it opens and when `scrollKey` changes.
 * With `isCompact` it fills the rest of a row, and only screen readers get its label.
 */
export function ChoiceStrip({ label, isCompact = false, role = 'radiogroup', scrollKey, ...props }) {
  const { items, itemWidth, isItemSelected } = props;
  const visibleCount = Math.max(1, Math.floor(useLayout().contentWidth / itemWidth));
  const selectedIndex = items.findIndex(isItemSelected);
  const startIndex =
    selectedIndex < visibleCount
      ? 0
      : Math.min(selectedIndex - Math.floor(visibleCount / 2), items.length - visibleCount);
  const [initialIndex] = useState(startIndex);
  const listRef = useRef(null);
  const scrollKeyRef = useRef(scrollKey);

  useEffect(() => {
    if (scrollKeyRef.current !== scrollKey)
      listRef.current.scrollToIndex({ index: startIndex, animated: false });
    scrollKeyRef.current = scrollKey;
  }, [scrollKey, startIndex]);

  const getItemLayout = useCallback(
    (_, index) => ({ index, length: itemWidth, offset: index * itemWidth }),
    [itemWidth],
  );

  return (
    <View role={role} aria-label={label} style={isCompact && styles.compact}>
      {!isCompact && (
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      <ChoiceList
        ref={listRef}
        horizontal
        getItemLayout={getItemLayout}
        initialScrollIndex={Math.min(initialIndex, items.length - 1)}
        initialNumToRender={visibleCount + 1}
        maxToRenderPerBatch={visibleCount}
        showsHorizontalScrollIndicator={false}
        style={isCompact ? styles.compactList : styles.list}
        contentContainerStyle={!isCompact && styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg, marginTop: SPACING.xs },
  compact: { flex: 1 },
  compactList: { marginRight: -SPACING.lg },
  content: { paddingHorizontal: SPACING.md },
});
