import fc from 'fast-check';
import { DIAGRAM_LINES, DIAGRAM_TONES } from '../../src/constants/theme.js';
import { UNIT_SYSTEMS } from '../../src/constants/units.js';
import { calculate } from '../../src/utils/calculators/index.js';
import { measureCutPlan } from '../../src/utils/cutting/index.js';
import { MOTIFS } from '../../src/utils/diagram/motifs.js';
import {
  applyFieldDefaults,
  getExampleInputs,
  getInputFields,
  getVisibleFields,
} from '../../src/utils/fields/validateFields.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';
import { needSchema } from '../../src/utils/storage/schemas/need.js';
import { createValidInputsArbitrary, settingsArbitrary } from '../support/fieldArbitraries.js';
import { expectAtLeast, SUFFICIENCY_CHECKS } from './calculatorSufficiency.js';

const CASE_COUNT = 150;
const RECALCULATED_CASE_COUNT = 25;
const MAX_DIAGRAM_SHAPES = 600;
const INVALID_VALUES = [NaN, Infinity, -1, 1e9, '12', {}, []];
const BOUNDS_TOLERANCE = 1e-6;

/** The coarsest rounding that differs between the unit systems: whole inches against whole centimeters. */
const UNIT_ROUNDING_IN = { standard_sizes: 0.7, default: 0.25 };
/** Lengths off the bolt, which multiply a cut size's rounding by the number of strips. */
const BOLT_LENGTH_NAMES = ['needIn', 'buyIn', 'yieldIn'];

/** Lists `[name, value]` for every leaf of `value`. */
function listLeaves(value, name = '') {
  if (value === null || typeof value !== 'object') return [[name, value]];
  return Object.entries(value).flatMap(([childName, child]) => listLeaves(child, childName));
}

function isMalformedLeaf([, value]) {
  if (typeof value === 'number') return !Number.isFinite(value);
  return typeof value === 'string' && /NaN|undefined|null|Infinity|\[object|\de[+-]\d|(^|\s)-\d/.test(value);
}

function isDrawable(shape, { width, height }) {
  const isLine = shape.type === 'line';
  const [xs, ys] = isLine
    ? [
        [shape.x1, shape.x2],
        [shape.y1, shape.y2],
      ]
    : [
        [shape.x, shape.x + shape.width],
        [shape.y, shape.y + shape.height],
      ];
  const isWithin = (values, max) =>
    values.every(value => value >= -BOUNDS_TOLERANCE && value <= max + BOUNDS_TOLERANCE);
  const hasStyle = isLine ? shape.kind in DIAGRAM_LINES : shape.tone in DIAGRAM_TONES;
  return hasStyle && isWithin(xs, width) && isWithin(ys, height);
}

const hasResult = ({ result }) => !result.errors;

function assertForCases(cases, assertion) {
  for (const { result, inputs, settings } of cases) {
    try {
      assertion(result, inputs, settings);
    } catch (error) {
      throw new Error(`Failed for ${JSON.stringify({ inputs, settings })}`, { cause: error });
    }
  }
}

/** Defines the tests that every entry of `calculators` must pass. */
export function defineCalculatorContract(calculator) {
  const { key, fields } = calculator;

  let generatedCases;

  // The cases are generated once for all the properties, since planning their cuts is the slow part.
  beforeAll(() => {
    const requests = fc.record({ inputs: createValidInputsArbitrary(fields), settings: settingsArbitrary });
    generatedCases = fc
      .sample(requests, CASE_COUNT)
      .map(({ inputs, settings }) => ({ inputs, settings, result: calculate(key, inputs, settings) }));
  });

  /** Runs `assertion(result, inputs, settings)` on each generated case that has a result. */
  function assertForResults(assertion) {
    assertForCases(generatedCases.filter(hasResult), assertion);
  }

  /** The same on fewer cases, for an assertion that calculates again. */
  function assertForSomeResults(assertion) {
    assertForCases(generatedCases.filter(hasResult).slice(0, RECALCULATED_CASE_COUNT), assertion);
  }

  test('has a motif', () => {
    expect(MOTIFS).toHaveProperty(calculator.motif);
  });

  test.each(UNIT_SYSTEMS)('opens with a worked example in %s units', units => {
    const result = calculate(key, getExampleInputs(fields, units), { units, buyingUnits: units });
    expect(result.steps.length).toBeGreaterThan(0);
  });

  test('reports an invalid value on its own field, with no result', () => {
    const visibleFields = getVisibleFields(fields, applyFieldDefaults(fields), createMeasureContext());
    for (const { name } of getInputFields(visibleFields)) {
      for (const value of INVALID_VALUES) {
        const result = calculate(key, { [name]: value });
        expect(result).toEqual({ errors: expect.objectContaining({ [name]: expect.any(String) }) });
      }
    }
  });

  test('accepts enough generated inputs to exercise the properties', () => {
    expect(generatedCases.filter(hasResult).length).toBeGreaterThan(CASE_COUNT / 4);
  });

  test('reports every refusal on a visible field', () => {
    assertForCases(generatedCases, ({ errors = {} }, inputs, settings) => {
      const visibleFields = getVisibleFields(fields, inputs, createMeasureContext(settings));
      expect(visibleFields.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(errors)));
    });
  });

  test('returns only finite numbers and well-formed text', () => {
    assertForResults(result => expect(listLeaves(result).filter(isMalformedLeaf)).toEqual([]));
  });

  test('is never short when sewn together', () => {
    assertForResults((result, inputs, settings) => SUFFICIENCY_CHECKS[key](inputs, result, settings));
  });

  test('needs enough fabric to cut its pieces', () => {
    assertForSomeResults(({ needs }) => {
      for (const need of needs.filter(({ kind, pieces }) => kind === 'pieces' && pieces.length > 0)) {
        expectAtLeast(need.lengthIn, measureCutPlan({ ...need, usableWidthIn: need.fabricWidthIn }).lengthIn);
      }
    });
  });

  test('returns needs that pass needSchema', () => {
    assertForResults(({ needs }) => expect(needs.map(need => needSchema.parse(need))).toEqual(needs));
  });

  test('gives each need its own role', () => {
    assertForResults(({ needs }) => expect(new Set(needs.map(need => need.role)).size).toBe(needs.length));
  });

  test('returns the same sizes in either sewing unit, to within rounding', () => {
    assertForSomeResults(({ values }, inputs, settings) => {
      const otherUnits = UNIT_SYSTEMS.find(units => units !== settings.units);
      const other = calculate(key, inputs, { ...settings, units: otherUnits });
      // Rounding can tip a piece over the fabric's width in one unit only.
      if (other.errors) return;
      const otherLeaves = listLeaves(other.values);
      const differingSizes = listLeaves(values).filter(
        ([name, value], index) =>
          name.endsWith('In') &&
          !BOLT_LENGTH_NAMES.includes(name) &&
          Math.abs(value - otherLeaves[index][1]) > (UNIT_ROUNDING_IN[key] ?? UNIT_ROUNDING_IN.default),
      );
      expect(differingSizes).toEqual([]);
    });
  });

  test('returns the same needs in either buying unit', () => {
    assertForSomeResults(({ needs }, inputs, settings) => {
      const buyingUnits = UNIT_SYSTEMS.find(units => units !== settings.buyingUnits);
      expect(calculate(key, inputs, { ...settings, buyingUnits }).needs).toEqual(needs);
    });
  });

  test('depends only on the settings that it declares, which a saved calculation keeps', () => {
    assertForSomeResults(({ values }, inputs, settings) => {
      const declared = ['units', ...calculator.settingNames].map(name => [name, settings[name]]);
      expect(calculate(key, inputs, Object.fromEntries(declared)).values).toEqual(values);
    });
  });

  test('returns a result that survives JSON', () => {
    assertForResults(result => expect(JSON.parse(JSON.stringify(result))).toEqual(result));
  });

  test('draws every shape inside its diagram', () => {
    assertForResults(({ diagrams }) => {
      expect(
        diagrams.flatMap(diagram => diagram.shapes.filter(shape => !isDrawable(shape, diagram))),
      ).toEqual([]);
    });
  });

  test('draws a bounded number of shapes', () => {
    assertForResults(({ diagrams }) => {
      expect(diagrams.flatMap(diagram => diagram.shapes).length).toBeLessThanOrEqual(MAX_DIAGRAM_SHAPES);
    });
  });
}
