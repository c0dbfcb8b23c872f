import { calculate } from '../calculators/index.js';
import { getSettings } from '../settings/settingsRecord.js';
import { suggestBattings } from './battingAdvice.js';
import { getSavedChoices } from './choices.js';
import { createFinishInputs } from './inputs.js';

/*
 * `inputs` are those of createFinishInputs.
 * Each `calculate…` function returns a result of the matching calculator.
 */

/** The measured fabric widths apply to the back alone: the binding is another fabric. */
export function getBackingSettings({ usableWidthIn, wideBackWidthIn }, settings) {
  return { ...settings, usableWidthIn, wideBackWidthIn };
}

export const calculateBacking = (inputs, settings) =>
  calculate('backing', inputs, getBackingSettings(inputs, settings));
export const calculateBinding = (inputs, settings) =>
  calculate(inputs.bindingCalculatorKey, inputs, settings);
export const calculateBatting = (inputs, settings) => calculate('batting', inputs, settings);
export const calculateEstimate = (inputs, settings) => calculate('longarm_cost', inputs, settings);

/** Like calculateBacking, but never an error: a crosswise repeat wider than the fabric is no repeat. */
export function getChosenBacking(inputs, settings) {
  const result = calculateBacking(inputs, settings);
  return result.errors ? calculateBacking({ ...inputs, crossRepeatIn: null }, settings) : result;
}

/** The batting that the user picked, while it is still one of the two suggestions, else the best one. */
export function getChosenBatting(inputs) {
  const suggestions = suggestBattings(inputs);
  return suggestions.find(batting => batting.key === inputs.battingKey) ?? suggestions[0];
}

/** The backing, binding and batting as shopping list entries, each `{ need, description? }`. */
export function createFinishingEntries(inputs, settings) {
  const fabricNeeds = [
    ...getChosenBacking(inputs, settings).needs,
    ...calculateBinding(inputs, settings).needs,
  ];
  const [battingNeed] = calculateBatting(inputs, settings).needs;
  return [
    ...fabricNeeds.map(need => ({ need })),
    { need: battingNeed, description: `Batting, ${getChosenBatting(inputs).name.toLowerCase()}` },
  ];
}

/**
 * What a top of `size` (`{ widthIn, lengthIn }`) needs under the project's remembered choices: entries of
 * `{ need, description? }` with the roles Backing, Binding and Batting. `records` is the store or a transaction.
 */
export function getFinishingNeeds(records, projectId, { widthIn, lengthIn }) {
  const settings = getSettings(records);
  const inputs = createFinishInputs(getSavedChoices(records, projectId), { widthIn, lengthIn }, settings);
  return createFinishingEntries(inputs, settings);
}
