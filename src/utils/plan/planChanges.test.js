import { BABY_STARS } from '../../../test/support/createTestStore.js';
import {
  BABY_EDIT,
  createPlan,
  createPlanStore,
  createQuilt,
  ON_POINT_EDIT,
} from '../../../test/support/planFixtures.js';
import {
  createFabric,
  createItemValues,
  createSquaresNeed,
  createYardage,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { SOLIDS } from '../../constants/quiltPlan.js';
import { runToCompletion } from '../async/slices.js';
import { clearBoughtItems } from '../shopping/clearItems.js';
import { saveItem } from '../shopping/itemChanges.js';
import { markItemBought, movePurchaseToStash } from '../shopping/purchaseChanges.js';
import { syncSourceItems } from '../shopping/syncSourceItems.js';
import { deleteFabric, saveFabric } from '../stash/fabricChanges.js';
import { recordItemUse } from '../stash/usageChanges.js';
import { createCuttingGuide } from './cuttingGuide.js';
import { describeAmounts } from './describeSupplies.js';
import { removePlan, savePlan, setStepCompleted, updateListedItems } from './planChanges.js';
import { createListRequests } from './planEntries.js';
import { createStashChoice } from './planFabrics.js';
import { isListCurrent, listSupplies } from './planSupplies.js';

const FAT_QUARTERS = createFabric('Dots', { quantity: 4 });
const STASH_EDIT = { ...BABY_EDIT, fabrics: { main: [createStashChoice(FAT_QUARTERS)] } };

const findItem = (store, role) => store.listRecords('shoppingItems').find(item => item.source.role === role);
const listRoles = store =>
  store
    .listRecords('shoppingItems')
    .map(item => item.source.role)
    .sort();
const changePlan = (store, edit) => store.commit(updateListedItems, createPlan(edit), IMPERIAL);

function getAmounts(store, edit) {
  const supplies = listSupplies(store, createPlan(edit), IMPERIAL);
  return Object.fromEntries(
    supplies.map(({ title, item }) => [title, describeAmounts(store, item, IMPERIAL)]),
  );
}

function getCuttingGuide(store, edit) {
  const supplies = listSupplies(store, createPlan(edit), IMPERIAL);
  return runToCompletion(createCuttingGuide(createQuilt(edit), supplies, IMPERIAL));
}

const listCuttingSections = (store, edit) => getCuttingGuide(store, edit)[0].sections;

async function createListedPlan(edit) {
  const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
  const plan = createPlan(edit);
  const { top, finishing } = createListRequests(store, plan, IMPERIAL);
  await store.commit(savePlan, plan, IMPERIAL);
  await store.commit(syncSourceItems, finishing);
  await store.commit(syncSourceItems, top);
  return store;
}

test('the project takes the size of the bordered top', async () => {
  const store = await createListedPlan(ON_POINT_EDIT);
  expect(store.getRecord('projects', BABY_STARS.id)).toMatchObject({
    finishedWidthIn: 96,
    finishedLengthIn: 96,
  });
});

test('ticking a step of an unsaved design resizes a listed back', async () => {
  const store = await createPlanStore();
  await store.commit(syncSourceItems, createListRequests(store, createPlan(BABY_EDIT), IMPERIAL).finishing);
  const widerPlan = createPlan({ ...BABY_EDIT, across: 12 });
  await store.commit(setStepCompleted, { ...widerPlan, stepKey: 'step', isCompleted: true }, IMPERIAL);
  expect(findItem(store, 'Backing').need.lengthIn).toBe(112);
});

describe('fat quarters that were bought and cleared from the list', () => {
  const edit = { ...BABY_EDIT, buysFatQuarters: true };

  async function createClearedPlan() {
    const store = await createListedPlan(edit);
    const { id } = findItem(store, 'Indigo');
    await store.commit(markItemBought, id);
    await store.commit(clearBoughtItems, [id]);
    return store;
  }

  test('stay bought', async () => {
    expect(getAmounts(await createClearedPlan(), edit).Indigo.toBuy).toBe('Bought');
  });

  test('keep their cutting steps', async () => {
    const listSteps = store => listCuttingSections(store, edit).flatMap(section => section.steps);
    expect(listSteps(await createClearedPlan())).toEqual(listSteps(await createListedPlan(edit)));
  });
});

describe('supplies', () => {
  test('four fat quarters leave six squares, which is ¼ yd, to buy', async () => {
    const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
    expect(getAmounts(store, STASH_EDIT).Dots).toEqual({
      need: '1 yd',
      inStash: '4 fat quarters',
      toBuy: '¼ yd',
    });
  });

  test('54 squares of 4⅞ in are bought as five fat quarters', async () => {
    const amounts = getAmounts(await createPlanStore(), { ...BABY_EDIT, buysFatQuarters: true });
    expect(amounts.Cream.toBuy).toBe('5 fat quarters');
  });

  test('a border is bought by the yard even when the rest is fat quarters', async () => {
    const amounts = getAmounts(await createPlanStore(), {
      ...BABY_EDIT,
      buysFatQuarters: true,
      borderWidthsIn: [2],
    });
    expect(amounts.Madder.toBuy).toMatch(/yd$/);
  });

  test('one yard is not counted for both the top and the binding', async () => {
    const yard = createYardage('Yard', 36);
    const choices = [createStashChoice(yard)];
    const store = await createPlanStore({ fabrics: [yard] });
    const amounts = getAmounts(store, { ...BABY_EDIT, fabrics: { main: choices, binding: choices } });
    expect([amounts.Binding.toBuy, amounts.Yard.toBuy]).toEqual([null, '½ yd']);
  });

  test('a deleted stash fabric is bought whole under its name', async () => {
    const store = await createListedPlan(STASH_EDIT);
    await store.commit(deleteFabric, FAT_QUARTERS.id);
    expect(getAmounts(store, STASH_EDIT).Dots).toEqual({ need: '1 yd', inStash: null, toBuy: '1⅛ yd' });
  });

  test('a binding that was covered on the list names the stash fabric', async () => {
    const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
    const { finishing } = createListRequests(store, createPlan(), IMPERIAL);
    const entry = finishing.entries.find(({ need }) => need.role === 'Binding');
    await store.commit(syncSourceItems, { ...finishing, entries: [{ ...entry, chosenFabricIds: ['Dots'] }] });
    const binding = listSupplies(store, createPlan(), IMPERIAL).find(supply => supply.key === 'Binding');
    expect(binding.subtitle).toBe('Indigo · using your Dots');
  });

  test('the list is current only for the design that was listed', async () => {
    const store = await createListedPlan(STASH_EDIT);
    const isCurrent = edit => isListCurrent(store, listSupplies(store, createPlan(edit), IMPERIAL), IMPERIAL);
    expect([isCurrent(STASH_EDIT), isCurrent({ ...STASH_EDIT, down: 20 })]).toEqual([true, false]);
  });
});

describe('the cutting guide', () => {
  test('cuts the stash first, then what is bought', async () => {
    const sections = listCuttingSections(await createListedPlan(STASH_EDIT), STASH_EDIT);
    expect(sections).toMatchObject([
      {
        title: 'From each of 4 fat quarters in your stash',
        legend: [{ text: expect.stringMatching(/^12 squares/) }],
      },
      { title: 'From the yardage that you buy', legend: [{ text: expect.stringMatching(/^6 squares/) }] },
    ]);
  });

  test('names a stash fabric that was chosen on the list', async () => {
    const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
    const { top } = createListRequests(store, createPlan(BABY_EDIT), IMPERIAL);
    await store.commit(syncSourceItems, {
      ...top,
      entries: [{ ...top.entries[0], chosenFabricIds: ['Dots'] }],
    });
    expect(listCuttingSections(store, BABY_EDIT)[0].title).toBe(
      'From each of 4 fat quarters of Dots in your stash',
    );
  });

  test('gives no two pieces the same letter', async () => {
    const sections = getCuttingGuide(await createPlanStore()).flatMap(supply => supply.sections);
    expect(sections.flatMap(({ legend }) => legend.map(entry => entry.letter)).join('')).toBe('ABCDEF');
  });

  test('says how many binding strips each fat quarter gives', async () => {
    const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
    const binding = getCuttingGuide(store, { fabrics: { binding: STASH_EDIT.fabrics.main } }).at(-1);
    expect(binding.sections[0].steps[0].text).toContain('(7 from 1 fat quarter and 3 from 1 more)');
  });

  test('cuts the binding first when the top uses what it leaves', async () => {
    const store = await createPlanStore({ fabrics: [FAT_QUARTERS] });
    const { main } = STASH_EDIT.fabrics;
    expect(getCuttingGuide(store, { fabrics: { main, binding: main } })[0].title).toBe('Binding');
  });

  test('keeps the binding’s step keys when its letter changes', async () => {
    const store = await createPlanStore();
    const getBindingKey = edit => getCuttingGuide(store, edit).at(-1).sections[0].steps[0].key;
    expect(getBindingKey(BABY_EDIT)).toBe(getBindingKey({}));
  });

  test('is unchanged when another item reserves its leftovers', async () => {
    const edit = { fabrics: STASH_EDIT.fabrics };
    const store = await createListedPlan(edit);
    const expectedSections = listCuttingSections(store, edit);
    await store.commit(saveItem, createItemValues('other', { need: createSquaresNeed(54) }), [
      FAT_QUARTERS.id,
    ]);
    expect(listCuttingSections(store, edit)).toEqual(expectedSections);
  });

  test('keeps its step keys when the fabric is bought', async () => {
    const store = await createListedPlan(STASH_EDIT);
    const listKeys = () =>
      listCuttingSections(store, STASH_EDIT).flatMap(({ steps }) => steps.map(step => step.key));
    const expectedKeys = listKeys();
    await store.commit(markItemBought, findItem(store, 'Dots').id);
    expect(listKeys()).toEqual(expectedKeys);
  });
});

describe('a one-way print', () => {
  const oneWayFabricKeys = [SOLIDS.indigo.color];

  test('in a border lengthens the listed need from 5 strips to 3 strips and a side border', async () => {
    const edit = {
      blockKey: 'nine_patch',
      borderWidthsIn: [4],
      fabrics: { main: [SOLIDS.teal], border1: [SOLIDS.indigo] },
    };
    const store = await createListedPlan(edit);
    expect(findItem(store, 'Indigo').need.lengthIn).toBe(5 * 4.5);
    await changePlan(store, { ...edit, oneWayFabricKeys });
    expect(findItem(store, 'Indigo').need).toMatchObject({ lengthIn: 3 * 4.5 + 48.5, directional: true });
  });

  test('is not turned on the fat quarters to buy', async () => {
    const edit = { blockKey: 'rail_fence', buysFatQuarters: true, oneWayFabricKeys };
    expect(listCuttingSections(await createPlanStore(), edit)).toMatchObject([
      {
        title: 'From each of 4 fat quarters that you buy',
        steps: [{ text: 'Cut 3 strips 4½ in wide; from each cut 1 rectangle 12½ × 4½ in (A).' }],
      },
    ]);
  });

  test('gives a rectangle one letter whichever way it is cut', async () => {
    const edit = { blockKey: 'rail_fence', arrangement: 'woven', oneWayFabricKeys };
    const [{ legend }] = listCuttingSections(await createPlanStore(), edit);
    expect(legend.map(entry => entry.letter)).toEqual(['A', 'A']);
  });
});

describe('fat quarters that were marked used', () => {
  const edit = { ...STASH_EDIT, down: 8 };

  async function createUsedPlan() {
    const store = await createListedPlan(edit);
    await store.commit(recordItemUse, findItem(store, 'Dots').id);
    return store;
  }

  test('keep their cutting steps and the keys of their ticks', async () => {
    const [{ steps }] = listCuttingSections(await createListedPlan(edit), edit);
    expect(listCuttingSections(await createUsedPlan(), edit)).toMatchObject([
      { title: 'From each of 3 fat quarters that you used', steps },
    ]);
  });

  test('are trimmed for a smaller block', async () => {
    expect(listCuttingSections(await createUsedPlan(), { ...edit, blockIn: 3 })).toMatchObject([
      { steps: [{ text: 'Set aside 36 squares 3⅞ in (A), trimming any that are larger.' }] },
    ]);
  });

  test('have no steps for a larger block', async () => {
    const sections = listCuttingSections(await createUsedPlan(), { ...edit, blockIn: 5 });
    expect(sections.map(section => section.title)).toEqual([
      'From 1 fat quarter in your stash',
      'From the yardage that you buy',
    ]);
  });

  test('show as used in the table', async () => {
    expect(getAmounts(await createUsedPlan(), edit).Dots).toEqual({
      need: '¾ yd',
      inStash: 'Used',
      toBuy: null,
    });
  });

  test('count toward a larger quilt', async () => {
    expect(getAmounts(await createUsedPlan(), STASH_EDIT).Dots).toEqual({
      need: '1 yd',
      inStash: 'Some used + 1 fat quarter',
      toBuy: '¼ yd',
    });
  });

  test.each([
    ['size', STASH_EDIT],
    ['fabric', BABY_EDIT],
  ])('stay used when the %s changes and changes back', async (_, otherEdit) => {
    const store = await createUsedPlan();
    await changePlan(store, otherEdit);
    await changePlan(store, edit);
    expect(findItem(store, 'Dots')).toMatchObject({ isUsed: true, reservations: [] });
  });

  test('are forgotten when the plan is removed', async () => {
    const store = await createUsedPlan();
    await store.commit(removePlan, BABY_STARS.id);
    expect(listRoles(store)).toEqual(['Backing', 'Batting', 'Binding']);
  });
});

describe('changing a listed plan', () => {
  test('resizes its items and the back', async () => {
    const store = await createListedPlan(BABY_EDIT);
    await changePlan(store, { ...BABY_EDIT, across: 12 });
    expect(findItem(store, 'Cream').need.pieces).toMatchObject([{ count: 72 }]);
    expect(findItem(store, 'Backing').need.lengthIn).toBe(112);
  });

  test('replaces the item of a fabric that was swapped', async () => {
    const store = await createListedPlan(BABY_EDIT);
    await changePlan(store, { ...BABY_EDIT, fabrics: { main: [SOLIDS.teal] } });
    expect(listRoles(store)).toEqual(['Backing', 'Batting', 'Binding', 'Cream', 'Teal']);
  });

  test('leaves a bought item alone', async () => {
    const store = await createListedPlan(BABY_EDIT);
    await store.commit(markItemBought, findItem(store, 'Indigo').id);
    const boughtItem = findItem(store, 'Indigo');
    await changePlan(store, { ...BABY_EDIT, fabrics: { main: [SOLIDS.teal] } });
    expect(findItem(store, 'Indigo')).toBe(boughtItem);
  });

  test('does not list a purchase again when it replaces its plain color', async () => {
    const store = await createListedPlan(BABY_EDIT);
    const { id } = findItem(store, 'Indigo');
    await store.commit(markItemBought, id);
    await store.commit(movePurchaseToStash, id);
    const boughtFabric = store.getFabric(store.getItem(id).purchases[0].fabricId);
    await changePlan(store, { ...BABY_EDIT, fabrics: { main: [createStashChoice(boughtFabric)] } });
    expect(listRoles(store)).toEqual(['Backing', 'Batting', 'Binding', 'Cream', 'Indigo']);
    expect(store.getItem(id).status).toBe('bought');
  });

  test('keeps the item of a stash fabric that was renamed', async () => {
    const store = await createListedPlan(STASH_EDIT);
    const { id } = findItem(store, 'Dots');
    await store.commit(saveFabric, { ...FAT_QUARTERS, name: 'Spots' });
    await changePlan(store, STASH_EDIT);
    expect(store.getItem(id).description).toBe('Spots');
  });

  test('adds nothing when only the back was listed', async () => {
    const store = await createPlanStore();
    const { finishing } = createListRequests(store, createPlan(BABY_EDIT), IMPERIAL);
    await store.commit(syncSourceItems, { ...finishing, entries: finishing.entries.slice(0, 1) });
    await changePlan(store, ON_POINT_EDIT);
    expect(listRoles(store)).toEqual(['Backing']);
  });
});

test('removing a plan keeps only its bought fabric and the finishing on the list', async () => {
  const store = await createListedPlan(STASH_EDIT);
  await store.commit(markItemBought, findItem(store, 'Cream').id);
  await store.commit(removePlan, BABY_STARS.id);
  expect(store.listRecords('quiltPlans')).toEqual([]);
  expect(listRoles(store)).toEqual(['Backing', 'Batting', 'Binding', 'Cream']);
});

describe('a binding that was bought', () => {
  const TEAL_EDIT = { fabrics: { binding: [SOLIDS.teal] } };
  let store;
  let boughtId;

  beforeEach(async () => {
    store = await createListedPlan();
    boughtId = findItem(store, 'Binding').id;
    await store.commit(markItemBought, boughtId);
  });

  test('does not count for another fabric', async () => {
    await changePlan(store, TEAL_EDIT);
    expect(findItem(store, 'Binding')).toMatchObject({ description: 'Teal binding', status: 'to_buy' });
  });

  test('does not count for another fabric once it is used', async () => {
    await store.commit(recordItemUse, boughtId);
    expect(getAmounts(store, TEAL_EDIT).Binding).toMatchObject({ inStash: null, toBuy: '½ yd' });
  });

  test('keeps its name when the binding gets another fabric', async () => {
    await changePlan(store, TEAL_EDIT);
    expect(store.getItem(boughtId)).toMatchObject({ description: 'Indigo binding', status: 'bought' });
  });

  test('is the only binding again when its fabric returns', async () => {
    await changePlan(store, TEAL_EDIT);
    await changePlan(store, {});
    const bindings = store.listRecords('shoppingItems').filter(item => item.need.role === 'Binding');
    expect(bindings).toMatchObject([{ id: boughtId, status: 'bought', source: { role: 'Binding' } }]);
  });

  test('is not listed again when its stash fabric replaces the plain color', async () => {
    await store.commit(movePurchaseToStash, boughtId);
    const boughtFabric = store.getFabric(store.getItem(boughtId).purchases[0].fabricId);
    await changePlan(store, { fabrics: { binding: [createStashChoice(boughtFabric)] } });
    expect(findItem(store, 'Binding')).toMatchObject({ id: boughtId, status: 'bought' });
  });
});
