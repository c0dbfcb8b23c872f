import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useColors } from '../hooks/useColors.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const TONES = {
  info: { icon: 'information-outline', color: 'primary', fill: 'primarySoft' },
  success: { icon: 'check-circle-outline', color: 'success', fill: 'successSoft' },
  warning: { icon: 'alert-outline', color: 'warning', fill: 'warningSoft' },
  danger: { icon: 'alert-circle-outline', color: 'danger', fill: 'dangerSoft' },
};

export function Banner({ tone = 'info', text, action }) {
  const colors = useColors();
  const { icon, color, fill } = TONES[tone];
  useAnnouncement(text);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} color={color} />
        <Text>{text}</Text>
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADII.md },
  message: { flexDirection: 'row', gap: SPACING.sm },
});
