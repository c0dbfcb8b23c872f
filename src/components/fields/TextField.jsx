import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useControlledText } from '../../hooks/useControlledText.js';
import { memoizeControl } from '../memoizeControl.jsx';
import { Text } from '../Text.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { useKeyboardAccessory } from './KeyboardAccessory.jsx';

/** Other props go to TextInput. With `onFractionKey`, fraction keys appear above the keyboard. */
export const TextField = memoizeControl(function TextField({
  label,
  value,
  onChangeText,
  suffix,
  error,
  hint,
  multiline,
  onFractionKey,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const textProps = useControlledText(value, onChangeText);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useKeyboardAccessory({ isFocused, onFractionKey, inputRef });

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <View style={styles.inputRow}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? suffix}
            multiline={multiline}
            placeholderTextColor={colors.textMuted}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              multiline && styles.multilineInput,
              !value && styles.emptyInput,
              { color: colors.text },
            ]}
            {...textProps}
            {...inputProps}
          />
          {suffix ? (
            <Text aria-hidden variant="caption" color="textMuted">
              {suffix}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingTop: 5, paddingBottom: 3 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 28,
    padding: 0,
    fontFamily: FONTS.semibold,
    fontSize: TYPOGRAPHY.large.fontSize,
  },
  emptyInput: { fontFamily: FONTS.regular },
  multilineInput: { ...TYPOGRAPHY.body, minHeight: 96, textAlignVertical: 'top' },
});
