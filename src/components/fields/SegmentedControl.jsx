import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { memoizeControl } from '../memoizeControl.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';

/** Picks one of a few `options`, each `{ value, label }`. Segments wrap when their labels do not fit. */
export const SegmentedControl = memoizeControl(function SegmentedControl({
  label,
  options,
  value,
  onChange,
}) {
  const colors = useColors();
  const minWidth = useLayout().isLargeText ? TOUCH_TARGET : `${96 / options.length}%`;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth, borderColor: colors.track },
              isSelected && { backgroundColor: colors.thumb },
            ]}
          >
            <Text variant={isSelected ? 'strong' : 'body'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.md },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 3,
  },
});
