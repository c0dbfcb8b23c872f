import fc from 'fast-check';
import { MAX_DIMENSION_IN } from '../../src/constants/limits.js';
import { DEFAULT_SETTINGS, SETTING_FIELDS } from '../../src/constants/settings.js';
import { UNIT_SYSTEMS } from '../../src/constants/units.js';
import { getInputFields } from '../../src/utils/fields/validateFields.js';

const SMALLEST_POSITIVE_VALUE = 0.001;
const MAX_GENERATED_ROWS = 4;
const USUAL_VALUE_WEIGHT = 4;

const createRecordArbitrary = (fields, createArbitrary) =>
  fc.record(Object.fromEntries(getInputFields(fields).map(field => [field.name, createArbitrary(field)])));

/** Mostly multiples of `step` around the field's default, and sometimes any value in its range. */
function createNumberArbitrary(field, step) {
  const { min = SMALLEST_POSITIVE_VALUE, max = MAX_DIMENSION_IN } = field;
  const usualMax = Math.min(max, 2 * (field.default || 3));
  const usual = fc
    .noBias(fc.integer({ min: Math.ceil(min / step), max: Math.floor(usualMax / step) }))
    .map(stepCount => stepCount * step);
  const fineSteps = fc.integer({ min: Math.ceil(min * 1000), max: max * 1000 }).map(value => value / 1000);
  return fc.oneof(
    { arbitrary: usual, weight: USUAL_VALUE_WEIGHT },
    fc.constant(field.default),
    step === 1 ? fc.integer({ min, max }) : fineSteps,
  );
}

function createValidValueArbitrary(field) {
  switch (field.type) {
    case 'toggle':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...field.options.map(option => option.value));
    case 'list':
      return fc.array(createValidInputsArbitrary(field.itemFields), {
        minLength: 1,
        maxLength: MAX_GENERATED_ROWS,
      });
    case 'count':
    case 'money':
      return createNumberArbitrary(field, 1);
    default:
      return createNumberArbitrary(field, 1 / 8);
  }
}

/** Inputs that pass the declarations in `fields`. */
export function createValidInputsArbitrary(fields) {
  return createRecordArbitrary(fields, createValidValueArbitrary);
}

export const settingsArbitrary = createValidInputsArbitrary([
  ...SETTING_FIELDS.map(field => ({ ...field, default: DEFAULT_SETTINGS[field.name] })),
  ...['units', 'buyingUnits'].map(name => ({
    name,
    type: 'choice',
    options: UNIT_SYSTEMS.map(value => ({ value })),
  })),
]);
