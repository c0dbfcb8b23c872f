import { findCalculator } from '../../src/utils/calculators/index.js';

/** Links to the app's screens. The app shows a reply's link as a button. */
export const LINKS = {
  backup: { label: 'Open Backup', route: 'Backup' },
  battingHelper: { label: 'Open Batting Helper', route: 'FinishPlanner', params: { tab: 'batting' } },
  calculators: { label: 'Open Calculators', route: 'Calculators' },
  checklist: { label: 'Open Longarm Checklist', route: 'FinishPlanner', params: { tab: 'checklist' } },
  fabricEditor: { label: 'Add a fabric', route: 'FabricEditor' },
  finishPlanner: { label: 'Open Finish Planner', route: 'FinishPlanner' },
  privacy: { label: 'Read the privacy page', route: 'Privacy' },
  projectEditor: { label: 'Start a project', route: 'ProjectEditor' },
  projects: { label: 'Open Projects', route: 'Projects' },
  settings: { label: 'Open Settings', route: 'Settings' },
  shoppingList: { label: 'Open Shopping List', route: 'ShoppingList' },
  stash: { label: 'Open Stash', route: 'Stash' },
  stashCsv: { label: 'Open stash spreadsheet', route: 'StashCsv' },
  support: { label: 'Write to support', route: 'Support' },
  valueCheck: { label: 'Open Value Check', route: 'ValueCheck' },
};

export function createCalculatorLink(calculatorKey, inputs) {
  return {
    label: `Open ${findCalculator(calculatorKey).title}`,
    route: 'Calculator',
    params: inputs ? { calculatorKey, inputs } : { calculatorKey },
  };
}
