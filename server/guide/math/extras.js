import { MAX_PIECE_COUNT } from '../../../src/constants/limits.js';
import { SETTING_FIELDS } from '../../../src/constants/settings.js';
import { formatCount } from '../../../src/utils/measure/index.js';

// Questions about precuts often go one step past the calculator: several precuts, or a number of pieces to reach.

const defineCount = (name, label, keywords) => ({
  name,
  type: 'count',
  label,
  keywords,
  min: 1,
  max: MAX_PIECE_COUNT,
});

const CUT_LIST_FIELDS = [
  defineCount('copyCount', 'Number of them', ['fat quarter', 'fat eighth']),
  defineCount('neededCount', 'Pieces needed', ['squares', 'rectangles', 'pieces', 'charms', 'need']),
  SETTING_FIELDS.find(field => field.name === 'usableWidthIn'),
];

/** Returns the inputs that a question may give beyond the declared fields of `calculator`. */
export function getExtraFields(calculator) {
  return calculator.key === 'cut_list' ? CUT_LIST_FIELDS : [];
}

/** Returns a line of the reply for each extra input in `values`. */
export function describeExtras({ copyCount, neededCount }, result, fabricName = 'cut') {
  const { count } = result.values;
  const lines = [];
  if (copyCount)
    lines.push(`From ${formatCount(copyCount, fabricName)}: ${formatCount(copyCount * count, 'piece')}`);
  if (neededCount && count > 0) {
    lines.push(
      `For ${formatCount(neededCount, 'piece')}: ${formatCount(Math.ceil(neededCount / count), fabricName)}`,
    );
  }
  return lines;
}
