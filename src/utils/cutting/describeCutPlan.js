import { EPSILON, formatCount } from '../measure/index.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { createCutPlanDiagram, getPieceLetter, getPieceTone } from './cutPlanDiagram.js';
import { countRunStrips } from './joinedStrips.js';

function describePieces({ widthIn, lengthIn, joinable }, count, measure) {
  if (Math.abs(widthIn - lengthIn) < EPSILON)
    return `${formatCount(count, 'square')} ${measure.formatLength(widthIn)}`;
  return `${formatCount(count, joinable ? 'length' : 'rectangle')} ${measure.formatSize(widthIn, lengthIn)}`;
}

function describeColumns(columns, { pieces }, measure) {
  const describeStack = ({ orientation: { piece }, rowCount, piecesPerRow }, repeat = 1) =>
    `${describePieces(pieces[piece], repeat * rowCount * piecesPerRow, measure)} (${getPieceLetter(piece)})`;
  const isOnePiece = ({ stacks }) => stacks.length === 1 && stacks[0].rowCount === 1;
  const describeSections = ({ widthIn, repeat, stacks }) =>
    `${formatCount(repeat, 'section')} ${measure.formatLength(widthIn)} wide, and cut ${repeat === 1 ? 'it' : 'each'} into ${joinPhrases(stacks.map(stack => describeStack(stack)))}`;

  const directCuts = joinPhrases(
    columns.filter(isOnePiece).map(({ stacks, repeat }) => describeStack(stacks[0], repeat)),
  );
  const sectionCuts = columns.filter(column => !isOnePiece(column)).map(describeSections);
  return [directCuts, ...sectionCuts].filter(Boolean).join('. From the rest cut ');
}

function describeStrip({ lengthIn, repeat, columns }, plan, measure) {
  const strips = `${formatCount(repeat, 'strip')} ${measure.formatLength(lengthIn)} wide`;
  return `Cut ${strips}; from ${repeat === 1 ? 'it' : 'each'} cut ${describeColumns(columns, plan, measure)}.`;
}

function describeRun(run, plan, measure) {
  const strips = `${formatCount(countRunStrips(run), 'strip')} ${measure.formatLength(run.stripWidthIn)} wide`;
  const seam = Math.abs(run.joinLossIn - run.stripWidthIn) < EPSILON ? 'on the diagonal' : 'end to end';
  const joining =
    run.stripCount > 1
      ? `join them ${seam}${run.repeat > 1 ? ` in sets of ${run.stripCount}` : ''}, then `
      : '';
  const lengths = run.lengths.map(
    ({ piece, count }) =>
      `${formatCount(count * run.repeat, 'length')} of ${measure.formatLength(plan.pieces[piece].lengthIn)} (${getPieceLetter(piece)})`,
  );
  const leftover = run.leftoverStrip
    ? ` From ${run.repeat === 1 ? 'the' : 'each'} leftover end cut ${describeColumns(run.leftoverStrip.columns, plan, measure)}.`
    : '';
  return `Cut ${strips}; ${joining}cut ${joinPhrases(lengths)}.${leftover}`;
}

/** The `{ diagram, legend, steps }` of a plan, in the units of `measure`. Letters tie the three together. */
export function describeCutPlan(plan, measure) {
  const legend = plan.pieces
    .map((piece, index) => ({
      tone: getPieceTone(index),
      letter: getPieceLetter(index),
      text: [describePieces(piece, piece.count, measure), piece.label].filter(Boolean).join(' · '),
    }))
    .filter((_, index) => plan.pieces[index].count > 0);
  const sentences = [
    ...plan.runs.map(run => describeRun(run, plan, measure)),
    ...plan.strips.map(strip => describeStrip(strip, plan, measure)),
  ];
  return { diagram: createCutPlanDiagram(plan, measure), legend, steps: sentences.map(text => ({ text })) };
}
