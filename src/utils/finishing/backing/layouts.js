import { ceilCount, floorCount, isAtMost, roundUpToStep } from '../../measure/index.js';

/*
 * The geometry of a back. Its span runs from selvage to selvage, and its run along the fabric.
 *
 * A request is `{ type, isTurned, spanIn, runIn, overhangIn, fabricWidthIn, directional, repeatIn, crossRepeatIn }`.
 * A layout is its request plus:
 *   method     'upright', 'turned', 'tight', 'split' or 'diagonal'
 *   lengths    the full-width cuts from the bolt, each `{ startIn, lengthIn }`
 *   needIn     where the last cut ends
 *   seamLines  the finished seams, each `[[span, run], [span, run]]`
 */

export const BACKING_SEAM_IN = 0.5;
const JOIN_LOSS_IN = 2 * BACKING_SEAM_IN;

/** A piece at an edge that finishes narrower than this is a sliver. */
const MIN_EDGE_PIECE_IN = 6;
/** How far a seam stays inside the edge of the top, so that an off-center top still covers it. */
const SEAM_INSET_IN = 2;
const SPLIT_STRIP_COUNTS = [4, 3, 2];
const MAX_DIAGONAL_SPAN_RATIO = 1.5;
/** A long bias seam is never sewn exactly, so a diagonal back comes out this much larger and is trimmed. */
const DIAGONAL_TRIM = { spanIn: 0.5, runIn: 1 };

const getMinEdgeDistance = ({ overhangIn }) => Math.max(MIN_EDGE_PIECE_IN, overhangIn + SEAM_INSET_IN);

const createLengthwiseSeam = (offsetIn, { runIn }) => [
  [offsetIn, 0],
  [offsetIn, runIn],
];

/** Returns `count` lengths of the whole run. Each starts at the same point of the print's repeat. */
function createFullLengths({ runIn, repeatIn }, count) {
  const pitchIn = repeatIn ? roundUpToStep(runIn, repeatIn) : runIn;
  return Array.from({ length: count }, (_, index) => ({ startIn: index * pitchIn, lengthIn: runIn }));
}

function createLayout(request, properties) {
  const { startIn, lengthIn } = properties.lengths[properties.lengths.length - 1];
  return { ...request, ...properties, needIn: startIn + lengthIn };
}

/** The width that each panel after the first adds. To match across a seam, it is a whole number of repeats. */
export function getAddedWidth({ fabricWidthIn, crossRepeatIn }) {
  const widthIn = fabricWidthIn - JOIN_LOSS_IN;
  return crossRepeatIn ? floorCount(widthIn / crossRepeatIn) * crossRepeatIn : widthIn;
}

/** Full-width panels side by side, trimmed equally at both edges. Null when the print cannot be matched. */
export function createStraightLayout(request) {
  const { spanIn, fabricWidthIn, isTurned } = request;
  const addedWidthIn = getAddedWidth(request);
  const needsSeam = !isAtMost(spanIn, fabricWidthIn);
  if (needsSeam && addedWidthIn === 0) return null;

  const seamCount = needsSeam ? ceilCount((spanIn - fabricWidthIn) / addedWidthIn) : 0;
  const firstOffsetIn = (spanIn - (seamCount - 1) * addedWidthIn) / 2;
  return createLayout(request, {
    method: isTurned ? 'turned' : 'upright',
    lengths: createFullLengths(request, seamCount + 1),
    seamLines: Array.from({ length: seamCount }, (_, index) =>
      createLengthwiseSeam(firstOffsetIn + index * addedWidthIn, request),
    ),
  });
}

/**
 * One panel fewer, where the seams alone cost a panel. They come out of the overhang instead, which leaves
 * `spanOverhangIn` at two edges. Null where that does not apply.
 */
export function createTightLayout(request) {
  const { spanIn, fabricWidthIn, overhangIn, crossRepeatIn } = request;
  const panelCount = ceilCount(spanIn / fabricWidthIn);
  const sewnSpanIn = panelCount * fabricWidthIn - (panelCount - 1) * JOIN_LOSS_IN;
  const spanOverhangIn = overhangIn - (spanIn - sewnSpanIn) / 2;
  if (crossRepeatIn || isAtMost(spanIn, sewnSpanIn) || isAtMost(spanOverhangIn, 0)) return null;
  return { ...createStraightLayout({ ...request, spanIn: sewnSpanIn }), method: 'tight', spanOverhangIn };
}

/**
 * Replaces a narrow last panel with one short length, split into `stripCount` strips that are joined end to
 * end. The joined strip follows the first panel. Null where the last panel is too wide for that.
 */
export function createSplitLayout(request, { roundCutSize }) {
  const { spanIn, runIn, fabricWidthIn } = request;
  const addedWidthIn = getAddedWidth(request);
  const fullPanelCount = ceilCount((spanIn - fabricWidthIn) / addedWidthIn);
  if (fullPanelCount < 1) return null;

  const minEdgeDistanceIn = getMinEdgeDistance(request);
  const isStripAtEdge = fullPanelCount === 1;
  const minStripWidthIn = Math.max(
    spanIn - fullPanelCount * addedWidthIn,
    isStripAtEdge ? minEdgeDistanceIn + BACKING_SEAM_IN : 0,
  );
  const stripCount = SPLIT_STRIP_COUNTS.find(
    count =>
      isAtMost(minStripWidthIn, fabricWidthIn / count) &&
      isAtMost(minEdgeDistanceIn + BACKING_SEAM_IN, runIn / count),
  );
  if (!stripCount) return null;

  // At an edge the strip keeps its whole width, and the panel is trimmed. Otherwise both edges are trimmed equally.
  const stripSpanIn = fabricWidthIn / stripCount - (isStripAtEdge ? BACKING_SEAM_IN : JOIN_LOSS_IN);
  const stripStartIn = isStripAtEdge
    ? spanIn - stripSpanIn
    : (spanIn - stripSpanIn - (fullPanelCount - 2) * addedWidthIn) / 2;
  const stripEndIn = stripStartIn + stripSpanIn;
  const laterOffsets = Array.from(
    { length: fullPanelCount - 1 },
    (_, index) => stripEndIn + index * addedWidthIn,
  );
  const shortLengthIn = roundCutSize((runIn + (stripCount - 1) * JOIN_LOSS_IN) / stripCount);
  const joins = Array.from({ length: stripCount - 1 }, (_, index) => {
    const joinRunIn = (index + 1) * (shortLengthIn - JOIN_LOSS_IN) + BACKING_SEAM_IN;
    return [
      [stripStartIn, joinRunIn],
      [stripEndIn, joinRunIn],
    ];
  });

  return createLayout(request, {
    method: 'split',
    stripCount,
    lengths: [
      ...createFullLengths(request, fullPanelCount),
      { startIn: fullPanelCount * runIn, lengthIn: shortLengthIn },
    ],
    seamLines: [
      ...[stripStartIn, ...laterOffsets].map(offsetIn => createLengthwiseSeam(offsetIn, request)),
      ...joins,
    ],
  });
}

/**
 * The length L of fabric of width F whose two triangles, slid and sewn, make `spanIn` × `runIn`.
 * Sliding leaves a run of kL, where k = 2 − span ÷ F, and the seam takes JOIN_LOSS_IN × √(L² + F²) ÷ F of it.
 * This is the larger root of that equation, squared.
 */
function solveDiagonalLength({ spanIn, runIn, fabricWidthIn }) {
  const runRatio = 2 - spanIn / fabricWidthIn;
  const quadraticTerm = runRatio ** 2 - (JOIN_LOSS_IN / fabricWidthIn) ** 2;
  const halfLinearTerm = runRatio * runIn;
  const constantTerm = runIn ** 2 - JOIN_LOSS_IN ** 2;
  return (halfLinearTerm + Math.sqrt(halfLinearTerm ** 2 - quadraticTerm * constantTerm)) / quadraticTerm;
}

/** One length cut corner to corner, with one triangle slid `slideIn` along the cut. Null where that does not apply. */
export function createDiagonalLayout(request, { roundCutSize }) {
  const { spanIn, runIn, fabricWidthIn } = request;
  // The seam drifts across the span from one end of the run to the other, and must stay clear of both edges.
  const maxDriftIn = spanIn - 2 * getMinEdgeDistance(request);
  const isInRange =
    !isAtMost(spanIn, fabricWidthIn) && isAtMost(spanIn, MAX_DIAGONAL_SPAN_RATIO * fabricWidthIn);
  if (!isInRange || maxDriftIn < fabricWidthIn / 2) return null;

  const sewnSpanIn = spanIn + DIAGONAL_TRIM.spanIn;
  const coveringLengthIn = solveDiagonalLength({
    spanIn: sewnSpanIn,
    runIn: runIn + DIAGONAL_TRIM.runIn,
    fabricWidthIn,
  });
  const lengthIn = roundCutSize(Math.max(coveringLengthIn, (runIn * fabricWidthIn) / maxDriftIn));
  const diagonalIn = Math.hypot(lengthIn, fabricWidthIn);
  const driftIn = (runIn * fabricWidthIn) / lengthIn;

  return createLayout(request, {
    method: 'diagonal',
    slideIn: roundCutSize(
      ((sewnSpanIn - fabricWidthIn) * diagonalIn + JOIN_LOSS_IN * lengthIn) / fabricWidthIn,
    ),
    lengths: [{ startIn: 0, lengthIn }],
    seamLines: [
      [
        [(spanIn + driftIn) / 2, 0],
        [(spanIn - driftIn) / 2, runIn],
      ],
    ],
  });
}

/** Converts a `[span, run]` point of `layout` to `[x, y]`, where x runs across the quilt and y down it. */
export function convertToQuiltPoint({ isTurned }, [span, run]) {
  return isTurned ? [run, span] : [span, run];
}

/** Returns the finished back's `[widthIn, lengthIn]`. */
export function getBackSize(layout) {
  return convertToQuiltPoint(layout, [layout.spanIn, layout.runIn]);
}
