import { BABY_STARS } from '../../../test/support/createTestStore.js';
import {
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { createProject } from '../projects/projectChanges.js';
import { revertCommit } from '../stash/revertCommit.js';
import { recordFabricUse, recordItemUse } from '../stash/usageChanges.js';
import { clearBoughtItems, removeItem } from './clearItems.js';
import { formatItemAmount } from './describeItems.js';
import { groupItems } from './groupItems.js';
import { markItemBought, movePurchaseToStash, unmarkItemBought } from './purchaseChanges.js';
import { syncSourceItems } from './syncSourceItems.js';

const AS_RED = { values: { id: 'purchase', colorFamily: 'red' } };

let stash;
let itemId;

const syncPlan = (squareCount, values) =>
  stash.commit(syncSourceItems, {
    source: { type: 'quiltPlan', id: BABY_STARS.id },
    projectId: BABY_STARS.id,
    entries: [{ need: createSquaresNeed(squareCount), ...values }],
  });

const listRows = () =>
  groupItems(stash.listRecords('shoppingItems')).flatMap(({ title, items }) =>
    items.map(item => `${title}: ${formatItemAmount(item, IMPERIAL)}`),
  );

beforeEach(async () => {
  stash = await createStash({ fabrics: [createFabric('dot')] });
  await stash.commit(createProject, BABY_STARS);
  await syncPlan(8);
  itemId = stash.listRecords('shoppingItems')[0].id;
  await stash.commit(markItemBought, itemId);
});

describe.each([
  ['cleared', () => stash.commit(clearBoughtItems, [itemId])],
  ['deleted', () => stash.commit(removeItem, itemId)],
  ['marked used', () => stash.commit(recordItemUse, itemId)],
])('a bought item that is %s', (_, removeRow) => {
  test('is not listed again by its plan', async () => {
    await removeRow();
    await syncPlan(8);
    expect(listRows()).toEqual([]);
  });

  test('is not listed again after it became a fabric', async () => {
    await stash.commit(movePurchaseToStash, itemId, AS_RED);
    await removeRow();
    await syncPlan(8);
    expect(listRows()).toEqual([]);
  });

  test('lists only the difference when its need grows', async () => {
    await removeRow();
    await syncPlan(20);
    expect(listRows()).toEqual(['To buy: ⅜ yd']);
  });

  test('returns after an undo', async () => {
    await stash.commit(revertCommit, await removeRow());
    expect(listRows()).toEqual(['Bought: ¼ yd']);
  });

  test('reserves its fabric after an undo', async () => {
    await stash.commit(movePurchaseToStash, itemId, AS_RED);
    await stash.commit(revertCommit, await removeRow());
    expect(stash.getItem(itemId).reservations).toMatchObject([{ fabricId: 'purchase' }]);
  });
});

test('a cleared item keeps its fabric reserved', async () => {
  await stash.commit(movePurchaseToStash, itemId, AS_RED);
  await stash.commit(clearBoughtItems, [itemId]);
  expect(stash.getItem(itemId).reservations).toMatchObject([{ fabricId: 'purchase' }]);
});

test('a deleted item does not return when its fabric is used', async () => {
  await stash.commit(movePurchaseToStash, itemId, AS_RED);
  await stash.commit(removeItem, itemId);
  await stash.commit(recordFabricUse, 'purchase', [6]);
  expect(listRows()).toEqual([]);
});

test('a cleared item with no source or reservation is deleted', async () => {
  stash = await createStash({ items: [createItemValues('typed')] });
  await stash.commit(markItemBought, 'typed');
  await stash.commit(clearBoughtItems, ['typed']);
  expect(stash.getItem('typed')).toBeNull();
});

test('stash fabric that was used for a plan is not listed to buy', async () => {
  await stash.commit(unmarkItemBought, itemId);
  await syncPlan(12, { stashFabricIds: ['dot'] });
  await stash.commit(recordItemUse, itemId);
  await syncPlan(12, { stashFabricIds: ['dot'] });
  expect(listRows()).toEqual([]);
});

describe('an item that outgrew its purchase', () => {
  beforeEach(() => syncPlan(20));

  test('keeps its bought row', () => {
    expect(listRows()).toEqual(['To buy: ⅜ yd', 'Bought: ¼ yd']);
  });

  test('can have the purchase unmarked', async () => {
    await stash.commit(unmarkItemBought, itemId);
    expect(listRows()).toEqual(['To buy: ½ yd']);
  });

  test('keeps its shortfall when the bought row is cleared', async () => {
    await stash.commit(clearBoughtItems, [itemId]);
    expect(listRows()).toEqual(['To buy: ⅜ yd']);
  });
});
