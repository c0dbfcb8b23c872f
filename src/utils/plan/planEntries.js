import { searchStripLayout } from '../cutting/index.js';
import { getFinishingNeeds } from '../finishing/finishPlan.js';
import { createFinishSource } from '../finishing/listEntries.js';
import { createFabricNeed } from '../needs/fabricNeed.js';
import { isItemOfFabric, listSourceItems } from '../shopping/syncSourceItems.js';
import { classifyLightness, getHexLightness } from '../value/lightness.js';
import { listCutRequests } from './cutRequests.js';
import { getPartFabricKey } from './planFabrics.js';
import { measureTop } from './quiltSize.js';
import { resolveQuilt } from './resolveQuilt.js';

export const BINDING_ROLE = 'Binding';

export const createTopSource = projectId => ({ type: 'quiltPlan', id: projectId });

/** A sliced task that returns the cutting plan of each fabric in the top, by fabric key. */
export function* planTopCuts(design, measure) {
  const cutPlans = {};
  for (const request of listCutRequests(design, measure))
    cutPlans[request.fabricKey] = yield* searchStripLayout(request);
  return cutPlans;
}

function getFabricDetails({ color, colorFamily, stashFabric }) {
  return {
    colorFamily,
    value: stashFabric?.value ?? classifyLightness(getHexLightness(color)),
    designerLine: stashFabric?.designerLine ?? null,
    stashFabricIds: stashFabric ? [stashFabric.id] : [],
  };
}

function createTopEntry({ design, fabric, role }, { lengthIn, usableWidthIn, pieces }) {
  // Borders would need a seam every 22 in, so their fabric is bought by the yard.
  const isFatQuarters = design.buysFatQuarters && !pieces.some(piece => piece.joinable);
  return {
    need: createFabricNeed({
      role,
      lengthIn,
      fabricWidthIn: usableWidthIn,
      pieces,
      directional: fabric.isOneWay,
    }),
    description: fabric.name,
    cutType: isFatQuarters ? 'fat_quarter' : 'yardage',
    ...getFabricDetails(fabric),
  };
}

/**
 * A unique role for each of `fabrics`, which ties it to its shopping item. A stash fabric that was bought for one of
 * `listedItems` takes over that item, so that it is not listed again when it replaces the plain color.
 */
function assignRoles(fabrics, listedItems) {
  const roles = [];
  for (const { key, chosenName } of fabrics) {
    const boughtRole = listedItems.find(item => isItemOfFabric(item, key))?.source.role;
    const baseRole =
      boughtRole && !fabrics.some(other => other.chosenName === boughtRole) ? boughtRole : chosenName;
    let role = baseRole;
    for (let number = 2; roles.includes(role); number++) role = `${baseRole} (${number})`;
    roles.push(role);
  }
  return roles;
}

/**
 * The `top` and `finishing` requests for syncSourceItems, with the fabric of each top entry and of the binding. The
 * back, binding and batting are listed under the Finish Planner's source, so that neither screen lists them twice.
 */
export function createListRequests(records, { projectId, design, cutPlans }, measure) {
  const { fabrics } = resolveQuilt(records, design);
  const source = createTopSource(projectId);
  const topFabrics = Object.values(fabrics).filter(({ key }) => cutPlans[key] && !cutPlans[key].error);
  const roles = assignRoles(topFabrics, listSourceItems(records, source));
  const topEntries = topFabrics.map((fabric, index) =>
    createTopEntry({ design, fabric, role: roles[index] }, cutPlans[fabric.key]),
  );

  const bindingFabric = fabrics[getPartFabricKey(design, 'binding')];
  const finishingEntries = getFinishingNeeds(records, projectId, measureTop(design, measure)).map(entry =>
    entry.need.role === BINDING_ROLE
      ? {
          ...entry,
          fabricKey: bindingFabric.key,
          description: `${bindingFabric.name} binding`,
          ...getFabricDetails(bindingFabric),
        }
      : entry,
  );
  return {
    topFabrics,
    bindingFabric,
    top: { source, projectId, entries: topEntries },
    finishing: { source: createFinishSource(projectId), projectId, entries: finishingEntries },
  };
}
