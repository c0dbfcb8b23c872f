import { LONGARM_CHECKLIST } from '../../src/constants/projects.js';
import { completeChoices } from '../../src/utils/finishing/choices.js';
import { WISH_FIELDS } from '../../src/utils/finishing/fields.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';

const LONG_SENTENCE =
  'Please keep the feathers 1⅝ in clear of the appliqué, and leave the extra batting on. ';

/** Every wish at its maximum length. */
export const LONGEST_WISHES = Object.fromEntries(
  WISH_FIELDS.map(({ name, maxLength }) => [name, LONG_SENTENCE.repeat(10).slice(0, maxLength)]),
);

/** The argument of createHandoverPdf for a 96 × 96 top, without `readFont`. Runs on Node and on Hermes. */
export function createHandoverRequest({
  name = 'Étoile pour Zoë',
  choices = {},
  itemCount = LONGARM_CHECKLIST.length,
  settings,
} = {}) {
  const measure = createMeasureContext(settings);
  return {
    project: { name },
    inputs: { ...completeChoices(choices, measure), widthIn: 96, lengthIn: 96 },
    checklist: Array.from({ length: itemCount }, (_, index) => ({
      text: LONGARM_CHECKLIST[index % LONGARM_CHECKLIST.length],
      done: index % 3 !== 2,
    })),
    measure,
    time: Date.UTC(2027, 0, 8, 12),
  };
}
