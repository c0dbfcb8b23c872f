import { createContext, memo, useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStableCallback } from '../../../hooks/useStableCallback.js';

// The selection reaches the cells through a context, so an edit renders only the cells that it changes.
const CellContext = createContext(null);

const CellContent = memo(function CellContent({ Choice, item, itemWidth, onSelect, ...props }) {
  return (
    <View style={[styles.cell, { width: itemWidth }]}>
      <Choice item={item} onPress={() => onSelect(item)} {...props} />
    </View>
  );
});

function Cell({ item }) {
  const { isItemSelected, ...props } = useContext(CellContext);
  return <CellContent item={item} isSelected={isItemSelected(item)} {...props} />;
}

const renderCell = ({ item }) => <Cell item={item} />;
const getCellKey = (_, index) => String(index);

/** Renders `<Choice item isSelected onPress {...choiceProps} />` for each of `items`. Other props are FlatList's. */
export function ChoiceList({
  items,
  itemWidth,
  Choice,
  choiceProps,
  isItemSelected,
  onSelect,
  ...listProps
}) {
  const selectItem = useStableCallback(onSelect);
  return (
    <CellContext value={{ ...choiceProps, Choice, itemWidth, isItemSelected, onSelect: selectItem }}>
      <FlatList data={items} renderItem={renderCell} keyExtractor={getCellKey} {...listProps} />
    </CellContext>
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: 2 } });
