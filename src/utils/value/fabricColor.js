import { classifyLightness, formatHexColor, getMeanColor, getRgbLightness } from './lightness.js';

const GRID_SIZE = 31;
// A print is named for its color more readily than for its neutral ground.
const CHROMA_WEIGHT = 10;

/** Returns hue in degrees, and HSV saturation, HSV brightness and chroma from 0 to 1. */
function convertToHsv([red, green, blue]) {
  const max = Math.max(red, green, blue);
  const range = max - Math.min(red, green, blue);
  if (range === 0) return { hue: 0, saturation: 0, brightness: max / 255, chroma: 0 };
  let sector = 4 + (red - green) / range;
  if (max === red) sector = (6 + (green - blue) / range) % 6;
  else if (max === green) sector = 2 + (blue - red) / range;
  return { hue: sector * 60, saturation: range / max, brightness: max / 255, chroma: range / 255 };
}

/** The first rule that matches names the family. Hue ranges ascend from red. */
const FAMILY_RULES = [
  ['black', ({ lightness, chroma }) => lightness < 22 && chroma < 0.07],
  ['white', ({ lightness, saturation }) => lightness > 89 && saturation < 0.06],
  ['white', ({ lightness, saturation, hue }) => lightness > 84 && saturation < 0.2 && hue >= 25 && hue < 68],
  ['gray', ({ lightness, saturation }) => saturation < (lightness > 75 ? 0.06 : 0.15)],
  ['pink', ({ hue, lightness }) => (hue < 18 || hue >= 344) && lightness > 66],
  [
    'brown',
    ({ hue, saturation, brightness }) => hue >= 8 && hue < 18 && saturation < 0.55 && brightness < 0.6,
  ],
  ['red', ({ hue }) => hue < 18 || hue >= 344],
  ['orange', ({ hue, saturation, brightness }) => hue < 38 && brightness > (saturation > 0.55 ? 0.72 : 0.92)],
  ['brown', ({ hue }) => hue < 38],
  ['yellow', ({ hue, saturation, brightness }) => hue < 68 && brightness > (saturation > 0.5 ? 0.6 : 0.82)],
  ['brown', ({ hue }) => hue < 52],
  ['green', ({ hue }) => hue < 165],
  ['teal', ({ hue }) => hue < 192],
  ['blue', ({ hue }) => hue < 252],
  ['purple', ({ hue }) => hue < 318],
  ['pink', () => true],
];

/** Returns a key of COLOR_FAMILIES. */
export function classifyColor(rgb) {
  const color = { ...convertToHsv(rgb), lightness: getRgbLightness(rgb) };
  const [family] = FAMILY_RULES.find(([, isMatch]) => isMatch(color));
  return family;
}

/** Classifies a grid of pixels, since the mean of a red and green print is a brown that it does not contain. */
function findDominantFamily({ width, height, pixels }) {
  const weights = {};
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const y = Math.floor((row * height) / GRID_SIZE);
      const x = Math.floor((column * width) / GRID_SIZE);
      const start = (y * width + x) * 3;
      const rgb = [pixels[start], pixels[start + 1], pixels[start + 2]];
      const family = classifyColor(rgb);
      weights[family] = (weights[family] ?? 0) + 1 + CHROMA_WEIGHT * convertToHsv(rgb).chroma;
    }
  }
  return Object.keys(weights).reduce((best, family) => (weights[family] > weights[best] ? family : best));
}

/** Suggests the `averageColor`, `colorFamily` and `value` of a fabric record from an RGB image of it. */
export function describeFabricColor(image) {
  const meanColor = getMeanColor(image);
  return {
    averageColor: formatHexColor(meanColor),
    colorFamily: findDominantFamily(image),
    value: classifyLightness(getRgbLightness(meanColor)),
  };
}
