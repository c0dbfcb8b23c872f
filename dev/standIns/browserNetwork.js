/** The Network service over the online state of `browserWindow`. */
export function createBrowserNetwork(browserWindow) {
  return {
    isOnline: async () => browserWindow.navigator.onLine,
    subscribeToReconnect(listener) {
      browserWindow.addEventListener('online', listener);
      return () => browserWindow.removeEventListener('online', listener);
    },
  };
}
