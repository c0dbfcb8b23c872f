import { useCallback } from 'react';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { FieldRow } from '../../components/fields/FieldFrame.jsx';
import { SelectField } from '../../components/fields/SelectField.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { ColorFamilyField } from '../../components/stash/ColorFamilyField.jsx';
import { DesignerLineField, SuggestionField } from '../../components/stash/SuggestionField.jsx';
import { ValueField } from '../../components/stash/ValueField.jsx';
import { COMMON_FIBERS, CUT_TYPES } from '../../constants/fabrics.js';
import { createOptions } from '../../utils/fields/options.js';
import { applyProjectLink } from '../../utils/stash/fabricChanges.js';
import { getCutValues, getSizeFields, NO_PHOTO, QUANTITY_FIELD } from '../../utils/stash/fabricForm.js';
import { FabricPhotoField } from './FabricPhotoField.jsx';
import { ProjectLinks } from './ProjectLinks.jsx';

const CUT_OPTIONS = createOptions(CUT_TYPES);

/** `form` comes from useFabricForm. */
export function FabricFields({ form }) {
  const { values, errors, measure, updateValues, chooseColor } = form;
  const chooseColorFamily = useCallback(colorFamily => chooseColor({ colorFamily }), [chooseColor]);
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
      <ColorFamilyField value={values.colorFamily} error={errors.colorFamily} onChange={chooseColorFamily} />
      <ValueField value={values.value} onChange={value => chooseColor({ value })} />
      <FieldRow>
        <SelectField label="Cut" options={CUT_OPTIONS} value={values.cutType} onChange={changeCutType} />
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
