import { createSerialQueue } from '../async/createSerialQueue.js';
import { createId } from '../storage/changes.js';
import { COLLECTION_NAMES, COLLECTIONS } from '../storage/collections.js';
import { PhotoError } from './photoError.js';

// Photo files are immutable and uniquely named. Records hold their names.

export const PHOTO_DIRECTORY = 'photos';

export const getPhotoPath = name => `${PHOTO_DIRECTORY}/${name}`;

/**
 * Runs an async task while automatic cleanup is held back. A task that writes files under existing names and
 * then commits their records, as a restore does, must run inside it. It is not reentrant.
 */
export const runWithPhotoLock = createSerialQueue();

export function listPhotoNames(collection, record) {
  return (COLLECTIONS[collection].photoProperties ?? []).map(property => record[property]).filter(Boolean);
}

/** Returns each name once. `records` is anything with `listRecords`: the store or a transaction. */
export function listReferencedPhotoNames(records) {
  const names = COLLECTION_NAMES.filter(collection => COLLECTIONS[collection].photoProperties).flatMap(
    collection => records.listRecords(collection).flatMap(record => listPhotoNames(collection, record)),
  );
  return [...new Set(names)];
}

/** Never rejects: a file that cannot be deleted is left to the sweep at the next launch. */
export async function deletePhotos({ files }, names) {
  for (const name of names) {
    await files
      .deleteFile(getPhotoPath(name))
      .catch(error => console.warn(`Failed to delete photo ${name}`, error));
  }
}

/** Deletes those of `names` that no record refers to. Null names are ignored. */
export async function deleteUnreferencedPhotos(services, records, names) {
  if (names.length === 0) return;
  const referencedNames = new Set(listReferencedPhotoNames(records));
  await deletePhotos(
    services,
    names.filter(name => name && !referencedNames.has(name)),
  );
}

/** Calls `writeToPath(path)` for a new file, and resolves to its name. A failure leaves no partial file. */
export async function createPhotoFile(services, extension, writeToPath) {
  const name = `${createId()}.${extension}`;
  try {
    await writeToPath(getPhotoPath(name));
    return name;
  } catch (error) {
    await deletePhotos(services, [name]);
    throw new PhotoError('storage', error.message);
  }
}
