import { CUT_TYPES, SQ_IN_PER_YARD } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { floorCount, formatCount } from '../measure/index.js';

const EIGHTH_YARD_IN = INCHES_PER_YARD / 8;

export const isPrecut = cutType => CUT_TYPES[cutType].yardsEach !== undefined;

/** Formats a length that is owned. Yards round down to ⅛, so that the figure never overstates it. */
export function formatOwnedLength(inches, measure) {
  if (inches < EIGHTH_YARD_IN) return measure.formatLength(inches);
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

function getEquivalentLengthIn({ cutType, widthIn, lengthIn }) {
  if (cutType === 'yardage') return lengthIn;
  const standard = CUT_TYPES[cutType];
  const sqInPerYard = isPrecut(cutType)
    ? (standard.widthIn * standard.lengthIn) / standard.yardsEach
    : SQ_IN_PER_YARD;
  return ((widthIn * lengthIn) / sqInPerYard) * INCHES_PER_YARD;
}

/** The total length of `fabrics` off the bolt, in which four fat quarters are one yard. */
export function getTotalLengthIn(fabrics) {
  return fabrics.reduce((total, fabric) => total + fabric.quantity * getEquivalentLengthIn(fabric), 0);
}
