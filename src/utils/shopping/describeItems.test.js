import { BABY_STARS } from '../../../test/support/createTestStore.js';
import {
  BABY_BACK_NEED,
  BINDING_NEED,
  createItemValues,
  createSquaresNeed,
  createStash,
  CRIB_BATTING_NEED,
  IMPERIAL,
  METRIC,
} from '../../../test/support/stashFixtures.js';
import { calculate } from '../calculators/index.js';
import { createProject } from '../projects/projectChanges.js';
import {
  describeEarlierPurchases,
  formatItemAmount,
  formatListText,
  listItemDetails,
  listTotals,
} from './describeItems.js';
import { createItem } from './itemChanges.js';
import { markItemBought } from './purchaseChanges.js';

const createOpenItem = values => createItem(createItemValues('item', values));

test.each([
  ['yards', { need: BABY_BACK_NEED }, IMPERIAL, '2⅝ yd'],
  ['meters, rounded once', { need: BABY_BACK_NEED }, METRIC, '2.4 m'],
  ['a count of precuts', { amountYards: 0.75 }, METRIC, '3 fat quarters'],
  [
    'the precuts that yield its pieces',
    { need: createSquaresNeed(100), cutType: 'fat_quarter' },
    IMPERIAL,
    '9 fat quarters',
  ],
  [
    'yardage when a piece does not fit its precut',
    { need: BABY_BACK_NEED, cutType: 'fat_quarter' },
    IMPERIAL,
    '2⅝ yd',
  ],
  ['the bare need when it is covered', { need: BABY_BACK_NEED, status: 'covered' }, METRIC, '2.3 m'],
  ['the name of a batting pack', { need: CRIB_BATTING_NEED }, IMPERIAL, 'Crib pack'],
])('an amount reads as %s', (_, values, measure, expected) => {
  expect(formatItemAmount(createOpenItem(values), measure)).toBe(expected);
});

test('a wide-back states its width', () => {
  const [need] = calculate('backing', { widthIn: 60, lengthIn: 80, type: 'wide' }).needs;
  expect(listItemDetails(createOpenItem({ need }), IMPERIAL)).toEqual(['108 in wide']);
});

test('a batting pack states its size', () => {
  expect(listItemDetails(createOpenItem({ need: CRIB_BATTING_NEED }), IMPERIAL)).toEqual(['45 × 60 in pack']);
});

test('an outgrown batting pack is said not to fit', () => {
  const item = createOpenItem({
    need: CRIB_BATTING_NEED,
    purchases: [{ cutType: 'yardage', pack: 'Craft' }],
  });
  expect(describeEarlierPurchases(item, IMPERIAL)).toBe('The batting you bought (Craft) won’t fit now');
});

test('a notion is not part of the fabric total', () => {
  const items = [{ need: BABY_BACK_NEED }, { amountYards: null, notionCount: 1 }].map(createOpenItem);
  expect(listTotals(items, IMPERIAL)).toEqual(['2⅝ yd', '1 notion']);
});

test('the total adds rounded lengths, and counts precuts and batting apart', () => {
  const items = [{ need: BABY_BACK_NEED }, { need: BINDING_NEED }, {}, { need: CRIB_BATTING_NEED }].map(
    createOpenItem,
  );
  expect(listTotals(items, IMPERIAL)).toEqual(['3¼ yd', '1 fat quarter', '1 batting']);
});

test('the shared text has each group with its project labels and total', async () => {
  const stash = await createStash({
    items: [
      createItemValues('Backing', { need: BABY_BACK_NEED, projectId: BABY_STARS.id }),
      createItemValues('Dots', { colorFamily: 'blue' }),
    ],
  });
  await stash.commit(createProject, BABY_STARS);
  await stash.commit(markItemBought, 'Dots');
  expect(formatListText(stash, stash.listRecords('shoppingItems'), IMPERIAL).split('\n')).toEqual([
    'To buy',
    '• 2⅝ yd: Backing (for Baby Stars)',
    'Total: 2⅝ yd',
    '',
    'Bought',
    '• 1 fat quarter: Dots (¼ yd, Blue)',
    'Total: 1 fat quarter',
  ]);
});

test('a length that was bought in meters is shown in whole eighths of a yard', () => {
  const purchases = [{ cutType: 'yardage', widthIn: 40, lengthIn: 820 / 2.54, quantity: 1, pack: null }];
  expect(formatItemAmount(createOpenItem({ status: 'bought', purchases }), IMPERIAL)).toBe('8⅞ yd');
});
