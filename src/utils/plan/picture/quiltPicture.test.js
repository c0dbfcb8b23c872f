import fc from 'fast-check';
import { createPlanArbitrary } from '../../../../test/support/planArbitraries.js';
import { createPrintedFabric, createQuilt, ON_POINT_EDIT } from '../../../../test/support/planFixtures.js';
import { IMPERIAL } from '../../../../test/support/stashFixtures.js';
import { PART_LABELS, SOLIDS } from '../../../constants/quiltPlan.js';
import { runToCompletion } from '../../async/slices.js';
import { decodePng } from '../../image/transparency.js';
import { renderQuiltImage } from './quiltImage.js';
import { createQuiltPicture, findBlockAt } from './quiltPicture.js';
import { createPaints } from './textures.js';
import { getTileImage } from './tileImages.js';

const MAX_SIZE = { width: 300, height: 260 };
const ALL_WHITE = Object.fromEntries(Object.keys(PART_LABELS).map(part => [part, [SOLIDS.white]]));
const SETTINGS = ['straight', 'on_point'];

const renderImage = quilt => runToCompletion(renderQuiltImage(quilt, 120, IMPERIAL));
const decodeUri = uri => decodePng(new Uint8Array(Buffer.from(uri.split(',')[1], 'base64')));

test('a diagonal seam is anti-aliased', () => {
  const quilt = createQuilt({
    blockKey: 'half_square_triangle',
    fabrics: { main: [{ ...SOLIDS.black, color: '#000000' }], background: [SOLIDS.white] },
  });
  const { pixels } = getTileImage(quilt.grid.blocks[0].tile, { width: 3, height: 3 }, createPaints(quilt));
  const redSamples = Array.from(pixels).filter((_, offset) => offset % 3 === 0);
  expect(redSamples).toEqual([0, 0, 128, 0, 128, 255, 128, 255, 255]);
});

test.each(SETTINGS)('the patches of a %s quilt leave no pixel unpainted', setting => {
  fc.assert(
    fc.property(createPlanArbitrary('ohio_star', setting), ({ edit }) => {
      expect(new Set(renderImage(createQuilt({ ...edit, fabrics: ALL_WHITE })).pixels)).toEqual(
        new Set([255]),
      );
    }),
    { numRuns: 40 },
  );
});

test.each(SETTINGS)('the picture of a %s quilt fits its box', setting => {
  fc.assert(
    fc.property(createPlanArbitrary('pinwheel', setting), ({ edit }) => {
      const { width, height } = createQuiltPicture(createQuilt(edit), MAX_SIZE);
      expect(Math.max(width - MAX_SIZE.width, height - MAX_SIZE.height)).toBeLessThanOrEqual(0);
    }),
    { numRuns: 40 },
  );
});

test('a stash fabric is drawn in its print', () => {
  const { fabric, choice, prints } = createPrintedFabric('dots');
  const quilt = createQuilt({ blockKey: 'four_patch', fabrics: { main: [choice] } }, [fabric]);
  const countSampleValues = drawnQuilt =>
    new Set(decodeUri(createQuiltPicture(drawnQuilt, MAX_SIZE).chunks[0].uri).pixels).size;
  expect(countSampleValues({ ...quilt, prints })).toBeGreaterThan(2 * countSampleValues(quilt));
});

test('in gray, no print or plain color keeps a hue', () => {
  const { fabric, choice, prints } = createPrintedFabric('dots');
  const { pixels } = renderImage({
    ...createQuilt({ fabrics: { main: [choice] } }, [fabric]),
    prints,
    isGray: true,
  });
  expect(pixels.findIndex((sample, offset) => sample !== pixels[offset - (offset % 3)])).toBe(-1);
});

test('400 blocks are drawn from one image in at most 36 views', () => {
  const { chunks } = createQuiltPicture(createQuilt({ blockIn: 10, across: 20, down: 20 }), MAX_SIZE);
  expect(chunks.length).toBeLessThanOrEqual(36);
  expect(new Set(chunks.map(chunk => chunk.uri)).size).toBe(1);
});

test.each([
  ['straight', {}, [0.9, 0.3], { row: 1, column: 2 }],
  ['on point, top right', ON_POINT_EDIT, [0.81, 0.19], { row: 0, column: 3 }],
  ['on point, center', ON_POINT_EDIT, [0.5, 0.5], { row: 3, column: 1 }],
  ['on point, side triangle', ON_POINT_EDIT, [0.5, 0.1], undefined],
])('finds the block under a tap: %s', (_, edit, [xRatio, yRatio], expected) => {
  const quilt = createQuilt(edit);
  const picture = createQuiltPicture(quilt, MAX_SIZE);
  const block = findBlockAt(picture, quilt.grid, { x: xRatio * picture.width, y: yRatio * picture.height });
  expect(block && { row: block.row, column: block.column }).toEqual(expected);
});
