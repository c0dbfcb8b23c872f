import { COLLECTION_NAMES, COLLECTIONS } from './collections.js';

/** Entry n is `(collection, data) => data`, and upgrades a record from format n + 1 to n + 2. */
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** What backups and snapshots hold. A queued support request copied to another phone would be sent twice. */
export const PORTABLE_COLLECTION_NAMES = COLLECTION_NAMES.filter(name => name !== 'supportRequests');

export class NewerFormatError extends Error {
  constructor(version) {
    super(`Format version ${version} is newer than the supported version ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

export function assertSupportedVersion(version) {
  if (!Number.isInteger(version) || version < 1) throw new TypeError(`Invalid format version ${version}`);
  if (version > FORMAT_VERSION) throw new NewerFormatError(version);
}

/** Returns `record` with defaults applied, or throws a ZodError. */
export function validateRecord(collection, record) {
  return COLLECTIONS[collection].schema.parse(record);
}

/** Migrates `data` from format `version` to the current format, and validates it. */
export function migrateRecord(collection, data, version) {
  const migrated = MIGRATIONS.slice(version - 1).reduce(
    (current, migrate) => migrate(collection, current),
    data,
  );
  return validateRecord(collection, migrated);
}
