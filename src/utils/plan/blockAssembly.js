import { listBlockUnits } from './blockGeometry.js';

const ROW_AXIS = { start: 'y', size: 'height', name: 'Row', order: 'top to bottom' };
const COLUMN_AXIS = { start: 'x', size: 'width', name: 'Column', order: 'left to right' };

const getCrossAxis = axis => (axis === ROW_AXIS ? COLUMN_AXIS : ROW_AXIS);

/** Splits `units` into rows or columns, at each seam that crosses none of them. */
function splitUnits(units, { start, size }) {
  const groups = [];
  let groupEnd = 0;
  for (const unit of [...units].sort((first, second) => first[start] - second[start])) {
    if (unit[start] >= groupEnd) groups.push([]);
    groups[groups.length - 1].push(unit);
    groupEnd = Math.max(groupEnd, unit[start] + unit[size]);
  }
  return groups;
}

/**
 * The order in which to join a block with straight seams: any inner sections, then its rows (or columns), then the
 * whole. `describeUnit` names one of listBlockUnits.
 */
export function listAssemblyInstructions(blockKey, describeUnit) {
  const sections = [];

  function describeJoin(units, axis) {
    const names = splitUnits(units, axis).map(group => nameGroup(group, getCrossAxis(axis)));
    return `${axis.order}: ${names.join(', ')}`;
  }

  function nameGroup(units, axis) {
    if (units.length === 1) return describeUnit(units[0]);
    const section = describeJoin(units, axis);
    if (!sections.includes(section)) sections.push(section);
    return `section ${sections.indexOf(section) + 1}`;
  }

  const blockUnits = listBlockUnits(blockKey);
  const axis = splitUnits(blockUnits, ROW_AXIS).length > 1 ? ROW_AXIS : COLUMN_AXIS;
  const groupInstructions = splitUnits(blockUnits, axis).map((units, index) =>
    units.length === 1
      ? `${axis.name} ${index + 1}: ${describeUnit(units[0])}.`
      : `${axis.name} ${index + 1}, ${describeJoin(units, getCrossAxis(axis))}.`,
  );
  return [
    ...sections.map((section, index) => `Section ${index + 1}, ${section}.`),
    ...groupInstructions,
    `Join the ${axis.name.toLowerCase()}s ${axis.order}, pinning where seams meet, and press.`,
  ];
}
