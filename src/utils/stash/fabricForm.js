import { CUT_TYPES, MAX_FABRIC_QUANTITY } from '../../constants/fabrics.js';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { validateFields } from '../fields/validateFields.js';
import { fabricSchema } from '../storage/schemas/fabric.js';

export const QUANTITY_FIELD = {
  name: 'quantity',
  type: 'count',
  label: 'How many',
  min: 1,
  max: MAX_FABRIC_QUANTITY,
};

const YARDAGE_FIELDS = [
  { name: 'lengthIn', type: 'yardage', label: 'Length', max: MAX_YARDAGE_IN },
  { name: 'widthIn', type: 'length', label: 'Width' },
];
const PIECE_FIELDS = [
  { name: 'widthIn', type: 'length', label: 'Width' },
  { name: 'lengthIn', type: 'length', label: 'Length' },
];

export const NO_PHOTO = { photoPath: null, thumbnailPath: null, averageColor: null };

export const getSizeFields = cutType => (cutType === 'yardage' ? YARDAGE_FIELDS : PIECE_FIELDS);

/** The cut type with its standard dimensions. */
export function getCutValues(cutType, settings) {
  const { widthIn, lengthIn } = CUT_TYPES[cutType];
  return { cutType, widthIn: cutType === 'yardage' ? settings.usableWidthIn : widthIn, lengthIn };
}

/** The values of the fabric editor, in which a missing text is ''. `fabric` may be partial. */
export function createFabricValues(fabric, settings) {
  return {
    ...NO_PHOTO,
    ...getCutValues(fabric.cutType ?? 'fat_quarter', settings),
    name: '',
    colorFamily: null,
    value: 'medium',
    quantity: 1,
    fiber: 'Cotton',
    projectIds: [],
    ...fabric,
    designerLine: fabric.designerLine ?? '',
    notes: fabric.notes ?? '',
  };
}

export function convertValuesToFabric(values) {
  return { ...values, designerLine: values.designerLine.trim() || null, notes: values.notes.trim() || null };
}

/** The first message of `schema` for each property in `names` that `values` gets wrong. */
export function validateProperties(schema, names, values) {
  const entries = names.map(name => [
    name,
    schema.shape[name].safeParse(values[name]).error?.issues[0].message,
  ]);
  return Object.fromEntries(entries.filter(([, message]) => message));
}

/** Returns messages by field name. */
export function validateFabricValues(values, measure) {
  return {
    ...validateProperties(fabricSchema, ['name', 'designerLine', 'fiber', 'notes'], values),
    ...(values.colorFamily === null && { colorFamily: 'Choose the nearest color' }),
    ...validateFields([QUANTITY_FIELD, ...getSizeFields(values.cutType)], values, measure),
  };
}
