import { createFabric, createYardage, IMPERIAL, METRIC } from '../../../test/support/stashFixtures.js';
import {
  formatFabricAmount,
  formatReservationShare,
  formatStockAmount,
  getTotalLengthIn,
} from './fabricAmount.js';

test.each([
  ['2 fat quarters', createFabric('dot', { quantity: 2 }), IMPERIAL],
  ['1⅜ yd', createYardage('stripe', 53), IMPERIAL],
  ['2 × 1½ yd', createYardage('stripe', 54, { quantity: 2 }), IMPERIAL],
  ['1.37 m', createYardage('stripe', 54), METRIC],
  ['0.1 m', createYardage('stripe', 10 / 2.54), METRIC],
  ['3 in', createYardage('stripe', 3), IMPERIAL],
  ['1 scrap, 22 × 18 in', createFabric('scrap', { cutType: 'scrap' }), IMPERIAL],
])('an amount reads "%s"', (expected, fabric, measure) => {
  expect(formatFabricAmount(fabric, measure)).toBe(expected);
});

test('reserved yardage is rounded up', () => {
  expect(formatStockAmount(createYardage('stripe', 27), [{ lengthsIn: [20] }], IMPERIAL)).toBe(
    '¾ yd · ⅝ yd reserved',
  );
});

test('a copy that two items share counts as one reserved', () => {
  const reservations = [{ lengthsIn: [5] }, { lengthsIn: [5] }];
  expect(formatStockAmount(createFabric('dot', { quantity: 3 }), reservations, IMPERIAL)).toBe(
    '3 fat quarters · 1\u00a0reserved',
  );
});

test('four fat quarters add one yard to the total', () => {
  expect(getTotalLengthIn([createFabric('dot', { quantity: 4 }), createYardage('stripe', 18)])).toBe(54);
});

test.each([
  [[0, 0, 18], '2 fat quarters'],
  [[0, 3], 'Part of 2 fat quarters'],
])('a reservation beside one of %j in is "%s"', (otherLengthsIn, expected) => {
  const reservations = [{ lengthsIn: [14, 14] }, { lengthsIn: otherLengthsIn }];
  const fabric = createFabric('dot', { quantity: 3 });
  expect(formatReservationShare(fabric, reservations[0], reservations, IMPERIAL)).toBe(expected);
});
