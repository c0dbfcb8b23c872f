import { useEffect, useRef, useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { ProjectPickerDialog } from '../../components/projects/ProjectPicker.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { deleteRecord } from '../../utils/storage/changes.js';
import { useValueCheckDraft } from './useValueCheckDraft.js';
import { ValueCheckIntro } from './ValueCheckIntro.jsx';
import { ValueCheckResult } from './ValueCheckResult.jsx';

/** Route parameters: optionally `projectId`, or the `valueCheckId` of a saved check. */
export function ValueCheckScreen({ navigation, route }) {
  const [draft, { check, isLoading, isMissing, hasChanges }] = useValueCheckDraft(route.params?.valueCheckId);
  const savedCheck = useRecord('valueChecks', route.params?.valueCheckId);
  const project = useRecord('projects', savedCheck?.projectId ?? route.params?.projectId);
  const picker = usePhotoPicker(draft.openPhoto);
  const runTransaction = useTransaction();
  const { confirmAction, showToast } = useFeedback();
  const [isPickingProject, setIsPickingProject] = useState(false);
  const scrollRef = useRef(null);

  const isSaved = savedCheck !== null && savedCheck.id === check?.id;
  // A quick look at a photo, with no pins, is not work to protect.
  const hasUnsavedWork = hasChanges && (isSaved || check?.pins.length > 0);
  const disableGuard = useUnsavedChangesGuard(hasUnsavedWork);
  const hasFailed = picker.notice?.tone === 'danger';

  useEffect(() => {
    if (hasFailed) scrollRef.current?.scrollTo({ y: 0 });
  }, [hasFailed]);

  async function saveToProject(projectId) {
    setIsPickingProject(false);
    if (!(await draft.saveToProject(projectId, runTransaction))) return;
    disableGuard();
    showToast('Value check saved.');
    navigation.popTo('Project', { projectId });
  }

  async function deleteCheck() {
    const isConfirmed = await confirmAction({
      title: 'Delete this value check?',
      message: 'Its photo and pins go with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await runTransaction(() => [deleteRecord('valueChecks', check.id)]))) return;
    disableGuard();
    navigation.goBack();
  }

  const confirmClearingPins = (title, confirmLabel) =>
    confirmAction({ title, message: 'The pins on this photo will be cleared.', confirmLabel });

  async function cropPhoto() {
    if (check.pins.length === 0 || (await confirmClearingPins('Crop this photo?', 'Crop')))
      await picker.runPhotoTask(draft.cropPhoto);
  }

  async function replacePhoto() {
    if (!hasUnsavedWork || (await confirmClearingPins('Start again without saving?', 'Start again')))
      await picker.choosePhoto();
  }

  const cropAction = { icon: 'crop', label: 'Crop photo', disabled: isLoading, onPress: cropPhoto };
  const deleteAction = { icon: 'trash-can-outline', label: 'Delete value check', onPress: deleteCheck };
  const newAction = {
    label: 'New photo',
    variant: 'outline',
    disabled: isLoading || !picker.canPick,
    onPress: replacePhoto,
  };
  const saveAction = {
    label: isSaved ? 'Save changes' : 'Save to project',
    disabled: isLoading,
    onPress: () => (project ? saveToProject(project.id) : setIsPickingProject(true)),
  };
  const checkActions = hasChanges ? [newAction, saveAction] : [newAction];
  const [cameraAction, libraryAction] = picker.sourceActions;
  const sourceActions = [
    { ...libraryAction, icon: undefined, variant: cameraAction.disabled ? 'primary' : 'outline' },
    { ...cameraAction, icon: undefined, variant: cameraAction.disabled ? 'outline' : 'primary' },
  ];

  return (
    <Screen
      title="Value Check"
      scrollRef={scrollRef}
      headerActions={[isSaved && deleteAction, check && !isMissing && cropAction].filter(Boolean)}
      footerActions={check || isLoading ? checkActions : sourceActions}
    >
      {picker.notice && (hasFailed || !picker.canPick || (!check && !isLoading)) && (
        <Banner {...picker.notice} />
      )}
      {!check && !isLoading && <ValueCheckIntro />}
      {isLoading && !check?.aspectRatio && <LoadingState label="Opening your photo…" />}
      {check?.aspectRatio > 0 && (
        <ValueCheckResult
          key={check.originalPath}
          draft={draft}
          check={check}
          isMissing={isMissing}
          projectId={project?.id}
        />
      )}
      {isPickingProject && (
        <ProjectPickerDialog
          title="Save to project"
          onSelect={saveToProject}
          onDismiss={() => setIsPickingProject(false)}
        />
      )}
    </Screen>
  );
}
