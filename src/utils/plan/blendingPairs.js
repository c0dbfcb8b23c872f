import { BLOCKS } from '../../constants/blocks.js';
import { classifyGap, getHexLightness } from '../value/lightness.js';
import { listBlockPatches } from './blockGeometry.js';
import { createCache } from './createCache.js';
import { listFrameParts } from './planFabrics.js';
import { createPartTile } from './quiltGrid.js';
import { isOnPoint } from './quiltSize.js';

const OPPOSITE_SIDES = { top: 'bottom', right: 'left', bottom: 'top', left: 'right' };

const getCachedSeams = createCache();

/** Splits the outline of `points`, whose coordinates are integers, into unit steps. Returns their midpoints. */
function listStepMidpoints(points) {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    const stepCount = Math.max(Math.abs(nextX - x), Math.abs(nextY - y));
    return Array.from({ length: stepCount }, (_, step) => [
      x + (step + 0.5) * Math.sign(nextX - x),
      y + (step + 0.5) * Math.sign(nextY - y),
    ]);
  });
}

/** The `innerPairs` of parts that share a seam, and for each of the `sides` the part at each half cell along it. */
function traceSeams(blockKey, turn) {
  const size = 2 * BLOCKS[blockKey].gridSize;
  const partsByMidpoint = new Map();
  const innerPairs = new Map();
  const sides = { top: [], right: [], bottom: [], left: [] };
  for (const { part, points } of listBlockPatches(blockKey, turn)) {
    for (const [x, y] of listStepMidpoints(
      points.map(point => point.map(value => Math.round(value * size))),
    )) {
      const otherPart = partsByMidpoint.get(`${x} ${y}`);
      if (otherPart) innerPairs.set(`${otherPart} ${part}`, [otherPart, part]);
      partsByMidpoint.set(`${x} ${y}`, part);
      if (y === 0 || y === size) sides[y === 0 ? 'top' : 'bottom'][Math.floor(x)] = part;
      if (x === 0 || x === size) sides[x === 0 ? 'left' : 'right'][Math.floor(y)] = part;
    }
  }
  return { innerPairs: Array.from(innerPairs.values()), sides };
}

const getSeams = ({ blockKey, turn }) =>
  getCachedSeams(`${blockKey} ${turn}`, () => traceSeams(blockKey, turn));

/** The pairs of parts that face each other along two sides of equal length and any number of steps. */
function listFacingParts(firstSide, secondSide) {
  return firstSide.flatMap((part, index) => {
    const start = Math.floor((index * secondSide.length) / firstSide.length);
    const end = Math.ceil(((index + 1) * secondSide.length) / firstSide.length);
    return secondSide.slice(start, end).map(facingPart => [part, facingPart]);
  });
}

/** Each distinct `{ tile, side, neighbor }` in the top. The binding is left out, as it often matches by choice. */
function listAdjacentTiles(design, { tiles }) {
  const adjacencies = new Map();
  function addAdjacency(tile, side, neighbor) {
    if (neighbor) adjacencies.set(tile.key + side + neighbor.key, { tile, side, neighbor });
  }

  const borders = listFrameParts(design)
    .slice(0, -1)
    .map(part => createPartTile(design, part));
  borders.forEach((border, index) => addAdjacency(border, 'top', borders[index + 1]));

  const hasHalvedCornerstones =
    isOnPoint(design) && design.sashingIn > 0 && design.edgeCornerstones === 'halved';
  if (hasHalvedCornerstones) addAdjacency(createPartTile(design, 'cornerstone'), 'top', borders[0]);

  tiles.forEach((rowTiles, row) =>
    rowTiles.forEach((tile, column) => {
      addAdjacency(tile, 'right', rowTiles[column + 1] ?? borders[0]);
      addAdjacency(tile, 'bottom', tiles[row + 1]?.[column] ?? borders[0]);
      if (row === 0) addAdjacency(tile, 'top', borders[0]);
      if (column === 0) addAdjacency(tile, 'left', borders[0]);
    }),
  );
  // A halved cornerstone meets the edge triangles only in the part of the grid that is cropped.
  const isCropped = ({ tile, neighbor }) =>
    hasHalvedCornerstones && [tile.part, neighbor.part].sort().join() === 'cornerstone,setting';
  return Array.from(adjacencies.values()).filter(adjacency => !isCropped(adjacency));
}

/** The pairs of fabric keys that share a seam. Fabrics mixed in one part are meant to read as one, and are skipped. */
export function listTouchingPairs({ design, grid }) {
  const pairs = new Map();
  function addPairs(firstTile, secondTile, partPairs) {
    for (const [firstPart, secondPart] of partPairs) {
      const isSamePart = (firstTile.part ?? firstPart) === (secondTile.part ?? secondPart);
      const keys = [firstTile.fabricKeys[firstPart], secondTile.fabricKeys[secondPart]];
      if (!isSamePart && keys[0] !== keys[1]) pairs.set(keys.sort().join(), keys);
    }
  }

  new Set(grid.blocks.map(block => block.tile)).forEach(tile =>
    addPairs(tile, tile, getSeams(tile).innerPairs),
  );
  for (const { tile, side, neighbor } of listAdjacentTiles(design, grid)) {
    const facingSide = getSeams(neighbor).sides[OPPOSITE_SIDES[side]];
    addPairs(tile, neighbor, listFacingParts(getSeams(tile).sides[side], facingSide));
  }
  return Array.from(pairs.values());
}

/** The pairs of touching `fabrics` that blend, the closest in value first. */
export function listBlendingPairs({ design, grid, fabrics }) {
  const getGap = ([first, second]) => Math.abs(getHexLightness(first.color) - getHexLightness(second.color));
  return listTouchingPairs({ design, grid })
    .map(keys => Object.values(fabrics).filter(fabric => keys.includes(fabric.key)))
    .filter(pair => classifyGap(getGap(pair)) === 'blends')
    .sort((first, second) => getGap(first) - getGap(second));
}
