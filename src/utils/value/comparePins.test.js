import fc from 'fast-check';
import { comparePins, findBlendingGroups, listPairs, rankPins } from './comparePins.js';

const createPins = lightnesses => lightnesses.map((lightness, index) => ({ number: index + 1, lightness }));
const pinsArbitrary = fc
  .array(
    fc.nat(1000).map(tenths => tenths / 10),
    { minLength: 2, maxLength: 12 },
  )
  .map(createPins);

test('one pin has no comparison', () => {
  expect(comparePins(createPins([50]))).toBeNull();
});

test('pins are ranked from light to dark', () => {
  expect(rankPins(createPins([20, 90, 55])).map(pin => pin.number)).toEqual([2, 3, 1]);
});

test('float noise does not move a gap across a threshold', () => {
  expect(listPairs(createPins([22.3, 32.3]))[0].relation).toBe('subtle');
});

test.each([
  [[90, 54, 57, 20], 'Fabrics 2 and 3 blend'],
  [[50, 54, 57], 'Fabrics 1, 2 and 3 blend'],
  [[50, 57, 64], '2 pairs blend'],
  [[50, 62, 95], 'Fabrics 1 and 2 are a subtle pair'],
  [[50, 62, 75], '2 pairs are subtle'],
  [[20, 80], 'Fabrics 1 and 2 contrast'],
  [[20, 55, 90], 'All 3 fabrics contrast'],
])('lightnesses %j read "%s"', (lightnesses, expected) => {
  expect(comparePins(createPins(lightnesses)).headline).toBe(expected);
});

test.each([
  [[90, 54, 57, 20], 'Put 1 or 4 between 2 and 3'],
  [[70, 54, 57], 'Put a contrasting fabric between 2 and 3'],
  [[50, 57, 64], 'Fabrics 2 and 3 blend; 1 and 2 blend.'],
  [[50, 57], 'no light or dark fabric'],
  [[20, 80], 'no medium fabric'],
])('the advice for %j includes "%s"', (lightnesses, expected) => {
  expect(comparePins(createPins(lightnesses)).advice).toContain(expected);
});

test('the groups name exactly the pairs that blend', () => {
  const collectKeys = pairs => new Set(pairs.map(pair => pair.numbers.join()));
  fc.assert(
    fc.property(pinsArbitrary, pins => {
      const expected = collectKeys(listPairs(pins).filter(pair => pair.gap < 10));
      expect(collectKeys(findBlendingGroups(pins).flatMap(listPairs))).toEqual(expected);
    }),
  );
});

test('no group is part of another', () => {
  fc.assert(
    fc.property(pinsArbitrary, pins => {
      const groups = findBlendingGroups(pins);
      const countSupersets = group => groups.filter(other => group.every(pin => other.includes(pin))).length;
      expect(groups.filter(group => countSupersets(group) > 1)).toEqual([]);
    }),
  );
});
