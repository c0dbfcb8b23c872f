import { BABY_STARS } from '../../../test/support/createTestStore.js';
import { createPlan, createPlanStore } from '../../../test/support/planFixtures.js';
import { createYardage, IMPERIAL } from '../../../test/support/stashFixtures.js';
import { runToCompletion } from '../async/slices.js';
import { saveChoices } from '../finishing/choices.js';
import { createMeasurementChoices } from '../finishing/squareness.js';
import { savePlan, updateListedItems } from '../plan/planChanges.js';
import { createListRequests } from '../plan/planEntries.js';
import { updateProject } from '../projects/projectChanges.js';
import { getSettings, updateSettings } from '../settings/settingsRecord.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { reserveFabric } from './itemChanges.js';
import { markItemBought } from './purchaseChanges.js';
import { includeFinishingUpdates, includeSettingsUpdates, planListedTops } from './refreshListedItems.js';
import { syncSourceItems } from './syncSourceItems.js';

const projectId = BABY_STARS.id;

let store;
let itemBaselines;

const findItem = role => store.listRecords('shoppingItems').find(item => item.source.role === role);
const editItem = (role, values) =>
  store.runTransaction(() => [putRecord('shoppingItems', { ...findItem(role), ...values })]);

function changeProject(buildChanges, values) {
  return store.runTransaction(transaction =>
    includeFinishingUpdates(transaction, buildChanges(transaction, projectId, values), {
      projectId,
      itemBaselines,
    }),
  );
}

function changeSettings(values) {
  const plans = runToCompletion(planListedTops(store, { ...getSettings(store), ...values }));
  return store.runTransaction(transaction =>
    includeSettingsUpdates(transaction, updateSettings(transaction, values), { plans, itemBaselines }),
  );
}

beforeEach(async () => {
  itemBaselines = new Map();
  store = await createPlanStore({ fabrics: [createYardage('Flannel', 50)] });
  const plan = createPlan();
  const { top, finishing } = createListRequests(store, plan, IMPERIAL);
  await store.commit(savePlan, plan, IMPERIAL);
  await store.commit(syncSourceItems, finishing);
  await store.commit(syncSourceItems, top);
});

describe('a change to a project', () => {
  test('updates the back and the batting for a new overhang', async () => {
    await changeProject(saveChoices, { overhangIn: 6 });
    expect(findItem('Backing').need.lengthIn).toBe(96);
    expect(findItem('Batting').need.pack).toBe('Throw');
  });

  test('updates the binding for a new size', async () => {
    await changeProject(updateProject, { finishedWidthIn: 60, finishedLengthIn: 80 });
    expect(findItem('Binding').need.lengthIn).toBe(20);
  });

  test('renames the batting for a new fiber', async () => {
    await changeProject(saveChoices, { use: 'bed', warmth: 'warm' });
    expect(findItem('Batting').description).toBe('Batting, high-loft washable wool');
  });

  test('keeps a description that the user wrote', async () => {
    await editItem('Batting', { description: 'The soft one' });
    await changeProject(saveChoices, { use: 'bed', warmth: 'warm' });
    expect(findItem('Batting').description).toBe('The soft one');
  });

  test('keeps a typed amount that is still enough', async () => {
    await editItem('Backing', { amountYards: 4, typedYards: 4 });
    await changeProject(saveChoices, { overhangIn: 6 });
    expect(findItem('Backing').amountYards).toBe(4);
  });

  test('does not list a deleted item again', async () => {
    await store.runTransaction(() => [deleteRecord('shoppingItems', findItem('Backing').id)]);
    await changeProject(saveChoices, { overhangIn: 6 });
    expect(findItem('Backing')).toBeUndefined();
  });

  test('keeps a reservation through an intermediate value that the fabric cannot cover', async () => {
    await store.commit(reserveFabric, findItem('Backing').id, 'Flannel');
    await changeProject(saveChoices, { overhangIn: 12 });
    expect(findItem('Backing').reservations).toEqual([]);
    await changeProject(saveChoices, { overhangIn: 4 });
    expect(findItem('Backing').reservations).toMatchObject([{ fabricId: 'Flannel' }]);
  });

  test('keeps a purchase through an intermediate value that outgrows it', async () => {
    await store.commit(markItemBought, findItem('Backing').id);
    await changeProject(saveChoices, { overhangIn: 12 });
    await changeProject(saveChoices, { overhangIn: 4 });
    expect(findItem('Backing').status).toBe('bought');
  });
});

test('saving the quilt plan does not shrink the back below the measured top', async () => {
  const measurements = {
    topWidthIn: 37,
    middleWidthIn: 37,
    bottomWidthIn: 38,
    leftLengthIn: 49,
    middleLengthIn: 49,
    rightLengthIn: 49,
  };
  await changeProject(saveChoices, createMeasurementChoices(measurements, { widthIn: 36, lengthIn: 48 }));
  await store.commit(updateListedItems, createPlan({ buysFatQuarters: true }), IMPERIAL);
  expect(findItem('Backing').need.lengthIn).toBe(2 * (38 + 8));
});

describe('a change of settings', () => {
  test('updates the back', async () => {
    await changeSettings({ usableWidthIn: 44 });
    expect(findItem('Backing').need).toMatchObject({ fabricWidthIn: 44, lengthIn: 56 });
  });

  test('updates the fabrics of a listed quilt plan', async () => {
    const previousYards = findItem('Cream').amountYards;
    await changeSettings({ usableWidthIn: 30 });
    expect(findItem('Cream').amountYards).toBeGreaterThan(previousYards);
  });

  test('leaves no trace of an intermediate value', async () => {
    await store.commit(reserveFabric, findItem('Backing').id, 'Flannel');
    await editItem('Binding', { amountYards: 1, typedYards: 1 });
    const expectedItems = store.listRecords('shoppingItems');
    await changeSettings({ usableWidthIn: 10, squaringAllowanceIn: 18 });
    await changeSettings({ usableWidthIn: 140 });
    await changeSettings({ usableWidthIn: 40, squaringAllowanceIn: 2 });
    expect(expectedItems.map(({ id }) => store.getRecord('shoppingItems', id))).toEqual(expectedItems);
  });

  test('does not reopen a bought back', async () => {
    await store.commit(markItemBought, findItem('Backing').id);
    await changeSettings({ usableWidthIn: 44 });
    expect(findItem('Backing').status).toBe('bought');
  });
});
