import { formatCount, isAtMost, isSameLength } from '../measure/index.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { createCutPlanDiagram, getPieceTone } from './cutPlanDiagram.js';
import { countRunStrips } from './joinedStrips.js';
import { getPieceLetter } from './pieceLetters.js';

export function formatPieceCount({ widthIn, lengthIn, joinable }, count, measure) {
  if (isSameLength(widthIn, lengthIn))
    return `${formatCount(count, 'square')} ${measure.formatLength(widthIn)}`;
  return `${formatCount(count, joinable ? 'length' : 'rectangle')} ${measure.formatSize(widthIn, lengthIn)}`;
}

function describeStack({ orientation: { piece }, rowCount, piecesPerRow }, repeat, plan, measure) {
  return `${formatPieceCount(plan.pieces[piece], repeat * rowCount * piecesPerRow, measure)} (${getPieceLetter(plan, piece)})`;
}

function describeSections({ widthIn, repeat, stacks }, plan, measure) {
  const pieces = joinPhrases(stacks.map(stack => describeStack(stack, 1, plan, measure)));
  const needsTrim = stacks.some(stack => !isAtMost(widthIn, stack.piecesPerRow * stack.orientation.widthIn));
  return `${formatCount(repeat, 'section')} ${measure.formatLength(widthIn)} wide, and cut ${repeat === 1 ? 'it' : 'each'} into ${pieces}${needsTrim ? ', trimming them to size' : ''}`;
}

/**
 * The cuts across a strip that is `stripWidthIn` wide, each `{ text, trimIn? }`. Those that need the strip trimmed to
 * `trimIn` come last, widest first.
 */
function listCrosscuts(columns, stripWidthIn, plan, measure) {
  const isSingleRow = ({ stacks }) => stacks.length === 1 && stacks[0].rowCount === 1;
  const getRowLengthIn = ({ stacks }) => stacks[0].orientation.lengthIn;
  const rowColumns = columns.filter(isSingleRow);
  const rowCuts = Array.from(new Set(rowColumns.map(getRowLengthIn)))
    .sort((first, second) => second - first)
    .map(lengthIn => ({
      text: joinPhrases(
        rowColumns
          .filter(column => getRowLengthIn(column) === lengthIn)
          .map(({ stacks, repeat }) => describeStack(stacks[0], repeat, plan, measure)),
      ),
      trimIn: isAtMost(stripWidthIn, lengthIn) ? null : lengthIn,
    }));
  const sectionCuts = columns
    .filter(column => !isSingleRow(column))
    .map(column => ({ text: describeSections(column, plan, measure) }));
  return [...rowCuts.filter(cut => !cut.trimIn), ...sectionCuts, ...rowCuts.filter(cut => cut.trimIn)];
}

/** One sentence for each of `crosscuts`. `source` names what the first is cut from, and `dimension` what a trim reduces. */
function describeCrosscuts(crosscuts, { source, dimension = 'wide' }, measure) {
  const sentences = crosscuts.map(({ text, trimIn }, index) => {
    const fabric = index === 0 ? source : 'the rest';
    return trimIn
      ? `Trim ${fabric} to ${measure.formatLength(trimIn)} ${dimension} and cut ${text}.`
      : `From ${fabric} cut ${text}.`;
  });
  return sentences.join(' ');
}

function describeStrip({ lengthIn, repeat, columns }, plan, measure) {
  const [noun, dimension] = isAtMost(lengthIn, plan.usableWidthIn)
    ? ['strip', 'wide']
    : ['full-width panel', 'long'];
  const strips = `${formatCount(repeat, noun)} ${measure.formatLength(lengthIn)} ${dimension}`;
  const crosscuts = listCrosscuts(columns, lengthIn, plan, measure);
  const text = describeCrosscuts(crosscuts, { source: repeat === 1 ? 'it' : 'each', dimension }, measure);
  return `Cut ${strips}; ${text[0].toLowerCase()}${text.slice(1)}`;
}

function describeLeftover({ leftoverStrip, stripWidthIn, repeat }, plan, measure) {
  const crosscuts = listCrosscuts(leftoverStrip.columns, stripWidthIn, plan, measure);
  return describeCrosscuts(crosscuts, { source: `${repeat === 1 ? 'the' : 'each'} leftover end` }, measure);
}

function describeRun(run, plan, measure) {
  const strips = `${formatCount(countRunStrips(run), 'strip')} ${measure.formatLength(run.stripWidthIn)} wide`;
  const seam = isSameLength(run.joinLossIn, run.stripWidthIn) ? 'on the diagonal' : 'end to end';
  const joining =
    run.stripCount > 1
      ? `join them ${seam}${run.repeat > 1 ? ` in sets of ${run.stripCount}` : ''}, then `
      : '';
  const lengths = run.lengths.map(
    ({ piece, count }) =>
      `${formatCount(count * run.repeat, 'length')} of ${measure.formatLength(plan.pieces[piece].lengthIn)} (${getPieceLetter(plan, piece)})`,
  );
  const sources = run.sourceNote ? ` (${run.sourceNote})` : '';
  const leftover = run.leftoverStrip ? ` ${describeLeftover(run, plan, measure)}` : '';
  return `Cut ${strips}${sources}; ${joining}cut ${joinPhrases(lengths)}.${leftover}`;
}

/**
 * The `{ diagram, legend, steps }` of a plan, in the units of `measure`. Letters tie the three together. A piece may
 * bring its own `letter`, and a run a `sourceNote` that says where its strips come from.
 */
export function describeCutPlan(plan, measure) {
  const legend = plan.pieces
    .map((piece, index) => ({
      tone: getPieceTone(index),
      letter: getPieceLetter(plan, index),
      text: [formatPieceCount(piece, piece.count, measure), piece.label].filter(Boolean).join(' · '),
    }))
    .filter((_, index) => plan.pieces[index].count > 0);
  const sentences = [
    ...plan.runs.map(run => describeRun(run, plan, measure)),
    ...plan.strips.map(strip => describeStrip(strip, plan, measure)),
  ];
  return { diagram: createCutPlanDiagram(plan, measure), legend, steps: sentences.map(text => ({ text })) };
}
