import { ceilCount, EPSILON } from '../measure/index.js';

/** A ½ in backing seam consumes this much of the joined width. */
export const BACKING_JOIN_LOSS_IN = 1;

function createLayout({ isTurned, backWidthIn, backLengthIn, fabricWidthIn }) {
  const spanIn = isTurned ? backLengthIn : backWidthIn;
  const panelLengthIn = isTurned ? backWidthIn : backLengthIn;
  const panels = Math.max(
    1,
    ceilCount((spanIn - BACKING_JOIN_LOSS_IN) / (fabricWidthIn - BACKING_JOIN_LOSS_IN)),
  );
  const direction = isTurned ? 'horizontal' : 'vertical';
  return {
    isTurned,
    spanIn,
    panels,
    panelLengthIn,
    seams: panels === 1 ? 'none' : direction,
    needIn: panels * panelLengthIn,
  };
}

/** The two straight layouts of a back: selvages along its length (upright) or across it (turned). */
export function createStraightLayouts(back) {
  return {
    upright: createLayout({ ...back, isTurned: false }),
    turned: createLayout({ ...back, isTurned: true }),
  };
}

/** Returns the layout with less fabric. A tie goes to fewer panels, then to `upright`. */
export function selectCheaperLayout({ upright, turned }) {
  if (Math.abs(upright.needIn - turned.needIn) < EPSILON)
    return turned.panels < upright.panels ? turned : upright;
  return turned.needIn < upright.needIn ? turned : upright;
}
