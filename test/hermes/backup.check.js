import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchApp, readAppData, restoreBackupBytes } from '../support/backupApp.js';
import { runOnHermes } from '../support/hermes.js';

const result = await runOnHermes('test/hermes/entries/backup.js');

test('a backup restores identically on Hermes', () => {
  assert.equal(result.restored.records.fabrics[0].name, 'Crème Dot 🧵 0');
  assert.deepEqual(result.restored, result.original);
});

test('an empty storage is recovered from its snapshot on Hermes', () => {
  assert.deepEqual(result.recovered, result.original);
});

test('a truncated backup is rejected on Hermes', () => {
  assert.equal(result.truncationCode, 'damaged');
});

test('a backup written on Hermes restores on Node', async () => {
  const app = await launchApp();
  await restoreBackupBytes(app, Uint8Array.from(result.archive));
  assert.deepEqual(await readAppData(app), result.original);
});
