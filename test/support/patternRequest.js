// Also runs on Hermes, so it uses no Node module.
import { resolveQuilt } from '../../src/utils/plan/resolveQuilt.js';
import { BABY_STARS } from './createTestStore.js';
import { createDesign, createPlanStore } from './planFixtures.js';
import { IMPERIAL } from './stashFixtures.js';

/** The argument of createPatternPdf for Baby Stars, without `quiltJpeg` and `readFont`. */
export async function createPatternRequest(edit) {
  const records = await createPlanStore();
  return {
    records,
    project: BABY_STARS,
    quilt: resolveQuilt(records, createDesign(edit)),
    measure: IMPERIAL,
  };
}
