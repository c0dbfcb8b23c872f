import { calculators } from '../../src/utils/calculators/index.js';
import { ANSWERS } from './answers/index.js';
import { EVERYDAY_WORDS, STOP_WORDS, SYNONYM_ROWS } from './language/lexicon.js';
import { NUMBER_WORDS } from './language/numberWords.js';
import { OTHER_SUBJECT_WORDS, TOPIC_WORDS } from './language/scope.js';
import { createSpellChecker } from './language/spelling.js';
import { getTerm } from './language/terms.js';
import { listWords } from './language/tokenize.js';
import { SLOT_PHRASING } from './math/slotPhrasing.js';
import { REGION_WORDS } from './mentions/namedSizes.js';
import { SMALL_TALK_WORDS } from './smallTalk.js';

const MEASURING_WORDS = `inch foot yard centimeter millimeter meter metric cent dollar buck pound quid pence euro
  many size buy cost change without calculate convert amount dimensions same instead number enough quilt total add regular normal usual usually typical typically average`;

const listDeclaredPhrases = ({ title, label, keywords = [], fields = [], options = [] }) => [
  title ?? label,
  ...keywords,
  ...[...fields, ...options].flatMap(listDeclaredPhrases),
];

const mathWords = [
  MEASURING_WORDS,
  ...NUMBER_WORDS,
  ...Object.values(REGION_WORDS).flat(),
  ...calculators.flatMap(listDeclaredPhrases),
  ...Object.values(SLOT_PHRASING).flatMap(({ cues }) => cues ?? []),
].flatMap(listWords);

const MATH_TERMS = new Set(mathWords.map(getTerm));

/** Whether `term` can be part of a calculation's inputs. */
export const isMathTerm = term => MATH_TERMS.has(term) || /^\d/.test(term);

export const correctWord = createSpellChecker({
  words: [
    ...mathWords,
    ...ANSWERS.flatMap(({ questions, keywords, text }) => [...questions, keywords, text].flatMap(listWords)),
    ...SYNONYM_ROWS.flat(),
    ...STOP_WORDS,
    ...listWords(TOPIC_WORDS),
    ...SMALL_TALK_WORDS,
  ],
  ignoredWords: [...EVERYDAY_WORDS, ...listWords(OTHER_SUBJECT_WORDS)],
});
