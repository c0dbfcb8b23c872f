import {
  createMetricSize,
  createSize,
  expectAnswer,
  expectCalculation,
  expectNoFigures,
  expectOffTopic,
  expectText,
  expectUnsure,
} from './expectations.js';

/** Model-written questions, each with the check on its reply. An array is a conversation. */
export const QUESTION_SET_1 = [
  [
    'my top measures 72" by 90", how many yards do I need for the back?',
    expectCalculation('backing', createSize(72, 90)),
  ],
  [
    "I need backing fabric for a quilt that's 54 wide and 66 long",
    expectCalculation('backing', createSize(54, 66)),
  ],
  ['bakcing for 48x60', expectCalculation('backing', createSize(48, 60))],
  [
    'How much 108" wide backing for a 90x100 quilt',
    expectCalculation('backing', { ...createSize(90, 100), type: 'wide' }),
  ],
  [
    ['backing for 60x80', 'what about 108 wide?'],
    expectCalculation('backing', { ...createSize(60, 80), type: 'wide' }),
  ],
  [['backing for 60x80', 'make it 70x90'], expectCalculation('backing', createSize(70, 90))],
  [
    'how much 42" wide fabric to back a 50 x 65 throw',
    expectCalculation('backing', { ...createSize(50, 65), usableWidthIn: 42 }),
  ],
  [
    'how much minky (58 inches wide) do i need to back a 36x48 baby quilt',
    expectCalculation('backing', { ...createSize(36, 48), usableWidthIn: 58 }),
  ],
  [
    'How many metres of backing for a 150 x 200 cm quilt?',
    expectCalculation('backing', createMetricSize(150, 200), /\d m\b/),
  ],
  ['quilt is 5 ft by 6 ft, how much backing', expectCalculation('backing', createSize(60, 72))],
  ['how much backing does a queen need', expectCalculation('backing', createSize(90, 95))],
  [
    'longarmer wants 6 inches extra on each side, top is 64x72. backing?',
    expectCalculation('backing', { ...createSize(64, 72), overhangIn: 6 }),
  ],
  ['how many strips to bind a 45x60', expectCalculation('binding_straight', createSize(45, 60), /6 strips/)],
  [
    'binding for 88 x 96 using two and a quarter inch strips',
    expectCalculation('binding_straight', { ...createSize(88, 96), stripWidthIn: 2.25 }),
  ],
  ['I want to bind a 50 inch square quilt', expectCalculation('binding_straight', createSize(50, 50))],
  [
    'what size square do I need for continuous bias binding on a 60 by 80',
    expectCalculation('binding_bias', createSize(60, 80), /29 in/),
  ],
  ['backing and binding for a 40 x 50 please', expectText(/Backing: Buy/, /6 strips/)],
  ['what size wadding do I need for 66 x 82', expectCalculation('batting', createSize(66, 82))],
  [['binding for 70x70', 'and batting?'], expectCalculation('batting', createSize(70, 70))],
  [
    'half square triangles finishing at 4.5", what do I cut?',
    expectCalculation('hst', { finishedIn: 4.5 }, /5⅜/),
  ],
  [
    'I need 48 HSTs, 2 inch finished, magic 8 method',
    expectCalculation('hst', { finishedIn: 2, count: 48, atATime: 8 }),
  ],
  ['4 at a time hst for 5" finished', expectCalculation('hst', { finishedIn: 5, atATime: 4 })],
  [
    'what size squares for 4 1/2 inch unfinished half-square triangles',
    expectCalculation('hst', { finishedIn: 4 }),
  ],
  [
    'what size HST do I get from 5 inch squares',
    expectCalculation('seam_allowance', { cutIn: 5, shape: 'half_square' }),
  ],
  ['hourglass blocks 6 inches finished', expectCalculation('qst', { finishedIn: 6 }, /7¼/)],
  [
    'cutting sizes for 2x4 flying geese',
    expectCalculation('flying_geese', { finishedWidthIn: 4 }, /5¼/, /2⅞/),
  ],
  [
    'I need 32 flying geese that finish 3" x 6"',
    expectCalculation('flying_geese', { finishedWidthIn: 6, count: 32 }),
  ],
  [
    '8 inch square in a square block, what are the pieces',
    expectCalculation('square_in_square', { finishedIn: 8 }),
  ],
  ['corner triangles for 10 inch blocks', expectCalculation('corner_triangles', { blockIn: 10 })],
  [
    ['side triangles for 9" blocks', 'and the corners?'],
    expectCalculation('corner_triangles', { blockIn: 9 }),
  ],
  [
    'how big will my quilt be with 10" blocks on point, 4 across and 5 down',
    expectCalculation('on_point', { blockIn: 10, across: 4, down: 5 }),
  ],
  [
    'how much fabric for a 5 inch border on a 50x60 top',
    expectCalculation('borders', { ...createSize(50, 60), borders: [{ widthIn: 5 }] }),
  ],
  [
    '2" inner border and 6" outer border around 48 x 64, mitred',
    expectCalculation('borders', {
      ...createSize(48, 64),
      borders: [{ widthIn: 2 }, { widthIn: 6 }],
      corners: 'mitered',
    }),
  ],
  [
    '12 inch blocks, 5 rows of 4, 2 inch sashing, no cornerstones',
    expectCalculation('sashing', { blockIn: 12, across: 4, down: 5, sashingIn: 2, cornerstones: false }),
  ],
  [
    'how many 10 inch blocks do I need for a 70 x 90 quilt',
    expectCalculation('quilt_size', { ...createSize(70, 90), blockIn: 10 }, /63 blocks/),
  ],
  ['how big is a twin quilt', expectCalculation('standard_sizes', { size: 'us_twin' })],
  [
    'how many 2.5 inch strips can I cut from a yard',
    expectCalculation('strips', { stripWidthIn: 2.5, fabricLengthIn: 36 }, /14 strips/),
  ],
  [
    'how much fabric for 20 strips 3 inches wide',
    expectCalculation('strips', { stripWidthIn: 3, count: 20 }),
  ],
  [
    'How many 2 1/2" squares out of half a yard?',
    expectCalculation('cut_list', { pieceWidthIn: 2.5, fabricLengthIn: 18, fabricWidthIn: 40 }),
  ],
  [
    'how many 3x5 rectangles fit in an 18x21 piece',
    expectCalculation('cut_list', { pieceWidthIn: 3, pieceLengthIn: 5, fabricWidthIn: 18 }),
  ],
  ['how many fat quarters do I need for 100 5" squares', expectText(/9 fat quarters/)],
  [
    'yardage for 80 squares cut at 4.5 inches',
    expectCalculation('yardage', { pieces: [{ widthIn: 4.5, lengthIn: 4.5, count: 80 }] }),
  ],
  ['convert 2.5 metres to yards', expectCalculation('unit_converter', { unit: 'm' }, /2\.73/)],
  ['how many inches is three eighths of a yard', expectText(/13½ in/)],
  [
    'my fabric shrinks 4%, I want a 60x80 quilt after washing',
    expectCalculation('shrinkage', { ...createSize(60, 80), percent: 4 }),
  ],
  [
    'what do I cut for a 6 inch finished square',
    expectCalculation('seam_allowance', { finishedIn: 6 }, /6½/),
  ],
  [
    'longarm cost for 80x90 at $0.025 per square inch',
    expectCalculation('longarm_cost', { centsPerSquareInch: 2.5 }, /180\.00/),
  ],
  [
    ['how much will it cost to get my 60x70 quilted', '3 cents'],
    expectCalculation('longarm_cost', { ...createSize(60, 70), centsPerSquareInch: 3 }),
  ],
  ['how much backing should I buy', expectNoFigures(/size/)],
  ['binding for a 60x80 with a 1 inch flange', expectNoFigures(/flange/)],
  ['backing for 0 x 80', expectNoFigures(/more than 0/)],
  ['what wadding is warmest', expectAnswer('batting-warm')],
  ['my reds ran in the wash and now the white is pink!!', expectAnswer('bleeding')],
  ['is it better to iron seams open', expectAnswer('pressing')],
  ['blocks keep ending up 12 1/4 instead of 12 1/2', expectAnswer('small-blocks')],
  ['whats a scant 1/4', expectAnswer('scant-quarter')],
  ['what does wof stand for', expectAnswer('width-of-fabric', 'abbreviations')],
  ['do i have to wash my material before i cut it', expectAnswer('prewashing')],
  ['the tips of my stars get chopped off', expectAnswer('lost-points')],
  ['what do I need to do before I take my top to the long arm lady', expectAnswer('longarm-preparation')],
  ['how do i unsubscribe', expectAnswer('cancel-subscription')],
  ['can I change the app to centimetres', expectAnswer('change-units')],
  ['will this work in the quilt shop with no signal', expectAnswer('offline')],
  ['I want to speak to a human', expectAnswer('contact-support')],
  ['how do i put my fabrics in the stash', expectAnswer('add-fabric')],
  ['these two blues look the same to me, how can I check', expectAnswer('value-check')],
  ["what's a good recipe for banana bread", expectOffTopic()],
  ['what is the capital of France', expectOffTopic()],
  ["what's Babe Ruth's batting average", expectOffTopic()],
  ['thanks so much Perle!', expectText(/welcome/)],
  ['how do I do trapunto quilting', expectUnsure()],
];
