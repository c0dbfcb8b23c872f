import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { getExampleInputs, getVisibleFields } from '../../../src/utils/fields/validateFields.js';
import { getSlots } from './slots.js';

export const isVisible = (field, inputs, measure) => getVisibleFields([field], inputs, measure).length > 0;

function createRows(field, values) {
  const columns = field.itemFields
    .map(({ name }) => [name, values[`${field.name}.${name}`]])
    .filter(([, column]) => column);
  return columns[0]?.[1].map((_, index) =>
    Object.fromEntries(columns.map(([name, column]) => [name, column[index]])),
  );
}

/** Returns the inputs of `calculator`: `values` where given, and otherwise what the user's form opens with. */
export function createInputs(calculator, { values, measure, settings }) {
  const inputs = getExampleInputs(
    calculator.fields,
    settings.units === measure.units ? measure.units : DEFAULT_SETTINGS.units,
  );
  for (const field of calculator.fields) {
    const value = field.type === 'list' ? createRows(field, values) : values[field.name];
    if (value !== undefined) inputs[field.name] = value;
  }
  const boltSlot = getSlots(calculator).find(slot => slot.isFabric && slot.lengthField);
  if (boltSlot) inputs[boltSlot.path] = values[boltSlot.path] ?? measure.usableWidthIn;
  return inputs;
}

/** Returns the choices, such as `{ mode: 'target' }`, that make every given field visible, if there are any. */
export function findMode(calculator, { values, inputs, measure, assignments }) {
  const givenSlots =
    assignments.length > 0
      ? assignments.map(({ slot }) => slot)
      : getSlots(calculator).filter(slot => values[slot.path]);
  const fields = givenSlots.flatMap(slot =>
    values[slot.lengthPath] ? [slot.field, slot.lengthField] : slot.field,
  );
  const revealsFields = choice => fields.every(field => isVisible(field, { ...inputs, ...choice }, measure));
  if (revealsFields({})) return {};
  const choices = calculator.fields
    .filter(field => field.type === 'choice')
    .flatMap(field => field.options.map(option => ({ [field.name]: option.value })));
  const pairs = () => choices.flatMap(first => choices.map(second => ({ ...first, ...second })));
  return choices.find(revealsFields) ?? pairs().find(revealsFields);
}

function isFilled(slot, { values, inputs, measure }) {
  if (slot.listName) return values[slot.path]?.length === inputs[slot.listName].length;
  const needsLength =
    slot.lengthField && !slot.lengthField.optional && isVisible(slot.lengthField, inputs, measure);
  const hasWidth = values[slot.path] !== undefined || (slot.isFabric && needsLength);
  return hasWidth && (!needsLength || values[slot.lengthPath] !== undefined);
}

/** Returns the slots that the quilter still has to fill. */
export function findMissingSlots(request) {
  return getSlots(request.calculator)
    .filter(({ need }) => need === 'required' || need === 'deferred')
    .filter(slot => isVisible(slot.field, request.inputs, request.measure) && !isFilled(slot, request));
}
