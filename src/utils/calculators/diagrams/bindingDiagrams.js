import { createGrid, createIndexes } from '../../diagram/grid.js';
import { createLine, createOutline, createRect, createTriangle } from '../../diagram/shapes.js';
import { formatCount } from '../../measure/index.js';
import { createFlipSquare, createPanel, getStitchOffset } from './methodShapes.js';

const MAX_MARKED_LINES = 40;
/** The length of each strip end in the join panel, in strip widths. */
const JOIN_ARM_WIDTHS = 2.5;

export function createStraightBindingDiagrams({ strips, stripWidthIn }, measure) {
  const width = measure.usableWidthIn;
  const arm = JOIN_ARM_WIDTHS * stripWidthIn;
  return [
    createPanel({
      width,
      height: strips * stripWidthIn,
      shapes: createGrid({
        cellWidth: width,
        cellHeight: stripWidthIn,
        columns: 1,
        rows: strips,
        tone: 'sky',
      }),
      label: `${measure.formatLength(width)} fabric`,
      caption: `Cut ${formatCount(strips, 'strip')}`,
    }),
    createPanel({
      width: arm,
      shapes: [
        createRect(0, 0, arm, stripWidthIn, 'sky'),
        createRect(arm - stripWidthIn, 0, stripWidthIn, arm, 'pale'),
        ...createFlipSquare({
          base: { width: arm, height: arm },
          side: stripWidthIn,
          isRight: true,
          tone: 'pale',
          offset: Math.min(getStitchOffset(arm, measure), stripWidthIn / 4),
        }),
      ],
      label: `${measure.formatLength(stripWidthIn)} cut`,
      caption: 'Join on the diagonal',
    }),
  ];
}

/** The continuous method, on a square or a rectangle whose shorter side is `widthIn`. */
export function createBiasBindingDiagrams({ widthIn, lengthIn, rowCount, stripWidthIn }, measure) {
  const markedLines = createIndexes(rowCount > MAX_MARKED_LINES ? 0 : rowCount).map(index => {
    const x = (index + 1) * stripWidthIn * Math.SQRT2;
    return createLine(x, widthIn, x + widthIn, 0, 'edge');
  });
  return [
    createPanel({
      width: lengthIn,
      height: widthIn,
      shapes: [createRect(0, 0, lengthIn, widthIn, 'sky'), createLine(0, widthIn, widthIn, 0, 'cut')],
      label: `${measure.formatSize(widthIn, lengthIn)} cut`,
      caption: 'Cut at 45°',
    }),
    createPanel({
      width: lengthIn + widthIn,
      height: widthIn,
      shapes: [
        createTriangle(0, 0, widthIn, widthIn, 'sky', 'bottomRight'),
        ...(lengthIn > widthIn ? [createRect(widthIn, 0, lengthIn - widthIn, widthIn, 'sky')] : []),
        createTriangle(lengthIn, 0, widthIn, widthIn, 'pale', 'topLeft'),
        ...createOutline([
          [0, widthIn],
          [widthIn, 0],
          [lengthIn + widthIn, 0],
          [lengthIn, widthIn],
        ]),
        ...markedLines,
        createLine(lengthIn, 0, lengthIn, widthIn, 'seam'),
      ],
      label: `Lines ${measure.formatLength(stripWidthIn)} apart`,
      caption: 'Rejoin and mark',
    }),
  ];
}
