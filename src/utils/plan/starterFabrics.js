import { MAX_MIXED_FABRICS, STARTER_FABRICS } from '../../constants/quiltPlan.js';
import { getFabricLightness } from '../stash/fabricColor.js';
import { createStashChoice } from './planFabrics.js';

/**
 * The `fabrics` of a new design. The project's light fabrics are the background, its dark ones the main and its
 * medium ones the accent. A part that none of them suits keeps its plain color.
 */
export function createStarterFabrics(stashFabrics, projectId) {
  const linkedFabrics = stashFabrics
    .filter(fabric => fabric.projectIds.includes(projectId))
    .sort((first, second) => getFabricLightness(first) - getFabricLightness(second));
  const [light, medium, dark] = ['light', 'medium', 'dark'].map(value =>
    linkedFabrics.filter(fabric => fabric.value === value),
  );
  const main = dark.length > 0 ? dark : medium.slice(0, 1);
  const unusedMedium = medium.filter(fabric => !main.includes(fabric));
  const accent = unusedMedium.length > 0 ? unusedMedium : main;

  const linkedEntries = Object.entries({ main, background: light, accent })
    .filter(([, fabrics]) => fabrics.length > 0)
    .map(([part, fabrics]) => [part, fabrics.slice(0, MAX_MIXED_FABRICS).map(createStashChoice)]);
  return { ...STARTER_FABRICS, ...Object.fromEntries(linkedEntries) };
}
