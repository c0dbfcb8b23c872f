import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Text } from '../Text.jsx';

const MIN_FIELD_WIDTH = 132;

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}

/** The outlined box of a field, with its error or hint underneath. */
export function FieldFrame({ error, hint, isFocused, children }) {
  const colors = useColors();
  const restingColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          (isFocused || error) && styles.emphasizedBox,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : restingColor },
        ]}
      >
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A caption above a control that has no box of its own. */
export function LabeledControl({ label, children }) {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Lays fields side by side, and wraps them when the text size needs the room. */
export function FieldRow({ children }) {
  const { fontScale } = useLayout();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { borderRadius: RADII.md, borderWidth: 1, padding: 1 },
  emphasizedBox: { borderWidth: 2, padding: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
