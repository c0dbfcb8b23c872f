import fc from 'fast-check';
import { createImageArbitrary } from '../../../test/support/imageArbitraries.js';
import { convertToGray, measureSpread } from './luminance.js';

const createRow = colors => ({ width: colors.length, height: 1, pixels: Uint8Array.from(colors.flat()) });
const measureRow = colors => measureSpread(convertToGray(createRow(colors)));

function computeScoreBySorting({ width, height, pixels }) {
  const luminances = Array.from(
    { length: width * height },
    (_, index) => 0.299 * pixels[index * 3] + 0.587 * pixels[index * 3 + 1] + 0.114 * pixels[index * 3 + 2],
  ).sort((a, b) => a - b);
  const getPercentile = percentile => luminances[Math.ceil((percentile * luminances.length) / 100) - 1];
  return ((getPercentile(95) - getPercentile(5)) / 255) * 100;
}

test('gray is 0.299R + 0.587G + 0.114B, rounded', () => {
  const image = createRow([
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
  ]);
  expect([...convertToGray(image).grayImage.pixels]).toEqual([76, 150, 29, 255]);
});

test('the histogram gives the score that sorting gives, for any image', () => {
  fc.assert(
    fc.property(createImageArbitrary(3), image => {
      expect(measureSpread(convertToGray(image)).spreadScore).toBeCloseTo(computeScoreBySorting(image), 9);
    }),
  );
});

test('the darkest and lightest 4% of pixels do not count', () => {
  const levels = [...Array(4).fill(0), ...Array(92).fill(120), ...Array(4).fill(255)];
  expect(measureRow(levels.map(level => [level, level, level])).spreadScore).toBe(0);
});

// A score of 35 is a luminance range of 89.25.
test.each([
  [[89, 89, 91], 'blends'],
  [[90, 89, 89], 'contrasts'],
])('black beside %j %s', (rgb, expected) => {
  expect(measureRow([[0, 0, 0], rgb]).verdict).toBe(expected);
});
