import { COLOR_FAMILIES, FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';

/** The photo's mean color, or the swatch color of the fabric's family and value, as #rrggbb. */
export function getFabricColor({ averageColor, colorFamily, value }) {
  return averageColor ?? COLOR_FAMILIES[colorFamily][value];
}

export function formatFabricColor({ colorFamily, value }) {
  return `${COLOR_FAMILIES[colorFamily].label} · ${FABRIC_VALUE_LABELS[value]}`;
}
