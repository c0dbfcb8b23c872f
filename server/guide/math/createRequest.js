import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { getExampleInputs } from '../../../src/utils/fields/validateFields.js';
import { createMeasureContext } from '../../../src/utils/measure/index.js';
import { getUnit } from '../mentions/quantities.js';
import { assignMentions } from './assignMentions.js';
import { getDerivedValues } from './extras.js';
import { readOptions } from './readOptions.js';
import { getSlots } from './slots.js';

/** The unit of the converter that stands in for each unit that it lacks. */
const CONVERTER_UNITS = { ft: 'in', mm: 'cm' };

export const isVisible = (field, inputs, measure) => field.isVisible?.(inputs, measure) ?? true;

export const hasRequiredInputs = request => request.missingSlots.every(slot => slot.need !== 'required');

function collectValues(assignments, calculator) {
  const values = {};
  for (const { slot, mention, values: slotValues } of assignments) {
    if (slot.hasOptionalLength) values[slot.lengthPath] = undefined;
    for (const [path, value] of Object.entries(slotValues)) {
      values[path] = slot.listName ? [...(values[path] ?? []), value] : value;
    }
    if (calculator.hasOwnUnits) values.unit = CONVERTER_UNITS[mention.unit] ?? mention.unit;
    Object.assign(values, slot.implies);
  }
  return values;
}

/** Returns the choice, such as `{ mode: 'target' }`, that makes all of `fields` visible, if one is needed. */
function findRevealingChoice(calculator, fields, inputs, measure) {
  const revealsFields = choice => fields.every(field => isVisible(field, { ...inputs, ...choice }, measure));
  if (revealsFields({})) return {};
  const choices = calculator.fields
    .filter(field => field.type === 'choice')
    .flatMap(field => field.options.map(option => ({ [field.name]: option.value })));
  const pairs = () => choices.flatMap(first => choices.map(second => ({ ...first, ...second })));
  return choices.find(revealsFields) ?? pairs().find(revealsFields);
}

function createRows(field, values) {
  const columns = field.itemFields
    .map(({ name }) => [name, values[`${field.name}.${name}`]])
    .filter(([, column]) => column);
  return columns[0]?.[1].map((_, index) =>
    Object.fromEntries(columns.map(([name, column]) => [name, column[index]])),
  );
}

function createInputs(calculator, values, { exampleInputs, measure }) {
  const inputs = { ...exampleInputs };
  for (const field of calculator.fields) {
    const value = field.type === 'list' ? createRows(field, values) : values[field.name];
    if (value !== undefined) inputs[field.name] = value;
  }
  const boltSlot = getSlots(calculator).find(slot => slot.isFabric && slot.lengthField);
  if (boltSlot) inputs[boltSlot.path] = values[boltSlot.path] ?? measure.usableWidthIn;
  return inputs;
}

/** Whether the values of an assignment are still in `values`, and not replaced by another part of the message. */
function isKept({ slot, values: slotValues }, values) {
  return (
    Boolean(slot.listName) || Object.entries(slotValues).every(([path, value]) => values[path] === value)
  );
}

function isFilled(slot, { values, inputs, measure }) {
  if (slot.listName) return values[slot.path]?.length === inputs[slot.listName].length;
  const needsLength =
    slot.lengthField && !slot.lengthField.optional && isVisible(slot.lengthField, inputs, measure);
  const hasWidth = values[slot.path] !== undefined || (slot.isFabric && needsLength);
  return hasWidth && (!needsLength || values[slot.lengthPath] !== undefined);
}

/** Reads "it's square" as the length that is still missing. */
function readSquareReply(tokens, mentions, { widthIn, lengthIn }) {
  const start = tokens.findIndex(token => token.text === 'square');
  const isReply = start !== -1 && mentions.length === 0 && widthIn && !lengthIn;
  return isReply ? [{ name: 'lengthIn', value: widthIn, start, end: start + 1 }] : [];
}

/** A bed's name only describes a quilt of a given size, and "20 blocks" or "two borders" may only repeat the inputs. */
function isRedundant(mention, values) {
  const impliedCounts = [values.across * values.down, values['borders.widthIn']?.length];
  return mention.kind === 'bed' || (mention.isCount && impliedCounts.includes(mention.value));
}

/**
 * Reads one message as inputs of `calculator`, on top of the `knownValues` of earlier messages. Returns:
 *   values        what the quilter has given, by field path, with any settings
 *   inputs        the calculator's inputs, with the examples of its form wherever `values` has none
 *   measure       the settings to calculate with
 *   assignments   this message's `{ mention, slot, values }`
 *   options       this message's choices and toggles
 *   targetUnit    the unit that the message asks for, if any
 *   hasCertainUnits  whether the quilter has confirmed the unit
 *   missingSlots  what must still be asked for
 *   unassigned    the typed numbers that fit no input
 */
export function createRequest(
  calculator,
  { tokens, mentions, outlineTerms, continuesEarlier, confirmedUnits },
  { knownValues, settings },
) {
  const options = [...readOptions(calculator, tokens), ...readSquareReply(tokens, mentions, knownValues)];
  const freeMentions = mentions.filter(
    mention =>
      mention.kind !== 'number' ||
      !options.some(({ start, end }) => mention.start >= start && mention.start < end),
  );
  const assign = overrides =>
    assignMentions(freeMentions, {
      calculator,
      tokens,
      continuesEarlier,
      knownValues,
      settings: { ...settings, ...knownValues, ...overrides },
    });
  let assignments = assign();
  const { seamAllowanceIn } = collectValues(assignments, calculator);
  // A seam allowance in the message changes how its unfinished sizes convert.
  if (seamAllowanceIn) assignments = assign({ seamAllowanceIn });

  const values = {
    ...knownValues,
    ...Object.fromEntries(options.map(({ name, value }) => [name, value])),
    ...collectValues(assignments, calculator),
  };
  const givesQuiltSize = assignments.some(({ slot }) => slot.namedSize === 'bed');
  Object.assign(
    values,
    givesQuiltSize ? { across: undefined, down: undefined } : getDerivedValues(calculator, values, tokens),
  );
  const measure = createMeasureContext({ ...settings, ...values });
  const exampleInputs = getExampleInputs(
    calculator.fields,
    settings.units === measure.units ? measure.units : DEFAULT_SETTINGS.units,
  );
  const inputs = createInputs(calculator, values, { exampleInputs, measure });

  const givenSlots =
    assignments.length > 0
      ? assignments.map(({ slot }) => slot)
      : getSlots(calculator).filter(slot => values[slot.path]);
  const givenFields = givenSlots.flatMap(slot =>
    values[slot.lengthPath] ? [slot.field, slot.lengthField] : slot.field,
  );
  const choice = findRevealingChoice(calculator, givenFields, inputs, measure);
  Object.assign(values, choice);
  Object.assign(inputs, choice);

  const usedAssignments = assignments.filter(
    assignment => isVisible(assignment.slot.field, inputs, measure) && isKept(assignment, values),
  );
  const request = { calculator, values, inputs, measure, options, assignments: usedAssignments };
  return {
    ...request,
    targetUnit: outlineTerms.map(getUnit).find(Boolean),
    hasCertainUnits: Boolean(confirmedUnits),
    missingSlots: getSlots(calculator).filter(
      slot =>
        (slot.need === 'required' || slot.need === 'deferred') &&
        isVisible(slot.field, inputs, measure) &&
        !isFilled(slot, request),
    ),
    unassigned: freeMentions.filter(
      mention => !isRedundant(mention, values) && !usedAssignments.some(used => used.mention === mention),
    ),
  };
}
