import { MAX_PIECE_COUNT } from '../../../src/constants/limits.js';
import { SETTING_FIELDS } from '../../../src/constants/settings.js';
import { BLOCK_COUNT_FIELDS } from '../../../src/utils/calculators/commonFields.js';
import { formatCount, isAtMost } from '../../../src/utils/measure/index.js';

// Some common questions go one step past a calculator: "is 4 yd enough?", "how many fat quarters?"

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

const OWNED_FIELD = {
  name: 'ownedIn',
  type: 'yardage',
  label: 'Fabric you have',
  keywords: ['have', 'got', 'bought', 'enough'],
};

const BLOCK_TOTAL_FIELD = defineCount('blockCount', 'Blocks', ['blocks', 'squares', 'charms']);

const EXTRA_FIELDS = {
  cut_list: CUT_LIST_FIELDS,
  quilt_size: [...BLOCK_COUNT_FIELDS, BLOCK_TOTAL_FIELD],
  sashing: [BLOCK_TOTAL_FIELD],
  ...Object.fromEntries(
    ['backing', 'binding_straight', 'binding_bias', 'yardage'].map(key => [key, [OWNED_FIELD]]),
  ),
};

/** Returns the inputs that a question may give beyond the declared fields of `calculator`. */
export function getExtraFields(calculator) {
  return EXTRA_FIELDS[calculator.key] ?? [];
}

/** "20 blocks" are set in the squarest full grid, 4 × 5, unless that is over twice as long as it is wide. */
function findGrid(blockCount) {
  let across = Math.floor(Math.sqrt(Math.min(blockCount, MAX_PIECE_COUNT)));
  while (blockCount % across !== 0) across -= 1;
  const down = blockCount / across;
  return down <= 2 * across ? { across, down } : {};
}

/** Replaces `blockCount` by a grid, so that it cannot outlive a later change to that grid. */
function deriveGrid({ blockCount, across, down }) {
  if (!blockCount) return {};
  return { blockCount: undefined, ...(across * down === blockCount ? {} : findGrid(blockCount)) };
}

function deriveGridSize(values) {
  const grid = deriveGrid(values);
  const { across, down, blockIn, sashingIn = 0, borderIn = 0 } = { ...values, ...grid };
  if (!across || !down || !blockIn) return grid;
  const [widthIn, lengthIn] = [across, down].map(
    count => count * blockIn + (count - 1) * sashingIn + 2 * borderIn,
  );
  return { mode: 'target', widthIn, lengthIn, ...grid };
}

/** "How many from a strip?" means a strip as wide as the piece. */
function deriveStripSize({ fabricLengthIn, pieceLengthIn }, tokens) {
  const isFromStrip = tokens.some(({ text }) => text === 'strip' || text === 'wof');
  return isFromStrip && !fabricLengthIn ? { fabricLengthIn: pieceLengthIn } : {};
}

const DERIVATIONS = { quilt_size: deriveGridSize, sashing: deriveGrid, cut_list: deriveStripSize };

/** Returns the declared inputs that follow from `values` and `tokens` without being stated. */
export function getDerivedValues(calculator, values, tokens) {
  return DERIVATIONS[calculator.key]?.(values, tokens) ?? {};
}

function describeSufficiency(ownedIn, { needIn, buyIn }) {
  if (isAtMost(buyIn, ownedIn)) return 'is enough';
  return isAtMost(needIn, ownedIn)
    ? 'only just covers it, with little to spare for squaring'
    : 'is not enough';
}

/** Returns a line of the reply for each extra input in `values`. */
export function describeExtras({ values, measure, assignments }, result) {
  const { copyCount, neededCount, ownedIn } = values;
  const { count } = result.values;
  const fabricName = assignments.find(({ slot }) => slot.isFabric)?.mention.name ?? 'cut';
  const lines = [];
  if (ownedIn) {
    lines.push(`Your ${measure.formatYardage(ownedIn)} ${describeSufficiency(ownedIn, result.values)}`);
  }
  if (copyCount) {
    lines.push(`From ${formatCount(copyCount, fabricName)}: ${formatCount(copyCount * count, 'piece')}`);
  }
  if (neededCount && count > 0) {
    lines.push(
      `For ${formatCount(neededCount, 'piece')}: ${formatCount(Math.ceil(neededCount / count), fabricName)}`,
    );
  }
  return lines;
}
