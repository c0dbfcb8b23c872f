import { SETTING_FIELDS } from '../../constants/settings.js';
import { runToCompletion } from '../async/slices.js';
import { applyFieldDefaults, validateFields } from '../fields/validateFields.js';
import { createMeasureContext } from '../measure/index.js';
import { backing } from './backing.js';
import { batting } from './batting.js';
import { bindingBias } from './bindingBias.js';
import { bindingStraight } from './bindingStraight.js';
import { borders } from './borders.js';
import { cornerTriangles } from './cornerTriangles.js';
import { cutList } from './cutList.js';
import { flyingGeese } from './flyingGeese.js';
import { hst } from './hst.js';
import { longarmCost } from './longarmCost.js';
import { onPoint } from './onPoint.js';
import { qst } from './qst.js';
import { quiltSize } from './quiltSize.js';
import { sashing } from './sashing.js';
import { seamAllowance } from './seamAllowance.js';
import { settingTriangles } from './settingTriangles.js';
import { shrinkage } from './shrinkage.js';
import { squareInSquare } from './squareInSquare.js';
import { standardSizes } from './standardSizes.js';
import { strips } from './strips.js';
import { unitConverter } from './unitConverter.js';
import { yardage } from './yardage.js';

/**
 * In catalog order. Each is `{ key, title, group, summary, keywords, motif, fields, settingNames }`, with:
 *   mainSettingNames?  settings shown beside the inputs, not under More options
 *   projectInputs?     inputs to set when a project fills in its size
 *   startsProject?     it offers to start a project of its result's `quiltSize`
 *   hasOwnUnits?       its result ignores the units setting
 * Its `compute(inputs, measure)`, or for a long search the sliced task `computeInSlices(inputs, measure)`,
 * receives validated inputs and returns `{ errors }` or:
 *   values       the figures, for programs
 *   headline     the answer, with one line of `detail`
 *   steps        [{ text, result? }]
 *   diagrams?    see utils/diagram; several are the steps of one method
 *   cutPlan?     the `{ diagram, legend }` of describeCutPlan
 *   needs?       fabric needs for the shopping list
 *   fabrics?     `{ role, tone, amount, detail }` for each need, where `steps` do not give the amounts
 *   table?       `{ title, rows }`, each row an array of cell texts
 *   quiltSize?   the finished `{ widthIn, lengthIn }` that it arrives at, for a new project
 *   tip?         a note from Perle
 */
export const calculators = [
  quiltSize,
  standardSizes,
  onPoint,
  borders,
  sashing,
  hst,
  qst,
  flyingGeese,
  squareInSquare,
  settingTriangles,
  cornerTriangles,
  yardage,
  cutList,
  strips,
  backing,
  bindingStraight,
  bindingBias,
  batting,
  unitConverter,
  seamAllowance,
  shrinkage,
  longarmCost,
];

export const CALCULATOR_GROUPS = Array.from(new Set(calculators.map(calculator => calculator.group)));

export function findCalculator(key) {
  return calculators.find(calculator => calculator.key === key);
}

/** `calculate` as a sliced task. */
export function* calculateInSlices(key, inputs, settings) {
  const calculator = findCalculator(key);
  if (!calculator) throw new RangeError(`Unknown calculator key "${key}"`);
  const measure = createMeasureContext(settings);
  const completeInputs = applyFieldDefaults(calculator.fields, inputs);
  // On Node 20 a spread creates hidden classes on every call here, which grows the server's heap.
  const values = Object.assign({}, measure, completeInputs);
  const errors = validateFields([...calculator.fields, ...SETTING_FIELDS], values, measure);
  if (errors) return { errors };
  const result = calculator.computeInSlices
    ? yield* calculator.computeInSlices(completeInputs, measure)
    : calculator.compute(completeInputs, measure);
  return result.errors ? result : { diagrams: [], needs: [], fabrics: [], tip: null, ...result };
}

/** Runs one calculator. Omitted inputs and settings take their defaults. Lengths are inches. */
export function calculate(key, inputs, settings) {
  return runToCompletion(calculateInSlices(key, inputs, settings));
}
