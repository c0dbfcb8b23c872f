const SIGNATURE = [0x42, 0x4d];
const FILE_HEADER_LENGTH = 14;
const INFO_HEADER_LENGTH = 40;
const GRAY_PALETTE = Uint8Array.from({ length: 256 * 4 }, (_, index) => (index % 4 === 3 ? 0 : index >> 2));

/**
 * Encodes an image of 1 (gray) or 3 (RGB) `channels`. With no compression or checksum, BMP is the quickest way
 * to hand pixels to native code.
 */
export function encodeBmp({ width, height, channels, pixels }) {
  const palette = channels === 1 ? GRAY_PALETTE : [];
  const rowLength = width * channels;
  const stride = 4 * Math.ceil(rowLength / 4);
  const dataOffset = FILE_HEADER_LENGTH + INFO_HEADER_LENGTH + palette.length;
  const bytes = new Uint8Array(dataOffset + stride * height);

  const header = new DataView(bytes.buffer);
  const planeCount = 1;
  bytes.set(SIGNATURE);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, dataOffset, true);
  header.setUint32(14, INFO_HEADER_LENGTH, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, planeCount, true);
  header.setUint16(28, 8 * channels, true);
  bytes.set(palette, FILE_HEADER_LENGTH + INFO_HEADER_LENGTH);

  // Rows are stored bottom first, and colors as blue, green, red.
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * rowLength, (y + 1) * rowLength);
    const rowOffset = dataOffset + (height - 1 - y) * stride;
    bytes.set(row, rowOffset);
    if (channels === 1) continue;
    for (let index = 0; index < rowLength; index += 3) {
      bytes[rowOffset + index] = row[index + 2];
      bytes[rowOffset + index + 2] = row[index];
    }
  }
  return bytes;
}
