import fc from 'fast-check';
import { previewCsv } from '../../../test/support/previewCsv.js';
import { MAX_CSV_ROWS } from '../../constants/transferLimits.js';
import { CsvError } from './CsvError.js';
import { parseTable } from './parseTable.js';

const CLEAN = 'Name,Color,Amount\n"Dots, large",blue,FQ\nCrème Plaid,green,1.5 yd\n';

const parseFabrics = text => previewCsv(text).map(row => row.fabric ?? row.message);

test('reads the clean file', () => {
  expect(parseFabrics(CLEAN)).toMatchObject([
    {
      name: 'Dots, large',
      colorFamily: 'blue',
      cutType: 'fat_quarter',
      widthIn: 22,
      lengthIn: 18,
      quantity: 1,
    },
    { name: 'Crème Plaid', colorFamily: 'green', cutType: 'yardage', widthIn: 40, lengthIn: 54, quantity: 1 },
  ]);
});

test.each([
  ['semicolons and decimal commas', 'Name;Color;Amount\nDots, large;blue;FQ\nCrème Plaid;green;1,5 yd'],
  ['tabs', 'Name\tColor\tAmount\nDots, large\tblue\tFQ\nCrème Plaid\tgreen\t1 1/2 yd'],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN.replace('\n', '\r')],
  ['other heading words and case', CLEAN.replace('Name,Color', ' FABRIC_NAME ,colour:')],
  ['blank rows', CLEAN.replaceAll('\n', '\n\n,,\n , ,\n')],
  ['a title above the header', `My fabric; by color\nUpdated January 8, 2027,,\n\n${CLEAN}`],
  ['a separator hint', `sep=,\n${CLEAN}`],
  ['a repeated header', CLEAN.replace('FQ\n', 'FQ\nName,Color,Amount\n')],
  ['a row of units', CLEAN.replace('Amount', 'Amount\n,,(yd)').replace('1.5 yd', '1.5')],
  ['the unused rows of a template', `${CLEAN.replace('Amount', 'Amount,Washed')},,,FALSE\n,,0.00,FALSE`],
  ['a totals row', `${CLEAN}Total,,1.75 yd\n`],
  ['empty columns on both sides', CLEAN.replace(/^.+$/gm, ',$&,,')],
  [
    'reordered columns and spaces',
    'Amount, Name, Color\nFQ, "Dots, large", BLUE\n1½ Yards, Crème Plaid, Green',
  ],
])('reads the same fabrics with %s', (_, text) => {
  expect(parseFabrics(text)).toEqual(parseFabrics(CLEAN));
});

test('numbers rows as a spreadsheet does', () => {
  const text = 'Stash\n\nName,Color,Amount,Notes\nA,red,FQ,"two\nlines"\n\nB,red,FQ,';
  expect(previewCsv(text).map(row => row.rowNumber)).toEqual([4, 6]);
});

test('names the columns that it does not import', () => {
  const text = 'Name,Color,Amount,Bin,Value,Type,Unused\nA,red,FQ,3,$4.50,Batik,';
  expect(parseTable(text).ignoredHeadings).toEqual(['Bin', 'Value', 'Type']);
});

test.each([
  ['no content', ' \n', 'This file is empty'],
  ['no header', 'Blue Dot,blue,FQ', 'No row of headings'],
  ['no name column', 'Color,Amount\nblue,FQ', 'need a column called Name'],
  ['no rows', 'Name,Color,Amount\n,,\n', 'no fabrics under them'],
  ['an unclosed quote', `${CLEAN}"Ticking,blue,FQ\nStripe,red,FQ`, 'Row 4 has a quotation mark'],
  ['two columns of one name', 'Name,Amount,Amount\nRed,FQ,2 yd', 'both called “Amount”'],
  [
    'too many rows',
    `Name,Color\n${'A,red\n'.repeat(MAX_CSV_ROWS + 1)}`,
    `more than ${MAX_CSV_ROWS.toLocaleString('en-US')} rows`,
  ],
])('refuses a file with %s', (_, text, message) => {
  expect(() => parseTable(text)).toThrow(message);
});

test('throws nothing but a CsvError for arbitrary text', () => {
  const token = fc.oneof(
    fc.constantFrom(',', ';', '\t', '\n', '"', 'Name', 'Color', 'Amount', 'constructor'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(token, { size: 'medium' }), tokens => {
      try {
        return previewCsv(tokens.join('')).every(row => row.rowNumber > 1);
      } catch (error) {
        return error instanceof CsvError;
      }
    }),
  );
});
