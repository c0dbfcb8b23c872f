import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { isBatting } from '../../utils/shopping/demand.js';
import { findUnstashedPurchase } from '../../utils/shopping/purchaseChanges.js';
import { AddToStashButton } from './AddToStashButton.jsx';
import { BoughtCheckRow } from './BoughtCheckRow.jsx';
import { ItemSummary } from './ItemSummary.jsx';

function MainAction({ item }) {
  const navigation = useNavigation();
  if (isBatting(item)) return null;
  if (item.status !== 'bought') {
    const label = item.status === 'covered' ? 'Change fabric' : 'Check stash';
    return (
      <Button
        variant="text"
        icon="magnify"
        label={label}
        aria-label={`${label} for ${item.description}`}
        onPress={() => navigation.navigate('CheckStash', { itemId: item.id })}
        style={styles.action}
      />
    );
  }
  if (findUnstashedPurchase(item))
    return <AddToStashButton key={item.id} item={item} style={styles.action} />;
  return (
    <Text variant="strong" color="success">
      Added to your stash
    </Text>
  );
}

export const ShoppingItemCard = memo(function ShoppingItemCard({ item }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {item.status === 'covered' ? (
        <View style={styles.coveredRow}>
          <Icon name="check-circle" size={28} color="success" />
          <View style={styles.fill}>
            <ItemSummary item={item} />
          </View>
        </View>
      ) : (
        <BoughtCheckRow key={item.id} item={item} />
      )}
      <View style={styles.actions}>
        <MainAction item={item} />
        <Button
          variant="text"
          label="Edit"
          aria-label={`Edit ${item.description}`}
          onPress={() => navigation.navigate('ShoppingItemEditor', { itemId: item.id })}
          style={styles.editAction}
        />
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  coveredRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  action: { gap: 15, paddingHorizontal: 2 },
  editAction: { marginLeft: 'auto', paddingHorizontal: 10 },
});
