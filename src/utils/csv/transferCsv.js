import { strToU8 } from 'fflate';
import { MAX_CSV_BYTES, MAX_CSV_MEGABYTES } from '../../constants/transferLimits.js';
import { createExportName, discardCacheFile, saveCacheFile } from '../backup/exportFiles.js';
import { getSettings } from '../settings/settingsRecord.js';
import { CsvError } from './CsvError.js';
import { decodeCsv } from './decodeCsv.js';
import { formatStashCsv } from './formatStashCsv.js';
import { parseTable } from './parseTable.js';

/** Opens the save dialog for the stash as CSV. Resolves to whether it was saved. */
export async function exportStashCsv({ services, recordStore }) {
  const text = formatStashCsv(await recordStore.captureRecords(), getSettings(recordStore));
  const name = createExportName('stash', services.clock, 'csv');
  const uri = await services.files.writeCacheFile(name, strToU8(text));
  return saveCacheFile(services, { uri, name, mimeType: 'text/csv' });
}

/** Opens the file picker. Resolves to `{ name, table }`, or to null if the user cancels. A bad file rejects with a CsvError. */
export async function pickStashCsv({ files, sharing }) {
  const file = await sharing.pickFile({ maxByteCount: MAX_CSV_BYTES });
  if (!file) return null;
  try {
    if (file.byteCount > MAX_CSV_BYTES)
      throw new CsvError(`This file is larger than ${MAX_CSV_MEGABYTES} MB. Split it, and import each part.`);
    const text = file.byteCount === 0 ? '' : decodeCsv(await files.readUri(file.uri));
    return { name: file.name, table: parseTable(text) };
  } finally {
    await discardCacheFile(files, file.uri);
  }
}
