import { StyleSheet, View } from 'react-native';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { Text } from '../../components/Text.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useReservationsByFabric } from '../../hooks/useFabrics.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { formatStockAmount } from '../../utils/stash/fabricAmount.js';
import { formatFabricColor } from '../../utils/stash/fabricColor.js';
import { loadDuplicateIndex } from '../../utils/stash/loadDuplicateIndex.js';
import { canMergeFabrics } from '../../utils/stash/mergeFabric.js';

function OwnedFabric({ fabric, explanation }) {
  const measure = useMeasure();
  const reservations = useReservationsByFabric().get(fabric.id) ?? [];
  return (
    <>
      <View>
        <FabricSwatch fabric={fabric} style={styles.picture} />
        <Text variant="large">{fabric.name}</Text>
        <Text variant="strong">{formatStockAmount(fabric, reservations, measure)}</Text>
        <Text variant="caption" color="textMuted">
          {[formatFabricColor(fabric), fabric.designerLine].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text>{explanation}</Text>
    </>
  );
}

/**
 * Returns `promptDuplicate({ fabric, explanation, reuseLabel? })`, which shows "You already own this".
 * It resolves to 'keep', to 'reuse' for the button that `reuseLabel` adds, or to null when it is cancelled.
 */
export function useDuplicatePrompt() {
  const { showPrompt } = useFeedback();
  return ({ fabric, explanation, reuseLabel }) =>
    showPrompt({
      title: 'You already own this',
      content: <OwnedFabric fabric={fabric} explanation={explanation} />,
      actions: [
        ...(reuseLabel
          ? [{ label: reuseLabel, value: 'reuse', variant: 'outline', style: styles.wideAction }]
          : []),
        { label: 'Cancel', value: null, style: styles.action },
        { label: 'Keep', value: 'keep', variant: 'primary', style: styles.action },
      ],
    });
}

/**
 * Returns `checkFabric(candidate, previous?)` for a fabric on its way into the stash. `previous` is its saved record,
 * whose own match is not raised again. Resolves to `{ mergeIntoId }`, which is null unless the user adds to the
 * quantity of the match, or to null when the user cancels.
 */
export function useFabricDuplicateCheck() {
  const store = useRecordStore();
  const promptDuplicate = useDuplicatePrompt();

  return async function checkFabric(candidate, previous) {
    const fabric = (await loadDuplicateIndex(store)).findNewDuplicate(candidate, previous);
    if (!fabric) return { mergeIntoId: null };
    const canMerge = !previous && canMergeFabrics(fabric, candidate);
    const choice = await promptDuplicate({
      fabric,
      explanation: 'Keep this one as a separate entry?',
      reuseLabel: canMerge ? `Add ${candidate.quantity} to its quantity` : null,
    });
    return choice && { mergeIntoId: choice === 'reuse' ? fabric.id : null };
  };
}

const styles = StyleSheet.create({
  picture: { height: 110, marginBottom: SPACING.sm, borderRadius: RADII.md },
  wideAction: { width: '100%' },
  action: { flexGrow: 1 },
});
