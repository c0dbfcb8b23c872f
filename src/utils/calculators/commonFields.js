import { MAX_PIECE_COUNT } from '../../constants/limits.js';
import { INCHES_PER_UNIT } from '../../constants/units.js';

/** The smallest piece or strip that the calculators cut. */
export const MIN_CUT_IN = 0.25;
const MAX_BLOCKS_PER_SIDE = 60;

export const CUTTING_SETTING_NAMES = ['buyingUnits', 'usableWidthIn', 'squaringAllowanceIn'];
export const PIECING_SETTING_NAMES = ['seamAllowanceIn', ...CUTTING_SETTING_NAMES];

/** The `default` and `metricExample` of a length field. */
export function defineExample(inches, centimeters) {
  return { default: inches, metricExample: centimeters * INCHES_PER_UNIT.cm };
}

/** Makes `fields` visible only while the input `name` equals `value`. */
export function showFieldsWhen(name, value, fields) {
  return fields.map(field => ({ ...field, isVisible: inputs => inputs[name] === value }));
}

export function defineCountField(defaultCount, keywords) {
  return {
    name: 'count',
    type: 'count',
    label: 'How many',
    default: defaultCount,
    min: 1,
    max: MAX_PIECE_COUNT,
    keywords,
  };
}

/** `projectProperty` names the project property that fills the field. */
export const QUILT_SIZE_FIELDS = [
  {
    name: 'widthIn',
    type: 'length',
    label: 'Finished width',
    ...defineExample(60, 150),
    keywords: ['wide', 'width'],
    projectProperty: 'finishedWidthIn',
  },
  {
    name: 'lengthIn',
    type: 'length',
    label: 'Finished length',
    ...defineExample(80, 200),
    keywords: ['long', 'length'],
    projectProperty: 'finishedLengthIn',
  },
];

export const BINDING_STRIP_FIELD = {
  name: 'stripWidthIn',
  type: 'length',
  label: 'Cut strip width',
  ...defineExample(2.5, 6.5),
  min: 0.75,
  max: 8,
  keywords: ['strip'],
};

export const FINISHED_SIZE_FIELD = {
  name: 'finishedIn',
  type: 'length',
  label: 'Finished size',
  ...defineExample(4, 10),
  keywords: ['finished'],
};

export const TRIM_FIELD = {
  name: 'trim',
  type: 'toggle',
  label: 'Cut oversized and trim',
  default: false,
  keywords: ['trim', 'oversize', 'oversized', 'square up'],
};

export const DIRECTIONAL_FIELD = {
  name: 'directional',
  type: 'toggle',
  label: 'One-way print',
  default: false,
  keywords: ['directional', 'one-way', 'stripe', 'nap'],
};

export const STITCH_AND_FLIP_OPTION = {
  value: 'stitch_and_flip',
  label: 'Stitch and flip',
  keywords: ['stitch and flip', 'sew and flip', 'flip', 'snowball', 'one at a time'],
};

export const BLOCK_FIELD = {
  name: 'blockIn',
  type: 'length',
  label: 'Finished block',
  ...defineExample(12, 30),
  min: 0.5,
  keywords: ['block'],
};

export const OPTIONAL_SASHING_FIELD = {
  name: 'sashingIn',
  type: 'length',
  label: 'Finished sashing',
  default: 0,
  min: 0,
  emptyValue: 0,
  keywords: ['sashing', 'sash', 'lattice'],
};

export const BLOCK_COUNT_FIELDS = [
  { name: 'across', label: 'Blocks across', default: 4, keywords: ['across', 'columns'] },
  { name: 'down', label: 'Blocks down', default: 5, keywords: ['down', 'rows'] },
].map(field => ({ ...field, type: 'count', min: 1, max: MAX_BLOCKS_PER_SIDE }));

export const EDGE_CORNERSTONES_FIELD = {
  name: 'edgeCornerstones',
  type: 'choice',
  label: 'Cornerstones at the edge',
  default: 'whole',
  options: [
    { value: 'whole', label: 'Whole cornerstones', keywords: ['whole cornerstones'] },
    { value: 'halved', label: 'Halved at the edge', keywords: ['halved', 'half cornerstones'] },
  ],
  isVisible: inputs => inputs.sashingIn > 0,
};

export const GRAIN_FIELD = {
  name: 'grain',
  type: 'choice',
  label: 'Grain',
  default: 'crosswise',
  options: [
    { value: 'crosswise', label: 'Crosswise', keywords: ['WOF', 'pieced', 'cross grain'] },
    { value: 'lengthwise', label: 'Lengthwise', keywords: ['LOF', 'unpieced', 'length of fabric'] },
  ],
};
