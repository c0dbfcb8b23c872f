const WRITE_METHODS = {
  storage: ['setMany', 'removeMany'],
  files: [
    'writeFile',
    'writeTextFile',
    'importFile',
    'writeCacheFile',
    'appendToCacheFile',
    'appendDocument',
    'deleteFile',
    'deleteUri',
    'clearCache',
  ],
};

/**
 * Makes write number `writeIndex` of `services` reject. With `isCrash`, every later write rejects too, which leaves
 * what a killed process would. Returns `stopInjecting()`, which returns whether that write was reached.
 */
export function injectWriteFailure(services, { writeIndex, isCrash = false }) {
  let writeCount = 0;
  const spies = Object.entries(WRITE_METHODS).flatMap(([serviceName, methods]) =>
    methods.map(method => {
      const runWrite = services[serviceName][method];
      return jest.spyOn(services[serviceName], method).mockImplementation(async (...args) => {
        const shouldFail = isCrash ? writeCount >= writeIndex : writeCount === writeIndex;
        writeCount += 1;
        if (shouldFail) throw new Error('ENOSPC: no space left on device');
        return runWrite(...args);
      });
    }),
  );
  return function stopInjecting() {
    spies.forEach(spy => spy.mockRestore());
    return writeCount > writeIndex;
  };
}

/**
 * Runs an operation once for each of its writes, failing that write. `prepareOperation()` resolves to
 * `{ services, runOperation }`. Resolves to a `{ services, isResolved }` for each run.
 */
export async function failEachWrite(prepareOperation, { isCrash } = {}) {
  const outcomes = [];
  for (;;) {
    const { services, runOperation } = await prepareOperation();
    const stopInjecting = injectWriteFailure(services, { writeIndex: outcomes.length, isCrash });
    const [{ status }] = await Promise.allSettled([runOperation()]);
    if (!stopInjecting()) return outcomes;
    outcomes.push({ services, isResolved: status === 'fulfilled' });
  }
}
