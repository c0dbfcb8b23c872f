import { listQuiltPatches, transformPatches } from '../quiltPatches.js';
import { rasterizePatches } from './rasterize.js';
import { createPaints } from './textures.js';

/** A sliced task that returns the whole quilt as one image, `longEdge` pixels on its longer side. */
export function* renderQuiltImage(quilt, longEdge, measure) {
  const drawing = yield* listQuiltPatches(quilt, measure);
  const pixelsPerInch = longEdge / Math.max(drawing.width, drawing.height);
  const width = Math.round(drawing.width * pixelsPerInch);
  const height = Math.round(drawing.height * pixelsPerInch);
  const patches = transformPatches(drawing.patches, point => [
    (point[0] * width) / drawing.width,
    (point[1] * height) / drawing.height,
  ]);
  const paints = createPaints(quilt, pixelsPerInch);
  return yield* rasterizePatches({ width, height, patches }, fabricKey => paints[fabricKey].getTexture());
}
