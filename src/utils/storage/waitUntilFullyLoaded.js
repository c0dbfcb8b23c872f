/** Resolves once the record store's deferred collections are in memory. */
export function waitUntilFullyLoaded({ state }) {
  if (state.getState().isFullyLoaded) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = state.subscribe(({ isFullyLoaded }) => {
      if (!isFullyLoaded) return;
      unsubscribe();
      resolve();
    });
  });
}
