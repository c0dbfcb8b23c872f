import fc from 'fast-check';
import {
  createDots,
  createStripes,
  drawScene,
  SAMPLE_FABRICS,
} from '../../../dev/sampleData/fabricScenes.js';
import { COLOR_FAMILIES } from '../../constants/fabrics.js';
import { classifyColor, describeFabricColor } from './fabricColor.js';
import { parseHexColor } from './lightness.js';

const describePattern = pattern =>
  describeFabricColor(drawScene({ fabrics: [pattern], width: 200, height: 200 }));

// Model-labelled.
const COLORS_BY_FAMILY = {
  red: ['#ff0000', '#b2432f', '#800020', '#dc143c'],
  orange: ['#ff8c00', '#d9772b', '#f8cfa5'],
  yellow: ['#ffd700', '#e0a63a', '#f9e7bd'],
  green: ['#228b22', '#6b7a2a', '#4d7560', '#d5e5d6'],
  teal: ['#008080', '#40e0d0', '#bfe3e0'],
  blue: ['#000080', '#212b4d', '#4682b4', '#c9d9ec'],
  purple: ['#800080', '#472b63', '#dccdea'],
  pink: ['#ffc0cb', '#ff69b4', '#f4d3c8'],
  brown: ['#8b4513', '#d2b48c', '#523620', '#5c4033'],
  gray: ['#808080', '#d3d3d3', '#44474f'],
  black: ['#000000', '#1c1c20', '#2b2826'],
  white: ['#ffffff', '#faf6ec', '#f5f5dc'],
};

test.each(Object.entries(COLORS_BY_FAMILY))('recognizes %s', (family, colors) => {
  expect(colors.map(parseHexColor).map(classifyColor)).toEqual(colors.map(() => family));
});

test('any color has a family', () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), rgb => {
      expect(COLOR_FAMILIES).toHaveProperty(classifyColor(rgb));
    }),
  );
});

test('suggests the family and value of prints', () => {
  expect(SAMPLE_FABRICS.map(describePattern)).toMatchObject([
    { colorFamily: 'yellow', value: 'light' },
    { colorFamily: 'blue', value: 'medium' },
    { colorFamily: 'red', value: 'medium' },
    { colorFamily: 'blue', value: 'dark' },
  ]);
});

test('a red print with green stripes is red, not their brown mean', () => {
  expect(describePattern(createStripes('#c02020', '#20a030')).colorFamily).toBe('red');
});

test('white with sparse colored dots is white', () => {
  expect(describePattern(createDots('#fbfaf6', '#c02020', { radius: 4 })).colorFamily).toBe('white');
});
