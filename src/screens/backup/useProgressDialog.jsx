import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog.jsx';
import { Text } from '../../components/Text.jsx';
import { useColors } from '../../hooks/useColors.js';

const BAR_HEIGHT = 8;

function ProgressDialog({ title, percent, onCancel }) {
  const colors = useColors();
  return (
    // A stray tap outside the dialog must not cancel a long task.
    <Dialog title={title} onDismiss={() => {}} actions={[{ label: 'Stop', onPress: onCancel }]}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.border }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <Text color="textMuted">{percent}% done. Keep Piecewise open.</Text>
    </Dialog>
  );
}

/**
 * Returns `{ progressDialog, runWithProgress }`. Render `progressDialog`; it is visible while
 * `runWithProgress(title, task)` awaits `task({ onProgress, signal })`.
 */
export function useProgressDialog() {
  const [activeTask, setActiveTask] = useState(null);
  const [percent, setPercent] = useState(0);

  async function runWithProgress(title, task) {
    const controller = new AbortController();
    setPercent(0);
    setActiveTask({ title, onCancel: () => controller.abort() });
    try {
      return await task({
        signal: controller.signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
    } finally {
      setActiveTask(null);
    }
  }

  return {
    runWithProgress,
    progressDialog: activeTask && <ProgressDialog {...activeTask} percent={percent} />,
  };
}

const styles = StyleSheet.create({ bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 } });
