import { BABY_BACK_NEED, createItemValues, IMPERIAL } from '../../../test/support/stashFixtures.js';
import { createItem } from './itemChanges.js';
import {
  changeItemCutType,
  convertValuesToItem,
  createItemFormValues,
  validateItemValues,
} from './itemForm.js';

const EMPTY_VALUES = createItemFormValues(null, IMPERIAL);

test('¼ yd becomes one fat quarter, which is saved as 0.25 yd', () => {
  const typedValues = { ...EMPTY_VALUES, lengthIn: 9 };
  const values = { ...typedValues, ...changeItemCutType(typedValues, 'fat_quarter') };
  expect(convertValuesToItem(null, values, IMPERIAL)).toMatchObject({
    cutType: 'fat_quarter',
    amountYards: 0.25,
  });
});

test('an empty form names each missing field', () => {
  expect(validateItemValues(null, EMPTY_VALUES, IMPERIAL)).toEqual({
    description: 'Say what to buy',
    lengthIn: 'Enter a number',
  });
});

test('a calculated amount cannot be cut below its need', () => {
  const item = createItem(createItemValues('item', { need: BABY_BACK_NEED }));
  const values = { ...createItemFormValues(item, IMPERIAL), lengthIn: 72 };
  expect(validateItemValues(item, values, IMPERIAL)).toEqual({ lengthIn: 'Must be at least 2½ yd' });
});

test('a notion needs no length', () => {
  const values = { ...EMPTY_VALUES, kind: 'notion', description: 'Gray thread 50wt' };
  expect(validateItemValues(null, values, IMPERIAL)).toEqual({});
});
