import { BABY_STARS } from '../../../test/support/createTestStore.js';
import { createItemValues, createStash, createYardage } from '../../../test/support/stashFixtures.js';
import { createProject } from '../projects/projectChanges.js';
import { revertCommit } from '../stash/revertCommit.js';
import { closeProjectItems, listActiveItems } from './closeProjectItems.js';

const projectId = BABY_STARS.id;
const createYardItem = (id, values) =>
  createItemValues(id, { cutType: 'yardage', amountYards: 1, ...values });

let stash;
let commit;

beforeEach(async () => {
  stash = await createStash({
    fabrics: [createYardage('teal', 144), createYardage('cream', 18)],
    items: [
      createYardItem('stars', { projectId, fabricIds: ['teal'] }),
      createYardItem('binding', { projectId, fabricIds: ['teal'] }),
      createYardItem('border', { projectId, fabricIds: ['cream'] }),
      createYardItem('pillow', { fabricIds: ['teal'] }),
    ],
  });
  await stash.commit(createProject, BABY_STARS);
  commit = await stash.commit(closeProjectItems, projectId);
});

test('subtracts the reservations of every item from a shared fabric', () => {
  expect(stash.getFabric('teal').lengthIn).toBe(72);
});

test('subtracts the reserved part of an item that is still to buy', () => {
  expect(stash.getFabric('cream')).toBeNull();
});

test('leaves the project no active item', () => {
  expect(listActiveItems(stash, projectId)).toEqual([]);
});

test('keeps an item outside the project covered', () => {
  expect(stash.getItem('pillow')).toMatchObject({ status: 'covered', coveredByStashId: 'teal' });
});

test('can be undone', async () => {
  await stash.commit(revertCommit, commit);
  expect(stash.getFabric('teal').lengthIn).toBe(144);
  expect(['stars', 'binding', 'border'].map(id => stash.getItem(id).status)).toEqual([
    'covered',
    'covered',
    'to_buy',
  ]);
});
