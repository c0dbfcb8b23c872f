import { useState } from 'react';
import { PROJECT_SIZE_FIELDS } from '../constants/projects.js';
import { validateFields } from '../utils/fields/validateFields.js';
import { createMeasureContext } from '../utils/measure/index.js';
import { createProject, updateProject } from '../utils/projects/projectChanges.js';
import { includeFinishingUpdates } from '../utils/shopping/refreshListedItems.js';
import { createId } from '../utils/storage/changes.js';
import { projectNameSchema } from '../utils/storage/schemas/project.js';
import { useFormValues } from './useFormValues.js';
import { useSettings } from './useSettings.js';
import { useTransaction } from './useTransaction.js';

const EMPTY_VALUES = { name: '', finishedWidthIn: null, finishedLengthIn: null, status: 'planning' };

function validateProject(values, measure) {
  const nameError = projectNameSchema.safeParse(values.name).error?.issues[0].message;
  return { ...(nameError && { name: nameError }), ...validateFields(PROJECT_SIZE_FIELDS, values, measure) };
}

/** The state of a form that edits `project`, or creates one from `initialValues`. */
export function useProjectForm({ project, initialValues }) {
  const settings = useSettings();
  const runTransaction = useTransaction();
  const [units, setUnits] = useState(settings.units);
  const measure = createMeasureContext({ ...settings, units });
  const form = useFormValues(
    () => project ?? { ...EMPTY_VALUES, id: createId(), ...initialValues },
    values => validateProject(values, measure),
  );

  /** Resolves to the project's id, or null when it was not saved. */
  async function saveProject() {
    if (form.validateForm().length > 0) return null;
    const { values } = form;
    const commit = await runTransaction(transaction =>
      transaction.getRecord('projects', values.id)
        ? includeFinishingUpdates(transaction, updateProject(transaction, values.id, values), {
            projectId: values.id,
          })
        : createProject(transaction, values),
    );
    return commit && values.id;
  }

  return { ...form, measure, setUnits, saveProject };
}
