import { fromByteArray, toByteArray } from 'base64-js';
import { runToCompletion } from '../../../src/utils/async/slices.js';
import { listTouchingPairs } from '../../../src/utils/plan/blendingPairs.js';
import { createPatternPdf } from '../../../src/utils/plan/pattern/patternPdf.js';
import { renderQuiltImage } from '../../../src/utils/plan/picture/quiltImage.js';
import { createQuiltPicture } from '../../../src/utils/plan/picture/quiltPicture.js';
import { createPatternRequest } from '../../support/patternRequest.js';
import { createPrintedFabric, createQuilt, ON_POINT_EDIT } from '../../support/planFixtures.js';
import { IMPERIAL } from '../../support/stashFixtures.js';

/** Draws and prints an on-point quilt. Bytes, in and out, are in base64. */
export async function main({ fonts, quiltJpeg }) {
  const { fabric, choice, prints } = createPrintedFabric('dots');
  const quilt = {
    ...createQuilt({ ...ON_POINT_EDIT, fabrics: { main: [choice], border2: [choice] } }, [fabric]),
    prints,
  };
  const { chunks, strips } = createQuiltPicture(quilt, { width: 300, height: 300 });
  const { bytes } = await createPatternPdf({
    ...(await createPatternRequest(ON_POINT_EDIT)),
    quiltJpeg: toByteArray(quiltJpeg),
    readFont: async fontName => toByteArray(fonts[fontName]),
  });
  return {
    layers: [...chunks, ...strips],
    grayPixels: fromByteArray(
      runToCompletion(renderQuiltImage({ ...quilt, isGray: true }, 160, IMPERIAL)).pixels,
    ),
    touchingPairs: listTouchingPairs(quilt),
    pdf: fromByteArray(bytes),
  };
}
