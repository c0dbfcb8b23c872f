/** The 12 color families, each with a swatch color for each value. */
export const COLOR_FAMILIES = {
  red: { label: 'Red', light: '#EFB0A3', medium: '#CF5742', dark: '#7E2418' },
  orange: { label: 'Orange', light: '#F8CFA5', medium: '#D9772B', dark: '#8A4212' },
  yellow: { label: 'Yellow', light: '#F9E7BD', medium: '#C4901F', dark: '#7D5C10' },
  green: { label: 'Green', light: '#D5E5D6', medium: '#64916F', dark: '#2C4D38' },
  teal: { label: 'Teal', light: '#BFE3E0', medium: '#3B928F', dark: '#174E50' },
  blue: { label: 'Blue', light: '#C9D9EC', medium: '#4E7DB3', dark: '#22335A' },
  purple: { label: 'Purple', light: '#DCCDEA', medium: '#916FB3', dark: '#472B63' },
  pink: { label: 'Pink', light: '#F7D4DC', medium: '#D9708F', dark: '#8C2A4C' },
  brown: { label: 'Brown', light: '#E0CCB3', medium: '#A17A52', dark: '#523620' },
  gray: { label: 'Gray', light: '#DCDDE0', medium: '#878B94', dark: '#44474F' },
  black: { label: 'Black', light: '#B8B8BA', medium: '#737376', dark: '#1C1C20' },
  white: { label: 'White or cream', light: '#FAF6EC', medium: '#A39D8E', dark: '#66625A' },
};

export const FABRIC_VALUE_LABELS = { light: 'Light', medium: 'Medium', dark: 'Dark' };

/** The usable area of one yard of 40 in fabric. */
export const SQ_IN_PER_YARD = 1440;

/**
 * `widthIn` runs from selvage to selvage, and a null dimension has no standard size.
 * `yardsEach` is the yardage that one precut stands for on the shopping list.
 */
export const CUT_TYPES = {
  fat_quarter: { label: 'Fat quarter', widthIn: 22, lengthIn: 18, yardsEach: 1 / 4 },
  fat_eighth: { label: 'Fat eighth', widthIn: 22, lengthIn: 9, yardsEach: 1 / 8 },
  yardage: { label: 'Yardage', widthIn: null, lengthIn: 36 },
  precut_strip: { label: 'Precut strip', widthIn: 42, lengthIn: 2.5, yardsEach: 100 / SQ_IN_PER_YARD },
  charm: { label: 'Charm square', widthIn: 5, lengthIn: 5, yardsEach: 25 / SQ_IN_PER_YARD },
  ten_inch_square: { label: '10 in square', widthIn: 10, lengthIn: 10, yardsEach: 100 / SQ_IN_PER_YARD },
  scrap: { label: 'Scrap', widthIn: null, lengthIn: null },
};

export const COMMON_FIBERS = [
  'Cotton',
  'Batik',
  'Flannel',
  'Linen',
  'Cotton and linen',
  'Lawn',
  'Minky',
  'Wool',
];

export const MAX_FABRIC_QUANTITY = 9999;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_DESCRIPTION_LENGTH = 200;

/** What is left of a cut counts as fabric only from this length up. */
export const MIN_REMNANT_LENGTH_IN = 2;
