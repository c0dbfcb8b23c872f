import { CUT_TYPES, FAT_CUT_TYPES } from '../../constants/fabrics.js';
import { MAX_DIMENSION_IN, MAX_YARDAGE_IN } from '../../constants/limits.js';
import { INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { EPSILON } from '../measure/index.js';
import { isPrecut } from '../stash/index.js';
import { collectStatedSize } from './collectStatedSize.js';
import { CsvError } from './CsvError.js';
import { MIN_BOLT_WIDTH_IN } from './parseAmountCell.js';

// Beside the name of a pack, a count from this value up is of pieces. A smaller one may be of whole packs.
const MIN_PACK_PIECE_COUNT = 10;
// Allows for a spreadsheet that shows ⅛ as 0.13.
const COUNT_TOLERANCE = 0.05;

function createMismatchError(cutType) {
  return new CsvError(
    `The amount does not fit the cut, ${CUT_TYPES[cutType].label}. Give the number of pieces instead.`,
  );
}

/** The number of fat quarters or eighths in `amountIn`, whether they were cut from yards or from meters. */
function countFatCuts({ cutType, amountIn }) {
  const count = [INCHES_PER_UNIT.yd, INCHES_PER_UNIT.m]
    .map(unitIn => amountIn / unitIn / CUT_TYPES[cutType].yardsEach)
    .find(value => value > COUNT_TOLERANCE && Math.abs(value - Math.round(value)) < COUNT_TOLERANCE);
  if (!count || amountIn > MAX_YARDAGE_IN) throw createMismatchError(cutType);
  return Math.round(count);
}

/** Whether the lone length beside a precut is one of its sides, such as 5 in, rather than its yardage. */
function isAmountASide({ cutType, amountIn, isBoltAmount }) {
  if (amountIn === undefined || isBoltAmount) return false;
  const { widthIn, lengthIn } = CUT_TYPES[cutType];
  return FAT_CUT_TYPES.includes(cutType)
    ? amountIn >= lengthIn && amountIn <= widthIn
    : amountIn < MIN_BOLT_WIDTH_IN;
}

function countPrecuts(size) {
  const { cutType, amountIn, quantity } = size;
  if (amountIn === undefined || isAmountASide(size)) return quantity ?? 1;
  if (!FAT_CUT_TYPES.includes(cutType)) {
    if (quantity === undefined) throw createMismatchError(cutType);
    return quantity;
  }
  // The yardage is that of all the pieces, or of one.
  const count = countFatCuts(size);
  if (quantity !== undefined && count !== quantity && count !== 1) throw createMismatchError(cutType);
  return quantity ?? count;
}

/** Returns `{ widthIn, lengthIn }`, with the standard size for any side that is not stated. */
function completePrecutSides(size) {
  const { cutType, widthIn, lengthIn, amountIn, isBoltLength } = size;
  if (isBoltLength && widthIn !== undefined && lengthIn !== undefined) return { widthIn, lengthIn };

  const standard = CUT_TYPES[cutType];
  const isSquare = standard.widthIn === standard.lengthIn;
  // A Width column that is filled in without a length may give the bolt, of which a fat cut is half.
  const isBoltWidth = lengthIn === undefined && widthIn >= MIN_BOLT_WIDTH_IN;
  const boltShare = FAT_CUT_TYPES.includes(cutType) ? 1 / 2 : 1;
  const defaults = {
    widthIn: isBoltWidth && !isSquare ? widthIn * boltShare : standard.widthIn,
    lengthIn: standard.lengthIn,
  };
  const sidesIn = [
    isBoltWidth ? undefined : widthIn,
    lengthIn,
    isAmountASide(size) ? amountIn : undefined,
  ].filter(sideIn => sideIn !== undefined);
  if (sidesIn.length === 0) return defaults;
  // The longer side runs across the bolt, whether it is written 18 x 22 or 22 x 18.
  if (sidesIn.length > 1 || isSquare)
    return { widthIn: Math.max(...sidesIn), lengthIn: Math.min(...sidesIn) };
  const [sideIn] = sidesIn;
  const isLongerSide = sideIn >= (standard.widthIn + standard.lengthIn) / 2;
  return isLongerSide ? { ...defaults, widthIn: sideIn } : { ...defaults, lengthIn: sideIn };
}

function completeYardageSize({ widthIn, lengthIn, amountIn, quantity = 1 }, measure) {
  if (lengthIn === undefined && amountIn === undefined)
    throw new CsvError('There is no amount. Add one, like FQ or 1½ yd.');
  const matchesAmount = inches => Math.abs(inches / amountIn - 1) < COUNT_TOLERANCE;
  if (lengthIn && amountIn && !matchesAmount(lengthIn) && !matchesAmount(lengthIn * quantity))
    throw new CsvError('The amount and the length disagree. Keep one of them.');
  return {
    cutType: 'yardage',
    widthIn: widthIn ?? measure.usableWidthIn,
    lengthIn: lengthIn ?? amountIn,
    quantity,
  };
}

function completeSize(size, measure) {
  const cutType = size.cutType ?? (size.isBoltLength === false ? 'scrap' : 'yardage');
  if (size.isPack && (size.quantity ?? 1) < MIN_PACK_PIECE_COUNT)
    throw new CsvError('Packs vary in size. Write the number of pieces, like 40 strips or 42 charms.');
  if (isPrecut(cutType)) return { cutType, ...completePrecutSides(size), quantity: countPrecuts(size) };
  // A remnant that is given only in yards or meters is the end of a bolt.
  if (cutType === 'yardage' || (size.lengthIn === undefined && size.isBoltAmount))
    return completeYardageSize(size, measure);
  if (size.widthIn === undefined || size.lengthIn === undefined)
    throw new CsvError('A scrap needs its width and length, like 9 x 12 in.');
  return { cutType, widthIn: size.widthIn, lengthIn: size.lengthIn, quantity: size.quantity ?? 1 };
}

/** Returns a row's `{ cutType, widthIn, lengthIn, quantity }`, or throws a CsvError. `cells` is keyed by field. */
export function parseFabricSize(cells, { measure, bareLengthUnit, hasLengthColumn }) {
  const size = completeSize(
    collectStatedSize(cells, { sewingUnit: SEWING_UNIT[measure.units], bareLengthUnit, hasLengthColumn }),
    measure,
  );
  if (size.widthIn <= 0 || size.widthIn > MAX_DIMENSION_IN + EPSILON)
    throw new CsvError(
      `The width must be more than 0 and at most ${measure.formatLength(MAX_DIMENSION_IN)}.`,
    );
  if (size.lengthIn <= 0 || size.lengthIn > MAX_YARDAGE_IN + EPSILON)
    throw new CsvError(
      `The length must be more than 0 and at most ${measure.formatYardage(MAX_YARDAGE_IN)}.`,
    );
  return size;
}
