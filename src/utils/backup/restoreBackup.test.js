import {
  addFabrics,
  createNumberedFabric,
  exportBackupBytes,
  launchApp,
  openBackupBytes,
  readAppData,
  restoreBackupBytes,
} from '../../../test/support/backupApp.js';
import { BABY_STARS } from '../../../test/support/createTestStore.js';
import { failEachWrite } from '../../../test/support/injectWriteFailure.js';
import { deleteUnreferencedPhotos, runWithPhotoLock } from '../photos/photoFiles.js';
import { createProject } from '../projects/projectChanges.js';
import { updateSettings } from '../settings/settingsRecord.js';
import { putRecord } from '../storage/changes.js';
import { readBackupHistory } from './backupHistory.js';
import { restoreBackup } from './restoreBackup.js';

let backupBytes;
let backupData;
beforeAll(async () => {
  const source = await launchApp();
  await source.recordStore.runTransaction(transaction => createProject(transaction, BABY_STARS));
  await addFabrics(source, { count: 3 });
  await addFabrics(source, { count: 250, firstIndex: 100, photoByteCount: 0 });
  backupBytes = await exportBackupBytes(source);
  backupData = await readAppData(source);
});

/** Has settings and two fabrics that the backup lacks, and an edited copy of one that it holds. */
async function launchFullApp() {
  const app = await launchApp();
  await addFabrics(app, { count: 3, firstIndex: 2 });
  await app.recordStore.runTransaction(transaction => [
    ...updateSettings(transaction, { units: 'metric' }),
    putRecord('fabrics', { ...transaction.getRecord('fabrics', 'fabric-2'), name: 'Renamed' }),
  ]);
  return app;
}

async function sweepPhotos({ services, recordStore }) {
  await deleteUnreferencedPhotos(services, recordStore, await services.files.listFiles('photos'));
}

async function readAfterRelaunch(services) {
  const app = await launchApp(services);
  await sweepPhotos(app);
  return readAppData(app);
}

test.each([
  ['an empty', launchApp],
  ['a full', launchFullApp],
])('restores identically into %s app', async (_, launchTarget) => {
  const app = await launchTarget();
  await restoreBackupBytes(app, backupBytes);
  expect(await readAfterRelaunch(app.services)).toEqual(backupData);
});

test('leaves the entitlement cache alone', async () => {
  const app = await launchApp();
  await app.services.storage.setItem('entitlement', 'cached');
  await restoreBackupBytes(app, backupBytes);
  expect(await app.services.storage.getItem('entitlement')).toBe('cached');
});

test('can be undone after the replaced photos were deleted', async () => {
  const app = await launchFullApp();
  const expected = await readAppData(app);
  await restoreBackupBytes(app, backupBytes);
  await sweepPhotos(app);
  const { undoCopies } = await readBackupHistory(app.services.files);
  await restoreBackupBytes(app, await app.services.files.readFile(undoCopies[0].path));
  expect(await readAfterRelaunch(app.services)).toEqual(expected);
});

test('keeps the first undo copy through a second restore', async () => {
  const app = await launchFullApp();
  await restoreBackupBytes(app, backupBytes);
  await restoreBackupBytes(app, backupBytes);
  expect((await readBackupHistory(app.services.files)).undoCopies).toHaveLength(2);
});

test.each([
  ['failure', false],
  ['crash', true],
])('is whole or absent after a %s at each write', async (_, isCrash) => {
  const dataBefore = await readAppData(await launchFullApp());
  const outcomes = await failEachWrite(
    async () => {
      const app = await launchFullApp();
      const backup = await openBackupBytes(app, backupBytes);
      return { services: app.services, runOperation: () => restoreBackup(app, backup) };
    },
    { isCrash },
  );

  expect(new Set(outcomes.map(({ isResolved }) => isResolved))).toEqual(new Set([false, true]));
  for (const { services, isResolved } of outcomes)
    expect(await readAfterRelaunch(services)).toEqual(isResolved ? backupData : dataBefore);
});

test('leaves no file behind when it is aborted during the photos', async () => {
  const app = await launchFullApp();
  const backup = await openBackupBytes(app, backupBytes);
  const urisBefore = app.services.files.listUris();
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.5 && controller.abort();
  await expect(restoreBackup(app, backup, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(app.services.files.listUris()).toEqual(urisBefore);
});

test('holds back a photo cleanup that starts midway', async () => {
  const app = await launchApp();
  const sweeps = [];
  await restoreBackupBytes(app, backupBytes, {
    onProgress: () => sweeps.push(runWithPhotoLock(() => sweepPhotos(app))),
  });
  await Promise.all(sweeps);
  expect(await readAppData(app)).toEqual(backupData);
});

test('keeps a record that is saved midway', async () => {
  const app = await launchApp();
  const fabric = createNumberedFabric(9000);
  let save;
  const onProgress = () => (save ??= app.recordStore.runTransaction(() => [putRecord('fabrics', fabric)]));
  await restoreBackupBytes(app, backupBytes, { onProgress });
  await save;
  expect(app.recordStore.getRecord('fabrics', fabric.id)).toMatchObject(fabric);
});

test('never reads more than one photo at a time', async () => {
  const source = await launchApp();
  await addFabrics(source, { count: 20, photoByteCount: 100_000 });
  const app = await launchApp();
  const readUri = jest.spyOn(app.services.files, 'readUri');
  await restoreBackupBytes(app, await exportBackupBytes(source));
  expect(Math.max(...readUri.mock.calls.map(([, range]) => range.length))).toBe(100_000);
});
