import fc from 'fast-check';
import {
  classifyGap,
  classifyLightness,
  formatHexColor,
  getGrayHex,
  getHexLightness,
  getMeanColor,
  getRgbLightness,
} from './lightness.js';

test.each([
  ['#000000', 0],
  ['#ffffff', 100],
  ['#ff0000', 53.2],
  ['#00ff00', 87.7],
  ['#0000ff', 32.3],
  ['#777777', 50],
])('%s has L* %d', (hex, expected) => {
  expect(getHexLightness(hex)).toBeCloseTo(expected, 1);
});

test('any gray is the gray of its own lightness', () => {
  fc.assert(
    fc.property(fc.nat(255), sample => {
      const hex = formatHexColor([sample, sample, sample]);
      expect(getGrayHex(getHexLightness(hex))).toBe(hex);
    }),
  );
});

test('black and white average in linear light, to L* 76', () => {
  const image = { width: 2, height: 1, pixels: Uint8Array.of(0, 0, 0, 255, 255, 255) };
  expect(getRgbLightness(getMeanColor(image))).toBeCloseTo(76.07, 2);
});

test.each([
  [44.9, 'dark'],
  [45, 'medium'],
  [65, 'medium'],
  [65.1, 'light'],
])('lightness %d is %s', (lightness, expected) => {
  expect(classifyLightness(lightness)).toBe(expected);
});

test.each([
  [9.9, 'blends'],
  [10, 'subtle'],
  [20, 'subtle'],
  [20.1, 'contrasts'],
  [-30, 'contrasts'],
])('a gap of %d is classified as %s', (gap, expected) => {
  expect(classifyGap(gap)).toBe(expected);
});
