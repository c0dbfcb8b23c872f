import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { FieldRow } from '../../components/fields/FieldFrame.jsx';
import { SelectField } from '../../components/fields/SelectField.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ColorFamilyField } from '../../components/stash/ColorFamilyField.jsx';
import { DesignerLineField, SuggestionField } from '../../components/stash/SuggestionField.jsx';
import { ValueField } from '../../components/stash/ValueField.jsx';
import { COMMON_FIBERS, CUT_TYPES } from '../../constants/fabrics.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useNavigateBack } from '../../hooks/useNavigateBack.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { createOptions } from '../../utils/fields/options.js';
import { applyProjectLink } from '../../utils/stash/fabricChanges.js';
import { getCutValues, getSizeFields, NO_PHOTO, QUANTITY_FIELD } from '../../utils/stash/fabricForm.js';
import { FabricLoader } from './FabricLoader.jsx';
import { FabricPhotoField } from './FabricPhotoField.jsx';
import { ProjectLinks } from './ProjectLinks.jsx';
import { useFabricForm } from './useFabricForm.js';

const TOP_FIELD_NAMES = ['name', 'colorFamily'];

function FabricFields({ form }) {
  const { values, errors, measure, updateValues } = form;
  const bindText = name => ({
    value: values[name],
    error: errors[name],
    onChangeText: text => updateValues({ [name]: text }),
  });
  const numberProps = { values, errors, measure, onChange: (name, value) => updateValues({ [name]: value }) };

  function linkProject(projectId, isLinked) {
    updateValues(applyProjectLink(values, projectId, isLinked));
  }

  function changeCutType(cutType) {
    if (cutType !== values.cutType) updateValues(getCutValues(cutType, measure));
  }

  return (
    <>
      <FabricPhotoField values={values} picker={form.photoPicker} onRemove={() => updateValues(NO_PHOTO)} />
      <TextField label="Name" autoCapitalize="words" {...bindText('name')} />
      <DesignerLineField {...bindText('designerLine')} />
      <ColorFamilyField
        value={values.colorFamily}
        error={errors.colorFamily}
        onChange={colorFamily => form.chooseColor({ colorFamily })}
      />
      <ValueField value={values.value} onChange={value => form.chooseColor({ value })} />
      <FieldRow>
        <SelectField
          label="Cut"
          options={createOptions(CUT_TYPES)}
          value={values.cutType}
          onChange={changeCutType}
        />
        <DeclaredFields fields={[QUANTITY_FIELD]} {...numberProps} />
      </FieldRow>
      <DeclaredFields fields={getSizeFields(values.cutType)} {...numberProps} />
      <SuggestionField label="Fiber" suggestions={COMMON_FIBERS} {...bindText('fiber')} />
      <ProjectLinks projectIds={values.projectIds} onChange={linkProject} />
      <TextField
        label="Notes"
        placeholder="Where it is kept, where it came from"
        multiline
        {...bindText('notes')}
      />
    </>
  );
}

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
