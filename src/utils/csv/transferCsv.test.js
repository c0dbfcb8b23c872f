import { zipSync } from 'fflate';
import { addFabrics, launchApp } from '../../../test/support/backupApp.js';
import { MAX_CSV_BYTES } from '../../constants/transferLimits.js';
import { exportStashCsv, pickStashCsv } from './transferCsv.js';

const TEXT = 'Name,Color,Amount\nCrème,white,FQ';

async function pickBytes(bytes) {
  const { services } = await launchApp();
  services.sharing.controls.fileToPick = { name: 'stash.csv', bytes };
  return pickStashCsv(services);
}

test('reads UTF-8', async () => {
  expect((await pickBytes(Buffer.from(TEXT))).table.rows[0].cells[0]).toBe('Crème');
});

test.each([
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Name,Color', 'utf16le')],
  ['a workbook', zipSync({ 'xl/workbook.xml': new Uint8Array(9) })],
])('refuses %s and says how to save the file', async (_, bytes) => {
  await expect(pickBytes(bytes)).rejects.toThrow('choose Save As, then “CSV UTF-8”');
});

test('refuses an empty file', async () => {
  await expect(pickBytes(new Uint8Array(0))).rejects.toThrow('This file is empty');
});

test('refuses an oversized file', async () => {
  await expect(pickBytes(new Uint8Array(MAX_CSV_BYTES + 1))).rejects.toThrow('larger than 5 MB');
});

test('exports UTF-8 with a byte-order mark', async () => {
  const app = await launchApp();
  await addFabrics(app, { count: 1 });
  await exportStashCsv(app);
  expect([...app.services.sharing.controls.sharedItems[0].bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
