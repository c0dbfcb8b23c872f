import {
  createPatchPiece,
  describeHalfSquareMethod,
  getFlyingGeeseCuts,
  getHalfSquareCuts,
  getQuarterSquareCuts,
  getSquareInSquareCuts,
  listNoWasteGeeseInstructions,
  listQuarterSquareInstructions,
  SQUARE_IN_SQUARE_METHOD,
} from '../piecing/index.js';

const TOP_LEFT = [0, 0];
const TOP = [0.5, 0];
const TOP_RIGHT = [1, 0];
const RIGHT = [1, 0.5];
const BOTTOM_RIGHT = [1, 1];
const BOTTOM = [0.5, 1];
const BOTTOM_LEFT = [0, 1];
const LEFT = [0, 0.5];
const CENTER = [0.5, 0.5];

const HOURGLASS_PAIRING = {
  squares: 'Pair a square of each fabric',
  halves: 'Pair the two halves, opposite fabrics facing',
};

const definePolygon = (partIndex, ...points) => ({ partIndex, points });

/**
 * How each type of unit is drawn, cut and sewn.
 *   polygons       its patches before it is turned, as fractions of its box
 *   getPieces      for `{ widthIn, lengthIn, count }` (finished, the short side first), one piece for each part
 *   isReversible   exchanging its fabrics gives the same unit, turned
 */
export const UNIT_TYPES = {
  patch: {
    polygons: [definePolygon(0, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT)],
    getPieces(size, measure) {
      const piece = createPatchPiece(size, measure);
      return [{ ...piece, label: `plain ${piece.label}` }];
    },
  },
  halfSquare: {
    name: 'half-square triangle',
    listInstructions: measure => [
      'Pair a square of each fabric, right sides together.',
      describeHalfSquareMethod(2, measure),
      'Press toward the darker fabric. A pair makes 2.',
    ],
    isReversible: true,
    describeFabrics: (first, second) => `${first} and ${second}`,
    polygons: [
      definePolygon(0, TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT),
      definePolygon(1, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT),
    ],
    getPieces({ widthIn, count }, measure) {
      const { square } = getHalfSquareCuts({ finishedIn: widthIn, count }, measure);
      return [square, square].map(piece => ({ ...piece, label: 'half-square triangle' }));
    },
  },
  quarterSquare: {
    name: 'hourglass unit',
    listInstructions: measure => [
      ...listQuarterSquareInstructions(HOURGLASS_PAIRING, measure),
      'Press. A pair of squares makes 2.',
    ],
    isReversible: true,
    describeFabrics: (first, second) => `${first} and ${second}`,
    polygons: [
      definePolygon(1, TOP_LEFT, TOP_RIGHT, CENTER),
      definePolygon(0, TOP_RIGHT, BOTTOM_RIGHT, CENTER),
      definePolygon(1, BOTTOM_RIGHT, BOTTOM_LEFT, CENTER),
      definePolygon(0, BOTTOM_LEFT, TOP_LEFT, CENTER),
    ],
    getPieces({ widthIn, count }, measure) {
      const { squares } = getQuarterSquareCuts({ finishedIn: widthIn, count }, measure);
      return squares.map(piece => ({ ...piece, label: 'hourglass' }));
    },
  },
  goose: {
    name: 'flying geese unit',
    listInstructions: measure => [
      ...listNoWasteGeeseInstructions(measure),
      'Snip off the tips that stick out. One large square and four small ones make 4.',
    ],
    describeFabrics: (goose, sky) => `large ${goose} and small ${sky} squares`,
    polygons: [
      definePolygon(0, TOP, BOTTOM_RIGHT, BOTTOM_LEFT),
      definePolygon(1, TOP_LEFT, TOP, BOTTOM_LEFT),
      definePolygon(1, TOP, TOP_RIGHT, BOTTOM_RIGHT),
    ],
    getPieces({ lengthIn, count }, measure) {
      const { goose, sky } = getFlyingGeeseCuts({ finishedWidthIn: lengthIn, count }, measure);
      return [
        { ...goose, label: 'large flying geese square' },
        { ...sky, label: 'small flying geese square' },
      ];
    },
  },
  squareInSquare: {
    name: 'square-in-a-square unit',
    listInstructions: () => [SQUARE_IN_SQUARE_METHOD],
    describeFabrics: (center, corners) => `${center} centers, ${corners} corners`,
    polygons: [
      definePolygon(0, TOP, RIGHT, BOTTOM, LEFT),
      definePolygon(1, TOP_LEFT, TOP, LEFT),
      definePolygon(1, TOP, TOP_RIGHT, RIGHT),
      definePolygon(1, RIGHT, BOTTOM_RIGHT, BOTTOM),
      definePolygon(1, BOTTOM, BOTTOM_LEFT, LEFT),
    ],
    getPieces({ widthIn, count }, measure) {
      const { center, corners } = getSquareInSquareCuts({ finishedIn: widthIn, count }, measure);
      return [
        { ...center, label: 'center' },
        { ...corners, label: 'block corner' },
      ];
    },
  },
};
