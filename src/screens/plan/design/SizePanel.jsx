import { useState } from 'react';
import { Chip } from '../../../components/Chip.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { MAX_BLOCKS_PER_SIDE } from '../../../constants/quiltPlan.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { listOfferedSizes } from '../../../utils/plan/sizeChoices.js';
import { StandardSizeDialog } from '../../projects/StandardSizeDialog.jsx';
import { ChoiceStrip } from './ChoiceStrip.jsx';
import { Panel, StepperRow } from './Panel.jsx';
import { CountStepper } from './Stepper.jsx';

const CHIP_PADDING = 36;
const CHARACTER_WIDTH = 9;

function SizeChoice({ item, ...props }) {
  return <Chip role="radio" label={useMeasure().formatLength(item)} {...props} />;
}

export function SizePanel({ quilt: { design }, footer, onEdit }) {
  const measure = useMeasure();
  const { fontScale } = useLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const blockSizes = listOfferedSizes(design, measure.units);
  const chipTextWidth =
    CHARACTER_WIDTH * Math.max(...blockSizes.map(blockIn => measure.formatLength(blockIn).length));
  const { targetSize } = design;

  function fitSize(size) {
    setIsDialogOpen(false);
    onEdit({ targetSize: size });
  }

  return (
    <Panel footer={footer}>
      <ChoiceStrip
        label="Finished block size"
        items={blockSizes}
        scrollKey={blockSizes.length}
        itemWidth={CHIP_PADDING + chipTextWidth * fontScale}
        Choice={SizeChoice}
        isItemSelected={blockIn => blockIn === design.blockIn}
        onSelect={blockIn => onEdit({ blockIn })}
      />
      <StepperRow>
        <CountStepper
          label="Across"
          value={design.across}
          max={MAX_BLOCKS_PER_SIDE}
          onChange={across => onEdit({ across, targetSize: null })}
        />
        <CountStepper
          label="Down"
          value={design.down}
          max={MAX_BLOCKS_PER_SIDE}
          onChange={down => onEdit({ down, targetSize: null })}
        />
      </StepperRow>
      <ListRow
        icon="bed-outline"
        title="Fit a bed"
        subtitle={
          targetSize
            ? `Keeping the top near ${measure.formatSize(targetSize.widthIn, targetSize.lengthIn)}`
            : 'Choose a size, and the rows and columns follow'
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <StandardSizeDialog measure={measure} onSelect={fitSize} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </Panel>
  );
}
