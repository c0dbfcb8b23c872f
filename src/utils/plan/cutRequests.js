import { countPieces, mergePieces, SIDE_BORDER_LABEL } from '../piecing/index.js';
import { listTurnedUnits } from './blockGeometry.js';
import { getPieceKey } from './pieceLetters.js';
import { getPartFabricKey, isOneWayFabric } from './planFabrics.js';
import { createQuiltGrid } from './quiltGrid.js';
import { isOnPoint } from './quiltSize.js';
import { countBlockTiles, getSettingPieces, getTopPieces, resolveUnit } from './topPieces.js';
import { UNIT_TYPES } from './unitTypes.js';

/*
 * getTopPieces gives each rectangle with its short side as the width, and lets the planner turn it. A one-way print
 * cannot be turned, so its rectangles must be cut as they lie in the quilt's grid: a horizontal one is wider than long.
 */

/** The horizontal rectangles in the blocks as they are turned, each `{ pieceKey, count }`. */
function listHorizontalPatches(design, grid, measure) {
  return countBlockTiles(grid).flatMap(block =>
    listTurnedUnits(block.blockKey, block.turn)
      .filter(({ type, width, height }) => type === 'patch' && width > height)
      .map(blockUnit => {
        const unit = resolveUnit(blockUnit, block, design);
        const [piece] = UNIT_TYPES.patch.getPieces(unit, measure);
        return { pieceKey: getPieceKey(unit.fabricKeys[0], piece), count: piece.count };
      }),
  );
}

/** As listHorizontalPatches, for the sashing strips between cornerstones. A long strip is already cut crosswise. */
function listHorizontalSashes(design, grid, measure) {
  if (!isOnPoint(design) && !design.hasCornerstones) return [];
  const sashTiles = grid.tiles
    .filter((_, row) => grid.rows[row].kind === 'sashing')
    .flat()
    .filter(tile => tile.part === 'sashing');
  const fabricKey = getPartFabricKey(design, 'sashing');
  return getSettingPieces(design, measure).sashing.map(piece => ({
    pieceKey: getPieceKey(fabricKey, piece),
    count: sashTiles.length,
  }));
}

/** Splits `piece` of the fabric `fabricKey` into its vertical and horizontal copies. */
function orientPiece(piece, fabricKey, horizontalPieces) {
  const { widthIn, lengthIn, count, label } = piece;
  // Joined from crosswise strips, a side border would show the print sideways.
  if (label === SIDE_BORDER_LABEL) return [{ widthIn, lengthIn, count, label }];
  const pieceKey = getPieceKey(fabricKey, piece);
  const horizontalCount = countPieces(horizontalPieces.filter(other => other.pieceKey === pieceKey));
  return mergePieces([
    { ...piece, count: count - horizontalCount },
    { ...piece, widthIn: lengthIn, lengthIn: widthIn, count: horizontalCount },
  ]);
}

/** The request of planCuts for each fabric in the top, with its `fabricKey`. */
export function listCutRequests(design, measure) {
  const grid = createQuiltGrid(design);
  const horizontalPieces =
    design.oneWayFabricKeys.length > 0
      ? [...listHorizontalPatches(design, grid, measure), ...listHorizontalSashes(design, grid, measure)]
      : [];
  return Object.entries(getTopPieces(design, grid, measure)).map(([fabricKey, pieces]) => {
    const directional = isOneWayFabric(design, fabricKey);
    return {
      fabricKey,
      pieces: directional ? pieces.flatMap(piece => orientPiece(piece, fabricKey, horizontalPieces)) : pieces,
      usableWidthIn: measure.usableWidthIn,
      directional,
    };
  });
}
