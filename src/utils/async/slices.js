import { yieldToEventLoop } from './timing.js';

// A sliced task is a generator that yields wherever it may be paused, and returns its result.

const SLICE_DURATION_MS = 8;

export function runToCompletion(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Advances `task` for one slice, and returns its last iterator result. */
export function runSlice(task) {
  const deadline = Date.now() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done && Date.now() < deadline) step = task.next();
  return step;
}

/** Runs `task` between other events. Resolves to its result, or to undefined once `signal` is aborted. */
export async function runInSlices(task, signal) {
  while (!signal?.aborted) {
    const step = runSlice(task);
    if (step.done) return step.value;
    await yieldToEventLoop();
  }
  return undefined;
}
