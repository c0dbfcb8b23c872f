import { SegmentedControl } from '../../../components/fields/SegmentedControl.jsx';
import { BLOCKS } from '../../../constants/blocks.js';
import { ARRANGEMENT_LABELS, SETTING_LABELS } from '../../../constants/quiltPlan.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { createOptions } from '../../../utils/fields/options.js';
import { findTurnableBlockKey } from '../../../utils/plan/blockGeometry.js';
import { createAlternateEdit, createArrangementEdit } from '../../../utils/plan/designEdits.js';
import { listAlternateKeys } from '../../../utils/plan/sizeChoices.js';
import { BlockPicture } from './BlockPicture.jsx';
import { BlockTurner } from './BlockTurner.jsx';
import { ChoiceStrip } from './ChoiceStrip.jsx';
import { IconTile } from '../IconTile.jsx';
import { Panel } from './Panel.jsx';
import { PictureChoice } from './PictureChoice.jsx';

const ARRANGEMENTS = Object.keys(ARRANGEMENT_LABELS);
const CHOICE_WIDTH = 82;
const PICTURE_SIZE = 52;

export function LayoutPanel({ quilt: { design, grid }, header, markedPosition, onMark, onTurn, onEdit }) {
  const { units } = useMeasure();
  const itemWidth = CHOICE_WIDTH * useLayout().fontScale;
  const turnableKey = findTurnableBlockKey(design);
  const alternateKeys = [null, ...listAlternateKeys(design.blockKey, units)];

  const renderArrangement = arrangement => (
    <PictureChoice
      label={ARRANGEMENT_LABELS[arrangement]}
      numberOfLines={1}
      isSelected={arrangement === design.arrangement}
      onPress={() => onEdit(createArrangementEdit(arrangement))}
    >
      <BlockPicture blockKey={turnableKey} arrangement={arrangement} size={PICTURE_SIZE} />
    </PictureChoice>
  );
  const renderAlternate = key => (
    <PictureChoice
      label={BLOCKS[key]?.name ?? 'None'}
      isSelected={key === design.alternateKey}
      onPress={() => onEdit(createAlternateEdit(design, key, units))}
    >
      {key ? (
        <BlockPicture blockKey={key} size={PICTURE_SIZE} />
      ) : (
        <IconTile icon="cancel" size={PICTURE_SIZE} />
      )}
    </PictureChoice>
  );

  return (
    <Panel header={header}>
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
          selectedIndex={ARRANGEMENTS.indexOf(design.arrangement)}
          renderItem={renderArrangement}
        />
      )}
      <ChoiceStrip
        label="Alternate block"
        items={alternateKeys}
        itemWidth={itemWidth}
        selectedIndex={alternateKeys.indexOf(design.alternateKey)}
        renderItem={renderAlternate}
      />
      {turnableKey && <BlockTurner grid={grid} position={markedPosition} onMark={onMark} onTurn={onTurn} />}
    </Panel>
  );
}
