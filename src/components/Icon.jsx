import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useColors } from '../hooks/useColors.js';

/** A decorative icon. `color` is a theme token or a literal color. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
});
