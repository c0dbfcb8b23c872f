import fc from 'fast-check';
import Papa from 'papaparse';
import { previewCsv } from '../../../test/support/previewCsv.js';
import { createMeasureContext } from '../measure/index.js';
import { fabricSchema } from '../storage/schemas/fabric.js';

const previewRow = (cells, options) =>
  previewCsv(Papa.unparse([{ Name: 'Dot', Color: 'blue', ...cells }]), options)[0];

test.each([
  [{ Amount: 'FQ' }, 'fat_quarter', 22, 18, 1],
  [{ Amount: '3 fat quarters' }, 'fat_quarter', 22, 18, 3],
  [{ Amount: "2 FQ's" }, 'fat_quarter', 22, 18, 2],
  [{ Amount: 'F8 x 4' }, 'fat_eighth', 22, 9, 4],
  [{ Amount: '42 charms' }, 'charm', 5, 5, 42],
  [{ Amount: '5 charms' }, 'charm', 5, 5, 5],
  [{ Amount: '12 10" squares' }, 'ten_inch_square', 10, 10, 12],
  [{ Amount: '20 2.5" strips' }, 'precut_strip', 42, 2.5, 20],
  [{ Amount: '1 1/2 yd' }, 'yardage', 40, 54, 1],
  [{ Amount: 'half yard' }, 'yardage', 40, 18, 1],
  [{ Amount: '2,375 yd' }, 'yardage', 40, 85.5, 1],
  [{ Amount: '1,27 m' }, 'yardage', 40, 50, 1],
  [{ Amount: '1 016 mm' }, 'yardage', 40, 40, 1],
  [{ Amount: '2 x 1 yd' }, 'yardage', 40, 36, 2],
  [{ Amount: '3 yd x 108"' }, 'yardage', 108, 108, 1],
  [{ Amount: '9 x 12 in' }, 'scrap', 9, 12, 1],
  [{ 'Size (cm)': '25,4 × 50,8' }, 'scrap', 10, 20, 1],
  [{ Yards: '2.5', Width: '44/45"' }, 'yardage', 44, 90, 1],
  [{ Yardage: 'FQ', Qty: '2.0' }, 'fat_quarter', 22, 18, 2],
  [{ 'Length in metres': '2,54', 'Width (cm)': '127' }, 'yardage', 50, 100, 1],
  [{ Cut: 'fat_quarter', Amount: '2' }, 'fat_quarter', 22, 18, 2],
  [{ Cut: 'FQ', Yards: '0.75' }, 'fat_quarter', 22, 18, 3],
  [{ Cut: 'FQ', Length: '1/4 yd' }, 'fat_quarter', 22, 18, 1],
  [{ Cut: 'FQ', Width: '44' }, 'fat_quarter', 22, 18, 1],
  [{ Cut: 'FQ', Width: '21', Length: '18' }, 'fat_quarter', 21, 18, 1],
  [{ Cut: 'Charm', Size: '5"' }, 'charm', 5, 5, 1],
  [{ Cut: 'Strip', Size: '1.5"', Qty: '8' }, 'precut_strip', 42, 1.5, 8],
  [{ Cut: 'Charm pack', Quantity: '1,200' }, 'charm', 5, 5, 1200],
  [{ Cut: '1/2 yd', Amount: '3' }, 'yardage', 40, 18, 3],
  [{ Cut: 'Remnant', Amount: '3/8 yd' }, 'yardage', 40, 13.5, 1],
  [{ Type: 'Scrap', Width: '6', Length: '7½' }, 'scrap', 6, 7.5, 1],
  [{ Qty: '1.5', Unit: 'yards' }, 'yardage', 40, 54, 1],
  [{ Qty: '2', Unit: 'FQ' }, 'fat_quarter', 22, 18, 2],
  [{ Size: 'FQ', Amount: '2' }, 'fat_quarter', 22, 18, 2],
  [{ Cut: 'ＦＱ', Qty: '１２' }, 'fat_quarter', 22, 18, 12],
  [{ Yards: '2.5E+00' }, 'yardage', 40, 90, 1],
  [{ Size: '44 x 2 yd' }, 'yardage', 44, 72, 1],
  [{ Size: 'Fat Quarter (18x21)' }, 'fat_quarter', 21, 18, 1],
  [{ Cut: 'strip', Size: '2.5" x WOF' }, 'precut_strip', 42, 2.5, 1],
  [{ Quantity: '2 yd' }, 'yardage', 40, 72, 1],
  [{ Amount: '1/2 yd x 3' }, 'yardage', 40, 18, 3],
  [{ Amount: '2 yd x 44' }, 'yardage', 44, 72, 1],
  [{ Amount: '12" x 1/2 yd' }, 'yardage', 12, 18, 1],
  [{ Cut: 'Remnant', Yards: '0.25' }, 'yardage', 40, 9, 1],
  [{ Cut: 'Strip', Width: '2.5', Qty: '3' }, 'precut_strip', 42, 2.5, 3],
  [{ Cut: 'Strip', Length: '44' }, 'precut_strip', 44, 2.5, 1],
  [{ Cut: 'Strip', Size: '5 in', Qty: '3' }, 'precut_strip', 42, 5, 3],
  [{ Cut: 'Strip', Size: '1.5 in', Width: '44' }, 'precut_strip', 44, 1.5, 1],
  [{ Cut: 'Charm', Width: '2.5' }, 'charm', 2.5, 2.5, 1],
  [{ Cut: 'Charm', Width: '44', Qty: '10' }, 'charm', 5, 5, 10],
  [{ Cut: 'Charm', Size: '6 in', Qty: '3' }, 'charm', 6, 6, 3],
  [{ Cut: 'Charm', Size: '6 in', Width: '44' }, 'charm', 6, 6, 1],
  [{ Cut: 'Charm', Yards: '0.1', Qty: '6' }, 'charm', 5, 5, 6],
  [{ Cut: 'FQ', Length: '22' }, 'fat_quarter', 22, 18, 1],
  [{ Cut: 'FQ', Width: '18' }, 'fat_quarter', 22, 18, 1],
  [{ Cut: 'FQ', Size: '18 in' }, 'fat_quarter', 22, 18, 1],
  [{ Cut: 'FQ', Yards: '0.25', Qty: '3' }, 'fat_quarter', 22, 18, 3],
])('reads %j as %s, %d × %d in, quantity %d', (cells, cutType, widthIn, lengthIn, quantity) => {
  expect(previewRow(cells)).toMatchObject({
    fabric: { cutType, widthIn: expect.closeTo(widthIn), lengthIn: expect.closeTo(lengthIn), quantity },
  });
});

test.each([
  [{ Color: 'Grey' }, 'gray', 'medium'],
  [{ Color: 'navy' }, 'blue', 'dark'],
  [{ Color: 'Lt. green' }, 'green', 'light'],
  [{ Color: 'off-white' }, 'white', 'light'],
  [{ Color: 'red/white' }, 'red', 'medium'],
  [{ Color: 'white with dark blue dots' }, 'white', 'light'],
  [{ Color: 'navy', Value: 'M' }, 'blue', 'medium'],
  [{ Color: '', Name: 'Sage Plaid' }, 'green', 'medium'],
])('reads %j as %s, %s', (cells, colorFamily, value) => {
  expect(previewRow({ Amount: 'FQ', ...cells })).toMatchObject({ fabric: { colorFamily, value } });
});

test.each([
  [{ Name: '', Amount: 'FQ' }, 'There is no name'],
  [{ Name: 'x'.repeat(61), Amount: 'FQ' }, '60 characters or fewer'],
  [{ Color: 'n/a', Amount: 'FQ' }, 'There is no color'],
  [{ Color: 'multi', Amount: 'FQ' }, 'Color “multi”'],
  [{ Amount: '' }, 'There is no amount'],
  [{ Amount: 'lots' }, 'Amount “lots”'],
  [{ Amount: '2' }, 'has no unit'],
  [{ Amount: '-1 yd' }, 'less than 0'],
  [{ Amount: '0 yd' }, 'more than 0'],
  [{ Amount: '101 yd' }, 'at most 100 yd'],
  [{ Amount: '11/2 yd' }, 'Did you mean 1 1/2?'],
  [{ Amount: '1,250 cm' }, 'could be 1250 or 1.25'],
  [{ Amount: '1 jelly roll' }, 'Packs vary'],
  [{ Amount: '10 squares' }, 'Say which squares'],
  [{ Yards: '2-Jan' }, 'turned this into a date'],
  [{ Yards: '1/2/2027' }, 'turned this into a date'],
  [{ Cut: 'FQ', Qty: '1.5' }, 'whole number'],
  [{ Cut: 'FQ', Qty: '1.000' }, 'could be 1000 or 1'],
  [{ Cut: 'FQ', Amount: 'F8' }, 'disagrees'],
  [{ Amount: '2 yd', Length: '1 yd' }, 'disagree'],
  [{ Cut: 'FQ', Yards: '0.4' }, 'does not fit the cut'],
  [{ Cut: 'FQ', Yards: '9000' }, 'does not fit the cut'],
  [{ Cut: 'FQ', 'Added (UTC)': '1/2/2027' }, 'like 2027-01-08'],
  [{ Cut: 'FQ', 'Added (UTC)': '2027-02-31' }, 'like 2027-01-08'],
  [{ Cut: 'FQ', 'Added (UTC)': '0000-01-01T00:00+01:00' }, 'like 2027-01-08'],
  [{ Cut: 'FQ', Yards: '2', Qty: '3' }, 'does not fit the cut'],
  [{ Cut: 'Charm', Yards: '0.1' }, 'does not fit the cut'],
  [{ Yards: '', Qty: '1' }, 'There is no amount'],
  [{ Amount: '12 x 1/2 yd' }, 'a width or a number of pieces'],
  [{ Amount: '2 x 50 cm' }, 'a width or a number of pieces'],
  [{ Amount: '110 x 2 m' }, 'Give the width a unit'],
  [{ Meters: '2', Width: '112' }, 'has no unit'],
  [{ Cut: 'scrap' }, 'needs its width and length'],
])('rejects %j with "%s"', (cells, message) => {
  expect(previewRow(cells)).toMatchObject({ status: 'invalid', message: expect.stringContaining(message) });
});

test('rejects a row that an unquoted decimal comma has split', () => {
  expect(previewCsv('Name,Color,Yards\nDot,blue,1,5')[0].message).toContain(
    'more cells than there are headings',
  );
});

test('reads a bare length in the unit that the user chose', () => {
  expect(previewRow({ Amount: '2' }, { bareLengthUnit: 'yd' }).fabric.lengthIn).toBe(72);
});

test('reads a bare width beside a length of the other unit system in the unit that the user chose', () => {
  expect(previewRow({ Meters: '2', Width: '127' }, { bareLengthUnit: 'cm' }).fabric.widthIn).toBeCloseTo(50);
});

test('reads a bare width in the sewing unit', () => {
  const measure = createMeasureContext({ units: 'metric' });
  expect(previewRow({ Amount: '1 m', Width: '127' }, { measure }).fabric.widthIn).toBeCloseTo(50);
});

test.each(['2027-01-08 12:00', '2027-01-08T12:00:00.000Z', '2027-01-08T17:30:00+0530'])(
  'reads the timestamp %s',
  text => {
    expect(previewRow({ Amount: 'FQ', 'Added (UTC)': text }).fabric.createdAt).toBe(
      '2027-01-08T12:00:00.000Z',
    );
  },
);

test('links a project that is named twice once', () => {
  const projects = [{ id: 'stars', name: 'Stars' }];
  expect(previewRow({ Amount: 'FQ', Projects: 'Stars\nstars' }, { projects }).fabric.projectIds).toEqual([
    'stars',
  ]);
});

test('skips a row of dashes', () => {
  expect(previewCsv('Name,Color,Yards\n,,-\nDot,blue,1')).toHaveLength(1);
});

test('joins a designer column to a collection column', () => {
  expect(previewRow({ Amount: 'FQ', Brand: 'Millworks', Collection: 'Harbor' }).fabric.designerLine).toBe(
    'Millworks Harbor',
  );
});

test('gives a valid record or a message for any mix of size cells', () => {
  const token = fc.constantFrom(
    '',
    'FQ',
    'charm',
    'scrap',
    'yardage',
    'strip',
    'x',
    'yd',
    'cm',
    '"',
    '0',
    '2',
    '1/2',
    '1,125',
    '9999',
    '-',
  );
  const cell = fc.array(token, { maxLength: 3 }).map(tokens => tokens.join(' '));
  const cells = fc.record(
    { Cut: cell, Amount: cell, Width: cell, Length: cell, Qty: cell, Unit: cell },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(cells, row => {
      const { fabric, message } = previewRow(row);
      if (fabric)
        expect(fabricSchema.omit({ id: true, createdAt: true }).safeParse(fabric).error).toBeUndefined();
      else expect(message).not.toMatch(/undefined|NaN|null/);
    }),
    { numRuns: 3000 },
  );
});
