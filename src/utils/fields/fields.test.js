import fc from 'fast-check';
import { createMeasureContext } from '../measure/index.js';
import { formatMoney, parseMoney } from './money.js';
import { applyFieldDefaults, getExampleInputs, validateField } from './validateFields.js';

describe('parseMoney', () => {
  test.each([
    ['45', 4500],
    ['$45.5', 4550],
    ['19.99', 1999],
    ['12,50 €', 1250],
    ['£1,200.00', 120000],
  ])('reads "%s" as %i cents', (text, value) => {
    expect(parseMoney(text)).toEqual({ value });
  });

  test.each(['free', '-5', '1.005', '$'])('rejects "%s"', text => {
    expect(parseMoney(text)).toEqual({ error: expect.any(String) });
  });

  test('reads back what formatMoney writes', () => {
    fc.assert(fc.property(fc.nat(1_000_000), cents => parseMoney(formatMoney(cents)).value === cents));
  });

  test('returns whole cents or an error for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,/$ -a') }), text => {
        const { value, error } = parseMoney(text);
        return Boolean(error) || Number.isInteger(value);
      }),
    );
  });
});

describe('field defaults', () => {
  const sizeField = { name: 'sizeIn', type: 'length', default: 4, metricExample: 10 / 2.54 };

  test('an empty field stays empty', () => {
    expect(applyFieldDefaults([sizeField], { sizeIn: null })).toEqual({ sizeIn: null });
  });

  test('an empty field with an emptyValue takes it', () => {
    expect(applyFieldDefaults([{ ...sizeField, emptyValue: 0 }], { sizeIn: null })).toEqual({ sizeIn: 0 });
  });

  test('the rows of a list take their own defaults', () => {
    const listField = { name: 'rows', type: 'list', itemFields: [sizeField] };
    expect(applyFieldDefaults([listField], { rows: [{}] })).toEqual({ rows: [{ sizeIn: 4 }] });
  });

  test('a metric form opens with the metric example', () => {
    expect(getExampleInputs([sizeField], 'metric')).toEqual({ sizeIn: 10 / 2.54 });
  });
});

test.each([
  [0.5, 'Must be at least 2 cm'],
  [13, 'Must be 30.4 cm or less'],
])('the metric error for %d in names a bound that is accepted', (inches, expected) => {
  const field = { type: 'length', min: 0.75, max: 12 };
  expect(validateField(field, inches, createMeasureContext({ units: 'metric' }))).toBe(expected);
});
