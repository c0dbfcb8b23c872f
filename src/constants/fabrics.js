/** The 12 color families, each with its most recognizable color and a swatch color for each value. */
export const COLOR_FAMILIES = {
  red: { label: 'Red', typical: '#BF3B2F', light: '#EFB0A3', medium: '#CF5742', dark: '#7E2418' },
  orange: { label: 'Orange', typical: '#E07F2E', light: '#F8CFA5', medium: '#D9772B', dark: '#8A4212' },
  yellow: { label: 'Yellow', typical: '#F0C948', light: '#F9E7BD', medium: '#C4901F', dark: '#7D5C10' },
  green: { label: 'Green', typical: '#55895F', light: '#D5E5D6', medium: '#64916F', dark: '#2C4D38' },
  teal: { label: 'Teal', typical: '#2F8F8C', light: '#BFE3E0', medium: '#3B928F', dark: '#174E50' },
  blue: { label: 'Blue', typical: '#3F6FB0', light: '#C9D9EC', medium: '#4E7DB3', dark: '#22335A' },
  purple: { label: 'Purple', typical: '#8460AB', light: '#DCCDEA', medium: '#916FB3', dark: '#472B63' },
  pink: { label: 'Pink', typical: '#EE9DB4', light: '#F7D4DC', medium: '#D9708F', dark: '#8C2A4C' },
  brown: { label: 'Brown', typical: '#87603C', light: '#E0CCB3', medium: '#A17A52', dark: '#523620' },
  gray: { label: 'Gray', typical: '#878B94', light: '#DCDDE0', medium: '#878B94', dark: '#44474F' },
  black: { label: 'Black', typical: '#1C1C20', light: '#B8B8BA', medium: '#737376', dark: '#1C1C20' },
  white: {
    label: 'White or cream',
    typical: '#FFFDF7',
    light: '#FAF6EC',
    medium: '#A39D8E',
    dark: '#66625A',
  },
};

/** The families whose fabrics are rarely medium. */
export const USUAL_FABRIC_VALUES = { white: 'light', yellow: 'light', black: 'dark' };

/** The families that are the next best match for each family. */
export const NEIGHBORING_COLORS = {
  red: ['pink', 'orange'],
  orange: ['red', 'yellow', 'brown'],
  yellow: ['orange', 'white'],
  green: ['teal'],
  teal: ['green', 'blue'],
  blue: ['teal', 'purple'],
  purple: ['blue', 'pink'],
  pink: ['red', 'purple'],
  brown: ['orange', 'black'],
  gray: ['black', 'white'],
  black: ['gray', 'brown'],
  white: ['gray', 'yellow'],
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

export const STASH_SORT_LABELS = { newest: 'Newest', name: 'Name', color: 'Color', amount: 'Most fabric' };

export const FAT_CUT_TYPES = ['fat_quarter', 'fat_eighth'];
