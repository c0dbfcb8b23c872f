import { createPhotoApp } from '../../../test/support/photoApp.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { createRecordStore } from '../storage/recordStore.js';
import { startPhotoCleanup, UNDO_WINDOW_MS } from './photoCleanup.js';
import { getPhotoPath, PHOTO_DIRECTORY, runWithPhotoLock } from './photoFiles.js';

const createdAt = '2027-01-08T12:00:00.000Z';
const CHECK = {
  id: 'check',
  createdAt,
  originalPath: 'color.jpg',
  grayscalePath: 'gray.jpg',
  spreadScore: 9,
  verdict: 'blends',
};
const FABRIC = {
  id: 'fabric',
  createdAt,
  name: 'Blue Dot',
  photoPath: 'fabric.jpg',
  colorFamily: 'blue',
  value: 'medium',
  cutType: 'scrap',
  widthIn: 5,
  lengthIn: 5,
  quantity: 1,
};
const ALL_NAMES = ['color.jpg', 'gray.jpg', 'fabric.jpg', 'orphan.jpg'];

let services;
let store;

const commit = (...changes) => store.runTransaction(() => changes);
const writePhoto = name => services.files.writeFile(getPhotoPath(name), Uint8Array.of(1));

async function listNamesAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return services.files.listFiles(PHOTO_DIRECTORY);
}

async function relaunchApp() {
  store = createRecordStore(services);
  startPhotoCleanup(services, store);
  store.loadRecords();
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  ({ services, store } = await createPhotoApp());
  await commit(putRecord('valueChecks', CHECK), putRecord('fabrics', FABRIC));
  await Promise.all(ALL_NAMES.map(writePhoto));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('at launch', () => {
  test('only files that no record names are deleted', async () => {
    await relaunchApp();
    expect(await listNamesAfter(0)).toEqual(['color.jpg', 'gray.jpg', 'fabric.jpg']);
  });

  test('a file written while the records load is kept', async () => {
    await Promise.all([relaunchApp(), writePhoto('draft.jpg')]);
    expect(await listNamesAfter(0)).toContain('draft.jpg');
  });

  test('nothing is deleted while a record is quarantined', async () => {
    await services.storage.setMany({ 'fabrics:fabric': '{' });
    await relaunchApp();
    expect(await listNamesAfter(0)).toEqual(ALL_NAMES);
  });

  test('nothing is deleted when the data is from a newer version', async () => {
    await services.storage.setMany({ formatVersion: '999' });
    await relaunchApp();
    expect(await listNamesAfter(0)).toEqual(ALL_NAMES);
  });

  test('nothing is deleted when storage is empty', async () => {
    await services.storage.removeMany(await services.storage.getAllKeys());
    await relaunchApp();
    expect(await listNamesAfter(0)).toEqual(ALL_NAMES);
  });
});

describe('after a commit', () => {
  beforeEach(relaunchApp);

  test('a deleted value check’s files are deleted at once', async () => {
    await commit(deleteRecord('valueChecks', CHECK.id));
    expect(await listNamesAfter(0)).toEqual(['fabric.jpg']);
  });

  test('a fabric’s replaced photo is deleted after the undo window', async () => {
    await commit(putRecord('fabrics', { ...FABRIC, photoPath: 'new.jpg' }));
    expect(await listNamesAfter(UNDO_WINDOW_MS - 1)).toContain('fabric.jpg');
    expect(await listNamesAfter(1)).not.toContain('fabric.jpg');
  });

  test('an undone deletion keeps the photo', async () => {
    const { undoChanges } = await commit(deleteRecord('fabrics', FABRIC.id));
    await commit(...undoChanges);
    expect(await listNamesAfter(UNDO_WINDOW_MS)).toContain('fabric.jpg');
  });

  test('a photo that another fabric shares is kept', async () => {
    await commit(putRecord('fabrics', { ...FABRIC, id: 'remnant' }), deleteRecord('fabrics', FABRIC.id));
    expect(await listNamesAfter(UNDO_WINDOW_MS)).toContain('fabric.jpg');
  });

  test('a deletion that falls due during a restore waits for its records', async () => {
    await commit(deleteRecord('fabrics', FABRIC.id));
    await runWithPhotoLock(async () => {
      await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
      await commit(putRecord('fabrics', FABRIC));
    });
    expect(await listNamesAfter(0)).toContain('fabric.jpg');
  });
});
