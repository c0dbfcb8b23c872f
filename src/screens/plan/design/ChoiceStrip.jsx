import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { ChoiceCell } from './ChoiceCell.jsx';

/**
 * A labeled row of `items` that scrolls sideways, each drawn by `Choice` (see ChoiceCell). It opens with the first
 * selected item in view. Other props are passed to `Choice`.
 */
export function ChoiceStrip({
  label,
  role = 'radiogroup',
  items,
  itemWidth,
  isItemSelected,
  onSelect,
  ...choiceProps
}) {
  const { contentWidth } = useLayout();
  const selectItem = useStableCallback(onSelect);
  const visibleCount = Math.max(1, Math.floor(contentWidth / itemWidth));
  const [initialIndex] = useState(() => {
    const selectedIndex = items.findIndex(isItemSelected);
    if (selectedIndex < visibleCount) return 0;
    return Math.min(selectedIndex - Math.floor(visibleCount / 2), items.length - visibleCount);
  });
  return (
    <View role={role} aria-label={label}>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
      <FlatList
        horizontal
        data={items}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <ChoiceCell
            item={item}
            width={itemWidth}
            isSelected={isItemSelected(item)}
            onSelect={selectItem}
            {...choiceProps}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount + 1}
        maxToRenderPerBatch={visibleCount}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg, marginTop: SPACING.xs },
  content: { paddingHorizontal: SPACING.md },
});
