import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `targetState` (an AppState value). */
export function useAppStateChange(targetState, listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === targetState) listener();
    });
    return () => subscription.remove();
  }, [targetState, listener]);
}
