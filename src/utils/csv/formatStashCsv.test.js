import fc from 'fast-check';
import Papa from 'papaparse';
import { createNumberedFabric } from '../../../test/support/backupApp.js';
import { previewCsv } from '../../../test/support/previewCsv.js';
import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { INCHES_PER_UNIT, UNIT_SYSTEMS } from '../../constants/units.js';
import { fabricSchema } from '../storage/schemas/fabric.js';
import { formatStashCsv } from './formatStashCsv.js';

const PROJECTS = [
  { id: 'a', name: 'Baby Stars' },
  { id: 'b', name: '=Sum; of, parts' },
];

const createFabric = values => fabricSchema.parse(createNumberedFabric(1, values));
const formatFabric = (fabric, settings = DEFAULT_SETTINGS) =>
  formatStashCsv({ listRecords: collection => (collection === 'fabrics' ? [fabric] : PROJECTS) }, settings);
const readExportedRow = (values, settings) =>
  Papa.parse(formatFabric(createFabric(values), settings), { header: true }).data[0];

const pickKey = table => fc.constantFrom(...Object.keys(table));
const createTextArbitrary = (...extraTokens) =>
  fc
    .array(fc.constantFrom(...`=+-@'",; /1aé🧵`, 'May 5', 'TRUE', 'none', 'Name', ...extraTokens), {
      minLength: 1,
    })
    .map(tokens => tokens.join('').trim())
    .filter(Boolean);
const createLengthArbitrary = maxIn =>
  fc.oneof(
    fc.integer({ min: 1, max: maxIn * 8 }).map(eighths => eighths / 8),
    fc.integer({ min: 1, max: maxIn * 2 }).map(cm => cm * INCHES_PER_UNIT.cm),
    fc.double({ min: 0.01, max: maxIn, noNaN: true }),
  );
const fabricArbitrary = fc
  .record({
    name: createTextArbitrary(),
    colorFamily: pickKey(COLOR_FAMILIES),
    value: pickKey(FABRIC_VALUE_LABELS),
    cutType: pickKey(CUT_TYPES),
    widthIn: createLengthArbitrary(200),
    lengthIn: createLengthArbitrary(3600),
    quantity: fc.integer({ min: 1, max: 9999 }),
    fiber: fc.option(createTextArbitrary(), { nil: '' }),
    designerLine: fc.option(createTextArbitrary()),
    notes: fc.option(createTextArbitrary('\n', '\t')),
    projectIds: fc.shuffledSubarray(['a', 'b']),
    averageColor: fc.option(fc.constant('#4e7db3')),
  })
  .map(createFabric);

test('export then import gives the same fabric, in any units', () => {
  const units = fc.constantFrom(...UNIT_SYSTEMS);
  fc.assert(
    fc.property(fabricArbitrary, fc.record({ units, buyingUnits: units }), (fabric, settings) => {
      const rows = previewCsv(formatFabric(fabric, settings), { projects: PROJECTS });
      expect(rows.map(row => row.message ?? fabricSchema.parse({ id: fabric.id, ...row.fabric }))).toEqual([
        {
          ...fabric,
          widthIn: expect.closeTo(fabric.widthIn, 6),
          lengthIn: expect.closeTo(fabric.lengthIn, 6),
        },
      ]);
    }),
    { numRuns: 2000 },
  );
});

test.each([',', ';', '\t'])('no cell starts a formula when the file is split on %j', delimiter => {
  fc.assert(
    fc.property(fabricArbitrary, fabric => {
      const cells = Papa.parse(formatFabric(fabric), { delimiter }).data.flat();
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

test.each(['00123', '3/4', '1E5', 'May 5', 'TRUE'])('the name %s stays text', name => {
  expect(readExportedRow({ name }).Name).toBe(`'${name}`);
});

test.each(['1930s Floral', 'Mayfair', 'Off-white', "Baker's Twine"])(
  'the name %s is written unchanged',
  name => {
    expect(readExportedRow({ name }).Name).toBe(name);
  },
);

test.each([
  [54, 'imperial', '1.5 yd'],
  [1.5 * INCHES_PER_UNIT.m, 'metric', '1.5 m'],
  [50, 'imperial', '50 in'],
])('writes %d in of yardage for %s buying units as %s', (lengthIn, buyingUnits, expected) => {
  expect(readExportedRow({ lengthIn }, { ...DEFAULT_SETTINGS, buyingUnits }).Length).toBe(expected);
});

describe('a fat quarter exported in metric units', () => {
  const FAT_QUARTER = { cutType: 'fat_quarter', widthIn: 22, lengthIn: 18 };
  const METRIC_SETTINGS = { units: 'metric', buyingUnits: 'metric' };

  test('has both sides in centimeters', () => {
    expect(readExportedRow(FAT_QUARTER, METRIC_SETTINGS)).toMatchObject({
      Width: '55.88 cm',
      Length: '45.72 cm',
    });
  });

  test('imports with its exact size', () => {
    expect(previewCsv(formatFabric(createFabric(FAT_QUARTER), METRIC_SETTINGS))[0].fabric).toMatchObject(
      FAT_QUARTER,
    );
  });
});
