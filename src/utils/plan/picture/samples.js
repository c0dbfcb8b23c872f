import { MIXABLE_PARTS, STARTER_FABRICS } from '../../../constants/quiltPlan.js';
import { encodeImageUri } from '../../image/png.js';
import { getArrangementTurn } from '../arrangements.js';
import { createCache } from '../createCache.js';
import { copyImage, createImage } from './rasterize.js';
import { createPaints } from './textures.js';
import { getTileImage } from './tileImages.js';

const SAMPLE_EDGE = 112;
const ARRANGED_BLOCKS_PER_SIDE = 4;

const SAMPLE_FABRICS = Object.fromEntries(MIXABLE_PARTS.map(part => [part, STARTER_FABRICS[part][0]]));
const SAMPLE_FABRIC_KEYS = Object.fromEntries(MIXABLE_PARTS.map(part => [part, part]));

const getCachedUri = createCache(64);

function drawSample(blockKey, arrangement, blockCount) {
  const paints = createPaints({ fabrics: SAMPLE_FABRICS });
  const edge = SAMPLE_EDGE / blockCount;
  const image = createImage(SAMPLE_EDGE, SAMPLE_EDGE);
  for (let row = 0; row < blockCount; row++) {
    for (let column = 0; column < blockCount; column++) {
      const turn = getArrangementTurn(arrangement, {
        row,
        column,
        rowCount: blockCount,
        columnCount: blockCount,
      });
      const tile = { part: null, blockKey, turn, fabricKeys: SAMPLE_FABRIC_KEYS };
      copyImage(image, getTileImage(tile, { width: edge, height: edge }, paints), column * edge, row * edge);
    }
  }
  return image;
}

/** A data URI of one block in the starter colors, or of several when `arrangement` is given. */
export function getBlockSampleUri(blockKey, arrangement) {
  return getCachedUri(`${blockKey} ${arrangement}`, () =>
    encodeImageUri(
      drawSample(blockKey, arrangement ?? 'aligned', arrangement ? ARRANGED_BLOCKS_PER_SIDE : 1),
    ),
  );
}
