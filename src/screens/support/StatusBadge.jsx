import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useStatusDisplay } from './useStatusDisplay.js';

export function StatusBadge({ status }) {
  const colors = useColors();
  const { label, icon, color } = useStatusDisplay(status);
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${color}Soft`] }]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
