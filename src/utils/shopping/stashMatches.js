import { COLOR_FAMILIES, NEIGHBORING_COLORS } from '../../constants/fabrics.js';
import { sumValues } from '../measure/index.js';
import { createTextKey, getFabricKeys, normalizeSearchText } from '../stash/fabricKeys.js';
import { allocateSupply } from './allocateSupply.js';
import { dependsOnFabric, getOpenDemand } from './coverage.js';
import { getPiecesArea, isFabricItem, listPieces } from './demand.js';
import { createSavingCheck } from './savingCheck.js';
import { createFabricSupply } from './supply.js';

/** The item's color family, or else the first one that its description names, or null. */
export function inferColorFamily({ colorFamily, description }) {
  const families = Object.keys(COLOR_FAMILIES);
  return (
    colorFamily ??
    normalizeSearchText(description)
      .split(/[^a-z]+/)
      .find(word => families.includes(word)) ??
    null
  );
}

/** Returns a function that scores a fabric for `item`. Each criterion outweighs all of those after it. */
function createScorer(item) {
  const colorFamily = inferColorFamily(item);
  const nameKey = createTextKey(item.description);
  const lineKey = createTextKey(item.designerLine);
  return fabric => {
    const keys = getFabricKeys(fabric);
    const criteria = [
      fabric.colorFamily === colorFamily,
      keys.nameKey === nameKey,
      colorFamily !== null && NEIGHBORING_COLORS[colorFamily].includes(fabric.colorFamily),
      fabric.value === item.value,
      lineKey !== '' && keys.lineKey === lineKey,
      fabric.projectIds.includes(item.projectId),
      fabric.cutType === item.cutType,
    ];
    return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
  };
}

/** Orders by score, and then puts the leftovers of another item's fabric last. */
const compareMatches = (a, b) => b.score - a.score || a.sharedCopyCount - b.sharedCopyCount;

/**
 * A sliced task that finds the fabrics that reduce what there is to buy for `item`. It returns
 * `{ complete, partial }`, best color first. A match is `{ fabric, lengthsIn, shortfall, freeSqIn, uncutSqIn,
 * sharedCopyCount }`, where `sharedCopyCount` is how many of its copies another item reserves part of.
 * `reservationsByFabric` comes from groupReservationsByFabric.
 */
export function* findStashMatches({ item, fabrics, reservationsByFabric, settings }) {
  if (item.status !== 'to_buy' || !isFabricItem(item)) return { complete: [], partial: [] };
  const demand = getOpenDemand(item);
  const scoreFabric = createScorer(item);
  const reducesPurchase = createSavingCheck(item, settings);

  function allocateFabric(fabric) {
    const supply = createFabricSupply(fabric, reservationsByFabric.get(fabric.id) ?? [], item.need, settings);
    const allocation = allocateSupply({ demand, cutType: item.cutType, supply, settings });
    if (!allocation || (allocation.shortfall && !reducesPurchase(allocation.shortfall))) return null;
    return {
      ...allocation,
      sharedCopyCount: allocation.lengthsIn.filter(
        (usedIn, copyIndex) => usedIn > 0 && supply.lengthsIn[copyIndex] < fabric.lengthIn,
      ).length,
      freeSqIn: supply.widthIn * sumValues(supply.lengthsIn),
      uncutSqIn: getPiecesArea(listPieces(allocation.shortfall?.need)),
    };
  }

  // Most of a stash comes in a few sizes, and unreserved fabrics of one size yield the same.
  const allocationsBySize = new Map();
  const matches = [];
  for (const fabric of fabrics) {
    if (dependsOnFabric(item, fabric.id)) continue;
    const { id, cutType, widthIn, lengthIn, quantity } = fabric;
    const sizeKey = reservationsByFabric.has(id) ? id : `${cutType}:${widthIn}:${lengthIn}:${quantity}`;
    if (!allocationsBySize.has(sizeKey)) allocationsBySize.set(sizeKey, allocateFabric(fabric));
    const allocation = allocationsBySize.get(sizeKey);
    if (allocation) matches.push({ fabric, score: scoreFabric(fabric), ...allocation });
    yield;
  }

  const complete = matches
    .filter(match => !match.shortfall)
    .sort((a, b) => compareMatches(a, b) || a.freeSqIn - b.freeSqIn);
  yield;
  const partial = matches
    .filter(match => match.shortfall)
    .sort((a, b) => compareMatches(a, b) || a.uncutSqIn - b.uncutSqIn || b.freeSqIn - a.freeSqIn);
  return { complete, partial };
}
