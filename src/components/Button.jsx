import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useColors } from '../hooks/useColors.js';
import { Icon } from './Icon.jsx';
import { memoizeControl } from './memoizeControl.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  outline: { border: 'primary', label: 'primary' },
  text: { label: 'primary' },
  danger: { fill: 'danger', border: 'danger', label: 'onPrimary' },
  dangerText: { label: 'danger' },
};

/** While a promise returned by `onPress` is pending, further presses are ignored. */
export const Button = memoizeControl(function Button({
  label,
  icon,
  variant = 'primary',
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const [runAction, isRunning] = useAsyncAction(onPress);
  const tokens = VARIANTS[variant];
  const variantStyle = {
    backgroundColor: colors[tokens.fill],
    borderColor: colors[tokens.border] ?? 'transparent',
  };

  return (
    <Touchable
      aria-busy={isRunning}
      onPress={() => runAction()}
      style={[styles.button, variantStyle, isRunning && styles.running, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={tokens.label} />}
      <Text variant="strong" color={tokens.label} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  color,
  onPress,
  style,
  ...props
}) {
  const [runAction] = useAsyncAction(onPress);
  return (
    <Touchable aria-label={label} onPress={() => runAction()} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  running: { opacity: 0.8 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
