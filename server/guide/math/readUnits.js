import { CM_PER_INCH } from '../../../src/constants/units.js';
import { isNamedSize, isYardage } from '../mentions/readMentions.js';
import { isTypical } from './assignMentions.js';

const getUnitSystem = unit => (['mm', 'cm', 'm'].includes(unit) ? 'metric' : 'imperial');

/** Returns the `units` and `buyingUnits` that a message is written in or asks for, where it shows them. */
export function readUnits({ mentions, outline }) {
  const units = {};
  const measurements = mentions.filter(mention => mention.unit && !isYardage(mention));
  // A 40 x 52 in quilt on 112 cm fabric is sewn in inches.
  const size = measurements.find(({ kind }) => kind === 'size') ?? measurements[0];
  const yardage = mentions.find(isYardage);
  if (size) units.units = getUnitSystem(size.unit);
  // Many sew in inches and buy in meters, but nobody does the reverse.
  if (units.units === 'metric') units.buyingUnits = 'metric';
  if (yardage) units.buyingUnits = getUnitSystem(yardage.unit);

  if (/\b(in|many|the|SIZE) yard\b/.test(outline)) units.buyingUnits = 'imperial';
  if (/\b(in|many|the|SIZE) (meter|metric)\b|\bmeterag\b/.test(outline)) units.buyingUnits = 'metric';
  if (!size && /\binch\b/.test(outline) && !/\b(many|per|an) inch\b/.test(outline)) units.units = 'imperial';
  if (/\b(centimeter|metric)\b/.test(outline)) {
    Object.assign(units, { units: 'metric', buyingUnits: 'metric' });
  }
  return units;
}

/** Returns a mention of `request` that has no unit, and is a usual size only in the other unit system. */
export function findUnitDoubt({ assignments, measure, hasCertainUnits }) {
  if (hasCertainUnits) return undefined;
  const scale = measure.units === 'metric' ? CM_PER_INCH : 1 / CM_PER_INCH;
  return assignments.find(({ mention, slot, values }) => {
    if (mention.unit || isNamedSize(mention) || slot.field.type !== 'length' || isTypical(values, slot)) {
      return false;
    }
    return isTypical(
      Object.fromEntries(Object.entries(values).map(([path, value]) => [path, value * scale])),
      slot,
    );
  })?.mention;
}
