import { strToU8 } from 'fflate';
import { getPhotoPath, listReferencedPhotoNames, PHOTO_DIRECTORY } from '../photos/photoFiles.js';
import { PORTABLE_COLLECTION_NAMES } from '../storage/recordFormat.js';
import { splitIntoBatches } from '../storage/splitIntoBatches.js';
import {
  createManifest,
  getPhotoEntry,
  getRecordsEntry,
  MANIFEST_ENTRY,
  RECORDS_PER_ENTRY,
} from './backupFormat.js';
import { createExportName, discardCacheFile } from './exportFiles.js';
import { runSteps } from './runSteps.js';
import { createZipWriter } from './zipWriter.js';

/**
 * Writes `records` (anything with `listRecords`, unchanging meanwhile) and their photos to a cache file.
 * The caller holds the photo lock. `monitor` is the options of `runSteps`. Resolves to `{ uri, name, missingPhotoCount }`.
 */
export async function writeBackup({ files, clock }, records, monitor) {
  const storedNames = new Set(await files.listFiles(PHOTO_DIRECTORY));
  const referencedNames = listReferencedPhotoNames(records);
  const manifest = createManifest({
    createdAt: new Date(clock.getTime()).toISOString(),
    recordCounts: Object.fromEntries(
      PORTABLE_COLLECTION_NAMES.map(collection => [collection, records.listRecords(collection).length]),
    ),
    photoNames: referencedNames.filter(photoName => storedNames.has(photoName)),
  });

  const name = createExportName('backup', clock, 'zip');
  const uri = await files.writeCacheFile(name, new Uint8Array(0));
  const { addEntry, addDocument, finishArchive } = createZipWriter(files, uri);
  const addJson = (entryName, value) => addEntry(entryName, strToU8(JSON.stringify(value)));
  const addPhoto = photoName => addDocument(getPhotoEntry(photoName), getPhotoPath(photoName));
  const steps = [
    () => addJson(MANIFEST_ENTRY, manifest),
    ...PORTABLE_COLLECTION_NAMES.flatMap(collection =>
      splitIntoBatches(records.listRecords(collection), RECORDS_PER_ENTRY).map(
        (batch, batchIndex) => () => addJson(getRecordsEntry(collection, batchIndex), batch),
      ),
    ),
    ...manifest.photoNames.map(photoName => () => addPhoto(photoName)),
    finishArchive,
  ];

  try {
    await runSteps(steps, monitor);
  } catch (error) {
    await discardCacheFile(files, uri);
    throw error;
  }
  return { uri, name, missingPhotoCount: referencedNames.length - manifest.photoNames.length };
}
