import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { PATCH_SIZES } from '../../constants/valueCheck.js';
import { useColors } from '../../hooks/useColors.js';
import { useColumnCount } from '../../hooks/useColumnCount.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { rankPins } from '../../utils/value/comparePins.js';
import { getGrayHex } from '../../utils/value/lightness.js';
import { AnswerHeading } from './AnswerHeading.jsx';
import { getValueLabel } from './pinControls.js';

/** Wide enough for "12 · Medium" at the default text size, with a share of the card's padding. */
const MIN_COLUMN_WIDTH = 88;
const CROP_ASPECT_RATIO = 1.5;

/** Scales and offsets the whole photo so that the pin's patch spans the width of its container. */
function getCropStyle({ x, y, size }, aspectRatio) {
  const width = Math.max(aspectRatio, 1) / PATCH_SIZES[size].fraction;
  const height = (width / aspectRatio) * CROP_ASPECT_RATIO;
  const formatPercent = fraction => `${fraction * 100}%`;
  return {
    position: 'absolute',
    left: formatPercent(0.5 - x * width),
    top: formatPercent(0.5 - y * height),
    width: formatPercent(width),
    height: formatPercent(height),
  };
}

/** Spreads the swatches evenly over the fewest rows, without letting one or two grow very wide. */
function getColumnCount(pinCount, maxColumnCount) {
  const minColumnCount = Math.max(2, Math.floor(maxColumnCount / 2));
  const rowCount = Math.ceil(pinCount / maxColumnCount);
  return Math.max(Math.ceil(pinCount / rowCount), minColumnCount);
}

/** The pinned fabrics from light to dark, each above a gray chip of its measured lightness. */
export const PinRanking = memoizeControl(function PinRanking({
  headline,
  check,
  selectedNumber,
  onPressPin,
}) {
  const colors = useColors();
  const { isLargeText } = useLayout();
  const maxColumnCount = useColumnCount(MIN_COLUMN_WIDTH, { minCount: 2 });
  const uri = usePhotoUri(check.originalPath);
  const columnCount = getColumnCount(check.pins.length, maxColumnCount);
  const Swatch = onPressPin ? Touchable : View;

  return (
    <Card>
      <AnswerHeading text={headline} />
      <View style={styles.swatches}>
        {rankPins(check.pins).map(pin => {
          const isSelected = pin.number === selectedNumber;
          return (
            <Swatch
              key={pin.number}
              style={[styles.swatch, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
              {...(onPressPin && { 'aria-expanded': isSelected, onPress: () => onPressPin(pin.number) })}
            >
              <View style={[styles.picture, { borderColor: isSelected ? colors.primary : colors.border }]}>
                {uri && (
                  <View style={styles.crop}>
                    <Image
                      source={{ uri }}
                      resizeMode="stretch"
                      style={getCropStyle(pin, check.aspectRatio)}
                    />
                  </View>
                )}
                <View style={[styles.chip, { backgroundColor: getGrayHex(pin.lightness) }]} />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'textMuted'}
                align="center"
              >
                {[pin.number, getValueLabel(pin)].join(isLargeText ? '\n' : ' · ')}
              </Text>
            </Swatch>
          );
        })}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.xs },
  swatch: { gap: 2 },
  picture: { marginHorizontal: SPACING.xs, borderRadius: RADII.sm, borderWidth: 1, overflow: 'hidden' },
  crop: { aspectRatio: CROP_ASPECT_RATIO, overflow: 'hidden' },
  chip: { height: 22 },
});
