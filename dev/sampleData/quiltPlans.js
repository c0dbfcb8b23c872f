import { SOLIDS } from '../../src/constants/quiltPlan.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';
import { applyEdit, createStarterDesign } from '../../src/utils/plan/designEdits.js';
import { savePlan } from '../../src/utils/plan/planChanges.js';
import { createStashChoice } from '../../src/utils/plan/planFabrics.js';
import { SAMPLE_PROJECTS } from './projects.js';

const [BABY_STARS, ORCHARD] = SAMPLE_PROJECTS;

/** Each edit finishes at exactly its project's size. */
function listSampleEdits(store) {
  const chooseFabrics = (...names) =>
    names.map(name => createStashChoice(store.listRecords('fabrics').find(fabric => fabric.name === name)));
  return [
    {
      project: BABY_STARS,
      fabrics: {
        main: chooseFabrics('Blue Dot', 'Midnight Spot'),
        accent: chooseFabrics('Butter Gingham', 'Madder Stripe'),
        binding: chooseFabrics('Midnight Spot'),
      },
    },
    {
      project: ORCHARD,
      blockKey: 'pinwheel',
      blockIn: 8,
      sashingIn: 2,
      borderWidthsIn: [4],
      fabrics: {
        main: [...chooseFabrics('Orchard Blossom'), SOLIDS.madder, SOLIDS.gold],
        sashing: [SOLIDS.cream],
        cornerstone: [SOLIDS.sage],
        border1: [SOLIDS.sage],
        binding: chooseFabrics('Madder Stripe'),
      },
    },
  ];
}

export async function addSampleQuiltPlans(store, services) {
  const { refreshThumbnail } = await import('../../src/utils/plan/picture/refreshThumbnail.js');
  const measure = createMeasureContext();
  for (const { project, fabrics, ...edit } of listSampleEdits(store)) {
    const starter = createStarterDesign(
      { widthIn: project.finishedWidthIn, lengthIn: project.finishedLengthIn },
      measure,
    );
    const design = applyEdit(starter, { ...edit, fabrics: { ...starter.fabrics, ...fabrics } }, measure);
    await store.runTransaction(transaction =>
      savePlan(transaction, { projectId: project.id, design }, measure),
    );
    await refreshThumbnail({ services, store, measure }, project.id);
  }
}
