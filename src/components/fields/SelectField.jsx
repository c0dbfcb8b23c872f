import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../Icon.jsx';
import { OptionDialog } from '../OptionDialog.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** Picks one of `options` (see OptionDialog) in a dialog. */
export function SelectField({ label, options, value, onChange, placeholder = 'Choose', error, hint }) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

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
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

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
