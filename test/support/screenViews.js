const projectId = 'sample-baby-stars';

/**
 * Every screen, as `{ route, params?, heading, tabs? }` over the sample data. `heading` is its title, and `tabs`
 * are the names of the tabs or segments that show more of it.
 */
export const SCREEN_VIEWS = [
  { route: 'Home', heading: 'Piecewise' },
  { route: 'Projects', heading: 'Projects' },
  { route: 'Project', params: { projectId }, heading: /Baby Stars/ },
  { route: 'ProjectEditor', heading: 'New project' },
  { route: 'Settings', heading: 'Settings' },
  { route: 'Calculators', heading: 'Calculators' },
  { route: 'Calculator', params: { calculatorKey: 'backing', projectId }, heading: 'Backing' },
  { route: 'Calculator', params: { calculatorKey: 'yardage' }, heading: 'Yardage' },
  { route: 'ValueCheck', heading: 'Value Check' },
  {
    route: 'ValueCheck',
    params: { valueCheckId: 'sample-value-check' },
    heading: 'Value Check',
    tabs: ['Slider'],
  },
  {
    route: 'FinishPlanner',
    params: { projectId },
    heading: 'Finish Planner',
    tabs: ['Batting Helper', 'Longarm Checklist'],
  },
  { route: 'HandoverSheet', params: { projectId }, heading: 'Handover sheet' },
  {
    route: 'QuiltPlan',
    params: { projectId },
    heading: 'Quilt plan',
    tabs: ['Size', 'Layout', 'Borders', 'Fabrics', 'Cut', 'Shop'],
  },
  { route: 'Stash', heading: 'Stash' },
  { route: 'Fabric', params: { fabricId: 'sample-madder-stripe' }, heading: /Madder Stripe/ },
  { route: 'FabricEditor', heading: 'Add fabric' },
  { route: 'ShoppingList', heading: 'Shopping List' },
  { route: 'ShoppingItemEditor', heading: 'Add item' },
  { route: 'CheckStash', params: { itemId: 'sample-pinwheels' }, heading: 'Check stash' },
  { route: 'Backup', heading: 'Backup' },
  { route: 'StashCsv', heading: /spreadsheet/i },
  { route: 'Chat', heading: 'Ask Perle' },
  { route: 'Support', heading: 'Support' },
  { route: 'Terms', heading: 'Terms' },
  { route: 'Privacy', heading: 'Privacy' },
];
