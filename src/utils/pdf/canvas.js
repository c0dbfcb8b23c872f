import {
  beginText,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';

function convertColor(hex) {
  if (!hex) return undefined;
  const [red, green, blue] = [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16) / 255);
  return rgb(red, green, blue);
}

/**
 * Wraps a pdf-lib `page` in coordinates that run right and down from (`left`, `top`), at `scale` points a unit.
 * `images` are embedded images by name. Colors are #RRGGBB.
 * A paint is `{ fill?, stroke?, thickness?, isDashed? }`.
 */
export function createCanvas(page, { left, top, scale, images }) {
  const originY = page.getHeight() - top;

  function drawPath(path, { fill, stroke, thickness = 0.5, isDashed = false }) {
    page.drawSvgPath(path, {
      x: left,
      y: originY,
      scale,
      color: convertColor(fill),
      borderColor: convertColor(stroke),
      borderWidth: stroke ? thickness : 0,
      borderDashArray: isDashed ? [3, 2] : undefined,
    });
  }

  // toFixed keeps exponent notation, which a path cannot hold, out of very small coordinates.
  const createPath = points => `M ${points.map(([x, y]) => `${x.toFixed(3)} ${y.toFixed(3)}`).join(' L ')}`;
  const drawPolygon = (points, paint) => drawPath(`${createPath(points)} Z`, paint);

  return {
    drawPolygon,
    drawLine: (x1, y1, x2, y2, paint) =>
      drawPath(
        createPath([
          [x1, y1],
          [x2, y2],
        ]),
        paint,
      ),
    drawRect: (x, y, width, height, paint) =>
      drawPolygon(
        [
          [x, y],
          [x + width, y],
          [x + width, y + height],
          [x, y + height],
        ],
        paint,
      ),
    drawImage(name, x, y, width, height) {
      page.drawImage(images[name], {
        x: left + x * scale,
        y: originY - (y + height) * scale,
        width: width * scale,
        height: height * scale,
      });
    },
    drawGlyphs(hexCodes, x, baseline, { typeface, size, color }) {
      page.node.setFontDictionary(PDFName.of(typeface.name), typeface.getFontRef());
      page.pushOperators(
        beginText(),
        setFillingColor(convertColor(color)),
        setFontAndSize(typeface.name, size * scale),
        moveText(left + x * scale, originY - baseline * scale),
        showText(PDFHexString.of(hexCodes)),
        endText(),
      );
    },
  };
}
