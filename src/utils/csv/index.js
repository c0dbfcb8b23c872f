// Screens load this module with `await import()`, which keeps papaparse and fflate out of the start-up path.
export { previewImport } from './previewImport.js';
export { exportStashCsv, pickStashCsv } from './transferCsv.js';
