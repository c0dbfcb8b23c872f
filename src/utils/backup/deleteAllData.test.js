import {
  addFabrics,
  exportBackupBytes,
  launchApp,
  readAppData,
  restoreBackupBytes,
} from '../../../test/support/backupApp.js';
import { failEachWrite } from '../../../test/support/injectWriteFailure.js';
import { deleteAllData } from './deleteAllData.js';

/** Has photos, a snapshot, a backup date, an undo copy and a cache file. */
async function launchUsedApp() {
  const app = await launchApp();
  await addFabrics(app, { count: 2 });
  await restoreBackupBytes(app, await exportBackupBytes(app));
  await app.recordStore.saveSnapshot();
  return app;
}

async function crashAtEachWrite() {
  const outcomes = await failEachWrite(
    async () => {
      const app = await launchUsedApp();
      return { services: app.services, runOperation: () => deleteAllData(app) };
    },
    { isCrash: true },
  );
  expect(outcomes.length).toBeGreaterThan(3);
  return Promise.all(outcomes.map(({ services }) => launchApp(services)));
}

const countFabrics = app => app.recordStore.countRecords('fabrics');

test('leaves no file and no record', async () => {
  const app = await launchUsedApp();
  await deleteAllData(app);
  await app.recordStore.saveSnapshot();
  expect(app.services.files.listUris()).toEqual([]);
  expect(await app.services.storage.getAllKeys()).toEqual(['formatVersion']);
});

test('removes a snapshot that was still being written', async () => {
  const app = await launchUsedApp();
  await addFabrics(app, { count: 1, firstIndex: 2 });
  await Promise.all([app.recordStore.saveSnapshot(), deleteAllData(app)]);
  expect(app.services.files.listUris()).toEqual([]);
});

test('a crash never leaves a record without its photo', async () => {
  for (const app of await crashAtEachWrite())
    expect(Object.keys((await readAppData(app)).photos).length).toBeGreaterThanOrEqual(countFabrics(app));
});

test('a crash never leaves a snapshot of deleted records', async () => {
  for (const app of await crashAtEachWrite())
    expect(countFabrics(await launchApp({ files: app.services.files }))).toBeLessThanOrEqual(
      countFabrics(app),
    );
});
