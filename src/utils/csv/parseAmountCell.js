import { createCellError, parseCellCount, parseCellLength } from './parseNumbers.js';
import { parseCut, parseUnit } from './parseWords.js';

const MAX_AMOUNT_LENGTH = 60;
const COUNT_THEN_WORDS = /^(\d+)\s*[x×]?\s*(\D.*|\d+\s*\D.*)$/i;
const WORDS_THEN_COUNT = /^(.+?)\s*[x×(]\s*(\d+)\)?$/i;
const CUT_THEN_SIZE = /^(.+?)\s*\((.+[x×].+)\)$/i;
const PIECE_WORDS = /^(pcs?|pieces?|each|ea)\.?$/i;
const DIMENSION_SEPARATOR = /\s*(?:[x×*]|\bby\b)\s*/i;
const FRACTION_WORDS = { half: '1/2', quarter: '1/4', one: '1' };

export const isBoltUnit = unit => unit === 'yd' || unit === 'm';

/** Returns the unit that `text` ends with, or null. */
export const findUnit = text => parseUnit(/[a-z."”″]*$/i.exec(text)[0]);

function parseCountedCut(cell, countText, words) {
  const cut = PIECE_WORDS.test(words) ? {} : parseCut(words);
  return cut && { ...cut, quantity: parseCellCount(cell, countText) };
}

/** Parses "18 x 22 in", "2 yd x 44 in" and "2 x 1 yd", which is two lengths. */
function parseDimensions(cell, [first, second], defaultUnit) {
  if (/^wof$/i.test(second))
    return { isBoltLength: true, lengthIn: parseCellLength(cell, defaultUnit, first) };
  const [firstUnit, secondUnit] = [findUnit(first), findUnit(second)];
  // A larger bare number, as in "44 x 2 yd", is the width.
  if (/^\d$/.test(first) && isBoltUnit(secondUnit))
    return {
      isBoltLength: true,
      quantity: parseCellCount(cell, first),
      lengthIn: parseCellLength(cell, secondUnit, second),
    };
  const sharedUnit = [secondUnit, firstUnit, defaultUnit].find(unit => unit && !isBoltUnit(unit));
  const [firstIn, secondIn] = [first, second].map(text => parseCellLength(cell, sharedUnit, text));
  if (isBoltUnit(firstUnit) && !isBoltUnit(secondUnit))
    return { isBoltLength: true, widthIn: secondIn, lengthIn: firstIn };
  if (isBoltUnit(secondUnit)) return { isBoltLength: true, widthIn: firstIn, lengthIn: secondIn };
  return { isBoltLength: false, widthIn: firstIn, lengthIn: secondIn };
}

/**
 * Parses a cell, `{ heading, text, unit }`, that says how much there is in more than a bare number. Returns those of
 * `{ cutType, isPack, quantity, widthIn, lengthIn, isBoltLength, amountIn }` that it states, or throws a CsvError.
 * `amountIn` is a lone length. `isBoltLength` is false for a pair of dimensions whose direction is not stated.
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
  return { amountIn: parseCellLength(cell, unit, text), ...(isBoltUnit(unit) && { isBoltLength: true }) };
}
