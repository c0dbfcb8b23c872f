// The words that a stash spreadsheet may use, in lowercase and without punctuation.

export const COLUMN_HEADINGS = {
  name: [
    'name',
    'fabric name',
    'print name',
    'item name',
    'fabric',
    'fabrics',
    'title',
    'print',
    'item',
    'description',
  ],
  color: ['color', 'colors', 'color family', 'main color', 'color group'],
  value: ['value', 'color value', 'shade', 'tone'],
  cut: ['cut', 'cut type', 'type of cut', 'precut', 'cut size', 'type'],
  amount: ['amount', 'yardage', 'meterage', 'amount left', 'on hand', 'how much'],
  size: ['size', 'dimensions'],
  unit: ['unit', 'units'],
  width: ['width', 'fabric width', 'wof'],
  length: ['length', 'fabric length'],
  quantity: ['quantity', 'qty', 'count', 'pieces', 'pcs', 'number of pieces', 'how many'],
  fiber: ['fiber', 'fiber content', 'content', 'material', 'fabric type'],
  designerLine: [
    'designer line',
    'designer or line',
    'designer and line',
    'designer collection',
    'line',
    'fabric line',
    'collection',
    'range',
  ],
  designer: ['designer', 'brand', 'manufacturer', 'maker'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'description'],
  projects: ['projects', 'project'],
  swatch: ['swatch'],
  added: ['added utc'],
};

/** For each color family: its names, and the names of shades that also imply a light or a dark value. */
export const COLOR_WORDS = {
  red: { plain: ['red', 'scarlet', 'crimson', 'cherry'], dark: ['burgundy', 'maroon', 'wine'] },
  orange: { plain: ['orange', 'rust', 'coral', 'tangerine'], light: ['peach', 'apricot'] },
  yellow: { plain: ['yellow', 'gold', 'mustard', 'ochre'], light: ['lemon', 'butter'] },
  green: { plain: ['green', 'olive', 'sage', 'lime', 'emerald'], light: ['mint'] },
  teal: { plain: ['teal', 'turquoise'], light: ['aqua'] },
  blue: { plain: ['blue', 'cobalt', 'denim'], dark: ['navy', 'indigo'] },
  purple: { plain: ['purple', 'violet', 'mauve'], light: ['lavender', 'lilac'], dark: ['plum', 'eggplant'] },
  pink: { plain: ['pink', 'fuchsia', 'magenta'], light: ['blush'] },
  brown: { plain: ['brown', 'taupe'], light: ['tan', 'beige', 'khaki'], dark: ['chocolate'] },
  gray: { plain: ['gray', 'grey', 'slate'], light: ['silver'], dark: ['charcoal'] },
  black: { dark: ['black'] },
  white: { light: ['white', 'cream', 'creme', 'ivory', 'ecru', 'offwhite'] },
};

export const VALUE_WORDS = {
  light: ['light', 'lt', 'l', 'pale', 'pastel'],
  medium: ['medium', 'med', 'mid', 'm'],
  dark: ['dark', 'dk', 'd', 'deep'],
};

/** Regular expression sources for a whole cut name. An optional plural "s" follows each. */
export const CUT_PATTERNS = {
  fat_quarter: 'f ?q|fat ?(quarter|qtr|q|1 4|¼)',
  fat_eighth: 'f ?[8e]|fat ?(eighth?|8th|1 8|⅛)',
  yardage: 'yardage|met(er|re?)age|by the (yard|meter|metre)|bolt|wide ?back',
  precut_strip: '((pre ?cut|jelly ?roll|(2 5|2 1 2|2 ?½)( ?in| inch)?) )?strip',
  charm: 'charm( square)?|(5|five)( ?in| inch)? square',
  ten_inch_square: '((10|ten)( ?in| inch)?|layer ?cake) square',
  scrap: 'scrap|remnant|off ?cut',
};

/** Names of packs, whose number of pieces varies by maker. */
export const PACK_PATTERNS = {
  fat_quarter: '(fq|fat ?quarter) bundle',
  precut_strip: 'jelly ?roll',
  charm: 'charm ?pack',
  ten_inch_square: 'layer ?cake',
};
