import { Image, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { getFabricColor } from '../../utils/stash/fabricColor.js';

/**
 * A fabric's thumbnail over its color, which shows when it has no photo or the file is missing.
 * It is a square of `size`, or takes its shape from `style`. `isFullSize` draws the photo instead of the thumbnail.
 */
export function FabricSwatch({ fabric, size, isFullSize = false, onPhotoError, style }) {
  const colors = useColors();
  const uri = usePhotoUri(isFullSize ? fabric.photoPath : fabric.thumbnailPath);
  const square = size !== undefined && [
    styles.square,
    { width: size, height: size, borderColor: colors.border },
  ];
  return (
    <View aria-hidden style={[styles.swatch, square, { backgroundColor: getFabricColor(fabric) }, style]}>
      {uri && (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode="cover"
          onError={onPhotoError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden' },
  square: { borderRadius: RADII.sm, borderWidth: 1 },
});
