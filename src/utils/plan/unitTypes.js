import {
  createPatchPiece,
  getFlyingGeeseCuts,
  getHalfSquareCuts,
  getQuarterSquareCuts,
  getSquareInSquareCuts,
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
    getPieces: (size, measure) => [createPatchPiece({ ...size, label: 'block patch' }, measure)],
  },
  halfSquare: {
    name: 'half-square triangle',
    method: 'Pair two squares, sew on both sides of a diagonal and cut between the seams. A pair makes 2.',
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
    method:
      'Make 2 half-square triangles from a pair of squares. Pair those, opposite fabrics facing, and sew and cut across the seam the same way. A pair makes 2.',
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
    method: 'Use the no-waste method: one large goose square and four small sky squares make 4.',
    describeFabrics: (goose, sky) => `${goose} geese, ${sky} sky`,
    polygons: [
      definePolygon(0, TOP, BOTTOM_RIGHT, BOTTOM_LEFT),
      definePolygon(1, TOP_LEFT, TOP, BOTTOM_LEFT),
      definePolygon(1, TOP, TOP_RIGHT, BOTTOM_RIGHT),
    ],
    getPieces({ lengthIn, count }, measure) {
      const { goose, sky } = getFlyingGeeseCuts({ finishedWidthIn: lengthIn, count }, measure);
      return [
        { ...goose, label: 'goose' },
        { ...sky, label: 'sky of a goose' },
      ];
    },
  },
  squareInSquare: {
    name: 'square-in-a-square unit',
    method: 'Cut the corner squares once on the diagonal. Sew a triangle to each side of a center.',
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
