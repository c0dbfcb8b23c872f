import { STOP_WORDS } from '../language/lexicon.js';
import { createTermSet } from '../language/terms.js';
import { isNamedSize, isYardage } from '../mentions/readMentions.js';
import { convertMention } from './convertMention.js';
import { ALL_CUES, getSlots } from './slots.js';

const CUE_AFTER_SCORE = 4;
const CUE_BEFORE_SCORE = 3;
const SENTENCE_CUE_SCORE = 6;
const TYPICAL_SCORE = 3;
const MISSING_SCORE = 1.5;
const REQUIRED_SCORE = 0.5;
/** A lone number is rarely a side of the quilt, nor is "108 wide" once the quilt's size is known. */
const ONE_SIDE_PENALTY = 1;
/** How much a cue weakens with each word between it and the number. */
const CUE_DECAY = 0.4;

/** Words that describe a size without saying what it is the size of. */
const DESCRIPTIVE_TERMS = createTermSet(
  `wide width long length finished finish unfinished cut size total instead wof ${[...STOP_WORDS].join(' ')}`,
);

const SIZED_TERMS = createTermSet('block mattress bed quilt top');

function scoreCues(terms, slot, nearestScore) {
  return terms.reduce(
    (sum, term, index) => sum + (slot.cues.has(term) ? nearestScore / (1 + CUE_DECAY * index) : 0),
    0,
  );
}

/** Whether the words after `mention` say that it is something else, as "3 in borders" is not a strip width. */
function namesAnotherThing(mention, slot, isCued) {
  const nouns = mention.termsAfter.filter(term => /^[a-z]/.test(term) && !DESCRIPTIVE_TERMS.has(term));
  if (nouns.some(term => slot.otherNouns.has(term))) return true;
  const followsQuilt =
    mention.kind === 'size' && /^(is |measur )?(quilt|top)\b/.test(mention.termsBefore.join(' '));
  if (followsQuilt && slot.field.type !== 'count' && !slot.field.projectProperty) return true;
  if (
    isNamedSize(mention) ||
    isYardage(mention) ||
    nouns.length === 0 ||
    nouns.some(term => slot.cues.has(term))
  ) {
    return false;
  }
  // In "blocks 12 sashing 2", the noun after a number belongs to the next one.
  if (mention.touchesNext && isCued) return false;
  if (mention.sides) return slot.field.type !== 'count' && nouns.some(term => SIZED_TERMS.has(term));
  if (slot.lengthField && mention.textAfter.startsWith('sq') && !mention.textAfter.startsWith('squares')) {
    return false;
  }
  return mention.seamState !== 'finished' && (!isCued || ALL_CUES.has(nouns[0]));
}

export function isTypical(values, slot) {
  const [min, max] = slot.typical;
  return [values[slot.path], values[slot.lengthPath]].every(value => !(value < min || value > max));
}

function createCandidate(mention, slot, context) {
  const values = convertMention(mention, slot, context);
  if (!values) return null;
  const cueScore =
    scoreCues(mention.termsAfter, slot, CUE_AFTER_SCORE) +
    scoreCues(mention.termsBefore, slot, CUE_BEFORE_SCORE) +
    (mention.sides && context.tokens.some(({ term }) => slot.sentenceCues.has(term))
      ? SENTENCE_CUE_SCORE
      : 0);
  const isCued = cueScore > 0;
  const isUsual = isTypical(values, slot) || (mention.kind === 'precut' && slot.isFabric && isCued);
  // After "3 in HSTs", a bare "24" is the count that Perle asked for, but "what about 4?" is another size.
  const isAsked = slot.need === 'required' || (slot.need === 'deferred' && !context.continuesEarlier);
  const askedPaths = slot.hasOptionalLength ? [slot.path] : Object.keys(values);
  const isMissing = isAsked && askedPaths.some(path => context.knownValues[path] === undefined);
  // A size of 0 or past the limit is still the quilt's, and gets the calculator's own message.
  const isQuiltSize =
    mention.kind === 'size' &&
    slot.field.projectProperty &&
    Math.max(...Object.values(values)) >= slot.typical[0];
  // Unless it is named as the block's size, "4 x 5" is the grid.
  const isRectangularBlock = slot.lengthField?.optional && slot.lengthPath in values;

  if (!isCued && (slot.need === 'cued' || slot.isCueRequired || isRectangularBlock)) return null;
  if (!isUsual && (slot.isTypicalRequired || mention.kind === 'precut' || (!isCued && !isQuiltSize))) {
    return null;
  }
  if (!context.calculator.hasOwnUnits && namesAnotherThing(mention, slot, isCued)) return null;
  const givesOneSide =
    slot.field.projectProperty && !(isMissing && mention.axis) && Object.keys(values).length === 1;
  const score =
    cueScore +
    (isUsual ? TYPICAL_SCORE : 0) +
    (isMissing ? MISSING_SCORE : 0) +
    (slot.need === 'required' ? REQUIRED_SCORE : 0) -
    (givesOneSide ? ONE_SIDE_PENALTY : 0);
  return { mention, slot, values, score };
}

const hasCandidates = candidates => candidates.length > 0;

/** How much is lost if a mention does not get its best slot. A bed's name goes last: "a 50 x 65 throw". */
function getPriority([best, runnerUp]) {
  if (best.mention.kind === 'bed') return -1 / best.score;
  return best.score - (runnerUp?.score ?? 0);
}

/**
 * Gives each mention the slot that fits it best, and returns `{ mention, slot, values }` in the mentions' order.
 * Only a list's slots take several mentions. `context` is `{ calculator, tokens, settings, knownValues,
 * continuesEarlier }`.
 */
export function assignMentions(mentions, context) {
  let candidateLists = mentions.map(mention =>
    getSlots(context.calculator)
      .flatMap(slot => createCandidate(mention, slot, context) ?? [])
      .sort((first, second) => second.score - first.score),
  );
  const assignments = [];
  while (candidateLists.some(hasCandidates)) {
    const [chosen] = candidateLists
      .filter(hasCandidates)
      .reduce((best, other) => (getPriority(other) > getPriority(best) ? other : best));
    assignments.push(chosen);
    candidateLists = candidateLists.map(candidates =>
      candidates.filter(
        ({ mention, slot }) => mention !== chosen.mention && (slot !== chosen.slot || slot.listName),
      ),
    );
  }
  return assignments.sort((first, second) => first.mention.start - second.mention.start);
}
