import fc from 'fast-check';
import {
  appendFraction,
  formatInUnit,
  formatLength,
  formatPurchase,
  parseLength,
  roundCutSize,
} from './index.js';

describe('parseLength', () => {
  test.each([
    ['3 7/8', 'in', 3.875],
    ['3⅞', 'in', 3.875],
    ['3 ⅞', 'in', 3.875],
    ['3.875', 'in', 3.875],
    ['3⁷⁄₈', 'in', 3.875],
    ['2-1/2"', 'in', 2.5],
    ['2 – ½”', 'in', 2.5],
    ['2 and 1/2 Inches', 'in', 2.5],
    ['2,5', 'in', 2.5],
    ['0,875', 'in', 0.875],
    ['.5', 'in', 0.5],
    ['12.', 'in', 12],
    ["12''", 'cm', 12],
    ['12-inch', 'cm', 12],
    ['60 in.', 'cm', 60],
    ['1 / 2', 'in', 0.5],
    ['254 cm', 'in', 100],
    ['91,44', 'cm', 36],
    ['1½ yd', 'in', 54],
    ['2.54M', 'in', 100],
    ['5\' 6"', 'cm', 66],
    ['５', 'in', 5],
  ])('reads %s with default unit %s as %d in', (text, unit, expected) => {
    expect(parseLength(text, unit).inches).toBeCloseTo(expected, 9);
  });

  test.each([
    '',
    '1/0',
    '12 cats',
    '-4',
    '1,000',
    '1e3',
    '60x80',
    '3 4',
    '1.2.3',
    '21/2',
    '3 9/8',
    '12 in 14 in',
    '2-3',
  ])('rejects "%s"', text => {
    expect(parseLength(text, 'in')).toEqual({ error: expect.any(String) });
  });

  test('returns a finite length or an error for any text', () => {
    const characters = fc.constantFrom(...'0123456789 ./,-"\'½⅞incmyd');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: characters })), text => {
        const { inches, error } = parseLength(text, 'in');
        expect(Number.isFinite(inches)).toBe(error === undefined);
      }),
    );
  });

  test('reads back any formatted number of eighths', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1600 }), eighths => {
        expect(parseLength(formatLength(eighths / 8, 'imperial'), 'cm')).toEqual({ inches: eighths / 8 });
      }),
    );
  });
});

test.each([
  [92, 'imperial', '2⅝ yd'],
  [90, 'imperial', '2½ yd'],
  [92, 'metric', '2.4 m'],
  [100 / 2.54, 'metric', '1 m'],
])('formatPurchase(%d, %s) is %s', (inches, units, expected) => {
  expect(formatPurchase(inches, units)).toBe(expected);
});

test.each([
  [36, '91.4 cm'],
  [72, '182.9 cm'],
  [2.5, '6.4 cm'],
  [0.75 / 2.54, '0.75 cm'],
])('formatLength(%d) in metric is %s', (inches, expected) => {
  expect(formatLength(inches, 'metric')).toBe(expected);
});

test('formatInUnit, which fields use, keeps the exact conversion', () => {
  expect(formatInUnit(36, 'cm')).toBe('91.44');
});

test('roundCutSize ignores floating-point error', () => {
  expect(roundCutSize((0.1 + 0.2) * 10, 'imperial')).toBe(3);
});

test.each([
  ['', '½'],
  ['3', '3½'],
  ['12¼', '12½'],
  ['3 7/8', '3½'],
  ['7/8', '½'],
])('appendFraction turns "%s" into %s', (text, expected) => {
  expect(appendFraction(text, '½')).toBe(expected);
});
