import { useCallback, useMemo, useState } from 'react';
import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSlicedTask } from '../../hooks/useSlicedTask.js';
import { calculateInSlices } from '../../utils/calculators/index.js';
import { applyFieldDefaults, getExampleInputs } from '../../utils/fields/validateFields.js';
import { getFinishingForm, isFinishingCalculator } from '../../utils/finishing/calculatorChoices.js';
import { createMeasureContext } from '../../utils/measure/index.js';

/** The `inputs` and setting `overrides` that `project` fills in. */
function getProjectForm(calculator, store, project) {
  if (!project) return {};
  if (isFinishingCalculator(calculator)) return getFinishingForm(store, calculator, project);
  const sizeEntries = calculator.fields
    .filter(field => field.projectProperty)
    .map(field => [field.name, project[field.projectProperty]]);
  return { inputs: { ...Object.fromEntries(sizeEntries), ...calculator.projectInputs } };
}

function pickSettings(values = {}) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name in DEFAULT_SETTINGS));
}

/** An emptied override becomes NaN, so that it fails validation and does not take the default. */
function createFormMeasure(settings, overrides) {
  const entries = Object.entries(overrides).map(([name, value]) => [name, value ?? NaN]);
  return createMeasureContext({ ...settings, ...Object.fromEntries(entries) });
}

function createInitialState(calculator, store, params, units) {
  const saved = store.getRecord('calculations', params.calculationId);
  if (saved) {
    return {
      projectId: saved.projectId,
      inputs: applyFieldDefaults(calculator.fields, saved.inputs),
      overrides: saved.settings,
    };
  }
  const project = store.getRecord('projects', params.projectId);
  // A link with inputs must reproduce `calculate`, so what it omits takes the default and not the example.
  const examples = params.inputs ? {} : getExampleInputs(calculator.fields, units);
  const projectForm = getProjectForm(calculator, store, project);
  const inputs = { ...examples, ...projectForm.inputs, ...params.inputs };
  return {
    projectId: project?.id ?? null,
    inputs: applyFieldDefaults(calculator.fields, inputs),
    overrides: { ...projectForm.overrides, ...pickSettings(params.inputs) },
  };
}

/**
 * The inputs, per-calculation setting overrides, project and live result of one calculator screen.
 * `result` is undefined while a long calculation runs, and the next edit cancels that calculation.
 * `lastAnswer` is the `{ result, measure }` of the latest success, or null.
 */
export function useCalculatorForm(calculator, params) {
  const store = useRecordStore();
  const settings = useSettings();
  const [{ projectId, inputs, overrides }, setState] = useState(() =>
    createInitialState(calculator, store, params, settings.units),
  );
  const measure = useMemo(() => createFormMeasure(settings, overrides), [settings, overrides]);
  const createTask = useCallback(
    () => calculateInSlices(calculator.key, inputs, measure),
    [calculator, inputs, measure],
  );
  const { result } = useSlicedTask(createTask);
  const [lastAnswer, setLastAnswer] = useState(null);
  const isNewInput = inputs !== lastAnswer?.inputs || measure !== lastAnswer.measure;
  if (result && !result.errors && isNewInput) setLastAnswer({ inputs, measure, result });

  return {
    projectId,
    inputs,
    measure,
    result,
    lastAnswer,
    errors: result?.errors,
    settingValues: { ...settings, ...overrides },
    setInput: (name, value) => setState(state => ({ ...state, inputs: { ...state.inputs, [name]: value } })),
    setOverride: (name, value) =>
      setState(state => ({ ...state, overrides: { ...state.overrides, [name]: value } })),
    /** Changes the project and leaves the inputs as they are. */
    linkProject: id => setState(state => ({ ...state, projectId: id })),
    /** Changes the project and fills in its size and finishing choices. */
    selectProject(id) {
      const projectForm = getProjectForm(calculator, store, store.getRecord('projects', id));
      setState(state => ({
        projectId: id,
        inputs: { ...state.inputs, ...projectForm.inputs },
        overrides: { ...state.overrides, ...projectForm.overrides },
      }));
    },
  };
}
