import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { isFabricItem } from '../../utils/shopping/demand.js';
import { findUnstashedPurchase } from '../../utils/shopping/purchaseChanges.js';
import { AddToStashButton } from './AddToStashButton.jsx';
import { BoughtCheckRow } from './BoughtCheckRow.jsx';
import { ItemAction, useIsActionInline } from './ItemAction.jsx';
import { ItemSummary } from './ItemSummary.jsx';

const hasStashAction = item =>
  item.status === 'bought' ? Boolean(findUnstashedPurchase(item)) : isFabricItem(item);

function StashAction({ item }) {
  const navigation = useNavigation();
  if (item.status === 'bought') return <AddToStashButton key={item.id} item={item} />;
  const label = item.status === 'covered' ? 'Change fabric' : 'Check stash';
  return (
    <ItemAction
      icon="magnify"
      label={label}
      aria-label={`${label} for ${item.description}`}
      onPress={() => navigation.navigate('CheckStash', { itemId: item.id })}
    />
  );
}

export const ShoppingItemCard = memo(function ShoppingItemCard({ item, isProjectShown }) {
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const isInline = useIsActionInline() || !(hasStashAction(item) || isLargeText);
  const summary = <ItemSummary item={item} isProjectShown={isProjectShown} />;
  const actions = (
    <>
      {hasStashAction(item) && <StashAction item={item} />}
      <IconButton
        icon="pencil-outline"
        color="primary"
        label={`Edit ${item.description}`}
        onPress={() => navigation.navigate('ShoppingItemEditor', { itemId: item.id })}
      />
    </>
  );

  return (
    <ListCard>
      <View style={styles.row}>
        {item.status === 'covered' ? (
          <View style={[styles.row, styles.fill, styles.covered]}>
            <Icon name="check-circle" size={28} color="success" />
            <View style={styles.fill}>{summary}</View>
          </View>
        ) : (
          <BoughtCheckRow key={`${item.status}:${item.id}`} item={item} style={styles.fill}>
            {summary}
          </BoughtCheckRow>
        )}
        {isInline && <View style={styles.actionColumn}>{actions}</View>}
      </View>
      {!isInline && <View style={[styles.row, styles.actionRow]}>{actions}</View>}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  covered: { gap: SPACING.md, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
  actionColumn: {
    alignItems: 'center',
    marginLeft: SPACING.xs,
    marginRight: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  actionRow: { justifyContent: 'flex-end', marginRight: -SPACING.md },
});
