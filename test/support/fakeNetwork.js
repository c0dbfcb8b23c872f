import { createBrowserNetwork } from '../../dev/standIns/browserNetwork.js';

/** The browser's Network stand-in over a fake window, with `setOnline` to drive it. */
export function createFakeNetwork() {
  const fakeWindow = Object.assign(new EventTarget(), { navigator: { onLine: true } });
  return {
    ...createBrowserNetwork(fakeWindow),
    setOnline(isOnline) {
      if (fakeWindow.navigator.onLine === isOnline) return;
      fakeWindow.navigator.onLine = isOnline;
      fakeWindow.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    },
  };
}
