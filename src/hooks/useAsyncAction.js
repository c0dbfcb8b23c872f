import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. Calls made while `action`'s promise is pending are ignored. */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (typeof result?.then !== 'function') return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
