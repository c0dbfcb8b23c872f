// An image is `{ width, height, channels: 3, pixels }`. A texture is an image that repeats in both directions.

const CHANNELS = 3;
const SEAM_BRIGHTNESS = 0.88;
const PATCHES_PER_SLICE = 50;

/** Absorbs floating-point error, so that two patches agree on the pixel where they meet. */
const ceilPixel = value => Math.ceil(value - 1e-6);

export function createImage(width, height) {
  return { width, height, channels: CHANNELS, pixels: new Uint8Array(width * height * CHANNELS) };
}

export function copyImage(target, source, left, top) {
  const rowLength = source.width * CHANNELS;
  for (let y = 0; y < source.height; y++) {
    const row = source.pixels.subarray(y * rowLength, (y + 1) * rowLength);
    target.pixels.set(row, ((top + y) * target.width + left) * CHANNELS);
  }
}

/** For each pixel row of a convex polygon from `top`, where the row's center line enters and leaves it. */
function scanPolygon(points) {
  const yValues = points.map(point => point[1]);
  const top = ceilPixel(Math.min(...yValues) - 0.5);
  const rowCount = ceilPixel(Math.max(...yValues) - 0.5) - top;
  const starts = new Array(rowCount).fill(Infinity);
  const ends = new Array(rowCount).fill(-Infinity);
  points.forEach((from, index) => {
    const to = points[(index + 1) % points.length];
    const slope = (to[0] - from[0]) / (to[1] - from[1]);
    const endY = ceilPixel(Math.max(from[1], to[1]) - 0.5);
    for (let y = ceilPixel(Math.min(from[1], to[1]) - 0.5); y < endY; y++) {
      const x = from[0] + (y + 0.5 - from[1]) * slope;
      if (x < starts[y - top]) starts[y - top] = x;
      if (x > ends[y - top]) ends[y - top] = x;
    }
  });
  return { top, left: Math.floor(Math.min(...starts)) - 1, starts, ends };
}

/** Copies whole runs of the texture, which starts anew in each patch as a cut print does. */
function fillScan(image, { top, left, starts, ends }, texture) {
  for (let row = 0; row < starts.length; row++) {
    const end = ceilPixel(ends[row]);
    const textureRow = (row % texture.height) * texture.width;
    for (let x = ceilPixel(starts[row]); x < end;) {
      const textureX = (x - left) % texture.width;
      const length = Math.min(end - x, texture.width - textureX);
      const offset = (textureRow + textureX) * CHANNELS;
      const run = texture.pixels.subarray(offset, offset + length * CHANNELS);
      image.pixels.set(run, ((top + row) * image.width + x) * CHANNELS);
      x += length;
    }
  }
}

/** Blends the patch into the partly covered pixel at the start of each row, which its neighbor filled. */
function blendLeftEdge({ width, pixels }, { top, left, starts, ends }, texture) {
  for (let row = 0; row < starts.length; row++) {
    const x = ceilPixel(starts[row]) - 1;
    const coverage = Math.min(x + 1, ends[row]) - starts[row];
    if (x < 0 || coverage <= 0) continue;
    const offset = ((top + row) * width + x) * CHANNELS;
    const textureOffset = ((row % texture.height) * texture.width + ((x - left) % texture.width)) * CHANNELS;
    for (let channel = 0; channel < CHANNELS; channel++) {
      const difference = texture.pixels[textureOffset + channel] - pixels[offset + channel];
      pixels[offset + channel] += Math.round(coverage * difference);
    }
  }
}

/** Darkens the patch's first row and the first pixel of each other row. */
function shadeSeams({ width, pixels }, { top, starts, ends }) {
  for (let row = 0; row < starts.length; row++) {
    const start = ceilPixel(starts[row]);
    const end = Math.min(ceilPixel(ends[row]), row === 0 ? width : start + 1);
    const rowOffset = (top + row) * width;
    for (let index = (rowOffset + start) * CHANNELS; index < (rowOffset + end) * CHANNELS; index++)
      pixels[index] *= SEAM_BRIGHTNESS;
  }
}

function* visitInSlices(items, visitItem) {
  for (let start = 0; start < items.length; start += PATCHES_PER_SLICE) {
    items.slice(start, start + PATCHES_PER_SLICE).forEach(visitItem);
    yield;
  }
}

/**
 * A sliced task that returns an image of `patches`, which are in pixels and cover it without overlap.
 * `getTexture(fabricKey)` supplies their fabrics. Slanted edges are anti-aliased.
 */
export function* rasterizePatches({ width, height, patches }, getTexture, { hasSeams = false } = {}) {
  const image = createImage(width, height);
  const layers = [];
  yield* visitInSlices(patches, ({ fabricKey, points }) => {
    const layer = { scan: scanPolygon(points), texture: getTexture(fabricKey) };
    fillScan(image, layer.scan, layer.texture);
    layers.push(layer);
  });
  yield* visitInSlices(layers, ({ scan, texture }) => {
    blendLeftEdge(image, scan, texture);
    if (hasSeams) shadeSeams(image, scan);
  });
  return image;
}
