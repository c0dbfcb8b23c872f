import {
  BABY_BACK_NEED,
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
  CRIB_BATTING_NEED,
} from '../../../test/support/stashFixtures.js';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '../../constants/settings.js';
import { deleteFabric, saveFabric } from '../stash/fabricChanges.js';
import { putRecord } from '../storage/changes.js';
import { saveItem } from './itemChanges.js';
import {
  createPurchasedFabric,
  markItemBought,
  movePurchaseToStash,
  unmarkItemBought,
} from './purchaseChanges.js';

const AS_RED = { values: { id: 'purchase', colorFamily: 'red' } };

async function buyItem(itemValues, fabrics = []) {
  const stash = await createStash({ fabrics, items: [createItemValues('item', itemValues)] });
  await stash.commit(markItemBought, 'item');
  return stash;
}

async function buyAndStashItem(itemValues) {
  const stash = await buyItem(itemValues);
  await stash.commit(movePurchaseToStash, 'item', AS_RED);
  return stash;
}

test('a purchase becomes a fabric of the length that the shop cut', async () => {
  const stash = await buyAndStashItem({ need: BABY_BACK_NEED });
  expect(stash.getFabric('purchase')).toMatchObject({
    cutType: 'yardage',
    widthIn: 40,
    lengthIn: 94.5,
    quantity: 1,
  });
});

test('a purchase becomes a fabric only once', async () => {
  const stash = await buyAndStashItem({});
  await stash.commit(unmarkItemBought, 'item');
  await stash.commit(markItemBought, 'item');
  expect((await stash.commit(movePurchaseToStash, 'item', AS_RED)).changes).toEqual([]);
});

test('a purchase for a quilt stays reserved in the stash', async () => {
  const stash = await buyAndStashItem({ need: BABY_BACK_NEED });
  expect(stash.getItem('item').reservations).toEqual([
    { fabricId: 'purchase', lengthsIn: [88], priorLengthsIn: [] },
  ]);
});

test('a purchase for no quilt is free in the stash', async () => {
  const stash = await buyAndStashItem({});
  expect(stash.getItem('item')).toMatchObject({ status: 'bought', reservations: [] });
});

test('a purchase can add to the quantity of a fabric', async () => {
  const stash = await buyItem({ amountYards: 0.5 }, [createFabric('dot')]);
  await stash.commit(movePurchaseToStash, 'item', { mergeIntoId: 'dot' });
  expect(stash.listRecords('fabrics')).toMatchObject([{ id: 'dot', quantity: 3 }]);
});

test('batting does not become a fabric', async () => {
  expect((await buyAndStashItem({ need: CRIB_BATTING_NEED })).listRecords('fabrics')).toEqual([]);
});

test('a purchase that was cut short puts the missing panel back on the list', async () => {
  const stash = await buyAndStashItem({ need: BABY_BACK_NEED });
  await stash.commit(saveFabric, { ...stash.getFabric('purchase'), lengthIn: 80 });
  expect(stash.getItem('item')).toMatchObject({ status: 'to_buy', shortfall: { need: { lengthIn: 44 } } });
});

test('an item stays bought when its purchase leaves the stash', async () => {
  const stash = await buyAndStashItem({ need: BABY_BACK_NEED });
  await stash.commit(deleteFabric, 'purchase');
  expect(stash.getItem('item')).toMatchObject({ status: 'bought', reservations: [] });
});

test('a bought item that loses its stash fabric lists what the purchase does not yield', async () => {
  const stash = await buyItem({ need: createSquaresNeed(54), fabricIds: ['dot'] }, [
    createFabric('dot', { quantity: 4 }),
  ]);
  await stash.commit(deleteFabric, 'dot');
  expect(stash.getItem('item')).toMatchObject({
    status: 'to_buy',
    shortfall: { need: { pieces: [{ count: 46 }] } },
  });
});

test('unmarking a purchase keeps what the stash covers', async () => {
  const stash = await buyItem({ amountYards: 0.5, fabricIds: ['dot'] }, [createFabric('dot')]);
  await stash.commit(unmarkItemBought, 'item');
  expect(stash.getItem('item')).toMatchObject({
    status: 'to_buy',
    coveredByStashId: 'dot',
    shortfall: { amountYards: 0.25 },
  });
});

test('a bought amount stays bought after the usable width is raised', async () => {
  const stash = await buyItem({ cutType: 'yardage', amountYards: 2 });
  await stash.commit(() => [
    putRecord('settings', { ...DEFAULT_SETTINGS, id: SETTINGS_ID, usableWidthIn: 42 }),
  ]);
  await stash.commit(saveItem, { id: 'item', description: 'Renamed' });
  expect(stash.getItem('item').status).toBe('bought');
});

describe('a purchase beside a stash fabric', () => {
  const PRINT = { name: 'Navy Spot', photoPath: 'spot.jpg', thumbnailPath: 'spot-small.jpg', value: 'dark' };

  async function getPurchasedFabric(itemValues) {
    const values = { need: createSquaresNeed(20), colorFamily: 'blue', fabricIds: ['spot'], ...itemValues };
    const stash = await buyItem(values, [createFabric('spot', PRINT)]);
    await stash.commit(movePurchaseToStash, 'item', { values: { id: 'purchase' } });
    return stash.getFabric('purchase');
  }

  test.each([
    ['the plan chose it', { description: 'Navy Spot binding', sourceFabricIds: ['spot'] }],
    ['the item names it', { description: 'navy spot' }],
  ])('gets its name and photo when %s', async (_, itemValues) => {
    expect(await getPurchasedFabric(itemValues)).toMatchObject(PRINT);
  });

  test('stays its own fabric otherwise', async () => {
    expect(await getPurchasedFabric({ description: 'Blades' })).toMatchObject({
      name: 'Blades',
      photoPath: null,
    });
  });
});

test('a bought notion can be unmarked', async () => {
  const stash = await buyItem({ amountYards: null, notionCount: 2 });
  await stash.commit(unmarkItemBought, 'item');
  expect(stash.getItem('item').status).toBe('to_buy');
});

test.each([
  [{ description: 'White backing' }, 'light'],
  [{ colorFamily: 'black' }, 'dark'],
  [{ colorFamily: 'blue' }, 'medium'],
  [{ colorFamily: 'white', value: 'medium' }, 'medium'],
])('a purchase for %j is %s in the stash', async (itemValues, expected) => {
  const stash = await buyItem(itemValues);
  expect(createPurchasedFabric(stash, stash.getItem('item')).value).toBe(expected);
});
