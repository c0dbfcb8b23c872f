import { createQuilt } from '../../../test/support/planFixtures.js';
import { SOLIDS } from '../../constants/quiltPlan.js';
import { listBlendingPairs } from './blendingPairs.js';

const { cream, white, indigo, forest, gold, madder, sky, aqua } = SOLIDS;

const listPairNames = edit =>
  listBlendingPairs(createQuilt(edit)).map(pair => pair.map(fabric => fabric.name));

test('nothing blends in the starter design', () => {
  expect(listPairNames()).toEqual([]);
});

test('finds two darks that share a seam inside a block', () => {
  expect(listPairNames({ fabrics: { accent: [forest] } })).toEqual([['Indigo', 'Forest']]);
});

test('ignores fabrics that meet only at a point', () => {
  expect(listPairNames({ fabrics: { accent: [white] } })).toEqual([]);
});

test('finds fabrics that touch only across two blocks', () => {
  const edit = { blockKey: 'rail_fence', across: 1, fabrics: { background: [forest], accent: [gold] } };
  expect(listPairNames({ ...edit, down: 1 })).toEqual([]);
  expect(listPairNames({ ...edit, down: 2 })).toEqual([['Indigo', 'Forest']]);
});

test('ignores fabrics that are mixed in one part', () => {
  expect(listPairNames({ fabrics: { background: [cream, white] } })).toEqual([]);
});

test('a border touches the blocks unless sashing runs around them', () => {
  const edit = { borderWidthsIn: [2], fabrics: { border1: [white] } };
  expect(listPairNames(edit)).toEqual([['Cream', 'White']]);
  expect(listPairNames({ ...edit, sashingIn: 2 })).toEqual([]);
});

test('on point, a border touches halved cornerstones but not whole ones', () => {
  const fabrics = { cornerstone: [forest], border1: [indigo] };
  const edit = { setting: 'on_point', sashingIn: 2, borderWidthsIn: [2], fabrics };
  expect(listPairNames({ ...edit, edgeCornerstones: 'whole' })).toEqual([]);
  expect(listPairNames({ ...edit, edgeCornerstones: 'halved' })).toEqual([['Indigo', 'Forest']]);
});

test('on point, the edge triangles touch whole cornerstones but not halved ones', () => {
  const edit = {
    setting: 'on_point',
    sashingIn: 2,
    fabrics: { setting: [sky], cornerstone: [aqua], sashing: [madder] },
  };
  expect(listPairNames({ ...edit, edgeCornerstones: 'whole' })).toEqual([['Sky', 'Aqua']]);
  expect(listPairNames({ ...edit, edgeCornerstones: 'halved' })).toEqual([]);
});
