import { useMemo, useState } from 'react';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { getExampleInputs, getVisibleFields, validateFields } from '../../utils/fields/validateFields.js';
import {
  completeChoices,
  getSavedChoices,
  saveChoices,
  selectValidChoices,
} from '../../utils/finishing/choices.js';
import { SIZE_FIELDS } from '../../utils/finishing/fields.js';

/**
 * The finishing choices of `project`, saved as they change. Without a project, the size is typed and nothing
 * is saved. Returns:
 *   values   what the fields show, valid or not
 *   inputs   the same, except that an invalid choice has the value it had when the screen opened
 *   changes  the valid choices made on this screen
 */
export function useFinishForm(project) {
  const store = useRecordStore();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const [initialChoices] = useState(() => getSavedChoices(store, project?.id));
  const [edits, setEdits] = useState(() => getExampleInputs(SIZE_FIELDS, measure.units));
  const widthIn = project ? project.finishedWidthIn : edits.widthIn;
  const lengthIn = project ? project.finishedLengthIn : edits.lengthIn;

  const state = useMemo(() => {
    const baseChoices = completeChoices(initialChoices, measure);
    const changes = selectValidChoices(edits);
    return {
      values: { ...baseChoices, ...edits, widthIn, lengthIn },
      inputs: { ...baseChoices, ...changes, widthIn, lengthIn },
      changes,
    };
  }, [initialChoices, edits, widthIn, lengthIn, measure]);

  function setValues(changedValues) {
    const nextEdits = { ...edits, ...changedValues };
    setEdits(nextEdits);
    if (!project) return;
    // Typing 25 passes through a valid 2. Once the field is invalid, that 2 must not stay saved.
    const validChoices = { ...initialChoices, ...selectValidChoices(nextEdits) };
    const savedValues = Object.fromEntries(Object.keys(nextEdits).map(name => [name, validChoices[name]]));
    runTransaction(transaction => saveChoices(transaction, project.id, savedValues));
  }

  const getErrors = fields => validateFields(fields, state.values, measure);

  /** The props of DeclaredFields for `fields`. `resultErrors` are those of the calculator that reads them. */
  function getFieldProps(fields, resultErrors) {
    return {
      fields: getVisibleFields(fields, state.values, measure),
      values: state.values,
      errors: getErrors(fields) ?? resultErrors,
      measure,
      onChange: (name, value) => setValues({ [name]: value }),
    };
  }

  /** Runs a `calculate…` function of finishPlan.js, unless one of `fields` has an error. */
  function getResult(calculatePart, fields) {
    const errors = getErrors(fields);
    return errors ? { errors } : calculatePart(state.inputs, measure);
  }

  return { ...state, measure, setValues, getErrors, getFieldProps, getResult };
}
