import { BUYING_UNIT, EIGHTH_GLYPHS, INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { roundFinishedSize, roundPurchase } from './round.js';

export function formatDecimal(value, maxDecimals = 2) {
  return String(Number(value.toFixed(maxDecimals)));
}

/** Formats a multiple of ⅛ as on a ruler (3⅞), and any other value as a decimal. */
function formatFraction(value) {
  const eighths = Math.round(value * 8);
  if (Math.abs(value * 8 - eighths) > 1e-5) return formatDecimal(value, Number.isInteger(value * 16) ? 4 : 2);
  const whole = Math.floor(eighths / 8);
  const glyph = EIGHTH_GLYPHS[eighths % 8];
  return whole === 0 && glyph ? glyph : `${whole}${glyph}`;
}

/** Replaces whatever follows the whole number in `text` with the fraction `glyph`. */
export function appendFraction(text, glyph) {
  const wholeNumber = /^\s*(\d+)(?![\d/])/.exec(text)?.[1] ?? '';
  return wholeNumber + glyph;
}

export const isFractionalUnit = unit => unit === 'in' || unit === 'yd';

/** Formats `inches` as a number of `unit`, without the unit's name. */
export function formatInUnit(inches, unit) {
  const value = inches / INCHES_PER_UNIT[unit];
  return isFractionalUnit(unit) ? formatFraction(value) : formatDecimal(value);
}

/**
 * Formats `inches` for text in the sewing unit, without the unit's name. Centimeters go to the nearest millimeter,
 * except under 1 cm, where that would change a seam allowance.
 */
export function formatSewingNumber(inches, units) {
  const isRounded = units === 'metric' && inches > INCHES_PER_UNIT.cm;
  return formatInUnit(isRounded ? roundFinishedSize(inches, units) : inches, SEWING_UNIT[units]);
}

export function formatLength(inches, units) {
  return `${formatSewingNumber(inches, units)} ${SEWING_UNIT[units]}`;
}

export function formatSize(widthIn, lengthIn, units) {
  return `${formatSewingNumber(widthIn, units)} × ${formatLength(lengthIn, units)}`;
}

/** Formats `inches` in yards or meters, without rounding to a shop's step. */
export function formatYardage(inches, buyingUnits) {
  return `${formatInUnit(inches, BUYING_UNIT[buyingUnits])} ${BUYING_UNIT[buyingUnits]}`;
}

/** Formats `inches` in yards or meters, rounded up to ⅛ yd or 10 cm. */
export function formatPurchase(inches, buyingUnits) {
  return formatYardage(roundPurchase(inches, buyingUnits), buyingUnits);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
