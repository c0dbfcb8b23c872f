import fc from 'fast-check';
import { createPlanArbitrary } from '../../../test/support/planArbitraries.js';
import { BABY_EDIT, createQuilt, ON_POINT_EDIT } from '../../../test/support/planFixtures.js';
import { IMPERIAL } from '../../../test/support/stashFixtures.js';
import { PIECED_BLOCKS } from '../../constants/blocks.js';
import { SETTING_LABELS, SOLIDS } from '../../constants/quiltPlan.js';
import { runToCompletion } from '../async/slices.js';
import { listPlacements } from '../cutting/placements.js';
import { sumValues } from '../measure/arithmetic.js';
import { planTopCuts } from './planEntries.js';
import { listQuiltPatches } from './quiltPatches.js';
import { measureTop } from './quiltSize.js';
import { getTopPieces } from './topPieces.js';

const CASES = Object.keys(PIECED_BLOCKS).flatMap(blockKey =>
  Object.keys(SETTING_LABELS).map(setting => [blockKey, setting]),
);
/** A color that the generated designs do not use, so that the binding's patches can be told from the top's. */
const BINDING = SOLIDS.black;
/** Published on-point formulas take √2 as 1.414. */
const TOLERANCE_IN = 0.01;
const RULER_STEP_IN = 0.125;

/** The triangles that a labeled square yields, by the rules that quilters use at a ¼ in seam. */
const HALVED_LABELS = ['half-square triangle', 'small flying geese square', 'block corner', 'corner square'];
const QUARTERED_LABELS = ['hourglass', 'large flying geese square', 'setting square', 'edge square'];

const sortSides = sides => [...sides].sort((first, second) => first - second);

function getPieces(edit, measure = IMPERIAL) {
  const { design, grid } = createQuilt(edit);
  return getTopPieces(design, grid, measure);
}

function listTopPatches(edit, measure) {
  const quilt = createQuilt({ ...edit, fabrics: { ...edit.fabrics, binding: [BINDING] } });
  const { patches } = runToCompletion(listQuiltPatches(quilt, measure));
  return patches.filter(patch => patch.fabricKey !== BINDING.color);
}

const listEdges = points => points.map((point, index) => [point, points[(index + 1) % points.length]]);
const getArea = ({ points }) =>
  Math.abs(sumValues(listEdges(points).map(([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1))) / 2;

/** A finished shape is a rectangle's two sides, or a right triangle's long side. */
function measurePatch(patch) {
  const sides = listEdges(patch.points).map(([[x1, y1], [x2, y2]]) => Math.hypot(x2 - x1, y2 - y1));
  const isRectangle = sides.length === 4 && Math.abs(sides[0] - sides[2]) < TOLERANCE_IN;
  return isRectangle ? sortSides(sides.slice(0, 2)) : [2 * Math.sqrt(getArea(patch))];
}

/** The finished shapes that a piece yields. A long sashing strip is drawn as one patch for each cell that it spans. */
function listYields({ widthIn, lengthIn, count, label }, { blockIn, across, sashingIn }) {
  if (HALVED_LABELS.includes(label)) return [{ sides: [(widthIn - 0.875) * Math.SQRT2], count: 2 * count }];
  if (QUARTERED_LABELS.includes(label)) return [{ sides: [widthIn - 1.25], count: 4 * count }];
  if (label !== 'long strip') return [{ sides: sortSides([widthIn - 0.5, lengthIn - 0.5]), count }];
  const crossingCount = Math.floor((lengthIn - 0.5 - across * blockIn + TOLERANCE_IN) / sashingIn);
  return [
    { sides: sortSides([widthIn - 0.5, blockIn]), count: count * across },
    { sides: [sashingIn, widthIn - 0.5], count: count * crossingCount },
  ];
}

/** A piece is never short, except that an on-point top's borders follow its size to the nearest ruler mark. */
function isCutToSize(cutSides, patchSides, isJoinable) {
  const minExcessIn = isJoinable ? -RULER_STEP_IN : -TOLERANCE_IN;
  const excessesIn = cutSides.map((side, index) => side - patchSides[index]);
  return (
    cutSides.length === patchSides.length &&
    excessesIn.every(excessIn => excessIn > minExcessIn && excessIn < RULER_STEP_IN * Math.SQRT2)
  );
}

function listUncutPatches(edit, measure) {
  const yields = Object.entries(getPieces(edit, measure))
    .flatMap(([fabricKey, pieces]) => pieces.map(piece => ({ fabricKey, piece })))
    .flatMap(entry => listYields(entry.piece, edit).map(shape => ({ ...entry, ...shape })))
    .sort((first, second) => sumValues(first.sides) - sumValues(second.sides));
  return listTopPatches(edit, measure).filter(patch => {
    const sides = measurePatch(patch);
    const match = yields.find(
      entry =>
        entry.count > 0 &&
        entry.fabricKey === patch.fabricKey &&
        isCutToSize(entry.sides, sides, entry.piece.joinable),
    );
    if (match) match.count -= 1;
    return !match;
  });
}

function countPlannedPieces(plan) {
  const counts = plan.pieces.map(() => 0);
  const joinedLengths = plan.runs.flatMap(run =>
    run.lengths.map(({ piece, count }) => ({ piece, count: count * run.repeat })),
  );
  const wholePieces = listPlacements(plan).filter(
    ({ piece }) => !joinedLengths.some(length => length.piece === piece),
  );
  [...joinedLengths, ...wholePieces].forEach(({ piece, count = 1 }) => (counts[piece] += count));
  return counts;
}

describe.each(CASES)('%s, %s', (blockKey, setting) => {
  const checkDesigns = (checkDesign, numRuns) =>
    fc.assert(fc.property(createPlanArbitrary(blockKey, setting), checkDesign), { numRuns });

  test('the finished patches add up to the area of the top', () => {
    checkDesigns(({ edit, measure }) => {
      const { widthIn, lengthIn } = measureTop(createQuilt(edit).design, measure);
      const roundingSqIn = setting === 'on_point' ? RULER_STEP_IN * (widthIn + lengthIn) : 1e-6;
      const patchArea = sumValues(listTopPatches(edit, measure).map(getArea));
      expect(Math.abs(patchArea - widthIn * lengthIn)).toBeLessThan(roundingSqIn);
    }, 15);
  });

  test('each patch in the picture has a piece of its fabric and size', () => {
    checkDesigns(({ edit, measure }) => {
      expect(listUncutPatches(edit, measure)).toEqual([]);
    }, 15);
  });

  test('the cutting plans place every piece', () => {
    checkDesigns(({ edit, measure }) => {
      for (const plan of Object.values(runToCompletion(planTopCuts(createQuilt(edit).design, measure))))
        expect(countPlannedPieces(plan)).toEqual(plan.pieces.map(piece => piece.count));
    }, 3);
  });
});

test('108 four-inch half-square triangles take 54 squares of 4⅞ in from each fabric', () => {
  const squares = [{ widthIn: 4.875, lengthIn: 4.875, count: 54 }];
  expect(Object.values(getPieces(BABY_EDIT))).toMatchObject([squares, squares]);
});

test('one 12 in Sawtooth Star is cut with no-waste geese', () => {
  expect(getPieces({ across: 1, down: 1 })).toMatchObject({
    [SOLIDS.madder.color]: [{ widthIn: 6.5, count: 1 }],
    [SOLIDS.indigo.color]: [{ widthIn: 3.875, count: 4 }],
    [SOLIDS.cream.color]: [
      { widthIn: 3.5, count: 4 },
      { widthIn: 7.25, count: 1 },
    ],
  });
});

test('4 × 4 on point with sashing and two borders is 25 blocks and finishes at 96 × 96 in', () => {
  const { design, grid } = createQuilt(ON_POINT_EDIT);
  expect(grid.blocks).toHaveLength(25);
  expect(measureTop(design, IMPERIAL)).toMatchObject({ widthIn: 96, lengthIn: 96 });
});
