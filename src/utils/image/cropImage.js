/** Copies a rectangle, in whole pixels, that lies inside `image`. */
export function cropImage(image, { left, top, width, height }) {
  const { channels } = image;
  const rowLength = width * channels;
  const pixels = new Uint8Array(rowLength * height);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * image.width + left) * channels;
    pixels.set(image.pixels.subarray(start, start + rowLength), row * rowLength);
  }
  return { width, height, channels, pixels };
}
