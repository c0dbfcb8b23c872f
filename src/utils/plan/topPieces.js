import { BLOCKS } from '../../constants/blocks.js';
import { BORDER_PARTS } from '../../constants/quiltPlan.js';
import { getOnPointSetCuts, getStraightSashingCuts, mergePieces } from '../piecing/index.js';
import { listBlockUnits } from './blockGeometry.js';
import { getPartFabricKey } from './planFabrics.js';
import { getBlockSet, isOnPoint, measureTop } from './quiltSize.js';
import { UNIT_TYPES } from './unitTypes.js';

/** The distinct tiles of the blocks, each with its `count`. */
export function countBlockTiles(grid) {
  const counts = new Map();
  for (const { tile } of grid.blocks) counts.set(tile, (counts.get(tile) ?? 0) + 1);
  return Array.from(counts, ([tile, count]) => ({ ...tile, count }));
}

/** The distinct blocks to sew, each `{ blockKey, fabricKeys, count }`. */
export function countBlocks(grid) {
  return mergePieces(
    countBlockTiles(grid).map(({ blockKey, fabricKeys, count }) => ({ blockKey, fabricKeys, count })),
  );
}

/** One of listBlockUnits in all copies of `block`: `{ type, widthIn, lengthIn, fabricKeys, count }`, in finished inches. */
export function resolveUnit({ type, width, height, parts }, block, design) {
  const cellIn = design.blockIn / BLOCKS[block.blockKey].gridSize;
  const fabricKeys = parts.map(part => block.fabricKeys[part]);
  return {
    type,
    widthIn: Math.min(width, height) * cellIn,
    lengthIn: Math.max(width, height) * cellIn,
    fabricKeys: UNIT_TYPES[type].isReversible ? fabricKeys.sort() : fabricKeys,
    count: block.count,
  };
}

/** The distinct units of all blocks, each as in resolveUnit. */
export function countUnits(design, grid) {
  return mergePieces(
    countBlocks(grid).flatMap(block =>
      listBlockUnits(block.blockKey).map(unit => resolveUnit(unit, block, design)),
    ),
  );
}

/** The pieces of everything outside the blocks, by part. */
export function getSettingPieces(design, measure) {
  const getCuts = isOnPoint(design) ? getOnPointSetCuts : getStraightSashingCuts;
  const { sashingPieces, cornerstonePieces, trianglePieces = [] } = getCuts(getBlockSet(design), measure);
  const borderEntries = measureTop(design, measure).borders.map(({ pieces }, index) => [
    BORDER_PARTS[index],
    pieces,
  ]);
  return {
    setting: trianglePieces,
    sashing: sashingPieces,
    cornerstone: cornerstonePieces,
    ...Object.fromEntries(borderEntries),
  };
}

/** Every piece to cut for the top, by fabric key. */
export function getTopPieces(design, grid, measure) {
  const piecesByFabric = {};
  function addPiece(fabricKey, piece) {
    piecesByFabric[fabricKey] = mergePieces([...(piecesByFabric[fabricKey] ?? []), piece]);
  }

  for (const { type, fabricKeys, ...size } of countUnits(design, grid))
    UNIT_TYPES[type].getPieces(size, measure).forEach((piece, index) => addPiece(fabricKeys[index], piece));
  for (const [part, pieces] of Object.entries(getSettingPieces(design, measure)))
    pieces.forEach(piece => addPiece(getPartFabricKey(design, part), piece));
  return piecesByFabric;
}
