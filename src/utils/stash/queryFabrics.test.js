import { createFabric, createYardage } from '../../../test/support/stashFixtures.js';
import { createFabricFilter, listDesignerLines, sortFabrics } from './queryFabrics.js';

const FABRICS = [
  createFabric('dot', {
    name: 'blue Dot',
    designerLine: 'Harbor Basics',
    projectIds: ['stars'],
    createdAt: '2026-01-01T00:00:00Z',
  }),
  createYardage('ecru', 72, {
    name: 'Écru',
    colorFamily: 'white',
    value: 'light',
    notes: 'Top shelf',
    createdAt: '2026-03-01T00:00:00Z',
  }),
  createFabric('slate', {
    name: 'Slate (50%)',
    colorFamily: 'gray',
    value: 'dark',
    quantity: 2,
    designerLine: 'harbor basics',
    createdAt: '2026-02-01T00:00:00Z',
  }),
];
const RESERVATIONS = new Map([['slate', [{ item: { projectId: 'stars' } }]]]);
const listIds = fabrics => fabrics.map(fabric => fabric.id);

test.each([
  [{ query: ' ECRU ' }, ['ecru']],
  [{ query: 'harbor, dot' }, ['dot']],
  [{ query: 'dark grey' }, ['slate']],
  [{ query: 'shelf' }, ['ecru']],
  [{ query: '(50%' }, ['slate']],
  [{ colorFamily: 'blue' }, ['dot']],
  [{ cutType: 'fat_quarter', value: 'dark' }, ['slate']],
  [{ designerLine: 'Harbor Basics' }, ['dot', 'slate']],
  [{ projectId: 'stars' }, ['dot', 'slate']],
])('the filter %j finds %j', (filters, expectedIds) => {
  expect(listIds(FABRICS.filter(createFabricFilter(filters, RESERVATIONS)))).toEqual(expectedIds);
});

test('a search for "grey" finds the fabric after each keystroke', () => {
  const fabric = createFabric('mist', { name: 'Grey Mist' });
  expect(['gr', 'gre', 'grey'].map(query => createFabricFilter({ query })(fabric))).toEqual([
    true,
    true,
    true,
  ]);
});

test.each([
  ['newest', ['ecru', 'slate', 'dot']],
  ['name', ['dot', 'ecru', 'slate']],
  ['color', ['dot', 'slate', 'ecru']],
  ['amount', ['ecru', 'slate', 'dot']],
  ['lightness', ['ecru', 'dot', 'slate']],
])('the order "%s" is %j', (order, expectedIds) => {
  expect(listIds(sortFabrics(FABRICS, order))).toEqual(expectedIds);
});

test('a value that the user corrected outranks the lightness of the photo', () => {
  const underexposed = createFabric('underexposed', { averageColor: '#303030', value: 'light' });
  expect(listIds(sortFabrics([FABRICS[0], underexposed], 'lightness'))).toEqual(['underexposed', 'dot']);
});

test('a designer line is listed once, in its latest spelling', () => {
  expect(listDesignerLines(FABRICS)).toEqual(['harbor basics']);
});
