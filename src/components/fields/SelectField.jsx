import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useOptionDialog } from '../../hooks/useOptionDialog.js';
import { Icon } from '../Icon.jsx';
import { memoizeControl } from '../memoizeControl.jsx';
import { OptionDialog } from '../OptionDialog.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** Picks one of `options` (see OptionDialog) in a dialog. */
export const SelectField = memoizeControl(function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  error,
  hint,
}) {
  const { isOpen, openDialog, dialogProps } = useOptionDialog(onChange);
  const selected = options.find(option => option.value === value);

  return (
    <FieldFrame error={error} hint={hint}>
      <Touchable onPress={openDialog} style={styles.content}>
        {selected?.picture}
        <View style={styles.text}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={selected ? 'strong' : 'body'}>{selected?.label ?? placeholder}</Text>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && <OptionDialog title={label} options={options} value={value} {...dialogProps} />}
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
