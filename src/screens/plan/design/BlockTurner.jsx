import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { CollapsibleSection } from '../../../components/Section.jsx';
import { findBlock } from '../../../utils/plan/quiltGrid.js';
import { StepperRow } from './Panel.jsx';
import { CountStepper, Stepper } from './Stepper.jsx';

const TURN_LABELS = ['Upright', 'Turned right', 'Upside down', 'Turned left'];

/** Turns a block by its row and column, for screen readers and for blocks too small to tap. */
export function BlockTurner({ grid, position, onMark, onTurn }) {
  const block = findBlock(grid, position) ?? findBlock(grid, { row: 0, column: 0 });
  const countColumns = row => grid.blocks.filter(other => other.row === row).length;
  const rowCount = Math.max(...grid.blocks.map(other => other.row)) + 1;
  // On point, a quilt one block across has no blocks in its odd rows.
  const rowNumbers = Array.from({ length: rowCount }, (_, row) => row + 1).filter(
    number => countColumns(number - 1) > 0,
  );

  function markRow(number) {
    onMark({ row: number - 1, column: Math.min(block.column, countColumns(number - 1) - 1) });
  }

  function turnBlock() {
    onMark(block);
    onTurn(block);
    AccessibilityInfo.announceForAccessibility(TURN_LABELS[(block.tile.turn + 1) % 4]);
  }

  return (
    <CollapsibleSection title="Turn one block" subtitle="By its row and column">
      <StepperRow>
        <Stepper label="Row" value={block.row + 1} choices={rowNumbers} onChange={markRow} />
        <CountStepper
          label="Column"
          value={block.column + 1}
          max={countColumns(block.row)}
          onChange={number => onMark({ row: block.row, column: number - 1 })}
        />
      </StepperRow>
      <Button variant="outline" icon="rotate-right" label="Turn this block" onPress={turnBlock} />
    </CollapsibleSection>
  );
}
