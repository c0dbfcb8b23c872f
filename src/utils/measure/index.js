export * from './arithmetic.js';
export * from './parse.js';
export * from './round.js';
export * from './format.js';
export * from './measureContext.js';
