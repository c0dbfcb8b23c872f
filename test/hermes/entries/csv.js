import { strToU8 } from 'fflate';
import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { decodeCsv } from '../../../src/utils/csv/decodeCsv.js';
import { formatStashCsv } from '../../../src/utils/csv/formatStashCsv.js';
import { addFabrics, launchApp } from '../../support/backupApp.js';
import { previewCsv } from '../../support/previewCsv.js';

function importBytes(bytes) {
  try {
    return previewCsv(decodeCsv(bytes)).map(row => row.fabric ?? row.message);
  } catch (error) {
    return error.message;
  }
}

/** `files` holds an array of bytes for each file. */
export async function main({ files }) {
  const app = await launchApp();
  await addFabrics(app, { count: 24, photoByteCount: 0 });
  return {
    exported: app.recordStore.listRecords('fabrics'),
    reimported: importBytes(strToU8(formatStashCsv(app.recordStore, DEFAULT_SETTINGS))),
    imports: files.map(bytes => importBytes(Uint8Array.from(bytes))),
  };
}
