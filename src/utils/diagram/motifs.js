import { createDiamond, createRect, createTriangle } from './shapes.js';

/** Motifs are drawn on a grid of this many units a side. */
export const MOTIF_GRID = 12;

/** Small decorative blocks for tiles and rows. A shape's tone is an index into the block's colors. */
export const MOTIFS = {
  hourglass: [
    createTriangle(0, 0, 12, 6, 1, 'bottom'),
    createTriangle(0, 6, 12, 6, 2, 'top'),
    createTriangle(0, 0, 6, 12, 3, 'right'),
  ],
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
