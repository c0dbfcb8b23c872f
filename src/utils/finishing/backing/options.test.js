import fc from 'fast-check';
import { sewPaperBack } from '../../../../test/support/paperBack.js';
import { calculate } from '../../calculators/index.js';
import { createMeasureContext, parseLength } from '../../measure/index.js';
import { listBackingLayouts } from './options.js';
import { createSewingSteps } from './steps.js';

const TOLERANCE_IN = 1e-6;
const SAMPLE_COUNT = 2000;

const generateEighths = (min, max) => fc.integer({ min: min * 8, max: max * 8 }).map(eighths => eighths / 8);
const generateSize = () => fc.oneof(fc.integer({ min: 20, max: 120 }), generateEighths(6, 200));
const generateRepeat = max =>
  fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: generateEighths(1, max) });

const requestArbitrary = fc.record({
  widthIn: generateSize(),
  lengthIn: generateSize(),
  type: fc.constantFrom('pieced', 'pieced', 'wide'),
  directional: fc.boolean(),
  overhangIn: fc.oneof(fc.constantFrom(4, 5, 6), generateEighths(0, 12)),
  repeatIn: generateRepeat(36),
  crossRepeatIn: generateRepeat(24),
  usableWidthIn: fc.oneof(fc.constantFrom(40, 42, 58), generateEighths(30, 72)),
  wideBackWidthIn: generateEighths(88, 120),
  squaringAllowanceIn: fc.constantFrom(0, 2),
  buyingUnits: fc.constantFrom('imperial', 'metric'),
});

/** Buys what the headline says for each layout offered, and follows the printed steps. */
function sewOfferedBacks(request) {
  const measure = createMeasureContext(request);
  return listBackingLayouts(request, request.type, measure).layouts.map(({ method }) => {
    const result = calculate('backing', { ...request, layout: method }, measure);
    return {
      ...request,
      method,
      boughtIn: parseLength(result.headline.replace('Buy ', '')).inches,
      diagram: result.diagrams[0],
      back: sewPaperBack(createSewingSteps(result.layout, measure)),
    };
  });
}

describe('every offered back, sewn on paper from its printed steps', () => {
  const samples = fc
    .sample(requestArbitrary, { numRuns: SAMPLE_COUNT, unbiased: true })
    .flatMap(sewOfferedBacks);
  const findCounterexample = predicate => samples.find(sample => !predicate(sample));

  test.each(['upright', 'turned', 'tight', 'split', 'diagonal'])('includes %s layouts', method => {
    expect(samples.filter(sample => sample.method === method).length).toBeGreaterThan(25);
  });

  test('uses no more fabric than it says to buy', () => {
    expect(
      findCounterexample(({ back, boughtIn }) => back.usedLengthIn <= boughtIn + TOLERANCE_IN),
    ).toBeUndefined();
  });

  test('has fabric over its whole area', () => {
    expect(
      findCounterexample(({ back }) => Math.abs(back.coveredArea - back.widthIn * back.lengthIn) < 1e-4),
    ).toBeUndefined();
  });

  test('extends past the top by the overhang, which only a tight fit reduces, by its seams', () => {
    const counterexample = findCounterexample(({ back, method, widthIn, lengthIn, overhangIn }) => {
      const actualIn = Math.min(back.widthIn - widthIn, back.lengthIn - lengthIn) / 2;
      const expectedIn =
        method === 'tight' ? Math.max(TOLERANCE_IN * 2, overhangIn - back.seams.length / 2) : overhangIn;
      return actualIn >= expectedIn - TOLERANCE_IN;
    });
    expect(counterexample).toBeUndefined();
  });

  test('has no piece narrower than 6 in at an edge', () => {
    expect(
      findCounterexample(({ back }) => back.seams.every(seam => seam.edgeDistanceIn >= 6 - TOLERANCE_IN)),
    ).toBeUndefined();
  });

  test('has no seam that runs along the overhang', () => {
    expect(
      findCounterexample(({ back, overhangIn }) =>
        back.seams.every(seam => seam.edgeDistanceIn > overhangIn + 1),
      ),
    ).toBeUndefined();
  });

  test('matches each given repeat at every seam', () => {
    const isMatched = (shiftIn, repeatIn) =>
      !repeatIn || Math.abs(shiftIn / repeatIn - Math.round(shiftIn / repeatIn)) < TOLERANCE_IN;
    const counterexample = findCounterexample(({ back, repeatIn, crossRepeatIn }) =>
      back.seams.every(
        ({ printShift }) =>
          isMatched(printShift.alongIn, repeatIn) && isMatched(printShift.acrossIn, crossRepeatIn),
      ),
    );
    expect(counterexample).toBeUndefined();
  });

  test('keeps a one-way print upright', () => {
    expect(findCounterexample(({ back, directional }) => !(directional && back.isSideways))).toBeUndefined();
  });

  test('has its seams within ¼ in of where the diagram draws them', () => {
    const isNear = ([x, y], otherX, otherY) => Math.hypot(x - otherX, y - otherY) < 0.25;
    const isDrawn = ({ ends }, lines) =>
      lines.some(line => ends.every(end => isNear(end, line.x1, line.y1) || isNear(end, line.x2, line.y2)));
    const counterexample = findCounterexample(({ back, diagram }) => {
      const lines = diagram.shapes.filter(shape => shape.kind === 'seam');
      return lines.length === back.seams.length && back.seams.every(seam => isDrawn(seam, lines));
    });
    expect(counterexample).toBeUndefined();
  });
});

describe('listBackingLayouts', () => {
  function listMethods(inputs, type = 'pieced') {
    const { layouts } = listBackingLayouts({ overhangIn: 4, ...inputs }, type, createMeasureContext());
    return layouts.map(layout => layout.method);
  }

  test('offers a diagonal seam up to one and a half fabric widths', () => {
    expect(listMethods({ widthIn: 52, lengthIn: 70 })).toContain('diagonal');
    expect(listMethods({ widthIn: 52.125, lengthIn: 70 })).not.toContain('diagonal');
  });

  test('offers a split only where the last panel is at most half a width', () => {
    expect(listMethods({ widthIn: 90, lengthIn: 108, directional: true })).toContain('split');
    expect(listMethods({ widthIn: 90.125, lengthIn: 108, directional: true })).not.toContain('split');
  });

  test('offers only straight seams for a repeat to match', () => {
    expect(listMethods({ widthIn: 36, lengthIn: 48, repeatIn: 12 })).toEqual(['upright', 'turned']);
  });

  test('does not offer to piece a wide-back that fits in one piece', () => {
    expect(listMethods({ widthIn: 88, lengthIn: 112 }, 'wide')).toEqual(['upright']);
  });
});
