import {
  BINDING_NEED,
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
  createYardage,
} from '../../../test/support/stashFixtures.js';
import { recordFabricUse, recordItemUse } from './usageChanges.js';

test.each([
  ['shortens yardage', createYardage('fabric', 54), [18], [{ lengthIn: 36, quantity: 1 }]],
  [
    'takes whole precuts',
    createFabric('fabric', { quantity: 3 }),
    [18, 18],
    [{ cutType: 'fat_quarter', quantity: 1 }],
  ],
  [
    'splits two equal lengths',
    createYardage('fabric', 54, { quantity: 2 }),
    [18],
    [{ lengthIn: 54 }, { lengthIn: 36 }],
  ],
  ['deletes a fabric that is used up', createYardage('fabric', 54), [53], []],
])('recording use %s', async (_, fabric, lengthsIn, expectedFabrics) => {
  const stash = await createStash({ fabrics: [fabric] });
  await stash.commit(recordFabricUse, fabric.id, lengthsIn);
  expect(stash.listRecords('fabrics')).toMatchObject(expectedFabrics);
});

test('using reserved fabric for something else reopens its item', async () => {
  const items = [createItemValues('binding', { need: BINDING_NEED, fabricIds: ['stripe'] })];
  const stash = await createStash({ fabrics: [createYardage('stripe', 27)], items });
  await stash.commit(recordFabricUse, 'stripe', [9]);
  expect(stash.getItem('binding').status).toBe('to_buy');
});

describe('using what an item reserves', () => {
  let stash;

  beforeEach(async () => {
    const items = [
      createItemValues('first', { need: createSquaresNeed(4), fabricIds: ['dot'] }),
      createItemValues('second', { need: createSquaresNeed(20), fabricIds: ['dot'] }),
    ];
    stash = await createStash({ fabrics: [createFabric('dot', { quantity: 2 })], items });
    await stash.commit(recordItemUse, 'first');
  });

  test('takes the item off the list', () => {
    expect(stash.getItem('first')).toBeNull();
  });

  test('keeps the rest of a fat quarter as a scrap', () => {
    expect(stash.listRecords('fabrics')).toMatchObject([
      { id: 'dot', cutType: 'fat_quarter', quantity: 1 },
      { name: 'dot', cutType: 'scrap', widthIn: 21, lengthIn: 12.625, quantity: 1 },
    ]);
  });

  test('leaves another item covered by what remains', () => {
    expect(stash.getItem('second').status).toBe('covered');
  });
});
