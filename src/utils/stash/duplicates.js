import { createTextKey, getFabricKeys } from './fabricKeys.js';
import { canMergeFabrics } from './mergeFabric.js';

/** The index keys of a fabric, the strongest match first. */
function listMatchKeys({ colorFamily, cutType }, { nameKey, lineKey }) {
  return lineKey ? [`name:${nameKey}`, `line:${colorFamily}:${cutType}:${lineKey}`] : [`name:${nameKey}`];
}

function listCandidateKeys(candidate) {
  return listMatchKeys(candidate, {
    nameKey: createTextKey(candidate.name),
    lineKey: createTextKey(candidate.designerLine),
  });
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
   * Returns another fabric that `candidate`, `{ name, id?, colorFamily?, designerLine?, cutType? }`, duplicates, or null.
   * Among equal matches, one that `candidate` can be merged into is preferred.
   */
  function findDuplicate(candidate) {
    for (const key of listCandidateKeys(candidate)) {
      const matches = [...(fabricsByKey.get(key) ?? [])].filter(
        fabric => !candidate.id || fabric.id !== candidate.id,
      );
      if (matches.length > 0) return matches.find(match => canMergeFabrics(match, candidate)) ?? matches[0];
    }
    return null;
  }

  /** Like findDuplicate, but returns null when `previous`, the values before an edit, had the same match. */
  function findNewDuplicate(candidate, previous) {
    const match = findDuplicate(candidate);
    if (!match || !previous) return match;
    return listCandidateKeys(previous).some(key => fabricsByKey.get(key)?.has(match)) ? null : match;
  }

  fabrics.forEach(addFabric);
  return { addFabric, removeFabric, findDuplicate, findNewDuplicate };
}
