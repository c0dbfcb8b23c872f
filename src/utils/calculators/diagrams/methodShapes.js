import { createIndexes } from '../../diagram/grid.js';
import { createLine, createRect, translateShapes } from '../../diagram/shapes.js';

/** Stitching is drawn at least this share of a square's side from the cut, so that the lines stay apart. */
const MIN_STITCH_OFFSET_RATIO = 0.05;
const UNIT_GAP_RATIO = 0.12;

/** The distance to draw between a cut and the stitching beside it, on a square of `sideIn`. */
export function getStitchOffset(sideIn, measure) {
  return Math.max(measure.seamAllowanceIn, sideIn * MIN_STITCH_OFFSET_RATIO);
}

/** A corner-to-corner cut of a square. `slope` is 'falling' (from the top left) or 'rising'. */
export function createDiagonalCut(side, slope) {
  return slope === 'falling' ? createLine(0, 0, side, side, 'cut') : createLine(0, side, side, 0, 'cut');
}

/** A diagonal cut with stitching at `offset` on both sides. */
export function createStitchedDiagonal(side, slope, offset) {
  const inset = offset * Math.SQRT2;
  const getY = y => (slope === 'falling' ? y : side - y);
  return [
    createLine(inset, getY(0), side, getY(side - inset), 'seam'),
    createLine(0, getY(inset), side - inset, getY(side), 'seam'),
    createDiagonalCut(side, slope),
  ];
}

/** A stitch-and-flip square on one corner of `base`: its diagonal seam, and the cut outside it. */
export function createFlipSquare({ base, side, isRight, isBottom, tone, offset }) {
  const getX = distance => (isRight ? base.width - distance : distance);
  const getY = distance => (isBottom ? base.height - distance : distance);
  const createCornerLine = (distance, kind) =>
    createLine(getX(distance), getY(0), getX(0), getY(distance), kind);
  return [
    createRect(isRight ? getX(side) : 0, isBottom ? getY(side) : 0, side, side, tone),
    createCornerLine(side, 'seam'),
    createCornerLine(side - offset * Math.SQRT2, 'cut'),
  ];
}

/** One step of a method. `caption` also serves as its description. */
export function createPanel({ width, height = width, shapes, label, caption }) {
  return { width, height, shapes, labels: { top: label }, caption, description: `${label}. ${caption}` };
}

/** A cut square with `shapes` drawn over it. */
export function createSquarePanel({ sideIn, tone, shapes, caption }, measure) {
  return createPanel({
    width: sideIn,
    shapes: [createRect(0, 0, sideIn, sideIn, tone), ...shapes],
    label: `${measure.formatLength(sideIn)} cut`,
    caption,
  });
}

/** The last step of a method: `count` copies of `unit`, which is `{ width, height, shapes }`. */
export function createYieldPanel({ unit, count, label }) {
  const columns = Math.ceil(Math.sqrt(count));
  const gap = unit.width * UNIT_GAP_RATIO;
  return createPanel({
    width: columns * (unit.width + gap) - gap,
    height: Math.ceil(count / columns) * (unit.height + gap) - gap,
    shapes: createIndexes(count).flatMap(index =>
      translateShapes(
        unit.shapes,
        (index % columns) * (unit.width + gap),
        Math.floor(index / columns) * (unit.height + gap),
      ),
    ),
    label,
    caption: `Makes ${count}`,
  });
}
