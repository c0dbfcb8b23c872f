import { useItemBaselines } from '../../hooks/useItemBaselines.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useRetryableWrite } from '../../hooks/useTransaction.js';
import { createSerialQueue } from '../../utils/async/createSerialQueue.js';
import { runInSlices } from '../../utils/async/slices.js';
import { getSettings, updateSettings } from '../../utils/settings/settingsRecord.js';
import { includeSettingsUpdates, planListedTops } from '../../utils/shopping/refreshListedItems.js';

/** Planning the cuts is asynchronous, so saves are queued to commit in the order that they were typed. */
const enqueueSave = createSerialQueue();

/** Returns `saveSettings(values)`, which writes the settings and the amounts that depend on them in one transaction. */
export function useSaveSettings() {
  const store = useRecordStore();
  const runWrite = useRetryableWrite();
  const itemBaselines = useItemBaselines();

  async function writeSettings(values) {
    const plans = await runInSlices(planListedTops(store, { ...getSettings(store), ...values }));
    return store.runTransaction(transaction =>
      includeSettingsUpdates(transaction, updateSettings(transaction, values), { plans, itemBaselines }),
    );
  }

  return values => runWrite(() => enqueueSave(() => writeSettings(values)));
}
