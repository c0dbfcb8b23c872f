import { strFromU8 } from 'fflate';
import { CsvError } from './CsvError.js';

const NOT_UTF8_MESSAGE =
  'This file is not saved as CSV UTF-8. In Excel, choose Save As, then “CSV UTF-8”. In Numbers, choose Export To, then CSV. In Google Sheets, choose Download, then CSV.';

/** Decodes strict UTF-8, or throws a CsvError. */
export function decodeCsv(bytes) {
  let text;
  try {
    // Hermes has no TextDecoder. decodeURIComponent rejects malformed UTF-8, which fflate would garble.
    text = decodeURIComponent(escape(strFromU8(bytes, true)));
  } catch {
    throw new CsvError(NOT_UTF8_MESSAGE);
  }
  // ASCII text in UTF-16 without a byte-order mark is well-formed UTF-8.
  if (text.includes('\0')) throw new CsvError(NOT_UTF8_MESSAGE);
  return text;
}
