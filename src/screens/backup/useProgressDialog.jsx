import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { Text } from '../../components/Text.jsx';

function ProgressDialog({ title, percent, onCancel }) {
  return (
    // A stray tap outside the dialog must not cancel a long task.
    <Dialog title={title} onDismiss={() => {}} actions={[{ label: 'Stop', onPress: onCancel }]}>
      <ProgressBar label={title} value={percent} max={100} />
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
