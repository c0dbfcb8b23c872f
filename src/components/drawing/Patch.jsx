import { StyleSheet, View } from 'react-native';

/** Where each apex lies in its box, as fractions of the width and height. */
const APEX_POSITIONS = {
  topLeft: [0, 0],
  top: [0.5, 0],
  topRight: [1, 0],
  right: [1, 0.5],
  bottomRight: [1, 1],
  bottom: [0.5, 1],
  bottomLeft: [0, 1],
  left: [0, 0.5],
};

function createSquareStyle(centerX, centerY, side, angle) {
  return {
    left: centerX - side / 2,
    top: centerY - side / 2,
    width: side,
    height: side,
    transform: [{ rotate: `${angle}rad` }],
  };
}

/** Returns the rotated square whose intersection with the patch's box is the triangle or diamond. */
function getRotatedSquareStyle({ type, apex }, width, height) {
  if (type === 'diamond') return createSquareStyle(width / 2, height / 2, width / Math.SQRT2, Math.PI / 4);

  const [apexX, apexY] = APEX_POSITIONS[apex];
  if (apexX === 0.5 || apexY === 0.5) {
    const side = Math.max(width, height) / Math.SQRT2;
    return createSquareStyle((1 - apexX) * width, (1 - apexY) * height, side, Math.PI / 4);
  }
  // The square stands on the hypotenuse, on the side of the apex.
  const centerX = width / 2 + (apexX - 0.5) * height;
  const centerY = height / 2 + (apexY - 0.5) * width;
  const angle = Math.atan2(height, width) * (apexX === apexY ? -1 : 1);
  return createSquareStyle(centerX, centerY, Math.hypot(width, height), angle);
}

/** Draws one rect, triangle or diamond of utils/diagram/shapes.js at `scale` points a unit. */
export function Patch({ shape, scale, color, style, children }) {
  const box = {
    left: shape.x * scale,
    top: shape.y * scale,
    width: shape.width * scale,
    height: shape.height * scale,
  };
  if (shape.type === 'rect')
    return <View style={[styles.box, box, { backgroundColor: color }, style]}>{children}</View>;
  return (
    <View style={[styles.box, box]}>
      <View
        style={[styles.box, getRotatedSquareStyle(shape, box.width, box.height), { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute', overflow: 'hidden' } });
