import { createNumberedFabric } from '../../../test/support/backupApp.js';
import { previewCsv } from '../../../test/support/previewCsv.js';

const BLUE_DOT = createNumberedFabric(0, { name: 'Blue Dot', colorFamily: 'blue', designerLine: 'Harbor' });

const previewRows = (...lines) =>
  previewCsv(['Name,Color,Amount,Line', ...lines].join('\n'), { fabrics: [BLUE_DOT] });

test('marks a row with the name of a stash fabric as owned', () => {
  expect(previewRows('blue  DOT,red,1 yd,')).toMatchObject([
    { status: 'owned', match: { name: 'Blue Dot' } },
  ]);
});

test('marks a row with the color, line and cut of a stash fabric as similar', () => {
  expect(previewRows('Anchors,blue,FQ,harbor')).toMatchObject([
    { status: 'similar', match: { name: 'Blue Dot' } },
  ]);
});

test('names the earlier row that a row repeats', () => {
  expect(previewRows('Plaid,red,FQ,', 'plaid,red,FQ,')).toMatchObject([
    { status: 'new' },
    { status: 'similar', match: { name: 'Plaid', rowNumber: 2 } },
  ]);
});

test('reads the rows after a bad one', () => {
  expect(previewRows('Plaid,red,lots,', 'Stripe,red,FQ,').map(row => row.status)).toEqual(['invalid', 'new']);
});

test('keeps a fabric that is called Total', () => {
  expect(previewRows('Total,red,FQ,')).toMatchObject([{ status: 'new' }]);
});
