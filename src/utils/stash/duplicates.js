import { EPSILON } from '../measure/index.js';
import { MAX_FABRIC_QUANTITY } from '../../constants/fabrics.js';
import { createTextKey, getFabricKeys } from './fabricKeys.js';

/** Whether `candidate` is more copies of the same cut as `fabric`. Lengths that differ cannot be added up. */
export function canMergeFabrics(fabric, candidate) {
  return (
    fabric.cutType === candidate.cutType &&
    Math.abs(fabric.widthIn - candidate.widthIn) < EPSILON &&
    Math.abs(fabric.lengthIn - candidate.lengthIn) < EPSILON &&
    fabric.quantity + candidate.quantity <= MAX_FABRIC_QUANTITY
  );
}

/** The index keys of a fabric, the strongest match first. */
function listMatchKeys({ colorFamily, cutType }, { nameKey, lineKey }) {
  return lineKey ? [`name:${nameKey}`, `line:${colorFamily}:${cutType}:${lineKey}`] : [`name:${nameKey}`];
}

/** Indexes fabric records by name, and by color family, designer line and cut type. Each operation is O(1) in their count. */
export function createDuplicateIndex(fabrics = []) {
  const fabricsByKey = new Map();

  function addFabric(fabric) {
    for (const key of listMatchKeys(fabric, getFabricKeys(fabric))) {
      if (!fabricsByKey.has(key)) fabricsByKey.set(key, new Set());
      fabricsByKey.get(key).add(fabric);
    }
  }

  function removeFabric(fabric) {
    for (const key of listMatchKeys(fabric, getFabricKeys(fabric))) fabricsByKey.get(key)?.delete(fabric);
  }

  /**
   * Returns the fabric that `candidate`, `{ name, colorFamily?, designerLine?, cutType? }`, duplicates, or null.
   * Among equal matches, one that `candidate` can be merged into is preferred.
   */
  function findDuplicate(candidate) {
    const keys = { nameKey: createTextKey(candidate.name), lineKey: createTextKey(candidate.designerLine) };
    for (const key of listMatchKeys(candidate, keys)) {
      const matches = [...(fabricsByKey.get(key) ?? [])];
      if (matches.length > 0) return matches.find(match => canMergeFabrics(match, candidate)) ?? matches[0];
    }
    return null;
  }

  fabrics.forEach(addFabric);
  return { addFabric, removeFabric, findDuplicate };
}
