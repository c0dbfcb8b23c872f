import { createDuplicateIndex } from '../stash/index.js';
import { CsvError } from './CsvError.js';
import { parseFabricRow } from './parseFabricRow.js';
import { MissingUnitError } from './collectStatedSize.js';

const TOTALS_LABEL = /^(grand |sub ?)?totals?:?$/i;

function createRowClassifier(stashFabrics) {
  const stashIndex = createDuplicateIndex(stashFabrics);
  const fileIndex = createDuplicateIndex();
  const rowNumbersByFabric = new Map();

  return function classifyRow(fabric, rowNumber) {
    const sameName = stashIndex.findDuplicate({ name: fabric.name });
    if (sameName) return { status: 'owned', match: { name: sameName.name } };
    const match = stashIndex.findDuplicate(fabric) ?? fileIndex.findDuplicate(fabric);
    fileIndex.addFabric(fabric);
    rowNumbersByFabric.set(fabric, rowNumber);
    return match
      ? { status: 'similar', match: { name: match.name, rowNumber: rowNumbersByFabric.get(match) } }
      : { status: 'new' };
  };
}

/**
 * A sliced task that reads the rows of `table`, the result of `parseTable`. `options` is
 * `{ fabrics, projects, measure, bareLengthUnit? }`. Returns an array of `{ rowNumber, name, status, … }`:
 *   new      `fabric`
 *   owned    `fabric` and `match`, a stash fabric of the same name
 *   similar  `fabric` and `match`, any other duplicate; `match.rowNumber` is set when it is an earlier row
 *   invalid  `message`, and `needsUnit` when `bareLengthUnit` would settle it
 */
export function* previewImport(table, options) {
  const classifyRow = createRowClassifier(options.fabrics);
  const rows = [];
  for (const { rowNumber, cells } of table.rows) {
    try {
      const fabric = parseFabricRow(cells, table, options);
      rows.push({ rowNumber, name: fabric.name, fabric, ...classifyRow(fabric, rowNumber) });
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      if (TOTALS_LABEL.test(cells.find(Boolean))) continue;
      const name = cells[table.columns.name.index] ?? '';
      rows.push({
        rowNumber,
        name,
        status: 'invalid',
        message: error.message,
        needsUnit: error instanceof MissingUnitError,
      });
    }
    yield;
  }
  return rows;
}
