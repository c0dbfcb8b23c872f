import { parseHexColor } from '../../src/utils/value/lightness.js';

// Each pattern maps a position, in repeats of the print, to the opacity of the ink there.

const getFraction = value => value - Math.floor(value);
const getOffset = value => getFraction(value) - 0.5;
const isInBand = (value, start, end) => Number(getFraction(value) >= start && getFraction(value) < end);

/** The offset from the center of a motif whose every other row is shifted by half a repeat. */
const getStaggeredOffset = (x, y) => [getOffset(x + (Math.floor(y) % 2) / 2), getOffset(y)];

const getPlaidBand = value => 0.36 * isInBand(value / 2, 0, 0.4) + 0.3 * isInBand(value / 2, 0.66, 0.74);

const PATTERNS = {
  dots: (x, y) => Number(Math.hypot(...getStaggeredOffset(x, y)) < 0.16),
  gingham: (x, y) => (isInBand(x, 0, 0.5) + isInBand(y, 0, 0.5)) / 2,
  stripes: (x, y) => isInBand((x - y) * 0.8, 0, 0.3),
  ticking: x => isInBand(x, 0.36, 0.64) + isInBand(x, 0.2, 0.27) + isInBand(x, 0.73, 0.8),
  plaid: (x, y) => getPlaidBand(x) + getPlaidBand(y),
  crosses(x, y) {
    const distances = getStaggeredOffset(x, y).map(Math.abs);
    return Number(Math.min(...distances) < 0.05 && Math.max(...distances) < 0.2);
  },
  flowers(x, y) {
    const [offsetX, offsetY] = getStaggeredOffset(x * 0.6, y * 0.6);
    const radius = Math.hypot(offsetX, offsetY);
    return Number(
      radius > 0.06 && radius < 0.13 + 0.19 * Math.abs(Math.cos(2.5 * Math.atan2(offsetY, offsetX))),
    );
  },
};

const REPEAT_COUNT = 9;
const SUBPIXEL_OFFSETS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

/** Draws a square RGB image of a print. `ground` and `ink` are #rrggbb. */
export function drawFabricPrint({ pattern, ground, ink }, size) {
  const [groundRgb, inkRgb] = [ground, ink].map(parseHexColor);
  const scale = REPEAT_COUNT / size;
  const pixels = new Uint8Array(size * size * 3);
  for (let index = 0; index < size * size; index++) {
    const column = index % size;
    const row = Math.floor(index / size);
    let opacity = 0;
    for (const [offsetX, offsetY] of SUBPIXEL_OFFSETS)
      opacity +=
        PATTERNS[pattern]((column + offsetX) * scale, (row + offsetY) * scale) / SUBPIXEL_OFFSETS.length;
    for (let channel = 0; channel < 3; channel++)
      pixels[index * 3 + channel] = groundRgb[channel] + opacity * (inkRgb[channel] - groundRgb[channel]);
  }
  return { width: size, height: size, channels: 3, pixels };
}
