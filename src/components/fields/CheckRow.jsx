import { StyleSheet, View } from 'react-native';
import { LIST_ROW_STYLE } from '../../constants/theme.js';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

/** A checkbox whose whole row is the target. `children` are its label. */
export function CheckRow({ isChecked, onChange, style, children, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[LIST_ROW_STYLE, style]}
      {...props}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'success' : 'primary'}
      />
      <View style={styles.label}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
