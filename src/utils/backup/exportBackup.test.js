import { strFromU8, unzipSync } from 'fflate';
import {
  addFabrics,
  exportBackupBytes,
  launchApp,
  openBackupBytes,
} from '../../../test/support/backupApp.js';
import { MAX_BACKUP_ENTRY_BYTES } from '../../constants/transferLimits.js';
import { runWithPhotoLock } from '../photos/photoFiles.js';
import { createRecordStore } from '../storage/recordStore.js';
import { readBackupHistory } from './backupHistory.js';
import { exportBackup } from './exportBackup.js';

let app;
let files;
beforeEach(async () => {
  app = await launchApp();
  ({ files } = app.services);
  await addFabrics(app, { count: 2 });
});

const listCacheUris = () => files.listUris().filter(uri => uri.includes('cache'));

test('writes a standard ZIP file', async () => {
  expect(Object.keys(unzipSync(await exportBackupBytes(app)))).toEqual([
    'piecewise-backup.json',
    'records/fabrics-0.json',
    'photos/photo-0.jpg',
    'photos/photo-1.jpg',
  ]);
});

test('leaves out the entitlement cache and support requests', async () => {
  await app.services.storage.setItem('entitlement', '{"plan":"yearly"}');
  expect(strFromU8(await exportBackupBytes(app), true)).not.toMatch(/yearly|entitlement|supportRequests/);
});

test('waits for the deferred collections', async () => {
  const recordStore = createRecordStore(app.services);
  recordStore.loadRecords();
  const backup = await openBackupBytes(app, await exportBackupBytes({ ...app, recordStore }));
  expect(backup.listRecords('fabrics')).toHaveLength(2);
});

test('copies a photo instead of writing its bytes', async () => {
  await addFabrics(app, { count: 1, firstIndex: 2, photoByteCount: 50_000 });
  const append = jest.spyOn(files, 'appendToCacheFile');
  await exportBackup(app);
  expect(Math.max(...append.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(50_000);
});

test('reports progress after each entry', async () => {
  const onProgress = jest.fn();
  await exportBackup(app, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
});

test('counts a missing photo and saves the rest', async () => {
  await files.deleteFile('photos/photo-0.jpg');
  expect(await exportBackup(app)).toEqual({ isSaved: true, missingPhotoCount: 1 });
});

test('holds back a photo cleanup that starts midway', async () => {
  const cleanups = [];
  const onProgress = () => cleanups.push(runWithPhotoLock(() => files.deleteFile('photos/photo-1.jpg')));
  expect(await exportBackup(app, { onProgress })).toEqual({ isSaved: true, missingPhotoCount: 0 });
  await Promise.all(cleanups);
});

test('refuses an entry that a restore would refuse', async () => {
  await files.writeFile('photos/photo-0.jpg', new Uint8Array(MAX_BACKUP_ENTRY_BYTES + 1));
  await expect(exportBackup(app)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('records the time of a saved backup', async () => {
  await exportBackup(app);
  expect((await readBackupHistory(files)).lastBackupTime).toBe(app.services.clock.getTime());
});

test('records no time when the save dialog is cancelled', async () => {
  app.services.sharing.controls.cancelsSave = true;
  await exportBackup(app);
  expect((await readBackupHistory(files)).lastBackupTime).toBeNull();
});

test('leaves no cache file after saving', async () => {
  await exportBackup(app);
  expect(listCacheUris()).toEqual([]);
});

test('leaves no cache file after being aborted', async () => {
  await expect(exportBackup(app, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(listCacheUris()).toEqual([]);
});
