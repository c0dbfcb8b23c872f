import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns:
 *   showPrompt({ title, message?, content?, actions: [{ label, value, variant? }] })
 *     resolves to the chosen action's value, or null when the dialog is dismissed
 *   confirmAction({ title, message, confirmLabel, cancelLabel?, isDestructive? }) resolves to a boolean
 *   showToast(message, action?) where `action` is `{ label, onPress }`
 *   dismissStaleToast() hides a toast that was shown before the latest touch
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
