export const INCHES_PER_YARD = 36;
export const CM_PER_INCH = 2.54;
export const UNIT_SYSTEMS = ['imperial', 'metric'];

export const INCHES_PER_UNIT = {
  in: 1,
  ft: 12,
  yd: INCHES_PER_YARD,
  mm: 0.1 / CM_PER_INCH,
  cm: 1 / CM_PER_INCH,
  m: 100 / CM_PER_INCH,
};

export const SEWING_UNIT = { imperial: 'in', metric: 'cm' };
export const BUYING_UNIT = { imperial: 'yd', metric: 'm' };

export const SEWING_UNIT_OPTIONS = [
  { value: 'imperial', label: 'Inches' },
  { value: 'metric', label: 'Centimeters' },
];

export const BUYING_UNIT_OPTIONS = [
  { value: 'imperial', label: 'Yards' },
  { value: 'metric', label: 'Meters' },
];

/** Index n holds the glyph for n eighths. */
export const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
