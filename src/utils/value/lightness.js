// Lightness is CIE L*, from 0 (black) to 100 (white). An `rgb` is `[red, green, blue]` in sRGB, 0 to 255.

const DARK_BELOW = 45;
const LIGHT_ABOVE = 65;
export const BLEND_GAP = 10;
export const SUBTLE_GAP = 20;

const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;

function convertToLinear(sample) {
  const fraction = sample / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function convertToSrgb(linear) {
  return 255 * (linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055);
}

const LINEAR_BY_SAMPLE = Array.from({ length: 256 }, (_, sample) => convertToLinear(sample));

/** `hex` is #rrggbb. */
export function parseHexColor(hex) {
  return [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16));
}

export function formatHexColor(rgb) {
  return `#${rgb.map(sample => Math.round(sample).toString(16).padStart(2, '0')).join('')}`;
}

export function getRgbLightness(rgb) {
  const [red, green, blue] = rgb.map(convertToLinear);
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > CIE_EPSILON ? 116 * Math.cbrt(luminance) - 16 : CIE_KAPPA * luminance;
}

export function getHexLightness(hex) {
  return getRgbLightness(parseHexColor(hex));
}

/** The gray of the same lightness, as #rrggbb. */
export function getGrayHex(lightness) {
  const luminance =
    lightness > CIE_KAPPA * CIE_EPSILON ? ((lightness + 16) / 116) ** 3 : lightness / CIE_KAPPA;
  const sample = convertToSrgb(luminance);
  return formatHexColor([sample, sample, sample]);
}

/** The mean `rgb` of an RGB image, unrounded. It is averaged in linear light, as the eye mixes a distant print. */
export function getMeanColor({ width, height, pixels }) {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = 0, end = pixels.length; index < end; index += 3) {
    red += LINEAR_BY_SAMPLE[pixels[index]];
    green += LINEAR_BY_SAMPLE[pixels[index + 1]];
    blue += LINEAR_BY_SAMPLE[pixels[index + 2]];
  }
  return [red, green, blue].map(sum => convertToSrgb(sum / (width * height)));
}

/** Returns 'light', 'medium' or 'dark'. */
export function classifyLightness(lightness) {
  if (lightness < DARK_BELOW) return 'dark';
  return lightness > LIGHT_ABOVE ? 'light' : 'medium';
}

/** Returns 'blends', 'subtle' or 'contrasts' for a difference in lightness of either sign. */
export function classifyGap(gap) {
  if (Math.abs(gap) < BLEND_GAP) return 'blends';
  return Math.abs(gap) <= SUBTLE_GAP ? 'subtle' : 'contrasts';
}
