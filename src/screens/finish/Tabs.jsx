import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';

const INDICATOR_THICKNESS = 3;

/** `options` are `{ value, label }`. At large text sizes the tabs stack. */
export function Tabs({ options, value, onChange }) {
  const colors = useColors();
  const { isLargeText } = useLayout();
  return (
    <View role="tablist" style={!isLargeText && styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isLargeText ? styles.stackedTab : styles.rowTab,
              { borderColor: isSelected ? colors.primary : colors.border },
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              align={isLargeText ? 'left' : 'center'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tab: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: SPACING.xs },
  rowTab: { flex: 1, paddingHorizontal: SPACING.xs, borderBottomWidth: INDICATOR_THICKNESS },
  stackedTab: { paddingLeft: SPACING.md, borderLeftWidth: 2 * INDICATOR_THICKNESS },
});
