import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useNavigateBack } from '../../hooks/useNavigateBack.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { encodeQuiltJpeg } from '../../utils/plan/picture/quiltJpeg.js';
import { removePlan, savePlan } from '../../utils/plan/planChanges.js';
import { createListRequests, createTopSource } from '../../utils/plan/planEntries.js';
import { isListCurrent } from '../../utils/plan/planSupplies.js';
import { validateDesign } from '../../utils/plan/validateDesign.js';
import { listSourceItems, syncSourceItems } from '../../utils/shopping/syncSourceItems.js';
import { useAddToList } from '../shopping/useAddToList.jsx';

/** Returns `{ printPattern, confirmRemoval, listAction }`, where `listAction` is Button props. */
export function usePlanActions({ projectId, quilt, plan, supplies, cancelSave }) {
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const services = useServices();
  const store = useRecordStore();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const addToList = useAddToList();
  const sharePdf = useSharePdf();
  const { confirmAction, showToast } = useFeedback();

  function listPlan() {
    const { top, finishing } = createListRequests(store, plan, measure);
    return addToList({
      ...top,
      buildExtraChanges: transaction => [
        ...savePlan(transaction, { projectId, design: plan.design }, measure),
        ...syncSourceItems(transaction, finishing),
      ],
    });
  }

  function printPattern() {
    const error = validateDesign(quilt.design, measure);
    if (error) return showToast(error);
    const project = store.getRecord('projects', projectId);
    return sharePdf({
      name: `${project.name} pattern`,
      async createPdf(readFont) {
        const { createPatternPdf } = await import('../../utils/plan/pattern/patternPdf.js');
        const quiltJpeg = await encodeQuiltJpeg({ services, measure }, quilt);
        return createPatternPdf({ records: store, project, quilt, quiltJpeg, measure, readFont });
      },
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove this plan?',
      message:
        'Fabric for the top comes off your list, unless you have bought it, and the stash reserved for it is free again. The project stays.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelSave();
    if (await runTransaction(transaction => removePlan(transaction, projectId))) navigateBack();
  }

  const hasItems = listSourceItems(store, createTopSource(projectId)).length > 0;
  const listAction =
    supplies && isListCurrent(store, supplies, measure)
      ? { label: 'View list', onPress: () => navigation.navigate('ShoppingList') }
      : { label: hasItems ? 'Update list' : 'Add to list', disabled: !supplies, onPress: listPlan };
  return { printPattern, confirmRemoval, listAction };
}
