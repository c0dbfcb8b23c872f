import { runInSlices, runSlice } from '../../src/utils/async/slices.js';
import { calculateInSlices } from '../../src/utils/calculators/index.js';

export const SUGGESTION_NOTE = 'This is a suggestion, so measure before you cut.';

const TIMEOUT_MS = 2000;
const TIMEOUT_RESULT = {
  errors: { timeout: 'It’s too much for a chat, so please use the calculator itself' },
};

/** Resolves to the result of `calculate`, yielding to the event loop during a long cutting plan. */
export async function runCalculator(key, inputs, settings) {
  const task = calculateInSlices(key, inputs, settings);
  const firstSlice = runSlice(task);
  if (firstSlice.done) return firstSlice.value;
  return (await runInSlices(task, AbortSignal.timeout(TIMEOUT_MS))) ?? TIMEOUT_RESULT;
}
