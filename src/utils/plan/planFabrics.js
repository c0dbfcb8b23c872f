import { BORDER_PARTS, PART_LABELS, STARTER_FABRICS } from '../../constants/quiltPlan.js';
import { getFabricColor } from '../stash/fabricColor.js';
import { sortFabrics } from '../stash/queryFabrics.js';

const MAX_SUGGESTED_FABRICS = 60;

/** Parts whose choices have the same key are cut from the same fabric. */
export const getFabricKey = choice => choice.stashId ?? choice.color;

export const isOneWayFabric = (design, fabricKey) => design.oneWayFabricKeys.includes(fabricKey);

export const hasOneWayFabric = ({ fabrics }) => Object.values(fabrics).some(fabric => fabric.isOneWay);

export function getPartFabricKey(design, part, variant = 0) {
  const choices = design.fabrics[part];
  return getFabricKey(choices[variant % choices.length]);
}

export function createStashChoice(fabric) {
  return {
    stashId: fabric.id,
    name: fabric.name,
    color: getFabricColor(fabric),
    colorFamily: fabric.colorFamily,
  };
}

function hasDefaultColors(design, part) {
  const serializeKeys = choices => choices.map(getFabricKey).join();
  return serializeKeys(design.fabrics[part]) === serializeKeys(STARTER_FABRICS[part]);
}

/** Whether `part` has several fabrics other than its default colors. */
export const hasCustomMix = (design, part) =>
  design.fabrics[part].length > 1 && !hasDefaultColors(design, part);

/** The choices of `part` with `choice` removed or added. A stash fabric replaces the default colors. */
export function toggleMixChoice(design, part, choice) {
  if (choice.stashId && hasDefaultColors(design, part)) return [choice];
  const choices = design.fabrics[part];
  const otherChoices = choices.filter(other => getFabricKey(other) !== getFabricKey(choice));
  return otherChoices.length < choices.length ? otherChoices : [...choices, choice];
}

/** The stash fabrics offered without a search: those chosen or linked to the project, then the newest. */
export function listSuggestedFabrics(stashFabrics, projectId, chosenIds) {
  const newestFabrics = sortFabrics(stashFabrics, 'newest');
  const linkedFabrics = newestFabrics.filter(
    fabric => chosenIds.includes(fabric.id) || fabric.projectIds.includes(projectId),
  );
  return Array.from(new Set([...linkedFabrics, ...newestFabrics.slice(0, MAX_SUGGESTED_FABRICS)]));
}

/** The borders and the binding, innermost first. */
export function listFrameParts(design) {
  return [...BORDER_PARTS.slice(0, design.borderWidthsIn.length), 'binding'];
}

/** The parts that appear in the quilt, in the order of PART_LABELS. */
export function listUsedParts(design, grid) {
  const tiles = Array.from(new Set(grid.tiles.flat()));
  const parts = [
    ...tiles.flatMap(tile => tile.part ?? Object.keys(tile.fabricKeys)),
    ...listFrameParts(design),
  ];
  return Object.keys(PART_LABELS).filter(part => parts.includes(part));
}

function resolveFabric(records, choice) {
  const stashFabric = records.getRecord('fabrics', choice.stashId);
  const { name, color, colorFamily } = stashFabric ? createStashChoice(stashFabric) : choice;
  const isDeleted = choice.stashId !== null && !stashFabric;
  return {
    key: getFabricKey(choice),
    name,
    chosenName: choice.name,
    color,
    colorFamily,
    stashFabric,
    isDeleted,
    parts: [],
  };
}

/**
 * The fabrics of `parts` by key, each `{ key, name, chosenName, color, colorFamily, stashFabric, isDeleted, isOneWay,
 * parts }`. A stash fabric has its current `name` and `color`. Renaming it does not change `chosenName`.
 */
export function resolveFabrics(records, design, parts) {
  const fabrics = {};
  for (const part of parts) {
    for (const choice of design.fabrics[part]) {
      const key = getFabricKey(choice);
      fabrics[key] ??= { ...resolveFabric(records, choice), isOneWay: isOneWayFabric(design, key) };
      fabrics[key].parts.push(part);
    }
  }
  return fabrics;
}
