import { MAX_DIMENSION_IN } from '../../constants/limits.js';
import { formatDecimal, isAtMost, roundSizeDown } from '../measure/index.js';
import { formatAmount } from './money.js';

/*
 * A field declaration is `{ name, type, label, default }` and optionally:
 *   hint                        a line under the field
 *   optional                    null (an empty field) is valid
 *   emptyValue                  what an empty field counts as
 *   advanced                    the field is folded away under More options
 *   keywords                    words that name the field in a sentence
 *   metricExample               the value that a form opens with in metric, in place of `default`
 *   isVisible(inputs, measure)  a hidden field is not validated
 * By type:
 *   length, yardage   min? (without it, greater than 0), max? (200 in), getUnit?(inputs); the value is inches
 *   count, number     min, max, suffix? or getUnit?(inputs)
 *   money             min, max, suffix? or getUnit?(inputs); the value is whole cents
 *   choice            options: [{ value, label, keywords? }]; with groupLabel, each has group and shortLabel
 *   toggle            nothing more
 *   list              itemLabel, itemFields, maxItems; the value is an array of at least one row
 *   preset            options: [{ value, label, keywords?, getInputs(measure) }]; it fills other fields
 *                     and has no value of its own
 */

function validateRange(value, { min, max = MAX_DIMENSION_IN }, formatMin, formatMax = formatMin) {
  if (!Number.isFinite(value)) return 'Enter a number';
  if (min === undefined && isAtMost(value, 0)) return 'Must be more than 0';
  if (min !== undefined && !isAtMost(min, value)) return `Must be at least ${formatMin(min)}`;
  if (!isAtMost(value, max)) return `Must be ${formatMax(max)} or less`;
  return null;
}

/** The bounds in a message are rounded inward, so that typing the figure shown is accepted. */
function validateLength(inches, field, { formatLength, roundCutSize, units }) {
  const formatMin = minIn => formatLength(roundCutSize(minIn));
  const formatMax = maxIn => formatLength(roundSizeDown(maxIn, units));
  return validateRange(inches, field, formatMin, formatMax);
}

/** Names `itemField` in row `index` of a list, for example "Piece 2, cut width". */
export function getItemFieldLabel(listField, index, itemField) {
  return `${listField.itemLabel} ${index + 1}, ${itemField.label.toLowerCase()}`;
}

function validateList(rows, listField, measure) {
  const { itemLabel, itemFields, maxItems } = listField;
  const noun = itemLabel.toLowerCase();
  if (!Array.isArray(rows) || rows.length === 0) return `Add a ${noun}`;
  if (rows.length > maxItems) return `Use ${maxItems} ${noun}s or fewer`;
  for (const [index, row] of rows.entries()) {
    const errors = validateFields(itemFields, row, measure);
    const field = itemFields.find(({ name }) => errors?.[name]);
    if (field) return `${getItemFieldLabel(listField, index, field)}: ${errors[field.name]}`;
  }
  return null;
}

const VALIDATORS = {
  length: validateLength,
  yardage: (value, field, measure) => validateRange(value, field, measure.formatYardage),
  number: (value, field) => validateRange(value, field, formatDecimal),
  count: (value, field) =>
    Number.isInteger(value) ? validateRange(value, field, String) : 'Enter a whole number',
  money: (value, field) =>
    Number.isInteger(value) ? validateRange(value, field, formatAmount) : 'Enter an amount',
  choice: (value, field) => (field.options.some(option => option.value === value) ? null : 'Choose one'),
  toggle: value => (typeof value === 'boolean' ? null : 'Choose on or off'),
  list: validateList,
};

/** Returns the message to show beside `field`, or null when `value` is valid. */
export function validateField(field, value, measure) {
  if (field.optional && value === null) return null;
  return VALIDATORS[field.type](value, field, measure);
}

/** Returns the fields that hold a value, which excludes presets. */
export function getInputFields(fields) {
  return fields.filter(field => field.type !== 'preset');
}

export function getVisibleFields(fields, inputs, measure) {
  return fields.filter(field => field.isVisible?.(inputs, measure) ?? true);
}

/** Returns messages by field name, or null when every visible field is valid. */
export function validateFields(fields, inputs, measure) {
  const errors = getVisibleFields(getInputFields(fields), inputs, measure)
    .map(field => [field.name, validateField(field, inputs[field.name], measure)])
    .filter(([, error]) => error);
  return errors.length > 0 ? Object.fromEntries(errors) : null;
}

function applyFieldDefault(field, value = field.default) {
  if (value === null) return field.emptyValue ?? null;
  const hasRows = field.type === 'list' && Array.isArray(value);
  return hasRows ? value.map(row => applyFieldDefaults(field.itemFields, row)) : value;
}

/** Returns one value for each field. An undefined input takes the default, and null is an empty field. */
export function applyFieldDefaults(fields, inputs) {
  return Object.fromEntries(
    getInputFields(fields).map(field => [field.name, applyFieldDefault(field, inputs?.[field.name])]),
  );
}

/** Returns the values that a form opens with, which are round numbers in `units`. */
export function getExampleInputs(fields, units) {
  const examples = units === 'metric' ? fields.map(field => [field.name, field.metricExample]) : [];
  return applyFieldDefaults(fields, Object.fromEntries(examples));
}
