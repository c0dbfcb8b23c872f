import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  addFabrics,
  exportBackupBytes,
  launchApp,
  openBackupBytes,
} from '../../../test/support/backupApp.js';
import { MAX_BACKUP_BYTES, MAX_BACKUP_RECORDS } from '../../constants/transferLimits.js';
import { getPhotoPath } from '../photos/photoFiles.js';
import { FORMAT_VERSION } from '../storage/recordFormat.js';
import { MANIFEST_ENTRY } from './backupFormat.js';
import { openBackup } from './openBackup.js';

const FABRICS_ENTRY = 'records/fabrics-0.json';

let app;
let backupBytes;
beforeAll(async () => {
  app = await launchApp();
  await addFabrics(app, { count: 2 });
  backupBytes = await exportBackupBytes(app);
});

async function readContents(bytes) {
  const target = await launchApp();
  const { listRecords, photoNames, extractPhoto } = await openBackupBytes(target, bytes);
  await Promise.all(photoNames.map(extractPhoto));
  const photos = await Promise.all(photoNames.map(getPhotoPath).map(target.services.files.readFile));
  return { fabrics: listRecords('fabrics'), photos };
}

function editJsonEntry(name, editValue) {
  const entries = unzipSync(backupBytes);
  return zipSync({
    ...entries,
    [name]: strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(entries[name]))))),
  });
}

const editManifest = values => editJsonEntry(MANIFEST_ENTRY, manifest => ({ ...manifest, ...values }));
const removeEntry = removedName =>
  zipSync(unzipSync(backupBytes, { filter: ({ name }) => name !== removedName }));

test.each([
  ['an empty file', 'notBackup', () => new Uint8Array(0)],
  ['a text file', 'notBackup', () => strToU8('Name,Color,Amount\nBlue Dot,blue,FQ\n')],
  ['another ZIP file', 'notBackup', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  [
    'a newer format',
    'newerFormat',
    () => editManifest({ formatVersion: FORMAT_VERSION + 1, recordCounts: [] }),
  ],
  ['too many records', 'tooLarge', () => editManifest({ recordCounts: { fabrics: MAX_BACKUP_RECORDS + 1 } })],
  ['a photo name with a directory', 'damaged', () => editManifest({ photoNames: ['../snapshots/1.jpg'] })],
  [
    'a collection that is not portable',
    'damaged',
    () => editManifest({ recordCounts: { supportRequests: 0 } }),
  ],
  ['a missing photo', 'damaged', () => removeEntry('photos/photo-1.jpg')],
  ['a missing record batch', 'damaged', () => removeEntry(FABRICS_ENTRY)],
  [
    'an invalid record',
    'damaged',
    () => editJsonEntry(FABRICS_ENTRY, ([a, b]) => [a, { ...b, quantity: 0 }]),
  ],
  ['a repeated id', 'damaged', () => editJsonEntry(FABRICS_ENTRY, ([a]) => [a, a])],
  [
    'an entry that inflates past the limit',
    'damaged',
    () =>
      zipSync(
        { ...unzipSync(backupBytes), 'photos/photo-0.jpg': new Uint8Array(17 * 2 ** 20) },
        { level: 1 },
      ),
  ],
])('rejects %s as %s', async (_, code, createBytes) => {
  await expect(openBackupBytes(app, createBytes())).rejects.toMatchObject({ code });
});

test('rejects an oversized file without reading it', async () => {
  await expect(openBackup({}, { uri: null, byteCount: MAX_BACKUP_BYTES + 1 })).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('rejects the file truncated at any length', async () => {
  for (let length = 0; length < backupBytes.length; length += 1) {
    const code = length < 22 ? 'notBackup' : 'damaged';
    await expect(openBackupBytes(app, backupBytes.subarray(0, length))).rejects.toMatchObject({ code });
  }
});

test('either rejects a corrupt byte or reads the same contents', async () => {
  const expected = await readContents(backupBytes);
  for (let offset = 0; offset < backupBytes.length; offset += 1) {
    const bytes = backupBytes.map((byte, index) => (index === offset ? byte ^ (1 << (offset % 8)) : byte));
    expect([expected, 'BackupError']).toContainEqual(await readContents(bytes).catch(error => error.name));
  }
});

test('rejects arbitrary bytes after an end-record signature with a BackupError', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 80 }),
      fc.uint8Array({ minLength: 18, max: 2 }),
      async (head, tail) => {
        const bytes = Uint8Array.of(...head, 0x50, 0x4b, 5, 6, ...tail);
        await expect(openBackupBytes(app, bytes)).rejects.toMatchObject({ name: 'BackupError' });
      },
    ),
  );
});

test('reads a backup that was unzipped and compressed again inside a directory', async () => {
  const bytes = zipSync({
    'My backup': unzipSync(backupBytes),
    [`__MACOSX/._${MANIFEST_ENTRY}`]: strToU8('x'),
  });
  expect(await readContents(bytes)).toEqual(await readContents(backupBytes));
});

test('reads photos that contain ZIP signatures', async () => {
  const signature = fc.constantFrom([3, 4], [1, 2], [5, 6], [7, 8]).map(type => [0x50, 0x4b, ...type]);
  const photo = fc
    .array(fc.oneof(signature, fc.array(fc.nat(255))))
    .map(parts => Uint8Array.from(parts.flat()));
  await fc.assert(
    fc.asyncProperty(photo, async photoBytes => {
      const source = await launchApp();
      await addFabrics(source, { count: 1 });
      await source.services.files.writeFile('photos/photo-0.jpg', photoBytes);
      expect((await readContents(await exportBackupBytes(source))).photos).toEqual([photoBytes]);
    }),
  );
});
