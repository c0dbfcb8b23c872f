import { PLAIN_BLOCK_KEY } from '../../constants/blocks.js';
import { getArrangementTurn } from './arrangements.js';
import { listBlockParts } from './blockGeometry.js';
import { createCache } from './createCache.js';
import { getPositionKey } from './designEdits.js';
import { getPartFabricKey } from './planFabrics.js';
import { isOnPoint } from './quiltSize.js';

/*
 * The center of a quilt is a grid of tracks: blocks at odd indexes and sashing at even ones. On point, the same
 * grid is rotated 45° clockwise about its center and cropped, and what lies beyond the blocks is edge triangle.
 *
 * A tile is what a cell shows: `{ key, part, blockKey, turn, fabricKeys }`. `part` is null for a block. Any other
 * tile is a plain block that stands for its `part`. Cells that look the same share one tile object.
 */

/** A mix of up to this many fabrics runs in diagonals. A larger one is scattered. */
const MAX_DIAGONAL_VARIANTS = 4;

const isBlockTrack = index => index % 2 !== 0;

/** A track is `{ index, kind }`. A 'corner' track reaches the tip of a corner triangle. */
function listTracks(design, blockCount) {
  const allTracks = Array.from({ length: 2 * blockCount + 1 }, (_, index) => ({
    index,
    kind: isBlockTrack(index) ? 'block' : 'sashing',
  }));
  const outerTracks = isOnPoint(design) || design.hasOuterSashing ? allTracks : allTracks.slice(1, -1);
  const tracks = outerTracks.filter(track => track.kind === 'block' || design.sashingIn > 0);
  if (!isOnPoint(design)) return tracks;
  return [{ index: -1, kind: 'corner' }, ...tracks, { index: allTracks.length, kind: 'corner' }];
}

function getSashingPart(rowIndex, columnIndex, hasCornerstones) {
  return hasCornerstones && !isBlockTrack(rowIndex) && !isBlockTrack(columnIndex) ? 'cornerstone' : 'sashing';
}

/** Returns `{ part }`, or the `{ row, column, isAlternate }` of a block. */
function locateStraightCell(design, rowIndex, columnIndex) {
  if (!isBlockTrack(rowIndex) || !isBlockTrack(columnIndex))
    return { part: getSashingPart(rowIndex, columnIndex, design.hasCornerstones) };
  const row = (rowIndex - 1) / 2;
  const column = (columnIndex - 1) / 2;
  return { row, column, isAlternate: (row + column) % 2 === 1 };
}

/** As locateStraightCell. A block's row and column are counted as they appear on the quilt. */
function locateOnPointCell({ across, down }, rowIndex, columnIndex) {
  // The cell's center on the quilt, in quarters of the distance between two blocks of a row.
  const x = columnIndex - rowIndex + 2 * across;
  const y = columnIndex + rowIndex - 2 * across + 2;
  const edgeDistance = Math.min(x, y, 4 * across - x, 4 * down - y);
  const isBlock = isBlockTrack(rowIndex) && isBlockTrack(columnIndex);
  if (edgeDistance < 0 || (isBlock && edgeDistance === 0)) return { part: 'setting' };
  if (!isBlock) return { part: getSashingPart(rowIndex, columnIndex, true) };
  const row = y / 2 - 1;
  return { row, column: Math.floor((x - 2) / 4), isAlternate: row % 2 === 1 };
}

/** Picks one of `variantCount` fabric combinations, so that the nearest blocks of one kind differ. */
function getVariant(design, position, gridPosition, variantCount) {
  const rowStep = variantCount > MAX_DIAGONAL_VARIANTS ? 2 : 1;
  const pickVariant = (row, column) => (row * rowStep + column) % variantCount;
  if (design.alternateKey === null) return pickVariant(gridPosition.row, gridPosition.column);
  const { row, column } = position;
  return isOnPoint(design)
    ? pickVariant(Math.floor(row / 2), column)
    : pickVariant(row, Math.floor(column / 2));
}

function createTile({ part = null, blockKey = PLAIN_BLOCK_KEY, turn = 0, fabricKeys }) {
  const key = [part ?? blockKey, turn, ...Object.values(fabricKeys)].join(' ');
  return { key, part, blockKey, turn, fabricKeys };
}

export function createPartTile(design, part) {
  return createTile({ part, fabricKeys: { plain: getPartFabricKey(design, part) } });
}

function createBlockTile(design, blockKey, turn, variant) {
  const entries = listBlockParts(blockKey).map(part => [part, getPartFabricKey(design, part, variant)]);
  return createTile({ blockKey, turn, fabricKeys: Object.fromEntries(entries) });
}

/**
 * Returns `{ rows, columns, tiles, blocks }`. `tiles[gridRow][gridColumn]` is a cell's tile, and
 * each of `blocks` is `{ row, column, gridRow, gridColumn, tile }`.
 */
export function createQuiltGrid(design) {
  const diagonalCount = design.across + design.down - 1;
  const rowCount = isOnPoint(design) ? diagonalCount : design.down;
  const columnCount = isOnPoint(design) ? diagonalCount : design.across;
  const rows = listTracks(design, rowCount);
  const columns = listTracks(design, columnCount);
  const locateCell = isOnPoint(design) ? locateOnPointCell : locateStraightCell;
  const getCachedTile = createCache();
  const getCachedVariantCount = createCache();

  function getBlockTile(position, rowIndex, columnIndex) {
    const blockKey = (position.isAlternate && design.alternateKey) || design.blockKey;
    const gridPosition = { row: (rowIndex - 1) / 2, column: (columnIndex - 1) / 2, rowCount, columnCount };
    const extraTurn = design.turns[getPositionKey(position)] ?? 0;
    const turn = (getArrangementTurn(design.arrangement, gridPosition) + extraTurn) % 4;
    const variantCount = getCachedVariantCount(blockKey, () =>
      Math.max(...listBlockParts(blockKey).map(part => design.fabrics[part].length)),
    );
    const variant = getVariant(design, position, gridPosition, variantCount);
    return getCachedTile(`${blockKey} ${turn} ${variant}`, () =>
      createBlockTile(design, blockKey, turn, variant),
    );
  }

  const blocks = [];
  const tiles = rows.map(({ index: rowIndex }, gridRow) =>
    columns.map(({ index: columnIndex }, gridColumn) => {
      const cell = locateCell(design, rowIndex, columnIndex);
      if (cell.part) return getCachedTile(cell.part, () => createPartTile(design, cell.part));
      const tile = getBlockTile(cell, rowIndex, columnIndex);
      blocks.push({ row: cell.row, column: cell.column, gridRow, gridColumn, tile });
      return tile;
    }),
  );
  return { rows, columns, tiles, blocks };
}

/** The start of each of `tracks`, followed by the end of the last. */
export function listTrackOffsets(tracks, { blockIn, sashingIn }) {
  const sizesByKind = { block: blockIn, sashing: sashingIn, corner: Math.ceil(blockIn / 2) + sashingIn };
  const offsets = [0];
  tracks.forEach(({ kind }, index) => offsets.push(offsets[index] + sizesByKind[kind]));
  return offsets;
}

export function getCellBox({ xOffsets, yOffsets }, gridRow, gridColumn) {
  const x = xOffsets[gridColumn];
  const y = yOffsets[gridRow];
  return { x, y, width: xOffsets[gridColumn + 1] - x, height: yOffsets[gridRow + 1] - y };
}

/** The block at `position`, `{ row, column }`, or undefined when there is none or `position` is missing. */
export function findBlock(grid, position) {
  return grid.blocks.find(({ row, column }) => row === position?.row && column === position?.column);
}
