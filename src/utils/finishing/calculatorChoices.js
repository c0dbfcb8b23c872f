import { isSameLength } from '../measure/index.js';
import { getProjectSize } from '../projects/getProjectSize.js';
import { getSettings } from '../settings/settingsRecord.js';
import { getSavedChoices, selectValidChoices } from './choices.js';
import { createFinishingEntries } from './finishPlan.js';
import { createFinishInputs } from './inputs.js';
import { createFinishSource, selectEntriesToList } from './listEntries.js';

// A project has one back, binding and batting, which the finishing calculators share with the Finish Planner.

const BACKING_WIDTH_NAMES = ['usableWidthIn', 'wideBackWidthIn'];
/** The Finish Planner takes these from the settings. */
const BINDING_SETTING_NAMES = ['usableWidthIn', 'seamAllowanceIn'];

export const isFinishingCalculator = calculator => calculator.group === 'Finishing';

function getProjectInputs(records, project, unsavedChoices) {
  const choices = selectValidChoices({ ...getSavedChoices(records, project.id), ...unsavedChoices });
  return createFinishInputs(choices, getProjectSize(project), getSettings(records));
}

/** The `inputs` and setting `overrides` with which a finishing `calculator` gives the Finish Planner's answer. */
export function getFinishingForm(records, calculator, project) {
  const inputs = getProjectInputs(records, project);
  const overrideNames = calculator.key === 'backing' ? BACKING_WIDTH_NAMES : [];
  const pickInputs = names => Object.fromEntries(names.map(name => [name, inputs[name]]));
  return {
    inputs: pickInputs(calculator.fields.map(field => field.name)),
    overrides: pickInputs(overrideNames),
  };
}

/**
 * The values for saveChoices that make a calculator's form the project's choice. Null when the form has neither its
 * planned nor its measured size, or overrides a setting that the Finish Planner cannot.
 */
export function getFinishingChoices(records, calculator, { projectId, inputs, measure }) {
  const project = records.getRecord('projects', projectId);
  if (!project || !isFinishingCalculator(calculator)) return null;
  const projectInputs = getFinishingForm(records, calculator, project).inputs;
  const hasSize = size => ['widthIn', 'lengthIn'].every(name => isSameLength(inputs[name], size[name]));
  if (!hasSize(projectInputs) && !hasSize(getProjectSize(project))) return null;

  const settings = getSettings(records);
  const isOverridden = name => measure[name] !== settings[name];
  const choices = selectValidChoices(inputs);
  // The overhang also sizes the back, which a batting calculation must not change.
  if (calculator.key === 'batting')
    return isSameLength(inputs.overhangIn, projectInputs.overhangIn) ? choices : null;
  if (calculator.key === 'backing') {
    const widths = BACKING_WIDTH_NAMES.map(name => [name, isOverridden(name) ? measure[name] : undefined]);
    return { ...choices, ...Object.fromEntries(widths) };
  }
  return BINDING_SETTING_NAMES.some(isOverridden)
    ? null
    : { ...choices, bindingCalculatorKey: calculator.key };
}

/** The `{ source, entries }` that list `roles` as the Finish Planner will once `choices` are saved. */
export function createFinishingRequest(records, { projectId, choices, roles }) {
  const inputs = getProjectInputs(records, records.getRecord('projects', projectId), choices);
  const source = createFinishSource(projectId);
  const entries = createFinishingEntries(inputs, getSettings(records));
  return { source, entries: selectEntriesToList(records, { source, entries, roles }) };
}
