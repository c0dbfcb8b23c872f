import { Platform, Pressable, StyleSheet } from 'react-native';

/** The base of every tappable element. It dims while pressed and when disabled. */
export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      // iOS has no tab trait, and would read a tab as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
