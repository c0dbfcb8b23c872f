import { findCalculator } from '../../../src/utils/calculators/index.js';
import { createMeasureContext } from '../../../src/utils/measure/index.js';
import { getStandardQuiltSize } from '../../../src/utils/projects/standardSizes.js';
import { createPhraseMatcher } from '../language/phraseMatcher.js';

const getOptions = (calculatorKey, fieldName) =>
  findCalculator(calculatorKey).fields.find(field => field.name === fieldName).options;

const BED_OPTIONS = getOptions('standard_sizes', 'size');
// Cuts off the bolt, such as half a yard, are read as lengths.
const PRECUT_OPTIONS = getOptions('cut_list', 'precut').filter(({ value }) => !/yard|meter/.test(value));

export const REGION_WORDS = {
  US: ['american', 'usa'],
  UK: ['uk', 'british', 'britain', 'england'],
  EU: ['eu', 'european', 'europe'],
  Australia: ['australia', 'australian', 'aussie', 'au'],
};

const findRegions = createPhraseMatcher(
  Object.entries(REGION_WORDS).flatMap(([region, words]) => words.map(word => [word, region])),
);
const findBedNames = createPhraseMatcher([
  ...BED_OPTIONS.flatMap(({ keywords }) => keywords.map(keyword => [keyword, keyword.toLowerCase()])),
  ...['fold', 'check', 'border', 'layer', 'piece', 'width', 'strip', 'fabric', 'fat quarter'].flatMap(noun =>
    ['single', 'double', 'full'].map(adjective => [`${adjective} ${noun}`, null]),
  ),
]);
const findPrecuts = createPhraseMatcher([
  ['mini charm', null],
  ...PRECUT_OPTIONS.flatMap(option => option.keywords.map(keyword => [keyword, option])),
]);

const createSides = (widthIn, lengthIn) => [widthIn, lengthIn].map(value => ({ value, unit: 'in' }));

function readBeds(tokens, units) {
  const region = findRegions(tokens)[0]?.value;
  return findBedNames(tokens)
    .filter(match => match.value)
    .map(({ value: name, start, end }) => {
      const options = BED_OPTIONS.filter(({ keywords }) =>
        keywords.some(word => word.toLowerCase() === name),
      );
      const { value: sizeKey, label } = options.find(({ group }) => group === region) ?? options[0];
      const { widthIn, lengthIn } = getStandardQuiltSize(sizeKey, units);
      return { kind: 'bed', sizeKey, name: label, sides: createSides(widthIn, lengthIn), start, end };
    });
}

function readPrecuts(tokens) {
  return findPrecuts(tokens)
    .filter(match => match.value)
    .map(({ value: option, start, end }) => {
      const { fabricWidthIn, fabricLengthIn } = option.getInputs(createMeasureContext());
      const sides = createSides(fabricWidthIn, fabricLengthIn);
      return { kind: 'precut', name: option.label.toLowerCase(), sides, start, end };
    });
}

/** Returns `{ kind: 'bed' | 'precut', name, sides, start, end }` for each size that `tokens` give by name. */
export function readNamedSizes(tokens, units) {
  return [...readBeds(tokens, units), ...readPrecuts(tokens)];
}
