export * from './duplicates.js';
export * from './fabricAmount.js';
export * from './fabricChanges.js';
export * from './fabricColor.js';
