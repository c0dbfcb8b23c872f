import { calculate } from './index.js';

test('a 36 × 48 top needs 2½ yd and buys 2⅝ yd, seamed horizontally', () => {
  const { values } = calculate('backing', { widthIn: 36, lengthIn: 48 });
  expect(values).toMatchObject({ panels: 2, seams: 'horizontal', needYards: 2.5, buyYards: 2.625 });
});

test('counts the fabric that a seam consumes', () => {
  expect(calculate('backing', { widthIn: 72, lengthIn: 90 }).values.panels).toBe(3);
});

test('turns a wide-back that is too narrow upright', () => {
  expect(calculate('backing', { widthIn: 112, lengthIn: 88, type: 'wide' }).values).toMatchObject({
    panels: 1,
    needIn: 120,
  });
});
