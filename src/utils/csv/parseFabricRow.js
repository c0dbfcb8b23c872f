import { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../../constants/fabrics.js';
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { unescapeCell } from './cellEscaping.js';
import { CsvError } from './CsvError.js';
import { parseFabricSize } from './parseFabricSize.js';
import { createCellError } from './parseNumbers.js';
import { parseColor, parseValue } from './parseWords.js';

export const PROJECT_SEPARATOR = '\n';

const FREE_TEXT_FIELDS = ['name', 'fiber', 'designerLine', 'notes', 'projects'];
const PLACEHOLDER = /^([-–—?]+|#?n\/?a|none|null|unknown)$/i;
const TIMESTAMP = /^([12]\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::[\d.]+)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d))?)?$/i;
// Date.parse would read February 31 as March 3.
const daySchema = z.iso.date();
// Escaping at most doubles the length of the longest field.
const MAX_CELL_LENGTH = 2 * MAX_NOTES_LENGTH;

/** Rewrites full-width characters in ASCII, and scientific notation as a decimal. */
function normalizeCell(text) {
  if (/^\d([.,]\d+)?e[+-]\d{1,2}$/i.test(text)) return String(Number(text.replace(',', '.')));
  return text.replace(/[！-～]/g, character => character.normalize('NFKC'));
}

/** Returns `{ [field]: { heading, text, unit } }` for the cells that are filled in. */
function readCells(cellTexts, columns) {
  const cells = {};
  for (const field in columns) {
    const { index, heading, unit } = columns[field];
    const text = cellTexts[index];
    const isFreeText = FREE_TEXT_FIELDS.includes(field);
    if (!text || (!isFreeText && PLACEHOLDER.test(text))) continue;
    if (text.length > MAX_CELL_LENGTH) throw createCellError({ heading, text }, 'This is too long');
    cells[field] = { heading, unit, text: isFreeText ? unescapeCell(text) : normalizeCell(text) };
  }
  return cells;
}

function readText(cell, maxLength) {
  if (cell && cell.text.length > maxLength)
    throw createCellError(cell, `Use ${maxLength} characters or fewer`);
  return cell?.text ?? null;
}

const readLine = cell => readText(cell, MAX_NAME_LENGTH)?.replace(/\s*\n\s*/g, ' ') ?? null;

function parseFabricColor({ name, color, value }) {
  const namedColor = parseColor((color ?? name).text);
  if (!namedColor && !color) throw new CsvError('There is no color. Add one, like blue or cream.');
  if (!namedColor) throw createCellError(color, 'Name its main color, like blue or cream');
  const statedValue = value && parseValue(value.text);
  if (value && !statedValue) throw createCellError(value, 'Use light, medium or dark');
  return { colorFamily: namedColor.colorFamily, value: statedValue ?? namedColor.value };
}

function joinDesignerLine({ designer, designerLine }) {
  if (!designer || !designerLine) return designerLine ?? designer;
  return {
    heading: `${designer.heading} with ${designerLine.heading}`,
    text: `${designer.text} ${designerLine.text}`,
  };
}

function findProjectIds(cell, projects) {
  const names = cell ? cell.text.split(PROJECT_SEPARATOR) : [];
  const ids = names.flatMap(
    name => projects.find(project => project.name.toLowerCase() === name.trim().toLowerCase())?.id ?? [],
  );
  return [...new Set(ids)];
}

function parseTimestamp(cell) {
  const [, day, time = '00:00', offsetHours = '+00', offsetMinutes = '00'] = TIMESTAMP.exec(cell.text) ?? [];
  const epochMs = daySchema.safeParse(day).success
    ? Date.parse(`${day}T${time}${offsetHours}:${offsetMinutes}`)
    : NaN;
  if (Number.isNaN(epochMs)) throw createCellError(cell, 'Write the date like 2027-01-08, or leave it empty');
  return new Date(epochMs).toISOString();
}

/** Returns the values of a fabric record, or throws a CsvError. `table` is the result of `parseTable`. */
export function parseFabricRow(cellTexts, table, options) {
  if (cellTexts.slice(table.columnCount).some(Boolean))
    throw new CsvError(
      'This row has more cells than there are headings. Put quotes around text that has a comma.',
    );
  const cells = readCells(cellTexts, table.columns);
  if (!cells.name) throw new CsvError('There is no name.');
  const hasLengthColumn = Boolean(table.columns.amount ?? table.columns.length);
  return {
    name: readLine(cells.name),
    ...parseFabricColor(cells),
    ...parseFabricSize(cells, { ...options, hasLengthColumn }),
    fiber: readLine(cells.fiber) ?? '',
    designerLine: readLine(joinDesignerLine(cells)),
    notes: readText(cells.notes, MAX_NOTES_LENGTH),
    projectIds: findProjectIds(cells.projects, options.projects),
    averageColor: /^#[0-9a-f]{6}$/i.test(cells.swatch?.text) ? cells.swatch.text : null,
    ...(cells.added && { createdAt: parseTimestamp(cells.added) }),
  };
}
