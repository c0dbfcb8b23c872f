import { fromByteArray } from 'base64-js';
import { gzipSync, strToU8, zlibSync } from 'fflate';
import { concatBytes } from './concatBytes.js';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const COLOR_TYPE_BY_CHANNELS = { 1: 0, 3: 2 };

const encodeUint32 = value => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

/** fflate exposes CRC-32 only in a gzip trailer, where it is little-endian. PNG's is big-endian. */
const computeCrc32 = bytes => gzipSync(bytes, { level: 0 }).slice(-8, -4).reverse();

function encodeChunk(type, data) {
  const body = concatBytes([strToU8(type, true), data]);
  return [encodeUint32(data.length), body, computeCrc32(body)];
}

/** Encodes an image of 1 (gray) or 3 (RGB) `channels`. A deflate `level` above 0 is slow on Hermes. */
export function encodePng({ width, height, channels, pixels }, { level = 0 } = {}) {
  const rowLength = width * channels;
  // Each scanline starts with its filter type, 0 for none.
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++)
    scanlines.set(pixels.subarray(row * rowLength, (row + 1) * rowLength), row * (rowLength + 1) + 1);

  const format = [BIT_DEPTH, COLOR_TYPE_BY_CHANNELS[channels], 0, 0, 0];
  return concatBytes([
    SIGNATURE,
    ...encodeChunk('IHDR', concatBytes([encodeUint32(width), encodeUint32(height), format])),
    ...encodeChunk('IDAT', zlibSync(scanlines, { level })),
    ...encodeChunk('IEND', []),
  ]);
}

/** It is compressed, because each view that shows the image receives and parses the whole URI. */
export const encodeImageUri = image =>
  `data:image/png;base64,${fromByteArray(encodePng(image, { level: 1 }))}`;
