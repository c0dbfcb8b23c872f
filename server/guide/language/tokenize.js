import { normalizeText } from '../../../src/utils/text/normalizeText.js';
import { createRewriter } from './createRewriter.js';
import { PHRASES } from './lexicon.js';
import { replaceNumberWords } from './numberWords.js';
import { getTerm } from './terms.js';

const NUMBER_PATTERN = /(?:\d+[ -])?\d+\/\d+|\d+,\d+(?![\d.,/])|\d*\.\d+|\d+/;
const TOKEN_PATTERN = new RegExp(`${NUMBER_PATTERN.source}|[a-z]+|["'$£€¢%,.;:?!()@#/=+-]`, 'g');

const joinPhrases = createRewriter(PHRASES.map(([pattern, replacement]) => [pattern.source, replacement]));

/** Replaces typographic fractions, quotes, dashes and multiplication signs by their ASCII forms. */
function replaceTypography(text) {
  if (/^\p{ASCII}*$/u.test(text)) return text;
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/[×✕]/g, '*');
}

/** Rewrites `text` in lowercase ASCII, with a space between numbers and words. */
function normalizeCharacters(text) {
  const asciiText = replaceTypography(text)
    .replaceAll('`', "'")
    .replaceAll("''", '"')
    .replaceAll('*', ' x ')
    .replace(/\n|\.{2,}|(?<=[a-z]{2})\.(?=\d)/gi, ', ');
  return normalizeText(asciiText)
    .replace(/(?<=[a-z])'(?=[a-z])/g, '')
    .replace(/(?<=[a-z])-(?=[a-z\d])|(?<=[\d"])-(?=[a-z])|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, ' ')
    .replace(/(?<!\d)\.(?=\d)/g, ' 0.')
    .replace(/\b(in|cm|ft)x\b/g, '$1 x')
    .replace(/(?<=\d) ?\/ ?(?=\d)/g, '/')
    .replace(/(?<=\d)- (?=\d\/)| {2,}/g, ' ');
}

function createToken(text) {
  if (/^[a-z]/.test(text)) return { type: 'word', text, term: getTerm(text) };
  return { type: /\d/.test(text) ? 'number' : 'symbol', text, term: text };
}

export const joinTokens = tokens => tokens.map(token => token.text).join(' ');

/** Returns the words of `text` as typed, and the single words that its phrases become. */
export function listWords(text) {
  const typedWords = normalizeCharacters(text).match(/[a-z]+/g) ?? [];
  return [...typedWords, ...tokenize(text).flatMap(token => (token.type === 'word' ? token.text : []))];
}

/**
 * Splits `text` into `{ type: 'number' | 'word' | 'symbol', text, term }`, with phrases joined and number words
 * in digits. `correctWord` is applied to each word first.
 */
export function tokenize(text, correctWord = word => word) {
  const correctedText = normalizeCharacters(text).replace(/[a-z]+/g, correctWord);
  const joinedText = joinPhrases(correctedText);
  return (replaceNumberWords(joinedText).match(TOKEN_PATTERN) ?? []).map(createToken);
}
