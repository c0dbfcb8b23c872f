import { defineCalculatorContract } from '../../../test/contracts/calculatorContract.js';
import { calculate, CALCULATOR_GROUPS, calculators } from './index.js';

test('there are 22 calculators with distinct keys', () => {
  expect(new Set(calculators.map(calculator => calculator.key)).size).toBe(22);
});

test('each calculator has its own motif', () => {
  expect(new Set(calculators.map(calculator => calculator.motif)).size).toBe(calculators.length);
});

test('the groups are in catalog order', () => {
  expect(CALCULATOR_GROUPS).toEqual([
    'Size',
    'Blocks and Triangles',
    'Cutting',
    'Finishing',
    'Conversion',
    'Cost',
  ]);
});

test('an unknown key throws', () => {
  expect(() => calculate('hexagons')).toThrow('Unknown calculator key "hexagons"');
});

describe.each(calculators)('$key', calculator => defineCalculatorContract(calculator));
