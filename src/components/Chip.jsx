import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Icon } from './Icon.jsx';
import { memoizeControl } from './memoizeControl.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** With a `role` of 'radio', 'checkbox' or 'switch', `isSelected` is also its checked state. */
export const Chip = memoizeControl(function Chip({
  label,
  icon,
  trailingIcon,
  picture,
  isSelected = false,
  role = 'button',
  numberOfLines,
  ...props
}) {
  const colors = useColors();
  const color = isSelected ? 'onPrimary' : 'text';
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, fill]}
      {...props}
    >
      {icon ? <Icon name={icon} size={20} color={color} /> : picture}
      <Text color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
});

export function ChipRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
