import { listQuiltPatches, transformPatches } from '../quiltPatches.js';
import { rasterizePatches } from './rasterize.js';
import { createPaints } from './textures.js';

/** A sliced task that returns the whole quilt as one image, `longEdge` pixels on its longer side. */
export function* renderQuiltImage({ design, grid, measure }, appearance, longEdge) {
  const quilt = yield* listQuiltPatches(design, grid, measure);
  const pixelsPerInch = longEdge / Math.max(quilt.width, quilt.height);
  const width = Math.round(quilt.width * pixelsPerInch);
  const height = Math.round(quilt.height * pixelsPerInch);
  const patches = transformPatches(quilt.patches, point => [
    (point[0] * width) / quilt.width,
    (point[1] * height) / quilt.height,
  ]);
  const paints = createPaints(appearance, pixelsPerInch);
  return yield* rasterizePatches({ width, height, patches }, fabricKey => paints[fabricKey].getTexture());
}
