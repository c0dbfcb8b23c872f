import { CUT_TYPES, SQ_IN_PER_YARD } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { fitPieces } from '../cutting/index.js';
import { getJoinLossIn, isOneStrip } from '../cutting/joinedStrips.js';
import { isAtMost, sumValues } from '../measure/index.js';
import { isPrecut } from '../stash/fabricAmount.js';
import { createDemand, isBatting, listPieces } from './demand.js';
import { trimSupply } from './supply.js';

/** A shorter part of a binding saves less than one strip off the bolt. */
const MIN_PARTIAL_STRIP_IN = 40;

/** Takes the need's own layout from the shortest copy that holds it whole. Returns null when none does. */
function allocateWholeLength(need, supply) {
  if (!isAtMost(need.fabricWidthIn, supply.widthIn)) return null;
  const longEnoughIn = supply.lengthsIn.filter(freeIn => isAtMost(need.lengthIn, freeIn));
  if (longEnoughIn.length === 0) return null;
  const chosenIndex = supply.lengthsIn.indexOf(Math.min(...longEnoughIn));
  const lengthsIn = supply.lengthsIn.map((_, copyIndex) => (copyIndex === chosenIndex ? need.lengthIn : 0));
  return { lengthsIn, shortfall: null };
}

/** Groups copies of equal free length into the `cuts` of fitPieces, shortest first so that remnants are used up. */
function groupIntoCuts({ widthIn, lengthsIn }) {
  const indexesByLength = new Map();
  lengthsIn.forEach((lengthIn, copyIndex) => {
    if (lengthIn === 0) return;
    if (!indexesByLength.has(lengthIn)) indexesByLength.set(lengthIn, []);
    indexesByLength.get(lengthIn).push(copyIndex);
  });
  return [...indexesByLength]
    .map(([lengthIn, copyIndexes]) => ({ widthIn, lengthIn, count: copyIndexes.length, copyIndexes }))
    .sort((a, b) => a.lengthIn - b.lengthIn);
}

/** Fits the longest part of one joined strip, such as a binding, by bisection. The rest allows for one more join. */
function fitPartOfStrip(strip, request) {
  const fitLength = lengthIn => fitPieces({ ...request, pieces: [{ ...strip, lengthIn }] });
  let fittingIn = 0;
  let failingIn = Math.ceil(strip.lengthIn);
  while (failingIn - fittingIn > 1) {
    const middleIn = Math.floor((fittingIn + failingIn) / 2);
    if (fitLength(middleIn).fits) fittingIn = middleIn;
    else failingIn = middleIn;
  }
  if (fittingIn < MIN_PARTIAL_STRIP_IN) return null;
  const rest = { ...strip, lengthIn: strip.lengthIn - fittingIn + getJoinLossIn(strip) };
  return { ...fitLength(fittingIn), fits: false, remainingPieces: [rest] };
}

function fitNeed(need, cuts) {
  const request = { pieces: listPieces(need), cuts, directional: need.directional };
  const fit = fitPieces(request);
  return !fit.fits && isOneStrip(request.pieces) ? (fitPartOfStrip(request.pieces[0], request) ?? fit) : fit;
}

const countUsedCopies = fit => fit.usage.flat().length;

/** Returns `{ cuts, fit }`. Remnants are used first, unless the need fits in fewer copies without them. */
function fitFewestCopies(need, supply) {
  const cuts = groupIntoCuts(supply);
  const fit = fitNeed(need, cuts);
  if (!fit.fits || cuts.length === 1 || countUsedCopies(fit) === 1) return { cuts, fit };
  const reversedCuts = [...cuts].reverse();
  const reversedFit = fitNeed(need, reversedCuts);
  const usesFewerCopies = reversedFit.fits && countUsedCopies(reversedFit) < countUsedCopies(fit);
  return usesFewerCopies ? { cuts: reversedCuts, fit: reversedFit } : { cuts, fit };
}

function allocatePieces(need, supply, settings) {
  const wholeLength = allocateWholeLength(need, supply);
  if (wholeLength && isAtMost(supply.widthIn, need.fabricWidthIn)) return wholeLength;

  const { cuts, fit } = fitFewestCopies(need, supply);
  const lengthsIn = supply.lengthsIn.map(() => 0);
  fit.usage.forEach((usedLengthsIn, cutIndex) => {
    usedLengthsIn.forEach((usedIn, index) => {
      lengthsIn[cuts[cutIndex].copyIndexes[index]] = usedIn;
    });
  });

  const usedIn = sumValues(lengthsIn);
  if (wholeLength && !(fit.fits && usedIn < need.lengthIn)) return wholeLength;
  if (usedIn === 0) return null;
  const shortfall = fit.fits ? null : createDemand({ ...need, pieces: fit.remainingPieces }, settings);
  return { lengthsIn, shortfall, layouts: fit.layouts };
}

function allocateArea({ need, amountYards }, cutType, supply, settings) {
  const sqInPerYard = isPrecut(cutType) ? SQ_IN_PER_YARD : INCHES_PER_YARD * settings.usableWidthIn;
  // A precut stands in whole for one precut of the same type.
  const unitSqIn =
    isPrecut(cutType) && supply.cutType === cutType
      ? CUT_TYPES[cutType].yardsEach * SQ_IN_PER_YARD
      : Infinity;
  let missingSqIn = need ? need.lengthIn * need.fabricWidthIn : amountYards * sqInPerYard;

  const lengthsIn = supply.lengthsIn.map(freeIn => {
    if (isAtMost(missingSqIn, 0)) return 0;
    const takenSqIn = Math.min(freeIn * supply.widthIn, unitSqIn, missingSqIn);
    missingSqIn -= takenSqIn;
    return isAtMost(unitSqIn, takenSqIn) ? freeIn : takenSqIn / supply.widthIn;
  });

  if (isAtMost(missingSqIn, 0)) return { lengthsIn, shortfall: null };
  const shortfall = need
    ? createDemand({ ...need, lengthIn: missingSqIn / need.fabricWidthIn }, settings)
    : { need: null, amountYards: missingSqIn / sqInPerYard };
  return { lengthsIn, shortfall };
}

/**
 * Takes as much of `demand` as `supply` holds. `cutType` is that of the shopping item.
 * Returns `{ lengthsIn, shortfall }`, the length taken from each copy and the demand that is left (null when it is
 * met), or null when the supply yields nothing. A shortfall of pieces has the length of all of them until
 * planShortfall lays it out, which is the slow step. `layouts` is that of fitPieces, when it placed the pieces.
 */
export function allocateSupply({ demand, cutType, supply, settings }) {
  if (supply.lengthsIn.every(freeIn => freeIn === 0)) return null;
  if (isBatting(demand)) return allocateWholeLength(demand.need, supply);
  return listPieces(demand.need).length > 0
    ? allocatePieces(demand.need, trimSupply(supply), settings)
    : allocateArea(demand, cutType, supply, settings);
}
