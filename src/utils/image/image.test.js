import fc from 'fast-check';
import { crc32 } from 'node:zlib';
import { decodeBmp } from '../../../dev/standIns/memoryPhotos.js';
import { createImageArbitrary } from '../../../test/support/imageArbitraries.js';
import { encodeJpeg } from '../../../test/support/images.js';
import { drawSimilarPair } from '../../../test/support/valueScenes.js';
import { encodeBmp } from './bmp.js';
import { cropImage } from './cropImage.js';
import { decodeJpeg } from './jpeg.js';
import { encodePng } from './png.js';
import { decodePng, flattenOnWhite, hasTransparency } from './transparency.js';

const listRgbSamples = ({ channels, pixels }) =>
  [...pixels].flatMap(sample => (channels === 1 ? [sample, sample, sample] : sample));

describe.each([
  ['PNG', encodePng, decodePng],
  ['compressed PNG', image => encodePng(image, { level: 6 }), decodePng],
  ['BMP', encodeBmp, decodeBmp],
])('%s', (_, encode, decode) => {
  test.each([1, 3])('any image of %i channels decodes to the same pixels', channels => {
    fc.assert(
      fc.property(createImageArbitrary(channels), image => {
        const { width, pixels } = flattenOnWhite(decode(encode(image)));
        expect([width, ...pixels]).toEqual([image.width, ...listRgbSamples(image)]);
      }),
    );
  });
});

test('the checksum of a PNG data chunk matches zlib’s', () => {
  const png = Buffer.from(encodePng(drawSimilarPair({ width: 300, height: 200 })));
  const start = png.indexOf('IDAT');
  const end = start + 4 + png.readUInt32BE(start - 4);
  expect(png.readUInt32BE(end)).toBe(crc32(png.subarray(start, end)));
});

test('decodeJpeg refuses a frame larger than the app writes', () => {
  const bytes = encodeJpeg(drawSimilarPair({ width: 8, height: 8 }));
  const sizeOffset = bytes.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  bytes.writeUInt16BE(6000, sizeOffset);
  bytes.writeUInt16BE(8000, sizeOffset + 2);
  expect(() => decodeJpeg(bytes)).toThrow('maxResolutionInMP');
});

test('cropImage copies the rectangle', () => {
  const image = { width: 3, height: 3, channels: 1, pixels: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9) };
  expect([...cropImage(image, { left: 1, top: 1, width: 2, height: 2 }).pixels]).toEqual([5, 6, 8, 9]);
});

test('flattenOnWhite mixes each pixel with white by its opacity', () => {
  const pixels = Uint8Array.of(10, 20, 30, 255, 10, 20, 30, 0, 0, 0, 0, 51);
  expect([...flattenOnWhite({ width: 3, height: 1, pixels }).pixels]).toEqual([
    10, 20, 30, 255, 255, 255, 204, 204, 204,
  ]);
});

test.each([
  [255, false],
  [254, true],
])('hasTransparency for alpha %i is %s', (alpha, expected) => {
  expect(hasTransparency({ pixels: Uint8Array.of(0, 0, 0, alpha) })).toBe(expected);
});
