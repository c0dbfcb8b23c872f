import {
  BABY_BACK_NEED,
  BINDING_NEED,
  createFabric,
  createItemValues,
  createSquaresNeed,
  createStash,
  createYardage,
  CRIB_BATTING_NEED,
  IMPERIAL,
} from '../../../test/support/stashFixtures.js';
import { createPiecesNeed } from '../needs/fabricNeed.js';
import { deleteFabric, saveFabric } from '../stash/fabricChanges.js';
import { buildCoverageChanges, createRequest } from './coverage.js';
import { formatItemAmount } from './describeItems.js';
import { releaseFabric, reserveFabric } from './itemChanges.js';

/** A stash whose one item, "item", has reserved all of `fabrics`. */
function createCoveredStash(itemValues, ...fabrics) {
  const fabricIds = fabrics.map(fabric => fabric.id);
  return createStash({ fabrics, items: [createItemValues('item', { ...itemValues, fabricIds })] });
}

const coverItem = async (...args) => (await createCoveredStash(...args)).getItem('item');

describe('an item with only an amount', () => {
  test('is covered by a fabric of at least its area', async () => {
    const item = await coverItem({ cutType: 'yardage', amountYards: 0.25 }, createFabric('dot'));
    expect(item).toMatchObject({ status: 'covered', coveredByStashId: 'dot' });
  });

  test('takes whole fat quarters when it is for fat quarters', async () => {
    const item = await coverItem({ amountYards: 0.5 }, createFabric('dot', { quantity: 3 }));
    expect(item.reservations).toEqual([{ fabricId: 'dot', lengthsIn: [18, 18], priorLengthsIn: [] }]);
  });

  test('lists only the fat quarters that are missing', async () => {
    const item = await coverItem({ amountYards: 3 }, createFabric('dot', { quantity: 11 }));
    expect(formatItemAmount(item, IMPERIAL)).toBe('1 fat quarter');
  });

  test('cannot take a fat quarter that another item reserves', async () => {
    const items = ['first', 'second'].map(id => createItemValues(id, { fabricIds: ['dot'] }));
    const stash = await createStash({ fabrics: [createFabric('dot')], items });
    expect(stash.getItem('second')).toMatchObject({ status: 'to_buy', reservations: [] });
  });
});

describe('an item with pieces', () => {
  test('gets 48 of 54 squares from four fat quarters', async () => {
    const item = await coverItem({ need: createSquaresNeed(54) }, createFabric('dot', { quantity: 4 }));
    expect(item.shortfall.need).toMatchObject({ lengthIn: 4.875, pieces: [{ count: 6 }] });
  });

  test('is covered by two fabrics together', async () => {
    const item = await coverItem(
      { need: createSquaresNeed(54) },
      createFabric('dot', { quantity: 4 }),
      createFabric('spot'),
    );
    expect(item).toMatchObject({
      status: 'covered',
      reservations: [{ fabricId: 'dot' }, { fabricId: 'spot' }],
    });
  });

  test('is matched without the squaring allowance', async () => {
    expect((await coverItem({ need: BINDING_NEED }, createYardage('stripe', 20))).status).toBe('covered');
  });

  test('does not count the selvages of a 44 in bolt', async () => {
    const item = await coverItem({ need: createSquaresNeed(9) }, createYardage('stripe', 5, { widthIn: 44 }));
    expect(item.shortfall.need.pieces).toMatchObject([{ count: 1 }]);
  });

  test('needs one more binding strip when the stash yields seven of eight', async () => {
    const item = await coverItem({ need: BINDING_NEED }, createYardage('stripe', 18));
    expect(item.shortfall.need.lengthIn).toBe(2.5);
  });
});

describe('a fat cut loses its selvage and a straightened edge', () => {
  const createNeed = (sideIn, count) =>
    createPiecesNeed({
      role: 'Squares',
      pieces: [{ widthIn: sideIn, lengthIn: sideIn, count }],
      fabricWidthIn: 40,
    });

  test.each([
    ['the length of a fat quarter', {}, 6, 6],
    ['the width of a fat quarter', {}, 7.25, 4],
    ['the length of a fat eighth', { cutType: 'fat_eighth', lengthIn: 9 }, 4.5, 4],
  ])('from %s in the stash', async (_, size, sideIn, expectedCount) => {
    const item = await coverItem({ need: createNeed(sideIn, 20) }, createFabric('dot', size));
    expect(item.shortfall.need.pieces).toMatchObject([{ count: 20 - expectedCount }]);
  });

  test('when it is counted to buy', async () => {
    const item = await coverItem({ need: createNeed(6, 18), cutType: 'fat_quarter' });
    expect(formatItemAmount(item, IMPERIAL)).toBe('3 fat quarters');
  });

  test('and yields nothing when it is narrower than the selvage', async () => {
    const item = await coverItem({ need: createNeed(2, 1) }, createFabric('dot', { widthIn: 0.5 }));
    expect(item.reservations).toEqual([]);
  });
});

describe('a back', () => {
  test('is not covered by fat quarters of any area', async () => {
    expect(
      (await coverItem({ need: BABY_BACK_NEED }, createFabric('dot', { quantity: 50 }))).reservations,
    ).toEqual([]);
  });

  test('is covered by one separate length for each panel', async () => {
    expect(
      (await coverItem({ need: BABY_BACK_NEED }, createYardage('stripe', 45, { quantity: 2 }))).status,
    ).toBe('covered');
  });

  test('lists the panel that does not fit, with one squaring allowance', async () => {
    const item = await coverItem({ need: BABY_BACK_NEED }, createYardage('stripe', 87));
    expect(item.shortfall.amountYards).toBeCloseTo(46 / 36);
  });
});

test('batting is never covered by fabric', async () => {
  const item = await coverItem({ need: CRIB_BATTING_NEED }, createYardage('wide', 200, { widthIn: 108 }));
  expect(item).toMatchObject({ status: 'to_buy', reservations: [] });
});

test('reserving the same fabric twice counts it once', async () => {
  const stash = await createCoveredStash({ amountYards: 0.5 }, createFabric('dot'));
  await stash.commit(reserveFabric, 'item', 'dot');
  expect(stash.getItem('item')).toMatchObject({ status: 'to_buy', reservations: [{ lengthsIn: [18] }] });
});

test.each([
  ['deleting the fabric', deleteFabric, ['dot']],
  ['releasing the fabric', releaseFabric, ['item', 'dot']],
])('%s returns its item to the list', async (_, buildChanges, args) => {
  const stash = await createCoveredStash({}, createFabric('dot'));
  await stash.commit(buildChanges, ...args);
  expect(stash.getItem('item')).toMatchObject({ status: 'to_buy', coveredByStashId: null, shortfall: null });
});

test('enlarging a fabric completes the item that it partly covered', async () => {
  const stash = await createCoveredStash(
    { need: createSquaresNeed(54) },
    createFabric('dot', { quantity: 4 }),
  );
  await stash.commit(saveFabric, createFabric('dot', { quantity: 5 }));
  expect(stash.getItem('item').status).toBe('covered');
});

test('shrinking a fabric leaves it with the first of its items', async () => {
  const items = ['first', 'second'].map(id => createItemValues(id, { fabricIds: ['dot'] }));
  const stash = await createStash({ fabrics: [createFabric('dot', { quantity: 2 })], items });
  await stash.commit(saveFabric, createFabric('dot'));
  expect(items.map(({ id }) => stash.getItem(id).status)).toEqual(['covered', 'to_buy']);
});

test('renaming a fabric writes only that fabric', async () => {
  const stash = await createCoveredStash({}, createFabric('dot'));
  const { changes } = await stash.commit(saveFabric, createFabric('dot', { name: 'Navy Dot' }));
  expect(changes).toHaveLength(1);
});

describe('items that are resolved in one write', () => {
  const createYardItem = (id, values) =>
    createItemValues(id, { cutType: 'yardage', amountYards: 1, ...values });

  test('keep their shares of a fabric, whichever is resolved first', async () => {
    const stash = await createStash({
      fabrics: [createYardage('teal', 45)],
      items: [
        createYardItem('top', { fabricIds: ['teal'] }),
        createYardItem('binding', { fabricIds: ['teal'] }),
      ],
    });
    const requests = ['binding', 'top'].map(id => createRequest(stash.getItem(id)));
    await stash.commit(buildCoverageChanges, { requests });
    expect(stash.getItem('top').reservations).toEqual([
      { fabricId: 'teal', lengthsIn: [36], priorLengthsIn: [] },
    ]);
    expect(stash.getItem('binding').reservations).toEqual([
      { fabricId: 'teal', lengthsIn: [9], priorLengthsIn: [36] },
    ]);
  });

  test('can swap fabrics when they have the same source', async () => {
    const createPlanItem = (role, fabricId) =>
      createYardItem(role, { source: { type: 'quiltPlan', id: 'plan', role }, fabricIds: [fabricId] });
    const stash = await createStash({
      fabrics: [createYardage('teal', 36), createYardage('cream', 36)],
      items: [createPlanItem('stars', 'teal'), createPlanItem('background', 'cream')],
    });
    const requests = [
      { item: stash.getItem('stars'), fabricIds: ['cream'] },
      { item: stash.getItem('background'), fabricIds: ['teal'] },
    ];
    await stash.commit(buildCoverageChanges, { requests });
    expect(stash.getItem('stars')).toMatchObject({ status: 'covered', coveredByStashId: 'cream' });
    expect(stash.getItem('background')).toMatchObject({ status: 'covered', coveredByStashId: 'teal' });
  });
});

test('a shortfall is as long as its own cutting plan, even where fewer pieces plan longer', async () => {
  const size = { widthIn: 4.5, lengthIn: 6 };
  const createNeed = count =>
    createPiecesNeed({ role: 'Bricks', pieces: [{ ...size, count }], fabricWidthIn: 40 });
  const item = await coverItem(
    { need: createNeed(60) },
    createFabric('scrap', { cutType: 'scrap', ...size }),
  );
  expect(item.shortfall.need.lengthIn).toBe(createNeed(59).lengthIn);
});
