import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Photo } from './Photo.jsx';
import { usePhotoFrame } from './usePhotoFrame.js';

/** Wider pictures would be too small to pin beside each other, so they are stacked. */
const MAX_ROW_ASPECT_RATIO = 2;

/** `colorPhoto` and `grayPhoto` are Photo props. `renderPins(layerProps)` returns a PinLayer. */
export function SideBySide({ aspectRatio, colorPhoto, grayPhoto, renderPins }) {
  const isRow = aspectRatio <= MAX_ROW_ASPECT_RATIO;
  const frame = usePhotoFrame(aspectRatio, { count: isRow ? 2 : 1, gap: SPACING.sm });
  return (
    <View style={[styles.pictures, isRow && styles.row]}>
      <View>
        <Photo frame={frame} {...colorPhoto} />
        {renderPins({ frame })}
      </View>
      <View>
        <Photo frame={frame} {...grayPhoto} />
        {renderPins({ frame, isDuplicate: true })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row' },
});
