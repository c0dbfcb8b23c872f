import { readFileSync } from 'node:fs';
import { createMemoryFiles } from '../../../dev/standIns/memoryFiles.js';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { launchApp, readAppData, restoreBackupBytes } from '../../../test/support/backupApp.js';
import { describeSchemas, getFixtureDirectory } from '../../../test/support/formatFixtures.js';
import { listReferencedPhotoNames } from '../photos/photoFiles.js';
import { COLLECTION_NAMES } from './collections.js';
import { FORMAT_VERSION } from './recordFormat.js';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

const readFixture = (version, name) => readFileSync(`${getFixtureDirectory(version)}/${name}`);
const readStoredEntries = version => JSON.parse(readFixture(version, 'storage.json'));
const launchWithStoredData = version =>
  launchApp({ storage: createMemoryStorage(readStoredEntries(version)) });

test('the schemas are those of the current format (see "Changing a schema" in docs/stored-data.md)', () => {
  expect(describeSchemas()).toEqual(JSON.parse(readFixture(FORMAT_VERSION, 'schemas.json')));
});

test('the current fixture has a record in every collection', async () => {
  const { recordStore } = await launchWithStoredData(FORMAT_VERSION);
  expect(COLLECTION_NAMES.filter(name => recordStore.countRecords(name) === 0)).toEqual([]);
});

describe.each(VERSIONS)('format %i', version => {
  const readStoredRecords = async () => (await readAppData(await launchWithStoredData(version))).records;

  test('every stored record opens', async () => {
    const { recordStore } = await launchWithStoredData(version);
    const keys = COLLECTION_NAMES.flatMap(name =>
      recordStore.listRecords(name).map(({ id }) => `${name}:${id}`),
    );
    expect(['formatVersion', ...keys].sort()).toEqual(Object.keys(readStoredEntries(version)).sort());
  });

  test('the snapshot recovers the stored records', async () => {
    const files = createMemoryFiles();
    await files.writeFile('snapshots/1.jsonl', readFixture(version, 'snapshot.jsonl'));
    expect((await readAppData(await launchApp({ files }))).records).toEqual(await readStoredRecords());
  });

  test('the backup restores the stored records with their photos', async () => {
    const app = await launchApp();
    await restoreBackupBytes(app, readFixture(version, 'backup.zip'));
    const { records, photos } = await readAppData(app);
    expect(records).toEqual(await readStoredRecords());
    expect(Object.keys(photos)).toEqual(listReferencedPhotoNames(app.recordStore).sort());
  });
});
