import { CUT_TYPES } from '../../constants/fabrics.js';
import { layOutOneSize, searchStripLayout } from '../cutting/index.js';
import { getFinishingNeeds } from '../finishing/finishPlan.js';
import { createFabricNeed } from '../needs/fabricNeed.js';
import { classifyLightness, getHexLightness } from '../value/lightness.js';
import { getPartFabricKey } from './planFabrics.js';
import { createQuiltGrid } from './quiltGrid.js';
import { measureTop } from './quiltSize.js';
import { resolveQuilt } from './resolveQuilt.js';
import { getTopPieces } from './topPieces.js';

export const BINDING_ROLE = 'Binding';

export const getTopSource = projectId => ({ type: 'quiltPlan', id: projectId });
export const getFinishingSource = projectId => ({ type: 'finishPlan', id: projectId });

/** A sliced task that returns the cutting plan of each fabric in the top, by fabric key. */
export function* planTopCuts(design, measure) {
  const cutPlans = {};
  for (const [key, pieces] of Object.entries(getTopPieces(design, createQuiltGrid(design), measure)))
    cutPlans[key] = yield* searchStripLayout({ pieces, usableWidthIn: measure.usableWidthIn });
  return cutPlans;
}

function fitsFatQuarter({ widthIn, lengthIn }) {
  const { widthIn: fabricWidthIn, lengthIn: fabricLengthIn } = CUT_TYPES.fat_quarter;
  return (
    layOutOneSize({ fabricWidthIn, fabricLengthIn, pieceWidthIn: widthIn, pieceLengthIn: lengthIn }).count > 0
  );
}

function getFabricDetails({ color, colorFamily, stashFabric }) {
  return {
    colorFamily,
    value: stashFabric?.value ?? classifyLightness(getHexLightness(color)),
    designerLine: stashFabric?.designerLine ?? null,
    stashFabricIds: stashFabric ? [stashFabric.id] : [],
  };
}

function createTopEntry(design, fabric, { lengthIn, usableWidthIn, pieces }) {
  return {
    need: createFabricNeed({ role: fabric.role, lengthIn, fabricWidthIn: usableWidthIn, pieces }),
    description: fabric.name,
    cutType: design.buysFatQuarters && pieces.every(fitsFatQuarter) ? 'fat_quarter' : 'yardage',
    ...getFabricDetails(fabric),
  };
}

/**
 * The `top` and `finishing` requests for syncSourceItems, and the resolved `fabrics` that they are for. The back,
 * binding and batting are listed under the Finish Planner's source, so that neither screen lists them twice.
 */
export function createListRequests(records, { projectId, design, cutPlans }, measure) {
  const { fabrics } = resolveQuilt(records, design);
  const topEntries = Object.values(fabrics)
    .filter(fabric => cutPlans[fabric.key] && !cutPlans[fabric.key].error)
    .map(fabric => createTopEntry(design, fabric, cutPlans[fabric.key]));

  const { widthIn, lengthIn } = measureTop(design, measure);
  const bindingFabric = fabrics[getPartFabricKey(design, 'binding')];
  const finishingEntries = getFinishingNeeds(records, projectId, { widthIn, lengthIn }).map(need =>
    need.role === BINDING_ROLE
      ? { need, description: `${need.role}: ${bindingFabric.name}`, ...getFabricDetails(bindingFabric) }
      : { need },
  );
  return {
    fabrics,
    top: { source: getTopSource(projectId), projectId, entries: topEntries },
    finishing: { source: getFinishingSource(projectId), projectId, entries: finishingEntries },
  };
}
