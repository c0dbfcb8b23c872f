import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';

/** `progress` comes from getChecklistProgress. */
export function ChecklistProgress({ progress: { doneCount, totalCount } }) {
  const colors = useColors();
  if (totalCount === 0) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Checklist progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${(100 * doneCount) / totalCount}%`, backgroundColor: colors.success }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
