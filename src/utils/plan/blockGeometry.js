import { BLOCKS } from '../../constants/blocks.js';
import { createCache } from './createCache.js';
import { UNIT_TYPES } from './unitTypes.js';

const getCachedPatches = createCache();
const getCachedTurnability = createCache();

/** Rotates a point of the unit square clockwise about its center by `turn` quarter turns. */
function rotatePoint([x, y], turn) {
  return turn === 0 ? [x, y] : rotatePoint([1 - y, x], turn - 1);
}

function rotateUnit(unit, gridSize, turn) {
  if (turn === 0) return unit;
  const { x, y, width, height } = unit;
  const box = { x: gridSize - y - height, y: x, width: height, height: width };
  return rotateUnit({ ...unit, ...box, turn: (unit.turn + 1) % 4 }, gridSize, turn - 1);
}

export function listBlockUnits(blockKey) {
  const { gridSize, units = [], rotatedUnits = [] } = BLOCKS[blockKey];
  return [
    ...units,
    ...[0, 1, 2, 3].flatMap(turn => rotatedUnits.map(unit => rotateUnit(unit, gridSize, turn))),
  ];
}

/** The units of listBlockUnits after `turn` quarter turns of the block. */
export function listTurnedUnits(blockKey, turn) {
  return listBlockUnits(blockKey).map(unit => rotateUnit(unit, BLOCKS[blockKey].gridSize, turn));
}

/** The block's patches after `turn` quarter turns, each `{ part, points }` in fractions of the block's side. */
export function listBlockPatches(blockKey, turn = 0) {
  const { gridSize } = BLOCKS[blockKey];
  const listUnitPatches = unit =>
    UNIT_TYPES[unit.type].polygons.map(({ partIndex, points }) => ({
      part: unit.parts[partIndex],
      points: points
        .map(point => rotatePoint(point, unit.turn))
        .map(([x, y]) => [(unit.x + x * unit.width) / gridSize, (unit.y + y * unit.height) / gridSize]),
    }));
  return getCachedPatches(`${blockKey} ${turn}`, () =>
    listTurnedUnits(blockKey, turn).flatMap(listUnitPatches),
  );
}

export function listBlockParts(blockKey) {
  return Array.from(new Set(listBlockPatches(blockKey).map(patch => patch.part)));
}

/** Whether a quarter turn changes the block's appearance. */
export function isBlockTurnable(blockKey) {
  const serializePatches = turn =>
    listBlockPatches(blockKey, turn)
      .map(({ part, points }) => `${part} ${points.map(String).sort()}`)
      .sort()
      .join();
  return getCachedTurnability(blockKey, () => serializePatches(0) !== serializePatches(1));
}

/** The design's block, or else its alternate, if a turn changes it. */
export function findTurnableBlockKey({ blockKey, alternateKey }) {
  return [blockKey, alternateKey].find(key => key && isBlockTurnable(key));
}
