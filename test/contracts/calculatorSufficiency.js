import { BATTING_PACKS } from '../../src/constants/battingSizes.js';
import { STANDARD_SIZES } from '../../src/constants/standardSizes.js';

// Each check sews a result together with exact geometry, independent of the calculator's own formula.

const FLOAT_TOLERANCE_IN = 1e-5;
/** 1.414 is less than √2 by this share, and the sizes that use it may be too. */
const CHART_FACTOR_ERROR = 1 - 1.414 / Math.SQRT2;

export function expectAtLeast(actual, required) {
  expect(actual).toBeGreaterThanOrEqual(required - FLOAT_TOLERANCE_IN);
}

function expectCovers(size, requiredSize) {
  expectAtLeast(Math.min(...size), Math.min(...requiredSize));
  expectAtLeast(Math.max(...size), Math.max(...requiredSize));
}

const getFinishedShortSide = (cutIn, seamIn) => cutIn - (2 + Math.SQRT2) * seamIn;
const getFinishedLongSide = (cutIn, seamIn) => cutIn - (2 + 2 * Math.SQRT2) * seamIn;
const getJoinedLength = (count, lengthIn, lossIn) => count * lengthIn - (count - 1) * lossIn;
const getRequiredBinding = ({ widthIn, lengthIn }) => 2 * (widthIn + lengthIn) + 12;
const getEdgeSashing = ({ sashingIn, edgeCornerstones }) => (edgeCornerstones === 'whole' ? sashingIn : 0);
const getFirstPieces = needs => needs.map(need => need.pieces[0]);

function sumFinishedArea(needs, seamIn) {
  return needs
    .flatMap(need => need.pieces)
    .reduce(
      (sum, piece) => sum + piece.count * (piece.widthIn - 2 * seamIn) * (piece.lengthIn - 2 * seamIn),
      0,
    );
}

function expectSettingSquareFits(sideIn, set, seamIn) {
  const longSideIn = (set.blockIn + getEdgeSashing(set)) * Math.SQRT2;
  expectAtLeast(getFinishedLongSide(sideIn, seamIn), longSideIn * (1 - CHART_FACTOR_ERROR));
}

function expectCornerSquareFits(sideIn, set, seamIn) {
  expectAtLeast(getFinishedShortSide(sideIn, seamIn) * Math.SQRT2, set.blockIn + 2 * getEdgeSashing(set));
}

/** By calculator key: asserts that `result` leaves the quilter with enough, given `(inputs, result, settings)`. */
export const SUFFICIENCY_CHECKS = {
  quilt_size(inputs, { values }) {
    const { blockIn, sashingIn, borderIn, dropIn } = inputs;
    const getSpan = count => count * blockIn + (count - 1) * sashingIn + 2 * borderIn;
    const isBed = inputs.mode === 'bed';
    expectAtLeast(getSpan(values.across), isBed ? inputs.mattressWidthIn + 2 * dropIn : inputs.widthIn);
    expectAtLeast(
      getSpan(values.down),
      isBed ? inputs.mattressLengthIn + dropIn + inputs.tuckIn : inputs.lengthIn,
    );
  },

  standard_sizes(inputs, { values }) {
    const size = STANDARD_SIZES.find(({ key }) => key === inputs.size);
    const { widthIn, lengthIn } = size.mattress ?? size;
    const roundingIn = 0.5;
    expectAtLeast(values.widthIn + roundingIn, widthIn);
    expectAtLeast(values.lengthIn + roundingIn, lengthIn);
  },

  on_point(set, { values }, { seamAllowanceIn }) {
    expectSettingSquareFits(values.settingSquareIn, set, seamAllowanceIn);
    expectCornerSquareFits(values.cornerSquareIn, set, seamAllowanceIn);
    const { blockIn, sashingIn } = set;
    const edgeIn = getEdgeSashing(set);
    const piecesArea =
      values.blocks * blockIn ** 2 +
      values.sashes * blockIn * sashingIn +
      (values.cornerstones + values.halfCornerstones / 2) * sashingIn ** 2 +
      (values.settingTriangles * (blockIn + edgeIn) ** 2) / 2 +
      (values.cornerTriangles * (blockIn + 2 * edgeIn) ** 2) / 4;
    const getSmallestSide = sideIn => sideIn - 1 / 16;
    expectAtLeast(piecesArea, getSmallestSide(values.widthIn) * getSmallestSide(values.lengthIn));
  },

  borders(inputs, { values, needs }, { seamAllowanceIn: seamIn, usableWidthIn }) {
    let { widthIn, lengthIn } = inputs;
    values.borders.forEach(({ cutWidthIn, sideLengthIn, endLengthIn, strips }, index) => {
      const borderIn = inputs.borders[index].widthIn;
      const isMitered = inputs.corners === 'mitered';
      const getSewnLength = cutIn => (isMitered ? getFinishedLongSide(cutIn, seamIn) : cutIn - 2 * seamIn);
      expectAtLeast(cutWidthIn - 2 * seamIn, borderIn);
      expectAtLeast(getSewnLength(sideLengthIn), lengthIn + (isMitered ? 2 * borderIn : 0));
      expectAtLeast(getSewnLength(endLengthIn), widthIn + (inputs.corners === 'squares' ? 0 : 2 * borderIn));
      if (inputs.grain === 'crosswise') {
        expectAtLeast(needs[index].lengthIn, strips * cutWidthIn);
        const joinCount = [sideLengthIn, endLengthIn].reduce(
          (sum, cutIn) => sum + 2 * (Math.ceil(cutIn / usableWidthIn - FLOAT_TOLERANCE_IN) - 1),
          0,
        );
        const joinLossIn = inputs.joins === 'diagonal' ? cutWidthIn : 2 * seamIn;
        const minJoinCount = Math.min(joinCount, strips - 1);
        expectAtLeast(strips * usableWidthIn - minJoinCount * joinLossIn, 2 * (sideLengthIn + endLengthIn));
      } else {
        expectAtLeast(needs[index].lengthIn, Math.max(sideLengthIn, endLengthIn));
      }
      widthIn += 2 * borderIn;
      lengthIn += 2 * borderIn;
    });
  },

  sashing(set, { values, needs }, { seamAllowanceIn }) {
    const blocksArea = set.across * set.down * set.blockIn * (set.blockLengthIn ?? set.blockIn);
    expectAtLeast(blocksArea + sumFinishedArea(needs, seamAllowanceIn), values.widthIn * values.lengthIn);
  },

  hst({ finishedIn, count, atATime }, { needs }, { seamAllowanceIn: seamIn }) {
    for (const square of getFirstPieces(needs)) {
      const sewnSizes = {
        2: getFinishedShortSide(square.widthIn, seamIn),
        4: (square.widthIn - 2 * seamIn) / Math.SQRT2 - 2 * seamIn,
        8: getFinishedShortSide(square.widthIn / 2, seamIn),
      };
      expectAtLeast(sewnSizes[atATime], finishedIn);
      expectAtLeast(square.count * atATime, count);
    }
  },

  qst({ finishedIn, count, fabricCount }, { needs }, { seamAllowanceIn }) {
    const quartersPerUnit = { 2: [2, 2], 3: [2, 1, 1], 4: [1, 1, 1, 1] }[fabricCount];
    quartersPerUnit.forEach((quarterCount, index) => {
      const [square] = needs[index].pieces;
      expectAtLeast(getFinishedLongSide(square.widthIn, seamAllowanceIn), finishedIn);
      expectAtLeast(4 * square.count, quarterCount * count);
    });
  },

  flying_geese({ finishedWidthIn, count, method }, { needs }, { seamAllowanceIn: seamIn }) {
    const [goose, sky] = getFirstPieces(needs);
    const heightIn = finishedWidthIn / 2;
    if (method === 'four_at_a_time') {
      expectAtLeast(getFinishedLongSide(goose.widthIn, seamIn), finishedWidthIn);
      expectAtLeast(getFinishedShortSide(sky.widthIn, seamIn), heightIn);
      expectAtLeast(sky.widthIn - goose.widthIn / 2, seamIn);
      expectAtLeast(4 * goose.count, count);
      expectAtLeast(sky.count, 4 * goose.count);
    } else {
      expectCovers([goose.widthIn - 2 * seamIn, goose.lengthIn - 2 * seamIn], [heightIn, finishedWidthIn]);
      expectAtLeast(sky.widthIn - 2 * seamIn, heightIn);
      expect([goose.count, sky.count]).toEqual([count, 2 * count]);
    }
  },

  square_in_square({ finishedIn, count, method }, { needs }, { seamAllowanceIn: seamIn }) {
    const [center, corner] = getFirstPieces(needs);
    const hasTriangles = method === 'triangles';
    expectAtLeast((center.widthIn - 2 * seamIn) * (hasTriangles ? Math.SQRT2 : 1), finishedIn);
    expectAtLeast(
      hasTriangles ? getFinishedShortSide(corner.widthIn, seamIn) : corner.widthIn - 2 * seamIn,
      finishedIn / 2,
    );
    expect([center.count, corner.count * (hasTriangles ? 2 : 1)]).toEqual([count, 4 * count]);
  },

  setting_triangles(inputs, { needs }, { seamAllowanceIn }) {
    const [square] = getFirstPieces(needs);
    expectSettingSquareFits(square.widthIn, inputs, seamAllowanceIn);
    expectAtLeast(4 * square.count, inputs.count);
  },

  corner_triangles(inputs, { needs }, { seamAllowanceIn }) {
    const [square] = getFirstPieces(needs);
    expectCornerSquareFits(square.widthIn, inputs, seamAllowanceIn);
    expectAtLeast(2 * square.count, inputs.count);
  },

  yardage({ pieces: rows }, { needs: [need] }) {
    rows.forEach((row, index) => {
      const piece = need.pieces[index];
      expectCovers([piece.widthIn, piece.lengthIn], [row.widthIn, row.lengthIn]);
      expect(piece.count).toBe(row.count);
    });
  },

  cut_list({ fabricWidthIn, fabricLengthIn, pieceWidthIn, pieceLengthIn }, { values }) {
    expectAtLeast(fabricWidthIn * fabricLengthIn, values.count * pieceWidthIn * pieceLengthIn);
    if (values.count > 0) expectCovers([fabricWidthIn, fabricLengthIn], [pieceWidthIn, pieceLengthIn]);
  },

  strips({ mode, count, stripWidthIn, fabricLengthIn, grain }, { values }, { usableWidthIn }) {
    if (mode === 'from_count') expectAtLeast(values.needIn, count * stripWidthIn);
    else expectAtLeast(grain === 'lengthwise' ? usableWidthIn : fabricLengthIn, values.strips * stripWidthIn);
  },

  // Each layout is sewn together in utils/finishing's own property test.
  backing({ widthIn, lengthIn }, { values, needs: [need] }) {
    expectCovers([values.backWidthIn, values.backLengthIn], [widthIn, lengthIn]);
    expectAtLeast(need.lengthIn * need.fabricWidthIn, values.backWidthIn * values.backLengthIn);
  },

  binding_straight(inputs, { values }, { usableWidthIn }) {
    expectAtLeast(
      getJoinedLength(values.strips, usableWidthIn, inputs.stripWidthIn),
      getRequiredBinding(inputs),
    );
    expectAtLeast(values.needIn, values.strips * inputs.stripWidthIn);
  },

  binding_bias(inputs, { needs }, { seamAllowanceIn }) {
    const [{ widthIn, lengthIn }] = getFirstPieces(needs);
    const [tubeWidthIn, tubeLengthIn] = [widthIn, lengthIn].map(sideIn => sideIn - 2 * seamAllowanceIn);
    const minRowWidthIn = inputs.stripWidthIn - 1 / 16;
    const rowCount = Math.floor(tubeLengthIn / Math.SQRT2 / minRowWidthIn);
    expectAtLeast(rowCount * tubeWidthIn * Math.SQRT2, getRequiredBinding(inputs));
  },

  batting({ widthIn, lengthIn, overhangIn }, { needs: [need] }) {
    const pack = BATTING_PACKS.find(({ name }) => name === need.pack);
    const sheet = pack
      ? [pack.widthIn, pack.lengthIn]
      : [need.lengthCount * need.fabricWidthIn, need.lengthIn / need.lengthCount];
    expectCovers(sheet, [widthIn + 2 * overhangIn, lengthIn + 2 * overhangIn]);
  },

  unit_converter({ lengthIn }, { values }) {
    const backInInches = [values.yards * 36, values.centimeters / 2.54, values.meters / 0.0254];
    backInInches.forEach(inches => expect(inches).toBeCloseTo(lengthIn, 6));
  },

  seam_allowance({ shape }, { values }, { seamAllowanceIn: seamIn }) {
    const getSewnSize = { half_square: getFinishedShortSide, quarter_square: getFinishedLongSide }[shape];
    expectAtLeast(getSewnSize?.(values.cutIn, seamIn) ?? values.cutIn - 2 * seamIn, values.finishedIn);
  },

  shrinkage(inputs, { values }) {
    const getWashedSize = inches => inches * (1 - inputs.percent / 100);
    if (inputs.subject === 'yardage') {
      expectAtLeast(getWashedSize(values.needIn), inputs.fabricLengthIn);
    } else {
      expectAtLeast(getWashedSize(values.adjustedWidthIn), inputs.widthIn);
      expectAtLeast(getWashedSize(values.adjustedLengthIn), inputs.lengthIn);
    }
  },

  longarm_cost({ minimumCents, battingCents, bindingCents, threadCents }, { values }) {
    expect(Object.values(values).every(Number.isInteger)).toBe(true);
    expectAtLeast(values.quiltingCents, minimumCents);
    expect(values.totalCents).toBe(
      values.quiltingCents + battingCents + bindingCents + threadCents + values.taxCents,
    );
  },
};
