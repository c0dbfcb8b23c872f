import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { completeChoices } from './choices.js';
import { compareBacks } from './compareBacks.js';

function compareThrowBacks(choices, settings = DEFAULT_SETTINGS) {
  return compareBacks({ ...completeChoices(choices, settings), widthIn: 60, lengthIn: 80 }, settings);
}

test('prices each back from the amount bought', () => {
  const options = compareThrowBacks({ piecedPriceCents: 1299, widePriceCents: 2400 });
  expect(
    options.map(({ layout, purchaseIn, costCents }) => [
      layout.type,
      layout.method,
      purchaseIn / 36,
      costCents,
    ]),
  ).toEqual([
    ['pieced', 'upright', 5, 6495],
    ['pieced', 'turned', 5.875, 7632],
    ['pieced', 'split', 4.5, 5846],
    ['wide', 'upright', 2.5, 6000],
    ['wide', 'turned', 2, 4800],
  ]);
});

test('marks the cheapest back', () => {
  const options = compareThrowBacks({ piecedPriceCents: 900, widePriceCents: 2400 });
  expect(options.map(option => option.isCheapest)).toEqual([false, false, true, false, false]);
});

test('marks no back as cheapest while one fabric has no price', () => {
  expect(compareThrowBacks({ piecedPriceCents: 1299 }).filter(option => option.isCheapest)).toEqual([]);
});

test('converts a price per yard when buying in meters', () => {
  const [option] = compareThrowBacks(
    { piecedPriceCents: 1000 },
    { ...DEFAULT_SETTINGS, buyingUnits: 'metric' },
  );
  expect(option.costCents).toBe(Math.round((4.6 / 0.9144) * 1000));
});
