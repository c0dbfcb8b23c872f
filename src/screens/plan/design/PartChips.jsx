import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { ChipScroller } from '../../../components/stash/FilterChip.jsx';
import { PART_LABELS } from '../../../constants/quiltPlan.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { getFabricKey } from '../../../utils/plan/planFabrics.js';
import { PlanSwatch } from '../PlanSwatch.jsx';

const SWATCH_SIZE = 24;
const SWATCH_OVERLAP = 12;

/** Picks one of the quilt's parts. Each chip shows the part's fabrics. */
export function PartChips({ quilt: { design, parts, fabrics }, value, onChange }) {
  const renderSwatches = part => (
    <View style={styles.swatches}>
      {design.fabrics[part].map(getFabricKey).map(key => (
        <PlanSwatch key={key} fabric={fabrics[key]} size={SWATCH_SIZE} style={styles.swatch} />
      ))}
    </View>
  );
  return (
    <ChipScroller role="radiogroup" aria-label="Part of the quilt">
      {parts.map(part => (
        <Chip
          key={part}
          role="radio"
          label={PART_LABELS[part]}
          picture={renderSwatches(part)}
          isSelected={part === value}
          onPress={() => onChange(part)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', paddingLeft: SWATCH_OVERLAP - SPACING.xs },
  swatch: { borderRadius: RADII.pill, marginLeft: -SWATCH_OVERLAP },
});
