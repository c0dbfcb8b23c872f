import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { EIGHTH_GLYPHS } from '../../constants/units.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Button } from '../Button.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';

/** Keeps the bar mounted while focus moves from one field to the next. */
const HIDE_DELAY_MS = 200;

const ActiveFieldContext = createContext(null);
const SetActiveFieldContext = createContext(null);

export function KeyboardAccessoryProvider({ children }) {
  const [activeField, setActiveField] = useState(null);
  return (
    <SetActiveFieldContext value={setActiveField}>
      <ActiveFieldContext value={activeField}>{children}</ActiveFieldContext>
    </SetActiveFieldContext>
  );
}

export function useActiveField() {
  return useContext(ActiveFieldContext);
}

/** Registers the focused field with the nearest KeyboardAccessory. */
export function useKeyboardAccessory({ isFocused, onFractionKey, inputRef }) {
  const setActiveField = useContext(SetActiveFieldContext);
  const fractionHandlerRef = useRef(onFractionKey);
  const hasFractionKeys = Boolean(onFractionKey);

  useEffect(() => {
    fractionHandlerRef.current = onFractionKey;
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const field = { inputRef, fractionHandlerRef, hasFractionKeys };
    setActiveField(field);
    return () => {
      setTimeout(() => setActiveField(current => (current === field ? null : current)), HIDE_DELAY_MS);
    };
  }, [isFocused, hasFractionKeys, inputRef, setActiveField]);
}

/** The bar above the keyboard: the screen's `summary`, Done (number pads have no return key) and fraction keys. */
export function KeyboardAccessory({ summary }) {
  const colors = useColors();
  const { isLargeText } = useLayout();
  const field = useActiveField();
  if (!field) return null;

  return (
    <View testID="keyboard-accessory" style={{ backgroundColor: colors.track }}>
      <View style={styles.summaryRow}>
        <Text aria-hidden variant="strong" numberOfLines={1}>
          {summary}
        </Text>
        <Button variant="text" label="Done" onPress={() => field.inputRef.current?.blur()} />
      </View>
      {field.hasFractionKeys && (
        <View style={styles.keys}>
          {EIGHTH_GLYPHS.slice(1).map(glyph => (
            <Touchable
              key={glyph}
              onPress={() => field.fractionHandlerRef.current?.(glyph)}
              style={[styles.key, { backgroundColor: colors.thumb, borderColor: colors.track }]}
            >
              <Text variant={isLargeText ? 'strong' : 'large'}>{glyph}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
  },
  keys: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: 2,
  },
});
