/** The parts of a quilt that take a fabric. */
export const PART_LABELS = {
  main: 'Main',
  background: 'Background',
  accent: 'Accent',
  plain: 'Plain squares',
  setting: 'Edge triangles',
  sashing: 'Sashing',
  cornerstone: 'Cornerstones',
  border1: 'Border 1',
  border2: 'Border 2',
  border3: 'Border 3',
  binding: 'Binding',
};

/** The parts inside blocks. Each may hold several fabrics, which the blocks take in rotation. */
export const MIXABLE_PARTS = ['main', 'background', 'accent', 'plain'];
export const BORDER_PARTS = ['border1', 'border2', 'border3'];

export const MAX_MIXED_FABRICS = 8;
export const MAX_BLOCKS_PER_SIDE = 30;

/** The resolution of quilt pictures on every screen. Drawing takes time in proportion to its square. */
export const PIXELS_PER_POINT = 2;

export const SETTING_LABELS = { straight: 'Straight', on_point: 'On point' };
export const EDGE_CORNERSTONE_LABELS = { whole: 'Whole', halved: 'Halved' };

export const ARRANGEMENT_LABELS = {
  aligned: 'All one way',
  woven: 'Woven',
  zigzag: 'Zigzag',
  diamonds: 'Diamonds',
  pinwheels: 'Pinwheels',
  furrows: 'Furrows',
  sunburst: 'Sunburst',
  barn_raising: 'Barn raising',
};

/** Finished sizes, in inches or centimeters. A grid cell is a multiple of `cellStep`, and at least `minCell`. */
export const SIZE_CHOICES = {
  imperial: {
    block: [3, 4, 4.5, 5, 6, 7, 7.5, 8, 9, 10, 10.5, 12, 13.5, 14, 15, 16, 18],
    sashing: [1, 1.5, 2, 2.5, 3, 4],
    border: [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10],
    cellStep: 0.25,
    minCell: 1,
  },
  metric: {
    block: [8, 9, 10, 12, 15, 18, 20, 21, 24, 25, 27, 28, 30, 32, 35, 36, 40, 42, 45],
    sashing: [2.5, 4, 5, 6, 8, 10],
    border: [2.5, 4, 5, 6, 8, 10, 12, 15, 18, 20, 25],
    cellStep: 0.5,
    minCell: 2.5,
  },
};

const defineSolid = (name, color, colorFamily) => ({ stashId: null, name, color, colorFamily });

/** Plain colors that stand for fabric not yet bought. */
export const SOLIDS = {
  cream: defineSolid('Cream', '#FAF1DC', 'white'),
  indigo: defineSolid('Indigo', '#2C4770', 'blue'),
  madder: defineSolid('Madder', '#BC4A34', 'red'),
  gold: defineSolid('Gold', '#E0A63A', 'yellow'),
  sage: defineSolid('Sage', '#7FA088', 'green'),
  sky: defineSolid('Sky', '#B4CAE4', 'blue'),
  denim: defineSolid('Denim', '#5B87BF', 'blue'),
  navy: defineSolid('Navy', '#1B2545', 'blue'),
  aqua: defineSolid('Aqua', '#A9DAD5', 'teal'),
  teal: defineSolid('Teal', '#23787A', 'teal'),
  mint: defineSolid('Mint', '#D5E5D6', 'green'),
  olive: defineSolid('Olive', '#858A3C', 'green'),
  forest: defineSolid('Forest', '#2C5640', 'green'),
  butter: defineSolid('Butter', '#F7E29A', 'yellow'),
  peach: defineSolid('Peach', '#F8C9A0', 'orange'),
  pumpkin: defineSolid('Pumpkin', '#DB7527', 'orange'),
  coral: defineSolid('Coral', '#E8836B', 'orange'),
  scarlet: defineSolid('Scarlet', '#C4232B', 'red'),
  wine: defineSolid('Wine', '#6F1F2E', 'red'),
  blush: defineSolid('Blush', '#F4CFC8', 'pink'),
  rose: defineSolid('Rose', '#D6678A', 'pink'),
  lilac: defineSolid('Lilac', '#C4B0DC', 'purple'),
  plum: defineSolid('Plum', '#5A3168', 'purple'),
  flax: defineSolid('Flax', '#D6C2A2', 'brown'),
  walnut: defineSolid('Walnut', '#64432B', 'brown'),
  white: defineSolid('White', '#FFFFFF', 'white'),
  silver: defineSolid('Silver', '#C6C8CD', 'gray'),
  slate: defineSolid('Slate', '#6A707C', 'gray'),
  black: defineSolid('Black', '#1C1C20', 'black'),
};

/** The fabrics of a new plan. */
export const STARTER_FABRICS = {
  main: [SOLIDS.indigo],
  background: [SOLIDS.cream],
  accent: [SOLIDS.madder, SOLIDS.gold],
  plain: [SOLIDS.sky],
  setting: [SOLIDS.sky],
  sashing: [SOLIDS.sage],
  cornerstone: [SOLIDS.madder],
  border1: [SOLIDS.madder],
  border2: [SOLIDS.indigo],
  border3: [SOLIDS.gold],
  binding: [SOLIDS.indigo],
};
