import { createDots, createSolid, createStripes, drawScene } from '../../dev/sampleData/fabricScenes.js';

const MEDIUM_RED = createSolid('#c8563f');
const MEDIUM_BLUE = createSolid('#4e7db3');
const CREAM = createSolid('#f0e4c8');
const NAVY = createSolid('#212b4d');

const defineScene = defaults => options => drawScene({ ...defaults, ...options });

export const drawSimilarPair = defineScene({ fabrics: [MEDIUM_RED, MEDIUM_BLUE] });
export const drawLightAndDark = defineScene({ fabrics: [CREAM, NAVY] });
export const drawPairOnWhiteTable = defineScene({ fabrics: [MEDIUM_RED, MEDIUM_BLUE], margin: 0.15 });
export const drawPairAroundLight = defineScene({ fabrics: [MEDIUM_RED, CREAM, MEDIUM_BLUE] });
export const drawBusyPrints = defineScene({
  fabrics: [
    createDots('#14204a', '#ffffff', { period: 40, radius: 12 }),
    createStripes('#4a0d12', '#fff4d6', { period: 60, stripeWidth: 19 }),
  ],
});
