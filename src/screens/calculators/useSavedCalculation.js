import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import {
  createCalculationDraft,
  findIdenticalCalculation,
  saveCalculation,
} from '../../utils/calculators/calculationRecords.js';
import { createId, deleteRecord } from '../../utils/storage/changes.js';
import { useAddToList } from '../shopping/useAddToList.jsx';

/** Saves the calculation on screen, adds its needs to the shopping list, or deletes it. */
export function useSavedCalculation(calculator, form, initialCalculationId) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const addToList = useAddToList();
  const { showPrompt, showToast } = useFeedback();
  const [savedId, setSavedId] = useState(initialCalculationId);
  const saved = useRecord('calculations', savedId);

  /** Resolves to the id to save `draft` under, or null if the user cancels. */
  async function resolveCalculationId(draft) {
    const identical = findIdenticalCalculation(store, draft);
    if (identical) return identical.id;
    if (!saved || (saved.projectId !== null && saved.projectId !== draft.projectId)) return createId();
    return showPrompt({
      title: 'Replace the earlier figures?',
      message: `Before, this came to: ${saved.results.headline} (${saved.results.detail}).`,
      actions: [
        { label: 'Keep both', value: createId() },
        { label: 'Replace', value: saved.id, variant: 'primary' },
      ],
    });
  }

  async function saveToProject(projectId) {
    const draft = createCalculationDraft(calculator, { ...form, projectId });
    const id = await resolveCalculationId(draft);
    if (!id || !(await runTransaction(transaction => saveCalculation(transaction, id, draft)))) return;
    setSavedId(id);
    form.linkProject(projectId);
    showToast(`Saved to ${store.getRecord('projects', projectId).name}.`);
  }

  async function addNeedsToList() {
    const draft = createCalculationDraft(calculator, form);
    const id = await resolveCalculationId(draft);
    if (!id) return;
    const wasAdded = await addToList({
      source: { type: 'calculation', id },
      projectId: form.projectId,
      entries: form.result.needs.map(need => ({ need })),
      buildExtraChanges: transaction => saveCalculation(transaction, id, draft),
    });
    if (wasAdded) setSavedId(id);
  }

  async function deleteCalculation() {
    const commit = await runTransaction(() => [deleteRecord('calculations', savedId)]);
    if (!commit) return;
    showToast('Calculation deleted.', {
      label: 'Undo',
      onPress: () => runTransaction(() => commit.undoChanges),
    });
    navigation.goBack();
  }

  return { isSavedToProject: Boolean(saved?.projectId), saveToProject, addNeedsToList, deleteCalculation };
}
