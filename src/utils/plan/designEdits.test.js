import fc from 'fast-check';
import { createDesign, createQuilt } from '../../../test/support/planFixtures.js';
import { IMPERIAL, METRIC } from '../../../test/support/stashFixtures.js';
import { PIECED_BLOCKS } from '../../constants/blocks.js';
import { quiltPlanSchema } from '../storage/schemas/quiltPlan.js';
import { isBlockTurnable } from './blockGeometry.js';
import {
  applyEdit,
  createBlockEdit,
  createBorderEdit,
  createStarterDesign,
  createTurnEdit,
} from './designEdits.js';
import { formatTopSize } from './quiltSize.js';
import { listBlockSizes, listOfferedSizes } from './sizeChoices.js';
import { validateDesign } from './validateDesign.js';

describe('block sizes', () => {
  test.each(['imperial', 'metric'])('the current 12 in size is offered once in %s units', units => {
    expect(listOfferedSizes(createDesign(), units).filter(blockIn => blockIn === 12)).toHaveLength(1);
  });

  test('a seven-cell Bear’s Paw is offered only where a cell is a whole quarter inch', () => {
    expect(listBlockSizes({ blockKey: 'bears_paw' }, 'imperial')).toEqual([7, 10.5, 14]);
  });

  test('metric sizes are in centimeters', () => {
    const sizes = listBlockSizes({ blockKey: 'bears_paw' }, 'metric');
    expect(sizes.map(METRIC.formatLength)).toEqual(['21 cm', '28 cm', '35 cm', '42 cm']);
  });

  test('an 8 in Square in a Square is not offered, as its center falls between ruler marks', () => {
    expect(listBlockSizes({ blockKey: 'square_in_square' }, 'imperial')).not.toContain(8);
  });

  test('a size must also suit the alternate block', () => {
    expect(listBlockSizes({ blockKey: 'bears_paw', alternateKey: 'nine_patch' }, 'imperial')).toEqual([10.5]);
  });

  test.each(['imperial', 'metric'])('every block has at least three %s sizes', units => {
    const blockKeys = Object.keys(PIECED_BLOCKS);
    expect(blockKeys.filter(blockKey => listBlockSizes({ blockKey }, units).length < 3)).toEqual([]);
  });
});

describe('the starter design', () => {
  test.each([
    [36, 48],
    [60, 80],
    [70, 90],
  ])('finishes at exactly %d × %d in', (widthIn, lengthIn) => {
    const design = createStarterDesign({ widthIn, lengthIn }, IMPERIAL);
    expect(formatTopSize(design, IMPERIAL)).toBe(IMPERIAL.formatSize(widthIn, lengthIn));
  });

  test('can be stored and cut for any project size', () => {
    const side = fc.double({ min: 0.125, max: 200, noNaN: true });
    fc.assert(
      fc.property(side, side, fc.constantFrom(IMPERIAL, METRIC), (widthIn, lengthIn, measure) => {
        const design = createStarterDesign({ widthIn, lengthIn }, measure);
        expect(validateDesign(quiltPlanSchema.shape.design.parse(design), measure)).toBeNull();
      }),
    );
  });
});

describe('edits', () => {
  test('rows and columns follow a target size', () => {
    const design = createDesign({ targetSize: { widthIn: 36, lengthIn: 48 } });
    expect(applyEdit(design, { blockIn: 4 }, IMPERIAL)).toMatchObject({ across: 9, down: 12 });
  });

  test('rows and columns stay without a target size', () => {
    expect(applyEdit(createDesign(), { blockIn: 4 }, IMPERIAL)).toMatchObject({ across: 3, down: 4 });
  });

  test('a fitted top is at most 4 in under its target', () => {
    const edit = { targetSize: { widthIn: 64, lengthIn: 65 } };
    expect(applyEdit(createDesign(), edit, IMPERIAL)).toMatchObject({ across: 5, down: 6 });
  });

  test('a new block takes the nearest size that suits it', () => {
    expect(createBlockEdit(createDesign(), 'bears_paw', 'imperial').blockIn).toBe(10.5);
  });

  test('an alternate that shares no size with the new block is dropped', () => {
    const design = createDesign({ alternateKey: 'double_nine_patch', blockIn: 9 });
    expect(createBlockEdit(design, 'bears_paw', 'imperial').alternateKey).toBeNull();
  });

  test('a turn changes one block only', () => {
    const { grid } = createQuilt(createTurnEdit(createDesign(), { row: 1, column: 2 }));
    expect(grid.blocks.filter(block => block.tile.turn !== 0)).toMatchObject([
      { row: 1, column: 2, tile: { turn: 1 } },
    ]);
  });

  test('an outer border keeps its fabric when an inner one is removed', () => {
    const design = createDesign({ borderWidthsIn: [2, 5] });
    expect(createBorderEdit(design, 0, 0)).toMatchObject({
      borderWidthsIn: [5],
      fabrics: { border1: design.fabrics.border2 },
    });
  });
});

test.each([
  ['log_cabin', true],
  ['four_patch', true],
  ['pinwheel', false],
  ['bears_paw', false],
])('a turn changes %s: %s', (blockKey, expected) => {
  expect(isBlockTurnable(blockKey)).toBe(expected);
});

describe('validateDesign', () => {
  test('accepts a top of exactly 200 in', () => {
    expect(validateDesign(createDesign({ blockIn: 10, across: 20, down: 20 }), IMPERIAL)).toBeNull();
  });

  test('refuses a top that a border takes past 200 in', () => {
    const design = createDesign({ blockIn: 10, across: 4, down: 20, borderWidthsIn: [1] });
    expect(validateDesign(design, IMPERIAL)).toMatch(/42.×.202.in.*200.in/);
  });

  test('names the fabric of a piece that is wider than the bolt', () => {
    const measure = { ...IMPERIAL, usableWidthIn: 15 };
    expect(validateDesign(createDesign({ setting: 'on_point' }), measure)).toMatch(
      /^Sky: .*setting square is wider/i,
    );
  });
});
