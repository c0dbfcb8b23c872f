import { COLOR_FAMILIES } from '../../constants/fabrics.js';
import { sortAscending, sortDescending } from '../storage/sortRecords.js';
import { getEquivalentLengthIn } from './fabricAmount.js';
import { createTextKey, getFabricKeys, normalizeSearchText } from './fabricKeys.js';

const COLOR_ORDER = Object.keys(COLOR_FAMILIES);
const MAX_LIGHTNESS = 100;

const SORT_ORDERS = {
  newest: { getKey: fabric => fabric.createdAt, isDescending: true },
  name: { getKey: fabric => getFabricKeys(fabric).sortName },
  color: {
    getKey: fabric =>
      COLOR_ORDER.indexOf(fabric.colorFamily) * (MAX_LIGHTNESS + 1) - getFabricKeys(fabric).lightness,
  },
  amount: { getKey: getEquivalentLengthIn, isDescending: true },
  lightness: { getKey: fabric => getFabricKeys(fabric).lightness, isDescending: true },
};

/** `order` is a key of STASH_SORT_LABELS, or 'lightness' for light to dark. */
export function sortFabrics(fabrics, order) {
  const { getKey, isDescending } = SORT_ORDERS[order];
  const entries = fabrics.map(fabric => ({ fabric, id: fabric.id, key: getKey(fabric) }));
  return (isDescending ? sortDescending : sortAscending)(entries, 'key').map(entry => entry.fabric);
}

/**
 * Returns a predicate for the fabrics that contain every word of `query` and match each filter that is set.
 * Words are found in the name, designer line, color, value, cut, fiber and notes. `projectId` matches the fabrics
 * that are linked to the project or reserved for it, and needs `reservationsByFabric`.
 */
export function createFabricFilter(
  { query = '', colorFamily, cutType, value, designerLine, projectId },
  reservationsByFabric,
) {
  const words = normalizeSearchText(query).split(/[ ,]/).filter(Boolean);
  const lineKey = createTextKey(designerLine);
  const containsWords = ({ searchText }) => words.every(word => searchText.includes(word));
  const isForProject = ({ id, projectIds }) =>
    projectIds.includes(projectId) ||
    reservationsByFabric.get(id)?.some(({ item }) => item.projectId === projectId);
  return fabric =>
    (!colorFamily || fabric.colorFamily === colorFamily) &&
    (!cutType || fabric.cutType === cutType) &&
    (!value || fabric.value === value) &&
    (!projectId || isForProject(fabric)) &&
    (!lineKey || getFabricKeys(fabric).lineKey === lineKey) &&
    (words.length === 0 || containsWords(getFabricKeys(fabric)));
}

/** Each designer line once, in its latest spelling, most recently added first. */
export function listDesignerLines(fabrics) {
  const latestByLine = new Map();
  for (const fabric of fabrics) {
    const latest = latestByLine.get(fabric.designerLine);
    if (fabric.designerLine && (!latest || latest.createdAt < fabric.createdAt))
      latestByLine.set(fabric.designerLine, fabric);
  }
  const linesByKey = new Map();
  for (const fabric of sortFabrics([...latestByLine.values()], 'newest')) {
    const { lineKey } = getFabricKeys(fabric);
    if (!linesByKey.has(lineKey)) linesByKey.set(lineKey, fabric.designerLine);
  }
  return [...linesByKey.values()];
}

/** The first `limit` of `texts` that contain `query`, ignoring case, accents and spacing. */
export function filterTexts(texts, query, limit) {
  const queryKey = createTextKey(query);
  return texts.filter(text => createTextKey(text).includes(queryKey)).slice(0, limit);
}
