import { useMemo } from 'react';
import { SegmentedControl } from '../../../components/fields/SegmentedControl.jsx';
import { ARRANGEMENT_LABELS, SETTING_LABELS } from '../../../constants/quiltPlan.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { createOptions } from '../../../utils/fields/options.js';
import { findTurnableBlockKey } from '../../../utils/plan/blockGeometry.js';
import { createAlternateEdit, createArrangementEdit } from '../../../utils/plan/designEdits.js';
import { listAlternateKeys } from '../../../utils/plan/sizeChoices.js';
import { ArrangementChoice, BlockChoice } from './BlockChoice.jsx';
import { BlockTurner } from './BlockTurner.jsx';
import { ChoiceStrip } from './ChoiceStrip.jsx';
import { Panel } from './Panel.jsx';

const ARRANGEMENTS = Object.keys(ARRANGEMENT_LABELS);
const CHOICE_WIDTH = 86;

export function LayoutPanel({ quilt: { design, grid }, footer, markedPosition, onMark, onTurn, onEdit }) {
  const { units } = useMeasure();
  const itemWidth = CHOICE_WIDTH * useLayout().fontScale;
  const turnableKey = findTurnableBlockKey(design);
  const alternateKeys = useMemo(
    () => [null, ...listAlternateKeys(design.blockKey, units)],
    [design.blockKey, units],
  );

  return (
    <Panel footer={footer}>
      <SegmentedControl
        label="Setting"
        options={createOptions(SETTING_LABELS)}
        value={design.setting}
        onChange={setting => onEdit({ setting })}
      />
      {turnableKey && (
        <ChoiceStrip
          label="Arrangement"
          items={ARRANGEMENTS}
          itemWidth={itemWidth}
          Choice={ArrangementChoice}
          choiceProps={{ blockKey: turnableKey }}
          isItemSelected={arrangement => arrangement === design.arrangement}
          onSelect={arrangement => onEdit(createArrangementEdit(arrangement))}
        />
      )}
      <ChoiceStrip
        label="Alternate block"
        items={alternateKeys}
        itemWidth={itemWidth}
        Choice={BlockChoice}
        isItemSelected={key => key === design.alternateKey}
        onSelect={key => onEdit(createAlternateEdit(design, key, units))}
      />
      {turnableKey && <BlockTurner grid={grid} position={markedPosition} onMark={onMark} onTurn={onTurn} />}
    </Panel>
  );
}
