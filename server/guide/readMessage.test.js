import fc from 'fast-check';
import { readMessage } from './readMessage.js';

const readMentions = text => readMessage(text, 'imperial').mentions;

test.each([
  ['2 1/2"', 2.5, 'in'],
  ['2-1/2 in.', 2.5, 'in'],
  ['2½”', 2.5, 'in'],
  ['two and a half inches', 2.5, 'in'],
  ['2,5 cm', 2.5, 'cm'],
  ['.75yd', 0.75, 'yd'],
  ['three quarters of a yard', 0.75, 'yd'],
  ['a metre and a half', 1.5, 'm'],
  [`5'6"`, 5.5, 'ft'],
  ['a hundred and eight inches', 108, 'in'],
  ['44/45"', 44, 'in'],
])('reads %s as %d %s', (text, value, unit) => {
  expect(readMentions(text)).toMatchObject([{ kind: 'length', value, unit }]);
});

test.each([
  '60x80',
  '60 × 80',
  '60*80',
  '60" by 80"',
  '60inx80in',
  '60 wide and 80 long',
  '80 long by 60 wide',
  'width: 60, length: 80',
  'sixty by eighty',
])('reads %s as a width and a length', text => {
  expect(readMentions(text)).toMatchObject([{ kind: 'size', sides: [{ value: 60 }, { value: 80 }] }]);
});

test.each(['$0.025', '$.025', '2.5 cents', '2½¢', '2.5p', 'two and a half cents'])(
  'reads %s as 2.5 cents',
  text => {
    expect(readMentions(text)).toMatchObject([{ kind: 'money', value: 2.5 }]);
  },
);

test.each([
  'my 2nd quilt',
  'a 3 year old',
  '100% cotton',
  '50 wt thread',
  'which one',
  'a nine patch',
  'a one-way print',
])('finds no input in "%s"', text => {
  expect(readMentions(text)).toEqual([]);
});

test.each([
  ['bakcing', 'backing'],
  ['subscribtion', 'subscription'],
  ['wadding', 'batting'],
  ['colours', 'color'],
  ['long-armer', 'longarm'],
])('reads "%s" as "%s"', (typed, expected) => {
  expect(readMessage(typed, 'imperial').terms).toEqual(readMessage(expected, 'imperial').terms);
});

test('the mentions of any text are in order and have a finite value or an error', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'x',
      ' by ',
      '"',
      "'",
      '/',
      '.',
      ',',
      '-',
      '½',
      '$',
      '%',
      ' and a half ',
      ' hundred ',
      ' ft ',
      ' cm ',
      ' ',
    ),
    fc.nat(300).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30 }), text => {
      const mentions = readMentions(text);
      for (const [index, mention] of mentions.entries()) {
        expect(mention.start).toBeGreaterThan(mentions[index - 1]?.start ?? -1);
        const isFinite = (mention.sides ?? [mention]).every(side => Number.isFinite(side.value));
        expect(isFinite || Boolean(mention.error)).toBe(true);
      }
    }),
    { numRuns: 2000 },
  );
});
