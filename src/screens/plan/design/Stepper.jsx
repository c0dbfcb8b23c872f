import { startTransition, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button.jsx';
import { Text } from '../../../components/Text.jsx';
import { RADII, TOUCH_TARGET } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { EPSILON } from '../../../utils/measure/index.js';

const MIN_VALUE_WIDTH = 56;
/** The value may reach into the blank margin of each button. */
const VALUE_OVERHANG = 8;

/** Steps through `choices`, which ascend. `value` need not be one of them. */
export function Stepper({ label, value, choices, formatValue = String, onChange }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  // The number changes at once, and `value` follows when the quilt has been redrawn.
  const [shownValue, setShownValue] = useOptimistic(value);
  const previousValue = choices.filter(choice => choice < shownValue - EPSILON).pop();
  const nextValue = choices.find(choice => choice > shownValue + EPSILON);
  const flexBasis = 2 * (TOUCH_TARGET - VALUE_OVERHANG) + MIN_VALUE_WIDTH * fontScale;

  function changeValue(choice) {
    startTransition(() => {
      setShownValue(choice);
      onChange(choice);
    });
  }

  return (
    <View style={[styles.stepper, { flexBasis, borderColor: colors.outline }]}>
      <IconButton
        icon="minus"
        color="primary"
        label={`Decrease ${label}`}
        disabled={previousValue === undefined}
        onPress={() => changeValue(previousValue)}
      />
      <View accessible role="status" aria-live="polite" style={styles.value}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="large">{formatValue(shownValue)}</Text>
      </View>
      <IconButton
        icon="plus"
        color="primary"
        label={`Increase ${label}`}
        disabled={nextValue === undefined}
        onPress={() => changeValue(nextValue)}
      />
    </View>
  );
}

/** Steps through the whole numbers from 1 to `max`. */
export function CountStepper({ max, ...props }) {
  return <Stepper choices={Array.from({ length: max }, (_, index) => index + 1)} {...props} />;
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  value: { flex: 1, alignItems: 'center', marginHorizontal: -VALUE_OVERHANG, zIndex: -1 },
});
