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

test('keeps one-way 58 in minky upright, although sideways takes less', () => {
  const getNeedYards = directional =>
    calculate('backing', { widthIn: 36, lengthIn: 48, directional }, { usableWidthIn: 58 }).values.needYards;
  expect([getNeedYards(true), getNeedYards(false)]).toEqual([1.625, 1.25]);
});

test('pieces a wide-back that has shrunk below the size of the back', () => {
  const { values } = calculate(
    'backing',
    { widthIn: 96, lengthIn: 96, type: 'wide' },
    { wideBackWidthIn: 99 },
  );
  expect(values).toMatchObject({ panels: 2, needIn: 208 });
});

test('offers the tight fit, with its true overhang, where the seams alone cost a panel', () => {
  expect(calculate('backing', { widthIn: 72, lengthIn: 90 }).tip).toBe(
    'A tight fit: 2 panels take 5⅝ yd and leave 3½ in at each side.',
  );
});

test('gives the true size of a tight fit once it is chosen', () => {
  const { values } = calculate('backing', { widthIn: 72, lengthIn: 90, layout: 'tight' });
  expect(values).toMatchObject({ panels: 2, backWidthIn: 79, backLengthIn: 98, needIn: 196 });
});

test('offers to turn a wide-back where that is merely cheaper', () => {
  const result = calculate('backing', { widthIn: 60, lengthIn: 80, type: 'wide' });
  expect(result.values.needIn).toBe(88);
  expect(result.tip).toBe('If the print can run sideways, turn it and buy 2 yd.');
});

test('starts each panel at the same point of a repeat', () => {
  const { values } = calculate('backing', { widthIn: 60, lengthIn: 80, repeatIn: 24 });
  expect(values.needIn).toBe(96 + 88);
});

test('gives the standard layout, and says so, when the chosen one does not apply', () => {
  const result = calculate('backing', { widthIn: 96, lengthIn: 96, layout: 'diagonal' });
  expect(result.values).toMatchObject({ panels: 3, seams: 'vertical' });
  expect(result.tip).toContain('does not suit this size');
});

test('rejects a crosswise repeat that is wider than the fabric', () => {
  expect(calculate('backing', { crossRepeatIn: 45 }).errors).toEqual({
    crossRepeatIn: 'Too wide to match on this fabric',
  });
});
