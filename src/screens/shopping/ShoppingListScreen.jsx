import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { CheckRow } from '../../components/fields/CheckRow.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { useRecord, useRecords } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { putRecord } from '../../utils/storage/changes.js';
import { sortAscending } from '../../utils/storage/sortRecords.js';

function ShoppingItemRow({ item }) {
  const { formatPurchase } = useMeasure();
  const project = useRecord('projects', item.projectId);
  const runTransaction = useTransaction();
  const setBought = isBought =>
    runTransaction(() => [putRecord('shoppingItems', { ...item, status: isBought ? 'bought' : 'to_buy' })]);
  return (
    <ListCard>
      <CheckRow isChecked={item.status === 'bought'} onChange={setBought}>
        <Text variant="large">
          {formatPurchase(item.amountYards * INCHES_PER_YARD)} · {item.description}
        </Text>
        {project && <Text color="textMuted">{project.name}</Text>}
      </CheckRow>
    </ListCard>
  );
}

export function ShoppingListScreen({ navigation }) {
  const items = sortAscending(useRecords('shoppingItems'), 'createdAt');
  const createGroup = (heading, groupItems) =>
    groupItems.length > 0 ? [{ id: heading, heading }, ...groupItems] : [];
  const rows = [
    ...createGroup(
      'To buy',
      items.filter(item => item.status !== 'bought'),
    ),
    ...createGroup(
      'Bought',
      items.filter(item => item.status === 'bought'),
    ),
  ];
  return (
    <Screen title="Shopping List" isScrollable={false}>
      <ScreenList
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.heading ? 'heading' : 'item')}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.heading ? <Heading>{row.heading}</Heading> : <ShoppingItemRow item={row} />}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            title="Nothing to buy"
            message="Work out a back or a binding, then add it here."
            actions={[{ label: 'Open the calculators', onPress: () => navigation.navigate('Calculators') }]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
