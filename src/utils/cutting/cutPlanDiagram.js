import { createRect } from '../diagram/shapes.js';
import { getPieceLetter } from './pieceLetters.js';
import { expandGrid, listRunGrids, listStripGrids } from './placements.js';

const PIECE_TONES = ['sky', 'cream', 'mint', 'blush', 'indigo', 'gold', 'sage', 'madder'];
/** Past this many pieces, each grid is drawn as one block. */
const MAX_DRAWN_PIECES = 160;
/** Of a longer run, only the first and last strips are drawn. */
const MAX_DRAWN_RUN_STRIPS = 3;
const ROW_GAP_SHARE = 0.02;
const MIN_ROW_PITCH_SHARE = 0.08;

export const getPieceTone = piece => PIECE_TONES[piece % PIECE_TONES.length];

function listRunRows(run, plan) {
  const strips = listRunGrids(run, plan);
  const createRow = (grids, count) => ({ grids, lengthIn: run.stripWidthIn, repeat: count * run.repeat });
  if (strips.length <= MAX_DRAWN_RUN_STRIPS) return strips.map(grids => createRow(grids, 1));
  const label = `${run.lengths.map(({ piece }) => getPieceLetter(plan, piece)).join(', ')}, joined`;
  const fullStrip = { ...strips[0][0], widthIn: plan.usableWidthIn, label };
  return [createRow([fullStrip], strips.length - 1), createRow(strips[strips.length - 1], 1)];
}

function createGridShapes(plan, grid, y, isDetailed) {
  const tone = getPieceTone(grid.piece);
  const label = grid.label ?? getPieceLetter(plan, grid.piece);
  if (!isDetailed)
    return [
      createRect(grid.xIn, y + grid.yIn, grid.columns * grid.widthIn, grid.rows * grid.lengthIn, tone, label),
    ];
  return expandGrid(grid, y).map(({ xIn, yIn, widthIn, lengthIn }) =>
    createRect(xIn, yIn, widthIn, lengthIn, tone, label),
  );
}

/** Draws each distinct strip once, to scale. `rowLabels`, each `{ y, height, text }`, say how many to cut. */
export function createCutPlanDiagram(plan, measure) {
  const width = plan.usableWidthIn;
  const rows = [
    ...plan.runs.flatMap(run => listRunRows(run, plan)),
    ...plan.strips.map(strip => ({
      grids: listStripGrids(strip),
      lengthIn: strip.lengthIn,
      repeat: strip.repeat,
    })),
  ];
  const isDetailed =
    rows.flatMap(row => row.grids).reduce((sum, grid) => sum + grid.columns * grid.rows, 0) <=
    MAX_DRAWN_PIECES;

  const shapes = [];
  const rowLabels = [];
  let height = 0;
  for (const { grids, lengthIn, repeat } of rows) {
    const pitch = Math.max(lengthIn + ROW_GAP_SHARE * width, MIN_ROW_PITCH_SHARE * width);
    const y = height + (pitch - lengthIn) / 2;
    shapes.push(
      createRect(0, y, width, lengthIn, 'waste'),
      ...grids.flatMap(grid => createGridShapes(plan, grid, y, isDetailed)),
    );
    rowLabels.push({ y: height, height: pitch, text: `${repeat} × ${measure.formatLength(lengthIn)}` });
    height += pitch;
  }
  return {
    width,
    height,
    shapes,
    rowLabels,
    labels: { top: `${measure.formatLength(width)} across the fabric` },
    description: `Cutting diagram: the strips that take ${measure.formatLength(plan.lengthIn)} of fabric`,
  };
}
