/*
 * A diagram is plain data, so that screens and PDFs draw the same picture:
 *   { width, height, description, shapes, labels?: { top, left, right, bottom }, caption? }
 * Coordinates share one unit (usually inches), with the origin at the top left.
 * `tone` is a key of DIAGRAM_TONES and `kind` a key of DIAGRAM_LINES.
 */

export function createRect(x, y, width, height, tone, label) {
  return { type: 'rect', x, y, width, height, tone, label };
}

/**
 * A right triangle inside the given box. `apex` locates the right angle: a corner ('topLeft', 'topRight',
 * 'bottomRight', 'bottomLeft'), or the midpoint of a long side of a 2:1 box ('top', 'right', 'bottom', 'left').
 */
export function createTriangle(x, y, width, height, tone, apex) {
  return { type: 'triangle', x, y, width, height, tone, apex };
}

/** A square rotated by 45°, whose corners touch the midpoints of a `size` × `size` box. */
export function createDiamond(x, y, size, tone) {
  return { type: 'diamond', x, y, width: size, height: size, tone };
}

export function createLine(x1, y1, x2, y2, kind) {
  return { type: 'line', x1, y1, x2, y2, kind };
}

export function translateShapes(shapes, dx, dy) {
  return shapes.map(shape =>
    shape.type === 'line'
      ? { ...shape, x1: shape.x1 + dx, y1: shape.y1 + dy, x2: shape.x2 + dx, y2: shape.y2 + dy }
      : { ...shape, x: shape.x + dx, y: shape.y + dy },
  );
}

/** The edges of the polygon through `points`, each `[x, y]`. Only rects are drawn with an edge of their own. */
export function createOutline(points) {
  return points.map((point, index) => createLine(...point, ...points[(index + 1) % points.length], 'edge'));
}
