import { listUsedParts, resolveFabrics } from './planFabrics.js';
import { createQuiltGrid } from './quiltGrid.js';

/** A quilt is a design with what follows from it and the stash: `{ design, grid, parts, fabrics }`. */
export function resolveQuilt(records, design) {
  const grid = createQuiltGrid(design);
  const parts = listUsedParts(design, grid);
  return { design, grid, parts, fabrics: resolveFabrics(records, design, parts) };
}
