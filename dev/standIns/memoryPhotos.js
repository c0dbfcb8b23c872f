import jpeg from 'jpeg-js';
import { JPEG_QUALITY } from '../../src/constants/photos.js';
import { decodePng, UPNG } from '../../src/utils/image/transparency.js';
import { PhotoError } from '../../src/utils/photos/photoError.js';

const isJpeg = bytes => bytes[0] === 0xff;
const isBmp = bytes => bytes[0] === 0x42;

/** Reads an uncompressed 8-bit or 24-bit BMP. */
export function decodeBmp(bytes) {
  const header = Buffer.from(bytes);
  const [dataOffset, width, height] = [10, 18, 22].map(offset => header.readInt32LE(offset));
  const channels = header.readUInt16LE(28) / 8;
  const paletteOffset = 14 + header.readUInt32LE(14);
  const stride = (bytes.length - dataOffset) / height;
  const pixels = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = dataOffset + (height - 1 - y) * stride + x * channels;
      const start = channels === 1 ? paletteOffset + 4 * bytes[offset] : offset;
      pixels.set([bytes[start + 2], bytes[start + 1], bytes[start], 255], (y * width + x) * 4);
    }
  }
  return { width, height, pixels };
}

function decodeRgba(bytes) {
  if (isBmp(bytes)) return decodeBmp(bytes);
  if (!isJpeg(bytes)) return decodePng(bytes);
  const { width, height, data } = jpeg.decode(bytes);
  return { width, height, pixels: data };
}

/** Scales an RGBA image down by nearest neighbor, and encodes it. */
function encodeResized(image, { maxEdge, format }) {
  const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(length => Math.max(1, Math.round(length * scale)));
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [index % width, Math.floor(index / width)].map(offset => Math.floor(offset / scale));
    const start = (y * image.width + x) * 4;
    data.set(image.pixels.subarray(start, start + 4), index * 4);
  }
  return new Uint8Array(
    format === 'png'
      ? UPNG.encode([data.buffer], width, height, 0)
      : jpeg.encode({ width, height, data }, JPEG_QUALITY).data,
  );
}

/**
 * An in-memory `photos` service for Node (see src/utils/device/devicePhotos.js). `queuePhoto(bytes)` supplies
 * the result of the next pick or crop; with none queued, the user cancels.
 */
export function createMemoryPhotos(files) {
  const queuedPhotos = [];

  async function dequeuePhoto() {
    const bytes = queuedPhotos.shift();
    if (!bytes) return null;
    const mimeType = isJpeg(bytes) ? 'image/jpeg' : 'image/png';
    return { uri: await files.writeCacheFile('picked', bytes), mimeType };
  }

  return {
    queuePhoto: bytes => queuedPhotos.push(bytes),
    pickPhoto: dequeuePhoto,
    cropPhoto: dequeuePhoto,
    async resizePhoto(uri, options) {
      const image = await files
        .readUri(uri)
        .then(decodeRgba)
        .catch(error => Promise.reject(new PhotoError('unreadable', String(error))));
      return { uri: await files.writeCacheFile('resized', encodeResized(image, options)) };
    },
  };
}
