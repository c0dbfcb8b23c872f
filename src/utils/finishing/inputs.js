import { getDefaultUse } from './battingAdvice.js';
import { completeChoices } from './choices.js';
import { getFinishingSize, selectMeasurements } from './squareness.js';

/**
 * The inputs of the finishing calculators: complete `choices`, without measurements of another size, plus the
 * `widthIn` and `lengthIn` to finish. `plannedSize` is the project's or the typed `{ widthIn, lengthIn }`.
 */
export function createFinishInputs(choices, plannedSize, settings) {
  const measurements = selectMeasurements(choices, plannedSize);
  return {
    ...completeChoices({ use: getDefaultUse(plannedSize), ...choices }, settings),
    ...measurements,
    ...getFinishingSize(measurements, plannedSize),
  };
}
