import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';

/** A picture (`children`) over its `label`, with a ring and a check mark when it is selected. */
export function PictureChoice({ label, isSelected, role = 'radio', numberOfLines = 2, children, ...props }) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.choice}
      {...props}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        {children}
        {isSelected && (
          <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
            <Icon name="check" size={14} color="onPrimary" />
          </View>
        )}
      </View>
      <Text variant={isSelected ? 'captionStrong' : 'caption'} align="center" numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.md },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
});
