import { STANDARD_SIZES } from '../../constants/standardSizes.js';
import { INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';

/** The finished size for `key` of STANDARD_SIZES, rounded to whole inches or centimeters. */
export function getStandardQuiltSize(key, units) {
  const { widthIn, lengthIn } = STANDARD_SIZES.find(size => size.key === key);
  const stepIn = INCHES_PER_UNIT[SEWING_UNIT[units]];
  return { widthIn: Math.round(widthIn / stepIn) * stepIn, lengthIn: Math.round(lengthIn / stepIn) * stepIn };
}
