import { BABY_STARS } from '../../../test/support/createTestStore.js';
import { createPlanStore } from '../../../test/support/planFixtures.js';
import { calculate, findCalculator } from '../calculators/index.js';
import { applyFieldDefaults } from '../fields/validateFields.js';
import { createMeasureContext } from '../measure/index.js';
import { getFinishingChoices, getFinishingForm } from './calculatorChoices.js';
import { saveChoices } from './choices.js';
import { getFinishingNeeds } from './finishPlan.js';
import { createMeasurementChoices } from './squareness.js';

const PROJECT_SIZE = { widthIn: 36, lengthIn: 48 };

function getChoices(store, key, inputs, settings) {
  const calculator = findCalculator(key);
  return getFinishingChoices(store, calculator, {
    projectId: BABY_STARS.id,
    inputs: applyFieldDefaults(calculator.fields, { ...PROJECT_SIZE, ...inputs }),
    measure: createMeasureContext(settings),
  });
}

test.each([
  ['backing', { type: 'wide', overhangIn: 6 }, {}],
  ['backing', { directional: true }, { usableWidthIn: 58 }],
  ['binding_straight', { stripWidthIn: 2.25 }, {}],
  ['binding_bias', {}, {}],
  ['batting', { form: 'roll', rollWidthIn: 96 }, {}],
])('the choices of %s with %j give the Finish Planner the same need', async (key, inputs, settings) => {
  const store = await createPlanStore();
  await store.commit(saveChoices, BABY_STARS.id, getChoices(store, key, inputs, settings));
  const [expectedNeed] = calculate(key, { ...PROJECT_SIZE, ...inputs }, settings).needs;
  expect(getFinishingNeeds(store, BABY_STARS.id, PROJECT_SIZE).map(entry => entry.need)).toContainEqual(
    expectedNeed,
  );
});

test.each([
  ['another size', 'backing', { widthIn: 18 }, {}],
  ['a binding from fabric of another width', 'binding_straight', {}, { usableWidthIn: 36 }],
  ['a batting with another overhang', 'batting', { overhangIn: 2 }, {}],
  ['another calculator', 'borders', {}, {}],
])('%s is not the project’s choice', async (_, key, inputs, settings) => {
  expect(getChoices(await createPlanStore(), key, inputs, settings)).toBeNull();
});

test('the backing calculator opens with the project’s choices', async () => {
  const store = await createPlanStore();
  await store.commit(saveChoices, BABY_STARS.id, { overhangIn: 6, usableWidthIn: 58 });
  expect(getFinishingForm(store, findCalculator('backing'), BABY_STARS)).toMatchObject({
    inputs: { ...PROJECT_SIZE, overhangIn: 6 },
    overrides: { usableWidthIn: 58 },
  });
});

test('a back at the planned size is still the project’s once its top is measured', async () => {
  const store = await createPlanStore();
  const widths = { topWidthIn: 36, middleWidthIn: 36, bottomWidthIn: 36.5 };
  const lengths = { leftLengthIn: 48.5, middleLengthIn: 48.5, rightLengthIn: 48.5 };
  await store.commit(
    saveChoices,
    BABY_STARS.id,
    createMeasurementChoices({ ...widths, ...lengths }, PROJECT_SIZE),
  );
  expect(getFinishingForm(store, findCalculator('backing'), BABY_STARS).inputs.widthIn).toBe(36.5);
  expect(getChoices(store, 'backing', { type: 'wide' })).toMatchObject({ type: 'wide' });
});
