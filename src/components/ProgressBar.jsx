import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors.js';

/** `color` is a theme token. */
export function ProgressBar({ label, value, max, color = 'primary' }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${(100 * value) / max}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
