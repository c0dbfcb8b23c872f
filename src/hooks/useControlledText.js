import { useLayoutEffect, useState } from 'react';

/**
 * Returns the `value` and `onChangeText` props of a TextInput. Inside a portal, `value` arrives one commit after
 * a keystroke, and TextInput would revert the native text meanwhile. This holds the typed text for that commit.
 */
export function useControlledText(value, onChangeText) {
  const [pendingText, setPendingText] = useState(null);
  useLayoutEffect(() => {
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  return {
    value: pendingText ?? value,
    onChangeText(text) {
      setPendingText(text);
      onChangeText(text);
    },
  };
}
