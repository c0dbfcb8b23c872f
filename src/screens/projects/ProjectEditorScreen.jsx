import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { SelectField } from '../../components/fields/SelectField.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { ProjectFields } from '../../components/projects/ProjectFields.jsx';
import { Screen } from '../../components/Screen.jsx';
import { PROJECT_STATUS_LABELS } from '../../constants/projects.js';
import { SEWING_UNIT_OPTIONS } from '../../constants/units.js';
import { useProjectForm } from '../../hooks/useProjectForm.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { createOptions } from '../../utils/fields/options.js';
import { StandardSizeDialog } from './StandardSizeDialog.jsx';

/** Route parameters: `projectId` to edit, or `inputs` ({ name?, finishedWidthIn, finishedLengthIn }) to prefill. */
export function ProjectEditorScreen({ navigation, route }) {
  const project = useRecord('projects', route.params?.projectId);
  const hasPlan = useRecord('quiltPlans', project?.id) !== null;
  const form = useProjectForm({ project, initialValues: route.params?.inputs });
  const [isPickingSize, setIsPickingSize] = useState(false);
  const disableGuard = useUnsavedChangesGuard(form.hasChanges);

  async function submitForm() {
    const projectId = await form.saveProject();
    if (!projectId || !navigation.isFocused()) return;
    disableGuard();
    if (project) navigation.goBack();
    else navigation.replace('Project', { projectId });
  }

  function applyStandardSize({ widthIn, lengthIn }) {
    form.updateValues({ finishedWidthIn: widthIn, finishedLengthIn: lengthIn });
    setIsPickingSize(false);
  }

  return (
    <Screen
      title={project ? 'Edit project' : 'New project'}
      footerActions={[{ label: project ? 'Save' : 'Create project', onPress: submitForm }]}
    >
      <ProjectFields form={form} hasSizeFields={!hasPlan} />
      {hasPlan ? (
        <PerleNote>
          Its size, {form.measure.formatSize(project.finishedWidthIn, project.finishedLengthIn)}, follows the
          quilt plan. Change it there.
        </PerleNote>
      ) : (
        <>
          <SegmentedControl
            label="Units"
            options={SEWING_UNIT_OPTIONS}
            value={form.measure.units}
            onChange={form.setUnits}
          />
          <Button
            variant="outline"
            icon="bed-outline"
            label="Start from a standard size"
            onPress={() => setIsPickingSize(true)}
          />
        </>
      )}
      <SelectField
        label="Status"
        options={createOptions(PROJECT_STATUS_LABELS)}
        value={form.values.status}
        onChange={status => form.updateValues({ status })}
      />
      {isPickingSize && (
        <StandardSizeDialog
          measure={form.measure}
          onSelect={applyStandardSize}
          onDismiss={() => setIsPickingSize(false)}
        />
      )}
    </Screen>
  );
}
