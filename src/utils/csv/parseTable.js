import Papa from 'papaparse';
import { MAX_CSV_ROWS, MAX_CSV_ROWS_LABEL } from '../../constants/transferLimits.js';
import { CsvError } from './CsvError.js';
import { listIgnoredHeadings, matchColumns } from './matchColumns.js';
import { parseUnit } from './parseWords.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const HEADER_SEARCH_CHARACTERS = 50_000;
const MAX_COLUMN_COUNT = 200;

/** Returns the `{ delimiter, rowIndex }` that yields the most known headings, or null. */
function findHeader(text) {
  let best = { columnCount: 1 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_CHARACTERS), { delimiter, newline: '\n' });
    data.slice(0, HEADER_SEARCH_ROWS).forEach((cells, rowIndex) => {
      if (cells.length <= best.columnCount) return;
      const columnCount = Object.keys(matchColumns(cells.slice(0, MAX_COLUMN_COUNT))).length;
      if (columnCount > best.columnCount) best = { delimiter, rowIndex, columnCount };
    });
  }
  return best.delimiter ? best : null;
}

/** A space before an opening quote would make the quotes part of the cell. */
function removeSpaceBeforeQuotes(text, delimiter) {
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")(?= *(?:$|[${delimiter}\\n]))`,
    'g',
  );
  return text.includes(`${delimiter} "`) ? text.replace(quotedCell, '$1$2') : text;
}

/** Whether `cells` hold only the units of the columns, as a row under the headings may. */
function isUnitsRow(cells) {
  const labels = cells.map(cell => cell.replace(/[\s()[\]]/g, ''));
  return (
    labels.some(parseUnit) && labels.every(label => /^(pcs|pieces|-)?$/i.test(label) || parseUnit(label))
  );
}

/**
 * Splits CSV text into `{ columns, columnCount, ignoredHeadings, rows: [{ rowNumber, cells }] }`, or throws a CsvError.
 * Row numbers are a spreadsheet's. Blank rows, rows above the header and repeats of the header are left out.
 */
export function parseTable(rawText) {
  const text = rawText
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .trimEnd();
  if (text === '') throw new CsvError('This file is empty.');
  const header = findHeader(text);
  if (!header)
    throw new CsvError(
      'No row of headings was found. Put one above your fabrics, such as Name, Color, Amount.',
    );

  const { delimiter, rowIndex } = header;
  const { data, errors } = Papa.parse(removeSpaceBeforeQuotes(text, delimiter), { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new CsvError(
      `Row ${errors[0].row + 1} has a quotation mark that is not closed or is out of place. Open the file in a spreadsheet and save it again.`,
    );
  }

  const units = isUnitsRow(data[rowIndex + 1] ?? []) ? data[rowIndex + 1] : null;
  const headings = data[rowIndex]
    .slice(0, MAX_COLUMN_COUNT)
    .map((heading, index) => `${heading} ${units?.[index] ?? ''}`.trim());
  const rows = [];
  for (let index = rowIndex + (units ? 2 : 1); index < data.length; index += 1) {
    const cells = data[index].map(cell => cell.trim());
    if (cells.every((cell, cellIndex) => cell === '' || cell === headings[cellIndex])) continue;
    rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_CSV_ROWS)
      throw new CsvError(
        `This file has more than ${MAX_CSV_ROWS_LABEL} rows. Split it, and import each part.`,
      );
  }
  if (rows.length === 0) throw new CsvError('This file has headings but no fabrics under them.');

  const columns = matchColumns(headings, rows);
  if (!columns.name) throw new CsvError(`The headings in row ${rowIndex + 1} need a column called Name.`);
  // A template's unused rows hold row numbers, unticked checkboxes or formulas that give 0 or a dash.
  const indexes = Object.values(columns).map(({ index }) => index);
  const isUsed = ({ cells }) =>
    cells[columns.name.index] || indexes.some(index => /[^0.,-]/.test(cells[index] ?? ''));
  return {
    columns,
    columnCount: headings.length,
    ignoredHeadings: listIgnoredHeadings(headings, columns, rows),
    rows: rows.filter(isUsed),
  };
}
