import { createCache } from '../createCache.js';
import { createPartTile, getCellBox, listTrackOffsets } from '../quiltGrid.js';
import { getCenterSize, layOutFrames, layOutQuilt, listFrames } from '../quiltPatches.js';
import { isOnPoint } from '../quiltSize.js';
import { copyImage, createImage } from './rasterize.js';
import { createPaints } from './textures.js';
import { getImageUri, getTileImage, getTileImageKey, getTileUri } from './tileImages.js';

/*
 * Each distinct block is drawn once. Blocks are then copied into square chunks, and chunks that look the same
 * share one encoded image, so the number of views stays small whatever the number of blocks.
 */
const MAX_CHUNKS_PER_SIDE = 5;

/** The design with its sizes in whole pixels, at about `pixelsPerInch`. */
function scaleDesign(design, pixelsPerInch) {
  const scaleSize = inches => Math.max(Math.sign(inches), Math.round(inches * pixelsPerInch));
  const sashingIn = scaleSize(design.sashingIn);
  const pitch = Math.floor((design.blockIn + design.sashingIn) * pixelsPerInch);
  const frames = listFrames(design).map(frame => ({ ...frame, width: scaleSize(frame.width) }));
  return { scaledDesign: { ...design, sashingIn, blockIn: Math.max(1, pitch - sashingIn) }, frames };
}

/** Splits `trackCount` tracks into `{ start, end }` ranges. An even number of blocks keeps repeats aligned. */
function listChunkRanges(trackCount, tracksPerBlock, maxTrackCount) {
  const minBlockCount = Math.ceil(Math.floor(maxTrackCount / tracksPerBlock) / MAX_CHUNKS_PER_SIDE);
  const length = tracksPerBlock * (minBlockCount <= 1 ? 1 : 2 * Math.ceil(minBlockCount / 2));
  return Array.from({ length: Math.ceil(trackCount / length) }, (_, index) => ({
    start: index * length,
    end: Math.min(trackCount, (index + 1) * length),
  }));
}

function listChunks({ tiles, xOffsets, yOffsets, tracksPerBlock }, paints) {
  const maxTrackCount = Math.max(tiles.length, tiles[0].length);
  const getCachedKey = createCache();

  function createChunk(rows, columns) {
    const x = xOffsets[columns.start];
    const y = yOffsets[rows.start];
    const box = { x, y, width: xOffsets[columns.end] - x, height: yOffsets[rows.end] - y };
    const cells = [];
    for (let row = rows.start; row < rows.end; row++) {
      for (let column = columns.start; column < columns.end; column++)
        cells.push({ tile: tiles[row][column], box: getCellBox({ xOffsets, yOffsets }, row, column) });
    }
    const keys = cells.map(
      ({ tile, box: { width, height } }) =>
        `${width} ${height} ${getCachedKey(tile, () => getTileImageKey(tile, paints))}`,
    );
    const uri = getImageUri(`${box.width} ${keys.join()}`, () => {
      const image = createImage(box.width, box.height);
      for (const cell of cells)
        copyImage(image, getTileImage(cell.tile, cell.box, paints), cell.box.x - x, cell.box.y - y);
      return image;
    });
    return { ...box, uri };
  }

  return listChunkRanges(tiles.length, tracksPerBlock, maxTrackCount).flatMap(rows =>
    listChunkRanges(tiles[0].length, tracksPerBlock, maxTrackCount).map(columns =>
      createChunk(rows, columns),
    ),
  );
}

function createStripLayer(design, { part, ...box }, paints) {
  const tile = createPartTile(design, part);
  const { color } = paints[tile.fabricKeys.plain];
  return color ? { ...box, color } : { ...box, uri: getTileUri(tile, box, paints) };
}

/**
 * Lays out `quilt` (see resolveQuilt, plus the `prints` and `isGray` of createPaints) within `maxSize`, in pixels.
 *   strips   the borders and binding, each a box with a `color` or `uri`
 *   center   the box inside them, which crops `gridBox`
 *   gridBox  relative to `center`, and turned 45° clockwise about its own center when `isRotated`
 *   chunks   boxes relative to `gridBox`, each with a `uri`
 */
export function createQuiltPicture(quilt, maxSize) {
  const { design, grid } = quilt;
  const sizeIn = layOutQuilt(design);
  const pixelsPerInch = Math.min(maxSize.width / sizeIn.width, maxSize.height / sizeIn.height);
  const paints = createPaints(quilt, pixelsPerInch);

  const { scaledDesign, frames } = scaleDesign(design, pixelsPerInch);
  const exactSize = getCenterSize(scaledDesign);
  const centerSize = { width: Math.floor(exactSize.width), height: Math.floor(exactSize.height) };
  const { width, height, center, strips } = layOutFrames(centerSize, frames);

  const xOffsets = listTrackOffsets(grid.columns, scaledDesign);
  const yOffsets = listTrackOffsets(grid.rows, scaledDesign);
  const gridSize = { width: xOffsets[xOffsets.length - 1], height: yOffsets[yOffsets.length - 1] };
  const tracksPerBlock = design.sashingIn > 0 ? 2 : 1;
  return {
    width,
    height,
    center,
    paints,
    xOffsets,
    yOffsets,
    isRotated: isOnPoint(design),
    gridBox: {
      x: (center.width - gridSize.width) / 2,
      y: (center.height - gridSize.height) / 2,
      ...gridSize,
    },
    strips: strips.map(strip => createStripLayer(design, strip, paints)),
    chunks: listChunks({ tiles: grid.tiles, xOffsets, yOffsets, tracksPerBlock }, paints),
  };
}

/** The one of `grid.blocks` under `point`, in the picture's pixels, or undefined. */
export function findBlockAt(picture, grid, point) {
  const { gridBox, isRotated } = picture;
  const offsetX = point.x - picture.width / 2;
  const offsetY = point.y - picture.height / 2;
  const x = gridBox.width / 2 + (isRotated ? (offsetX + offsetY) / Math.SQRT2 : offsetX);
  const y = gridBox.height / 2 + (isRotated ? (offsetY - offsetX) / Math.SQRT2 : offsetY);
  return grid.blocks.find(({ gridRow, gridColumn }) => {
    const box = getCellBox(picture, gridRow, gridColumn);
    return x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
  });
}
