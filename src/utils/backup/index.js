// Screens load this module with `await import()`, which keeps fflate out of the start-up path.
export { exportBackup } from './exportBackup.js';
export { openBackup } from './openBackup.js';
export { restoreBackup } from './restoreBackup.js';
