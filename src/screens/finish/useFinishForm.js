import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useItemBaselines } from '../../hooks/useItemBaselines.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { yieldToEventLoop } from '../../utils/async/timing.js';
import { getExampleInputs, getVisibleFields, validateFields } from '../../utils/fields/validateFields.js';
import { getSavedChoices, saveChoices, selectValidChoices } from '../../utils/finishing/choices.js';
import { SIZE_FIELDS } from '../../utils/finishing/fields.js';
import { createFinishingEntries } from '../../utils/finishing/finishPlan.js';
import { createFinishInputs } from '../../utils/finishing/inputs.js';
import {
  createFinishSource,
  createTypedSizeSource,
  getListedRoles,
} from '../../utils/finishing/listEntries.js';
import { getProjectSize } from '../../utils/projects/getProjectSize.js';
import { includeFinishingUpdates, refreshSourceItems } from '../../utils/shopping/refreshListedItems.js';
import { createId } from '../../utils/storage/changes.js';

/**
 * The finishing choices of `project`, saved as they change together with its listed amounts. Without a project,
 * the size is typed and only listed amounts are saved. The result is memoized, and holds:
 *   values       what the fields show, valid or not
 *   inputs       those of createFinishInputs, in which an invalid choice has the value it had when the screen opened
 *   changes      the valid choices made on this screen
 *   plannedSize  the project's or the typed size
 *   source       the source of its shopping items
 */
export function useFinishForm(project) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const itemBaselines = useItemBaselines();
  const projectId = project?.id;
  const [formId] = useState(createId);
  const [initialChoices, setInitialChoices] = useState(() => getSavedChoices(store, projectId));
  const [edits, setEdits] = useState(() => getExampleInputs(SIZE_FIELDS, measure.units));
  const { widthIn, lengthIn } = project ? getProjectSize(project) : edits;

  // A screen above this one may have changed the same project's choices.
  const reloadChoices = useStableCallback(() => {
    const savedChoices = getSavedChoices(store, projectId);
    if (shallow(savedChoices, initialChoices)) return;
    setInitialChoices(savedChoices);
    setEdits({});
  });
  useEffect(() => navigation.addListener('focus', reloadChoices), [navigation, reloadChoices]);

  function saveProjectEdits(nextEdits) {
    // Typing 25 passes through a valid 2. Once the field is invalid, that 2 must not stay saved.
    const validChoices = { ...initialChoices, ...selectValidChoices(nextEdits) };
    const savedValues = Object.fromEntries(Object.keys(nextEdits).map(name => [name, validChoices[name]]));
    runTransaction(transaction =>
      includeFinishingUpdates(transaction, saveChoices(transaction, projectId, savedValues), {
        projectId,
        itemBaselines,
      }),
    );
  }

  function updateTypedSizeItems(nextEdits) {
    const size = { widthIn: nextEdits.widthIn, lengthIn: nextEdits.lengthIn };
    const source = createTypedSizeSource(formId, size);
    if (validateFields(SIZE_FIELDS, size, measure) || getListedRoles(store, source).length === 0) return;
    const entries = createFinishingEntries(
      createFinishInputs(selectValidChoices(nextEdits), size, measure),
      measure,
    );
    runTransaction(transaction => refreshSourceItems(transaction, { source, entries, itemBaselines }));
  }

  const setValues = useStableCallback(async changedValues => {
    const nextEdits = { ...edits, ...changedValues };
    setEdits(nextEdits);
    // Saving recalculates the listed amounts, which must not delay the tap's own render.
    await yieldToEventLoop();
    if (project) saveProjectEdits(nextEdits);
    else updateTypedSizeItems(nextEdits);
  });

  return useMemo(() => {
    const plannedSize = { widthIn, lengthIn };
    const source = projectId ? createFinishSource(projectId) : createTypedSizeSource(formId, plannedSize);
    const changes = selectValidChoices(edits);
    const inputs = createFinishInputs({ ...initialChoices, ...changes }, plannedSize, measure);
    const values = {
      ...createFinishInputs({ ...initialChoices, ...edits }, plannedSize, measure),
      ...plannedSize,
    };
    const getErrors = fields => validateFields(fields, values, measure);

    /** The props of DeclaredFields for `fields`. `resultErrors` are those of the calculator that reads them. */
    function getFieldProps(fields, resultErrors) {
      return {
        fields: getVisibleFields(fields, values, measure),
        values,
        errors: getErrors(fields) ?? resultErrors,
        measure,
        onChange: (name, value) => setValues({ [name]: value }),
      };
    }

    /** Runs a `calculate…` function of finishPlan.js, unless one of `fields` has an error. */
    function getResult(calculatePart, fields) {
      const errors = getErrors(fields);
      return errors ? { errors } : calculatePart(inputs, measure);
    }

    return {
      values,
      inputs,
      changes,
      plannedSize,
      source,
      measure,
      setValues,
      getErrors,
      getFieldProps,
      getResult,
    };
  }, [projectId, formId, initialChoices, edits, widthIn, lengthIn, measure, setValues]);
}
