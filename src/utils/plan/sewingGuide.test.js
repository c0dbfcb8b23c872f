import { createQuilt, ON_POINT_EDIT } from '../../../test/support/planFixtures.js';
import { IMPERIAL } from '../../../test/support/stashFixtures.js';
import { PIECED_BLOCKS } from '../../constants/blocks.js';
import { formatLetter } from '../cutting/index.js';
import { createSewingGuide } from './sewingGuide.js';
import { getTopPieces } from './topPieces.js';

const listSteps = edit => createSewingGuide(createQuilt(edit), IMPERIAL).flatMap(stage => stage.steps);
const getGuideText = edit =>
  listSteps(edit)
    .flatMap(({ text, detail, instructions = [] }) => [text, detail, ...instructions])
    .join(' ');

test('flying geese name their pieces and say how to mark, sew and cut them', () => {
  const [{ text, instructions }] = listSteps();
  expect(text).toBe('48 flying geese units: large Cream (C) and small Indigo (A) squares');
  expect(instructions.join(' ')).toMatch(
    /^Mark one diagonal.* Sew ¼ in from the line on both sides, cut on it/,
  );
});

test('a Sawtooth Star is sewn in three rows', () => {
  expect(listSteps()[1].instructions).toEqual([
    'Row 1, left to right: Cream (B), flying geese unit (C+A), Cream (B).',
    'Row 2, left to right: flying geese unit (C+A), Madder (D), flying geese unit (C+A).',
    'Row 3, left to right: Cream (B), flying geese unit (C+A), Cream (B).',
    'Join the rows top to bottom, pinning where seams meet, and press.',
  ]);
});

test('a Log Cabin starts at its center', () => {
  expect(listSteps({ blockKey: 'log_cabin' })[0].instructions[0]).toMatch(
    /^Section 1, left to right: Madder/,
  );
});

test.each([
  ['sawtooth_star', false],
  ['rail_fence', true],
])('asks to turn the blocks of %s: %s', (blockKey, expected) => {
  expect(getGuideText({ blockKey }).includes('Turn each block')).toBe(expected);
});

test.each([
  ['whole', true],
  ['halved', false],
])(
  'with %s edge cornerstones, sews the sashing rows on before the side triangles: %s',
  (edgeCornerstones, expected) => {
    expect(getGuideText({ ...ON_POINT_EDIT, edgeCornerstones }).includes('first sew each sashing row')).toBe(
      expected,
    );
  },
);

test('one block on point has no side triangles', () => {
  expect(getGuideText({ ...ON_POINT_EDIT, across: 1, down: 1 })).not.toContain('side triangle');
});

test.each([
  ...Object.keys(PIECED_BLOCKS).map(blockKey => ({ blockKey })),
  { ...ON_POINT_EDIT, edgeCornerstones: 'halved' },
  { ...ON_POINT_EDIT, edgeCornerstones: 'halved', across: 1, down: 1 },
  { alternateKey: 'plain' },
  { sashingIn: 2 },
  { sashingIn: 2, hasCornerstones: false },
  { sashingIn: 2, hasOuterSashing: false, across: 1 },
  { sashingIn: 2, hasOuterSashing: false, hasCornerstones: false, down: 1 },
])('the steps use the letter of every piece of %j', edit => {
  const { design, grid } = createQuilt(edit);
  const pieces = Object.values(getTopPieces(design, grid, IMPERIAL)).flat();
  const usedLetters = Array.from(getGuideText(edit).matchAll(/\((.+?)\)/g), match => match[1].split('+'));
  expect(new Set(usedLetters.flat())).toEqual(new Set(pieces.map((_, index) => formatLetter(index))));
});
