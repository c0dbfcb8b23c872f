import upngModule from '@pdf-lib/upng';

// Node imports this CommonJS package as `{ default }`; bundlers unwrap it.
export const UPNG = upngModule.default ?? upngModule;

/** Returns an RGBA image, `{ width, height, channels: 4, pixels }`. */
export function decodePng(bytes) {
  const png = UPNG.decode(bytes);
  const [firstFrame] = UPNG.toRGBA8(png);
  return { width: png.width, height: png.height, channels: 4, pixels: new Uint8Array(firstFrame) };
}

export function hasTransparency({ pixels }) {
  return pixels.some((sample, index) => index % 4 === 3 && sample < 255);
}

/** Composites an RGBA image over white, and returns an RGB image. */
export function flattenOnWhite({ width, height, pixels }) {
  const flattened = new Uint8Array(width * height * 3);
  for (let source = 0, target = 0; target < flattened.length; source += 4, target += 3) {
    const opacity = pixels[source + 3] / 255;
    // The 0.5 rounds the sums, which a Uint8Array would truncate.
    const background = 255 * (1 - opacity) + 0.5;
    flattened[target] = pixels[source] * opacity + background;
    flattened[target + 1] = pixels[source + 1] * opacity + background;
    flattened[target + 2] = pixels[source + 2] * opacity + background;
  }
  return { width, height, channels: 3, pixels: flattened };
}
