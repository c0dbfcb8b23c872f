import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS } from '../../src/constants/fabrics.js';
import { putRecord } from '../../src/utils/storage/changes.js';

const PRINT_NAMES = [
  'Dot',
  'Gingham',
  'Stripe',
  'Plaid',
  'Floral',
  'Solid',
  'Paisley',
  'Toile',
  'Café Check',
];
const LINE_NAMES = ['Harbor', 'Picnic', 'Hedgerow', 'Meadow', 'Lantern', 'Thistle', 'Orchard', 'Tidepool'];
const FABRICS_PER_LINE = 20;
const START_TIME = Date.parse('2020-01-01T00:00:00Z');
const SPAN_SECONDS = 5 * 365 * 86_400;

/** Returns `getInteger(limit)`, which draws from 0 to limit - 1 with the Park-Miller generator. */
function createRandomSource() {
  let state = 1;
  return limit => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

function generateSize(cutType, getInteger) {
  if (cutType === 'yardage') return { widthIn: 40, lengthIn: 9 * (1 + getInteger(24)), quantity: 1 };
  if (cutType === 'scrap') return { widthIn: 4 + getInteger(16), lengthIn: 4 + getInteger(16), quantity: 1 };
  const { widthIn, lengthIn } = CUT_TYPES[cutType];
  return { widthIn, lengthIn, quantity: 1 + getInteger(cutType.startsWith('fat_') ? 4 : 42) };
}

/** Returns `count` complete fabric records without photos, in no order of age. They are the same on each call. */
export function generateFabrics(count) {
  const getInteger = createRandomSource();
  const pickOne = values => values[getInteger(values.length)];
  return Array.from({ length: count }, (_, index) => {
    const colorFamily = pickOne(Object.keys(COLOR_FAMILIES));
    const cutType = pickOne(Object.keys(CUT_TYPES));
    const lineIndex = Math.floor(index / FABRICS_PER_LINE);
    return {
      id: `generated-${index}`,
      createdAt: new Date(START_TIME + 1000 * getInteger(SPAN_SECONDS)).toISOString(),
      name: `${COLOR_FAMILIES[colorFamily].label} ${pickOne(PRINT_NAMES)} ${index + 1}`,
      photoPath: null,
      thumbnailPath: null,
      averageColor: null,
      colorFamily,
      value: pickOne(Object.keys(FABRIC_VALUE_LABELS)),
      cutType,
      ...generateSize(cutType, getInteger),
      fiber: 'Cotton',
      designerLine: `${LINE_NAMES[lineIndex % LINE_NAMES.length]} No. ${lineIndex + 1}`,
      notes: getInteger(4) === 0 ? `Prewashed. Bin ${1 + getInteger(30)}.` : null,
      projectIds: [],
    };
  });
}

export function addGeneratedFabrics(store, count) {
  return store.runTransaction(() => generateFabrics(count).map(fabric => putRecord('fabrics', fabric)));
}
