import { createMeasureContext } from '../measure/index.js';
import { checkSquareness, LENGTH_FIELDS, WIDTH_FIELDS } from './squareness.js';

function checkMeasurements(widths, lengths) {
  const measurements = [...widths, ...lengths];
  const values = Object.fromEntries(
    [...WIDTH_FIELDS, ...LENGTH_FIELDS].map(({ name }, index) => [name, measurements[index]]),
  );
  return checkSquareness(values, createMeasureContext());
}

test('gives no verdict until all six measurements are in', () => {
  expect(checkMeasurements([60, 60, 60], [80, null, 80])).toBeNull();
});

test.each([
  [[60, 60.25, 60], [80, 80, 80], 'The top is square.'],
  [[60, 60, 60], [80, 80.5, 81], 'Nearly square: the lengths differ by 1 in.'],
  [[61.125, 60, 60], [80, 80.5, 81], 'Not square: the widths differ by 1⅛ in.'],
])('widths %j and lengths %j give "%s"', (widths, lengths, expectedVerdict) => {
  expect(checkMeasurements(widths, lengths).verdict).toBe(expectedVerdict);
});

test.each([
  [[62, 60, 61.5], 'they will ripple'],
  [[60, 62, 60], 'The middle is fuller'],
  [[60, 61, 62], 'One edge is longer'],
])('widths %j are explained with "%s"', (widths, expectedAdvice) => {
  expect(checkMeasurements(widths, [80, 80, 80]).advice).toContain(expectedAdvice);
});

test('reports the largest measurement each way as the size', () => {
  expect(checkMeasurements([60, 60.5, 60], [81, 80, 80])).toMatchObject({ widthIn: 60.5, lengthIn: 81 });
});
