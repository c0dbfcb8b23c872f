import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { saveChoices } from '../../utils/finishing/choices.js';
import { createFinishingEntries } from '../../utils/finishing/finishPlan.js';
import {
  getListedRoles,
  moveItemsToProject,
  selectEntriesToList,
} from '../../utils/finishing/listEntries.js';
import { includeFinishingUpdates } from '../../utils/shopping/refreshListedItems.js';
import { useAddToList } from '../shopping/useAddToList.jsx';

/** The planner's footer actions. `project` is null for a typed size. */
export function useFinishActions(project, form) {
  const navigation = useNavigation();
  const store = useRecordStore();
  // Renders again when the list changes, which keeps `listedRoles` current.
  useRecords('shoppingItems');
  const runTransaction = useTransaction();
  const addToList = useAddToList();
  const { showToast } = useFeedback();
  const { inputs, measure, source } = form;

  function addRolesToList(roles) {
    const entries = selectEntriesToList(store, {
      source,
      roles,
      entries: createFinishingEntries(inputs, measure),
    });
    return addToList({ source, projectId: project?.id ?? null, entries });
  }

  async function saveToProject(projectId) {
    const commit = await runTransaction(transaction => {
      const changes = [
        ...saveChoices(transaction, projectId, form.changes),
        ...moveItemsToProject(transaction, source, projectId),
      ];
      return includeFinishingUpdates(transaction, changes, { projectId });
    });
    if (!commit) return;
    showToast(`Your choices are saved with ${store.getRecord('projects', projectId).name}.`);
    navigation.setParams({ projectId });
  }

  return { listedRoles: getListedRoles(store, source), addRolesToList, saveToProject };
}
