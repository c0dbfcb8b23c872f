import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { BABY_STARS, createTestStore } from '../../../test/support/createTestStore.js';
import { calculate } from '../calculators/index.js';
import { createProject, deleteProject, updateProject } from '../projects/projectChanges.js';
import { syncSourceItems } from '../shopping/syncSourceItems.js';

let storage;
let store;
beforeEach(async () => {
  storage = createMemoryStorage();
  store = await createTestStore(storage);
  await store.runTransaction(transaction => createProject(transaction, BABY_STARS));
});

const runProjectDeletion = () =>
  store.runTransaction(transaction => deleteProject(transaction, BABY_STARS.id));
const failNextCall = method => jest.spyOn(storage, method).mockRejectedValueOnce(new Error('disk full'));

test('reads back a saved record', async () => {
  expect((await createTestStore(storage)).getRecord('projects', BABY_STARS.id)).toMatchObject(BABY_STARS);
});

test('rejects an invalid record without writing', async () => {
  const entriesBefore = new Map(storage.entries);
  await expect(
    store.runTransaction(transaction => updateProject(transaction, BABY_STARS.id, { finishedWidthIn: 0 })),
  ).rejects.toThrow();
  expect(storage.entries).toEqual(entriesBefore);
});

test('runs each transaction on the result of the previous one', async () => {
  const incrementWidth = transaction =>
    updateProject(transaction, BABY_STARS.id, {
      finishedWidthIn: transaction.getRecord('projects', BABY_STARS.id).finishedWidthIn + 1,
    });
  await Promise.all([store.runTransaction(incrementWidth), store.runTransaction(incrementWidth)]);
  expect(store.getRecord('projects', BABY_STARS.id).finishedWidthIn).toBe(38);
});

describe('deleting a project', () => {
  test('removes its keys and those of its checklist', async () => {
    await runProjectDeletion();
    expect([...storage.entries.keys()]).toEqual(['formatVersion']);
  });

  test('unlinks its shopping items', async () => {
    const entries = calculate('backing').needs.map(need => ({ need }));
    await store.runTransaction(transaction =>
      syncSourceItems(transaction, {
        source: { type: 'calculation', id: 'a' },
        projectId: BABY_STARS.id,
        entries,
      }),
    );
    await runProjectDeletion();
    expect(store.listRecords('shoppingItems')).toMatchObject([{ projectId: null }]);
  });

  test('changes nothing when the write fails', async () => {
    failNextCall('setMany');
    await expect(runProjectDeletion()).rejects.toThrow('disk full');
    expect(store.listRecords('checklistItems')).toHaveLength(7);
    expect((await createTestStore(storage)).listRecords('checklistItems')).toHaveLength(7);
  });

  test('is complete when only the tombstone sweep fails', async () => {
    failNextCall('removeMany');
    await runProjectDeletion();
    expect((await createTestStore(storage)).listRecords('checklistItems')).toEqual([]);
  });

  test('can be undone after a failed sweep', async () => {
    failNextCall('removeMany');
    const { undoChanges } = await runProjectDeletion();
    await store.runTransaction(() => undoChanges);
    expect((await createTestStore(storage)).listRecords('checklistItems')).toHaveLength(7);
  });
});

describe('an unreadable record', () => {
  const CORRUPT_JSON = '{"version":1,"data":{"na';
  beforeEach(() => {
    storage.entries.set('projects:corrupt', CORRUPT_JSON);
  });

  test('is counted, and the other records load', async () => {
    const reloaded = await createTestStore(storage);
    expect(reloaded.state.getState().quarantinedCount).toBe(1);
    expect(reloaded.listRecords('projects')).toHaveLength(1);
  });

  test('survives a write to its key, even if the first copy failed', async () => {
    failNextCall('setMany');
    const reloaded = await createTestStore(storage);
    await reloaded.runTransaction(transaction =>
      createProject(transaction, { ...BABY_STARS, id: 'corrupt' }),
    );
    expect([...storage.entries.values()]).toContain(CORRUPT_JSON);
  });
});

test.each([
  ['formatVersion', '99'],
  ['projects:future', '{"version":99,"data":{}}'],
])('refuses to write when %s is from a newer format', async (key, json) => {
  storage.entries.set(key, json);
  const entriesBefore = new Map(storage.entries);
  const reloaded = await createTestStore(storage);
  await expect(reloaded.deleteAllRecords()).rejects.toThrow('newerFormat');
  expect(storage.entries).toEqual(entriesBefore);
});

test('loads on a retry after a failed read', async () => {
  failNextCall('getAllKeys');
  const reloaded = await createTestStore(storage);
  expect(reloaded.state.getState().status).toBe('unreadable');
  await reloaded.loadRecords();
  expect(reloaded.listRecords('projects')).toHaveLength(1);
});

test('deleting all records keeps the entitlement cache', async () => {
  storage.entries.set('entitlement', '{}');
  await store.deleteAllRecords();
  expect([...storage.entries.keys()].sort()).toEqual(['entitlement', 'formatVersion']);
});
