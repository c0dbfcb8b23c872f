import { strFromU8 } from 'fflate';
import { MAX_BACKUP_BYTES } from '../../constants/transferLimits.js';
import { getPhotoPath } from '../photos/photoFiles.js';
import { migrateRecord, PORTABLE_COLLECTION_NAMES } from '../storage/recordFormat.js';
import { BackupError } from './BackupError.js';
import {
  getPhotoEntry,
  getRecordsEntry,
  MANIFEST_ENTRY,
  parseManifest,
  RECORDS_PER_ENTRY,
} from './backupFormat.js';
import { runSteps } from './runSteps.js';
import { openZip } from './zipReader.js';

/** A backup that was unzipped and zipped again has its entries under one directory. */
function findEntryPrefix(entryNames) {
  const manifestName = entryNames.find(name => name.split('/').pop() === MANIFEST_ENTRY);
  if (!manifestName) throw new BackupError('notBackup', `Archive has no ${MANIFEST_ENTRY}`);
  return manifestName.slice(0, -MANIFEST_ENTRY.length);
}

/**
 * Verifies every record and photo of `file`, a `{ uri, byteCount }`, and writes nothing. `monitor` is the options
 * of `runSteps`. Resolves to `{ createdAt, photoNames, listRecords(collection), extractPhoto(name) }`, or rejects
 * with a BackupError when the file is at fault.
 */
export async function openBackup(files, file, monitor) {
  if (file.byteCount > MAX_BACKUP_BYTES)
    throw new BackupError('tooLarge', `File has ${file.byteCount} bytes`);
  const { entryNames, readEntry, extractEntry } = await openZip(files, file);
  const prefix = findEntryPrefix(entryNames);
  const verifyPhoto = photoName => readEntry(prefix + getPhotoEntry(photoName));

  async function readJson(entryName, convertValue) {
    const bytes = await readEntry(prefix + entryName);
    try {
      return convertValue(JSON.parse(strFromU8(bytes)));
    } catch (error) {
      throw error instanceof BackupError
        ? error
        : new BackupError('damaged', `Invalid ${entryName}: ${error.message}`);
    }
  }

  const { formatVersion, createdAt, recordCounts, photoNames } = await readJson(
    MANIFEST_ENTRY,
    parseManifest,
  );
  const recordsByCollection = Object.fromEntries(PORTABLE_COLLECTION_NAMES.map(name => [name, new Map()]));

  async function readBatch(collection, batchIndex) {
    const records = await readJson(getRecordsEntry(collection, batchIndex), batch =>
      batch.map(data => migrateRecord(collection, data, formatVersion)),
    );
    records.forEach(record => recordsByCollection[collection].set(record.id, record));
  }

  const recordSteps = Object.entries(recordCounts).flatMap(([collection, count]) =>
    Array.from(
      { length: Math.ceil(count / RECORDS_PER_ENTRY) },
      (_, batchIndex) => () => readBatch(collection, batchIndex),
    ),
  );
  await runSteps([...recordSteps, ...photoNames.map(photoName => () => verifyPhoto(photoName))], monitor);

  for (const [collection, expectedCount] of Object.entries(recordCounts)) {
    const { size } = recordsByCollection[collection];
    if (size !== expectedCount)
      throw new BackupError('damaged', `Expected ${expectedCount} ${collection}, found ${size}`);
  }
  return {
    createdAt,
    photoNames,
    extractPhoto: photoName => extractEntry(prefix + getPhotoEntry(photoName), getPhotoPath(photoName)),
    listRecords: collection => [...recordsByCollection[collection].values()],
  };
}
