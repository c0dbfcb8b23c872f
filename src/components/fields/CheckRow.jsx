import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

/** A checkbox whose whole row is the target. `children` are its label. */
export function CheckRow({ isChecked, onChange, style, children, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
      {...props}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'success' : 'primary'}
      />
      <View style={styles.label}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
