import { INCHES_PER_YARD } from '../../constants/units.js';
import { saveChoices } from '../finishing/choices.js';
import { getBuyLengthIn } from '../needs/fabricNeed.js';
import { updateProject } from '../projects/projectChanges.js';
import { getSettings } from '../settings/settingsRecord.js';
import { putRecord } from '../storage/changes.js';

export function createCalculationDraft(calculator, { projectId, inputs, measure, result }) {
  return {
    projectId,
    calculatorKey: calculator.key,
    label: calculator.title,
    inputs,
    settings: Object.fromEntries(['units', ...calculator.settingNames].map(name => [name, measure[name]])),
    results: { headline: result.headline, detail: result.detail, values: result.values },
  };
}

/** Finds a saved calculation with the same inputs and settings, in the same project or in none. */
export function findIdenticalCalculation(records, draft) {
  const matches = records
    .listRecords('calculations')
    .filter(
      saved =>
        saved.calculatorKey === draft.calculatorKey &&
        JSON.stringify(saved.inputs) === JSON.stringify(draft.inputs) &&
        Object.entries(draft.settings).every(([name, value]) => saved.settings[name] === value),
    );
  return (
    matches.find(saved => saved.projectId === draft.projectId) ??
    matches.find(saved => saved.projectId === null)
  );
}

/** `finishingChoices`, from getFinishingChoices, are saved to the project's Finish Planner. */
export function saveCalculation(transaction, id, draft, finishingChoices = null) {
  const createdAt = transaction.getRecord('calculations', id)?.createdAt ?? transaction.now;
  return [
    putRecord('calculations', { ...draft, id, createdAt }),
    ...(finishingChoices ? saveChoices(transaction, draft.projectId, finishingChoices) : []),
    ...updateProject(transaction, draft.projectId),
  ];
}

/** The list adds the squaring allowance of the settings, so a calculation with its own lists a typed amount. */
export function applySquaringOverride(records, entry, { measure, result }) {
  const isOverridden = measure.squaringAllowanceIn !== getSettings(records).squaringAllowanceIn;
  if (!isOverridden || !result.needs.some(need => need.role === entry.need.role)) return entry;
  const amountYards = getBuyLengthIn(entry.need, measure) / INCHES_PER_YARD;
  return { ...entry, amountYards, typedYards: amountYards };
}
