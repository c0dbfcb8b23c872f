import { z } from 'zod';
import { MAX_BACKUP_PHOTO_FILES, MAX_BACKUP_RECORDS } from '../../constants/transferLimits.js';
import { FORMAT_VERSION, PORTABLE_COLLECTION_NAMES } from '../storage/recordFormat.js';
import { photoNameSchema, timestampSchema } from '../storage/schemas/common.js';
import { BackupError } from './BackupError.js';

const APP_ID = 'piecewise';

export const MANIFEST_ENTRY = 'piecewise-backup.json';
export const RECORDS_PER_ENTRY = 200;
export const getRecordsEntry = (collection, batchIndex) => `records/${collection}-${batchIndex}.json`;
export const getPhotoEntry = photoName => `photos/${photoName}`;

const manifestSchema = z.object({
  app: z.literal(APP_ID),
  formatVersion: z.number().int().min(1),
  createdAt: timestampSchema,
  recordCounts: z.partialRecord(z.enum(PORTABLE_COLLECTION_NAMES), z.number().int().nonnegative()),
  photoNames: z.array(photoNameSchema),
});

/** Returns the validated manifest, or throws a BackupError. */
export function parseManifest(data) {
  // Checked first: a newer manifest need not match this schema.
  if (data?.formatVersion > FORMAT_VERSION)
    throw new BackupError(
      'newerFormat',
      `Backup format ${data.formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  const { data: manifest, error } = manifestSchema.safeParse(data);
  if (error) throw new BackupError('damaged', `Invalid manifest: ${error.message}`);
  const recordCount = Object.values(manifest.recordCounts).reduce((total, count) => total + count, 0);
  if (recordCount > MAX_BACKUP_RECORDS || manifest.photoNames.length > MAX_BACKUP_PHOTO_FILES)
    throw new BackupError('tooLarge', `${recordCount} records and ${manifest.photoNames.length} photo files`);
  return manifest;
}

/** Applies the reader's limits, so that no backup is written that could not be restored. */
export function createManifest({ createdAt, recordCounts, photoNames }) {
  return parseManifest({ app: APP_ID, formatVersion: FORMAT_VERSION, createdAt, recordCounts, photoNames });
}
