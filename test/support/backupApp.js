// Also runs on Hermes, so it uses no Node module.
import { createMemoryFiles } from '../../dev/standIns/memoryFiles.js';
import { createMemorySharing } from '../../dev/standIns/memorySharing.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { COLOR_FAMILIES } from '../../src/constants/fabrics.js';
import { exportBackup, openBackup, restoreBackup } from '../../src/utils/backup/index.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../../src/utils/photos/photoFiles.js';
import { putRecord } from '../../src/utils/storage/changes.js';
import { PORTABLE_COLLECTION_NAMES } from '../../src/utils/storage/recordFormat.js';
import { createRecordStore } from '../../src/utils/storage/recordStore.js';
import { sortAscending } from '../../src/utils/storage/sortRecords.js';
import { createTestClock, START_TIME } from './createTestStore.js';

/** Loads a record store, as a launch does. Services that are not given are new and empty. */
export async function launchApp({ storage = createMemoryStorage(), files = createMemoryFiles() } = {}) {
  const services = { storage, files, sharing: createMemorySharing(files), clock: createTestClock() };
  const recordStore = createRecordStore(services);
  await recordStore.loadRecords();
  return { services, recordStore };
}

export function createNumberedFabric(index, values) {
  const colorFamilies = Object.keys(COLOR_FAMILIES);
  return {
    id: `fabric-${index}`,
    createdAt: new Date(START_TIME + index * 1000).toISOString(),
    name: `Crème Dot 🧵 ${index}`,
    colorFamily: colorFamilies[index % colorFamilies.length],
    value: 'medium',
    designerLine: `Line ${index % 37}`,
    quantity: 1 + (index % 3),
    ...(index % 2 === 0
      ? { cutType: 'fat_quarter', widthIn: 22, lengthIn: 18 }
      : { cutType: 'yardage', widthIn: 42, lengthIn: 4.5 * (1 + (index % 24)) }),
    ...values,
  };
}

/** Adds the fabrics numbered from `firstIndex`. Each has one photo file unless `photoByteCount` is 0. */
export async function addFabrics({ services, recordStore }, { count, firstIndex = 0, photoByteCount = 64 }) {
  const changes = [];
  for (let index = firstIndex; index < firstIndex + count; index += 1) {
    const photoPath = photoByteCount > 0 ? `photo-${index}.jpg` : null;
    if (photoPath)
      await services.files.writeFile(getPhotoPath(photoPath), new Uint8Array(photoByteCount).fill(index + 1));
    changes.push(putRecord('fabrics', createNumberedFabric(index, { photoPath })));
  }
  await recordStore.runTransaction(() => changes);
}

/** Every portable record and photo of `app`, as plain data for comparing. */
export async function readAppData({ services: { files }, recordStore }) {
  const photos = {};
  for (const name of (await files.listFiles(PHOTO_DIRECTORY)).sort())
    photos[name] = (await files.readFile(getPhotoPath(name))).join();
  const records = Object.fromEntries(
    PORTABLE_COLLECTION_NAMES.map(name => [name, sortAscending(recordStore.listRecords(name), 'id')]),
  );
  return { records, photos };
}

export async function exportBackupBytes(app) {
  await exportBackup(app);
  return app.services.sharing.controls.sharedItems.pop().bytes;
}

export async function openBackupBytes({ services: { files } }, bytes) {
  return openBackup(files, { uri: await files.writeCacheFile('picked.zip', bytes), byteCount: bytes.length });
}

export async function restoreBackupBytes(app, bytes, monitor) {
  return restoreBackup(app, await openBackupBytes(app, bytes), monitor);
}
