import { useFeedback } from '../../hooks/useFeedback.js';

/** Returns `showNotice({ title, message })`, a dialog that only needs acknowledging. */
export function useNotice() {
  const { showPrompt } = useFeedback();
  return notice => showPrompt({ ...notice, actions: [{ label: 'OK', value: true, variant: 'primary' }] });
}
