import { useState } from 'react';
import { useProjectForm } from '../../hooks/useProjectForm.js';
import { useProjects } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { Dialog } from '../Dialog.jsx';
import { SelectField } from '../fields/SelectField.jsx';
import { memoizeControl } from '../memoizeControl.jsx';
import { OptionDialog } from '../OptionDialog.jsx';
import { ProjectFields } from './ProjectFields.jsx';
import { ProjectThumbnail } from './ProjectThumbnail.jsx';

function useProjectOptions() {
  const { formatSize } = useMeasure();
  return useProjects().map(project => ({
    value: project.id,
    label: project.name,
    subtitle: formatSize(project.finishedWidthIn, project.finishedLengthIn),
    picture: <ProjectThumbnail project={project} size={36} />,
  }));
}

function NewProjectDialog({ initialValues, onCreate, onDismiss }) {
  const form = useProjectForm({ initialValues });
  async function submitForm() {
    const projectId = await form.saveProject();
    if (projectId) await onCreate(projectId);
  }
  return (
    <Dialog
      title="New project"
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Create', variant: 'primary', onPress: submitForm },
      ]}
    >
      <ProjectFields form={form} />
    </Dialog>
  );
}

/** Calls `onSelect` with the id of a chosen or newly created project. `newProjectValues` prefill the new one. */
export function ProjectPickerDialog({ title, newProjectValues, onSelect, onDismiss }) {
  const options = useProjectOptions();
  const [isCreating, setIsCreating] = useState(options.length === 0);
  if (isCreating)
    return <NewProjectDialog initialValues={newProjectValues} onCreate={onSelect} onDismiss={onDismiss} />;
  return (
    <OptionDialog
      title={title}
      options={options}
      onSelect={onSelect}
      onDismiss={onDismiss}
      actions={[{ label: 'New project', variant: 'outline', onPress: () => setIsCreating(true) }]}
    />
  );
}

/** `value` is a project id or null. Renders nothing until a project exists. */
export const ProjectSelectField = memoizeControl(function ProjectSelectField({ value, onChange }) {
  const options = useProjectOptions();
  if (options.length === 0) return null;
  return (
    <SelectField
      label="Project"
      options={[{ value: null, label: 'No project' }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
});
