import { getGrayHex, getHexLightness, parseHexColor } from '../../value/lightness.js';
import { convertToGray } from '../../value/luminance.js';
import { createCache } from '../createCache.js';
import { createImage } from './rasterize.js';

/*
 * A paint is how a fabric is drawn: `{ key, color, getTexture }`. Paints with the same key look the same.
 * `color` is null for a print.
 */

/** The width of fabric that a print's image is assumed to show. */
const PRINT_SPAN_IN = 7;
const MIN_PRINT_EDGE = 16;
/** Longer than most runs of pixels, so that one copy fills a run. */
const SOLID_TEXTURE_WIDTH = 256;

const getCachedTexture = createCache(64);

function createSolidTexture(color) {
  const texture = createImage(SOLID_TEXTURE_WIDTH, 1);
  const rgb = parseHexColor(color);
  for (let offset = 0; offset < texture.pixels.length; offset++) texture.pixels[offset] = rgb[offset % 3];
  return texture;
}

/** Shrinks a square image to `edge` pixels by averaging. */
function shrinkImage({ width, pixels }, edge) {
  const image = createImage(edge, edge);
  const bounds = Array.from({ length: edge + 1 }, (_, index) => Math.floor((index * width) / edge));
  for (let row = 0, offset = 0; row < edge; row++) {
    for (let column = 0; column < edge; column++, offset += 3) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let count = 0;
      for (let y = bounds[row]; y < bounds[row + 1]; y++) {
        for (let x = bounds[column]; x < bounds[column + 1]; x++, count++) {
          const sourceOffset = 3 * (y * width + x);
          red += pixels[sourceOffset];
          green += pixels[sourceOffset + 1];
          blue += pixels[sourceOffset + 2];
        }
      }
      image.pixels[offset] = red / count;
      image.pixels[offset + 1] = green / count;
      image.pixels[offset + 2] = blue / count;
    }
  }
  return image;
}

function desaturateImage(image) {
  const grayPixels = convertToGray(image).grayImage.pixels;
  return { ...image, pixels: image.pixels.map((_, offset) => grayPixels[Math.floor(offset / 3)]) };
}

function createPaint(key, color, createTexture) {
  return { key, color, getTexture: () => getCachedTexture(key, createTexture) };
}

function createSolidPaint(fabric, isGray) {
  const color = isGray ? getGrayHex(getHexLightness(fabric.color)) : fabric.color;
  return createPaint(color, color, () => createSolidTexture(color));
}

function createPrintPaint({ name, image }, pixelsPerInch, isGray) {
  const edge = Math.min(image.width, Math.max(MIN_PRINT_EDGE, Math.round(PRINT_SPAN_IN * pixelsPerInch)));
  return createPaint(`${name} ${edge} ${isGray}`, null, () => {
    const texture = edge < image.width ? shrinkImage(image, edge) : image;
    return isGray ? desaturateImage(texture) : texture;
  });
}

/** The paint for each key of `fabrics`. One whose thumbnail is not in `prints` (see loadPrints) is plain. */
export function createPaints({ fabrics, prints = {}, isGray = false }, pixelsPerInch) {
  function createFabricPaint(fabric) {
    const name = fabric.stashFabric?.thumbnailPath;
    return prints[name]
      ? createPrintPaint({ name, image: prints[name] }, pixelsPerInch, isGray)
      : createSolidPaint(fabric, isGray);
  }
  return Object.fromEntries(Object.entries(fabrics).map(([key, fabric]) => [key, createFabricPaint(fabric)]));
}
