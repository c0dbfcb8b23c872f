import { createRandomGenerator } from '../../src/utils/cutting/random.js';
import { parseHexColor } from '../../src/utils/value/lightness.js';

// A pattern is a function from a pixel's `(x, y)` to its `[red, green, blue]`. Colors are #rrggbb.

export function createSolid(color) {
  const rgb = parseHexColor(color);
  return () => rgb;
}

export function createDots(groundColor, dotColor, { period = 44, radius = 7 } = {}) {
  const [ground, dot] = [groundColor, dotColor].map(parseHexColor);
  return (x, y) => (Math.hypot((x % period) - period / 2, (y % period) - period / 2) < radius ? dot : ground);
}

export function createStripes(groundColor, stripeColor, { period = 52, stripeWidth = 16 } = {}) {
  const [ground, stripe] = [groundColor, stripeColor].map(parseHexColor);
  return (x, y) => ((x + y) % period < stripeWidth ? stripe : ground);
}

/** `colors` are those of the ground, a band, and two crossed bands. */
function createGingham(colors, { bandWidth = 24 } = {}) {
  const shades = colors.map(parseHexColor);
  return (x, y) => shades[(Math.floor(x / bandWidth) % 2) + (Math.floor(y / bandWidth) % 2)];
}

/**
 * Draws an RGB image of `fabrics` (patterns) in a grid on a white table. `margin` is the table that shows around
 * each, as a fraction of its cell, and `noise` is the amplitude of the weave in sample levels.
 */
export function drawScene({
  fabrics,
  columnCount = fabrics.length,
  width = 1024,
  height = 768,
  margin = 0,
  noise = 6,
}) {
  const rowCount = Math.ceil(fabrics.length / columnCount);
  const table = createSolid('#f7f6f3');
  const isInMargin = position => position % 1 < margin || position % 1 > 1 - margin;
  const pixels = new Uint8ClampedArray(width * height * 3);
  const getRandom = createRandomGenerator();
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const column = (x * columnCount) / width;
      const row = (y * rowCount) / height;
      const fabric = fabrics[Math.floor(row) * columnCount + Math.floor(column)];
      const pattern = !fabric || isInMargin(column) || isInMargin(row) ? table : fabric;
      const weave = noise * (2 * getRandom() - 1);
      for (const sample of pattern(x, y)) pixels[offset++] = sample + weave;
    }
  }
  return { width, height, channels: 3, pixels: new Uint8Array(pixels.buffer) };
}

/** Light, medium, medium and dark. The two mediums blend. */
export const SAMPLE_FABRICS = [
  createGingham(['#fdf3d9', '#f6e0b0', '#efcf8c']),
  createDots('#4a78b0', '#f4f6fa'),
  createStripes('#c8563f', '#dd9483'),
  createDots('#212b4d', '#4a5578'),
];
