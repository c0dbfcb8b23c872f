import { INCHES_PER_UNIT } from '../../constants/units.js';
import { createCellError, parseCellCount, parseCellLength } from './parseNumbers.js';
import { parseCut, parseUnit } from './parseWords.js';

const MAX_AMOUNT_LENGTH = 60;
const COUNT_THEN_WORDS = /^(\d+)\s*[x×]?\s*(\D.*|\d+\s*\D.*)$/i;
const WORDS_THEN_COUNT = /^(.+?)\s*[x×(]\s*(\d+)\)?$/i;
const CUT_THEN_SIZE = /^(.+?)\s*\((.+[x×].+)\)$/i;
const PIECE_WORDS = /^(pcs?|pieces?|each|ea)\.?$/i;
const DIMENSION_SEPARATOR = /\s*(?:[x×*]|\bby\b)\s*/i;
const FRACTION_WORDS = { half: '1/2', quarter: '1/4', one: '1' };
// Shops that sell in centimeters cut from about this length up.
const MIN_METRIC_CUT_IN = 20 * INCHES_PER_UNIT.cm;

export const MIN_BOLT_WIDTH_IN = 35;

export const isBoltUnit = unit => unit === 'yd' || unit === 'm';
const isMetricUnit = unit => ['mm', 'cm', 'm'].includes(unit);
export const isSameUnitSystem = (firstUnit, secondUnit) =>
  isMetricUnit(firstUnit) === isMetricUnit(secondUnit);

/** Returns the unit that `text` ends with, or null. */
export const findUnit = text => parseUnit(/[a-z."”″]*$/i.exec(text)[0]);

function parseCountedCut(cell, countText, words) {
  const cut = PIECE_WORDS.test(words) ? {} : parseCut(words);
  return cut && { ...cut, quantity: parseCellCount(cell, countText) };
}

function createCountOrWidthError(cell, numberText) {
  return createCellError(
    cell,
    `${numberText} could be a width or a number of pieces. Give it a unit, or put it in a Quantity column`,
  );
}

/** `lengthText` is in yards or meters. `otherText` is its width, or the number of such lengths. */
function parseBoltDimensions(cell, lengthText, otherText, defaultUnit) {
  const lengthUnit = findUnit(lengthText);
  const size = { isBoltLength: true, lengthIn: parseCellLength(cell, lengthUnit, lengthText) };
  if (/^\d$/.test(otherText)) return { ...size, quantity: parseCellCount(cell, otherText) };
  if (/^\d+$/.test(otherText) && Number(otherText) < MIN_BOLT_WIDTH_IN)
    throw createCountOrWidthError(cell, otherText);
  if (!findUnit(otherText) && !isSameUnitSystem(lengthUnit, defaultUnit))
    throw createCellError(cell, 'Give the width a unit, like 44 in or 112 cm');
  return { ...size, widthIn: parseCellLength(cell, defaultUnit, otherText) };
}

/** Parses "18 x 22 in", "2 yd x 44 in" and "2 x 1 yd", which is two lengths. */
function parseDimensions(cell, [first, second], defaultUnit) {
  if (/^wof$/i.test(second))
    return { isBoltLength: true, lengthIn: parseCellLength(cell, defaultUnit, first) };
  if (isBoltUnit(findUnit(second))) return parseBoltDimensions(cell, second, first, defaultUnit);
  if (isBoltUnit(findUnit(first))) return parseBoltDimensions(cell, first, second, defaultUnit);
  const statedUnit = findUnit(second) ?? findUnit(first);
  const [widthIn, lengthIn] = [first, second].map(text =>
    parseCellLength(cell, statedUnit ?? defaultUnit, text),
  );
  const digit = [first, second].find(text => /^\d$/.test(text));
  if (digit && statedUnit === 'cm' && Math.max(widthIn, lengthIn) >= MIN_METRIC_CUT_IN)
    throw createCountOrWidthError(cell, digit);
  return { isBoltLength: false, widthIn, lengthIn };
}

/**
 * Parses a cell, `{ heading, text, unit }`, that says how much there is in more than a bare number. Returns those of
 * `{ cutType, isPack, quantity, widthIn, lengthIn, isBoltLength, amountIn, isBoltAmount }` that it states, or throws
 * a CsvError. `isBoltLength` is false for a pair of dimensions whose direction is not stated. `amountIn` is a lone
 * length, and `isBoltAmount` is whether it was given in yards or meters.
 */
export function parseAmountCell(cell, sewingUnit) {
  const text = cell.text.replace(
    /^(?:a )?(half|quarter|one)[ -](?:a )?(?=y|m)/i,
    (_, word) => `${FRACTION_WORDS[word.toLowerCase()]} `,
  );
  const createUnreadableError = () =>
    createCellError(cell, 'Write a cut or a size, like FQ, 1½ yd or 9 x 12 in');
  if (text.length > MAX_AMOUNT_LENGTH) throw createUnreadableError();

  if (PIECE_WORDS.test(text)) return {};
  const countFirst = COUNT_THEN_WORDS.exec(text);
  const countLast = WORDS_THEN_COUNT.exec(text);
  // A plain "10 squares" could be ten squares of any size, or one 10 in square.
  if (/^\d+ squares$/i.test(text))
    throw createCellError(cell, 'Say which squares, like 10 charms or 10 ten-inch squares');
  const cut =
    parseCut(text) ??
    (countFirst && parseCountedCut(cell, countFirst[1], countFirst[2])) ??
    (countLast && parseCountedCut(cell, countLast[2], countLast[1]));
  if (cut) return cut;
  const [, cutName, sizeText] = CUT_THEN_SIZE.exec(text) ?? [];
  if (cutName && parseCut(cutName))
    return { ...parseCut(cutName), ...parseAmountCell({ ...cell, text: sizeText }, sewingUnit) };

  if (!/[\d¼-¾⅐-⅞]/.test(text)) {
    if (isBoltUnit(parseUnit(text))) return { cutType: 'yardage' };
    throw createUnreadableError();
  }
  const dimensions = text.split(DIMENSION_SEPARATOR);
  if (dimensions.length === 2)
    return parseDimensions(cell, dimensions, isBoltUnit(cell.unit) ? sewingUnit : (cell.unit ?? sewingUnit));
  const unit = findUnit(text) ?? cell.unit ?? sewingUnit;
  return { amountIn: parseCellLength(cell, unit, text), isBoltAmount: isBoltUnit(unit) };
}
