import { EPSILON, isAtMost, isSameLength, roundPurchase } from '../../measure/index.js';
import { createFabricNeed, getBuyLengthIn } from '../../needs/fabricNeed.js';
import {
  BACKING_SEAM_IN,
  createDiagonalLayout,
  createSplitLayout,
  createStraightLayout,
  createTightLayout,
} from './layouts.js';

const isSeamless = layout => layout.seamLines.length === 0;

/** Returns the layout with least fabric, or undefined. A tie goes to fewer seams, then to the earlier one. */
function findCheapestLayout(layouts) {
  const compareLayouts = (first, second) =>
    isSameLength(first.needIn, second.needIn)
      ? first.seamLines.length - second.seamLines.length
      : first.needIn - second.needIn;
  return layouts.find(layout => layouts.every(other => compareLayouts(layout, other) <= 0));
}

function createRequests(inputs, type, measure) {
  const { overhangIn, directional, repeatIn, crossRepeatIn } = inputs;
  const backWidthIn = measure.roundCutSize(inputs.widthIn + 2 * overhangIn);
  const backLengthIn = measure.roundCutSize(inputs.lengthIn + 2 * overhangIn);
  const fabricWidthIn = type === 'wide' ? measure.wideBackWidthIn : measure.usableWidthIn;
  const shared = { type, fabricWidthIn, overhangIn, directional, repeatIn, crossRepeatIn };
  const upright = { ...shared, isTurned: false, spanIn: backWidthIn, runIn: backLengthIn };
  const turned = { ...shared, isTurned: true, spanIn: backLengthIn, runIn: backWidthIn };
  const isSquarePiece = backWidthIn === backLengthIn && isAtMost(backWidthIn, fabricWidthIn);
  return directional || isSquarePiece ? [upright] : [upright, turned];
}

/**
 * Returns `{ standardLayout, layouts }` for fabric of `type` ('pieced' or 'wide'): the default answer, and every
 * layout worth offering, that one included. `inputs` are the backing calculator's.
 */
export function listBackingLayouts(inputs, type, measure) {
  const requests = createRequests(inputs, type, measure);
  const createLayouts = createLayout =>
    requests.map(request => createLayout(request, measure)).filter(Boolean);
  const straightLayouts = createLayouts(createStraightLayout);
  const standardLayout =
    (type === 'wide' && straightLayouts.find(isSeamless)) || findCheapestLayout(straightLayouts);
  if (straightLayouts.some(isSeamless)) {
    return {
      standardLayout,
      layouts: straightLayouts.filter(layout => isSeamless(layout) || layout === standardLayout),
    };
  }

  const savesFabric = layout => layout.needIn < standardLayout.needIn - EPSILON;
  // Strips and triangles come from different parts of the print, so their seams cannot match it.
  const hasRepeat = Boolean(inputs.repeatIn || inputs.crossRepeatIn);
  const otherLayouts = [
    createLayouts(createTightLayout).filter(savesFabric),
    hasRepeat ? [] : createLayouts(createSplitLayout).filter(savesFabric),
    hasRepeat ? [] : createLayouts(createDiagonalLayout),
  ].map(findCheapestLayout);
  return { standardLayout, layouts: [...straightLayouts, ...otherLayouts.filter(Boolean)] };
}

/** The rectangles that a stash fabric must hold. Straight panels may be narrower than the bolt. */
function listPieces({ method, lengths, seamLines, spanIn, runIn, fabricWidthIn, crossRepeatIn, needIn }) {
  const needsFullWidth =
    method === 'split' || method === 'diagonal' || (crossRepeatIn && seamLines.length > 0);
  const widthIn = needsFullWidth
    ? fabricWidthIn
    : (spanIn + seamLines.length * 2 * BACKING_SEAM_IN) / lengths.length;
  const pitchIn = lengths[1]?.startIn ?? needIn;
  const lastLengthIn = lengths[lengths.length - 1].lengthIn;
  if (lengths.length === 1 || (pitchIn === runIn && lastLengthIn === runIn)) {
    return [{ widthIn, lengthIn: lastLengthIn, count: lengths.length }];
  }
  return [
    { widthIn, lengthIn: pitchIn, count: lengths.length - 1 },
    { widthIn, lengthIn: lastLengthIn, count: 1 },
  ];
}

export function createBackingNeed(layout) {
  return createFabricNeed({
    role: 'Backing',
    kind: 'panels',
    lengthIn: layout.needIn,
    fabricWidthIn: layout.fabricWidthIn,
    lengthCount: layout.lengths.length,
    pieces: listPieces(layout),
    directional: layout.directional,
  });
}

/** The length to buy for `layout`, in inches, rounded up to the shop's step. */
export function getPurchaseLength(layout, measure) {
  return roundPurchase(getBuyLengthIn(createBackingNeed(layout), measure), measure.buyingUnits);
}
