// Patchwork math shared by the calculators and the quilt plan. Sizes passed in are finished inches, `measure`
// is a measure context, and a returned piece is `{ widthIn, lengthIn, count, label }` in cut inches, ready
// for `planCuts`. Its `label` is a singular noun.
export * from './allowances.js';
export * from './borders.js';
export * from './methods.js';
export * from './onPointSet.js';
export * from './pieces.js';
export * from './straightSet.js';
export * from './units.js';
