import { createSerialQueue } from '../async/createSerialQueue.js';
import { encodeImageUri } from '../image/png.js';
import { readResizedImage } from '../photos/photoImages.js';
import { convertToGray } from '../value/luminance.js';

// iOS has no grayscale filter for views, so the pixels are converted here. This module imports the codecs:
// load it with `await import()`.

const GRAY_EDGE = 144;
const MAX_CACHED_COUNT = 120;

const enqueueTask = createSerialQueue();
const urisByName = new Map();

/** Resolves to a data URI of the photo `name` in gray, or to null if `signal` is aborted before its turn. */
export async function loadGrayThumbnail(services, name, signal) {
  if (urisByName.has(name)) return urisByName.get(name);
  return enqueueTask(async () => {
    if (signal.aborted) return null;
    const { grayImage } = convertToGray(await readResizedImage(services, name, GRAY_EDGE));
    const uri = encodeImageUri(grayImage);
    if (urisByName.size >= MAX_CACHED_COUNT) urisByName.delete(urisByName.keys().next().value);
    urisByName.set(name, uri);
    return uri;
  });
}
