import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

/** `variant` is a key of TYPOGRAPHY. `color` is a theme token, or a literal color for text on a drawing. */
export const Text = memo(function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles[variant], styles.base, { color: colors[color] ?? color, textAlign: align }, style]}
    />
  );
});

export function Heading({ level = 2, variant = 'title', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
