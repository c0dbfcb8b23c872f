import { runToCompletion } from '../../src/utils/async/slices.js';
import { parseTable } from '../../src/utils/csv/parseTable.js';
import { previewImport } from '../../src/utils/csv/previewImport.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';

/** Returns the preview rows of CSV `text`, by default for an empty stash and the default settings. */
export function previewCsv(text, options) {
  const defaults = { fabrics: [], projects: [], measure: createMeasureContext() };
  return runToCompletion(previewImport(parseTable(text), { ...defaults, ...options }));
}
