import { COLOR_FAMILIES, CUT_TYPES } from '../../constants/fabrics.js';
import { normalizeText } from '../text/normalizeText.js';
import { getFabricLightness } from './fabricColor.js';

// Records are immutable, so the keys of one are computed once.
const keysByFabric = new WeakMap();

const removeSpaces = text => text.replace(/ /g, '');

/** Two texts have the same key when they differ only in case, accents, spacing or the style of apostrophe. */
export const createTextKey = text => removeSpaces(normalizeSearchText(text ?? ''));

export function normalizeSearchText(text) {
  return normalizeText(text).replace(/[‘’]/g, "'");
}

function createFabricKeys(fabric) {
  const { name, designerLine, colorFamily, value, cutType, fiber, notes } = fabric;
  const sortName = normalizeSearchText(name);
  const line = designerLine ? normalizeSearchText(designerLine) : '';
  const details = [COLOR_FAMILIES[colorFamily].label, value, CUT_TYPES[cutType].label, fiber, notes].join(
    ' ',
  );
  return {
    sortName,
    lightness: getFabricLightness(fabric),
    nameKey: removeSpaces(sortName),
    lineKey: removeSpaces(line),
    searchText: `${sortName} ${line} ${normalizeSearchText(details)}`.replace(/gr[ae]y\b/, 'gray grey'),
  };
}

/** Returns what `fabric` is sorted, matched and searched by: `{ sortName, lightness, nameKey, lineKey, searchText }`. */
export function getFabricKeys(fabric) {
  let keys = keysByFabric.get(fabric);
  if (!keys) {
    keys = createFabricKeys(fabric);
    keysByFabric.set(fabric, keys);
  }
  return keys;
}
