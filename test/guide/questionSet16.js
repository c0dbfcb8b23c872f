import { createSize, expectCalculation, expectNoFigures, expectText } from './expectations.js';

/** Model-written questions, each with the check on its reply. An array is a conversation. */
export const QUESTION_SET_16 = [
  ['I want a 60x72 throw from 12" blocks, how many do I make', expectText(/30 blocks/)],
  [['how many blocks do I need', '60 x 80', '10 inch'], expectText(/48 blocks/)],
  ['what size quilt for a 60x80 mattress with a 10 inch drop', expectText(/80 × 90/)],
  ['queen bed, 16 inch drop and a 10 inch pillow tuck, what size', expectText(/92 × 106/)],
  ['how many 9" blocks for a twin', expectCalculation('quilt_size', { blockIn: 9 })],
  ['typical size of a full quilt', expectCalculation('standard_sizes', { size: 'us_full' })],
  ['how big is a single bed quilt in the UK', expectCalculation('standard_sizes', { size: 'uk_single' })],
  [
    '3 by 4 blocks on point, 10 inch blocks, finished size?',
    expectCalculation('on_point', { across: 3, down: 4, blockIn: 10 }),
  ],
  ['how wide is a quilt with five 12 inch blocks across on point', expectText(/84⅞|across and down/)],
  ['4x4 on point with 12" blocks and 2" sashing', expectText(/82 × 82/)],
  [
    'how many strips for a 2.5 inch border on a 36 by 48',
    expectCalculation('borders', { borders: [{ widthIn: 2.5 }] }),
  ],
  [
    'borders: 1", 3" and 5" on 50x50',
    expectCalculation('borders', { borders: [{ widthIn: 1 }, { widthIn: 3 }, { widthIn: 5 }] }),
  ],
  [
    "I'd like a border 6 inches wide cut lengthwise, top is 60x70",
    expectCalculation('borders', { grain: 'lengthwise', borders: [{ widthIn: 6 }] }),
  ],
  [
    ['how much fabric for borders', '55 x 65', '4'],
    expectCalculation('borders', { ...createSize(55, 65), borders: [{ widthIn: 4 }] }),
  ],
  [
    'I have 12 blocks in a 3x4 layout, each 14 inches, sashing 3 inches wide',
    expectCalculation('sashing', { across: 3, down: 4, blockIn: 14, sashingIn: 3 }),
  ],
  [
    'sashing for 4 columns and 6 rows of 8" blocks, 1.5" finished',
    expectCalculation('sashing', { across: 4, down: 6, blockIn: 8, sashingIn: 1.5 }),
  ],
  [['how many cornerstones for 5x5 blocks', '10 inch', '2 inch'], expectText(/36 cornerstones/)],
  [
    '2 inch sashing between 12 inch blocks, 4 by 5',
    expectCalculation('sashing', { blockIn: 12, sashingIn: 2, across: 4 }),
  ],
  [
    'what size center for a 10" square in a square',
    expectCalculation('square_in_square', { finishedIn: 10 }),
  ],
  [
    'square-in-a-square, 4 inch, stitch and flip',
    expectCalculation('square_in_square', { method: 'stitch_and_flip' }),
  ],
  [
    '40 hourglass units at 3" in 3 fabrics',
    expectCalculation('qst', { count: 40, finishedIn: 3, fabricCount: 3 }),
  ],
  [
    'how many squares do I need for 100 HSTs that finish at 2"',
    expectCalculation('hst', { count: 100, finishedIn: 2 }),
  ],
  ['60 geese at 4" wide', expectCalculation('flying_geese', { count: 60, finishedWidthIn: 4 })],
  [
    'allow for 3% shrinkage on a 70x90',
    expectCalculation('shrinkage', { percent: 3, ...createSize(70, 90) }),
  ],
  [
    'if my fabric shrinks five percent how much do I buy to end up with 2 yards',
    expectCalculation('shrinkage', { percent: 5, fabricLengthIn: 72 }),
  ],
  ['10 inch square with 3% shrinkage', expectCalculation('shrinkage', { widthIn: 10 })],
  ['shrinkage of 15% on 60x80', expectNoFigures(/10/)],
  ['add seam allowance to a 3x5 rectangle', expectText(/3½ × 5½/)],
  ['I want my squares to finish at 4 inches, what do I cut', expectText(/Cut 4½/)],
  ['cut size for 8" finished with a 1/2 inch seam', expectText(/Cut 9 in/)],
  ['2.5 inch strips finish at what width', expectText(/2 in finished/)],
  [
    'how many 3 inch strips from 40 inches of fabric',
    expectCalculation('strips', { stripWidthIn: 3, fabricLengthIn: 40 }),
  ],
  ['eight 5" strips, how many yards', expectCalculation('strips', { count: 8, stripWidthIn: 5 })],
  ['how many 6.5 cm strips from 1.5 m', expectText(/23 strips/)],
  [
    'how many 2x3 pieces can I get out of a 10 inch square',
    expectCalculation('cut_list', { fabricWidthIn: 10, pieceWidthIn: 2 }),
  ],
  [
    "I've got a piece 22 by 30, how many 4 inch squares",
    expectCalculation('cut_list', { fabricWidthIn: 22, pieceWidthIn: 4 }),
  ],
  ['how many charms from a layer cake', expectText(/4 pieces/)],
  [
    'fabric for 24 six inch squares and 48 three inch squares',
    expectCalculation('yardage', {
      pieces: [
        { widthIn: 6, count: 24 },
        { widthIn: 3, count: 48 },
      ],
    }),
  ],
  [
    'yardage for 50 squares that finish at 4"',
    expectCalculation('yardage', { pieces: [{ widthIn: 4.5, count: 50 }] }),
  ],
  [
    '(40) 3.5" squares from 42" fabric, how much',
    expectCalculation('yardage', { pieces: [{ widthIn: 3.5, count: 40 }], usableWidthIn: 42 }),
  ],
  [
    'bias binding, 2 inch strips, quilt 40 by 50, what size square',
    expectCalculation('binding_bias', { stripWidthIn: 2 }),
  ],
  ['batting for 90x90 with 6" extra all round', expectCalculation('batting', { overhangIn: 6 })],
  ['how many feet is 90 inches', expectText(/7\.5 ft/)],
  ['0.625 yards as a fraction', expectText(/⅝/)],
  ['how many square inches is a 60x80 quilt', expectText(/4800/)],
  ['longarm 70x80 at 2 cents plus 8% tax', expectText(/120\.96/)],
  ['$0.0175 per square inch for 80 x 80', expectText(/112\.00/)],
  ['custom quilting is 6 cents, 50x50, min charge $100', expectText(/150\.00/)],
  ['backing for 60 x 80 with vertical seams', expectCalculation('backing', { layout: 'upright' })],
  ['backing for 60x80, the print has a 24 inch repeat', expectCalculation('backing', { repeatIn: 24 })],
  ['backing for a 60 by 80 with no overhang', expectCalculation('backing', { overhangIn: 0 })],
  ['binding 60x80 with 15 inches extra for joining', expectNoFigures(/15/)],
  ['how much backing for 60-80', expectText(/size|60 × 80/)],
  [
    'binding for 60x80, I cut my strips 2 1/4 and my fabric is 42 wide',
    expectCalculation('binding_straight', { stripWidthIn: 2.25, usableWidthIn: 42 }),
  ],
  ['backing and batting for 58x72', expectText(/Backing: Buy/, /Batting: /)],
  ['what do I need to finish a 60x70 top', expectText(/backing/i, /binding/i)],
  [['3" HSTs', 'how much fabric for 80'], expectCalculation('hst', { count: 80, finishedIn: 3 })],
  [['5/8 yard in cm', 'and 3/4?'], expectText(/68\.58/)],
  [
    ['how many 5" squares from a fat quarter', 'what about 4 inch'],
    expectCalculation('cut_list', { pieceWidthIn: 4, fabricWidthIn: 22 }),
  ],
  [
    ['setting triangles for 12" blocks', 'and for 10?'],
    expectCalculation('setting_triangles', { blockIn: 10 }),
  ],
];
