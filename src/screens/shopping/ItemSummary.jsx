import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/stash/ColorFamilyField.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { listChosenFabricIds } from '../../utils/shopping/coverage.js';
import { isNotion } from '../../utils/shopping/demand.js';
import {
  describeEarlierPurchases,
  formatItemAmount,
  listItemDetails,
} from '../../utils/shopping/describeItems.js';
import { formatReservedAmount } from '../../utils/stash/fabricAmount.js';

function ReservedFabric({ reservation, isPartial }) {
  const measure = useMeasure();
  const fabric = useRecord('fabrics', reservation.fabricId);
  if (!fabric) return null;
  return (
    <View style={[styles.line, styles.reservation]}>
      <FabricSwatch fabric={fabric} size={28} />
      <Text variant="caption" color="success">
        {isPartial && 'On top of '}
        {formatReservedAmount(fabric, [reservation], measure)} of your {fabric.name}
      </Text>
    </View>
  );
}

function ItemHeading({ item }) {
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const isOpen = item.status === 'to_buy';
  const isProminent = isOpen && item.cutType === 'yardage' && !isLargeText;
  return (
    <>
      {!(isNotion(item) && item.notionCount === 1) && (
        <Text variant={isProminent ? 'display' : 'title'} color={isOpen ? 'text' : 'textMuted'}>
          {formatItemAmount(item, measure)}
          {isOpen && item.shortfall && <Text variant="title"> more</Text>}
        </Text>
      )}
      <Text variant={isOpen && !isLargeText ? 'large' : 'strong'}>{item.description}</Text>
    </>
  );
}

/** What an item is, in type that reads at arm's length, and what the stash gives toward it. */
export function ItemSummary({ item, isProjectShown }) {
  const measure = useMeasure();
  const project = useRecord('projects', item.projectId);
  const details = listItemDetails(item, measure).join(' · ');
  const chosenFabricIds = listChosenFabricIds(item);
  const hasPurchases = item.purchases.length > 0;

  return (
    <>
      <ItemHeading item={item} />
      {details ? (
        <View style={styles.line}>
          {item.colorFamily && <ColorDot colorFamily={item.colorFamily} size={16} />}
          <Text color="textMuted">{details}</Text>
        </View>
      ) : null}
      {isProjectShown && project && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          for {project.name}
        </Text>
      )}
      {item.status === 'to_buy' && hasPurchases && (
        <Text variant="caption" color="warning">
          {describeEarlierPurchases(item, measure)}
        </Text>
      )}
      {item.status === 'bought' && hasPurchases && item.purchases.every(purchase => purchase.fabricId) && (
        <Text variant="captionStrong" color="success">
          Added to your stash
        </Text>
      )}
      {item.status !== 'bought' &&
        item.reservations
          .filter(({ fabricId }) => chosenFabricIds.includes(fabricId))
          .map(reservation => (
            <ReservedFabric
              key={reservation.fabricId}
              reservation={reservation}
              isPartial={item.status === 'to_buy'}
            />
          ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  reservation: { marginTop: SPACING.xs },
});
