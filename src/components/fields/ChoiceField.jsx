import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { SegmentedControl } from './SegmentedControl.jsx';
import { SelectField } from './SelectField.jsx';

const MAX_SEGMENTS = 3;
/** More options than MAX_SEGMENTS still fit one row when their labels total no more characters than this. */
const MAX_SHORT_LABELS_LENGTH = 20;

function fitsSegments(options) {
  const labelsLength = options.reduce((sum, option) => sum + option.label.length, 0);
  return options.length <= MAX_SEGMENTS || labelsLength <= MAX_SHORT_LABELS_LENGTH;
}

/** Picks a group, then an option in it. A new group keeps the same `shortLabel` where it has one. */
function GroupedChoice({ options, groupLabel, ...props }) {
  const selected = options.find(option => option.value === props.value) ?? options[0];
  const listGroupOptions = group => options.filter(option => option.group === group);
  const groups = Array.from(new Set(options.map(option => option.group)));

  function selectGroup(group) {
    const groupOptions = listGroupOptions(group);
    const equivalent = groupOptions.find(option => option.shortLabel === selected.shortLabel);
    props.onChange((equivalent ?? groupOptions[Math.floor(groupOptions.length / 2)]).value);
  }

  return (
    <View style={styles.grouped}>
      <SegmentedControl
        label={groupLabel}
        options={groups.map(group => ({ value: group, label: group }))}
        value={selected.group}
        onChange={selectGroup}
      />
      <SelectField
        options={listGroupOptions(selected.group).map(option => ({ ...option, label: option.shortLabel }))}
        {...props}
      />
    </View>
  );
}

/** Segments for a few options, and a dialog for many. With `groupLabel`, options have `group` and `shortLabel`. */
export function ChoiceField({ groupLabel, ...props }) {
  if (groupLabel) return <GroupedChoice groupLabel={groupLabel} {...props} />;
  return fitsSegments(props.options) ? <SegmentedControl {...props} /> : <SelectField {...props} />;
}

const styles = StyleSheet.create({ grouped: { gap: SPACING.md } });
