import { calculators } from '../../../src/utils/calculators/index.js';
import { createPhraseMatcher } from '../language/phraseMatcher.js';
import { createTermSet } from '../language/terms.js';
import { getSlots } from './slots.js';

const NEGATION_TERMS = createTermSet('no not non without skip');
const NEGATION_DISTANCE = 3;
/** Option labels that usually mean something else in a sentence. */
const AMBIGUOUS_LABELS = ['Square', 'Squares', 'Triangles', 'Turned', 'Standard'];

/** Further phrases, by option value. */
const OPTION_PHRASES = { pieced: ['regular', 'normal', 'ordinary', 'standard width', 'piece it'] };

function listPhrases(field) {
  if (field.type === 'toggle') {
    return (field.keywords ?? []).map(keyword => [keyword, { field, value: true }]);
  }
  // "No overhang" is an overhang of 0.
  if (field.type === 'length' && field.min === 0) {
    return (field.keywords ?? []).flatMap(keyword =>
      ['no', 'without'].map(negation => [`${negation} ${keyword}`, { field, value: 0 }]),
    );
  }
  if (field.type !== 'choice') return [];
  return field.options.flatMap(({ value, label, keywords = [] }) =>
    [...(AMBIGUOUS_LABELS.includes(label) ? [] : [label]), ...keywords, ...(OPTION_PHRASES[value] ?? [])].map(
      phrase => [phrase, { field, value }],
    ),
  );
}

function createOptionMatcher(calculator) {
  const fields = calculator.fields.filter(
    field => field.type !== 'choice' || !getSlots(calculator).some(slot => slot.field === field),
  );
  return createPhraseMatcher(calculator.hasOwnUnits ? [] : fields.flatMap(listPhrases));
}

const MATCHERS_BY_KEY = new Map(
  calculators.map(calculator => [calculator.key, createOptionMatcher(calculator)]),
);

/** Returns `{ name, value, start, end }` for each choice or toggle of `calculator` that `tokens` name. */
export function readOptions(calculator, tokens) {
  const findOptions = MATCHERS_BY_KEY.get(calculator.key);
  return findOptions(tokens).map(({ value: { field, value }, start, end }) => {
    const wordsBefore = tokens.slice(Math.max(0, start - NEGATION_DISTANCE), start);
    const clauseStart = wordsBefore.findLastIndex(({ type, term }) => type !== 'word' || term === 'but') + 1;
    const isNegated = wordsBefore.slice(clauseStart).some(({ term }) => NEGATION_TERMS.has(term));
    const oppositeValue = field.options?.find(option => option.value !== value).value ?? false;
    return {
      name: field.name,
      value: isNegated && field.type !== 'length' ? oppositeValue : value,
      start,
      end,
    };
  });
}
