import { createTermSet } from '../language/terms.js';

const AXIS_TERMS = {
  width: createTermSet('wide width w across column'),
  length: createTermSet('long length l tall high height h down row'),
};
const GRID_TERMS = createTermSet('block row column across down');
const LINKING_TERMS = createTermSet('is of : =');
const TIMES_TERMS = createTermSet('x by');
const MAX_GAP_TOKENS = 6;
/** Two numbers this large, side by side, are a quilt's size even with no "by" between them. */
const MIN_QUILT_SIDE = 20;
const MIN_BLOCK_SIDE = 6;

const findAxis = term => Object.keys(AXIS_TERMS).find(axis => AXIS_TERMS[axis].has(term));
const canBeSide = quantity => quantity?.kind === 'number' || quantity?.kind === 'length';
const getGapTerms = (tokens, first, second) => tokens.slice(first.end, second.start).map(({ term }) => term);

/** Adds the `axis` that a neighboring word gives each quantity: "width 60", "80 long", "5 blocks across". */
function addAxes(quantities, tokens) {
  let usedIndex = -1;
  return quantities.map(quantity => {
    const beforeIndex = quantity.start - (LINKING_TERMS.has(tokens[quantity.start - 1]?.term) ? 2 : 1);
    const isNamedBefore =
      beforeIndex > usedIndex && /^(width|length|height|w|l)$/.test(tokens[beforeIndex]?.text);
    if (isNamedBefore) return { ...quantity, axis: findAxis(tokens[beforeIndex].term) };
    const afterIndex = quantity.end + (tokens[quantity.end]?.term === 'block' && !quantity.unit ? 1 : 0);
    const axis = findAxis(tokens[afterIndex]?.term);
    if (axis) usedIndex = afterIndex;
    return { axis, axisEnd: axis && afterIndex + 1, ...quantity };
  });
}

function isProduct(tokens, first, second) {
  if (!canBeSide(first) || !canBeSide(second)) return false;
  const gapTerms = getGapTerms(tokens, first, second);
  const isDescription = term => term === '.' || term === 'block' || findAxis(term);
  return TIMES_TERMS.has(gapTerms.at(-1)) && gapTerms.slice(0, -1).every(isDescription);
}

/** Whether `first` counts pieces, as in "20 x 5 in squares" and "24 x 2.5 x 4.5". */
function isMultiplier(tokens, [first, second, third]) {
  if (first.unit || !Number.isInteger(first.value)) return false;
  if (isProduct(tokens, second, third)) return second.value < MIN_QUILT_SIDE;
  return Boolean(second.unit) && first.value !== second.value && tokens[second.end]?.text === 'squares';
}

function isSize(tokens, [first, second, third]) {
  if (!canBeSide(first) || !canBeSide(second)) return false;
  if (isProduct(tokens, first, second)) return !isMultiplier(tokens, [first, second, third]);
  if (isProduct(tokens, second, third)) return false;
  const gapTerms = getGapTerms(tokens, first, second);
  if (first.axis && second.axis) return first.axis !== second.axis && gapTerms.length <= MAX_GAP_TOKENS;
  const gap = gapTerms.join(' ');
  if (/^row (of|with)$/.test(gap)) return !second.unit;
  const areQuiltSides = first.value >= MIN_QUILT_SIDE && second.value >= MIN_QUILT_SIDE;
  return areQuiltSides && /^(|and|,)$/.test(gap) && !second.axis;
}

function createSize(tokens, first, second) {
  const end = second.axisEnd ?? second.end;
  const sides = [
    { value: first.value, unit: first.unit ?? second.unit },
    { value: second.value, unit: second.unit ?? first.unit },
  ];
  const { unit } = sides[0];
  const isSmall = sides.every(({ value }) => value < MIN_QUILT_SIDE);
  // "4 x 5 blocks" counts blocks, and "12 x 12 blocks" measures them.
  const precedesBlocks =
    tokens[end]?.text === 'blocks' ||
    (tokens[end]?.type === 'number' && /^(blocks|squares)$/.test(tokens[end + 2]?.text));
  const countsBlocks = precedesBlocks && (first.value !== second.value || first.value < MIN_BLOCK_SIDE);
  return {
    kind: 'size',
    sides: first.axis === 'length' || (!first.axis && second.axis === 'width') ? sides.reverse() : sides,
    unit,
    isGrid:
      !unit &&
      isSmall &&
      (countsBlocks || tokens.slice(first.start, end).some(({ term }) => GRID_TERMS.has(term))),
    error: first.error ?? second.error,
    start: first.start,
    end,
  };
}

/** Joins each width and length among `quantities` into `{ kind: 'size', sides, isGrid }`, width first. */
export function joinSizes(quantities, tokens) {
  const remaining = addAxes(quantities, tokens);
  const joined = [];
  while (remaining.length > 0) {
    joined.push(
      isSize(tokens, remaining) ? createSize(tokens, ...remaining.splice(0, 2)) : remaining.shift(),
    );
  }
  return joined;
}
