import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../async/createSerialQueue.js';
import { yieldToEventLoop } from '../async/timing.js';
import { deleteRecord } from './changes.js';
import { COLLECTION_NAMES, COLLECTIONS } from './collections.js';
import { NewerFormatError, validateRecord } from './recordFormat.js';
import { createRepository } from './repository.js';
import { deleteSnapshots, readSnapshot, writeSnapshot } from './snapshotFiles.js';
import { splitIntoBatches } from './splitIntoBatches.js';

const READ_BATCH_SIZE = 200;

/**
 * Holds every record in memory and writes through to `storage`. Memory changes only after a write succeeds.
 * `files` holds the snapshot that an empty storage is recovered from; without it, no snapshot is kept.
 *
 * `state` is a zustand store of:
 *   status            'loading' | 'ready' | 'newerFormat' | 'unreadable'
 *   isFullyLoaded     false until the deferred collections are in memory
 *   quarantinedCount  unreadable records that were set aside
 *   revision          incremented by each commit
 */
export function createRecordStore({ storage, clock, files }) {
  const repository = createRepository(storage);
  const enqueueTask = createSerialQueue();
  const state = createStore(() => ({
    status: 'loading',
    isFullyLoaded: false,
    quarantinedCount: 0,
    revision: 0,
  }));
  const recordsByCollection = Object.fromEntries(COLLECTION_NAMES.map(name => [name, new Map()]));
  const listCache = new Map();
  const commitListeners = new Set();
  let snapshotRevision = null;

  const getRecord = (collection, id) => recordsByCollection[collection].get(id) ?? null;

  /** Returns the same array until the collection changes. The order is unspecified; do not mutate it. */
  function listRecords(collection) {
    if (!listCache.has(collection)) listCache.set(collection, [...recordsByCollection[collection].values()]);
    return listCache.get(collection);
  }

  async function loadCollection(collection) {
    const records = new Map();
    for (const keys of splitIntoBatches(repository.listKeys(collection), READ_BATCH_SIZE)) {
      if (COLLECTIONS[collection].isDeferred) await yieldToEventLoop();
      const batch = await repository.readRecords(collection, keys);
      batch.forEach(record => records.set(record.id, record));
    }
    recordsByCollection[collection] = records;
    listCache.delete(collection);
  }

  async function recoverFromSnapshot() {
    const snapshot = await readSnapshot(files);
    if (!snapshot) return;
    await repository.importSnapshot(snapshot);
    await repository.openStorage();
  }

  async function loadRecords() {
    state.setState({ status: 'loading' });
    try {
      await repository.openStorage();
      if (files && repository.needsRecovery()) await recoverFromSnapshot();
      await Promise.all(COLLECTION_NAMES.filter(name => !COLLECTIONS[name].isDeferred).map(loadCollection));
      state.setState({ status: 'ready' });
      await Promise.all(COLLECTION_NAMES.filter(name => COLLECTIONS[name].isDeferred).map(loadCollection));
    } catch (error) {
      state.setState({ status: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
      return;
    }
    state.setState({ isFullyLoaded: true, quarantinedCount: repository.countQuarantined() });
    // Persists quarantine copies. After a failure they stay pending and join the next write.
    await repository.writeChanges([]).catch(() => {});
  }

  function applyChanges(changes) {
    for (const { collection, id, record } of changes) {
      if (record) recordsByCollection[collection].set(id, record);
      else recordsByCollection[collection].delete(id);
      listCache.delete(collection);
    }
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function assertReady() {
    const { status } = state.getState();
    if (status !== 'ready') throw new Error(`Record store status is "${status}", expected "ready"`);
  }

  async function commitTransaction(buildChanges) {
    assertReady();
    const transaction = { getRecord, listRecords, now: new Date(clock.getTime()).toISOString() };
    const changes = buildChanges(transaction).map(change => ({
      ...change,
      record: change.record && validateRecord(change.collection, change.record),
    }));
    const undoChanges = changes.map(({ collection, id }) => ({
      collection,
      id,
      record: getRecord(collection, id),
    }));
    const commit = { changes, undoChanges };
    if (changes.length === 0) return commit;

    await repository.writeChanges(changes);
    applyChanges(changes);
    commitListeners.forEach(listener => listener(commit));
    return commit;
  }

  async function saveSnapshot() {
    const { status, revision } = state.getState();
    if (!files || status !== 'ready' || revision === snapshotRevision) return;
    await writeSnapshot(files, await repository.exportEntries(listRecords));
    snapshotRevision = revision;
  }

  function captureRecords() {
    assertReady();
    const lists = Object.fromEntries(COLLECTION_NAMES.map(name => [name, listRecords(name)]));
    return { listRecords: collection => lists[collection] };
  }

  async function deleteAllRecords() {
    assertReady();
    // The snapshot goes first, so that an interruption cannot leave one that brings the records back.
    snapshotRevision = null;
    if (files) await deleteSnapshots(files);
    await commitTransaction(() =>
      COLLECTION_NAMES.flatMap(name => listRecords(name).map(({ id }) => deleteRecord(name, id))),
    );
    await repository.clearQuarantine();
    state.setState({ quarantinedCount: 0 });
  }

  return {
    state,
    getRecord,
    listRecords,

    /** Also counts a deferred collection that has not loaded yet. */
    countRecords: collection =>
      state.getState().isFullyLoaded
        ? recordsByCollection[collection].size
        : repository.listKeys(collection).length,

    loadRecords: () => enqueueTask(loadRecords),
    deleteAllRecords: () => enqueueTask(deleteAllRecords),

    /** Does nothing when no commit has followed the last snapshot of this launch. */
    saveSnapshot: () => enqueueTask(saveSnapshot),

    /** Waits for the deferred collections. Resolves to a `{ listRecords }` that later commits do not change. */
    captureRecords: () => enqueueTask(captureRecords),

    /** Awaits `task(commitTransaction)`. Other transactions wait for it, so the records change only through it. */
    runExclusive: task => enqueueTask(() => task(commitTransaction)),

    /**
     * Calls `buildChanges({ getRecord, listRecords, now })` once loading and all earlier transactions have
     * finished, and commits the changes it returns atomically. Resolves to `{ changes, undoChanges }`.
     */
    runTransaction: buildChanges => enqueueTask(() => commitTransaction(buildChanges)),

    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },
  };
}
