import jpeg from 'jpeg-js';

// The app decodes only its own resized copies, so a larger frame is refused before it is allocated.
const MAX_MEGAPIXELS = 2;

/** Returns an RGB image, `{ width, height, channels: 3, pixels }`. Throws when `bytes` is not a JPEG. */
export function decodeJpeg(bytes) {
  const { width, height, data } = jpeg.decode(bytes, {
    useTArray: true,
    formatAsRGBA: false,
    maxResolutionInMP: MAX_MEGAPIXELS,
  });
  return { width, height, channels: 3, pixels: data };
}
