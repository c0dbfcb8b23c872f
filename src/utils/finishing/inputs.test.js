import { IMPERIAL, METRIC } from '../../../test/support/stashFixtures.js';
import { calculateBacking, calculateBatting } from './finishPlan.js';
import { createFinishInputs } from './inputs.js';
import { createMeasurementChoices } from './squareness.js';

const MEASURED_CHOICES = createMeasurementChoices(
  {
    topWidthIn: 97.5,
    middleWidthIn: 97.5,
    bottomWidthIn: 99,
    leftLengthIn: 96,
    middleLengthIn: 96,
    rightLengthIn: 96,
  },
  { widthIn: 97, lengthIn: 97 },
);

const createInputs = (choices, widthIn, lengthIn) =>
  createFinishInputs(choices, { widthIn, lengthIn }, IMPERIAL);

test('the size to finish is the larger of the planned and the measured size each way', () => {
  expect(createInputs(MEASURED_CHOICES, 97, 97)).toMatchObject({ widthIn: 99, lengthIn: 97 });
});

test('a resize drops the measurements', () => {
  expect(createInputs(MEASURED_CHOICES, 109, 97)).toMatchObject({ topWidthIn: null, leftLengthIn: null });
});

test('a resize to the measured size keeps the measurements', () => {
  expect(createInputs(MEASURED_CHOICES, 99, 96)).toMatchObject({ topWidthIn: 97.5, lengthIn: 96 });
});

test.each([
  [24, 30, 'wall'],
  [36, 48, 'baby'],
  [54, 36, 'baby'],
  [50, 65, 'bed'],
])('the default use of a %d × %d top is %s', (widthIn, lengthIn, expectedUse) => {
  expect(createInputs({}, widthIn, lengthIn).use).toBe(expectedUse);
});

test('a chosen use overrides the default', () => {
  expect(createInputs({ use: 'wall' }, 36, 48).use).toBe('wall');
});

test('the batting is cut to the same millimeter as the back', () => {
  const inputs = createFinishInputs({}, { widthIn: 36, lengthIn: 48 }, METRIC);
  expect(calculateBacking(inputs, METRIC).detail).toContain('111.5 × 142');
  expect(calculateBatting(inputs, METRIC).detail).toContain('111.5 × 142');
});
