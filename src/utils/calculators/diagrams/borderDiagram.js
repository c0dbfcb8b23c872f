import { createLine, createRect, translateShapes } from '../../diagram/shapes.js';
import { formatCount } from '../../measure/index.js';
import { createSizedDiagram } from './sizedDiagram.js';

export const BORDER_TONES = ['gold', 'sky', 'blush', 'mint', 'cream', 'sage'];
export const CORNER_SQUARE_TONE = 'madder';

function createBorderShapes({ outer, finishedWidthIn: size }, corners, tone) {
  const { widthIn: width, lengthIn: height } = outer;
  const [right, bottom] = [width - size, height - size];
  const cornerShapes = {
    butted: [size, bottom].map(y => createLine(0, y, width, y, 'edge')),
    mitered: [
      createLine(0, 0, size, size, 'edge'),
      createLine(width, 0, right, size, 'edge'),
      createLine(0, height, size, bottom, 'edge'),
      createLine(width, height, right, bottom, 'edge'),
    ],
    squares: [0, bottom].flatMap(y => [0, right].map(x => createRect(x, y, size, size, CORNER_SQUARE_TONE))),
  };
  return [createRect(0, 0, width, height, tone), ...cornerShapes[corners]];
}

/** `cuts` is the result of getBorderCuts for `inputs`. */
export function createBorderDiagram(inputs, cuts, measure) {
  const centerShapes = (shapes, { widthIn }) => {
    const inset = (cuts.widthIn - widthIn) / 2;
    return translateShapes(shapes, inset, inset);
  };
  const borderLayers = cuts.borders.map((border, index) =>
    centerShapes(createBorderShapes(border, inputs.corners, BORDER_TONES[index]), border.outer),
  );
  const top = createRect(0, 0, inputs.widthIn, inputs.lengthIn, 'pale', 'Quilt top');
  return createSizedDiagram(
    {
      widthIn: cuts.widthIn,
      lengthIn: cuts.lengthIn,
      shapes: [...borderLayers.reverse().flat(), ...centerShapes([top], inputs)],
      description: `The quilt top inside ${formatCount(cuts.borders.length, 'border')}`,
    },
    measure,
  );
}
