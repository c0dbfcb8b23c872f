import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR_FAMILIES } from '../../constants/fabrics.js';
import { PALETTE, TOUCH_TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { FieldError, LabeledControl } from '../fields/FieldFrame.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

const DOT_SIZE = 38;
const PALE_FAMILIES = ['white', 'yellow', 'pink'];

export function ColorDot({ colorFamily, size, children }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      style={[
        styles.dot,
        shape,
        { backgroundColor: COLOR_FAMILIES[colorFamily].typical, borderColor: colors.stitch },
      ]}
    >
      {children}
    </View>
  );
}

/** Picks one of the 12 color families. With `isOptional`, pressing the selected one clears it to null. */
export const ColorFamilyField = memo(function ColorFamilyField({
  value,
  onChange,
  error,
  isOptional = false,
}) {
  const colors = useColors();
  const emptyLabel = isOptional ? 'Color (optional)' : 'Color';
  return (
    <LabeledControl label={value ? `Color: ${COLOR_FAMILIES[value].label}` : emptyLabel}>
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {Object.entries(COLOR_FAMILIES).map(([family, { label }]) => {
          const isSelected = family === value;
          return (
            <Touchable
              key={family}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected && isOptional ? null : family)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
                <ColorDot colorFamily={family} size={DOT_SIZE}>
                  {isSelected && (
                    <Icon
                      name="check"
                      size={22}
                      color={PALE_FAMILIES.includes(family) ? PALETTE.ink : PALETTE.white}
                    />
                  )}
                </ColorDot>
              </View>
            </Touchable>
          );
        })}
      </View>
      {error ? <FieldError message={error} /> : null}
    </LabeledControl>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', minWidth: 44, alignItems: 'center' },
  ring: {
    padding: (TOUCH_TARGET - DOT_SIZE) / 2 - 2,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dot: { alignItems: 'center', justifyContent: 'center', borderWidth: StyleSheet.hairlineWidth },
});
