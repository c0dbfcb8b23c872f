import { createTermSet } from '../language/terms.js';
import { joinTokens } from '../language/tokenize.js';
import { readNamedSizes } from './namedSizes.js';
import { readQuantities } from './quantities.js';
import { readSeamState } from './seamState.js';
import { joinSizes } from './sizes.js';

const MAX_CONTEXT_TOKENS = 5;
const MAX_PRECUT_GAP_TOKENS = 3;
const PRECUT_TOLERANCE = 0.12;
const CLAUSE_ENDS = ', . ; ? ! + and with but plus if so';
const BEFORE_BOUNDARIES = createTermSet(CLAUSE_ENDS);
const AFTER_BOUNDARIES = createTermSet(
  `${CLAUSE_ENDS} - ( ) for from on onpoint at to in into out use or how what i my can will do does is are need that`,
);

function takeTerms(tokens, isBoundary) {
  const terms = tokens.slice(0, MAX_CONTEXT_TOKENS).map(token => token.term);
  const boundaryIndex = terms.findIndex(isBoundary);
  return boundaryIndex === -1 ? terms : terms.slice(0, boundaryIndex);
}

function readContext(mention, { tokens, previous, next }) {
  const tokensBefore = tokens.slice(previous?.end ?? 0, mention.start).slice(-MAX_CONTEXT_TOKENS);
  const tokensAfter = tokens.slice(mention.end, next?.start).slice(0, MAX_CONTEXT_TOKENS + 1);
  // The period of an abbreviated unit, and the "for" of "$20 for batting", do not end the phrase.
  const skippedTerm = mention.kind === 'money' ? 'for' : tokens[mention.end - 1].text === 'in' && '.';
  const phraseTokens = tokensAfter.slice(tokensAfter[0]?.term === skippedTerm ? 1 : 0);
  const termsAfter = takeTerms(
    phraseTokens,
    term => AFTER_BOUNDARIES.has(term) || (term === 'per' && mention.unit),
  );
  const [textBefore, textAfter] = [tokensBefore, tokensAfter].map(joinTokens);

  const isInteger = mention.kind === 'number' && Number.isInteger(mention.value);
  // In "20 5 in squares", the noun after the size is also what the first number counts.
  const countsNext = isInteger && Boolean(next) && /^(|x|-|\(|\)|of|of the|finished|at|@)$/.test(textAfter);
  const precedesPlural =
    /^([a-z]+s|geese|hst|qst|(wof|binding) strips)\b/.test(textAfter) && termsAfter.length > 0;
  return {
    text: joinTokens([
      ...tokens.slice(mention.start, mention.end),
      ...phraseTokens.slice(0, termsAfter.length),
    ]).replace(/ (?=["'%¢])|(?<=[$£€]) /g, ''),
    termsBefore: takeTerms(tokensBefore.reverse(), term => BEFORE_BOUNDARIES.has(term)),
    termsAfter: countsNext ? [tokens[next.start].term, ...next.termsAfter] : termsAfter,
    textAfter,
    touchesNext: Boolean(next) && termsAfter.length === tokensAfter.length,
    isCount: countsNext || (isInteger && precedesPlural && !mention.axis && !textBefore.endsWith('many')),
    seamState: mention.kind === 'precut' ? 'cut' : readSeamState(textBefore, textAfter),
  };
}

/** Whether `size` spells out the precut beside it, as in "5 in charms" and "fat quarter (18 x 21)". */
function isSizeOfPrecut(size, precut) {
  const gap = Math.max(size.start - precut.end, precut.start - size.end);
  const isSide = ({ value }) =>
    precut.sides.some(side => Math.abs(side.value - value) <= side.value * PRECUT_TOLERANCE);
  return (
    precut.kind === 'precut' &&
    gap <= (size.sides ? MAX_PRECUT_GAP_TOKENS : 0) &&
    (size.sides ?? [size]).every(isSide)
  );
}

/**
 * Returns the quantities, sizes and named sizes in `tokens`, in order. Each also has its `text`, the
 * `termsBefore` and `termsAfter` of its phrase (nearest first), `isCount` and `seamState`.
 */
export function readMentions(tokens, units) {
  const namedSizes = readNamedSizes(tokens, units);
  const quantities = readQuantities(tokens).filter(
    quantity => !namedSizes.some(({ start, end }) => quantity.start >= start && quantity.start < end),
  );
  const sizes = joinSizes(quantities, tokens);
  const mentions = [...sizes, ...namedSizes.filter(name => !sizes.some(size => isSizeOfPrecut(size, name)))];
  mentions.sort((first, second) => first.start - second.start);
  // Right to left, since a count takes its noun from the mention after it.
  for (let index = mentions.length - 1; index >= 0; index -= 1) {
    Object.assign(
      mentions[index],
      readContext(mentions[index], {
        tokens,
        previous: mentions[index - 1],
        next: mentions[index + 1],
      }),
    );
  }
  return mentions;
}

export const isNamedSize = mention => mention.kind === 'bed' || mention.kind === 'precut';
export const isYardage = mention =>
  mention.kind === 'length' && (mention.unit === 'yd' || mention.unit === 'm');
