import { createId } from './changes.js';
import {
  assertSupportedVersion,
  FORMAT_VERSION,
  migrateRecord,
  NewerFormatError,
  PORTABLE_COLLECTION_NAMES,
} from './recordFormat.js';
import { splitIntoBatches } from './splitIntoBatches.js';

const VERSION_KEY = 'formatVersion';
const QUARANTINE_PREFIX = 'quarantine:';
// SQLite before 3.32 (Android 11 and older) binds at most 999 variables in one statement.
const MAX_KEYS_PER_QUERY = 500;

const getStorageKey = (collection, id) => `${collection}:${id}`;
const serializeRecord = record => JSON.stringify({ version: FORMAT_VERSION, data: record });
const TOMBSTONE = serializeRecord(null);
const createQuarantineKey = origin => `${QUARANTINE_PREFIX}${origin}:${createId()}`;
const isPortableKey = key =>
  key.startsWith(QUARANTINE_PREFIX) || PORTABLE_COLLECTION_NAMES.includes(key.split(':')[0]);

/** Returns the record, or null for a tombstone. Throws when `json` is unreadable. */
function deserializeRecord(collection, key, json) {
  const { version, data } = JSON.parse(json);
  assertSupportedVersion(version);
  if (data === null) return null;
  const record = migrateRecord(collection, data, version);
  if (getStorageKey(collection, record.id) !== key)
    throw new Error(`Record id ${record.id} does not match key ${key}`);
  return record;
}

/** Returns undefined when `json` is unreadable. */
function readVersion(json) {
  try {
    return JSON.parse(json).version;
  } catch {
    return undefined;
  }
}

/**
 * Stores one record a key in `storage`, which has AsyncStorage's interface.
 * Calls must not overlap; the record store serializes them.
 */
export function createRepository(storage) {
  let storedKeys = [];
  let storedVersion = 0;
  const quarantineKeys = new Set();
  const tombstoneKeys = new Set();
  // Copies of unreadable values. They join every write until one succeeds, so no write can replace
  // an unreadable value that has no copy.
  let pendingEntries = {};

  function quarantineValue(key, json) {
    const quarantineKey = createQuarantineKey(key);
    Object.assign(pendingEntries, { [quarantineKey]: json, [key]: TOMBSTONE });
    quarantineKeys.add(quarantineKey);
  }

  async function removeKeys(keys) {
    for (const batch of splitIntoBatches([...keys], MAX_KEYS_PER_QUERY)) await storage.removeMany(batch);
    keys.clear();
  }

  async function sweepTombstones() {
    if (tombstoneKeys.size === 0) return;
    try {
      await removeKeys(tombstoneKeys);
    } catch {
      // A tombstone already reads as deleted, and the next write sweeps again.
    }
  }

  /** Writes all of `changes` in one atomic batch, or rejects having written none. */
  async function writeChanges(changes) {
    const entries = { ...pendingEntries };
    for (const { collection, id, record } of changes)
      entries[getStorageKey(collection, id)] = serializeRecord(record);
    if (Object.keys(entries).length > 0) {
      // Written only when it changes, so a storage that is emptied under the running app still needs recovery.
      if (storedVersion !== FORMAT_VERSION) entries[VERSION_KEY] = String(FORMAT_VERSION);
      await storage.setMany(entries);
      storedVersion = FORMAT_VERSION;
    }
    pendingEntries = {};
    for (const [key, json] of Object.entries(entries)) {
      if (json === TOMBSTONE) tombstoneKeys.add(key);
      else tombstoneKeys.delete(key);
    }
    await sweepTombstones();
  }

  return {
    writeChanges,

    /** Reads the key index. Rejects with NewerFormatError if a later release wrote the data. */
    async openStorage() {
      storedVersion = Number(await storage.getItem(VERSION_KEY));
      if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
      storedKeys = await storage.getAllKeys();
      pendingEntries = {};
      quarantineKeys.clear();
      storedKeys.filter(key => key.startsWith(QUARANTINE_PREFIX)).forEach(key => quarantineKeys.add(key));
    },

    /** The keys that `collection` had when the storage was opened. */
    listKeys: collection => storedKeys.filter(key => key.startsWith(`${collection}:`)),

    async readRecords(collection, keys) {
      const records = [];
      for (const [key, json] of Object.entries(await storage.getMany(keys))) {
        if (json === null) continue;
        try {
          const record = deserializeRecord(collection, key, json);
          if (record) records.push(record);
          else tombstoneKeys.add(key);
        } catch (error) {
          if (error instanceof NewerFormatError) throw error;
          quarantineValue(key, json);
        }
      }
      return records;
    },

    countQuarantined: () => quarantineKeys.size,

    async clearQuarantine() {
      await writeChanges([]);
      await removeKeys(quarantineKeys);
    },

    /** Whether the storage is new, or was emptied by the system. Deleting records leaves the version key. */
    needsRecovery: () => !storedKeys.includes(VERSION_KEY),

    /** Resolves to the `[key, value]` of every portable record of `listRecords` and every quarantined value. */
    async exportEntries(listRecords) {
      const entries = PORTABLE_COLLECTION_NAMES.flatMap(collection =>
        listRecords(collection).map(record => [
          getStorageKey(collection, record.id),
          serializeRecord(record),
        ]),
      );
      for (const key of quarantineKeys) {
        const json = pendingEntries[key] ?? (await storage.getItem(key));
        if (json !== null) entries.push([key, json]);
      }
      return entries;
    },

    /**
     * Writes the entries of a snapshot that the storage lacks in one atomic batch, with the damaged ones
     * quarantined. Reopen the storage afterwards. Rejects with NewerFormatError if a later release wrote it.
     */
    async importSnapshot({ entries, damagedLines }) {
      const newerVersion = entries
        .filter(([key]) => !key.startsWith(QUARANTINE_PREFIX))
        .map(([, json]) => readVersion(json))
        .find(version => version > FORMAT_VERSION);
      if (newerVersion) throw new NewerFormatError(newerVersion);
      const presentKeys = new Set(storedKeys);
      const missingEntries = entries.filter(([key]) => !presentKeys.has(key));
      await storage.setMany(
        Object.fromEntries([
          ...missingEntries.map(([key, json]) => [isPortableKey(key) ? key : createQuarantineKey(key), json]),
          ...damagedLines.map(line => [createQuarantineKey('snapshot'), line]),
          [VERSION_KEY, String(FORMAT_VERSION)],
        ]),
      );
    },
  };
}
