export const SETTINGS_ID = 'current';

export const DEFAULT_SETTINGS = {
  units: 'imperial',
  buyingUnits: 'imperial',
  seamAllowanceIn: 0.25,
  usableWidthIn: 40,
  wideBackWidthIn: 108,
  squaringAllowanceIn: 2,
};

/** Field declarations of the numeric settings, shared by forms, storage and the server. */
export const SETTING_FIELDS = [
  {
    name: 'seamAllowanceIn',
    type: 'length',
    label: 'Seam allowance',
    min: 0.125,
    max: 1,
    hint: 'Patchwork is usually sewn at ¼ in or 0.75 cm.',
  },
  {
    name: 'usableWidthIn',
    type: 'length',
    label: 'Usable fabric width',
    min: 10,
    max: 200,
    hint: 'What is left once the selvages are off.',
  },
  {
    name: 'wideBackWidthIn',
    type: 'length',
    label: 'Wide-back width',
    min: 40,
    max: 200,
    hint: 'Extra-wide fabric sold for backs.',
  },
  {
    name: 'squaringAllowanceIn',
    type: 'length',
    label: 'Squaring allowance',
    min: 0,
    max: 18,
    hint: 'Extra on each length you buy, to straighten the cut edge.',
  },
];
