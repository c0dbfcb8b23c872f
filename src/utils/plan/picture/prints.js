import { cropImage } from '../../image/cropImage.js';
import { createCache } from '../createCache.js';

/** The long edge that a fabric's thumbnail is decoded at. Decoding takes time in proportion to the pixels. */
const DECODED_EDGE = 160;
/** The central part of a photo is used, because its margins often show the table. */
const CROP_RATIO = 0.8;

const getCachedPrint = createCache(48);

async function readPrint(services, name) {
  const { readResizedImage } = await import('../../photos/photoImages.js');
  const photo = await readResizedImage(services, name, DECODED_EDGE);
  const edge = Math.ceil(CROP_RATIO * Math.min(photo.width, photo.height));
  const left = Math.floor((photo.width - edge) / 2);
  const top = Math.floor((photo.height - edge) / 2);
  return { name, image: cropImage(photo, { left, top, width: edge, height: edge }) };
}

/** Resolves to the print of each of `fabrics` that has a readable photo, by key. The others are drawn plain. */
export async function loadPrints(services, fabrics) {
  const prints = {};
  for (const { key, stashFabric } of Object.values(fabrics)) {
    const name = stashFabric?.thumbnailPath;
    if (!name) continue;
    try {
      prints[key] = await getCachedPrint(name, () => readPrint(services, name));
    } catch (error) {
      console.warn(`Failed to read fabric thumbnail ${name}`, error);
    }
  }
  return prints;
}
