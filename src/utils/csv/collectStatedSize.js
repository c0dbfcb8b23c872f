import { CsvError } from './CsvError.js';
import { findUnit, isBoltUnit, isSameUnitSystem, parseAmountCell } from './parseAmountCell.js';
import { createCellError, isBareNumber, parseCellCount, parseCellLength } from './parseNumbers.js';
import { parseUnit } from './parseWords.js';

// Bolts are labeled with a range of widths, such as 44/45. The smaller figure is the safe one.
const WIDTH_RANGE = /^(\d{2,3})["”″]?\s*[-–/]\s*\d{2,3}(?![\d/])/;

/** Thrown for a number that is probably a length, when neither the file nor the user has given its unit. */
export class MissingUnitError extends CsvError {
  constructor(cell, examples) {
    super(
      createCellError(cell, `This number has no unit. Choose one above, or write it like ${examples}`)
        .message,
    );
  }
}

/** Merges what `cell` states into `size`. Two cells may not disagree, except that a count of 1 yields. */
function mergeSize(size, cell, values) {
  for (const [property, value] of Object.entries(values)) {
    const current = size[property];
    if (property === 'quantity' && (value === 1 || current === 1))
      size.quantity = Math.max(value, current ?? 1);
    else if (typeof value === 'boolean') size[property] = current || value;
    else if (current === undefined || current === value) size[property] = value;
    else throw createCellError(cell, 'This disagrees with another cell in the row');
  }
}

/**
 * Collects what a row's cut, unit, size, amount, quantity, length and width cells state, as the properties of
 * `parseAmountCell`'s result. `cells` is keyed by field. Throws a CsvError.
 */
export function collectStatedSize(cells, { sewingUnit, bareLengthUnit, hasLengthColumn }) {
  const size = {};
  const rowUnit = parseUnit(cells.unit?.text ?? '') ?? parseUnit(cells.cut?.text ?? '');
  // The unit column may name a cut or "pieces" instead of a length unit.
  const amountCells = [
    cells.cut,
    rowUnit ? null : cells.unit,
    cells.size,
    cells.amount,
    cells.quantity,
  ].filter(Boolean);
  for (const cell of amountCells.filter(({ text }) => !isBareNumber(text)))
    mergeSize(size, cell, parseAmountCell(cell, sewingUnit));
  const isCounted = size.cutType !== undefined && size.cutType !== 'yardage';

  function resolveUnit(cell, defaultUnit) {
    const unit = findUnit(cell.text) ?? cell.unit ?? rowUnit ?? defaultUnit;
    if (!unit && isBareNumber(cell.text)) throw new MissingUnitError(cell, '2 yd or 2 FQ');
    return unit ?? sewingUnit;
  }

  /** A bare width is in the sewing unit, unless the length is in the other system: 112 beside 2 m may be either. */
  function resolveWidthUnit(text) {
    const statedUnit = findUnit(text) ?? cells.width.unit ?? (isBoltUnit(rowUnit) ? null : rowUnit);
    if (statedUnit) return statedUnit;
    const lengthCells = [cells.length, ...amountCells].filter(Boolean);
    const lengthUnit =
      lengthCells.map(cell => findUnit(cell.text) ?? cell.unit).find(Boolean) ??
      rowUnit ??
      (isCounted ? null : bareLengthUnit);
    if (!lengthUnit || isSameUnitSystem(lengthUnit, sewingUnit) || !isBareNumber(text)) return sewingUnit;
    if (!bareLengthUnit) throw new MissingUnitError(cells.width, '44 in or 112 cm');
    if (isBoltUnit(bareLengthUnit))
      throw createCellError(cells.width, 'Put the unit in the heading, like Width (in) or Width (cm)');
    return bareLengthUnit;
  }

  if (cells.length) {
    const unit = resolveUnit(cells.length, isCounted ? sewingUnit : bareLengthUnit);
    const inches = parseCellLength(cells.length, unit);
    // "¼ yd" beside a fat quarter is the yardage that it stands for, and not its length.
    mergeSize(
      size,
      cells.length,
      isCounted && isBoltUnit(unit)
        ? { amountIn: inches, isBoltAmount: true }
        : { lengthIn: inches, isBoltLength: true },
    );
  }
  if (cells.width && !/^wof$/i.test(cells.width.text)) {
    const text = cells.width.text.replace(WIDTH_RANGE, '$1');
    mergeSize(size, cells.width, { widthIn: parseCellLength(cells.width, resolveWidthUnit(text), text) });
  }
  for (const cell of amountCells.filter(({ text }) => isBareNumber(text))) {
    const hasSize = isCounted || size.lengthIn !== undefined || size.amountIn !== undefined;
    const isCount = cell === cells.quantity ? hasSize || (hasLengthColumn && !rowUnit) : hasSize && !rowUnit;
    if (isCount && !cell.unit) {
      mergeSize(size, cell, { quantity: parseCellCount(cell) });
    } else {
      const unit = resolveUnit(cell, bareLengthUnit);
      mergeSize(size, cell, { amountIn: parseCellLength(cell, unit), isBoltAmount: isBoltUnit(unit) });
    }
  }
  return size;
}
