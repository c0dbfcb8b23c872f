import { useMemo, useState } from 'react';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { calculate } from '../../utils/calculators/index.js';
import { applyFieldDefaults } from '../../utils/fields/validateFields.js';
import { createMeasureContext } from '../../utils/measure/index.js';

function getProjectInputs(calculator, project) {
  if (!project) return {};
  return Object.fromEntries(
    calculator.fields
      .filter(field => field.projectProperty)
      .map(field => [field.name, project[field.projectProperty]]),
  );
}

function createInitialState(calculator, store, params) {
  const saved = store.getRecord('calculations', params.calculationId);
  if (saved)
    return {
      projectId: saved.projectId,
      inputs: applyFieldDefaults(calculator.fields, saved.inputs),
      overrides: saved.settings,
    };
  const project = store.getRecord('projects', params.projectId);
  const inputs = applyFieldDefaults(calculator.fields, {
    ...getProjectInputs(calculator, project),
    ...params.inputs,
  });
  return { projectId: project?.id ?? null, inputs, overrides: {} };
}

/** The inputs, per-calculation setting overrides, project and live result of one calculator screen. */
export function useCalculatorForm(calculator, params) {
  const store = useRecordStore();
  const settings = useSettings();
  const [{ projectId, inputs, overrides }, setState] = useState(() =>
    createInitialState(calculator, store, params),
  );
  const measure = useMemo(() => createMeasureContext({ ...settings, ...overrides }), [settings, overrides]);
  const result = useMemo(() => calculate(calculator.key, inputs, measure), [calculator, inputs, measure]);

  return {
    projectId,
    inputs,
    measure,
    result,
    settingValues: { ...settings, ...overrides },
    setInput: (name, value) => setState(state => ({ ...state, inputs: { ...state.inputs, [name]: value } })),
    setOverride: (name, value) =>
      setState(state => ({ ...state, overrides: { ...state.overrides, [name]: value } })),
    /** Changes the project and leaves the inputs as they are. */
    linkProject: id => setState(state => ({ ...state, projectId: id })),
    /** Changes the project and fills in its size. */
    selectProject: id =>
      setState(state => ({
        ...state,
        projectId: id,
        inputs: { ...state.inputs, ...getProjectInputs(calculator, store.getRecord('projects', id)) },
      })),
  };
}
