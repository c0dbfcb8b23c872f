import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { PROJECT_SIZE_FIELDS } from '../constants/projects.js';
import { validateFields } from '../utils/fields/validateFields.js';
import { createMeasureContext } from '../utils/measure/index.js';
import { createProject, updateProject } from '../utils/projects/projectChanges.js';
import { createId } from '../utils/storage/changes.js';
import { projectNameSchema } from '../utils/storage/schemas/project.js';
import { useSettings } from './useSettings.js';
import { useTransaction } from './useTransaction.js';

const EMPTY_VALUES = { name: '', finishedWidthIn: null, finishedLengthIn: null, status: 'planning' };

/** The state of a form that edits `project`, or creates one from `initialValues`. */
export function useProjectForm({ project, initialValues }) {
  const settings = useSettings();
  const runTransaction = useTransaction();
  const [startValues] = useState(() => project ?? { ...EMPTY_VALUES, id: createId(), ...initialValues });
  const [values, setValues] = useState(startValues);
  const [units, setUnits] = useState(settings.units);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const measure = createMeasureContext({ ...settings, units });
  const nameError = projectNameSchema.safeParse(values.name).error?.issues[0].message;
  const allErrors = {
    ...(nameError && { name: nameError }),
    ...validateFields(PROJECT_SIZE_FIELDS, values, measure),
  };
  // A field that is still empty shows its error only after a save attempt.
  const errors = Object.fromEntries(
    Object.entries(allErrors).filter(([name]) => hasSubmitted || values[name] !== EMPTY_VALUES[name]),
  );

  /** Resolves to the project's id, or null when it was not saved. */
  async function saveProject() {
    setHasSubmitted(true);
    if (Object.keys(allErrors).length > 0) return null;
    const commit = await runTransaction(transaction =>
      transaction.getRecord('projects', values.id)
        ? updateProject(transaction, values.id, values)
        : createProject(transaction, values),
    );
    return commit && values.id;
  }

  const updateValues = changedValues => setValues(current => ({ ...current, ...changedValues }));
  return {
    values,
    errors,
    measure,
    setUnits,
    updateValues,
    saveProject,
    hasChanges: !shallow(values, startValues),
  };
}
