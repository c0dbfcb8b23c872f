import { BLOCKS } from '../../constants/blocks.js';
import { BORDER_PARTS, STARTER_FABRICS } from '../../constants/quiltPlan.js';
import { countBlocksToFit, measureTop, validateTopSize } from './quiltSize.js';
import { listBlockSizes, listSizeChoices } from './sizeChoices.js';

// An edit is a partial design. `designSchema` in storage/schemas/quiltPlan.js documents the properties.

const STARTER_DESIGN = {
  blockKey: 'sawtooth_star',
  alternateKey: null,
  blockIn: 12,
  across: 3,
  down: 4,
  targetSize: null,
  setting: 'straight',
  sashingIn: 0,
  hasCornerstones: true,
  hasOuterSashing: true,
  edgeCornerstones: 'whole',
  borderWidthsIn: [],
  arrangement: 'aligned',
  turns: {},
  buysFatQuarters: false,
  oneWayFabricKeys: [],
  fabrics: STARTER_FABRICS,
};

/** The inches of error in a starter's top that weigh as much as a block 1 in from the usual size. */
const BLOCK_SIZE_WEIGHT = 0.75;

function findMinimum(values, getCost) {
  const costs = values.map(getCost);
  return values[costs.indexOf(Math.min(...costs))];
}

export const getPositionKey = ({ row, column }) => `${row},${column}`;

export const isSameDesign = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Applies `edit`, then refits the rows and columns if the design has a target size. */
export function applyEdit(design, edit, measure) {
  const edited = { ...design, ...edit };
  if (!edited.targetSize) return edited;
  return {
    ...edited,
    across: countBlocksToFit(edited, edited.targetSize.widthIn, measure),
    down: countBlocksToFit(edited, edited.targetSize.lengthIn, measure),
  };
}

/** A star quilt, in the block size and border that come nearest to `targetSize`. */
export function createStarterDesign(targetSize, measure) {
  const borderChoices = [[], ...listSizeChoices('border', measure.units).map(widthIn => [widthIn])];
  const candidates = listBlockSizes(STARTER_DESIGN, measure.units)
    .flatMap(blockIn => borderChoices.map(borderWidthsIn => ({ targetSize, blockIn, borderWidthsIn })))
    .map(edit => applyEdit(STARTER_DESIGN, edit, measure))
    .filter(design => !validateTopSize(design, measure));
  return findMinimum(candidates, design => {
    const { widthIn, lengthIn } = measureTop(design, measure);
    const errorIn = Math.abs(widthIn - targetSize.widthIn) + Math.abs(lengthIn - targetSize.lengthIn);
    return errorIn + BLOCK_SIZE_WEIGHT * Math.abs(design.blockIn - STARTER_DESIGN.blockIn);
  });
}

/** Sets both blocks at the nearest size that suits them. The alternate is dropped if they share no size. */
function createBlockPairEdit(design, blocks, units) {
  const sizes = listBlockSizes(blocks, units);
  if (sizes.length === 0) return createBlockPairEdit(design, { ...blocks, alternateKey: null }, units);
  return { ...blocks, blockIn: findMinimum(sizes, blockIn => Math.abs(blockIn - design.blockIn)) };
}

/** Choosing the alternate as the block exchanges the two. */
export function createBlockEdit(design, blockKey, units) {
  const alternateKey = blockKey === design.alternateKey ? design.blockKey : design.alternateKey;
  return {
    ...createBlockPairEdit(design, { blockKey, alternateKey }, units),
    ...createArrangementEdit(BLOCKS[blockKey].arrangement ?? 'aligned'),
  };
}

export function createAlternateEdit(design, alternateKey, units) {
  return createBlockPairEdit(design, { blockKey: design.blockKey, alternateKey }, units);
}

export function createArrangementEdit(arrangement) {
  return { arrangement, turns: {} };
}

/** Turns the block at `position`, `{ row, column }`, a quarter turn clockwise. */
export function createTurnEdit({ turns }, position) {
  const key = getPositionKey(position);
  return { turns: { ...turns, [key]: ((turns[key] ?? 0) + 1) % 4 } };
}

export function createFabricEdit({ fabrics }, part, choices) {
  return { fabrics: { ...fabrics, [part]: choices } };
}

export function createOneWayEdit({ oneWayFabricKeys }, fabricKey, isOneWay) {
  const otherKeys = oneWayFabricKeys.filter(key => key !== fabricKey);
  return { oneWayFabricKeys: isOneWay ? [...otherKeys, fabricKey] : otherKeys };
}

/** The borders outside the one removed move inward with their fabrics. */
function createBorderRemoval({ borderWidthsIn, fabrics }, index) {
  const sourceParts = [...BORDER_PARTS.filter((_, other) => other !== index), BORDER_PARTS[index]];
  const borderEntries = BORDER_PARTS.map((part, position) => [part, fabrics[sourceParts[position]]]);
  return {
    borderWidthsIn: borderWidthsIn.filter((_, other) => other !== index),
    fabrics: { ...fabrics, ...Object.fromEntries(borderEntries) },
  };
}

/** Sets the width of the border at `index`, which may be one past the last. A width of 0 removes it. */
export function createBorderEdit(design, index, widthIn) {
  if (widthIn === 0) return createBorderRemoval(design, index);
  const borderWidthsIn = [...design.borderWidthsIn];
  borderWidthsIn[index] = widthIn;
  return { borderWidthsIn };
}
