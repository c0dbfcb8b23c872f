import fc from 'fast-check';
import { isOnFabric } from '../../../test/support/cutPlanAssertions.js';
import { fitPieces, layOutOneSize, planCuts } from './index.js';
import { listPlacements } from './placements.js';

const FAT_QUARTER = { widthIn: 22, lengthIn: 18 };
const sizeArbitrary = fc.integer({ min: 12, max: 100 }).map(eighths => eighths / 8);
const piecesArbitrary = fc.array(
  fc.record({
    widthIn: sizeArbitrary,
    lengthIn: sizeArbitrary,
    count: fc.integer({ min: 1, max: 30 }),
    joinable: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);

test('four fat quarters yield 48 of 54 squares of 4⅞ in', () => {
  const fit = fitPieces({
    pieces: [{ widthIn: 4.875, lengthIn: 4.875, count: 54 }],
    cuts: [{ ...FAT_QUARTER, count: 4 }],
  });
  expect(fit).toMatchObject({ fits: false, placedCounts: [48], remainingPieces: [{ count: 6 }] });
});

test('reports the length taken from each copy', () => {
  const fit = fitPieces({
    pieces: [{ widthIn: 5, lengthIn: 5, count: 16 }],
    cuts: [{ ...FAT_QUARTER, count: 3 }],
  });
  expect(fit.usage).toEqual([[15, 5]]);
});

test.each([
  [139, true],
  [140, false],
])('%d in of diagonally joined binding from a fat quarter: %s', (lengthIn, expected) => {
  const pieces = [{ widthIn: 2.5, lengthIn, count: 1, joinable: true, joinLossIn: 2.5 }];
  expect(fitPieces({ pieces, cuts: [{ ...FAT_QUARTER, count: 1 }] }).fits).toBe(expected);
});

test('joins binding across several cuts', () => {
  const pieces = [{ widthIn: 2.5, lengthIn: 180, count: 1, joinable: true, joinLossIn: 2.5 }];
  expect(fitPieces({ pieces, cuts: [{ ...FAT_QUARTER, count: 2 }] }).usage).toEqual([[17.5, 7.5]]);
});

test('fits on exactly the length that the planner asks for', () => {
  fc.assert(
    fc.property(piecesArbitrary, pieces => {
      const { lengthIn } = planCuts({ pieces, usableWidthIn: 40 });
      expect(
        fitPieces({
          pieces,
          cuts: [
            { widthIn: 5, lengthIn: 5, count: 2 },
            { widthIn: 40, lengthIn, count: 1 },
          ],
        }).fits,
      ).toBe(true);
    }),
  );
});

test('never places more area than it uses, or uses more than a cut holds', () => {
  fc.assert(
    fc.property(piecesArbitrary, fc.integer({ min: 1, max: 6 }), (pieces, count) => {
      const {
        placedCounts,
        usage: [usedLengths],
      } = fitPieces({ pieces, cuts: [{ ...FAT_QUARTER, count }] });
      const placedArea = pieces.reduce(
        (sum, piece, index) => sum + placedCounts[index] * piece.widthIn * piece.lengthIn,
        0,
      );
      expect(placedArea).toBeLessThanOrEqual(
        usedLengths.reduce((sum, usedIn) => sum + usedIn * FAT_QUARTER.widthIn, 0),
      );
      expect(Math.max(0, ...usedLengths)).toBeLessThanOrEqual(FAT_QUARTER.lengthIn);
    }),
  );
});

test.each([
  [false, 16],
  [true, 15],
])('4 × 6 in pieces from a fat quarter, directional %s: %d', (directional, expected) => {
  expect(
    layOutOneSize({ fabricWidthIn: 22, fabricLengthIn: 18, pieceWidthIn: 4, pieceLengthIn: 6, directional })
      .count,
  ).toBe(expected);
});

test('groups copies that are cut alike into one layout', () => {
  const { layouts } = fitPieces({
    pieces: [{ widthIn: 4.875, lengthIn: 4.875, count: 54 }],
    cuts: [{ ...FAT_QUARTER, count: 6 }],
  });
  expect(layouts).toMatchObject([
    { copyCount: 4, sheet: FAT_QUARTER, plan: { pieces: [{ count: 12 }] } },
    { copyCount: 1, sheet: FAT_QUARTER, plan: { pieces: [{ count: 6 }] } },
  ]);
});

test('the layouts hold every placed piece within its sheet', () => {
  fc.assert(
    fc.property(piecesArbitrary, fc.integer({ min: 1, max: 8 }), (sizes, count) => {
      const pieces = sizes.map((piece, index) => ({ ...piece, index }));
      const fit = fitPieces({ pieces, cuts: [{ ...FAT_QUARTER, count }] });
      const laidOutCounts = pieces.map(() => 0);
      for (const { plan, copyCount, sheet } of fit.layouts) {
        if (!sheet) laidOutCounts[plan.pieces[0].index] += plan.pieces[0].count;
        for (const placement of sheet ? listPlacements(plan) : []) {
          expect(isOnFabric(placement, { usableWidthIn: sheet.widthIn, lengthIn: sheet.lengthIn })).toBe(
            true,
          );
          laidOutCounts[plan.pieces[placement.piece].index] += copyCount;
        }
      }
      fit.placedCounts.forEach((placedCount, index) =>
        expect(laidOutCounts[index]).toBeGreaterThanOrEqual(placedCount),
      );
    }),
  );
});
