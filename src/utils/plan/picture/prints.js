import { cropImage } from '../../image/cropImage.js';
import { readResizedImage } from '../../photos/photoImages.js';
import { createCache } from '../createCache.js';

/** The long edge that a fabric's thumbnail is decoded at. Decoding takes time in proportion to the pixels. */
const DECODED_EDGE = 160;
/** The central part of a photo is used, because its margins often show the table. */
const CROP_RATIO = 0.8;

const getCachedPrint = createCache(48);

async function readPrint(services, name) {
  const photo = await readResizedImage(services, name, DECODED_EDGE);
  const edge = Math.ceil(CROP_RATIO * Math.min(photo.width, photo.height));
  const left = Math.floor((photo.width - edge) / 2);
  const top = Math.floor((photo.height - edge) / 2);
  return cropImage(photo, { left, top, width: edge, height: edge });
}

export function listPrintNames(fabrics) {
  return Object.values(fabrics).flatMap(fabric => fabric.stashFabric?.thumbnailPath ?? []);
}

/** Resolves to a square image for each thumbnail of `fabrics`, by file name. An unreadable one is null. */
export async function loadPrints(services, fabrics) {
  const prints = {};
  for (const name of listPrintNames(fabrics)) {
    prints[name] = await getCachedPrint(name, () => readPrint(services, name)).catch(error => {
      console.warn(`Failed to read fabric thumbnail ${name}`, error);
      return null;
    });
  }
  return prints;
}
