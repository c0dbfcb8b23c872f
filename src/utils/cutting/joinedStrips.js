import { ceilCount, floorCount, isAtMost } from '../measure/index.js';

/** A straight join with a ¼ in seam. */
const DEFAULT_JOIN_LOSS_IN = 0.5;

export const getJoinLossIn = piece => piece.joinLossIn ?? DEFAULT_JOIN_LOSS_IN;

/** Whether `pieces` is a single joined strip, such as a binding. */
export const isOneStrip = pieces => pieces.length === 1 && pieces[0].joinable && pieces[0].count === 1;

export function getJoinedLengthIn(stripCount, usableWidthIn, joinLossIn) {
  return stripCount * usableWidthIn - (stripCount - 1) * joinLossIn;
}

/** The fewest strips of `usableWidthIn` that join to at least `lengthIn`. */
export function countJoinedStrips(lengthIn, usableWidthIn, joinLossIn) {
  return Math.max(1, ceilCount((lengthIn - joinLossIn) / (usableWidthIn - joinLossIn)));
}

/*
 * A run is strips joined end to end and then cut into lengths:
 *   { stripWidthIn, joinLossIn, stripCount, leftoverIn, lengths: [{ piece, count }], repeat }
 */
function createRun(pieces, lengths, repeat, usableWidthIn) {
  const firstPiece = pieces[lengths[0].piece];
  const joinLossIn = getJoinLossIn(firstPiece);
  const totalIn = lengths.reduce((sum, { piece, count }) => sum + count * pieces[piece].lengthIn, 0);
  const stripCount = countJoinedStrips(totalIn, usableWidthIn, joinLossIn);
  const leftoverIn = getJoinedLengthIn(stripCount, usableWidthIn, joinLossIn) - totalIn;
  return { stripWidthIn: firstPiece.widthIn, joinLossIn, stripCount, leftoverIn, lengths, repeat };
}

export const countRunStrips = run => run.repeat * run.stripCount;

/** Plans joinable pieces of one strip width. Of the ways that take the fewest strips, it picks the least sewing. */
function planGroup(pieces, indexes, usableWidthIn) {
  const isShort = piece => isAtMost(pieces[piece].lengthIn, usableWidthIn);
  const longIndexes = indexes.filter(piece => !isShort(piece));
  const joinTogether = group =>
    createRun(
      pieces,
      group.map(piece => ({ piece, count: pieces[piece].count })),
      1,
      usableWidthIn,
    );
  const countStrips = runs => runs.reduce((sum, run) => sum + countRunStrips(run), 0);

  const separateRuns = longIndexes.map(piece =>
    createRun(pieces, [{ piece, count: 1 }], pieces[piece].count, usableWidthIn),
  );
  const sharedRuns = longIndexes.length > 0 ? [joinTogether(longIndexes)] : [];
  const longRuns = countStrips(sharedRuns) < countStrips(separateRuns) ? sharedRuns : separateRuns;

  const shortStripCount = indexes
    .filter(isShort)
    .reduce(
      (sum, piece) => sum + pieces[piece].count / floorCount(usableWidthIn / pieces[piece].lengthIn),
      0,
    );
  const allJoined = joinTogether(indexes);
  return allJoined.stripCount < countStrips(longRuns) + ceilCount(shortStripCount) ? [allJoined] : longRuns;
}

/** The runs for the joinable pieces that need joins or save fabric by them. The rest are cut like any other. */
export function planJoinedRuns(pieces, usableWidthIn) {
  const groups = new Map();
  pieces.forEach((piece, index) => {
    if (!piece.joinable || piece.count === 0) return;
    const key = `${piece.widthIn.toFixed(6)}:${getJoinLossIn(piece).toFixed(6)}`;
    groups.set(key, [...(groups.get(key) ?? []), index]);
  });
  return Array.from(groups.values()).flatMap(indexes => planGroup(pieces, indexes, usableWidthIn));
}
