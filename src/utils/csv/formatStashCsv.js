import Papa from 'papaparse';
import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { BUYING_UNIT, INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { formatDecimal, isSameLength } from '../measure/index.js';
import { sortAscending } from '../storage/sortRecords.js';
import { escapeCell } from './cellEscaping.js';
import { PROJECT_SEPARATOR } from './parseFabricRow.js';

// Excel reads a file without it in a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const HEADINGS = [
  'Name',
  'Color',
  'Value',
  'Cut',
  'Width',
  'Length',
  'Quantity',
  'Fiber',
  'Designer line',
  'Notes',
  'Projects',
  'Swatch',
  'Added (UTC)',
];

/** The import refuses 6.985 cm, which may mean 6,985 cm, so three decimals are padded to four. */
function formatNumber(inches, unit) {
  const decimal = formatDecimal(inches / INCHES_PER_UNIT[unit], 4);
  return unit === 'cm' && /\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;
}

/**
 * Formats `inches` in the first of `units` in which a short decimal is exact, so that it imports unchanged.
 * The unit in the cell also stops a spreadsheet from reading 2.5 as a date.
 */
function formatExactLength(inches, units) {
  for (const unit of units) {
    const decimal = formatNumber(inches, unit);
    if (isSameLength(Number(decimal) * INCHES_PER_UNIT[unit], inches)) return `${decimal} ${unit}`;
  }
  return `${inches} in`;
}

function formatRow(fabric, projectNamesById, { units, buyingUnits }) {
  const sizeUnits = [SEWING_UNIT[units], 'in', 'cm'];
  const lengthUnits =
    fabric.cutType === 'yardage' ? [BUYING_UNIT[buyingUnits], ...sizeUnits, 'm', 'yd'] : sizeUnits;
  const projectNames = fabric.projectIds.flatMap(id => projectNamesById.get(id) ?? []);
  return [
    escapeCell(fabric.name),
    COLOR_FAMILIES[fabric.colorFamily].label,
    FABRIC_VALUE_LABELS[fabric.value],
    CUT_TYPES[fabric.cutType].label,
    formatExactLength(fabric.widthIn, sizeUnits),
    formatExactLength(fabric.lengthIn, lengthUnits),
    fabric.quantity,
    escapeCell(fabric.fiber),
    escapeCell(fabric.designerLine ?? ''),
    escapeCell(fabric.notes ?? ''),
    escapeCell(projectNames.join(PROJECT_SEPARATOR)),
    fabric.averageColor,
    fabric.createdAt,
  ];
}

/** Returns the stash as CSV text, oldest fabric first. `records` is anything with `listRecords`. */
export function formatStashCsv(records, settings) {
  const projectNamesById = new Map(records.listRecords('projects').map(({ id, name }) => [id, name]));
  const rows = sortAscending(records.listRecords('fabrics'), 'createdAt').map(fabric =>
    formatRow(fabric, projectNamesById, settings),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADINGS, ...rows])}\r\n`;
}
