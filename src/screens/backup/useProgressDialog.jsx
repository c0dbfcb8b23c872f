import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Dialog } from '../../components/Dialog.jsx';
import { Text } from '../../components/Text.jsx';
import { useColors } from '../../hooks/useColors.js';

const BAR_HEIGHT = 8;

function ProgressDialog({ title, percent, onCancel }) {
  const colors = useColors();
  return (
    // A stray tap outside the dialog must not cancel a long task.
    <Dialog title={title} onDismiss={() => {}} actions={[{ label: 'Stop', onPress: onCancel }]}>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          progress={percent / 100}
          style={[styles.track, { backgroundColor: colors.track }]}
        />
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

const styles = StyleSheet.create({ track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 } });
