import {
  BABY_BACK_NEED,
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
  createYardage,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { runToCompletion } from '../async/slices.js';
import { createPiecesNeed } from '../needs/fabricNeed.js';
import { describeMatch } from './describeMatch.js';
import { findStashMatches } from './stashMatches.js';
import { groupReservationsByFabric } from './supply.js';

async function findMatches(itemValues, fabrics, otherItems = []) {
  const stash = await createStash({ fabrics, items: [...otherItems, createItemValues('item', itemValues)] });
  const item = stash.getItem('item');
  const reservationsByFabric = groupReservationsByFabric(stash.listRecords('shoppingItems'));
  const { complete, partial } = runToCompletion(
    findStashMatches({ item, fabrics, reservationsByFabric, settings: IMPERIAL }),
  );
  return {
    completeIds: complete.map(match => match.fabric.id),
    completeTexts: complete.map(match => describeMatch(item, match, IMPERIAL)),
    partialTexts: partial.map(match => describeMatch(item, match, IMPERIAL)),
  };
}

const COLORED_FABRICS = ['red', 'teal', 'blue'].map(colorFamily =>
  createFabric(colorFamily, { colorFamily }),
);

test('the same color ranks first, and a neighboring color next', async () => {
  expect((await findMatches({ colorFamily: 'blue' }, COLORED_FABRICS)).completeIds).toEqual([
    'blue',
    'teal',
    'red',
  ]);
});

test('a color in the description counts when none is chosen', async () => {
  expect(
    (await findMatches({ description: 'Something TEAL, small print' }, COLORED_FABRICS)).completeIds[0],
  ).toBe('teal');
});

test('the smallest fabric that covers the item ranks first', async () => {
  const { completeIds } = await findMatches({}, [createYardage('long', 108), createYardage('short', 18)]);
  expect(completeIds).toEqual(['short', 'long']);
});

test('a fabric that another item reserves is not suggested', async () => {
  const otherItem = createItemValues('other', { fabricIds: ['dot'] });
  expect(await findMatches({}, [createFabric('spot'), createFabric('dot')], [otherItem])).toMatchObject({
    completeIds: ['spot'],
    partialTexts: [],
  });
});

test('a fabric with the area but not the shape says so', async () => {
  const { partialTexts } = await findMatches({ need: createSquaresNeed(54) }, [
    createFabric('dot', { quantity: 4 }),
  ]);
  expect(partialTexts).toEqual(['Has the area for 54 squares, but yields 48. Buy ¼ yd for the rest.']);
});

test('a length that is short of a back counts its panels', async () => {
  const { partialTexts } = await findMatches({ need: BABY_BACK_NEED }, [createYardage('stripe', 54)]);
  expect(partialTexts).toEqual(['Yields 1 of the 2 panels. Buy 1⅜ yd for the rest.']);
});

test('a fabric that leaves the same amount to buy is not suggested', async () => {
  const charm = createFabric('charm', { cutType: 'charm', widthIn: 5, lengthIn: 5 });
  expect((await findMatches({ need: createSquaresNeed(8) }, [charm])).partialTexts).toEqual([]);
});

test.each([
  [24, 'Covers it with 2 fat quarters.'],
  [28, 'Covers it with 2 fat quarters and what is spare on 1 reserved one.'],
])('%i squares from three fat quarters, one partly reserved: %s', async (count, expected) => {
  const otherItem = createItemValues('other', { need: createSquaresNeed(8), fabricIds: ['dot'] });
  const fabrics = [createFabric('dot', { quantity: 3 })];
  const { completeTexts } = await findMatches({ need: createSquaresNeed(count) }, fabrics, [otherItem]);
  expect(completeTexts).toEqual([expected]);
});

test('for pieces in several sizes, only the fabric that reduces the purchase is suggested', async () => {
  const pieces = [
    { widthIn: 5, lengthIn: 5, count: 24 },
    { widthIn: 10, lengthIn: 10, count: 8 },
  ];
  const need = createPiecesNeed({ role: 'Pieces', pieces, fabricWidthIn: 40 });
  const fabrics = [
    createFabric('charm', { cutType: 'charm', widthIn: 5, lengthIn: 5 }),
    createYardage('stripe', 20),
  ];
  expect((await findMatches({ need }, fabrics)).partialTexts).toEqual([expect.stringContaining('Buy ½ yd')]);
});

test('the leftovers of a reserved fabric are labeled, and rank after a free fabric of the same color', async () => {
  const otherItem = createItemValues('other', { need: createSquaresNeed(8), fabricIds: ['reserved'] });
  const fabrics = [createYardage('reserved', 25), createYardage('free', 10)];
  const { partialTexts } = await findMatches({ need: createSquaresNeed(54) }, fabrics, [otherItem]);
  expect(partialTexts).toEqual([
    'Yields 16 of the 54 squares. Buy ¾ yd for the rest.',
    'Uses only what is spare. Yields 32 of the 54 squares. Buy ½ yd for the rest.',
  ]);
});
