import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { FabricPickerDialog } from '../../../components/stash/FabricPickerDialog.jsx';
import { Text } from '../../../components/Text.jsx';
import { MAX_MIXED_FABRICS, MIXABLE_PARTS, PART_LABELS, SOLIDS } from '../../../constants/quiltPlan.js';
import { SPACING } from '../../../constants/theme.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createFabricEdit } from '../../../utils/plan/designEdits.js';
import {
  createStashChoice,
  getFabricKey,
  hasCustomMix,
  toggleMixChoice,
} from '../../../utils/plan/planFabrics.js';
import { ChoiceStrip } from './ChoiceStrip.jsx';
import { SolidChoice, SourceSwitch, StashChoice } from './FabricChoice.jsx';
import { OneWaySwitches } from './OneWaySwitches.jsx';

const SOLID_CHOICES = Object.values(SOLIDS);
const STASH_ITEM_WIDTH = 86;
const SOLID_ITEM_WIDTH = 68;

/** Chooses the fabric of one `part`, or a mix of several. */
export function PartFabrics({ quilt, part, stashFabrics, isCompact, onEdit, onSearchResult }) {
  const { design } = quilt;
  const { fontScale } = useLayout();
  const { showToast } = useFeedback();
  const choices = design.fabrics[part];
  const stashItems = useMemo(() => [null, ...stashFabrics], [stashFabrics]);
  // A part without a custom mix is mixing only while it is the part named here.
  const [mixingPart, setMixingPart] = useState(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isStashShown, setIsStashShown] = useState(true);
  const hasStash = stashFabrics.length > 0;
  const isMixable = MIXABLE_PARTS.includes(part);
  const isMixing = mixingPart === part || hasCustomMix(design, part);
  const mixHint = isMixing ? ': tap to add to the mix or remove' : '';
  const isChosen = key => choices.some(choice => getFabricKey(choice) === key);

  function selectChoice(choice) {
    if (isMixing) setMixingPart(part);
    onEdit(latest => {
      const nextChoices = isMixing ? toggleMixChoice(latest, part, choice) : [choice];
      const isTooMany = nextChoices.length > MAX_MIXED_FABRICS;
      if (isTooMany) showToast(`A mix takes up to ${MAX_MIXED_FABRICS} fabrics.`);
      return isTooMany || nextChoices.length === 0 ? {} : createFabricEdit(latest, part, nextChoices);
    });
  }

  function selectSearchResult(fabric) {
    setIsSearchOpen(false);
    onSearchResult(fabric);
    selectChoice(createStashChoice(fabric));
  }

  function changeMixing(isOn) {
    setMixingPart(isOn ? part : null);
    if (!isOn) onEdit(createFabricEdit(design, part, choices.slice(0, 1)));
  }

  const stashStrip = (
    <ChoiceStrip
      key="stash"
      label={`Your stash${mixHint || (isMixable ? ': pick one, or mix several below' : '')}`}
      role="group"
      isCompact={isCompact}
      items={stashItems}
      itemWidth={STASH_ITEM_WIDTH * fontScale}
      Choice={StashChoice}
      choiceProps={{ isMixing }}
      scrollKey={part}
      isItemSelected={fabric => isChosen(fabric?.id)}
      onSelect={fabric => (fabric ? selectChoice(createStashChoice(fabric)) : setIsSearchOpen(true))}
    />
  );
  const solidStrip = (
    <ChoiceStrip
      key="solids"
      label={`Plain colors${mixHint || ', for fabric not yet bought'}`}
      role="group"
      isCompact={isCompact}
      items={SOLID_CHOICES}
      itemWidth={SOLID_ITEM_WIDTH * fontScale}
      Choice={SolidChoice}
      choiceProps={{ isMixing }}
      scrollKey={part}
      isItemSelected={solid => isChosen(getFabricKey(solid))}
      onSelect={selectChoice}
    />
  );

  return (
    <>
      {isCompact ? (
        <View style={styles.compactRow}>
          {hasStash && (
            <SourceSwitch isStashShown={isStashShown} onPress={() => setIsStashShown(!isStashShown)} />
          )}
          {hasStash && isStashShown ? stashStrip : solidStrip}
        </View>
      ) : (
        <>
          {hasStash && stashStrip}
          {solidStrip}
        </>
      )}
      {isMixable && (
        <SwitchRow
          label="Mix several fabrics"
          hint="The blocks take turns with them, for a scrappy look."
          value={isMixing}
          onChange={changeMixing}
        />
      )}
      <OneWaySwitches quilt={quilt} part={part} onEdit={onEdit} />
      {!hasStash && (
        <Text variant="caption" color="textMuted">
          Add fabrics to your stash, with a photo, to see this quilt in your own prints.
        </Text>
      )}
      {isSearchOpen && (
        <FabricPickerDialog
          title={`Fabric for ${PART_LABELS[part].toLowerCase()}`}
          excludedIds={choices.map(choice => choice.stashId)}
          onSelect={selectSearchResult}
          onDismiss={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ compactRow: { flexDirection: 'row', gap: SPACING.xs } });
