import { INCHES_PER_UNIT } from '../../../src/constants/units.js';
import { CENTS_PER_UNIT } from '../../../src/utils/fields/money.js';
import { parseNumber } from '../../../src/utils/measure/index.js';
import { createTermSet, getTerm } from '../language/terms.js';
import { joinTokens } from '../language/tokenize.js';

const UNIT_BY_TERM = new Map(
  Object.entries({
    '"': 'in',
    inch: 'in',
    "'": 'ft',
    foot: 'ft',
    yard: 'yd',
    millimeter: 'mm',
    centimeter: 'cm',
    meter: 'm',
  }).map(([word, unit]) => [getTerm(word), unit]),
);
const INCHES_PER_FOOT = INCHES_PER_UNIT.ft;
/** "80 in cm" asks for a conversion, but "150 x 200 in cm" is too large to be inches. */
const MAX_QUILT_SIDE_IN = 130;
const CURRENCY_SYMBOLS = createTermSet('$ £ €');
const CURRENCY_TERMS = createTermSet('$ £ € dollar buck usd pound quid euro');
const CENT_TERMS = createTermSet('¢ c ct cent p pence penny');
const PERCENT_TERMS = createTermSet('% percent');
/** After these, "in" is a preposition: "5 in a row". */
const PREPOSITION_OBJECTS = createTermSet('a an the my each total all');
/** Numbers that cannot be an input: ordinals, ages, dates, thread weights and fiber contents. */
const IRRELEVANT_SUFFIXES = createTermSet('st nd rd th year yr month week day hour wt weight ply oz');
/** The same, by the words before them: "I'm 72", "who is 8", "#2", "Dec 20". */
const IRRELEVANT_PREFIX_PATTERN =
  /(^| )(im|i am|who is|whos|shes|hes|aged?|turning|#|jan|feb|apr|aug|sept?|oct|nov|dec|\w+uary|march|april|june|july|august|(sept|nov|dec)ember|october)$/;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const FIBER_TERMS = createTermSet('cotton wool polyester bamboo linen');

export const getUnit = term => UNIT_BY_TERM.get(term);

function parseNumberToken(text) {
  // A bolt labeled "44/45" is at least as wide as the first figure.
  const boltWidth = /^(4[0-4]|5[4-9]|10[4-8])\/(4[2-5]|60|1[01]\d)$/.exec(text);
  if (boltWidth) return { value: Number(boltWidth[1]) };
  return parseNumber(text.replace(/^([1-9]\d?),(\d00)$/, '$1$2'));
}

function readUnit(tokens, index) {
  const term = tokens[index]?.term;
  if (term !== 'in') return getUnit(term);
  const nextTerm = tokens[index + 1]?.term;
  const namesOwnUnit =
    getUnit(nextTerm) === 'in' ||
    (getUnit(nextTerm) === 'cm' && Number(tokens[index - 1].text) > MAX_QUILT_SIDE_IN);
  return PREPOSITION_OBJECTS.has(nextTerm) || namesOwnUnit ? undefined : 'in';
}

/** Adds the inches that may follow `feet`, as in 5 ft 6 in. */
function addInches(feet, tokens) {
  const { value: inches } = tokens[feet.end]?.type === 'number' ? parseNumber(tokens[feet.end].text) : {};
  if (!(inches < INCHES_PER_FOOT)) return feet;
  const end = feet.end + (readUnit(tokens, feet.end + 1) === 'in' ? 2 : 1);
  return { ...feet, value: feet.value + inches / INCHES_PER_FOOT, end };
}

function isAgeOrDate(tokens, index) {
  const textBefore = joinTokens(tokens.slice(Math.max(0, index - 2), index));
  const isYear = YEAR_PATTERN.test(tokens[index].text) && /(^| )(in|since|from|the)$/.test(textBefore);
  return isYear || IRRELEVANT_PREFIX_PATTERN.test(textBefore);
}

/** Returns how the number at `index` differs from a bare one, or null when it cannot be an input. */
function readKind(tokens, index, value) {
  const nextTerm = tokens[index + 1]?.term;
  const end = index + 2;
  const cents = value * CENTS_PER_UNIT;
  if (CURRENCY_SYMBOLS.has(tokens[index - 1]?.term)) return { kind: 'money', value: cents, start: index - 1 };
  if (CURRENCY_TERMS.has(nextTerm) && tokens[end]?.type !== 'number')
    return { kind: 'money', value: cents, end };
  if (CENT_TERMS.has(nextTerm)) return { kind: 'money', end };
  if (PERCENT_TERMS.has(nextTerm))
    return FIBER_TERMS.has(tokens[end]?.term) ? null : { kind: 'percent', end };
  if (IRRELEVANT_SUFFIXES.has(nextTerm)) return null;
  const unit = readUnit(tokens, index + 1);
  if (unit) return { kind: 'length', unit, end };
  if (isAgeOrDate(tokens, index)) return null;
  // Only inches are written as fractions.
  return tokens[index].text.includes('/') ? { kind: 'length', unit: 'in', isUnitImplied: true } : {};
}

function readQuantity(tokens, index) {
  const { value, error } = parseNumberToken(tokens[index].text);
  const kind = readKind(tokens, index, value);
  if (!kind) return null;
  const quantity = { kind: 'number', value, error, start: index, end: index + 1, ...kind };
  return quantity.unit === 'ft' ? addInches(quantity, tokens) : quantity;
}

/**
 * Returns `{ kind, value, unit?, error?, start, end }` for each number in `tokens`. `kind` is 'number',
 * 'length', 'percent' or 'money' (in cents). `start` and `end` are token indexes, `end` exclusive.
 */
export function readQuantities(tokens) {
  const quantities = [];
  for (let index = 0; index < tokens.length;) {
    const quantity = tokens[index].type === 'number' ? readQuantity(tokens, index) : null;
    if (quantity) quantities.push(quantity);
    index = quantity?.end ?? index + 1;
  }
  return quantities;
}
