import {
  BATTING_TYPES,
  QUILT_USES,
  QUILTING_DENSITIES,
  WARMTH_LEVELS,
} from '../../constants/battingTypes.js';
import { SETTING_FIELDS } from '../../constants/settings.js';
import { BUYING_UNIT_OPTIONS } from '../../constants/units.js';
import { findCalculator } from '../calculators/index.js';
import { createOptions } from '../fields/options.js';
import { MEASUREMENT_FIELDS, REFERENCE_SIZE_FIELDS } from './squareness.js';

const MAX_PRICE_CENTS = 1_000_000;

const findField = (fields, name) => fields.find(field => field.name === name);
const pickCalculatorFields = (key, names) => names.map(name => findField(findCalculator(key).fields, name));

function createChoiceField(name, label, defaultValue, labelsByValue) {
  return { name, label, type: 'choice', default: defaultValue, options: createOptions(labelsByValue) };
}

export const SIZE_FIELDS = pickCalculatorFields('backing', ['widthIn', 'lengthIn']);
export const BACKING_TYPE_FIELDS = pickCalculatorFields('backing', ['type']);

/** The two widths have no `default`: they follow the settings until the user measures this fabric. */
export const BACKING_FABRIC_FIELDS = [
  { ...findField(SETTING_FIELDS, 'usableWidthIn'), label: 'Fabric width', hint: 'Inside the selvages' },
  { ...findField(SETTING_FIELDS, 'wideBackWidthIn'), hint: 'Measure after washing' },
  { ...findField(findCalculator('backing').fields, 'directional'), hint: 'Keeps a picture or a nap upright' },
  ...pickCalculatorFields('backing', ['repeatIn', 'crossRepeatIn', 'overhangIn']),
];

export const PRICE_FIELD_NAMES = { pieced: 'piecedPriceCents', wide: 'widePriceCents' };

export const PRICE_FIELDS = [
  { name: PRICE_FIELD_NAMES.pieced, label: 'Fabric price' },
  { name: PRICE_FIELD_NAMES.wide, label: 'Wide-back price' },
].map(field => ({ ...field, type: 'money', default: null, optional: true, min: 0, max: MAX_PRICE_CENTS }));

export const BINDING_FIELDS = [
  createChoiceField('bindingCalculatorKey', 'Binding grain', 'binding_straight', {
    binding_straight: 'Straight',
    binding_bias: 'Bias',
  }),
  ...pickCalculatorFields('binding_straight', ['stripWidthIn']),
];

export const BATTING_QUESTION_FIELDS = [
  createChoiceField('use', 'What is it for?', 'bed', QUILT_USES),
  createChoiceField('warmth', 'How warm?', 'medium', WARMTH_LEVELS),
  createChoiceField('density', 'How closely quilted?', 'moderate', QUILTING_DENSITIES),
];

export const BATTING_SIZE_FIELDS = [
  ...pickCalculatorFields('batting', ['form', 'rollWidthIn']),
  ...pickCalculatorFields('backing', ['overhangIn']),
];

export const ESTIMATE_FIELDS = findCalculator('longarm_cost').fields.filter(field => !field.projectProperty);

/** Free text, printed on the handover sheet. */
export const WISH_FIELDS = [
  { name: 'thread', label: 'Thread color', maxLength: 200, placeholder: 'To blend in or to show' },
  {
    name: 'pattern',
    label: 'Quilting pattern',
    maxLength: 200,
    placeholder: 'Edge to edge, or custom',
  },
  {
    name: 'notes',
    label: 'Notes',
    maxLength: 600,
    multiline: true,
    placeholder: 'Due date, areas to avoid, trimming',
  },
  { name: 'contact', label: 'Your name and phone', maxLength: 120 },
];

/** Every choice that a project remembers, apart from the wishes. */
export const CHOICE_FIELDS = [
  ...BACKING_TYPE_FIELDS,
  ...pickCalculatorFields('backing', ['layout']),
  ...BACKING_FABRIC_FIELDS,
  ...PRICE_FIELDS,
  { name: 'priceUnits', type: 'choice', default: 'imperial', options: BUYING_UNIT_OPTIONS },
  ...BINDING_FIELDS,
  ...BATTING_QUESTION_FIELDS,
  {
    name: 'battingKey',
    type: 'choice',
    default: null,
    optional: true,
    options: Object.keys(BATTING_TYPES).map(value => ({ value })),
  },
  ...BATTING_SIZE_FIELDS,
  ...MEASUREMENT_FIELDS,
  ...REFERENCE_SIZE_FIELDS,
  ...ESTIMATE_FIELDS,
];
