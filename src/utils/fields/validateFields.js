import { MAX_DIMENSION_IN } from '../../constants/limits.js';
import { formatDecimal, isAtMost } from '../measure/index.js';

/*
 * A field declaration is `{ name, type, label, default, hint?, optional?, advanced?, isVisible?(inputs) }`
 * plus, by type:
 *   length, yardage   min? (without it, greater than 0), max? (200 in); the value is inches
 *   count, number     min, max, suffix?
 *   choice            options: [{ value, label }]
 *   toggle            nothing more
 */

function validateRange(value, { min, max = MAX_DIMENSION_IN }, formatBound) {
  if (!Number.isFinite(value)) return 'Enter a number';
  if (min === undefined && isAtMost(value, 0)) return 'Must be more than 0';
  if (min !== undefined && !isAtMost(min, value)) return `Must be at least ${formatBound(min)}`;
  if (!isAtMost(value, max)) return `Must be ${formatBound(max)} or less`;
  return null;
}

const VALIDATORS = {
  length: (value, field, measure) => validateRange(value, field, measure.formatLength),
  yardage: (value, field, measure) => validateRange(value, field, measure.formatYardage),
  number: (value, field) => validateRange(value, field, formatDecimal),
  count: (value, field) =>
    Number.isInteger(value) ? validateRange(value, field, String) : 'Enter a whole number',
  choice: (value, field) => (field.options.some(option => option.value === value) ? null : 'Choose one'),
  toggle: value => (typeof value === 'boolean' ? null : 'Choose on or off'),
};

/** Returns the message to show beside `field`, or null when `value` is valid. */
export function validateField(field, value, measure) {
  if (field.optional && value === null) return null;
  return VALIDATORS[field.type](value, field, measure);
}

export function getVisibleFields(fields, inputs) {
  return fields.filter(field => field.isVisible?.(inputs) ?? true);
}

/** Returns messages by field name, or null when every visible field is valid. */
export function validateFields(fields, inputs, measure) {
  const errors = getVisibleFields(fields, inputs)
    .map(field => [field.name, validateField(field, inputs[field.name], measure)])
    .filter(([, error]) => error);
  return errors.length > 0 ? Object.fromEntries(errors) : null;
}

/** Returns one value for each field. An undefined input takes the default; null (an empty field) stays null. */
export function applyFieldDefaults(fields, inputs) {
  return Object.fromEntries(
    fields.map(field => [
      field.name,
      inputs?.[field.name] === undefined ? field.default : inputs[field.name],
    ]),
  );
}
