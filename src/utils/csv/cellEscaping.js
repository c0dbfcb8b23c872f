// A spreadsheet keeps a cell that starts with an apostrophe as text. Both patterns look past apostrophes that are
// already there, so text that starts with one is escaped again and unescaping is exact.

// A spreadsheet set to split on semicolons or tabs also starts a cell after those, and after a line break.
const CELL_START = '(^|[;\\t\\r\\n])';
const FORMULA_AHEAD = `(?=['"\\s]*[=+\\-@＝＋－＠])`;
const FORMULA_START = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_FORMULA_START = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

// Text that a spreadsheet would convert to a number, date or boolean, such as 00123, 3/4 or May 5.
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|ember|ober)?';
const CONVERTIBLE_TEXT = new RegExp(
  `^'*(?:[$€£(.]?\\d[\\d .,/:%)e+-]*(?:${MONTH}[\\d ,-]*|[ap]m)?|${MONTH}[ -]\\d[\\d ,-]*|true|false)$`,
  'i',
);

export function escapeCell(text) {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text.replace(FORMULA_START, "$1'");
}

export function unescapeCell(text) {
  if (!text.includes("'")) return text;
  return CONVERTIBLE_TEXT.test(text) ? text.slice(1) : text.replace(ESCAPED_FORMULA_START, '$1');
}
