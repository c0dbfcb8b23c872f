import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { FabricPickerDialog } from '../../../components/stash/FabricPickerDialog.jsx';
import { MAX_MIXED_FABRICS, MIXABLE_PARTS, PART_LABELS, SOLIDS } from '../../../constants/quiltPlan.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { createFabricEdit } from '../../../utils/plan/designEdits.js';
import {
  createStashChoice,
  getFabricKey,
  listSuggestedFabrics,
  toggleChoice,
} from '../../../utils/plan/planFabrics.js';
import { PlanSwatch } from '../PlanSwatch.jsx';
import { ChoiceStrip } from './ChoiceStrip.jsx';
import { IconTile } from '../IconTile.jsx';
import { Panel, PANEL_PADDING } from './Panel.jsx';
import { PictureChoice } from './PictureChoice.jsx';

const SOLID_CHOICES = Object.values(SOLIDS);
const STASH_ITEM_WIDTH = 78;
const SOLID_ITEM_WIDTH = 66;
const STASH_SWATCH_SIZE = 52;
const SOLID_SWATCH_SIZE = 40;
const SEARCH_ITEM = 'search';

function PartChips({ quilt: { design, parts, fabrics }, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Part of the quilt"
      showsHorizontalScrollIndicator={false}
      style={styles.parts}
      contentContainerStyle={styles.partsContent}
    >
      {parts.map(part => (
        <Chip
          key={part}
          role="radio"
          label={PART_LABELS[part]}
          picture={
            <PlanSwatch
              fabric={fabrics[getFabricKey(design.fabrics[part][0])]}
              size={24}
              style={styles.partSwatch}
            />
          }
          isSelected={part === value}
          onPress={() => onChange(part)}
        />
      ))}
    </ScrollView>
  );
}

function PartFabrics({ design, part, stashFabrics, onEdit }) {
  const { fontScale } = useLayout();
  const { showToast } = useFeedback();
  const choices = design.fabrics[part];
  const [isMixRequested, setIsMixRequested] = useState(choices.length > 1);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isMixing = isMixRequested || choices.length > 1;
  const isChosen = key => choices.some(choice => getFabricKey(choice) === key);

  function selectChoice(choice) {
    setIsSearchOpen(false);
    const nextChoices = isMixing ? toggleChoice(choices, choice) : [choice];
    if (nextChoices.length > MAX_MIXED_FABRICS) showToast(`A mix takes up to ${MAX_MIXED_FABRICS} fabrics.`);
    else if (nextChoices.length > 0) onEdit(createFabricEdit(design, part, nextChoices));
  }

  function changeMixing(isOn) {
    setIsMixRequested(isOn);
    if (!isOn) onEdit(createFabricEdit(design, part, choices.slice(0, 1)));
  }

  const renderChoice = (choice, swatch) => (
    <PictureChoice
      role={isMixing ? 'checkbox' : 'radio'}
      label={choice.name}
      numberOfLines={1}
      isSelected={isChosen(getFabricKey(choice))}
      onPress={() => selectChoice(choice)}
    >
      {swatch}
    </PictureChoice>
  );
  const renderStashItem = item =>
    item === SEARCH_ITEM ? (
      <PictureChoice role="button" label="Search" onPress={() => setIsSearchOpen(true)}>
        <IconTile icon="magnify" size={STASH_SWATCH_SIZE} />
      </PictureChoice>
    ) : (
      renderChoice(
        createStashChoice(item),
        <PlanSwatch fabric={{ stashFabric: item }} size={STASH_SWATCH_SIZE} />,
      )
    );

  return (
    <>
      {stashFabrics.length > 0 && (
        <ChoiceStrip
          label="Your stash"
          role="group"
          items={[SEARCH_ITEM, ...stashFabrics]}
          itemWidth={STASH_ITEM_WIDTH * fontScale}
          selectedIndex={1 + stashFabrics.findIndex(fabric => isChosen(fabric.id))}
          renderItem={renderStashItem}
        />
      )}
      <ChoiceStrip
        label="Plain colors, for fabric not yet bought"
        role="group"
        items={SOLID_CHOICES}
        itemWidth={SOLID_ITEM_WIDTH * fontScale}
        selectedIndex={SOLID_CHOICES.findIndex(solid => isChosen(getFabricKey(solid)))}
        renderItem={solid => renderChoice(solid, <PlanSwatch fabric={solid} size={SOLID_SWATCH_SIZE} />)}
      />
      {MIXABLE_PARTS.includes(part) && (
        <SwitchRow
          label="Mix several fabrics"
          hint="The blocks take turns with them, for a scrappy look."
          value={isMixing}
          onChange={changeMixing}
        />
      )}
      {isSearchOpen && (
        <FabricPickerDialog
          title={`Fabric for ${PART_LABELS[part].toLowerCase()}`}
          excludedIds={choices.map(choice => choice.stashId)}
          onSelect={fabric => selectChoice(createStashChoice(fabric))}
          onDismiss={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

export function FabricsPanel({ projectId, quilt, header, onEdit }) {
  const allFabrics = useRecords('fabrics');
  const stashFabrics = useMemo(() => listSuggestedFabrics(allFabrics, projectId), [allFabrics, projectId]);
  const [selectedPart, setSelectedPart] = useState('main');
  // Undo can take the selected part out of the quilt.
  const part = quilt.parts.includes(selectedPart) ? selectedPart : quilt.parts[0];
  const chosenFabrics = Object.values(quilt.fabrics).flatMap(fabric => fabric.stashFabric ?? []);
  return (
    <Panel header={header}>
      <PartChips quilt={quilt} value={part} onChange={setSelectedPart} />
      <PartFabrics
        key={part}
        design={quilt.design}
        part={part}
        stashFabrics={[...chosenFabrics.filter(fabric => !stashFabrics.includes(fabric)), ...stashFabrics]}
        onEdit={onEdit}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  parts: { marginHorizontal: -PANEL_PADDING },
  partsContent: { gap: SPACING.sm, paddingHorizontal: PANEL_PADDING },
  partSwatch: { borderRadius: RADII.pill, marginLeft: -SPACING.xs },
});
