// A snapshot is a copy of the records in Documents, which iCloud backs up; it skips the storage.
// Each line is one JSON `[key, value]`, so damage to a line costs one record.

const SNAPSHOT_DIRECTORY = 'snapshots';

const getSnapshotPath = sequenceNumber => `${SNAPSHOT_DIRECTORY}/${sequenceNumber}.jsonl`;

/** Newest first. */
async function listSequenceNumbers(files) {
  return (await files.listFiles(SNAPSHOT_DIRECTORY))
    .filter(name => /^\d+\.jsonl$/.test(name))
    .map(name => parseInt(name, 10))
    .sort((a, b) => b - a);
}

/** Returns `[key, value]`, or null when `line` is damaged. */
function parseLine(line) {
  try {
    const [key, value] = JSON.parse(line);
    return typeof key === 'string' && typeof value === 'string' ? [key, value] : null;
  } catch {
    return null;
  }
}

/** Resolves to the newest snapshot as `{ entries, damagedLines }`, or to null when there is none. */
export async function readSnapshot(files) {
  const [newest] = await listSequenceNumbers(files);
  if (newest === undefined) return null;
  const snapshot = { entries: [], damagedLines: [] };
  for (const line of (await files.readTextFile(getSnapshotPath(newest))).split('\n')) {
    const entry = parseLine(line);
    if (entry) snapshot.entries.push(entry);
    else snapshot.damagedLines.push(line);
  }
  return snapshot;
}

export const deleteSnapshots = files => files.deleteFile(SNAPSHOT_DIRECTORY);

/** `entries` is an array of `[key, value]`. Older snapshots are deleted only after the new one is written. */
export async function writeSnapshot(files, entries) {
  if (entries.length === 0) {
    await deleteSnapshots(files);
    return;
  }
  const olderNumbers = await listSequenceNumbers(files);
  const text = entries.map(entry => JSON.stringify(entry)).join('\n');
  await files.writeTextFile(getSnapshotPath((olderNumbers[0] ?? 0) + 1), text);
  for (const sequenceNumber of olderNumbers) await files.deleteFile(getSnapshotPath(sequenceNumber));
}
