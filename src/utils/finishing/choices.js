import { getExampleInputs, validateField } from '../fields/validateFields.js';
import { createMeasureContext } from '../measure/index.js';
import { updateProject } from '../projects/projectChanges.js';
import { getSettings } from '../settings/settingsRecord.js';
import { putRecord } from '../storage/changes.js';
import { CHOICE_FIELDS, WISH_FIELDS } from './fields.js';

const DEFAULT_MEASURE = createMeasureContext();

/** Their defaults are saved with a new plan, so that a later change of units cannot change its sizes. */
const UNIT_DEPENDENT_FIELDS = CHOICE_FIELDS.filter(field => field.metricExample !== undefined);

function isValidChoice([name, value]) {
  if (WISH_FIELDS.some(field => field.name === name)) return typeof value === 'string';
  const field = CHOICE_FIELDS.find(candidate => candidate.name === name);
  return Boolean(field) && validateField(field, value, DEFAULT_MEASURE) === null;
}

/** Drops each entry of `values` that is not a valid value of a remembered field. */
export function selectValidChoices(values) {
  return Object.fromEntries(Object.entries(values).filter(isValidChoice));
}

/** Returns a value for every remembered field: the one in `choices`, else the default or the setting. */
export function completeChoices(choices, settings) {
  return {
    ...getExampleInputs(CHOICE_FIELDS, settings.units),
    usableWidthIn: settings.usableWidthIn,
    wideBackWidthIn: settings.wideBackWidthIn,
    ...Object.fromEntries(WISH_FIELDS.map(field => [field.name, ''])),
    ...choices,
  };
}

/** The choices that the user has made for a project. `records` is the record store or a transaction. */
export function getSavedChoices(records, projectId) {
  return selectValidChoices(records.getRecord('finishPlans', projectId)?.choices ?? {});
}

/** Merges `values` into the project's choices. An undefined value returns that choice to its default. */
export function saveChoices(transaction, projectId, values) {
  if (!transaction.getRecord('projects', projectId)) return [];
  const existingPlan = transaction.getRecord('finishPlans', projectId);
  const baseChoices =
    existingPlan?.choices ?? getExampleInputs(UNIT_DEPENDENT_FIELDS, getSettings(transaction).units);
  const choices = selectValidChoices({ ...baseChoices, ...values });
  if (existingPlan) return [putRecord('finishPlans', { ...existingPlan, choices })];
  return [
    putRecord('finishPlans', { id: projectId, projectId, createdAt: transaction.now, choices }),
    ...updateProject(transaction, projectId),
  ];
}
