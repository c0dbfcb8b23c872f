import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { calculate } from '../../src/utils/calculators/index.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';
import { createFabricNeed, createPiecesNeed } from '../../src/utils/needs/fabricNeed.js';
import { createDemand } from '../../src/utils/shopping/demand.js';
import { saveItem } from '../../src/utils/shopping/itemChanges.js';
import { saveFabric } from '../../src/utils/stash/fabricChanges.js';
import { fabricSchema } from '../../src/utils/storage/schemas/fabric.js';
import { createTestStore, START_TIME } from './createTestStore.js';

export const IMPERIAL = createMeasureContext();
export const METRIC = createMeasureContext({ units: 'metric', buyingUnits: 'metric' });

/** Two panels of 28½ × 44 in. */
export const BABY_BACK_NEED = calculate('backing', { widthIn: 36, lengthIn: 48 }).needs[0];
/** 292 in of 2½ in strips, which is 20 in of fabric. */
export const BINDING_NEED = calculate('binding_straight', { widthIn: 60, lengthIn: 80 }).needs[0];
export const CRIB_BATTING_NEED = createFabricNeed({
  role: 'Batting',
  kind: 'batting',
  lengthIn: 60,
  fabricWidthIn: 45,
  pack: 'Crib pack',
});

export function createSquaresNeed(count, role = 'Squares') {
  return createPiecesNeed({ role, pieces: [{ widthIn: 4.875, lengthIn: 4.875, count }], fabricWidthIn: 40 });
}

/** One blue fat quarter named after `id`, unless `values` say otherwise. */
export function createFabric(id, values) {
  const createdAt = new Date(START_TIME).toISOString();
  const size = { cutType: 'fat_quarter', widthIn: 22, lengthIn: 18, quantity: 1 };
  return fabricSchema.parse({
    id,
    createdAt,
    name: id,
    colorFamily: 'blue',
    value: 'medium',
    ...size,
    ...values,
  });
}

export const createYardage = (id, lengthIn, values) =>
  createFabric(id, { cutType: 'yardage', widthIn: 40, lengthIn, ...values });

/** The values of an item for one fat quarter, unless `values` hold a `need` or another amount. */
export function createItemValues(id, { need, ...values } = {}) {
  const amount = need ? createDemand(need, DEFAULT_SETTINGS) : { cutType: 'fat_quarter', amountYards: 0.25 };
  return { id, description: id, ...amount, ...values };
}

/**
 * Returns a store that holds `fabrics` and `items`, with `commit(buildChanges, ...args)`, `getItem(id)` and
 * `getFabric(id)`. An item's `fabricIds` are reserved for it.
 */
export async function createStash({ fabrics = [], items = [], storage } = {}) {
  const store = await createTestStore(storage);
  const commit = (buildChanges, ...args) =>
    store.runTransaction(transaction => buildChanges(transaction, ...args));
  for (const fabric of fabrics) await commit(saveFabric, fabric);
  for (const { fabricIds, ...item } of items) await commit(saveItem, item, fabricIds);
  return {
    ...store,
    commit,
    getItem: id => store.getRecord('shoppingItems', id),
    getFabric: id => store.getRecord('fabrics', id),
  };
}
