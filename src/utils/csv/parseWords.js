import { COLOR_WORDS, CUT_PATTERNS, PACK_PATTERNS, VALUE_WORDS } from '../../constants/csvVocabulary.js';
import { INCHES_PER_UNIT } from '../../constants/units.js';
import { parseLength } from '../measure/index.js';
import { normalizeText } from '../text/normalizeText.js';

const COLORS_BY_WORD = new Map(
  Object.entries(COLOR_WORDS).flatMap(([colorFamily, wordsByValue]) =>
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      words.map(word => [word, { colorFamily, value: value === 'plain' ? null : value }]),
    ),
  ),
);
const VALUES_BY_WORD = new Map(
  Object.entries(VALUE_WORDS).flatMap(([value, words]) => words.map(word => [word, value])),
);

const compileCuts = (patterns, isPack) =>
  Object.entries(patterns).map(([cutType, source]) => ({
    pattern: new RegExp(`^(${source})( ?s)?$`),
    cut: { cutType, isPack },
  }));
const CUTS = [...compileCuts(CUT_PATTERNS, false), ...compileCuts(PACK_PATTERNS, true)];

/** Splits `text` into lowercase words, without accents or punctuation. */
export function splitWords(text) {
  return normalizeText(text).match(/[a-z\d¼½⅛]+/g) ?? [];
}

/** Returns 'light', 'medium', 'dark' or null. "Medium dark" is medium. */
export function parseValue(text) {
  return (
    splitWords(text)
      .map(word => VALUES_BY_WORD.get(word))
      .find(Boolean) ?? null
  );
}

/** Returns the first color that `text` names, as `{ colorFamily, value }`, or null. */
export function parseColor(text) {
  const words = splitWords(text);
  const colors = words.map(word => COLORS_BY_WORD.get(word.replace(/s$/, '')));
  const colorIndex = colors.findIndex(Boolean);
  if (colorIndex === -1) return null;
  // Only a word beside the color describes it: "white with dark dots" is light.
  const neighbors = [words[colorIndex - 1], colors[colorIndex + 2] ? undefined : words[colorIndex + 1]];
  const statedValue = neighbors.map(word => word?.length > 1 && VALUES_BY_WORD.get(word)).find(Boolean);
  const { colorFamily, value } = colors[colorIndex];
  return { colorFamily, value: statedValue ?? value ?? 'medium' };
}

/** Returns `{ cutType, isPack }` when all of `text` is the name of a cut, or null. */
export function parseCut(text) {
  const phrase = splitWords(text).join(' ');
  return CUTS.find(({ pattern }) => pattern.test(phrase))?.cut ?? null;
}

/** Returns the key of INCHES_PER_UNIT that all of `text` names, or null. */
export function parseUnit(text) {
  if (!/^[a-z."”″]+$/i.test(text)) return null;
  const { inches } = parseLength(`1 ${text}`);
  return Object.keys(INCHES_PER_UNIT).find(unit => INCHES_PER_UNIT[unit] === inches) ?? null;
}
