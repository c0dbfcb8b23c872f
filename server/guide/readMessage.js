import { readQuestionForm } from './language/questionForm.js';
import { readScope } from './language/scope.js';
import { getContentTerms } from './language/terms.js';
import { tokenize } from './language/tokenize.js';
import { isNamedSize, isYardage, readMentions } from './mentions/readMentions.js';
import { correctWord, isMathTerm } from './vocabulary.js';

/** Enough for a cutting list of eight sizes, each with its count. */
const MAX_MENTION_COUNT = 18;

function createOutline(tokens, mentions) {
  // "No sashing" does not make sashing the subject.
  const isNegated = index => /^(no|not|without)$/.test(tokens[index - 1]?.text);
  const terms = tokens.map(({ type, term }, index) => (type === 'word' && !isNegated(index) ? term : null));
  for (const mention of mentions) {
    terms.fill(null, mention.start, mention.end);
    terms[mention.start] = isYardage(mention) ? 'YARDAGE' : mention.kind.toUpperCase();
  }
  return {
    wordCount: terms.filter(term => /^[a-z]/.test(term ?? '')).length,
    outlineTerms: terms,
    outline: terms.filter(Boolean).join(' '),
  };
}

/**
 * Parses one message. Besides the flags of readQuestionForm and readScope, it returns:
 *   tokens, mentions  see tokenize and readMentions
 *   terms             its distinct content terms
 *   otherTerms        those that no calculation uses
 *   outline           its terms, with each mention replaced by its kind: "backing for a SIZE quilt"
 *   outlineTerms      the same by token index
 *   wordCount         the number of words outside its mentions
 */
export function readMessage(text, units) {
  const tokens = tokenize(text, correctWord);
  const allMentions = readMentions(tokens, units);
  const hasTooManyMentions = allMentions.length > MAX_MENTION_COUNT;
  const mentions = hasTooManyMentions ? [] : allMentions;
  const numericMentions = mentions.filter(mention => !isNamedSize(mention));
  const terms = getContentTerms(tokens);
  return {
    tokens,
    mentions,
    terms,
    otherTerms: terms.filter(term => !isMathTerm(term)),
    hasTooManyMentions,
    hasNumbers: numericMentions.length > 0,
    ...readQuestionForm(tokens),
    ...readScope(terms),
    ...createOutline(tokens, mentions),
  };
}
