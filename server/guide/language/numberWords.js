import { createRewriter } from './createRewriter.js';

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS = { half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 };

export const NUMBER_WORDS = [...SMALL_NUMBERS, ...TENS, ...Object.keys(DENOMINATORS), 'hundred', 'dozen'];

const DIGIT = SMALL_NUMBERS.slice(1, 10).join('|');
const DENOMINATOR = Object.keys(DENOMINATORS).join('|');
const UNIT = 'inch|foot|yard|yd|meter|metre|centimeter|centimetre|cm|cent|penny';

const REWRITES = [
  [
    `(${TENS.join('|')})(?: (${DIGIT})(?! inch\\b(?! (?:wide|long|quilt|fabric|by))))?`,
    (_, tens, digit = 'zero') => (TENS.indexOf(tens) + 2) * 10 + SMALL_NUMBERS.indexOf(digit),
  ],
  // Without a unit or another number after it, "one" is usually a pronoun.
  [`one(?= (?:${UNIT}|${DENOMINATOR}|and|hundred|point|dozen|by|x|at a time)\\b)`, '1'],
  [`(?!one\\b)(${SMALL_NUMBERS.join('|')})`, (_, word) => SMALL_NUMBERS.indexOf(word)],
  [
    '(?:a |(\\d) )?hundred(?: and (\\d\\d?)| (\\d\\d?)(?![\\d./]| ?(?:"|inch\\b|in\\b)))?',
    (_, hundreds = 1, afterAnd = 0, adjacent = 0) => hundreds * 100 + Number(afterAnd) + Number(adjacent),
  ],
  ['(?:a |(\\d+) )?dozen', (_, dozens = 1) => dozens * 12],
  ['(\\d+) point (\\d+)(?: (\\d)(?!\\d))?', '$1.$2$3'],
  [
    `(\\d+) (?:and|&) (?:an? |(\\d) )?(${DENOMINATOR})s?`,
    (_, whole, numerator = 1, word) => `${whole} ${numerator}/${DENOMINATORS[word]}`,
  ],
  ['(\\d) (?:and|&) (\\d/\\d)(?<!\\d\\d (?:and|&) \\d/\\d)', '$1 $2'],
  [`(?:an?|(\\d+)) ((?:${UNIT})(?:e?s)?) and a half`, (_, whole = 1, unit) => `${whole} 1/2 ${unit}`],
  [
    `(?:an? |(\\d) )?(${DENOMINATOR})s? (?:of )?(?:an? )?(${UNIT})`,
    (_, numerator = 1, word, unit) => `${numerator}/${DENOMINATORS[word]} ${unit}`,
  ],
  [`(\\d/\\d+|0?\\.\\d+)(?: ths?)? (?:of )?an? (${UNIT})`, '$1 $2'],
  ['(squares|strips|pieces|rectangles) per (yard|yd|meter|metre)', '$1 from 1 $2'],
  [`an? (${UNIT})(?<![$£€] ?[\\d.]+ an? \\w+)(?<!a foot)`, '1 $1'],
];

/** Rewrites numbers written in words as digits: "two and a half" becomes "2 1/2", "half a yard" "1/2 yard". */
export const replaceNumberWords = createRewriter(REWRITES);
