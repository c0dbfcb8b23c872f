import { createPartTile, getCellBox, listTrackOffsets } from '../quiltGrid.js';
import { getCenterSize, layOutFrames, layOutQuilt, listFrames } from '../quiltPatches.js';
import { isOnPoint } from '../quiltSize.js';
import { listChunks } from './chunks.js';
import { createPaints } from './textures.js';
import { getTileUri } from './tileImages.js';

/** The pixels that rounding the sashing, the borders and the binding can add to a side. */
const ROUNDING_MARGIN = 6;

/** The design with its sizes in whole pixels, at about `pixelsPerInch`. */
function scaleDesign(design, pixelsPerInch) {
  const scaleSize = inches => Math.max(Math.sign(inches), Math.round(inches * pixelsPerInch));
  const sashingIn = scaleSize(design.sashingIn);
  const pitch = Math.floor((design.blockIn + design.sashingIn) * pixelsPerInch);
  const frames = listFrames(design).map(frame => ({ ...frame, width: scaleSize(frame.width) }));
  return { scaledDesign: { ...design, sashingIn, blockIn: Math.max(1, pitch - sashingIn) }, frames };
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
  const pixelsPerInch = Math.min(
    (maxSize.width - ROUNDING_MARGIN) / sizeIn.width,
    (maxSize.height - ROUNDING_MARGIN) / sizeIn.height,
  );
  const paints = createPaints(quilt, pixelsPerInch);

  const { scaledDesign, frames } = scaleDesign(design, pixelsPerInch);
  const exactSize = getCenterSize(scaledDesign);
  const centerSize = { width: Math.floor(exactSize.width), height: Math.floor(exactSize.height) };
  const { width, height, center, strips } = layOutFrames(centerSize, frames);

  const xOffsets = listTrackOffsets(grid.columns, scaledDesign);
  const yOffsets = listTrackOffsets(grid.rows, scaledDesign);
  const gridSize = { width: xOffsets[xOffsets.length - 1], height: yOffsets[yOffsets.length - 1] };
  const gridBox = {
    x: (center.width - gridSize.width) / 2,
    y: (center.height - gridSize.height) / 2,
    ...gridSize,
  };
  const layout = { center, gridBox, xOffsets, yOffsets, isRotated: isOnPoint(design) };
  return {
    ...layout,
    width,
    height,
    paints,
    strips: strips.map(strip => createStripLayer(design, strip, paints)),
    chunks: listChunks(
      { ...layout, tiles: grid.tiles, tracksPerBlock: design.sashingIn > 0 ? 2 : 1 },
      paints,
    ),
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
