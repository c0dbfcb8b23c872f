import { createDemand, getPiecesArea } from './demand.js';

const isSameNeed = (previous, need) =>
  previous?.lengthIn === need.lengthIn &&
  previous.fabricWidthIn === need.fabricWidthIn &&
  getPiecesArea(previous.pieces) === getPiecesArea(need.pieces);

/** A typed length is dropped when the need becomes a pack or another width of fabric. */
function getAmounts(item, need, settings) {
  const { amountYards } = createDemand(need, settings);
  const { typedYards } = item;
  if (typedYards === null || need.pack || need.fabricWidthIn !== item.need.fabricWidthIn)
    return { amountYards, typedYards: null };
  const isUnchanged = item.amountYards === typedYards && isSameNeed(item.need, need);
  return { amountYards: isUnchanged ? typedYards : Math.max(typedYards, amountYards), typedYards };
}

/** Returns `item` with a recalculated `need`, unresolved. The amount that the user typed stays while it is enough. */
export function applyNeed(item, need, settings) {
  return { ...item, need, ...getAmounts(item, need, settings) };
}
