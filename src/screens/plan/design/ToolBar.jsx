import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useLayout } from '../../../hooks/useLayout.js';

/** Picks a key of `tools`, each `{ label, icon }`. Labels give way to large text, as in a system tab bar. */
export const ToolBar = memo(function ToolBar({ tools, value, onChange }) {
  const colors = useColors();
  const { isLargeText } = useLayout();
  return (
    <View role="tablist" style={styles.bar}>
      {Object.entries(tools).map(([key, { label, icon }]) => {
        const isSelected = key === value;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(key)}
            style={styles.tool}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]}>
              <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'textMuted'} />
            </View>
            {!isLargeText && (
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
              >
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tool: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
