import { createDiamond, createRect, createTriangle } from './shapes.js';

/** Motifs are drawn on a grid of this many units a side. */
export const MOTIF_GRID = 12;

/** Squares of `size` at every combination of `offsets`. */
const createSquares = (offsets, size, tone) =>
  offsets.flatMap(y => offsets.map(x => createRect(x, y, size, size, tone)));

/** Small decorative blocks for tiles and rows. A shape's tone is an index into the block's colors. */
export const MOTIFS = {
  hourglass: [
    createTriangle(0, 0, 12, 6, 1, 'bottom'),
    createTriangle(0, 6, 12, 6, 2, 'top'),
    createTriangle(0, 0, 6, 12, 3, 'right'),
  ],
  quarterSquare: [createTriangle(0, 0, 12, 6, 1, 'bottom'), createTriangle(0, 6, 12, 6, 1, 'top')],
  halfSquare: [createTriangle(0, 0, 12, 12, 1, 'bottomLeft')],
  pinwheel: [
    createTriangle(0, 0, 6, 6, 1, 'topRight'),
    createTriangle(6, 0, 6, 6, 1, 'bottomRight'),
    createTriangle(6, 6, 6, 6, 1, 'bottomLeft'),
    createTriangle(0, 6, 6, 6, 1, 'topLeft'),
  ],
  diamond: [createDiamond(0, 0, 12, 1)],
  economy: [createDiamond(0, 0, 12, 1), createRect(3, 3, 6, 6, 0)],
  ninePatch: [
    [0, 0],
    [8, 0],
    [4, 4],
    [0, 8],
    [8, 8],
  ].map(([x, y]) => createRect(x, y, 4, 4, 1)),
  geese: [createTriangle(0, 0, 12, 6, 1, 'top'), createTriangle(0, 6, 12, 6, 1, 'top')],
  rails: [createRect(0, 0, 12, 4, 1), createRect(0, 8, 12, 4, 2)],
  frame: [createRect(2, 2, 8, 8, 1), createRect(4, 4, 4, 4, 0)],
  onPoint: [0, 6].flatMap(y => [0, 6].map(x => createDiamond(x, y, 6, 1))),
  sashing: [createRect(4.5, 0, 3, 12, 1), createRect(0, 4.5, 12, 3, 1), createRect(4.5, 4.5, 3, 3, 2)],
  nestedSizes: [createRect(0, 3, 9, 9, 1), createRect(0, 6, 6, 6, 0), createRect(0, 9, 3, 3, 2)],
  settingTriangles: [
    createTriangle(2, 0, 8, 4, 1, 'bottom'),
    createTriangle(2, 8, 8, 4, 1, 'top'),
    createTriangle(0, 2, 4, 8, 1, 'right'),
    createTriangle(8, 2, 4, 8, 1, 'left'),
  ],
  cornerTriangles: [
    createTriangle(0, 0, 5, 5, 1, 'topLeft'),
    createTriangle(7, 0, 5, 5, 1, 'topRight'),
    createTriangle(0, 7, 5, 5, 1, 'bottomLeft'),
    createTriangle(7, 7, 5, 5, 1, 'bottomRight'),
  ],
  cuttingPlan: [
    createRect(1, 1, 6, 6, 1),
    createRect(8, 1, 3, 2.5, 2),
    createRect(8, 4.5, 3, 2.5, 2),
    createRect(1, 8, 10, 3, 1),
  ],
  cutPieces: createSquares([1, 4.67, 8.33], 2.67, 1),
  strips: [1, 4.67, 8.33].map(y => createRect(0, y, 12, 2.67, 1)),
  boundEdge: [createRect(0, 0, 12, 12, 1), createRect(2, 2, 8, 8, 0)],
  biasStripes: [
    createTriangle(0, 0, 12, 12, 1, 'topLeft'),
    createTriangle(0, 0, 8, 8, 0, 'topLeft'),
    createTriangle(0, 0, 4, 4, 1, 'topLeft'),
    createTriangle(4, 4, 8, 8, 1, 'bottomRight'),
    createTriangle(8, 8, 4, 4, 0, 'bottomRight'),
  ],
  layers: [createRect(0, 0, 10, 10, 1), createRect(0, 0, 7.5, 7.5, 0), createRect(0, 0, 5, 5, 2)],
  ruler: [2, 4, 6, 8, 10].flatMap((x, index) => [
    createRect(x - 0.33, 0, 0.67, index % 2 === 0 ? 5 : 3, 1),
    createRect(x - 0.33, index === 2 ? 7 : 9, 0.67, 5, 2),
  ]),
  seamLine: [createRect(0, 0, 6, 12, 1), ...[1, 4.67, 8.33].map(y => createRect(8.33, y, 1, 2.67, 2))],
  shrinking: [createDiamond(0, 0, 12, 1), createDiamond(2, 2, 8, 0), createDiamond(3.5, 3.5, 5, 2)],
  star: [
    createRect(3, 0, 6, 12, 1),
    createRect(0, 3, 12, 6, 1),
    createTriangle(3, 0, 6, 3, 0, 'bottom'),
    createTriangle(3, 9, 6, 3, 0, 'top'),
    createTriangle(0, 3, 3, 6, 0, 'right'),
    createTriangle(9, 3, 3, 6, 0, 'left'),
    createRect(3, 3, 6, 6, 2),
  ],
};
