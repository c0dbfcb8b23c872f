import { SelectField } from '../../components/fields/SelectField.jsx';
import { PROJECT_STATUS_LABELS } from '../../constants/projects.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { useUndoableChange } from '../../hooks/useUndoableChange.js';
import { createOptions } from '../../utils/fields/options.js';
import { updateProject } from '../../utils/projects/projectChanges.js';
import { closeProjectItems, listActiveItems } from '../../utils/shopping/closeProjectItems.js';

const STATUS_OPTIONS = createOptions(PROJECT_STATUS_LABELS);

/** Sets the status of `project`. Finishing it offers to close its shopping items. */
export function ProjectStatusField({ project }) {
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const runUndoableChange = useUndoableChange();
  const { confirmAction } = useFeedback();

  async function offerToCloseItems() {
    const isConfirmed = await confirmAction({
      title: 'Finished! Shall I tidy up?',
      message:
        'I’ll take this quilt off your shopping list, and the fabric that covered it out of your stash.',
      confirmLabel: 'Tidy up',
      cancelLabel: 'Not now',
    });
    if (isConfirmed)
      await runUndoableChange('All tidied up.', transaction => closeProjectItems(transaction, project.id));
  }

  async function changeStatus(status) {
    const commit = await runTransaction(transaction => updateProject(transaction, project.id, { status }));
    if (commit && status === 'finished' && listActiveItems(store, project.id).length > 0)
      await offerToCloseItems();
  }

  return (
    <SelectField label="Status" options={STATUS_OPTIONS} value={project.status} onChange={changeStatus} />
  );
}
