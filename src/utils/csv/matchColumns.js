import { COLUMN_HEADINGS } from '../../constants/csvVocabulary.js';
import { CsvError, quoteCell } from './CsvError.js';
import { parseCut, parseUnit, parseValue, splitWords } from './parseWords.js';

const MAX_HEADING_LENGTH = 60;

// "Value" may be a price and "Type" may be "Batik". Such a column is used only if one of its cells parses.
const PARSERS_BY_AMBIGUOUS_KEY = new Map([
  ['value', parseValue],
  ['type', parseCut],
]);

const removeSpaces = text => text.replace(/ /g, '');

/** "Fabric Width (cm)" gives `{ key: 'fabricwidth', unit: 'cm' }`. */
function parseHeading(heading) {
  if (heading.length > MAX_HEADING_LENGTH) return { key: '', unit: null };
  const words = splitWords(heading.replace(/["”″]/g, ' in '));
  const unit = parseUnit(words[words.length - 1] ?? '');
  const key = removeSpaces((unit ? words.slice(0, -1) : words).join(' ').replace(/ in$/, ''))
    .replace('colour', 'color')
    .replace('fibre', 'fiber');
  if (unit) return { key: key || 'amount', unit };
  return {
    key,
    unit:
      new Map([
        ['yardage', 'yd'],
        ['meterage', 'm'],
      ]).get(key) ?? null,
  };
}

/**
 * Assigns `headings` to the fields of COLUMN_HEADINGS. Returns `{ [field]: { index, heading, key, unit } }`.
 * A field takes the heading that comes first in its list. `rows` settle the ambiguous headings.
 */
export function matchColumns(headings, rows = []) {
  const holdsExpectedCells = ({ key, index }) => {
    const parseCell = PARSERS_BY_AMBIGUOUS_KEY.get(key);
    return !parseCell || rows.some(({ cells }) => cells[index] && parseCell(cells[index]));
  };
  let candidates = headings
    .map((heading, index) => ({ index, heading, ...parseHeading(heading) }))
    .filter(holdsExpectedCells);
  const columns = {};
  for (const [field, names] of Object.entries(COLUMN_HEADINGS)) {
    const column = names
      .map(removeSpaces)
      .map(name => candidates.find(({ key }) => key === name))
      .find(Boolean);
    if (!column) continue;
    columns[field] = column;
    candidates = candidates.filter(candidate => candidate !== column);
  }
  return columns;
}

/** Returns the headings of unmatched columns that hold data. Throws a CsvError if one contradicts a matched column. */
export function listIgnoredHeadings(headings, columns, rows) {
  const matched = Object.values(columns);
  return headings.flatMap((heading, index) => {
    if (matched.some(column => column.index === index)) return [];
    const { key, unit } = parseHeading(heading);
    const twin = matched.find(column => column.key === key && column.unit === unit);
    if (!rows.some(({ cells }) => cells[index] && cells[index] !== cells[twin?.index])) return [];
    if (twin) throw new CsvError(`Two columns are both called ${quoteCell(heading)}. Rename or remove one.`);
    return [heading || `column ${index + 1}`];
  });
}
