import {
  createFabric,
  createSquaresNeed,
  createStash,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { applyPendingChanges } from './applyPendingChanges.js';
import { formatItemAmount } from './describeItems.js';
import { reserveFabric, saveItem } from './itemChanges.js';
import { convertValuesToItem, createItemFormValues } from './itemForm.js';
import { markItemBought } from './purchaseChanges.js';
import { previewCoverage, syncSourceItems } from './syncSourceItems.js';

const SOURCE = { type: 'calculation', id: 'hst' };
const OTHER_SOURCE = { type: 'calculation', id: 'qst' };
const createEntry = (count, { role, ...values } = {}) => ({
  need: createSquaresNeed(count, role),
  ...values,
});

/** A stash of the fat quarters "dot" and "spot", each of which yields 12 squares, with `entries` on the list. */
async function createSyncedStash(...entries) {
  const stash = await createStash({ fabrics: [createFabric('dot'), createFabric('spot')] });
  const syncEntries = (nextEntries, source = SOURCE) =>
    stash.commit(syncSourceItems, { source, entries: nextEntries });
  const listItems = () => stash.listRecords('shoppingItems');
  await syncEntries(entries);
  return { ...stash, syncEntries, listItems, itemId: listItems()[0]?.id };
}

test('the same source updates its item', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.syncEntries([createEntry(16)]);
  expect(stash.listItems()).toMatchObject([{ id: stash.itemId, need: { lengthIn: 9.75 } }]);
});

test('another source adds an item', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.syncEntries([createEntry(8)], OTHER_SOURCE);
  expect(stash.listItems()).toHaveLength(2);
});

test('an item whose role is gone is removed', async () => {
  const stash = await createSyncedStash(createEntry(8), createEntry(8, { role: 'Border' }));
  await stash.syncEntries([createEntry(8)]);
  expect(stash.listItems()).toMatchObject([{ description: 'Squares' }]);
});

test('an update keeps the description that the user typed', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.commit(saveItem, { id: stash.itemId, description: 'Navy solid' });
  await stash.syncEntries([createEntry(16)]);
  expect(stash.listItems()).toMatchObject([{ description: 'Navy solid' }]);
});

test.each([
  ['keeps', 'Navy', 'Kona Navy'],
  ['replaces', 'Teal', 'Teal'],
])('an update %s a typed description when the source names %s', async (_, description, expected) => {
  const stash = await createSyncedStash(createEntry(8, { description: 'Navy' }));
  await stash.commit(saveItem, { id: stash.itemId, description: 'Kona Navy' });
  await stash.syncEntries([createEntry(8, { description })]);
  expect(stash.listItems()).toMatchObject([{ description: expected }]);
});

describe('an item of ⅝ yd that was saved in the editor', () => {
  async function getAmountAfterSyncs(editedValues, ...entries) {
    const stash = await createSyncedStash(createEntry(32));
    const item = stash.getItem(stash.itemId);
    const values = { ...createItemFormValues(item, IMPERIAL), ...editedValues };
    await stash.commit(saveItem, { id: item.id, ...convertValuesToItem(item, values, IMPERIAL) });
    for (const entry of entries) await stash.syncEntries([entry]);
    return formatItemAmount(stash.getItem(item.id), IMPERIAL);
  }

  test.each([
    ['is unchanged', [32], '1 yd'],
    ['shrinks', [8], '1 yd'],
    ['grows within it', [40], '1 yd'],
    ['outgrows it', [64], '1¼ yd'],
    ['outgrows it and shrinks again', [64, 32], '1 yd'],
  ])('lists at least a typed 1 yd when the need %s', async (_, counts, expected) => {
    const entries = counts.map(count => createEntry(count));
    expect(await getAmountAfterSyncs({ lengthIn: 36 }, ...entries)).toBe(expected);
  });

  test('adds the typed extra to its shortfall', async () => {
    const entry = createEntry(32, { stashFabricIds: ['dot', 'spot'] });
    expect(await getAmountAfterSyncs({ lengthIn: 36 }, entry)).toBe('⅝ yd');
  });

  test('follows its need when the amount was not edited', async () => {
    expect(await getAmountAfterSyncs({ description: 'Navy' }, createEntry(8))).toBe('¼ yd');
  });
});

test('a bought item is not listed again', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.commit(markItemBought, stash.itemId);
  await stash.syncEntries([createEntry(8)]);
  expect(stash.listItems()).toMatchObject([{ status: 'bought' }]);
});

test('a need that outgrows its purchase lists only the difference', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.commit(markItemBought, stash.itemId);
  await stash.syncEntries([createEntry(20)]);
  expect(stash.listItems()).toMatchObject([
    { status: 'to_buy', shortfall: { need: { pieces: [{ count: 12 }] } } },
  ]);
});

test('a fabric chosen on the list is re-checked against the new need', async () => {
  const stash = await createSyncedStash(createEntry(8));
  await stash.commit(reserveFabric, stash.itemId, 'dot');
  await stash.syncEntries([createEntry(16, { stashFabricIds: [] })]);
  expect(stash.listItems()).toMatchObject([
    { coveredByStashId: 'dot', shortfall: { need: { pieces: [{ count: 4 }] } } },
  ]);
});

test('a source can move a fabric from one role to another', async () => {
  const stash = await createSyncedStash(
    createEntry(12),
    createEntry(12, { role: 'Border', stashFabricIds: ['dot'] }),
  );
  await stash.syncEntries([
    createEntry(12, { stashFabricIds: ['dot'] }),
    createEntry(12, { role: 'Border' }),
  ]);
  expect(stash.listItems().map(item => item.status)).toEqual(['covered', 'to_buy']);
});

test('two sources in one write do not share a fabric', async () => {
  const stash = await createSyncedStash();
  const entries = [createEntry(12, { stashFabricIds: ['dot'] })];
  await stash.runTransaction(transaction => {
    const changes = syncSourceItems(transaction, { source: SOURCE, entries });
    return [
      ...changes,
      ...syncSourceItems(applyPendingChanges(transaction, changes), { source: OTHER_SOURCE, entries }),
    ];
  });
  expect(stash.listItems().map(item => item.status)).toEqual(['covered', 'to_buy']);
});

test('a preview gives a fabric to the first entry that asks for it', async () => {
  const entries = ['Light', 'Dark'].map(role => createEntry(12, { role, stashFabricIds: ['dot'] }));
  expect(previewCoverage(await createSyncedStash(), { source: SOURCE, entries })).toMatchObject([
    { status: 'covered', allocations: [{ fabric: { id: 'dot' } }] },
    { status: 'to_buy', allocations: [] },
  ]);
});

test('a preview counts the reservations of its own source as free', async () => {
  const entry = createEntry(12, { stashFabricIds: ['dot'] });
  expect(previewCoverage(await createSyncedStash(entry), { source: SOURCE, entries: [entry] })).toMatchObject(
    [{ status: 'covered' }],
  );
});
