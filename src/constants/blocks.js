import {
  defineFourPatch,
  defineGoose,
  defineHalfSquare,
  defineNinePatch,
  definePatch,
  defineQuarterSquare,
  defineSquareInSquare,
} from './blockUnits.js';

/**
 * Traditional blocks on a square of `gridSize` cells. `units` appear once. `rotatedUnits` appear four times, a
 * quarter turn apart around the center. `arrangement` is the key of ARRANGEMENT_LABELS that the block starts in.
 */
export const PIECED_BLOCKS = {
  sawtooth_star: {
    name: 'Sawtooth Star',
    gridSize: 4,
    units: [definePatch(1, 1, 'accent', 2)],
    rotatedUnits: [definePatch(0, 0, 'background'), defineGoose(1, 0, 'background', 'main', 'down')],
  },
  half_square_triangle: {
    name: 'Half-Square Triangle',
    gridSize: 1,
    arrangement: 'zigzag',
    units: [defineHalfSquare(0, 0, 'main', 'topLeft')],
  },
  nine_patch: { name: 'Nine Patch', gridSize: 3, units: defineNinePatch(0, 0, 'main') },
  log_cabin: {
    name: 'Log Cabin',
    gridSize: 8,
    arrangement: 'barn_raising',
    units: [
      definePatch(3, 3, 'accent', 2),
      ...[1, 2, 3].flatMap(ring => [
        definePatch(4 + ring, 4 - ring, 'background', 1, 2 * ring),
        definePatch(4 - ring, 4 + ring, 'background', 2 * ring + 1, 1),
        definePatch(3 - ring, 4 - ring, 'main', 1, 2 * ring + 1),
        definePatch(3 - ring, 3 - ring, 'main', 2 * ring + 2, 1),
      ]),
    ],
  },
  pinwheel: { name: 'Pinwheel', gridSize: 2, rotatedUnits: [defineHalfSquare(0, 0, 'main', 'topRight')] },
  ohio_star: {
    name: 'Ohio Star',
    gridSize: 3,
    units: [definePatch(1, 1, 'accent')],
    rotatedUnits: [definePatch(0, 0, 'background'), defineQuarterSquare(1, 0, 'main')],
  },
  churn_dash: {
    name: 'Churn Dash',
    gridSize: 6,
    units: [definePatch(2, 2, 'background', 2)],
    rotatedUnits: [
      defineHalfSquare(0, 0, 'main', 'bottomRight', 2),
      definePatch(2, 0, 'background', 2, 1),
      definePatch(2, 1, 'accent', 2, 1),
    ],
  },
  bears_paw: {
    name: 'Bear’s Paw',
    gridSize: 7,
    units: [definePatch(3, 3, 'main')],
    rotatedUnits: [
      definePatch(0, 0, 'background'),
      defineHalfSquare(1, 0, 'main', 'bottomLeft'),
      defineHalfSquare(2, 0, 'main', 'bottomLeft'),
      defineHalfSquare(0, 1, 'main', 'topRight'),
      defineHalfSquare(0, 2, 'main', 'topRight'),
      definePatch(1, 1, 'accent', 2),
      definePatch(3, 0, 'background', 1, 3),
    ],
  },
  flying_geese: {
    name: 'Flying Geese',
    gridSize: 2,
    units: [defineGoose(0, 0, 'main', 'background', 'up'), defineGoose(0, 1, 'accent', 'background', 'up')],
  },
  rail_fence: {
    name: 'Rail Fence',
    gridSize: 3,
    arrangement: 'woven',
    units: ['main', 'accent', 'background'].map((part, row) => definePatch(0, row, part, 3, 1)),
  },
  friendship_star: {
    name: 'Friendship Star',
    gridSize: 3,
    units: [definePatch(1, 1, 'main')],
    rotatedUnits: [definePatch(0, 0, 'background'), defineHalfSquare(1, 0, 'main', 'bottomLeft')],
  },
  shoo_fly: {
    name: 'Shoo Fly',
    gridSize: 3,
    units: [definePatch(1, 1, 'accent')],
    rotatedUnits: [defineHalfSquare(0, 0, 'main', 'bottomRight'), definePatch(1, 0, 'background')],
  },
  four_patch: { name: 'Four Patch', gridSize: 2, units: defineFourPatch(0, 0, 'main') },
  hourglass: {
    name: 'Hourglass',
    gridSize: 1,
    arrangement: 'woven',
    units: [defineQuarterSquare(0, 0, 'main')],
  },
  square_in_square: {
    name: 'Square in a Square',
    gridSize: 2,
    units: [defineSquareInSquare(0, 0, 'main', 2)],
  },
  broken_dishes: {
    name: 'Broken Dishes',
    gridSize: 2,
    units: [
      defineHalfSquare(0, 0, 'main', 'bottomRight'),
      defineHalfSquare(1, 0, 'accent', 'topRight'),
      defineHalfSquare(0, 1, 'accent', 'bottomLeft'),
      defineHalfSquare(1, 1, 'main', 'topLeft'),
    ],
  },
  dutchmans_puzzle: {
    name: 'Dutchman’s Puzzle',
    gridSize: 4,
    rotatedUnits: [
      defineGoose(0, 0, 'accent', 'background', 'up'),
      defineGoose(0, 1, 'main', 'background', 'up'),
    ],
  },
  jacobs_ladder: {
    name: 'Jacob’s Ladder',
    gridSize: 6,
    arrangement: 'diamonds',
    units: [
      ...defineFourPatch(0, 0, 'accent'),
      ...defineFourPatch(4, 0, 'accent'),
      ...defineFourPatch(2, 2, 'accent'),
      ...defineFourPatch(0, 4, 'accent'),
      ...defineFourPatch(4, 4, 'accent'),
      defineHalfSquare(2, 0, 'main', 'bottomLeft', 2),
      defineHalfSquare(4, 2, 'main', 'bottomLeft', 2),
      defineHalfSquare(0, 2, 'main', 'topRight', 2),
      defineHalfSquare(2, 4, 'main', 'topRight', 2),
    ],
  },
  courthouse_steps: {
    name: 'Courthouse Steps',
    gridSize: 8,
    units: [
      definePatch(3, 3, 'accent', 2),
      ...[1, 2, 3].flatMap(ring => [
        definePatch(4 - ring, 3 - ring, 'background', 2 * ring, 1),
        definePatch(4 - ring, 4 + ring, 'background', 2 * ring, 1),
        definePatch(3 - ring, 3 - ring, 'main', 1, 2 * ring + 2),
        definePatch(4 + ring, 3 - ring, 'main', 1, 2 * ring + 2),
      ]),
    ],
  },
  rising_star: {
    name: 'Rising Star',
    gridSize: 8,
    units: [definePatch(3, 3, 'accent', 2)],
    rotatedUnits: [
      definePatch(0, 0, 'background', 2),
      defineGoose(2, 0, 'background', 'main', 'down', 2),
      definePatch(2, 2, 'background'),
      defineGoose(3, 2, 'background', 'accent', 'down'),
    ],
  },
  clays_choice: {
    name: 'Clay’s Choice',
    gridSize: 4,
    rotatedUnits: [
      definePatch(0, 0, 'accent'),
      definePatch(0, 1, 'background'),
      defineHalfSquare(1, 0, 'main', 'bottomLeft'),
      defineHalfSquare(1, 1, 'main', 'topRight'),
    ],
  },
  sisters_choice: {
    name: 'Sister’s Choice',
    gridSize: 5,
    units: defineNinePatch(1, 1, 'accent'),
    rotatedUnits: [
      definePatch(0, 0, 'background'),
      definePatch(2, 0, 'background'),
      defineHalfSquare(1, 0, 'main', 'bottomLeft'),
      defineHalfSquare(0, 1, 'main', 'topRight'),
    ],
  },
  weathervane: {
    name: 'Weather Vane',
    gridSize: 6,
    units: [definePatch(2, 2, 'main', 2)],
    rotatedUnits: [
      definePatch(0, 0, 'background'),
      defineHalfSquare(1, 0, 'main', 'bottomLeft'),
      defineHalfSquare(0, 1, 'main', 'topRight'),
      definePatch(1, 1, 'main'),
      defineGoose(2, 0, 'accent', 'background', 'up'),
      definePatch(2, 1, 'accent', 2, 1),
    ],
  },
  monkey_wrench: {
    name: 'Monkey Wrench',
    gridSize: 5,
    units: [definePatch(2, 2, 'background')],
    rotatedUnits: [
      defineHalfSquare(0, 0, 'main', 'bottomRight', 2),
      definePatch(2, 0, 'background'),
      definePatch(2, 1, 'accent'),
    ],
  },
  calico_puzzle: {
    name: 'Calico Puzzle',
    gridSize: 3,
    units: [definePatch(1, 1, 'main')],
    rotatedUnits: [defineHalfSquare(0, 0, 'main', 'topRight'), definePatch(1, 0, 'accent')],
  },
  contrary_wife: {
    name: 'Contrary Wife',
    gridSize: 3,
    units: [
      ...[0, 1, 2].map(index => definePatch(index, index, 'accent')),
      definePatch(2, 0, 'background'),
      definePatch(0, 2, 'background'),
      defineHalfSquare(1, 0, 'main', 'topRight'),
      defineHalfSquare(2, 1, 'main', 'topRight'),
      defineHalfSquare(0, 1, 'main', 'bottomLeft'),
      defineHalfSquare(1, 2, 'main', 'bottomLeft'),
    ],
  },
  big_dipper: { name: 'Big Dipper', gridSize: 2, rotatedUnits: [defineQuarterSquare(0, 0, 'main')] },
  snowball: {
    name: 'Snowball',
    gridSize: 3,
    units: [definePatch(1, 1, 'background')],
    rotatedUnits: [defineHalfSquare(0, 0, 'main', 'topLeft'), definePatch(1, 0, 'background')],
  },
  puss_in_the_corner: {
    name: 'Puss in the Corner',
    gridSize: 4,
    units: [definePatch(1, 1, 'main', 2)],
    rotatedUnits: [definePatch(0, 0, 'accent'), definePatch(1, 0, 'background', 2, 1)],
  },
  split_nine_patch: {
    name: 'Split Nine Patch',
    gridSize: 3,
    arrangement: 'barn_raising',
    units: [
      definePatch(0, 0, 'main'),
      definePatch(1, 0, 'accent'),
      definePatch(0, 1, 'accent'),
      ...[0, 1, 2].map(row => defineHalfSquare(2 - row, row, 'main', 'topLeft')),
      definePatch(2, 1, 'background'),
      definePatch(1, 2, 'background'),
      definePatch(2, 2, 'background'),
    ],
  },
  double_nine_patch: {
    name: 'Double Nine Patch',
    gridSize: 9,
    units: defineNinePatch(3, 3, 'accent'),
    rotatedUnits: [...defineNinePatch(0, 0, 'main'), definePatch(3, 0, 'background', 3)],
  },
  sixteen_patch: {
    name: 'Sixteen Patch',
    gridSize: 4,
    units: [
      ...defineFourPatch(0, 0, 'main'),
      ...defineFourPatch(2, 0, 'accent'),
      ...defineFourPatch(0, 2, 'accent'),
      ...defineFourPatch(2, 2, 'main'),
    ],
  },
};

export const PLAIN_BLOCK_KEY = 'plain';

/** The blocks that may alternate with a pieced one. */
export const BLOCKS = {
  [PLAIN_BLOCK_KEY]: { name: 'Plain Squares', gridSize: 1, units: [definePatch(0, 0, 'plain')] },
  ...PIECED_BLOCKS,
};
