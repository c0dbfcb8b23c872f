import { clampValue } from '../measure/index.js';
import {
  getCornerTriangleCuts,
  getEdgeSashingIn,
  getSettingTriangleCuts,
  getStraightSetSize,
} from '../piecing/index.js';
import { listBlockPatches } from './blockGeometry.js';
import { getPartFabricKey, listFrameParts } from './planFabrics.js';
import { createPartTile, getCellBox, listTrackOffsets } from './quiltGrid.js';
import { getBlockSet, isOnPoint } from './quiltSize.js';

// A patch is `{ fabricKey, points }`, a convex polygon. A box is `{ x, y, width, height }`.

/** The binding is drawn as a frame of this width around the top. */
const BINDING_WIDTH_IN = 0.5;

export function transformPatches(patches, transformPoint) {
  return patches.map(patch => ({ fabricKey: patch.fabricKey, points: patch.points.map(transformPoint) }));
}

export function listTilePatches({ blockKey, turn, fabricKeys }, box) {
  return listBlockPatches(blockKey, turn).map(({ part, points }) => ({
    fabricKey: fabricKeys[part],
    points: points.map(point => [box.x + point[0] * box.width, box.y + point[1] * box.height]),
  }));
}

/** The borders and the binding, innermost first, each `{ part, width }` in inches. */
export function listFrames(design) {
  return listFrameParts(design).map((part, index) => ({
    part,
    width: design.borderWidthsIn[index] ?? BINDING_WIDTH_IN,
  }));
}

/** The size inside the borders. On point it is unrounded, so that the drawn patches meet exactly. */
export function getCenterSize(design) {
  const set = getBlockSet(design);
  if (!isOnPoint(design)) {
    const { widthIn, lengthIn } = getStraightSetSize(set);
    return { width: widthIn, height: lengthIn };
  }
  const getSpan = count => (count * (set.blockIn + set.sashingIn) + getEdgeSashingIn(set)) * Math.SQRT2;
  return { width: getSpan(set.across), height: getSpan(set.down) };
}

/**
 * Surrounds `centerSize` with `frames`, sides first. Returns the outer `{ width, height }`, the `center` box, and
 * `strips`, each a box with a `part`.
 */
export function layOutFrames(centerSize, frames) {
  const inset = frames.reduce((sum, frame) => sum + frame.width, 0);
  const center = { x: inset, y: inset, ...centerSize };
  let box = center;
  const strips = frames.flatMap(({ part, width }) => {
    const inner = box;
    box = {
      x: inner.x - width,
      y: inner.y - width,
      width: inner.width + 2 * width,
      height: inner.height + 2 * width,
    };
    return [
      { ...inner, part, width, x: box.x },
      { ...inner, part, width, x: inner.x + inner.width },
      { ...box, part, height: width },
      { ...box, part, height: width, y: inner.y + inner.height },
    ];
  });
  return { width: box.width, height: box.height, center, strips };
}

/** The result of layOutFrames for the whole quilt, in inches. */
export const layOutQuilt = design => layOutFrames(getCenterSize(design), listFrames(design));

function listEdgeTriangles(design, { width, height }, measure) {
  const set = getBlockSet(design);
  const depth = getSettingTriangleCuts(set, 0, measure).shortSideIn / Math.SQRT2;
  const leg = getCornerTriangleCuts(set, 0, measure).longSideIn / Math.SQRT2;
  const pitch = (set.blockIn + set.sashingIn) * Math.SQRT2;
  const listApexes = (count, span) =>
    Array.from({ length: count - 1 }, (_, index) => span / 2 + (index + 1 - count / 2) * pitch);
  const createTriangle = (...points) => ({ fabricKey: getPartFabricKey(design, 'setting'), points });

  const topAndLeft = [
    createTriangle([0, 0], [leg, 0], [0, leg]),
    createTriangle([width - leg, 0], [width, 0], [width, leg]),
    ...listApexes(set.across, width).map(x => createTriangle([x - depth, 0], [x + depth, 0], [x, depth])),
    ...listApexes(set.down, height).map(y => createTriangle([0, y - depth], [depth, y], [0, y + depth])),
  ];
  return [...topAndLeft, ...transformPatches(topAndLeft, ([x, y]) => [width - x, height - y])];
}

/** Returns `listCellPatches(tile, gridRow, gridColumn)`, which positions a tile's patches on the quilt. */
function createCellPlacer({ design, grid }) {
  const { center } = layOutQuilt(design);
  const xOffsets = listTrackOffsets(grid.columns, design);
  const yOffsets = listTrackOffsets(grid.rows, design);
  const gridSize = xOffsets[xOffsets.length - 1];
  const placeStraight = point => [center.x + point[0], center.y + point[1]];
  // Clamping moves the outer tip of a halved cornerstone onto the edge, which leaves its triangle.
  const placeOnPoint = point => [
    center.x + clampValue(center.width / 2 + (point[0] - point[1]) / Math.SQRT2, 0, center.width),
    center.y +
      clampValue(center.height / 2 + (point[0] + point[1] - gridSize) / Math.SQRT2, 0, center.height),
  ];
  return function listCellPatches(tile, gridRow, gridColumn) {
    const patches = listTilePatches(tile, getCellBox({ xOffsets, yOffsets }, gridRow, gridColumn));
    return transformPatches(patches, isOnPoint(design) ? placeOnPoint : placeStraight);
  };
}

/** The corners of each block on the quilt, in inches. */
export function listBlockOutlines(quilt) {
  const listCellPatches = createCellPlacer(quilt);
  const plainTile = createPartTile(quilt.design, 'plain');
  return quilt.grid.blocks.map(
    block => listCellPatches(plainTile, block.gridRow, block.gridColumn)[0].points,
  );
}

/** A sliced task that returns every finished patch of the bound quilt: `{ width, height, patches }`, in inches. */
export function* listQuiltPatches(quilt, measure) {
  const { design, grid } = quilt;
  const { width, height, center, strips } = layOutQuilt(design);
  const patches = strips.flatMap(strip => listTilePatches(createPartTile(design, strip.part), strip));
  if (isOnPoint(design)) {
    const triangles = listEdgeTriangles(design, center, measure);
    patches.push(...transformPatches(triangles, ([x, y]) => [center.x + x, center.y + y]));
  }
  const listCellPatches = createCellPlacer(quilt);
  for (const [row, tiles] of grid.tiles.entries()) {
    tiles.forEach((tile, column) => {
      if (tile.part !== 'setting') patches.push(...listCellPatches(tile, row, column));
    });
    yield;
  }
  return { width, height, patches };
}
