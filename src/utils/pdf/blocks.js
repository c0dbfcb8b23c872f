import { LIGHT_COLORS } from '../../constants/theme.js';
import { sumValues } from '../measure/index.js';
import { createText, TEXT_STYLES } from './textBlock.js';

/*
 * A block is `{ layOut(width, fonts), keepWithNext?, startsPage? }`. `layOut` returns
 * `{ height, draw(canvas, x, y) }`, in points. A block belongs to one document, and a page break falls
 * only between top-level blocks.
 */

const CHECKBOX_SIZE = 10;

/** A block of fixed `height`, painted by `drawContent(canvas, { x, y, width })`. See canvas.js. */
export function createDrawing(height, drawContent) {
  return { layOut: width => ({ height, draw: (canvas, x, y) => drawContent(canvas, { x, y, width }) }) };
}

/** A dashed line along the bottom of an empty block of `height`. */
export function createStitchLine(height = 0) {
  return createDrawing(height, (canvas, { x, y, width }) =>
    canvas.drawLine(x, y + height, x + width, y + height, {
      stroke: LIGHT_COLORS.stitch,
      thickness: 0.75,
      isDashed: true,
    }),
  );
}

/** Surrounds `block` with padding, over an optional `fill` color. */
export function createBox(block, { top = 0, bottom = 0, sides = 0, fill }) {
  return {
    layOut(width, fonts) {
      const content = block.layOut(width - 2 * sides, fonts);
      const height = top + content.height + bottom;
      return {
        height,
        draw(canvas, x, y) {
          if (fill) canvas.drawRect(x, y, width, height, { fill });
          content.draw(canvas, x + sides, y + top);
        },
      };
    },
  };
}

/** Draws laid-out blocks one under another. */
export function drawStacked(layouts, canvas, { x, y, gap }) {
  let top = y;
  for (const layout of layouts) {
    layout.draw(canvas, x, top);
    top += layout.height + gap;
  }
}

export function createStack(blocks, gap = 0) {
  return {
    layOut(width, fonts) {
      const layouts = blocks.map(block => block.layOut(width, fonts));
      return {
        height: sumValues(layouts.map(layout => layout.height)) + gap * Math.max(0, layouts.length - 1),
        draw: (canvas, x, y) => drawStacked(layouts, canvas, { x, y, gap }),
      };
    },
  };
}

/** Lays `blocks` side by side. `widths[i]` fixes a column's width; the other columns share the rest equally. */
export function createRow(blocks, { widths = [], gap = 12 } = {}) {
  return {
    layOut(width, fonts) {
      const fixedWidths = widths.filter(Boolean);
      const sharedWidth =
        (width - gap * (blocks.length - 1) - sumValues(fixedWidths)) / (blocks.length - fixedWidths.length);
      const columnWidths = blocks.map((_, index) => widths[index] ?? sharedWidth);
      const layouts = blocks.map((block, index) => block.layOut(columnWidths[index], fonts));
      return {
        height: Math.max(...layouts.map(layout => layout.height)),
        draw: (canvas, x, y) =>
          layouts.forEach((layout, index) =>
            layout.draw(canvas, x + sumValues(columnWidths.slice(0, index)) + gap * index, y),
          ),
      };
    },
  };
}

/** A section heading over a stitch line. It stays on the page of the block that follows it. */
export function createHeading(text) {
  const heading = createStack([createText(text, TEXT_STYLES.heading), createStitchLine(2)]);
  return { ...createBox(heading, { top: 18, bottom: 7 }), keepWithNext: true };
}

/** One step of a result, `{ text, result? }`, with the result in bold. */
export function createStep({ text, result }) {
  const spans = result ? [{ text: `${text}: ` }, { text: result, font: 'semibold' }] : text;
  return createBox(createText(spans), { bottom: 4 });
}

/** A checkbox beside `text`, which is the content of createText. */
export function createChecklistItem({ text, done }) {
  const checkbox = createDrawing(CHECKBOX_SIZE, (canvas, { x, y }) => {
    canvas.drawRect(x, y, CHECKBOX_SIZE, CHECKBOX_SIZE, { stroke: LIGHT_COLORS.primary, thickness: 0.8 });
    if (!done) return;
    const paint = { stroke: LIGHT_COLORS.success, thickness: 1.5 };
    canvas.drawLine(x + 2, y + 5, x + 4.5, y + 8, paint);
    canvas.drawLine(x + 4, y + 8, x + 8.2, y + 2, paint);
  });
  return createRow([createBox(checkbox, { top: 2 }), createText(text)], { widths: [CHECKBOX_SIZE], gap: 7 });
}
