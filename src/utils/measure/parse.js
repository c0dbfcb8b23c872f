import { INCHES_PER_UNIT } from '../../constants/units.js';

const MAX_TEXT_LENGTH = 40;

const UNIT_PATTERNS = {
  in: /^("|in|ins|inch|inches)$/,
  ft: /^('|ft|foot|feet)$/,
  yd: /^(y|yds?|yrds?|yards?)$/,
  mm: /^(mms?|millimet(er|re)s?)$/,
  cm: /^(cms?|centimet(er|re)s?)$/,
  m: /^(m|mtrs?|met(er|re)s?)$/,
};

/** The smaller unit that may follow each unit in a compound length, such as 5 ft 6 in. */
const COMPOUND_UNITS = { ft: 'in', yd: 'in', m: 'cm', cm: 'mm' };

const NOT_A_NUMBER = { error: 'Use a number, like 12, 2.5 or 3⅞' };

/** Rewrites fraction glyphs, typographic quotes, dashes and spacing in ASCII. */
function normalizeText(text) {
  return String(text ?? '')
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′´]/g, "'")
    .replace(/''/g, '"')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄∕] ?/g, '/')
    .trim()
    .toLowerCase();
}

function parseFraction([, whole, numerator, denominator]) {
  if (Number(denominator) === 0) return { error: 'A fraction cannot have 0 underneath' };
  const fraction = Number(numerator) / Number(denominator);
  if (fraction < 1) return { value: Number(whole ?? 0) + fraction };
  if (whole) return { error: 'Check the fraction: its top is not less than its bottom' };
  // "21/2" is far more often a mistyped "2 1/2" than ten and a half.
  if (numerator.length > 1) {
    return {
      error: `Did you mean ${numerator.slice(0, -1)} ${numerator.slice(-1)}/${denominator}? Add the space`,
    };
  }
  return { value: fraction };
}

function parseNormalizedNumber(text) {
  if (text === '') return { error: 'Enter a number' };
  if (text.length > MAX_TEXT_LENGTH) return NOT_A_NUMBER;
  if (/^- ?[\d.,]/.test(text)) return { error: 'It cannot be less than 0' };
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    return { error: `The comma is unclear: write ${text.replace(',', '')} or ${text.replace(',', '.')}` };
  }
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { value: Number(text.replace(',', '.')) };
  const fractionMatch = /^(?:(\d+)(?: ?[-+&] ?| ))?(\d+)\/(\d+)$/.exec(text);
  return fractionMatch ? parseFraction(fractionMatch) : NOT_A_NUMBER;
}

/** Parses a decimal, fraction or mixed number. Returns `{ value }` or `{ error }`. */
export function parseNumber(text) {
  return parseNormalizedNumber(normalizeText(text));
}

function parseTerm(numberText, unitText, defaultUnit) {
  const { value, error } = parseNormalizedNumber(numberText.trim());
  if (error) return { error };
  const unit = unitText
    ? Object.keys(UNIT_PATTERNS).find(key => UNIT_PATTERNS[key].test(unitText))
    : defaultUnit;
  if (!unit) return { error: `“${unitText}” is not a unit. Try in, cm, yd or m` };
  return { inches: value * INCHES_PER_UNIT[unit], unit };
}

/**
 * Parses a length. A unit in `text` overrides `defaultUnit` ('in', 'cm', 'yd' or 'm').
 * Returns `{ inches }` or `{ error }`. Range checks belong to the caller.
 */
export function parseLength(text, defaultUnit = 'in') {
  const normalized = normalizeText(text).replace(/ and /g, ' ');
  if (normalized === '') return { error: 'Enter a size' };
  if (normalized.length > MAX_TEXT_LENGTH) return NOT_A_NUMBER;

  const match = /^([^a-z"']+?)(?:-?([a-z]+|["'])\.?(?:[ ,-]*(\d[^a-z"']*)([a-z]+|["'])?\.?)?)?$/.exec(
    normalized,
  );
  if (!match) return NOT_A_NUMBER;
  const [, majorNumber, majorUnit, minorNumber, minorUnit] = match;

  const major = parseTerm(majorNumber, majorUnit, defaultUnit);
  if (major.error) return major;
  if (!minorNumber) return { inches: major.inches };

  const minor = parseTerm(minorNumber, minorUnit, major.unit === 'yd' ? null : COMPOUND_UNITS[major.unit]);
  if (minor.error || minor.unit !== COMPOUND_UNITS[major.unit]) return { error: 'Enter one size here' };
  return { inches: major.inches + minor.inches };
}
