import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useNavigateBack } from '../../hooks/useNavigateBack.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { FabricFields } from './FabricFields.jsx';
import { FabricLoader } from './FabricLoader.jsx';
import { useFabricForm } from './useFabricForm.js';

const TOP_FIELD_NAMES = ['name', 'colorFamily'];

function FabricEditor({ fabric, initialValues }) {
  const navigateBack = useNavigateBack();
  const { showToast } = useFeedback();
  const form = useFabricForm({ fabric, initialValues });
  const scrollRef = useRef(null);
  const hasUnsavedPhoto = !fabric && form.values.photoPath !== null;
  const disableGuard = useUnsavedChangesGuard(form.hasChanges || hasUnsavedPhoto);
  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0 });

  // Shared by both footer buttons, so that pressing one and then the other saves once.
  const [submitForm] = useAsyncAction(async onSaved => {
    const invalidNames = form.validateForm();
    if (invalidNames.some(name => TOP_FIELD_NAMES.includes(name))) scrollToTop();
    if (invalidNames.length > 0) showToast('Fix the marked field, then save.');
    else if (await form.saveValues()) onSaved();
  });

  function closeEditor() {
    disableGuard();
    navigateBack();
  }

  function addAnother() {
    form.startNextFabric();
    scrollToTop();
  }

  const isUntouched = form.isNextFabric && !form.hasChanges;
  const saveAction = isUntouched
    ? { label: 'Done', onPress: closeEditor }
    : { label: 'Save', disabled: form.photoPicker.isSaving, onPress: () => submitForm(closeEditor) };
  const addAnotherAction = {
    label: 'Save and add another',
    variant: 'outline',
    disabled: isUntouched || form.photoPicker.isSaving,
    onPress: () => submitForm(addAnother),
  };
  return (
    <Screen
      title={fabric ? 'Edit fabric' : 'Add fabric'}
      scrollRef={scrollRef}
      footerActions={
        fabric ? [saveAction] : [addAnotherAction, { ...saveAction, style: styles.narrowAction }]
      }
    >
      <FabricFields form={form} />
    </Screen>
  );
}

/** Route parameters: `fabricId` to edit, or `projectId` and `inputs` (a partial fabric) to prefill a new fabric. */
export function FabricEditorScreen({ route }) {
  const { fabricId, projectId, inputs } = route.params ?? {};
  if (fabricId)
    return <FabricLoader fabricId={fabricId}>{fabric => <FabricEditor fabric={fabric} />}</FabricLoader>;
  return <FabricEditor initialValues={{ ...inputs, ...(projectId && { projectIds: [projectId] }) }} />;
}

const styles = StyleSheet.create({ narrowAction: { flexGrow: 1 } });
