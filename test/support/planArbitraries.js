import fc from 'fast-check';
import { ARRANGEMENT_LABELS, MIXABLE_PARTS, PART_LABELS, SOLIDS } from '../../src/constants/quiltPlan.js';
import { createMeasureContext } from '../../src/utils/measure/index.js';
import { listAlternateKeys, listBlockSizes, listSizeChoices } from '../../src/utils/plan/sizeChoices.js';

const pickFrom = values => fc.constantFrom(...values);

/** Few enough that parts often share a fabric. */
const FABRIC_CHOICES = Object.values(SOLIDS).slice(0, 6);

const fabricsArbitrary = fc.record(
  Object.fromEntries(
    Object.keys(PART_LABELS).map(part => [
      part,
      fc.shuffledSubarray(FABRIC_CHOICES, { minLength: 1, maxLength: MIXABLE_PARTS.includes(part) ? 3 : 1 }),
    ]),
  ),
);

function createEditArbitrary(blocks, setting, units) {
  return fc
    .record({
      blockIn: pickFrom(listBlockSizes(blocks, units)),
      across: fc.integer({ min: 1, max: 5 }),
      down: fc.integer({ min: 1, max: 5 }),
      sashingIn: fc.oneof(fc.constant(0), pickFrom(listSizeChoices('sashing', units))),
      hasCornerstones: fc.boolean(),
      hasOuterSashing: fc.boolean(),
      edgeCornerstones: pickFrom(['whole', 'halved']),
      borderWidthsIn: fc.array(pickFrom(listSizeChoices('border', units)), { maxLength: 3 }),
      arrangement: pickFrom(Object.keys(ARRANGEMENT_LABELS)),
      fabrics: fabricsArbitrary,
    })
    .map(edit => ({ ...edit, ...blocks, setting }));
}

/** Generates `{ edit, measure }` for any design that the editor offers with `blockKey` and `setting`. */
export function createPlanArbitrary(blockKey, setting) {
  return pickFrom(['imperial', 'metric']).chain(units =>
    pickFrom([null, 'plain', ...listAlternateKeys(blockKey, units)])
      .chain(key => pickFrom([null, key]))
      .chain(alternateKey => createEditArbitrary({ blockKey, alternateKey }, setting, units))
      .map(edit => ({ edit, measure: createMeasureContext({ units }) })),
  );
}
