import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button, IconButton } from '../../components/Button.jsx';
import { Icon } from '../../components/Icon.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

const PICTURE_SIZE = 108;

/** `values` are those of the fabric form, and `picker` comes from usePhotoPicker. */
export function FabricPhotoField({ values, picker, onRemove }) {
  const colors = useColors();
  return (
    <>
      <View style={styles.row}>
        <View>
          {values.colorFamily && !picker.isSaving ? (
            <FabricSwatch fabric={values} size={PICTURE_SIZE} style={styles.picture} />
          ) : (
            <View
              style={[
                styles.picture,
                styles.placeholder,
                { borderColor: colors.outline, backgroundColor: colors.surfaceMuted },
              ]}
            >
              {picker.isSaving ? (
                <ActivityIndicator aria-label="Reading the photo" color={colors.primary} />
              ) : (
                <Icon name="texture-box" size={40} color="outline" />
              )}
            </View>
          )}
          {values.photoPath && (
            <IconButton
              icon="close"
              label="Remove photo"
              onPress={onRemove}
              style={[styles.removeButton, { backgroundColor: colors.surface }]}
            />
          )}
        </View>
        <View style={styles.buttons}>
          {picker.sourceActions.map(action => (
            <Button key={action.label} variant="outline" style={styles.button} {...action} />
          ))}
        </View>
      </View>
      {picker.notice && <Banner {...picker.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.lg },
  placeholder: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed' },
  removeButton: { position: 'absolute', top: -SPACING.sm, left: -SPACING.sm },
  buttons: { flexGrow: 1, maxWidth: '100%', gap: SPACING.sm },
  button: { paddingHorizontal: SPACING.sm },
});
