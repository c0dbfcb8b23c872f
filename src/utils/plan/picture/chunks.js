import { splitIntoBatches } from '../../storage/splitIntoBatches.js';
import { createCache } from '../createCache.js';
import { getCellBox } from '../quiltGrid.js';
import { copyImage, createImage } from './rasterize.js';
import { getImageUri, getTileImage, getTileImageKey } from './tileImages.js';

/*
 * Each distinct block is drawn once. Blocks are then copied into square chunks, and chunks that look the same
 * share one encoded image. Larger chunks mean fewer views but more pixels to encode.
 */
const MAX_CHUNKS_PER_SIDE = 6;
/** Half of a rotated grid is cropped, so it can be divided more finely for the same number of views. */
const MAX_ROTATED_CHUNKS_PER_SIDE = 9;

/** The tracks along one side of a chunk: one block, or an even number, which keeps repeats aligned. */
function getChunkLength({ tiles, tracksPerBlock, isRotated }) {
  const blockCount = Math.floor(Math.max(tiles.length, tiles[0].length) / tracksPerBlock);
  const minBlockCount = blockCount / (isRotated ? MAX_ROTATED_CHUNKS_PER_SIDE : MAX_CHUNKS_PER_SIDE);
  return tracksPerBlock * (minBlockCount <= 1 ? 1 : 2 * Math.ceil(minBlockCount / 2));
}

/** The cells of each chunk, from its top left to its bottom right. A cell is a box with a `tile`. */
function groupCells(layout) {
  const { tiles } = layout;
  const splitIndexes = items => splitIntoBatches(Array.from(items.keys()), getChunkLength(layout));
  const createCell = (row, column) => ({ tile: tiles[row][column], ...getCellBox(layout, row, column) });
  return splitIndexes(tiles).flatMap(rows =>
    splitIndexes(tiles[0]).map(columns =>
      rows.flatMap(row => columns.map(column => createCell(row, column))),
    ),
  );
}

/** Whether a box of the grid, once rotated, lies wholly outside the quilt's center. */
function isCropped({ x, y, width, height }, { gridBox, center }) {
  const offsetX = x + (width - gridBox.width) / 2;
  const offsetY = y + (height - gridBox.height) / 2;
  const radius = (width + height) / 2;
  return (
    Math.abs(offsetX - offsetY) - radius >= center.width / Math.SQRT2 ||
    Math.abs(offsetX + offsetY) - radius >= center.height / Math.SQRT2
  );
}

/**
 * The visible chunks of a grid, each a box with a `uri`, or with a `color` when it is one plain fabric.
 * `layout` is `{ tiles, xOffsets, yOffsets, tracksPerBlock, isRotated, gridBox, center }`, in pixels.
 */
export function listChunks(layout, paints) {
  const getCachedKey = createCache();
  const getCellKey = ({ tile, width, height }) =>
    `${width} ${height} ${getCachedKey(tile, () => getTileImageKey(tile, paints))}`;

  return groupCells(layout).flatMap(cells => {
    const [{ x, y, tile }] = cells;
    const lastCell = cells[cells.length - 1];
    const box = { x, y, width: lastCell.x + lastCell.width - x, height: lastCell.y + lastCell.height - y };
    if (layout.isRotated && isCropped(box, layout)) return [];

    const color = cells.every(cell => cell.tile === tile) && paints[tile.fabricKeys.plain]?.color;
    if (color) return { ...box, color };
    const uri = getImageUri(`${box.width} ${cells.map(getCellKey).join()}`, () => {
      const image = createImage(box.width, box.height);
      for (const cell of cells)
        copyImage(image, getTileImage(cell.tile, cell, paints), cell.x - x, cell.y - y);
      return image;
    });
    return { ...box, uri };
  });
}
