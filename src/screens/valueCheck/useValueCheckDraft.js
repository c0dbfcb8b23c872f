import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { yieldToEventLoop } from '../../utils/async/timing.js';
import { createValueCheckDraft } from '../../utils/value/valueCheckDraft.js';

const waitForFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

/** One frame mounts a new Image, and the next draws it. */
async function waitForPaint() {
  await waitForFrame();
  await waitForFrame();
  await yieldToEventLoop();
}

/** Returns `[draft, state]` (see createValueCheckDraft). Unsaved files are deleted on unmount. */
export function useValueCheckDraft(valueCheckId) {
  const services = useServices();
  const records = useRecordStore();
  const [draft] = useState(() => {
    const savedCheck = records.getRecord('valueChecks', valueCheckId);
    return createValueCheckDraft({ services, records, savedCheck, waitForPaint });
  });

  useEffect(() => {
    draft.reopenPhoto();
    return () => {
      draft.discardFiles();
    };
  }, [draft]);

  return [draft, useStore(draft.state)];
}
