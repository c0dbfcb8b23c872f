import { calculate, calculateInSlices } from './index.js';

const CM = 1 / 2.54;
const getValues = (...parameters) => calculate(...parameters).values;

describe('triangles and blocks', () => {
  test('a step says when its sum was rounded up', () => {
    expect(calculate('hst', { finishedIn: 10 * CM }, { units: 'metric' }).steps[0]).toEqual({
      text: '10 cm finished + 2.2 cm for seams, rounded up',
      result: 'cut 12.3 cm',
    });
  });

  test.each([
    [2, false, 3.875],
    [2, true, 4],
    [4, false, 5.5],
    [4, true, 5.75],
    [8, false, 7.75],
    [8, true, 8],
  ])(
    '3 in half-square triangles, %i at a time with trim %s, take %d in squares',
    (atATime, trim, expected) => {
      expect(getValues('hst', { finishedIn: 3, atATime, trim }).cutSquareIn).toBe(expected);
    },
  );

  test('the triangle allowance follows the seam allowance', () => {
    expect(getValues('qst', { finishedIn: 4 }, { seamAllowanceIn: 0.5 }).cutSquareIn).toBe(6.5);
  });

  test('a metric cut size rounds up to a millimeter', () => {
    const settings = { units: 'metric', seamAllowanceIn: 0.75 * CM };
    expect(calculate('hst', { finishedIn: 10 * CM }, settings).headline).toBe('Cut 12.7 cm squares');
  });

  test('a three-fabric hourglass takes twice as much of the first fabric', () => {
    expect(getValues('qst', { count: 10, fabricCount: 3 }).squareCounts).toEqual([6, 3, 3]);
  });

  test('oversized geese add ¼ in to both squares', () => {
    expect(getValues('flying_geese', { finishedWidthIn: 5, trim: true })).toMatchObject({
      largeSquareIn: 6.5,
      smallSquareIn: 3.625,
    });
  });

  test('trimming a square in a square leaves its center exact', () => {
    expect(getValues('square_in_square', { finishedIn: 8, trim: true })).toMatchObject({
      centerSquareIn: 6.25,
      cornerSquareIn: 5.125,
    });
  });

  test('a square wider than the fabric is refused with its size', () => {
    expect(calculate('hst', { finishedIn: 20, atATime: 8, count: 8 }).errors).toEqual({
      finishedIn: 'That takes 1 square cut 41¾ in, wider than the 40 in fabric',
    });
  });
});

describe('on-point sets', () => {
  const sashedSet = { blockIn: 12, across: 4, down: 4, sashingIn: 2 };

  test('whole cornerstones enlarge the quilt and both triangles', () => {
    expect(getValues('on_point', sashedSet)).toMatchObject({
      widthIn: 82,
      settingSquareIn: 21.125,
      cornerSquareIn: 12.25,
      sashes: 64,
      cornerstones: 40,
    });
  });

  test('halved cornerstones leave the triangles at the unsashed size', () => {
    expect(getValues('on_point', { ...sashedSet, edgeCornerstones: 'halved' })).toMatchObject({
      settingSquareIn: 18.25,
      cornerSquareIn: 9.375,
      cornerstones: 24,
      halfCornerstones: 16,
    });
  });

  test('a single large block needs only corner squares', () => {
    const [need] = calculate('on_point', { blockIn: 36, across: 1, down: 1 }).needs;
    expect(need.pieces).toEqual([{ widthIn: 26.375, lengthIn: 26.375, count: 2, label: 'corner square' }]);
  });

  test('a set past 200 in is refused on the count that causes it', () => {
    expect(Object.keys(calculate('on_point', { down: 12 }).errors)).toEqual(['down']);
  });
});

describe('borders', () => {
  const getBorders = (...parameters) => getValues('borders', ...parameters).borders;

  test('each border starts from the size that the previous one makes', () => {
    const [, outer] = getBorders({ widthIn: 40, lengthIn: 50, borders: [{ widthIn: 1 }, { widthIn: 5 }] });
    expect(outer).toMatchObject({ sideLengthIn: 52.5, endLengthIn: 52.5 });
  });

  test.each([
    ['butted', 80.5, 68.5],
    ['mitered', 94, 74],
    ['squares', 80.5, 60.5],
  ])('%s corners take lengths of %d and %d in', (corners, sideLengthIn, endLengthIn) => {
    expect(getBorders({ corners })[0]).toMatchObject({ sideLengthIn, endLengthIn });
  });

  test('joins are counted: four 79¾ in lengths take nine 40 in strips', () => {
    expect(getBorders({ widthIn: 79.25, lengthIn: 79.25, corners: 'squares' })[0].strips).toBe(9);
  });

  test('a diagonal join takes a strip width', () => {
    expect(getBorders({ joins: 'diagonal' })[0]).toMatchObject({ joinLossIn: 4.5, strips: 9 });
  });

  test('lengthwise borders lie side by side on the longest length', () => {
    expect(getBorders({ grain: 'lengthwise' })[0].needIn).toBe(80.5);
  });

  test('corner squares are a separate fabric', () => {
    const { needs } = calculate('borders', { corners: 'squares' });
    expect(needs.map(need => need.role)).toEqual(['Border', 'Border corners']);
  });
});

describe('straight sets', () => {
  test.each([
    [true, true, { sashes: 31, longStrips: 0, cornerstones: 20, widthIn: 44 }],
    [true, false, { sashes: 17, longStrips: 0, cornerstones: 6, widthIn: 40 }],
    [false, true, { sashes: 16, longStrips: 5, cornerstones: 0, widthIn: 44 }],
    [false, false, { sashes: 8, longStrips: 3, cornerstones: 0, widthIn: 40 }],
  ])('3 × 4 sashing with cornerstones %s and an outer row %s', (cornerstones, outer, expected) => {
    expect(getValues('sashing', { across: 3, down: 4, cornerstones, outer })).toMatchObject(expected);
  });

  test('rectangular blocks take two lengths of sashing', () => {
    const [need] = calculate('sashing', { blockIn: 8, blockLengthIn: 10 }).needs;
    expect(need.pieces.map(piece => [piece.lengthIn, piece.count])).toEqual([
      [10.5, 25],
      [8.5, 24],
    ]);
  });

  test('the drop is added twice across and once down, with the tuck', () => {
    expect(getValues('quilt_size', { dropIn: 15, tuckIn: 10 })).toMatchObject({
      targetWidthIn: 90,
      targetLengthIn: 105,
    });
  });

  test('an exact metric fit does not gain a block', () => {
    const inputs = { mode: 'target', widthIn: 210 * CM, lengthIn: 270 * CM, blockIn: 30 * CM };
    expect(getValues('quilt_size', inputs, { units: 'metric' })).toMatchObject({ across: 7, down: 9 });
  });
});

describe('cutting', () => {
  test('one joinable 79¾ in length takes three 40 in strips', () => {
    const pieces = [{ widthIn: 4.5, lengthIn: 79.75, count: 1, joinable: true }];
    expect(getValues('yardage', { pieces }).needIn).toBe(3 * 4.5);
  });

  test('a joinable piece may be typed either way round', () => {
    const pieces = [{ widthIn: 79.75, lengthIn: 4.5, count: 1, joinable: true }];
    expect(getValues('yardage', { pieces }).needIn).toBe(3 * 4.5);
  });

  test('an invalid row is named', () => {
    expect(calculate('yardage', { pieces: [{}, { count: 0 }] }).errors).toEqual({
      pieces: 'Piece 2, how many: Must be at least 1',
    });
  });

  test('more than 20,000 pieces are refused', () => {
    const pieces = [{ count: 15000 }, { count: 15000 }];
    expect(calculate('yardage', { pieces }).errors.pieces).toMatch(/up to 20,?000 pieces/);
  });

  test('the yardage search can be paused', () => {
    const pieces = [2.5, 3.5, 4.875, 6.5, 7.25].map(widthIn => ({ widthIn, lengthIn: 5.5, count: 37 }));
    expect(calculateInSlices('yardage', { pieces }).next().done).toBe(false);
  });

  test('turning pieces yields more than a one-way print allows', () => {
    const counts = [false, true].map(directional => getValues('cut_list', { directional }).count);
    expect(counts).toEqual([35, 32]);
  });

  test('lengthwise strips are counted across the usable width', () => {
    expect(getValues('strips', { grain: 'lengthwise' })).toMatchObject({ strips: 16, stripLengthIn: 36 });
  });
});

describe('binding and batting', () => {
  test('a 60 × 80 quilt takes 8 binding strips and ⅝ yd', () => {
    expect(getValues('binding_straight')).toMatchObject({ bindingLengthIn: 292, strips: 8, buyYards: 0.625 });
  });

  test('diagonal binding joins can cost a strip', () => {
    expect(getValues('binding_straight', { widthIn: 70, lengthIn: 84 }).strips).toBe(9);
  });

  test('the bias square is larger than the square of the same area', () => {
    expect(getValues('binding_bias')).toMatchObject({ squareIn: 28, cutSquareIn: 29 });
  });

  test('nine rows share the first seam of a 32 in bias square, which binds a 90 × 95 quilt', () => {
    expect(getValues('binding_bias', { widthIn: 90, lengthIn: 95 }).cutSquareIn).toBe(32);
  });

  test('a bias row is dropped when the first seam would narrow each row by more than 1/16 in', () => {
    // An 18 in square has the height for five rows, of 2.4 in after a ½ in seam.
    const { values } = calculate('binding_bias', { widthIn: 24, lengthIn: 24 }, { seamAllowanceIn: 0.5 });
    expect(values.cutSquareIn).toBe(19);
  });

  test('a bias square past the usable width becomes a full-width rectangle', () => {
    const [need] = calculate('binding_bias', {}, { usableWidthIn: 21 }).needs;
    expect(need.pieces).toEqual([{ widthIn: 21, lengthIn: 39, count: 1 }]);
  });

  test.each([
    [37, 52, 'Crib'],
    [82, 64, 'Twin'],
    [96, 96, 'King'],
    [113, 113, null],
  ])('the smallest batting pack for %d × %d in is %s', (widthIn, lengthIn, expected) => {
    expect(getValues('batting', { widthIn, lengthIn }).pack).toBe(expected);
  });

  test('batting that no pack covers comes off the roll', () => {
    const [need] = calculate('batting', { widthIn: 113, lengthIn: 120 }).needs;
    expect(need).toMatchObject({ pack: null, lengthCount: 2, lengthIn: 242 });
  });
});

describe('conversions', () => {
  test('a yard is 91.44 cm', () => {
    expect(calculate('unit_converter', { lengthIn: 36 }).detail).toBe('1 yd = 36 in = 91.44 cm');
  });

  test('a cut size that the seams use up is refused', () => {
    expect(calculate('seam_allowance', { mode: 'to_finished', cutIn: 0.5 }).errors).toEqual({
      cutIn: 'The seams alone take ½ in',
    });
  });

  test('shrinkage divides by what remains', () => {
    expect(getValues('shrinkage', { widthIn: 90, percent: 10 }).adjustedWidthIn).toBe(100);
  });
});

describe('longarm cost', () => {
  test('a fractional rate rounds once, to whole cents', () => {
    const inputs = { widthIn: 61, lengthIn: 73, centsPerSquareInch: 1.75 };
    expect(getValues('longarm_cost', inputs).quiltingCents).toBe(7793);
  });

  test('the minimum charge replaces a smaller quilting cost', () => {
    expect(getValues('longarm_cost', { widthIn: 30, lengthIn: 30, minimumCents: 5000 }).totalCents).toBe(
      5000,
    );
  });

  test('tax applies to the quilting and every fee', () => {
    const inputs = { battingCents: 2500, bindingCents: 4000, threadCents: 500, taxPercent: 8.25 };
    expect(getValues('longarm_cost', inputs)).toMatchObject({ subtotalCents: 19000, taxCents: 1568 });
  });

  test('a rate may be per square foot', () => {
    const inputs = { widthIn: 60, lengthIn: 72, areaUnit: 'ft', areaRateCents: 350, currency: 'pound' };
    expect(calculate('longarm_cost', inputs).headline).toBe('£105.00');
  });

  test('a rate typed in dollars is refused with the figure to enter', () => {
    expect(calculate('longarm_cost', { centsPerSquareInch: 0.025 }).errors).toEqual({
      centsPerSquareInch: 'For $0.025, enter 2.5',
    });
  });
});
