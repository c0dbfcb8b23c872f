import fc from 'fast-check';
import {
  createFabric,
  createItemValues,
  createStash,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { calculate } from '../calculators/index.js';
import { layOutOneSize } from '../cutting/index.js';
import { sumValues } from '../measure/index.js';
import { createPiecesNeed } from '../needs/fabricNeed.js';
import { deleteFabric, saveFabric } from '../stash/fabricChanges.js';
import { revertCommit } from '../stash/revertCommit.js';
import { recordFabricUse, recordItemUse } from '../stash/usageChanges.js';
import { clearBoughtItems, removeItem } from './clearItems.js';
import { releaseFabric, reserveFabric, saveItem } from './itemChanges.js';
import { markItemBought, movePurchaseToStash, unmarkItemBought } from './purchaseChanges.js';

const TOLERANCE = 1e-6;
const ITEM_IDS = ['item-0', 'item-1', 'item-2', 'item-3'];

const createInches = (min, max) => fc.integer({ min: min * 8, max: max * 8 }).map(eighths => eighths / 8);
const createSize = (cutType, widthIn, lengthIn, maxQuantity) =>
  fc.record({
    cutType: fc.constant(cutType),
    widthIn,
    lengthIn,
    quantity: fc.integer({ min: 1, max: maxQuantity }),
  });

const sizeArbitrary = fc.oneof(
  createSize('fat_quarter', fc.constant(22), fc.constant(18), 6),
  createSize('charm', fc.constant(5), fc.constant(5), 42),
  createSize('precut_strip', fc.constant(42), fc.constant(2.5), 10),
  createSize('scrap', createInches(1, 30), createInches(1, 30), 3),
  createSize('yardage', fc.constantFrom(36, 40, 44, 108), createInches(4, 200), 2),
);
const quiltArbitrary = fc.record({ widthIn: createInches(20, 100), lengthIn: createInches(20, 100) });
const pieceArbitrary = fc.record({
  widthIn: createInches(2, 14),
  lengthIn: createInches(2, 14),
  count: fc.integer({ min: 1, max: 60 }),
});

const createPiecesItem = pieces => ({
  need: createPiecesNeed({ role: 'Pieces', pieces, fabricWidthIn: 40 }),
});
const createCalculatedItem = key => quiltArbitrary.map(inputs => ({ need: calculate(key, inputs).needs[0] }));
const amountItemArbitrary = createInches(1, 100).map(inches => ({
  cutType: 'yardage',
  amountYards: inches / 36,
}));
const needItemArbitrary = fc.oneof(
  fc.array(pieceArbitrary, { minLength: 1, maxLength: 2 }).map(createPiecesItem),
  createCalculatedItem('backing'),
  createCalculatedItem('binding_straight'),
);
const itemArbitrary = fc.oneof(
  needItemArbitrary,
  needItemArbitrary.map(values => ({ ...values, cutType: 'fat_quarter' })),
  amountItemArbitrary,
  fc.integer({ min: 1, max: 8 }).map(count => ({ amountYards: count / 4 })),
);

const createFabrics = sizes => sizes.map((size, index) => createFabric(`fabric-${index}`, size));

// Each operation returns the arguments of `commit`.
const OPERATIONS = {
  reserve: ({ itemId, fabricId }) => [reserveFabric, itemId, fabricId],
  release: ({ itemId, fabricId }) => [releaseFabric, itemId, fabricId],
  resizeFabric: ({ fabricId, size }) => [saveFabric, createFabric(fabricId, size)],
  deleteFabric: ({ fabricId }) => [deleteFabric, fabricId],
  cutFabric: ({ fabricId, size }) => [recordFabricUse, fabricId, [size.lengthIn]],
  cutItem: ({ itemId }) => [recordItemUse, itemId],
  changeNeed: ({ itemId, item }) => [saveItem, { ...createItemValues(itemId, item), cutType: 'yardage' }],
  deleteItem: ({ itemId }) => [removeItem, itemId],
  clearItem: ({ itemId }) => [clearBoughtItems, [itemId]],
  buy: ({ itemId }) => [markItemBought, itemId],
  unbuy: ({ itemId }) => [unmarkItemBought, itemId],
  stashPurchase: ({ itemId }) => [movePurchaseToStash, itemId, { values: { colorFamily: 'red' } }],
  undo: ({ earlierCommit }) => [revertCommit, earlierCommit],
};

function listOverReservedCopies(stash) {
  const reservedByCopy = new Map();
  for (const { fabricId, lengthsIn } of stash
    .listRecords('shoppingItems')
    .flatMap(item => item.reservations)) {
    lengthsIn.forEach((lengthIn, copyIndex) => {
      const key = `${fabricId}:${copyIndex}`;
      reservedByCopy.set(key, {
        fabricId,
        copyIndex,
        reservedIn: lengthIn + (reservedByCopy.get(key)?.reservedIn ?? 0),
      });
    });
  }
  return [...reservedByCopy.values()].filter(({ fabricId, copyIndex, reservedIn }) => {
    const fabric = stash.getFabric(fabricId);
    return !fabric || copyIndex >= fabric.quantity || reservedIn > fabric.lengthIn + TOLERANCE;
  });
}

test('no sequence of operations reserves more of a copy than exists', () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom('reserve', 'reserve', ...Object.keys(OPERATIONS)),
    itemId: fc.constantFrom(...ITEM_IDS),
    index: fc.nat(50),
    size: sizeArbitrary,
    item: needItemArbitrary,
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(sizeArbitrary, { minLength: 1, maxLength: 3 }),
      fc.tuple(...ITEM_IDS.map(() => itemArbitrary)),
      fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
      async (sizes, itemValues, steps) => {
        const items = ITEM_IDS.map((id, index) =>
          createItemValues(id, { ...itemValues[index], fabricIds: ['fabric-0'] }),
        );
        const stash = await createStash({ fabrics: createFabrics(sizes), items });
        const commits = [{ undoChanges: [] }];
        for (const step of steps) {
          const fabrics = stash.listRecords('fabrics');
          const fabricId = fabrics[step.index % fabrics.length]?.id ?? 'fabric-0';
          const earlierCommit = commits[step.index % commits.length];
          commits.push(await stash.commit(...OPERATIONS[step.name]({ ...step, fabricId, earlierCommit })));
          expect(listOverReservedCopies(stash)).toEqual([]);
        }
      },
    ),
    { numRuns: 100 },
  );
});

describe('stash plus purchase', () => {
  /** Reserves every fabric, buys the rest, and calls `assertEnough(item, cuts)` with each rectangle that the item then has. */
  function assertForAllStashes(arbitrary, assertEnough) {
    return fc.assert(
      fc.asyncProperty(fc.array(sizeArbitrary, { maxLength: 3 }), arbitrary, async (sizes, values) => {
        const fabrics = createFabrics(sizes);
        const fabricIds = fabrics.map(fabric => fabric.id);
        const stash = await createStash({
          fabrics,
          items: [createItemValues('item', { ...values, fabricIds })],
        });
        await stash.commit(markItemBought, 'item');
        const item = stash.getItem('item');
        const reservedCuts = item.reservations.flatMap(({ fabricId, lengthsIn }) =>
          lengthsIn.map(lengthIn => ({ widthIn: stash.getFabric(fabricId).widthIn, lengthIn })),
        );
        await assertEnough(
          item,
          [...reservedCuts, ...item.purchases].filter(cut => cut.lengthIn > 0),
          stash,
        );
      }),
    );
  }

  function assertYieldsPieces({ need }, cuts) {
    const [piece] = need.pieces;
    const counts = cuts.map(
      cut =>
        layOutOneSize({
          fabricWidthIn: cut.widthIn,
          fabricLengthIn: cut.lengthIn,
          pieceWidthIn: piece.widthIn,
          pieceLengthIn: piece.lengthIn,
          directional: false,
        }).count,
    );
    expect(sumValues(counts)).toBeGreaterThanOrEqual(piece.count);
  }

  test('yields every square', () =>
    assertForAllStashes(
      pieceArbitrary.map(piece => createPiecesItem([{ ...piece, lengthIn: piece.widthIn }])),
      assertYieldsPieces,
    ));

  test('yields every panel of a back', () =>
    assertForAllStashes(createCalculatedItem('backing'), assertYieldsPieces));

  test('joins to the whole binding', () =>
    assertForAllStashes(createCalculatedItem('binding_straight'), ({ need }, cuts) => {
      const [{ widthIn, lengthIn }] = need.pieces;
      const joinedLengthsIn = cuts.map(
        cut => Math.floor(cut.lengthIn / widthIn + TOLERANCE) * (cut.widthIn - widthIn),
      );
      expect(sumValues(joinedLengthsIn) + widthIn).toBeGreaterThanOrEqual(lengthIn - TOLERANCE);
    }));

  test('has the area of an amount', () =>
    assertForAllStashes(amountItemArbitrary, ({ amountYards }, cuts) => {
      const areaSqIn = sumValues(cuts.map(cut => cut.widthIn * cut.lengthIn));
      expect(areaSqIn).toBeGreaterThanOrEqual(amountYards * 36 * IMPERIAL.usableWidthIn - TOLERANCE);
    }));

  test('leaves nothing to buy', () =>
    assertForAllStashes(itemArbitrary, item => expect(item.status).not.toBe('to_buy')));

  test('leaves nothing to buy once the purchase is in the stash', () =>
    assertForAllStashes(itemArbitrary, async (item, _, stash) => {
      await stash.commit(movePurchaseToStash, item.id, { values: { colorFamily: 'red' } });
      expect(stash.getItem(item.id).status).not.toBe('to_buy');
    }));
});
