import { INCHES_PER_UNIT, SEWING_UNIT } from '../../../src/constants/units.js';
import { CENTS_PER_UNIT, roundCents } from '../../../src/utils/fields/money.js';
import { createMeasureContext, isSameLength } from '../../../src/utils/measure/index.js';
import { isNamedSize, isYardage } from '../mentions/readMentions.js';

/** A rate per square inch below this is in dollars, whatever it is called: ".025 cents" is 2.5 cents. */
const MIN_RATE_CENTS = 0.25;

/** A "42 in strip" is that long, and a "6 in strip" that wide. */
const MIN_STRIP_LENGTH_IN = 20;

const convertToInches = ({ value, unit }, settings) =>
  value * INCHES_PER_UNIT[unit ?? SEWING_UNIT[settings.units]];

/** Returns what to add to a size so that it is finished or cut, as the label of the slot's field says. */
function getSeamAdjustmentIn(mention, slot, settings) {
  if (slot.ignoresSeams) return 0;
  // Quilters give a block's finished size, but a plain square's cut size.
  const isPlainSquare = slot.path === 'blockIn' && /^squares\b/.test(mention.textAfter);
  const seamState = mention.seamState ?? (isPlainSquare ? 'cut' : undefined);
  if (seamState === 'cut' && slot.field.label.startsWith('Finished')) return -2 * settings.seamAllowanceIn;
  if (seamState === 'finished' && slot.field.label.startsWith('Cut')) return 2 * settings.seamAllowanceIn;
  return 0;
}

function convertSides([widthIn, lengthIn], mention, slot) {
  if (slot.field.type === 'yardage') {
    return slot.isFabric ? { [slot.path]: lengthIn, usableWidthIn: widthIn } : null;
  }
  if (slot.lengthField && !(slot.hasOptionalLength && widthIn === lengthIn)) {
    return { [slot.path]: widthIn, [slot.lengthPath]: lengthIn };
  }
  if (slot.isStripWidth) {
    return mention.kind === 'precut' && widthIn !== lengthIn
      ? { [slot.path]: Math.min(widthIn, lengthIn) }
      : null;
  }
  const longSideIn = Math.max(widthIn, lengthIn);
  const hasAspectRatio = isSameLength(longSideIn, Math.min(widthIn, lengthIn) * (slot.aspectRatio ?? 1));
  return hasAspectRatio && slot.need !== 'cued' && slot.need !== 'assumed'
    ? { [slot.path]: longSideIn }
    : null;
}

function convertOneSide(inches, mention, slot, knownValues) {
  if (!slot.lengthField || slot.hasOptionalLength) {
    const isHeight = slot.aspectRatio && /^(finished )?(tall|high)/.test(mention.textAfter);
    return { [slot.path]: isHeight ? inches * slot.aspectRatio : inches };
  }
  if (slot.isSquareByDefault || /^(squares?|sq)\b/.test(mention.textAfter)) {
    return { [slot.path]: inches, [slot.lengthPath]: inches };
  }
  if (slot.isFabric) {
    if (inches >= MIN_STRIP_LENGTH_IN && /^(strip|wof)\b/.test(mention.textAfter))
      return { [slot.path]: inches };
    // A length of fabric is as wide as the bolt.
    return mention.axis === 'width' ? null : { [slot.lengthPath]: inches, [slot.path]: undefined };
  }
  const lacksOnlyLength = knownValues[slot.path] !== undefined && knownValues[slot.lengthPath] === undefined;
  const isLength = mention.axis ? mention.axis === 'length' : lacksOnlyLength;
  const isComplete = knownValues[slot.path] !== undefined && knownValues[slot.lengthPath] !== undefined;
  // A lone number does not say which side of a known size it replaces.
  return isComplete && !mention.axis ? null : { [isLength ? slot.lengthPath : slot.path]: inches };
}

/** "8 in bigger" is 4 in on each side, unless the message says "each side" or "all around". */
function isOverallDifference(mention, tokens) {
  return (
    /^(bigger|larger)/.test(mention.textAfter) &&
    !tokens.some(({ text }) => /^(sides?|edges?|a?round)$/.test(text))
  );
}

function convertLength(mention, slot, { calculator, tokens, settings, knownValues }) {
  if (mention.isCount || mention.isGrid) return null;
  if (slot.seamState && mention.seamState && slot.seamState !== mention.seamState) return null;
  if (slot.isYardageOnly && (!isYardage(mention) || mention.axis === 'width')) return null;
  if (isYardage(mention) && !slot.isFabric && slot.field.type !== 'yardage' && !mention.axis) return null;

  const presetInputs = calculator.fields
    .find(field => field.type === 'preset')
    ?.options.find(option => option.value === mention.sizeKey)
    ?.getInputs(createMeasureContext(settings));
  if (presetInputs?.[slot.path]) return presetInputs;
  if (mention.kind === 'bed' && !slot.field.projectProperty) return null;

  const convert = side => convertToInches(side, settings) + getSeamAdjustmentIn(mention, slot, settings);
  if (mention.sides) return convertSides(mention.sides.map(convert), mention, slot);
  if (mention.kind !== 'number' && mention.kind !== 'length') return null;
  if (slot.field.type === 'yardage' && !mention.unit) return null;
  const sideCount = slot.isPerSide && isOverallDifference(mention, tokens) ? 2 : 1;
  return convertOneSide(convert(mention) / sideCount, mention, slot, knownValues);
}

function convertCount(mention, slot) {
  const counts = (mention.sides ?? [mention]).map(side => side.value);
  if (mention.unit || !counts.every(Number.isInteger)) return null;
  if (mention.kind === 'size') {
    return slot.lengthField ? { [slot.path]: counts[0], [slot.lengthPath]: counts[1] } : null;
  }
  if (mention.kind !== 'number' || Boolean(slot.lengthField) !== Boolean(mention.axis)) return null;
  return { [mention.axis === 'length' ? slot.lengthPath : slot.path]: mention.value };
}

function convertNumber(mention, slot) {
  if (slot.field.suffix === '%') return mention.kind === 'percent' ? { [slot.path]: mention.value } : null;
  if (mention.kind !== 'money' && (mention.kind !== 'number' || mention.isCount || mention.axis)) return null;
  if (/^(per|an?|\/) (linear|running)\b/.test(mention.textAfter)) return null;
  const cents = mention.value < MIN_RATE_CENTS ? mention.value * CENTS_PER_UNIT : mention.value;
  return cents <= slot.field.max ? { [slot.path]: Number(cents.toFixed(4)) } : null;
}

function convertMoney(mention, slot) {
  // A price per yard or per bobbin is not a fee until it is multiplied.
  const isUnitPrice = /^(\w+ )?(per|an?|\/|each)\b(?! square(foot|yard|meter))/.test(mention.textAfter);
  return mention.kind === 'money' && !isUnitPrice ? { [slot.path]: roundCents(mention.value) } : null;
}

const CONVERTERS = {
  length: convertLength,
  yardage: convertLength,
  count: convertCount,
  number: convertNumber,
  money: convertMoney,
  choice: (mention, slot) => (mention.sizeKey ? { [slot.path]: mention.sizeKey } : null),
};

/**
 * Returns the values by path that `mention` would give `slot`, or null when it cannot fill that slot.
 * `context` is `{ calculator, tokens, settings, knownValues }`.
 */
export function convertMention(mention, slot, context) {
  if (mention.error || (isNamedSize(mention) && mention.kind !== slot.namedSize)) return null;
  return CONVERTERS[slot.field.type](mention, slot, context);
}
