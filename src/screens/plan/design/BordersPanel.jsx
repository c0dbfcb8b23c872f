import { View } from 'react-native';
import { SegmentedControl } from '../../../components/fields/SegmentedControl.jsx';
import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { Text } from '../../../components/Text.jsx';
import { BORDER_PARTS, EDGE_CORNERSTONE_LABELS, PART_LABELS } from '../../../constants/quiltPlan.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { createOptions } from '../../../utils/fields/options.js';
import { createBorderEdit } from '../../../utils/plan/designEdits.js';
import { isOnPoint } from '../../../utils/plan/quiltSize.js';
import { listSizeChoices } from '../../../utils/plan/sizeChoices.js';
import { Panel, StepperRow } from './Panel.jsx';
import { Stepper } from './Stepper.jsx';

function WidthStepper({ kind, ...props }) {
  const measure = useMeasure();
  return (
    <Stepper
      choices={[0, ...listSizeChoices(kind, measure.units)]}
      formatValue={widthIn => (widthIn === 0 ? 'None' : measure.formatLength(widthIn))}
      {...props}
    />
  );
}

function SashingOptions({ design, onEdit }) {
  if (isOnPoint(design)) {
    return (
      <View>
        <Text aria-hidden variant="caption" color="textMuted">
          Cornerstones at the edge
        </Text>
        <SegmentedControl
          label="Cornerstones at the edge"
          options={createOptions(EDGE_CORNERSTONE_LABELS)}
          value={design.edgeCornerstones}
          onChange={edgeCornerstones => onEdit({ edgeCornerstones })}
        />
      </View>
    );
  }
  return (
    <View>
      <SwitchRow
        label="Cornerstones"
        value={design.hasCornerstones}
        onChange={hasCornerstones => onEdit({ hasCornerstones })}
      />
      <SwitchRow
        label="Sashing around the outside"
        value={design.hasOuterSashing}
        onChange={hasOuterSashing => onEdit({ hasOuterSashing })}
      />
    </View>
  );
}

export function BordersPanel({ quilt: { design }, footer, onEdit }) {
  const { borderWidthsIn } = design;
  return (
    <Panel footer={footer}>
      <StepperRow>
        <WidthStepper
          kind="sashing"
          label="Sashing"
          value={design.sashingIn}
          onChange={sashingIn => onEdit({ sashingIn })}
        />
        {BORDER_PARTS.slice(0, borderWidthsIn.length + 1).map((part, index) => (
          <WidthStepper
            key={part}
            kind="border"
            label={PART_LABELS[part]}
            value={borderWidthsIn[index] ?? 0}
            onChange={widthIn => onEdit(latest => createBorderEdit(latest, index, widthIn))}
          />
        ))}
      </StepperRow>
      {design.sashingIn > 0 ? (
        <SashingOptions design={design} onEdit={onEdit} />
      ) : (
        <Text variant="caption" color="textMuted">
          Sashing runs between the blocks, and borders frame the whole top. These are finished widths.
        </Text>
      )}
    </Panel>
  );
}
