import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { createTestStore } from '../../../test/support/createTestStore.js';
import {
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
} from '../../../test/support/stashFixtures.js';
import { clearBoughtItems, removeItem } from '../shopping/clearItems.js';
import { reserveFabric, saveItem } from '../shopping/itemChanges.js';
import { markItemBought, movePurchaseToStash } from '../shopping/purchaseChanges.js';
import { syncSourceItems } from '../shopping/syncSourceItems.js';
import { sortAscending } from '../storage/sortRecords.js';
import { deleteFabric, saveFabric } from './fabricChanges.js';
import { countReopenedItems, revertCommit } from './revertCommit.js';
import { recordFabricUse, recordItemUse } from './usageChanges.js';

const UNDOABLE_CASCADES = [
  ['deleting a fabric', [deleteFabric, 'dot']],
  ['recording the use of a fabric', [recordFabricUse, 'dot', [18, 18]]],
  ['recording the use of an item', [recordItemUse, 'squares']],
  ['deleting an item', [removeItem, 'squares']],
  ['clearing bought items', [clearBoughtItems, ['bought']]],
];
const ENTRIES = ['Light', 'Dark'].map(role => ({
  need: createSquaresNeed(12, role),
  stashFabricIds: ['dot'],
}));
const CASCADES = [
  ...UNDOABLE_CASCADES,
  ['shrinking a fabric', [saveFabric, createFabric('dot')]],
  ['moving a purchase to the stash', [movePurchaseToStash, 'bought']],
  ['merging a purchase into a fabric', [movePurchaseToStash, 'bought', { mergeIntoId: 'dot' }]],
  ['syncing a source', [syncSourceItems, { source: { type: 'calculation', id: 'hst' }, entries: ENTRIES }]],
];

const readState = store =>
  ['fabrics', 'shoppingItems'].map(collection => sortAscending(store.listRecords(collection), 'id'));

let storage;
let stash;
let initialState;

beforeEach(async () => {
  storage = createMemoryStorage();
  const items = [
    createItemValues('quarter', { fabricIds: ['dot'] }),
    createItemValues('squares', { need: createSquaresNeed(16), fabricIds: ['dot'] }),
    createItemValues('bought', { colorFamily: 'blue' }),
  ];
  stash = await createStash({ fabrics: [createFabric('dot', { quantity: 3 })], items, storage });
  await stash.commit(markItemBought, 'bought');
  initialState = readState(stash);
});

const failNextCall = method => jest.spyOn(storage, method).mockRejectedValueOnce(new Error('disk full'));

// A commit makes two writes: setMany stores records and tombstones, and removeMany sweeps the tombstones.
describe.each(CASCADES)('%s', (_, commitArguments) => {
  test('stores its records in one write', async () => {
    const setMany = jest.spyOn(storage, 'setMany');
    await stash.commit(...commitArguments);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('changes nothing when that write fails', async () => {
    failNextCall('setMany');
    await expect(stash.commit(...commitArguments)).rejects.toThrow('disk full');
    expect([readState(stash), readState(await createTestStore(storage))]).toEqual([
      initialState,
      initialState,
    ]);
  });

  test('is complete after a restart when the sweep fails', async () => {
    failNextCall('removeMany');
    await stash.commit(...commitArguments);
    expect(readState(stash)).not.toEqual(initialState);
    expect(readState(await createTestStore(storage))).toEqual(readState(stash));
  });
});

test.each(UNDOABLE_CASCADES)('%s can be undone', async (_, commitArguments) => {
  await stash.commit(revertCommit, await stash.commit(...commitArguments));
  expect(readState(stash)).toEqual(initialState);
});

test('an undo does not take back fabric that another item has reserved since', async () => {
  const deletion = await stash.commit(removeItem, 'quarter');
  await stash.commit(saveItem, createItemValues('later', { amountYards: 2 }));
  await stash.commit(reserveFabric, 'later', 'dot');
  await stash.commit(revertCommit, deletion);
  expect(stash.getItem('quarter')).toMatchObject({ status: 'to_buy', reservations: [] });
});

test('a deletion counts the items that it reopens', async () => {
  expect(countReopenedItems(await stash.commit(deleteFabric, 'dot'))).toBe(2);
});
