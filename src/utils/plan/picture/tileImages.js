import { BLOCKS } from '../../../constants/blocks.js';
import { runToCompletion } from '../../async/slices.js';
import { encodeImageUri } from '../../image/png.js';
import { createCache } from '../createCache.js';
import { listTilePatches } from '../quiltPatches.js';
import { rasterizePatches } from './rasterize.js';

/** Seams are shaded only where a cell of the block is at least this many pixels wide. */
const MIN_SEAMED_CELL = 8;

const getCachedImage = createCache(96);
const getCachedUri = createCache(160);

export function getTileImageKey({ part, blockKey, turn, fabricKeys }, paints) {
  return [part ?? blockKey, turn, ...Object.values(fabricKeys).map(key => paints[key].key)].join(' ');
}

/** Draws `tile` at `width` × `height` pixels, once for each distinct appearance. */
export function getTileImage(tile, { width, height }, paints) {
  return getCachedImage(`${width} ${height} ${getTileImageKey(tile, paints)}`, () => {
    const patches = listTilePatches(tile, { x: 0, y: 0, width, height });
    const hasSeams = tile.part === null && width / BLOCKS[tile.blockKey].gridSize >= MIN_SEAMED_CELL;
    const getTexture = fabricKey => paints[fabricKey].getTexture();
    return runToCompletion(rasterizePatches({ width, height, patches }, getTexture, { hasSeams }));
  });
}

/** A data URI of the image that `createPixels` returns. It is called only when `key` is not cached. */
export function getImageUri(key, createPixels) {
  return getCachedUri(key, () => encodeImageUri(createPixels()));
}

export function getTileUri(tile, size, paints) {
  const key = `${size.width} ${size.height} ${getTileImageKey(tile, paints)}`;
  return getImageUri(key, () => getTileImage(tile, size, paints));
}
