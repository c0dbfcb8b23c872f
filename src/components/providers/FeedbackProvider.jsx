import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, RADII, TOUCH_TARGET, TYPOGRAPHY } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { FeedbackContext } from '../../hooks/useFeedback.js';
import { Dialog } from '../Dialog.jsx';
import { Text } from '../Text.jsx';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const FOOTER_CLEARANCE = 76;

export function FeedbackProvider({ children }) {
  const [prompts, setPrompts] = useState([]);
  const [toast, setToast] = useState(null);
  const isToastStaleRef = useRef(false);
  useAnnouncement(toast?.message);

  const feedback = useMemo(() => {
    function showPrompt(options) {
      Keyboard.dismiss();
      return new Promise(resolve => setPrompts(queue => [...queue, { ...options, resolve }]));
    }
    async function confirmAction({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...options }) {
      const actions = [
        { label: cancelLabel, value: false },
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
      ];
      return Boolean(await showPrompt({ ...options, actions }));
    }
    function showToast(message, action) {
      isToastStaleRef.current = false;
      setToast(previous => ({ message, action, id: (previous?.id ?? 0) + 1 }));
    }
    function dismissStaleToast() {
      if (isToastStaleRef.current) setToast(null);
    }
    return { showPrompt, confirmAction, showToast, dismissStaleToast };
  }, []);

  /** Returns false, so that the touch still reaches its target. */
  function markToastStale() {
    isToastStaleRef.current = true;
    return false;
  }

  const [prompt] = prompts;
  function resolvePrompt(value) {
    setPrompts(queue => queue.filter(entry => entry !== prompt));
    prompt.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      <View testID="touch-observer" style={styles.fill} onStartShouldSetResponderCapture={markToastStale}>
        {children}
      </View>
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          onDismiss={() => setToast(current => (current === toast ? null : current))}
          action={
            toast.action && { ...toast.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
          }
          onIconPress={toast.action && (() => setToast(null))}
          iconAccessibilityLabel="Dismiss"
          icon="close"
          wrapperStyle={styles.toastWrapper}
          style={styles.toast}
        >
          <Text color="background">{toast.message}</Text>
        </Snackbar>
      )}
      {prompt && (
        <Dialog
          title={prompt.title}
          onDismiss={() => resolvePrompt(null)}
          actions={prompt.actions.map(({ value, ...action }) => ({
            ...action,
            onPress: () => resolvePrompt(value),
          }))}
        >
          {prompt.message ? <Text>{prompt.message}</Text> : null}
          {prompt.content}
        </Dialog>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toastWrapper: { bottom: FOOTER_CLEARANCE, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: RADII.md },
  action: { minHeight: TOUCH_TARGET },
  actionLabel: { ...TYPOGRAPHY.strong, textDecorationLine: 'underline' },
});
