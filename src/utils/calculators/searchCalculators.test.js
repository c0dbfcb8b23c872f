import { calculators } from './index.js';
import { searchCalculators } from './searchCalculators.js';

const searchKeys = query => searchCalculators(query).map(calculator => calculator.key);

test.each([
  ['HSTs', 'hst'],
  ['magic 8', 'hst'],
  ['half square', 'hst'],
  ['hourglass', 'qst'],
  ['wadding', 'batting'],
  ['WOF', 'strips'],
  ['mitred', 'borders'],
  ['fat quarters', 'cut_list'],
  ['queen', 'standard_sizes'],
  ['long arm', 'longarm_cost'],
  ['inches to cm', 'unit_converter'],
  ['how much backing do I need?', 'backing'],
])('"%s" finds %s', (query, expectedKey) => {
  expect(searchKeys(query)).toContain(expectedKey);
});

test('a specific word finds one calculator', () => {
  expect(searchKeys('hourglass')).toEqual(['qst']);
});

test('an empty query lists every calculator', () => {
  expect(searchKeys('  ')).toHaveLength(calculators.length);
});

test('an unrelated word finds nothing', () => {
  expect(searchKeys('crochet')).toEqual([]);
});
