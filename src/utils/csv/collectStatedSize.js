import { CsvError } from './CsvError.js';
import { findUnit, isBoltUnit, parseAmountCell } from './parseAmountCell.js';
import { createCellError, isBareNumber, parseCellCount, parseCellLength } from './parseNumbers.js';
import { parseUnit } from './parseWords.js';

// Bolts are labeled with a range of widths, such as 44/45. The smaller figure is the safe one.
const WIDTH_RANGE = /^(\d{2,3})["”″]?\s*[-–/]\s*\d{2,3}(?![\d/])/;

/** Thrown for a number that is probably a length, when neither the file nor the user has given its unit. */
export class MissingUnitError extends CsvError {
  constructor(cell) {
    super(
      createCellError(cell, 'This number has no unit. Choose one above, or write it like 2 yd or 2 FQ')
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
export function collectStatedSize(cells, { sewingUnit, bareLengthUnit }) {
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
    if (!unit && isBareNumber(cell.text)) throw new MissingUnitError(cell);
    return unit ?? sewingUnit;
  }

  if (cells.length) {
    const unit = resolveUnit(cells.length, isCounted ? sewingUnit : bareLengthUnit);
    const inches = parseCellLength(cells.length, unit);
    // "¼ yd" beside a fat quarter is the yardage that it stands for, and not its length.
    mergeSize(
      size,
      cells.length,
      isCounted && isBoltUnit(unit) ? { amountIn: inches } : { lengthIn: inches, isBoltLength: true },
    );
  }
  if (cells.width && !/^wof$/i.test(cells.width.text)) {
    const unit = cells.width.unit ?? (rowUnit && !isBoltUnit(rowUnit) ? rowUnit : sewingUnit);
    mergeSize(size, cells.width, {
      widthIn: parseCellLength(cells.width, unit, cells.width.text.replace(WIDTH_RANGE, '$1')),
    });
  }
  for (const cell of amountCells.filter(({ text }) => isBareNumber(text))) {
    const hasSize = isCounted || size.lengthIn !== undefined || size.amountIn !== undefined;
    const isCount = hasSize && !cell.unit && (cell === cells.quantity || !rowUnit);
    mergeSize(
      size,
      cell,
      isCount
        ? { quantity: parseCellCount(cell) }
        : { amountIn: parseCellLength(cell, resolveUnit(cell, bareLengthUnit)) },
    );
  }
  return size;
}
