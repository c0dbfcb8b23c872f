import { EPSILON, parseNumber } from '../measure/index.js';

export const CENTS_PER_UNIT = 100;

/** Rounds to whole cents, halves up. */
export function roundCents(cents) {
  return Math.round(cents + EPSILON);
}

/** Formats `cents` with two decimals and no currency symbol. */
export function formatAmount(cents) {
  return (cents / CENTS_PER_UNIT).toFixed(2);
}

export function formatMoney(cents, symbol = '$') {
  return symbol + formatAmount(cents).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Parses an amount such as 45, $45.50, 45,50 € or 1,200.00. Returns `{ value }` in cents, or `{ error }`. */
export function parseMoney(text) {
  const bareText = text.replace(/[$£€]/g, '').trim();
  const hasThousandsCommas = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(bareText);
  const { value, error } = parseNumber(hasThousandsCommas ? bareText.replace(/,/g, '') : bareText);
  if (error) return { error: 'Use an amount, like 45 or 12.50' };
  const cents = roundCents(value * CENTS_PER_UNIT);
  const isWholeCents = Math.abs(value * CENTS_PER_UNIT - cents) < EPSILON;
  return isWholeCents ? { value: cents } : { error: 'Use at most two decimals' };
}
