import { SETTING_FIELDS } from '../../../src/constants/settings.js';
import { calculators } from '../../../src/utils/calculators/index.js';
import { tokenize } from '../language/tokenize.js';
import { getExtraFields } from './extras.js';
import { SLOT_PHRASING } from './slotPhrasing.js';

// A slot is what one mention can fill: a numeric field, or a width field together with its length field.

const NUMERIC_TYPES = ['length', 'yardage', 'count', 'number', 'money'];

function findLengthField(field, fields) {
  const lengthName =
    { widthIn: 'lengthIn', across: 'down' }[field.name] ?? field.name.replace(/(Width)?In$/, 'LengthIn');
  return fields.find(other => other !== field && other.name === lengthName);
}

/** A default above 0 on a main field is only an example, so the quilter has to give that input. */
const getDeclaredNeed = field => (field.default > 0 && !field.advanced ? 'required' : 'cued');

function createSlots(calculatorKey, fields, listName) {
  const getPath = field => (listName ? `${listName}.${field.name}` : field.name);
  const slotFields = fields.filter(field => NUMERIC_TYPES.includes(field.type) || SLOT_PHRASING[field.name]);
  const lengthFields = slotFields.map(field => findLengthField(field, slotFields));
  return slotFields.flatMap((field, index) => {
    if (lengthFields.includes(field)) return [];
    const path = getPath(field);
    const lengthField = lengthFields[index];
    const phrasing = { ...SLOT_PHRASING[path], ...SLOT_PHRASING[`${calculatorKey}:${path}`] };
    const label = field.label.toLowerCase();
    const cueText = [...(field.keywords ?? []), phrasing.cues ?? ''].join(' , ');
    return {
      label,
      question: `What is the ${label}?`,
      need: getDeclaredNeed(field),
      typical: [field.min ?? 0, field.max ?? Infinity],
      ...phrasing,
      cues: createCueSet(cueText),
      declaredCues: createCueSet(field.keywords?.join(' , ') ?? label),
      sentenceCues: createCueSet(phrasing.sentenceCues ?? ''),
      otherNouns: createCueSet(phrasing.otherNouns ?? ''),
      field,
      path,
      lengthField,
      lengthPath: lengthField && getPath(lengthField),
      // A block or a piece is square unless a second side is given.
      hasOptionalLength: Boolean(lengthField) && !/width|across/i.test(field.name),
      listName,
    };
  });
}

function createCueSet(text) {
  return new Set(tokenize(text).flatMap(({ term }) => (term === ',' ? [] : term)));
}

function createCalculatorSlots(calculator) {
  const { key, fields, settingNames } = calculator;
  const settingFields = SETTING_FIELDS.filter(field => settingNames.includes(field.name));
  return [
    ...createSlots(key, fields),
    ...fields.flatMap(field => (field.type === 'list' ? createSlots(key, field.itemFields, field.name) : [])),
    ...createSlots(key, [...getExtraFields(calculator), ...settingFields]),
  ];
}

const SLOTS_BY_KEY = new Map(
  calculators.map(calculator => [calculator.key, createCalculatorSlots(calculator)]),
);

export const getSlots = calculator => SLOTS_BY_KEY.get(calculator.key);

export const ALL_CUES = new Set([...SLOTS_BY_KEY.values()].flat().flatMap(slot => [...slot.cues]));
