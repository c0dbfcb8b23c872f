import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';

/** A labeled row of `items` that scrolls sideways. It opens with `selectedIndex` in view. */
export function ChoiceStrip({ label, role = 'radiogroup', items, itemWidth, selectedIndex, renderItem }) {
  const { contentWidth } = useLayout();
  const visibleCount = Math.max(1, Math.floor(contentWidth / itemWidth));
  const [initialIndex] = useState(
    selectedIndex < visibleCount
      ? 0
      : Math.min(selectedIndex - Math.floor(visibleCount / 2), items.length - visibleCount),
  );
  return (
    <View role={role} aria-label={label}>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
      <FlatList
        horizontal
        data={items}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <View style={[styles.item, { width: itemWidth }]}>{renderItem(item)}</View>}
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
  content: { paddingHorizontal: SPACING.lg },
  item: { paddingRight: SPACING.xs },
});
