import { createDesign, createQuilt, ON_POINT_EDIT } from '../../../test/support/planFixtures.js';
import { IMPERIAL } from '../../../test/support/stashFixtures.js';
import { PIECED_BLOCKS } from '../../constants/blocks.js';
import { SOLIDS } from '../../constants/quiltPlan.js';
import { runToCompletion } from '../async/slices.js';
import { countPieces } from '../piecing/index.js';
import { listCutRequests } from './cutRequests.js';
import { listQuiltPatches } from './quiltPatches.js';

const ALL_FABRIC_KEYS = Object.values(SOLIDS).map(solid => solid.color);

function getOneWayRequest(solid, edit) {
  const design = createDesign({ ...edit, oneWayFabricKeys: [solid.color] });
  return listCutRequests(design, IMPERIAL).find(request => request.fabricKey === solid.color);
}

test('only the marked fabric is directional', () => {
  const requests = listCutRequests(createDesign({ oneWayFabricKeys: [SOLIDS.cream.color] }), IMPERIAL);
  expect(requests.filter(request => request.directional)).toMatchObject([{ fabricKey: SOLIDS.cream.color }]);
});

test('the rails of turned blocks are cut the other way from those of upright blocks', () => {
  const edit = { blockKey: 'rail_fence', arrangement: 'woven', across: 3, down: 3 };
  expect(getOneWayRequest(SOLIDS.indigo, edit).pieces).toMatchObject([
    { widthIn: 4.5, lengthIn: 12.5, count: 4 },
    { widthIn: 12.5, lengthIn: 4.5, count: 5 },
  ]);
});

test.each([
  [{ sashingIn: 2 }, 16, 15],
  [ON_POINT_EDIT, 32, 32],
])('the sashing of %j is %d vertical and %d horizontal strips', (edit, verticalCount, horizontalCount) => {
  expect(getOneWayRequest(SOLIDS.sage, edit).pieces).toMatchObject([
    { widthIn: 2.5, lengthIn: 12.5, count: verticalCount },
    { widthIn: 12.5, lengthIn: 2.5, count: horizontalCount },
  ]);
});

test('long sashing stays joined from crosswise strips', () => {
  expect(getOneWayRequest(SOLIDS.sage, { sashingIn: 2, hasCornerstones: false }).pieces).toMatchObject([
    { widthIn: 2.5, lengthIn: 12.5, count: 16 },
    { widthIn: 2.5, lengthIn: 44.5, count: 5, joinable: true },
  ]);
});

test('side borders are cut whole along the selvage', () => {
  const [sideBorder] = getOneWayRequest(SOLIDS.teal, {
    borderWidthsIn: [4],
    fabrics: { border1: [SOLIDS.teal] },
  }).pieces;
  expect(sideBorder).toEqual({ widthIn: 4.5, lengthIn: 48.5, count: 2, label: 'side border' });
});

test.each(Object.keys(PIECED_BLOCKS))(
  '%s cuts as many horizontal rectangles as its picture shows',
  blockKey => {
    const quilt = createQuilt({
      blockKey,
      arrangement: 'woven',
      across: 3,
      down: 3,
      oneWayFabricKeys: ALL_FABRIC_KEYS,
      fabrics: { binding: [SOLIDS.black] },
    });
    const getExtent = values => Math.max(...values) - Math.min(...values);
    const isHorizontalRectangle = ({ points }) =>
      points.length === 4 && getExtent(points.map(([x]) => x)) > getExtent(points.map(([, y]) => y)) + 0.01;
    const horizontalPatches = runToCompletion(listQuiltPatches(quilt, IMPERIAL))
      .patches.filter(patch => patch.fabricKey !== SOLIDS.black.color)
      .filter(isHorizontalRectangle);

    const pieces = listCutRequests(quilt.design, IMPERIAL).flatMap(request => request.pieces);
    expect(countPieces(pieces.filter(piece => piece.widthIn > piece.lengthIn))).toBe(
      horizontalPatches.length,
    );
  },
);
