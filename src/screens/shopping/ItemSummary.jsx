import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/stash/ColorFamilyField.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { Text } from '../../components/Text.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { listChosenFabricIds } from '../../utils/shopping/coverage.js';
import { formatItemAmount, listItemDetails } from '../../utils/shopping/describeItems.js';
import { formatReservedAmount } from '../../utils/stash/fabricAmount.js';

function ReservedFabric({ reservation }) {
  const measure = useMeasure();
  const fabric = useRecord('fabrics', reservation.fabricId);
  if (!fabric) return null;
  return (
    <View style={[styles.line, styles.reservation]}>
      <FabricSwatch fabric={fabric} size={32} />
      <Text color="success">
        {formatReservedAmount(fabric, [reservation], measure)} of your {fabric.name}
      </Text>
    </View>
  );
}

/** What an item is, in type that reads at arm's length, and what the stash gives toward it. */
export function ItemSummary({ item }) {
  const colors = useColors();
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const project = useRecord('projects', item.projectId);
  const details = listItemDetails(item, measure).join(' · ');
  const isOpen = item.status === 'to_buy';
  const chosenFabricIds = listChosenFabricIds(item);

  return (
    <>
      <View style={styles.heading}>
        <Text variant={isOpen && !isLargeText ? 'display' : 'title'} color={isOpen ? 'text' : 'textMuted'}>
          {formatItemAmount(item, measure)}
        </Text>
        {project && (
          <View style={[styles.projectLabel, { backgroundColor: colors.primarySoft }]}>
            <Text variant="captionStrong" color="primary" numberOfLines={2}>
              {project.name}
            </Text>
          </View>
        )}
      </View>
      <Text variant={isLargeText ? 'strong' : 'large'}>{item.description}</Text>
      {details ? (
        <View style={styles.line}>
          {item.colorFamily && <ColorDot colorFamily={item.colorFamily} size={16} />}
          <Text color="textMuted">{details}</Text>
        </View>
      ) : null}
      {isOpen && item.purchases.length > 0 && (
        <Text color="warning">
          Besides the {formatItemAmount({ ...item, status: 'bought' }, measure)} you have bought
        </Text>
      )}
      {item.reservations
        .filter(({ fabricId }) => chosenFabricIds.includes(fabricId))
        .map(reservation => (
          <ReservedFabric key={reservation.fabricId} reservation={reservation} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  projectLabel: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reservation: { marginVertical: SPACING.xs },
});
