import { BLOCKS } from '../../constants/blocks.js';
import { SIZE_CHOICES } from '../../constants/quiltPlan.js';
import { INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { EPSILON, isAtMost, roundCutSize, roundUpToStep } from '../measure/index.js';
import { listBlockUnits } from './blockGeometry.js';
import { createCache } from './createCache.js';

/** A square on point has an irrational side. It counts as cuttable when a ruler mark is this close. */
const MAX_DIAGONAL_ERROR_IN = 1 / 16;

const getCachedSizes = createCache();

const convertToInches = (size, units) => size * INCHES_PER_UNIT[SEWING_UNIT[units]];

/** The finished sizes on offer, in inches. `kind` is 'block', 'sashing' or 'border'. */
export function listSizeChoices(kind, units) {
  return SIZE_CHOICES[units][kind].map(size => convertToInches(size, units));
}

function isCuttable(blockKey, blockIn, units) {
  const { cellStep, minCell } = SIZE_CHOICES[units];
  const cellIn = blockIn / BLOCKS[blockKey].gridSize;
  const diagonalSidesIn = listBlockUnits(blockKey)
    .filter(unit => unit.type === 'squareInSquare')
    .map(unit => (unit.width * cellIn) / Math.SQRT2);
  return (
    isAtMost(convertToInches(minCell, units), cellIn) &&
    isAtMost(roundUpToStep(cellIn, convertToInches(cellStep, units)), cellIn) &&
    diagonalSidesIn.every(sideIn => roundCutSize(sideIn, units) - sideIn <= MAX_DIAGONAL_ERROR_IN)
  );
}

function listCuttableSizes(blockKey, units) {
  return getCachedSizes(`${blockKey} ${units}`, () =>
    listSizeChoices('block', units).filter(blockIn => isCuttable(blockKey, blockIn, units)),
  );
}

/** The finished sizes at which a ruler can cut every piece of the block and of its alternate. */
export function listBlockSizes({ blockKey, alternateKey }, units) {
  const alternateSizes = listCuttableSizes(alternateKey ?? blockKey, units);
  return listCuttableSizes(blockKey, units).filter(blockIn => alternateSizes.includes(blockIn));
}

/** The sizes of listBlockSizes and the design's own, which may have been chosen in the other units. */
export function listOfferedSizes(design, units) {
  const otherSizes = listBlockSizes(design, units).filter(
    blockIn => Math.abs(blockIn - design.blockIn) > EPSILON,
  );
  return [...otherSizes, design.blockIn].sort((first, second) => first - second);
}

/** The other blocks that share a size with `blockKey`. */
export function listAlternateKeys(blockKey, units) {
  return Object.keys(BLOCKS).filter(
    alternateKey => alternateKey !== blockKey && listBlockSizes({ blockKey, alternateKey }, units).length > 0,
  );
}
