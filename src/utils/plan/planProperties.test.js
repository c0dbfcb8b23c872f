import fc from 'fast-check';
import { BABY_STARS } from '../../../test/support/createTestStore.js';
import { createPlan, createPlanStore } from '../../../test/support/planFixtures.js';
import {
  createFabric,
  createItemValues,
  createSquaresNeed,
  createYardage,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { SOLIDS } from '../../constants/quiltPlan.js';
import { runToCompletion } from '../async/slices.js';
import { sumValues } from '../measure/index.js';
import { clearBoughtItems, removeItem } from '../shopping/clearItems.js';
import { closeProjectItems } from '../shopping/closeProjectItems.js';
import { saveItem } from '../shopping/itemChanges.js';
import { markItemBought, movePurchaseToStash } from '../shopping/purchaseChanges.js';
import { groupReservationsByFabric } from '../shopping/supply.js';
import { syncSourceItems } from '../shopping/syncSourceItems.js';
import { recordItemUse } from '../stash/usageChanges.js';
import { createCuttingGuide } from './cuttingGuide.js';
import { updateListedItems } from './planChanges.js';
import { createListRequests } from './planEntries.js';
import { createStashChoice } from './planFabrics.js';
import { listSupplies } from './planSupplies.js';
import { resolveQuilt } from './resolveQuilt.js';

const FABRICS = [createFabric('Dots', { quantity: 6 }), createYardage('Stripe', 72)];
const RUN_COUNT = 40;

const choicesArbitrary = fc
  .constantFrom(...FABRICS.map(createStashChoice), SOLIDS.indigo, SOLIDS.teal)
  .map(choice => [choice]);
const editArbitrary = fc.record({
  blockKey: fc.constantFrom('sawtooth_star', 'rail_fence', 'nine_patch'),
  blockIn: fc.constantFrom(6, 12),
  across: fc.integer({ min: 2, max: 3 }),
  borderWidthsIn: fc.constantFrom([], [4]),
  oneWayFabricKeys: fc.subarray(['Dots', 'Stripe']),
  fabrics: fc.record({ main: choicesArbitrary, border1: choicesArbitrary, binding: choicesArbitrary }),
});

/** Each is called with a transaction and the id of a listed item. */
const ITEM_CHANGES = [
  markItemBought,
  recordItemUse,
  removeItem,
  (transaction, id) => movePurchaseToStash(transaction, id, { values: { colorFamily: 'red' } }),
  (transaction, id) => clearBoughtItems(transaction, [id]),
  transaction => closeProjectItems(transaction, BABY_STARS.id),
  transaction =>
    saveItem(transaction, createItemValues('other', { need: createSquaresNeed(54) }), ['Dots', 'Stripe']),
];
const itemChangeArbitrary = fc.record({
  changeIndex: fc.nat(ITEM_CHANGES.length - 1),
  itemIndex: fc.nat(20),
});
const roundsArbitrary = fc.array(
  fc.record({ itemChanges: fc.array(itemChangeArbitrary, { maxLength: 8 }), edit: editArbitrary }),
  { minLength: 1, maxLength: 3 },
);

/** Lists the plan of `firstEdit`. Each of `rounds` then changes items on the list, and changes the design. */
async function runRounds(firstEdit, rounds) {
  const store = await createPlanStore({ fabrics: FABRICS });
  let plan = createPlan(firstEdit);
  const { top, finishing } = createListRequests(store, plan, IMPERIAL);
  await store.commit(syncSourceItems, finishing);
  await store.commit(syncSourceItems, top);
  for (const { itemChanges, edit } of rounds) {
    for (const { changeIndex, itemIndex } of itemChanges) {
      const items = store.listRecords('shoppingItems');
      await store.commit(ITEM_CHANGES[changeIndex], items[itemIndex % items.length]?.id);
    }
    plan = createPlan(edit);
    await store.commit(updateListedItems, plan, IMPERIAL);
  }
  return { store, plan };
}

function assertAfterAnyRounds(checkState) {
  const property = fc.asyncProperty(editArbitrary, roundsArbitrary, async (firstEdit, rounds) => {
    checkState(await runRounds(firstEdit, rounds));
  });
  return fc.assert(property, { numRuns: RUN_COUNT });
}

describe('after any purchases, uses and design changes', () => {
  test('every fabric has cutting steps, with no missing value', () =>
    assertAfterAnyRounds(({ store, plan }) => {
      const supplies = listSupplies(store, plan, IMPERIAL);
      const guide = runToCompletion(createCuttingGuide(resolveQuilt(store, plan.design), supplies, IMPERIAL));
      for (const { sections } of guide) {
        const texts = sections.flatMap(section => section.steps).map(step => step.text);
        expect(texts.length).toBeGreaterThan(0);
        expect(texts.join()).not.toMatch(/undefined|null|NaN/);
      }
    }));

  test('no source has two items for one role', () =>
    assertAfterAnyRounds(({ store }) => {
      const roles = store
        .listRecords('shoppingItems')
        .flatMap(({ source }) => (source ? `${source.type}:${source.role}` : []));
      expect(roles).toEqual([...new Set(roles)]);
    }));

  test('no copy of a fabric is reserved past its length', () =>
    assertAfterAnyRounds(({ store }) => {
      for (const [fabricId, reservations] of groupReservationsByFabric(store.listRecords('shoppingItems'))) {
        const { lengthIn, quantity } = store.getFabric(fabricId);
        for (let copyIndex = 0; copyIndex < quantity; copyIndex++) {
          const reservedIn = sumValues(reservations.map(({ lengthsIn }) => lengthsIn[copyIndex] ?? 0));
          expect(reservedIn).toBeLessThanOrEqual(lengthIn + 1e-6);
        }
      }
    }));
});
