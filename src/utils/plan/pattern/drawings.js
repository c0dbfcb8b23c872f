import { LIGHT_COLORS, PALETTE } from '../../../constants/theme.js';
import { createDrawing } from '../../pdf/index.js';
import { layOutQuilt, listBlockOutlines, listTilePatches } from '../quiltPatches.js';

/** The key of the quilt's picture in the `jpegs` of renderPdf. */
export const QUILT_JPEG_NAME = 'quilt';

export function createSwatch(color, size) {
  return createDrawing(size, (canvas, { x, y }) =>
    canvas.drawRect(x, y, size, size, { fill: color, stroke: LIGHT_COLORS.outline }),
  );
}

export function createBlockDrawing(block, fabrics, size) {
  return createDrawing(size, (canvas, { x, y }) => {
    for (const { fabricKey, points } of listTilePatches(block, { x, y, width: size, height: size }))
      canvas.drawPolygon(points, { fill: fabrics[fabricKey].color, stroke: PALETTE.slate });
  });
}

/** The quilt's picture, centered and at most `maxHeight` tall. With `hasOutlines`, each block is outlined. */
export function createQuiltDrawing(quilt, { maxHeight, hasOutlines = false }) {
  const sizeIn = layOutQuilt(quilt.design);
  return {
    layOut(width) {
      const scale = Math.min(width / sizeIn.width, maxHeight / sizeIn.height);
      return {
        height: sizeIn.height * scale,
        draw(canvas, blockX, top) {
          const left = blockX + (width - sizeIn.width * scale) / 2;
          canvas.drawImage(QUILT_JPEG_NAME, left, top, sizeIn.width * scale, sizeIn.height * scale);
          const outlines = (hasOutlines ? listBlockOutlines(quilt) : []).map(points =>
            points.map(([x, y]) => [left + x * scale, top + y * scale]),
          );
          // A dark line over a light one shows on any fabric.
          outlines.forEach(points => canvas.drawPolygon(points, { stroke: PALETTE.white, thickness: 2.5 }));
          outlines.forEach(points => canvas.drawPolygon(points, { stroke: PALETTE.ink }));
        },
      };
    },
  };
}
