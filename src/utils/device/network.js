import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while the state is unknown, and a request is worth attempting then.
const isOnlineState = state => state.isConnected !== false;

/** Returns the Network service. */
export function createNetwork() {
  // By default NetInfo polls a Google URL. `configure` drops listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, and iOS delivers no change events to a suspended app.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),

    /** Calls `listener` on each change from offline to online. Returns a function that unsubscribes. */
    subscribeToReconnect(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener(state => {
        const hasReconnected = !wasOnline && isOnlineState(state);
        wasOnline = isOnlineState(state);
        if (hasReconnected) listener();
      });
    },
  };
}
