import { CUT_TYPES, SQ_IN_PER_YARD } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { floorCount, formatCount, isAtMost, roundPurchase, sumValues } from '../measure/index.js';

const EIGHTH_YARD_IN = INCHES_PER_YARD / 8;

export const isPrecut = cutType => CUT_TYPES[cutType].yardsEach !== undefined;

/** Formats a length that is owned. Yards round down to ⅛, so that the figure never overstates it. */
export function formatOwnedLength(inches, measure) {
  const smallestPurchaseIn = roundPurchase(1, measure.buyingUnits);
  if (!isAtMost(smallestPurchaseIn, inches)) return measure.formatLength(inches);
  if (measure.buyingUnits === 'metric') return measure.formatYardage(inches);
  return measure.formatYardage(floorCount(inches / EIGHTH_YARD_IN) * EIGHTH_YARD_IN);
}

/** Formats a number of precuts or scraps, such as "2 fat quarters". */
export function formatCutCount(count, cutType) {
  const noun = cutType === 'ten_inch_square' ? 'ten-inch square' : CUT_TYPES[cutType].label.toLowerCase();
  return formatCount(count, noun);
}

export function formatFabricAmount({ cutType, widthIn, lengthIn, quantity }, measure) {
  if (cutType === 'yardage')
    return `${quantity > 1 ? `${quantity} × ` : ''}${formatOwnedLength(lengthIn, measure)}`;
  const count = formatCutCount(quantity, cutType);
  return cutType === 'scrap' ? `${count}, ${measure.formatSize(widthIn, lengthIn)}` : count;
}

/** The length off the bolt that a fabric amounts to, in which four fat quarters are one yard. */
export function getEquivalentLengthIn({ cutType, widthIn, lengthIn, quantity }) {
  if (cutType === 'yardage') return quantity * lengthIn;
  const standard = CUT_TYPES[cutType];
  const sqInPerYard = isPrecut(cutType)
    ? (standard.widthIn * standard.lengthIn) / standard.yardsEach
    : SQ_IN_PER_YARD;
  return ((quantity * widthIn * lengthIn) / sqInPerYard) * INCHES_PER_YARD;
}

export function getTotalLengthIn(fabrics) {
  return fabrics.reduce((total, fabric) => total + getEquivalentLengthIn(fabric), 0);
}

/** Formats what `reservations` take of `fabric`: a length of yardage, or the number of copies that are cut into. */
export function formatReservedAmount(fabric, reservations, measure) {
  if (fabric.cutType !== 'yardage') return formatCutCount(countReservedCopies(reservations), fabric.cutType);
  const reservedIn = sumValues(reservations.flatMap(({ lengthsIn }) => lengthsIn));
  return formatOwnedLength(
    Math.min(roundPurchase(reservedIn, measure.buyingUnits), getEquivalentLengthIn(fabric)),
    measure,
  );
}

function countReservedCopies(reservations) {
  const copyIndexes = reservations.flatMap(({ lengthsIn }) =>
    lengthsIn.flatMap((lengthIn, copyIndex) => (lengthIn > 0 ? [copyIndex] : [])),
  );
  return new Set(copyIndexes).size;
}

/** Like formatReservedAmount for one of `reservations`, but marks copies that another one also cuts into. */
export function formatReservationShare(fabric, reservation, reservations, measure) {
  const amount = formatReservedAmount(fabric, [reservation], measure);
  const sharesCopy = other =>
    other !== reservation &&
    other.lengthsIn.some((lengthIn, copyIndex) => lengthIn > 0 && reservation.lengthsIn[copyIndex] > 0);
  return fabric.cutType !== 'yardage' && reservations.some(sharesCopy) ? `Part of ${amount}` : amount;
}

/** Formats the amount of `fabric` with its reserved part, such as "¾ yd · ⅝ yd reserved". */
export function formatStockAmount(fabric, reservations, measure) {
  const amount = formatFabricAmount(fabric, measure);
  if (reservations.length === 0) return amount;
  return fabric.cutType === 'yardage'
    ? `${amount} · ${formatReservedAmount(fabric, reservations, measure)} reserved`
    : `${amount} · ${countReservedCopies(reservations)}\u00a0reserved`;
}
