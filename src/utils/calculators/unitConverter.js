import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { CM_PER_INCH, INCHES_PER_UNIT, INCHES_PER_YARD } from '../../constants/units.js';
import { createIndexes } from '../diagram/grid.js';
import { createOptions } from '../fields/options.js';
import { formatInUnit, formatPurchase, roundFinishedSize } from '../measure/index.js';
import { defineExample } from './commonFields.js';

/** `counterpart` is the unit of the other system that is used for the same things. */
const UNITS = {
  in: { label: 'Inches', counterpart: 'cm' },
  yd: { label: 'Yards', counterpart: 'm' },
  cm: { label: 'cm', counterpart: 'in' },
  m: { label: 'Meters', counterpart: 'yd' },
};

const formatWithUnit = (inches, unit) => `${formatInUnit(inches, unit)} ${unit}`;

const EIGHTHS_TABLE = {
  title: 'Parts of a yard',
  rows: createIndexes(8).map(index =>
    ['yd', 'in', 'cm'].map(unit => formatWithUnit(((index + 1) * INCHES_PER_YARD) / 8, unit)),
  ),
};

export const unitConverter = {
  key: 'unit_converter',
  title: 'Unit converter',
  group: 'Conversion',
  summary: 'Inches, yards, centimeters and meters',
  keywords: [
    'convert',
    'conversion',
    'metric',
    'imperial',
    'cm',
    'metres',
    'centimetres',
    'decimal',
    'fraction',
  ],
  motif: 'ruler',
  fields: [
    {
      name: 'unit',
      type: 'choice',
      label: 'Measured in',
      default: 'yd',
      metricExample: 'm',
      options: createOptions(UNITS),
    },
    {
      name: 'lengthIn',
      type: 'yardage',
      label: 'Length',
      ...defineExample(54, 150),
      max: MAX_YARDAGE_IN,
      getUnit: inputs => inputs.unit,
    },
  ],
  settingNames: [],
  hasOwnUnits: true,

  compute({ lengthIn, unit }) {
    const format = targetUnit => formatWithUnit(lengthIn, targetUnit);
    const { counterpart } = UNITS[unit];
    const otherUnits = Object.keys(UNITS).filter(key => key !== unit && key !== counterpart);
    return {
      values: {
        inches: lengthIn,
        yards: lengthIn / INCHES_PER_YARD,
        centimeters: lengthIn * CM_PER_INCH,
        meters: lengthIn / INCHES_PER_UNIT.m,
      },
      headline: format(counterpart),
      detail: [unit, ...otherUnits].map(format).join(' = '),
      steps: [
        { text: `${format('in')} ÷ ${INCHES_PER_YARD}`, result: format('yd') },
        { text: `${format('in')} × ${CM_PER_INCH}`, result: format('cm') },
        {
          text: 'The nearest mark on an inch ruler',
          result: formatWithUnit(roundFinishedSize(lengthIn, 'imperial'), 'in'),
        },
        {
          text: 'To have at least this much, ask the shop for',
          result: `${formatPurchase(lengthIn, 'imperial')} or ${formatPurchase(lengthIn, 'metric')}`,
        },
      ],
      table: EIGHTHS_TABLE,
    };
  },
};
