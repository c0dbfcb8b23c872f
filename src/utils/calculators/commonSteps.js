import { formatCount, formatSewingNumber } from '../measure/index.js';
import { getAllowanceIn } from '../piecing/index.js';

/** For example "4 in finished + ⅞ in for seams + ⅛ in to trim". */
export function describeAllowanceSum({ finishedIn, shape, trimIn = 0 }, measure) {
  const { formatLength } = measure;
  const sum = `${formatLength(finishedIn)} finished + ${formatLength(getAllowanceIn(shape, measure))} for seams`;
  return trimIn > 0 ? `${sum} + ${formatLength(trimIn)} to trim` : sum;
}

/** ", rounded up" when the size to cut reads larger than `exactIn`, or else an empty string. */
export function describeRounding(exactIn, { formatLength, roundCutSize }) {
  return formatLength(exactIn) === formatLength(roundCutSize(exactIn)) ? '' : ', rounded up';
}

/** describeAllowanceSum, for a sum that is the size to cut. */
export function describeAllowance({ finishedIn, shape, trimIn = 0 }, measure) {
  const exactIn = finishedIn + getAllowanceIn(shape, measure) + trimIn;
  return describeAllowanceSum({ finishedIn, shape, trimIn }, measure) + describeRounding(exactIn, measure);
}

/** For example "7¼ and 3⅞ in". */
export function describeLengthPair(firstIn, secondIn, measure) {
  return `${formatSewingNumber(firstIn, measure.units)} and ${measure.formatLength(secondIn)}`;
}

/** For example "24 units" or "23 units, with 1 spare". */
export function describeUnitCount(count, unitsMade) {
  const units = formatCount(count, 'unit');
  return unitsMade > count ? `${units}, with ${unitsMade - count} spare` : units;
}

/** The size of a pressed unit before it is sewn into a block. */
export function createUnfinishedSizeStep({ widthIn, lengthIn = widthIn, trim }, measure) {
  const seamsIn = getAllowanceIn('patch', measure);
  return {
    text: trim ? 'Press, then trim each unit' : 'Press, then check each unit',
    result: `${measure.formatSize(widthIn + seamsIn, lengthIn + seamsIn)} unfinished`,
  };
}

/** The step that leads from `text`, a sum, to the exact length needed. */
export function createNeedStep(text, need, measure) {
  return {
    text: `${text} = ${measure.formatLength(need.lengthIn)}`,
    result: `needs ${measure.formatPurchase(need.lengthIn)}`,
  };
}
