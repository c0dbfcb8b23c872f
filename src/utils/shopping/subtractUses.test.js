import { BINDING_NEED, CRIB_BATTING_NEED, IMPERIAL } from '../../../test/support/stashFixtures.js';
import { calculate } from '../calculators/index.js';
import { createPiecesNeed } from '../needs/fabricNeed.js';
import { createSquarePiece } from '../piecing/index.js';
import { subtractUses } from './subtractUses.js';

const createNeed = (...pieces) => createPiecesNeed({ role: 'Squares', pieces, fabricWidthIn: 40 });
const getRemainder = (need, usedNeed) => subtractUses(need, [{ need: usedNeed }], IMPERIAL)?.need ?? null;

const USED_NEED = createNeed(createSquarePiece(5, 8));

test('more pieces of the same size leave the difference', () => {
  expect(getRemainder(createNeed(createSquarePiece(5, 24)), USED_NEED)).toMatchObject({
    lengthIn: 10,
    pieces: [{ count: 16 }],
  });
});

test('larger pieces are all still to cut', () => {
  expect(getRemainder(createNeed(createSquarePiece(5.125, 8)), USED_NEED).pieces).toMatchObject([
    { count: 8 },
  ]);
});

test('smaller pieces are trimmed from those that were cut', () => {
  expect(getRemainder(createNeed(createSquarePiece(4, 8)), USED_NEED)).toBeNull();
});

test('a small piece does not take the large one of an unchanged need', () => {
  const need = createNeed(createSquarePiece(3, 4), createSquarePiece(6, 4));
  expect(getRemainder(need, { ...need, pieces: [...need.pieces].reverse() })).toBeNull();
});

test('a longer binding leaves the added length and one join', () => {
  const [need] = calculate('binding_straight', { widthIn: 70, lengthIn: 80 }).needs;
  expect(getRemainder(need, BINDING_NEED).pieces).toMatchObject([{ lengthIn: 22.5 }]);
});

test.each([
  ['binding', BINDING_NEED],
  ['batting', CRIB_BATTING_NEED],
])('an unchanged %s leaves nothing', (_, need) => {
  expect(getRemainder(need, need)).toBeNull();
});
