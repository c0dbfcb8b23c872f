import { memo, useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PIXELS_PER_POINT } from '../../../constants/quiltPlan.js';
import { PALETTE } from '../../../constants/theme.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { describeLayout, getDesignTitle } from '../../../utils/plan/describeDesign.js';
import { createQuiltPicture, findBlockAt } from '../../../utils/plan/picture/quiltPicture.js';
import { getTileUri } from '../../../utils/plan/picture/tileImages.js';
import { findBlock, getCellBox } from '../../../utils/plan/quiltGrid.js';
import { TurningBlock } from './TurningBlock.jsx';

const convertToPoints = pixels => pixels / PIXELS_PER_POINT;

function getBoxStyle({ x, y, width, height }) {
  return {
    position: 'absolute',
    left: convertToPoints(x),
    top: convertToPoints(y),
    width: convertToPoints(width),
    height: convertToPoints(height),
  };
}

const Layer = memo(function Layer({ uri, color, ...box }) {
  if (color) return <View style={[getBoxStyle(box), { backgroundColor: color }]} />;
  return <Image source={{ uri }} resizeMode="stretch" fadeDuration={0} style={getBoxStyle(box)} />;
});

/** Draws `quilt` as large as fits. `markedPosition` is outlined, and the block of `lastTurn` is animated. */
export const QuiltPicture = memo(function QuiltPicture({
  quilt,
  isGray,
  maxWidth,
  maxHeight,
  markedPosition,
  lastTurn,
  onBlockPress,
}) {
  const measure = useMeasure();
  const [pressedPosition, setPressedPosition] = useState(null);
  const { design, grid } = quilt;
  const picture = useMemo(() => {
    const maxSize = { width: maxWidth * PIXELS_PER_POINT, height: maxHeight * PIXELS_PER_POINT };
    return createQuiltPicture({ ...quilt, isGray }, maxSize);
  }, [quilt, isGray, maxWidth, maxHeight]);

  const getBlockBox = block => getCellBox(picture, block.gridRow, block.gridColumn);
  const findTouchedBlock = ({ nativeEvent }) =>
    findBlockAt(picture, grid, {
      x: nativeEvent.locationX * PIXELS_PER_POINT,
      y: nativeEvent.locationY * PIXELS_PER_POINT,
    });

  function releaseTouch(event) {
    setPressedPosition(null);
    const block = findTouchedBlock(event);
    if (block) onBlockPress(block);
  }

  const outlinedBlock = findBlock(grid, pressedPosition ?? markedPosition);
  const turnedBlock = findBlock(grid, lastTurn);
  // Rotated edges are anti-aliased, so chunks that only abut would show the ground between them.
  const overlap = picture.isRotated ? 1 : 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${getDesignTitle(design)} quilt${isGray ? ' in gray' : ''}: ${describeLayout(design, measure)}`}
      testID="quilt-picture"
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => setPressedPosition(findTouchedBlock(event))}
      onResponderRelease={releaseTouch}
      onResponderTerminate={() => setPressedPosition(null)}
      style={[
        styles.quilt,
        { width: convertToPoints(picture.width), height: convertToPoints(picture.height) },
      ]}
    >
      <View style={[getBoxStyle(picture.center), styles.center]}>
        <View style={[getBoxStyle(picture.gridBox), picture.isRotated && styles.rotated]}>
          {picture.chunks.map((chunk, index) => (
            <Layer key={index} {...chunk} width={chunk.width + overlap} height={chunk.height + overlap} />
          ))}
          {turnedBlock && (
            <TurningBlock
              key={lastTurn.id}
              uri={getTileUri(turnedBlock.tile, getBlockBox(turnedBlock), picture.paints)}
              style={getBoxStyle(getBlockBox(turnedBlock))}
            />
          )}
          {outlinedBlock && <View style={[getBoxStyle(getBlockBox(outlinedBlock)), styles.outline]} />}
        </View>
      </View>
      {picture.strips.map((strip, index) => (
        <Layer key={index} {...strip} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // With 'box-only', a touch's location is relative to this view and not to the image under the finger.
  quilt: { pointerEvents: 'box-only', boxShadow: '0 3px 10px rgba(20, 24, 36, 0.28)' },
  center: { overflow: 'hidden' },
  rotated: { transform: [{ rotate: '45deg' }] },
  outline: { borderWidth: 2, borderColor: PALETTE.white, boxShadow: `0 0 0 2px ${PALETTE.ink}` },
});
