import { COLOR_FAMILIES, FABRIC_VALUE_LABELS, USUAL_FABRIC_VALUES } from '../../constants/fabrics.js';
import { classifyLightness, getHexLightness } from '../value/lightness.js';

/** The photo's mean color, or the swatch color of the fabric's family and value, as #rrggbb. */
export function getFabricColor({ averageColor, colorFamily, value }) {
  return averageColor ?? COLOR_FAMILIES[colorFamily][value];
}

/** The value of a fabric that has no photo and no chosen value. */
export const getDefaultValue = colorFamily => USUAL_FABRIC_VALUES[colorFamily] ?? 'medium';

export function formatFabricColor({ colorFamily, value }) {
  return `${COLOR_FAMILIES[colorFamily].label} · ${FABRIC_VALUE_LABELS[value]}`;
}

/** The L* of the fabric's photo, or that of its swatch color when it has no photo or its value was set otherwise. */
export function getFabricLightness(fabric) {
  const lightness = getHexLightness(getFabricColor(fabric));
  return classifyLightness(lightness) === fabric.value
    ? lightness
    : getHexLightness(COLOR_FAMILIES[fabric.colorFamily][fabric.value]);
}
