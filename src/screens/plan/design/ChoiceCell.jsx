import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

/** Renders `<Choice item isSelected onPress />`. It is memoized, so an edit renders only the cells that change. */
export const ChoiceCell = memo(function ChoiceCell({ Choice, item, width, onSelect, ...props }) {
  return (
    <View style={[styles.cell, { width }]}>
      <Choice item={item} onPress={() => onSelect(item)} {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ cell: { paddingHorizontal: 2 } });
