import { INCHES_PER_UNIT, INCHES_PER_YARD } from '../../constants/units.js';

/** Tolerance that keeps floating-point error from adding a step or breaking an exact fit. */
export const EPSILON = 1e-7;

const CUT_STEP_IN = { imperial: 1 / 8, metric: INCHES_PER_UNIT.mm };
const PURCHASE_STEP_IN = { imperial: INCHES_PER_YARD / 8, metric: 10 * INCHES_PER_UNIT.cm };

// Adding 0 turns -0 into 0.
export const ceilCount = value => Math.ceil(value - EPSILON) + 0;
export const floorCount = value => Math.floor(value + EPSILON);
export const isAtMost = (value, limit) => value <= limit + EPSILON;
export const isSameLength = (firstIn, secondIn) => Math.abs(firstIn - secondIn) < EPSILON;
export const roundUpToStep = (value, step) => ceilCount(value / step) * step;

/** Rounds up to ⅛ in or 1 mm. */
export function roundCutSize(inches, units) {
  return roundUpToStep(inches, CUT_STEP_IN[units]);
}

/** Rounds down to ⅛ in or 1 mm. */
export function roundSizeDown(inches, units) {
  return floorCount(inches / CUT_STEP_IN[units]) * CUT_STEP_IN[units];
}

/** Rounds to the nearest ⅛ in or 1 mm, halves up. */
export function roundFinishedSize(inches, units) {
  return Math.round(inches / CUT_STEP_IN[units] + EPSILON) * CUT_STEP_IN[units];
}

/** Rounds up to ⅛ yd or 10 cm. The result is in inches. */
export function roundPurchase(inches, buyingUnits) {
  return roundUpToStep(inches, PURCHASE_STEP_IN[buyingUnits]);
}

/** Converts inches to yards, rounded up to ⅛ yd. */
export function roundUpToYards(inches) {
  return roundPurchase(inches, 'imperial') / INCHES_PER_YARD;
}
