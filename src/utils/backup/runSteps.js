import { BackupError } from './BackupError.js';

/**
 * Awaits each function of `steps` in order, and calls `onProgress(fraction)` after it.
 * Rejects with the code 'cancelled' once `signal` is aborted.
 */
export async function runSteps(steps, { onProgress, signal } = {}) {
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    if (signal?.aborted)
      throw new BackupError('cancelled', `Aborted after step ${index + 1} of ${steps.length}`);
    onProgress?.((index + 1) / steps.length);
  }
}
