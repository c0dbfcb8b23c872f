import { useState } from 'react';
import { useMessaging } from '../../hooks/useMessaging.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { getFieldErrors } from '../../utils/api/getFieldErrors.js';
import { supportFormSchema } from '../../utils/api/supportSchemas.js';
import { createId, deleteRecord } from '../../utils/storage/changes.js';
import { applyPrefill, getFormValues, queueRequest, saveDraft } from '../../utils/support/supportRecords.js';
import { useDraftAutosave } from './useDraftAutosave.js';

/** The state of the support form. `prefill` is an optional `{ topic?, message? }`. */
export function useSupportForm(prefill) {
  const recordStore = useRecordStore();
  const runTransaction = useTransaction();
  const { deviceInfo } = useServices();
  const { supportOutbox } = useMessaging();
  const { scheduleSave, cancelSave } = useDraftAutosave();
  const [diagnostics] = useState(deviceInfo.getDiagnostics);
  const [values, setValues] = useState(() => applyPrefill(getFormValues(recordStore), prefill));
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const { data: validValues, error } = supportFormSchema.safeParse(values);

  function updateValues(changedValues) {
    const nextValues = { ...values, ...changedValues };
    setValues(nextValues);
    scheduleSave(nextValues);
  }

  /** Resolves to the id of the queued request, or null when it is invalid or was not stored. */
  async function submitForm() {
    setShouldShowErrors(Boolean(error));
    if (error) return null;

    const request = { ...values, ...validValues, id: createId(), diagnostics };
    cancelSave();
    if (!(await runTransaction(transaction => queueRequest(transaction, request)))) {
      scheduleSave(values);
      return null;
    }
    supportOutbox.flushQueue();
    setValues(getFormValues(recordStore));
    return request.id;
  }

  /** Moves a failed request back into the form. */
  async function editRequest({ id, name, email, topic, message, includeDiagnostics }) {
    const nextValues = applyPrefill({ ...values, name, email, includeDiagnostics }, { topic, message });
    const commit = await runTransaction(transaction => [
      deleteRecord('supportRequests', id),
      ...saveDraft(transaction, nextValues),
    ]);
    if (commit) updateValues(nextValues);
  }

  const errors = error && shouldShowErrors ? getFieldErrors(error) : {};
  return { values, errors, diagnostics, updateValues, submitForm, editRequest };
}
