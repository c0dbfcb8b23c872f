import { calculate } from './index.js';

test('a 60 × 80 quilt takes 8 strips and ⅝ yd', () => {
  const { values } = calculate('binding_straight', { widthIn: 60, lengthIn: 80 });
  expect(values).toMatchObject({ bindingLengthIn: 292, strips: 8, buyYards: 0.625 });
});

test('counts the fabric that diagonal joins consume', () => {
  expect(calculate('binding_straight', { widthIn: 70, lengthIn: 84 }).values.strips).toBe(9);
});
