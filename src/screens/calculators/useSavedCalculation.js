import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import {
  applySquaringOverride,
  createCalculationDraft,
  findIdenticalCalculation,
  saveCalculation,
} from '../../utils/calculators/calculationRecords.js';
import { createFinishingRequest, getFinishingChoices } from '../../utils/finishing/calculatorChoices.js';
import { isAtMost } from '../../utils/measure/index.js';
import { getBuyLengthIn } from '../../utils/needs/fabricNeed.js';
import { includeFinishingUpdates } from '../../utils/shopping/refreshListedItems.js';
import { createId, deleteRecord } from '../../utils/storage/changes.js';
import { useAddToList } from '../shopping/useAddToList.jsx';

/** A list with this many rows takes long enough to type that leaving it unsaved needs a confirmation. */
const MIN_GUARDED_ROW_COUNT = 3;

function hasUnsavedList(inputs, savedInputs) {
  return Object.entries(inputs).some(
    ([name, value]) =>
      Array.isArray(value) && value.length >= MIN_GUARDED_ROW_COUNT && value !== savedInputs[name],
  );
}

/** Saves the calculation on screen, adds its needs to the shopping list, or deletes it. */
export function useSavedCalculation(calculator, form, initialCalculationId) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const addToList = useAddToList();
  const { showPrompt, showToast } = useFeedback();
  const [savedId, setSavedId] = useState(initialCalculationId);
  const saved = useRecord('calculations', savedId);
  const [savedInputs, setSavedInputs] = useState(form.inputs);
  const disableGuard = useUnsavedChangesGuard(hasUnsavedList(form.inputs, savedInputs));

  function markAsSaved(id) {
    setSavedId(id);
    setSavedInputs(form.inputs);
  }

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
    if (!id) return;
    const choices = getFinishingChoices(store, calculator, { ...form, projectId });
    const commit = await runTransaction(transaction => {
      const changes = saveCalculation(transaction, id, draft, choices);
      return choices ? includeFinishingUpdates(transaction, changes, { projectId }) : changes;
    });
    if (!commit) return;
    markAsSaved(id);
    form.linkProject(projectId);
    const { name } = store.getRecord('projects', projectId);
    showToast(choices ? `Saved to ${name}. Its Finish Planner now matches.` : `Saved to ${name}.`);
  }

  async function addNeedsToList() {
    const { measure, result } = form;
    if (!result.needs.every(need => isAtMost(getBuyLengthIn(need, measure), MAX_YARDAGE_IN))) {
      showToast(`The shopping list takes up to ${measure.formatYardage(MAX_YARDAGE_IN)} of one fabric.`);
      return;
    }
    const draft = createCalculationDraft(calculator, form);
    const id = await resolveCalculationId(draft);
    if (!id) return;
    const { projectId } = form;
    const choices = getFinishingChoices(store, calculator, form);
    const request = choices
      ? createFinishingRequest(store, { projectId, choices, roles: result.needs.map(need => need.role) })
      : { source: { type: 'calculation', id }, entries: result.needs.map(need => ({ need })) };
    const wasAdded = await addToList({
      source: request.source,
      entries: request.entries.map(entry => applySquaringOverride(store, entry, form)),
      projectId,
      buildExtraChanges: transaction => saveCalculation(transaction, id, draft, choices),
    });
    if (wasAdded) markAsSaved(id);
  }

  async function deleteCalculation() {
    const commit = await runTransaction(() => [deleteRecord('calculations', savedId)]);
    if (!commit) return;
    showToast('Calculation deleted.', {
      label: 'Undo',
      onPress: () => runTransaction(() => commit.undoChanges),
    });
    disableGuard();
    navigation.goBack();
  }

  return { isSavedToProject: Boolean(saved?.projectId), saveToProject, addNeedsToList, deleteCalculation };
}
