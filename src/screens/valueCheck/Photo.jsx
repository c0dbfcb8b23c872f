import { Image, StyleSheet, View } from 'react-native';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { RADII } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useServices } from '../../hooks/useServices.js';

/** The squint blur's radius, as a fraction of the picture's long edge. */
const BLUR_FRACTION = 0.025;

/** A photo file at the size of `frame`. The file `previewName` shows until `name` has loaded. */
export const Photo = memoizeControl(function Photo({
  name,
  previewName,
  label,
  frame,
  isSquinting,
  onError,
}) {
  const colors = useColors();
  const { BlurOverlay } = useServices().blur;
  const uri = usePhotoUri(name);
  const previewUri = usePhotoUri(previewName);
  const blurRadius = Math.ceil(BLUR_FRACTION * Math.max(frame.width, frame.height));
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={[styles.photo, frame, { backgroundColor: colors.surfaceMuted }]}
    >
      {previewUri && <Image source={{ uri: previewUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      {uri && <Image source={{ uri }} fadeDuration={0} onError={onError} style={StyleSheet.absoluteFill} />}
      {isSquinting && <BlurOverlay uri={uri ?? previewUri} radius={blurRadius} />}
    </View>
  );
});

const styles = StyleSheet.create({ photo: { borderRadius: RADII.lg, overflow: 'hidden' } });
