import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS, RADII, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useControlledText } from '../../hooks/useControlledText.js';
import { IconButton } from '../Button.jsx';
import { Icon } from '../Icon.jsx';

export function SearchField({ label, placeholder = label, value, onChange }) {
  const colors = useColors();
  const textProps = useControlledText(value, onChange);
  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        {...textProps}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value ? <IconButton icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
