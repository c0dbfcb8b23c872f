// Also runs on Hermes, so it uses no Node module.
import { drawFabricPrint } from '../../dev/sampleData/fabricPrints.js';
import { runToCompletion } from '../../src/utils/async/slices.js';
import { createStarterDesign } from '../../src/utils/plan/designEdits.js';
import { planTopCuts } from '../../src/utils/plan/planEntries.js';
import { createStashChoice } from '../../src/utils/plan/planFabrics.js';
import { resolveQuilt } from '../../src/utils/plan/resolveQuilt.js';
import { createProject } from '../../src/utils/projects/projectChanges.js';
import { BABY_STARS } from './createTestStore.js';
import { createFabric, createStash, IMPERIAL } from './stashFixtures.js';

const STARTER = createStarterDesign({ widthIn: 36, lengthIn: 48 }, IMPERIAL);
const PRINT_EDGE = 128;

/** 108 four-inch half-square triangles. */
export const BABY_EDIT = { blockKey: 'half_square_triangle', blockIn: 4, across: 9, down: 12 };
/** 25 twelve-inch blocks that finish at 96 × 96 in. */
export const ON_POINT_EDIT = {
  setting: 'on_point',
  across: 4,
  down: 4,
  sashingIn: 2,
  borderWidthsIn: [2, 5],
};

/** Twelve 12 in Sawtooth Stars with `edit` applied. Its `fabrics` need name only some parts. */
export function createDesign({ fabrics, ...edit } = {}) {
  return { ...STARTER, targetSize: null, ...edit, fabrics: { ...STARTER.fabrics, ...fabrics } };
}

export function createQuilt(edit, stashFabrics = []) {
  const getRecord = (_, id) => stashFabrics.find(fabric => fabric.id === id) ?? null;
  return resolveQuilt({ getRecord }, createDesign(edit));
}

/** A stash fabric with a dotted print: `{ fabric, choice, prints }`. */
export function createPrintedFabric(id) {
  const fabric = createFabric(id, { thumbnailPath: `${id}.jpg` });
  const image = drawFabricPrint({ pattern: 'dots', ground: '#4E7DB3', ink: '#FFFFFF' }, PRINT_EDGE);
  return { fabric, choice: createStashChoice(fabric), prints: { [fabric.thumbnailPath]: image } };
}

/** The `{ projectId, design, cutPlans }` of Baby Stars. */
export function createPlan(edit) {
  const design = createDesign(edit);
  return { projectId: BABY_STARS.id, design, cutPlans: runToCompletion(planTopCuts(design, IMPERIAL)) };
}

/** The store of createStash, which also holds the Baby Stars project. */
export async function createPlanStore(options) {
  const store = await createStash(options);
  await store.commit(createProject, BABY_STARS);
  return store;
}
