import { createId } from './changes.js';
import { assertSupportedVersion, FORMAT_VERSION, migrateRecord, NewerFormatError } from './recordFormat.js';

const VERSION_KEY = 'formatVersion';
const QUARANTINE_PREFIX = 'quarantine:';

const getStorageKey = (collection, id) => `${collection}:${id}`;
const serializeRecord = record => JSON.stringify({ version: FORMAT_VERSION, data: record });
const TOMBSTONE = serializeRecord(null);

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

/**
 * Stores one record a key in `storage`, which has AsyncStorage's interface.
 * Calls must not overlap; the record store serializes them.
 */
export function createRepository(storage) {
  let storedKeys = [];
  const quarantineKeys = new Set();
  const tombstoneKeys = new Set();
  // Copies of unreadable values. They join every write until one succeeds, so no write can replace
  // an unreadable value that has no copy.
  let pendingEntries = {};

  function quarantineValue(key, json) {
    const quarantineKey = `${QUARANTINE_PREFIX}${key}:${createId()}`;
    Object.assign(pendingEntries, { [quarantineKey]: json, [key]: TOMBSTONE });
    quarantineKeys.add(quarantineKey);
  }

  async function sweepTombstones() {
    if (tombstoneKeys.size === 0) return;
    try {
      await storage.removeMany([...tombstoneKeys]);
      tombstoneKeys.clear();
    } catch {
      // A tombstone already reads as deleted, and the next write sweeps again.
    }
  }

  /** Writes all of `changes` in one atomic batch, or rejects having written none. */
  async function writeChanges(changes) {
    const entries = { ...pendingEntries };
    for (const { collection, id, record } of changes)
      entries[getStorageKey(collection, id)] = serializeRecord(record);
    if (Object.keys(entries).length > 0)
      await storage.setMany({ ...entries, [VERSION_KEY]: String(FORMAT_VERSION) });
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
      const version = Number(await storage.getItem(VERSION_KEY));
      if (version > FORMAT_VERSION) throw new NewerFormatError(version);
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
      await storage.removeMany([...quarantineKeys]);
      quarantineKeys.clear();
    },
  };
}
