import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { addFabrics, launchApp, readAppData } from '../../../test/support/backupApp.js';
import { failEachWrite, injectWriteFailure } from '../../../test/support/injectWriteFailure.js';
import { deleteRecord, putRecord } from './changes.js';
import { createRecordStore } from './recordStore.js';

const SNAPSHOT_PATH = 'snapshots/1.jsonl';

async function launchWithSnapshot() {
  const launched = await launchApp();
  await addFabrics(launched, { count: 3 });
  await launched.recordStore.saveSnapshot();
  return launched;
}

let app;
let files;
beforeEach(async () => {
  app = await launchWithSnapshot();
  ({ files } = app.services);
});

const listFabricIds = ({ recordStore }) => recordStore.listRecords('fabrics').map(({ id }) => id);
const deleteFabrics = ids => app.recordStore.runTransaction(() => ids.map(id => deleteRecord('fabrics', id)));
const editSnapshot = async editText =>
  files.writeTextFile(SNAPSHOT_PATH, editText(await files.readTextFile(SNAPSHOT_PATH)));

test('recovers into a storage that holds only the entitlement cache', async () => {
  const recovered = await launchApp({ files, storage: createMemoryStorage({ entitlement: '{}' }) });
  expect(await readAppData(recovered)).toEqual(await readAppData(app));
});

test('recovers before the store reports ready', async () => {
  const store = createRecordStore({ ...app.services, storage: createMemoryStorage() });
  const counts = [];
  store.state.subscribe(({ status }) => status === 'ready' && counts.push(store.countRecords('fabrics')));
  await store.loadRecords();
  expect(counts[0]).toBe(3);
});

test('ignores the snapshot when the user has deleted every record', async () => {
  await deleteFabrics(listFabricIds(app));
  expect(listFabricIds(await launchApp(app.services))).toEqual([]);
});

test.each([
  [['fabric-1'], ['fabric-0', 'fabric-2']],
  [['fabric-0', 'fabric-1', 'fabric-2'], []],
])('does not recover %j, deleted before the last snapshot', async (deletedIds, expectedIds) => {
  await deleteFabrics(deletedIds);
  await app.recordStore.saveSnapshot();
  expect(listFabricIds(await launchApp({ files }))).toEqual(expectedIds);
});

test('writes nothing when no record has changed', async () => {
  await app.recordStore.saveSnapshot();
  expect(await files.listFiles('snapshots')).toEqual(['1.jsonl']);
});

test('catches up with changes from a launch that saved no snapshot', async () => {
  await deleteFabrics(['fabric-0']);
  await (await launchApp(app.services)).recordStore.saveSnapshot();
  expect(listFabricIds(await launchApp({ files }))).toEqual(['fabric-1', 'fabric-2']);
});

test('holds the old or the new records after a crash at each write', async () => {
  const outcomes = await failEachWrite(
    async () => {
      const { services, recordStore } = await launchWithSnapshot();
      await addFabrics({ services, recordStore }, { count: 1, firstIndex: 3 });
      return { services, runOperation: recordStore.saveSnapshot };
    },
    { isCrash: true },
  );
  const recoveredApps = await Promise.all(
    outcomes.map(({ services }) => launchApp({ files: services.files })),
  );
  expect(recoveredApps.map(recovered => listFabricIds(recovered).length)).toEqual([3, 4]);
});

test('keeps the snapshot through a failed recovery, and recovers on a retry', async () => {
  const services = { ...app.services, storage: createMemoryStorage() };
  injectWriteFailure(services, { writeIndex: 0 });
  const recovered = await launchApp(services);
  expect(recovered.recordStore.state.getState().status).toBe('unreadable');
  await recovered.recordStore.saveSnapshot();
  await recovered.recordStore.loadRecords();
  expect(listFabricIds(recovered)).toHaveLength(3);
});

test('quarantines a truncated line and recovers the others', async () => {
  await editSnapshot(text => text.slice(0, -20));
  const recovered = await launchApp({ files });
  expect(listFabricIds(recovered)).toEqual(['fabric-0', 'fabric-1']);
  expect(recovered.recordStore.state.getState().quarantinedCount).toBe(1);
});

test('keeps a quarantined value in the snapshot', async () => {
  app.services.storage.entries.set('projects:corrupt', '{"version":1,"da');
  await (await launchApp(app.services)).recordStore.saveSnapshot();
  const recovered = await launchApp({ files });
  expect([...recovered.services.storage.entries.values()]).toContain('{"version":1,"da');
});

describe('a snapshot from a newer format', () => {
  beforeEach(() => editSnapshot(text => text.replace(/version\\":\d+/g, 'version\\":999')));

  test('is refused', async () => {
    expect((await launchApp({ files })).recordStore.state.getState().status).toBe('newerFormat');
  });

  test('is not imported, so that a later release recovers all of it', async () => {
    expect(await (await launchApp({ files })).services.storage.getAllKeys()).toEqual([]);
  });
});

describe('when the storage is emptied while the app runs', () => {
  beforeEach(() => app.services.storage.entries.clear());

  const renameFirstFabric = () =>
    app.recordStore.runTransaction(({ getRecord }) => [
      putRecord('fabrics', { ...getRecord('fabrics', 'fabric-0'), name: 'Renamed' }),
    ]);

  test('the next snapshot still holds every record', async () => {
    await renameFirstFabric();
    await app.recordStore.saveSnapshot();
    expect(await readAppData(await launchApp({ files }))).toEqual(await readAppData(app));
  });

  test('the next launch recovers the snapshot and keeps a later change', async () => {
    await renameFirstFabric();
    expect(await readAppData(await launchApp(app.services))).toEqual(await readAppData(app));
  });
});
