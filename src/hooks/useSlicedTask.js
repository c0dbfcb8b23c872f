import { useEffect, useMemo, useState } from 'react';
import { runInSlices, runSlice } from '../utils/async/slices.js';
import { yieldToEventLoop } from '../utils/async/timing.js';

/**
 * Runs the sliced task that the memoized `createTask` returns, and cancels it when `createTask` changes.
 * A task that fits in one slice finishes during the render. Returns `{ result, isPending }`, where `result`
 * is undefined while the task is pending.
 */
export function useSlicedTask(createTask) {
  const firstStep = useMemo(() => runSlice(createTask()), [createTask]);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (firstStep.done) return undefined;
    const controller = new AbortController();
    const saveOutcome = values => controller.signal.aborted || setOutcome({ firstStep, ...values });
    yieldToEventLoop()
      .then(() => runInSlices(createTask(), controller.signal))
      .then(
        result => saveOutcome({ result }),
        error => saveOutcome({ error }),
      );
    return () => controller.abort();
  }, [createTask, firstStep]);

  if (firstStep.done) return { result: firstStep.value, isPending: false };
  if (outcome?.firstStep !== firstStep) return { result: undefined, isPending: true };
  if (outcome.error) throw outcome.error;
  return { result: outcome.result, isPending: false };
}
