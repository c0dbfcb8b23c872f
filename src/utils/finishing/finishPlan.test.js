import { BABY_STARS, createTestStore } from '../../../test/support/createTestStore.js';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { createProject } from '../projects/projectChanges.js';
import { listSourceItems, syncSourceItems } from '../shopping/syncSourceItems.js';
import { getSavedChoices, saveChoices } from './choices.js';
import { getFinishingNeeds } from './finishPlan.js';
import { createFinishSource, moveItemsToProject, selectEntriesToList } from './listEntries.js';

const BABY_SIZE = { widthIn: 36, lengthIn: 48 };
const PROJECT_SOURCE = createFinishSource(BABY_STARS.id);

let storage;
let store;
const saveValues = values =>
  store.runTransaction(transaction => saveChoices(transaction, BABY_STARS.id, values));
const getEntries = (size = BABY_SIZE) => getFinishingNeeds(store, BABY_STARS.id, size);
const getNeed = (role, size) => getEntries(size).find(({ need }) => need.role === role).need;

function listRoles(source, roles) {
  return store.runTransaction(transaction => {
    const entries = selectEntriesToList(transaction, { source, roles, entries: getEntries() });
    return syncSourceItems(transaction, { source, projectId: null, entries });
  });
}

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await createTestStore(storage);
  await store.runTransaction(transaction => createProject(transaction, BABY_STARS));
});

describe('choices', () => {
  test('survive a restart', async () => {
    await saveValues({ overhangIn: 6 });
    await saveValues({ thread: 'Cream' });
    expect(getSavedChoices(await createTestStore(storage), BABY_STARS.id)).toMatchObject({
      overhangIn: 6,
      thread: 'Cream',
    });
  });

  test.each([NaN, null, 250, '58'])('leave out a fabric width of %p', async usableWidthIn => {
    await saveValues({ usableWidthIn });
    expect(getSavedChoices(store, BABY_STARS.id)).not.toHaveProperty('usableWidthIn');
  });

  test('are not saved for a deleted project', async () => {
    const commit = await store.runTransaction(transaction =>
      saveChoices(transaction, 'deleted', { overhangIn: 6 }),
    );
    expect(commit.changes).toEqual([]);
  });
});

describe('getFinishingNeeds', () => {
  test('gives a back, a binding and a batting before any choice is made', () => {
    expect(getEntries().map(({ need }) => [need.role, need.pack ?? need.lengthIn])).toEqual([
      ['Backing', 88],
      ['Binding', 12.5],
      ['Batting', 'Crib'],
    ]);
  });

  test('applies a measured width to the back and not to the binding', async () => {
    await saveValues({ usableWidthIn: 58, directional: true });
    expect(getNeed('Backing')).toMatchObject({ fabricWidthIn: 58, lengthIn: 56 });
    expect(getNeed('Binding').fabricWidthIn).toBe(40);
  });

  test('needs a king pack for a 96 × 96 top', () => {
    expect(getNeed('Batting', { widthIn: 96, lengthIn: 96 }).pack).toBe('King');
  });

  test('gives the batting the overhang of the back', async () => {
    await saveValues({ overhangIn: 6 });
    expect(getNeed('Batting').pack).toBe('Throw');
  });

  test('still gives a back when the saved repeat is wider than the fabric', async () => {
    await saveValues({ crossRepeatIn: 45 });
    expect(getNeed('Backing').lengthIn).toBe(88);
  });
});

describe('the shopping list', () => {
  test('keeps the back and the binding when the batting is added', async () => {
    await listRoles(PROJECT_SOURCE, ['Backing', 'Binding']);
    await listRoles(PROJECT_SOURCE, ['Batting']);
    expect(
      store
        .listRecords('shoppingItems')
        .map(item => item.source.role)
        .sort(),
    ).toEqual(['Backing', 'Batting', 'Binding']);
  });

  test('lists a back once when its typed size is saved to a project', async () => {
    const typedSource = createFinishSource('typed-size');
    await listRoles(typedSource, ['Backing']);
    await store.runTransaction(transaction => moveItemsToProject(transaction, typedSource, BABY_STARS.id));
    await listRoles(PROJECT_SOURCE, ['Backing']);
    expect(store.listRecords('shoppingItems')).toHaveLength(1);
    expect(listSourceItems(store, PROJECT_SOURCE)).toHaveLength(1);
  });
});
