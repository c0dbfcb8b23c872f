import { MAX_FABRIC_QUANTITY } from '../../constants/fabrics.js';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { formatDecimal, isSameLength, parseLength, parseNumber } from '../measure/index.js';
import { CsvError, quoteCell } from './CsvError.js';

// "1,125" and "1.125" are each a decimal in one locale and a thousand in another.
const THREE_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})(?![\d.,])/;
// A space or apostrophe always groups thousands, as does a separator that the other one follows.
const THOUSANDS_GROUP = /^([1-9]\d{0,2})(?:[\s'’](?=\d{3}(?![\d/]))|,(?=\d{3}\.\d)|\.(?=\d{3},\d))/;
const SPREADSHEET_DATE = /^(\d{1,2}[-. ]+[a-z]{3}\.?|[a-z]{3}[- ]\d{1,2}|\d{1,4}([-/.])\d{1,2}\2\d{1,4})$/i;

const removeGrouping = text => text.replace(THOUSANDS_GROUP, '$1');

export const isBareNumber = text => /^[\d\s.,/⁄¼-¾⅐-⅞+-]+$/.test(removeGrouping(text));

export function createCellError({ heading, text }, advice) {
  return new CsvError(`${heading} ${quoteCell(text)}: ${advice}.`);
}

function createAmbiguityError(cell, whole, decimals) {
  const decimal = formatDecimal(Number(`${whole}.${decimals}`));
  return createCellError(cell, `This could be ${whole}${decimals} or ${decimal}. Write one of those`);
}

function resolveThreeDecimals(cell, text, unit) {
  const match = THREE_DECIMALS.exec(text);
  if (!match) return text;
  const [, whole, separator, decimals] = match;
  const inchesAsThousands = parseLength(text.replace(separator, ''), unit).inches;
  // Inches take three decimals for eighths and yards cannot reach 1,000, which leaves centimeters and millimeters.
  const isInInches = inchesAsThousands === Number(whole + decimals);
  const isEighths = Number(decimals) % 125 === 0 && Number(decimals) % 250 !== 0;
  if (inchesAsThousands <= MAX_YARDAGE_IN && !(isInInches && (separator === '.' || isEighths))) {
    throw createAmbiguityError(cell, whole, decimals);
  }
  return text.replace(separator, '.');
}

/** Makes 45.72 cm exactly 18 in. */
function removeConversionError(inches) {
  const rounded = Number(inches.toFixed(4));
  return isSameLength(rounded, inches) ? rounded : inches;
}

/** Parses `text`, which is all or part of `cell`, into inches. `unit` applies to a bare number. */
export function parseCellLength(cell, unit, text = cell.text) {
  const { inches, error } = parseLength(resolveThreeDecimals(cell, removeGrouping(text), unit), unit);
  if (!error) return removeConversionError(inches);
  if (SPREADSHEET_DATE.test(text))
    throw createCellError(
      cell,
      'The spreadsheet turned this into a date. Write it with its unit, like 1/2 yd',
    );
  throw createCellError(cell, error);
}

/** Parses `text`, which is all or part of `cell`, into a number of pieces. */
export function parseCellCount(cell, text = cell.text) {
  if (/^[1-9](\.\d{3}|,000)$/.test(text)) throw createAmbiguityError(cell, text[0], text.slice(2));
  const { value } = parseNumber(removeGrouping(text).replace(/^([1-9]),(\d{3})$/, '$1$2'));
  if (Number.isInteger(value) && value >= 1 && value <= MAX_FABRIC_QUANTITY) return value;
  throw createCellError(
    cell,
    `Use a whole number of pieces from 1 to ${MAX_FABRIC_QUANTITY}, or add a unit, like 2 yd`,
  );
}
