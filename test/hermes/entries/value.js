import { fromByteArray, toByteArray } from 'base64-js';
import { encodeBmp } from '../../../src/utils/image/bmp.js';
import { decodeJpeg } from '../../../src/utils/image/jpeg.js';
import { encodePng } from '../../../src/utils/image/png.js';
import { decodePng, flattenOnWhite } from '../../../src/utils/image/transparency.js';
import { comparePins } from '../../../src/utils/value/comparePins.js';
import { describeFabricColor } from '../../../src/utils/value/fabricColor.js';
import { convertToGray, measureSpread } from '../../../src/utils/value/luminance.js';
import { addPin, cropPatch } from '../../../src/utils/value/pins.js';

export function main({ jpegBase64, positions }) {
  const image = decodeJpeg(toByteArray(jpegBase64));
  const gray = convertToGray(image);
  const pins = positions.reduce((current, position) => addPin(image, current, position), []);
  return {
    ...measureSpread(gray),
    ...comparePins(pins),
    pins,
    fabric: describeFabricColor(cropPatch(image, pins[0])),
    pngBase64: fromByteArray(encodePng(gray.grayImage)),
    bmpBase64: fromByteArray(encodeBmp(flattenOnWhite(decodePng(encodePng(image))))),
  };
}
