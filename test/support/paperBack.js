// Sews a quilt back on paper by following its printed steps. It shares no geometry with the planner.
// A point is [across, along] the fabric. A piece is a polygon on the bolt plus the offset it has been moved by.
import { parseLength } from '../../src/utils/measure/index.js';

const addPoints = ([x, y], [otherX, otherY]) => [x + otherX, y + otherY];

const createRectangle = (x, y, width, height) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

function getArea(polygon) {
  const doubleArea = polygon.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubleArea) / 2;
}

/** Keeps the part of `polygon` where `getDistance(point)` is not negative. */
function clipToHalfPlane(polygon, getDistance) {
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const [distance, nextDistance] = [getDistance(point), getDistance(next)];
    const ratio = distance / (distance - nextDistance);
    const crossing = point.map((value, axis) => value + (next[axis] - value) * ratio);
    return [...(distance >= 0 ? [point] : []), ...(distance * nextDistance < 0 ? [crossing] : [])];
  });
}

function clipToSize(polygon, [width, height]) {
  return [([x]) => x, ([x]) => width - x, ([, y]) => y, ([, y]) => height - y].reduce(
    clipToHalfPlane,
    polygon,
  );
}

function parseSteps(steps) {
  const text = steps.map(step => `${step.text} ${step.result}`).join('\n');
  const readLength = pattern => (pattern.test(text) ? parseLength(pattern.exec(text)[1]).inches : null);
  const [widthIn, lengthIn] = /(\S+) × (\S+) in$/
    .exec(text)
    .slice(1)
    .map(size => parseLength(size).inches);
  return {
    widthIn,
    lengthIn,
    isSideways: text.includes('across the quilt'),
    fabricWidthIn: readLength(/selvages.* (\S+ in)/),
    cutCount: Number(/(\d+) lengths? of/.exec(text)[1]),
    cutLengthIn: readLength(/\d lengths? of (\S+ in)/),
    pitchIn: readLength(/every (\S+ in)/),
    sewingLineSpacingIn: readLength(/(\S+ in) apart/),
    seamIn: readLength(/(\S+ in) seams?, pressed open/) ?? 0,
    shortLengthIn: readLength(/shorter length (\S+ in)/),
    stripCount: Number(/(\d) equal strips/.exec(text)?.[1] ?? 0),
    slideIn: readLength(/sticks out.* (\S+ in)/),
    trimsOneSide: text.includes('Trim only the wide panel'),
  };
}

/** Cuts the bolt into columns, each `{ widthIn, cuts }`, whose cuts are then joined end to end. */
function cutColumns({ fabricWidthIn, cutCount, cutLengthIn, pitchIn, shortLengthIn, stripCount }) {
  const panels = Array.from({ length: cutCount }, (_, index) => ({
    widthIn: fabricWidthIn,
    cuts: [{ x: 0, y: index * Math.max(pitchIn ?? 0, cutLengthIn), lengthIn: cutLengthIn }],
  }));
  if (stripCount === 0) return panels;
  const widthIn = fabricWidthIn / stripCount;
  const cuts = Array.from({ length: stripCount }, (_, index) => ({
    x: index * widthIn,
    y: cutCount * cutLengthIn,
    lengthIn: shortLengthIn,
  }));
  return [panels[0], { widthIn, cuts }, ...panels.slice(1)];
}

/** Each piece's polygon leaves out its seam allowances. */
function sewColumns(instructions) {
  const { seamIn, sewingLineSpacingIn, fabricWidthIn, cutLengthIn } = instructions;
  const sideAllowanceIn = Math.max(
    seamIn,
    sewingLineSpacingIn ? (fabricWidthIn - sewingLineSpacingIn) / 2 : 0,
  );
  const columns = cutColumns(instructions);
  const pieces = [];
  const seams = [];
  let x = 0;

  columns.forEach(({ widthIn, cuts }, columnIndex) => {
    const leftIn = columnIndex > 0 ? sideAllowanceIn : 0;
    const finishedWidthIn = widthIn - leftIn - (columnIndex < columns.length - 1 ? sideAllowanceIn : 0);
    let y = 0;
    cuts.forEach((cut, cutIndex) => {
      const topIn = cutIndex > 0 ? seamIn : 0;
      const finishedLengthIn = cut.lengthIn - topIn - (cutIndex < cuts.length - 1 ? seamIn : 0);
      const piece = {
        polygon: createRectangle(cut.x + leftIn, cut.y + topIn, finishedWidthIn, finishedLengthIn),
        offset: [x - cut.x - leftIn, y - cut.y - topIn],
      };
      const seamEnd = cutIndex > 0 ? [x + finishedWidthIn, y] : [x, cutLengthIn];
      if (pieces.length > 0) seams.push({ ends: [[x, y], seamEnd], pieces: [pieces.at(-1), piece] });
      pieces.push(piece);
      y += finishedLengthIn;
    });
    x += finishedWidthIn;
  });
  const usedLengthIn = Math.max(...columns.flatMap(column => column.cuts.map(cut => cut.y + cut.lengthIn)));
  return { pieces, seams, usedLengthIn, size: [x, cutLengthIn] };
}

function sewTriangles({ fabricWidthIn, cutLengthIn, slideIn, seamIn }) {
  const diagonalIn = Math.hypot(fabricWidthIn, cutLengthIn);
  const normal = [cutLengthIn / diagonalIn, fabricWidthIn / diagonalIn];
  const tangent = [fabricWidthIn / diagonalIn, -cutLengthIn / diagonalIn];
  const getCutDistance = ([x, y]) => (x - fabricWidthIn) * normal[0] + y * normal[1];
  const fabric = createRectangle(0, 0, fabricWidthIn, cutLengthIn);
  const offset = [0, 1].map(axis => slideIn * tangent[axis] - 2 * seamIn * normal[axis]);
  const pieces = [
    { polygon: clipToHalfPlane(fabric, point => -getCutDistance(point) - seamIn), offset: [0, 0] },
    { polygon: clipToHalfPlane(fabric, point => getCutDistance(point) - seamIn), offset },
  ];
  const ends = [
    [fabricWidthIn, 0],
    [0, cutLengthIn],
  ].map(point =>
    addPoints(
      point,
      normal.map(value => -seamIn * value),
    ),
  );
  return {
    pieces,
    seams: [{ ends, pieces }],
    usedLengthIn: cutLengthIn,
    size: addPoints([fabricWidthIn, cutLengthIn], offset),
  };
}

/**
 * Returns `{ widthIn, lengthIn, isSideways, usedLengthIn, coveredArea, seams }` for the trimmed back.
 * Each seam has its `ends` in quilt coordinates, its `edgeDistanceIn` from the edges that it runs along, and the
 * `printShift` between the two pieces that meet at it.
 */
export function sewPaperBack(steps) {
  const instructions = parseSteps(steps);
  const { widthIn, lengthIn, isSideways, trimsOneSide } = instructions;
  const sewn = instructions.slideIn ? sewTriangles(instructions) : sewColumns(instructions);
  const size = isSideways ? [lengthIn, widthIn] : [widthIn, lengthIn];
  const trimOffset = [(size[0] - sewn.size[0]) / (trimsOneSide ? 1 : 2), (size[1] - sewn.size[1]) / 2];
  const trimPolygon = polygon =>
    clipToSize(
      polygon.map(point => addPoints(point, trimOffset)),
      size,
    );

  const seams = sewn.seams.map(({ ends: [start, end], pieces: [first, second] }) => {
    const isCrosswise = start[1] === end[1];
    const axis = isCrosswise ? 1 : 0;
    const points = trimPolygon([start, end]);
    return {
      ends: points.map(([across, along]) => (isSideways ? [along, across] : [across, along])),
      edgeDistanceIn: Math.min(...points.flatMap(point => [point[axis], size[axis] - point[axis]])),
      printShift: {
        acrossIn: second.offset[0] - first.offset[0],
        alongIn: second.offset[1] - first.offset[1],
      },
    };
  });
  const coveredArea = sewn.pieces
    .map(({ polygon, offset }) => getArea(trimPolygon(polygon.map(point => addPoints(point, offset)))))
    .reduce((sum, area) => sum + area);
  return {
    widthIn,
    lengthIn,
    isSideways,
    usedLengthIn: sewn.usedLengthIn,
    coveredArea,
    seams: seams.filter(seam => seam.ends.length > 0),
  };
}
