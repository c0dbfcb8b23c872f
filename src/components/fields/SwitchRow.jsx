import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { memoizeControl } from '../memoizeControl.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';

export const SwitchRow = memoizeControl(function SwitchRow({ label, hint, value, onChange }) {
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text aria-hidden>{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Touchable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} style={styles.switch} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  switch: { height: 28, alignSelf: 'center' },
});
