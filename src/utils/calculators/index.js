import { SETTING_FIELDS } from '../../constants/settings.js';
import { applyFieldDefaults, validateFields } from '../fields/validateFields.js';
import { createMeasureContext } from '../measure/index.js';
import { backing } from './backing.js';
import { bindingStraight } from './bindingStraight.js';
import { hst } from './hst.js';

export const CALCULATOR_GROUPS = [
  'Size',
  'Blocks and Triangles',
  'Cutting',
  'Finishing',
  'Conversion',
  'Cost',
];

/**
 * Each calculator is `{ key, title, group, summary, keywords, motif, fields, settingNames, compute }`.
 * `compute(inputs, measure)` receives validated inputs and returns `{ errors }` or
 * `{ values, headline, detail, steps: [{ text, result }], diagrams?, needs?, tip? }`.
 */
export const calculators = [hst, backing, bindingStraight];

export function findCalculator(key) {
  return calculators.find(calculator => calculator.key === key);
}

/** Runs one calculator. Omitted inputs and settings take their defaults. Lengths are inches. */
export function calculate(key, inputs, settings) {
  const calculator = findCalculator(key);
  if (!calculator) throw new RangeError(`Unknown calculator key "${key}"`);
  const measure = createMeasureContext(settings);
  const completeInputs = applyFieldDefaults(calculator.fields, inputs);
  const errors = validateFields(
    [...calculator.fields, ...SETTING_FIELDS],
    { ...measure, ...completeInputs },
    measure,
  );
  if (errors) return { errors };
  const result = calculator.compute(completeInputs, measure);
  return result.errors ? result : { diagrams: [], needs: [], tip: null, ...result };
}
