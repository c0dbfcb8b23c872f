import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { createTestClock } from '../../../test/support/createTestStore.js';
import { createFabric, createStash, createYardage } from '../../../test/support/stashFixtures.js';
import { createRecordStore } from '../storage/recordStore.js';
import { createDuplicateIndex } from './duplicates.js';
import { deleteFabric, saveFabric } from './fabricChanges.js';
import { loadDuplicateIndex } from './loadDuplicateIndex.js';
import { canMergeFabrics, mergeFabric } from './mergeFabric.js';

const CAFE = createFabric('cafe', { name: 'Nana’s Café Dot', designerLine: 'Harbor Basics' });
const SAME_LINE = {
  name: 'Other',
  colorFamily: 'blue',
  cutType: 'fat_quarter',
  designerLine: ' harbor  BASICS',
};
const { findDuplicate, findNewDuplicate } = createDuplicateIndex([CAFE, createFabric('plain')]);

test.each(["nana's cafe dot", '  NANA’S  CAFÉ DOT ', 'Nana’sCafe\u0301Dot'])(
  'the name %j is a duplicate',
  name => {
    expect(findDuplicate({ name })).toBe(CAFE);
  },
);

test('the same color, line and cut is a duplicate', () => {
  expect(findDuplicate(SAME_LINE)).toBe(CAFE);
});

test.each([{ colorFamily: 'red' }, { cutType: 'charm' }, { designerLine: null }, { designerLine: ' ' }])(
  'another name with %j is not a duplicate',
  values => {
    expect(findDuplicate({ ...SAME_LINE, ...values })).toBeNull();
  },
);

test('a fabric is not a duplicate of itself', () => {
  expect(findDuplicate(CAFE)).toBeNull();
});

test('an edit does not raise the match that was there before it', () => {
  expect(findNewDuplicate({ ...SAME_LINE, name: 'Renamed' }, SAME_LINE)).toBeNull();
});

test('an edit raises a new match', () => {
  expect(findNewDuplicate(SAME_LINE, { ...SAME_LINE, colorFamily: 'red' })).toBe(CAFE);
});

test('two different lengths cannot be merged', () => {
  expect(canMergeFabrics(createYardage('first', 36), createYardage('second', 54))).toBe(false);
});

test('a merge keeps the notes, photo and projects that were entered', () => {
  const added = createFabric('added', { notes: 'Gift', photoPath: 'a.jpg', projectIds: ['stars'] });
  expect(mergeFabric(createFabric('dot', { notes: 'Bin 3' }), added)).toMatchObject({
    id: 'dot',
    quantity: 2,
    notes: 'Bin 3\nGift',
    photoPath: 'a.jpg',
    projectIds: ['stars'],
  });
});

describe('the index of a store', () => {
  test('waits until every fabric has loaded', async () => {
    const storage = createMemoryStorage();
    await createStash({ fabrics: [CAFE], storage });
    const store = createRecordStore({ storage, clock: createTestClock() });
    const indexPromise = loadDuplicateIndex(store);
    store.loadRecords();
    expect((await indexPromise).findDuplicate(SAME_LINE)).toEqual(CAFE);
  });

  test('finds a fabric that is saved later', async () => {
    const stash = await createStash();
    const index = await loadDuplicateIndex(stash);
    await stash.commit(saveFabric, CAFE);
    expect(index.findDuplicate(SAME_LINE)).toEqual(CAFE);
  });

  test('drops a fabric that is deleted', async () => {
    const stash = await createStash({ fabrics: [CAFE] });
    const index = await loadDuplicateIndex(stash);
    await stash.commit(deleteFabric, CAFE.id);
    expect(index.findDuplicate(SAME_LINE)).toBeNull();
  });
});
