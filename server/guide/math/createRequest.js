import { createMeasureContext } from '../../../src/utils/measure/index.js';
import { getUnit } from '../mentions/quantities.js';
import { assignMentions } from './assignMentions.js';
import { getDerivedValues } from './extras.js';
import { isIncidental, isRedundant } from './incidentalMentions.js';
import { createInputs, findMissingSlots, findMode, isVisible } from './inputs.js';
import { readOptions } from './readOptions.js';

/** The unit of the converter that stands in for each unit that it lacks. */
const CONVERTER_UNITS = { ft: 'in', mm: 'cm' };

const NO_GRID = { across: undefined, down: undefined, blockCount: undefined };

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

/** Whether the values of an assignment are still in `values`, and not replaced by another part of the message. */
function isKept({ slot, values: slotValues }, values) {
  return (
    Boolean(slot.listName) || Object.entries(slotValues).every(([path, value]) => values[path] === value)
  );
}

/** Reads "it's square" as the length that is still missing. */
function readSquareReply(tokens, mentions, { widthIn, lengthIn }) {
  const start = tokens.findIndex(token => token.text === 'square');
  const isReply = start !== -1 && mentions.length === 0 && widthIn && !lengthIn;
  return isReply ? [{ name: 'lengthIn', value: widthIn, start, end: start + 1 }] : [];
}

/**
 * Reads one message as inputs of `calculator`, on top of any `earlierValues` from the conversation and the
 * `messageValues` that its topic and units give. Returns:
 *   values        what the quilter has given, by field path, with any settings
 *   inputs        the calculator's inputs, with the examples of its form wherever `values` has none
 *   measure       the settings to calculate with
 *   assignments   this message's `{ mention, slot, values }`
 *   options       this message's choices and toggles
 *   targetUnit    the unit that the message asks for, if any
 *   hasCertainUnits  whether the quilter has confirmed the unit
 *   missingSlots  what must still be asked for
 *   ignored       the mentions that fit no input and do not affect the result
 *   unassigned    the other mentions that fit no input
 */
export function createRequest(
  calculator,
  { tokens, mentions, outlineTerms, continuesEarlier, confirmedUnits },
  { earlierValues, messageValues, settings },
) {
  // On Node 20, merging by spread creates hidden classes on every call, which raises the server's peak memory.
  const knownValues = Object.assign({}, earlierValues, messageValues);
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
      settings: Object.assign({}, settings, knownValues, overrides),
    });
  let assignments = assign();
  const { seamAllowanceIn } = collectValues(assignments, calculator);
  // A seam allowance in the message changes how its unfinished sizes convert.
  if (seamAllowanceIn) assignments = assign({ seamAllowanceIn });

  const values = Object.assign(
    {},
    knownValues,
    Object.fromEntries(options.map(({ name, value }) => [name, value])),
    collectValues(assignments, calculator),
  );
  // A new quilt size replaces any earlier grid of blocks.
  const givesQuiltSize = assignments.some(({ slot }) => slot.namedSize === 'bed');
  Object.assign(values, givesQuiltSize ? NO_GRID : getDerivedValues(calculator, values, tokens));
  const measure = createMeasureContext(Object.assign({}, settings, values));
  const inputs = createInputs(calculator, { values, measure, settings });
  const mode = findMode(calculator, { values, inputs, measure, assignments });
  Object.assign(values, mode);
  Object.assign(inputs, mode);

  const usedAssignments = assignments.filter(
    assignment => isVisible(assignment.slot.field, inputs, measure) && isKept(assignment, values),
  );
  const unusedMentions = freeMentions.filter(
    mention => !isRedundant(mention, values) && !usedAssignments.some(used => used.mention === mention),
  );
  return {
    calculator,
    values,
    inputs,
    measure,
    options,
    assignments: usedAssignments,
    usesEarlierValues: Boolean(earlierValues),
    targetUnit: outlineTerms.map(getUnit).find(Boolean),
    hasCertainUnits: Boolean(confirmedUnits),
    missingSlots: findMissingSlots({ calculator, values, inputs, measure }),
    ignored: unusedMentions.filter(mention => isIncidental(mention, calculator, values)),
    unassigned: unusedMentions.filter(mention => !isIncidental(mention, calculator, values)),
  };
}
