import {
  createMetricSize,
  createSize,
  expectAnswer,
  expectCalculation,
  expectOffTopic,
  expectText,
} from './expectations.js';

/** Model-written conversations, each with the check on its last reply. */
export const CONVERSATIONS = [
  [['backing for 60x70', 'which batting is warmest'], expectAnswer('batting-warm')],
  [['backing for 60x70', 'what is bias binding?'], expectAnswer('bias-or-straight')],
  [['backing for 60x70', 'should I prewash it'], expectAnswer('prewashing')],
  [
    ['backing for 60x80', 'what about 108 wide?'],
    expectCalculation('backing', { ...createSize(60, 80), type: 'wide' }),
  ],
  [['backing for 60x80', 'make it 70x90'], expectCalculation('backing', createSize(70, 90))],
  [['my quilt is 64 by 64', 'backing'], expectCalculation('backing', createSize(64, 64))],
  [['how much backing?', 'its 70 wide', '85'], expectCalculation('backing', createSize(70, 85))],
  [['how much binding for a 42x54?', 'and backing'], expectCalculation('backing', createSize(42, 54))],
  [['backing for 60x80', 'sorry, I meant 66x80'], expectCalculation('backing', createSize(66, 80))],
  [['backing for a 72 inch quilt', "it's square"], expectCalculation('backing', createSize(72, 72))],
  [['wide back for 80x90', 'and regular fabric?'], expectCalculation('backing', { type: 'pieced' })],
  [
    ['backing 90x100 with 108 wide', 'backing for 36x48'],
    expectCalculation('backing', { ...createSize(36, 48), type: 'pieced' }),
  ],
  [['backing for a twin', 'and a king?'], expectCalculation('backing', createSize(106, 95))],
  [
    ['what do I need for backing', 'the quilt is 48 inches by 62 inches'],
    expectCalculation('backing', createSize(48, 62)),
  ],
  [
    ['binding for 40 x 60', 'how much backing would that need?'],
    expectCalculation('backing', createSize(40, 60)),
  ],
  [
    ['how much backing do I need for my quilt', '5 feet by 7 feet'],
    expectCalculation('backing', createSize(60, 84)),
  ],
  [['could you work out my backing', "sure, it's 59x71"], expectCalculation('backing', createSize(59, 71))],
  [['binding for 38x46', 'how about the back?'], expectCalculation('backing', createSize(38, 46))],
  [['what about backing', '55x75'], expectCalculation('backing', createSize(55, 75))],
  [
    ['backing for 70x80', 'with a wide back?'],
    expectCalculation('backing', { ...createSize(70, 80), type: 'wide' }),
  ],
  [
    ['backing for 70x80', 'my fabric is 43 inches wide'],
    expectCalculation('backing', { ...createSize(70, 80), usableWidthIn: 43 }),
  ],
  [['backing for 70x80', 'only 2 inches overhang'], expectCalculation('backing', { overhangIn: 2 })],
  [
    ['how big is a twin quilt', 'how much backing for that'],
    expectCalculation('backing', createSize(70, 90)),
  ],
  [
    ['how much binding for 56x70', 'what about for the back'],
    expectCalculation('backing', createSize(56, 70)),
  ],
  [['i need to figure out my backing', '73x91'], expectCalculation('backing', createSize(73, 91))],
  [['binding for 45x45', 'now backing'], expectCalculation('backing', createSize(45, 45))],
  [['how much backing', 'a twin'], expectCalculation('backing', createSize(70, 90))],
  [['can you help with backing?', '58x70'], expectCalculation('backing', createSize(58, 70))],
  [['binding for 70x70', 'and batting?'], expectCalculation('batting', createSize(70, 70))],
  [['backing for 44x52', 'great, now the batting'], expectCalculation('batting', createSize(44, 52))],
  [['how much wadding', '130 by 160 cm'], expectCalculation('batting', createMetricSize(130, 160))],
  [['backing for 62x62', 'what size batting?'], expectCalculation('batting', createSize(62, 62))],
  [['backing for 48x64', 'how much wadding'], expectCalculation('batting', createSize(48, 64))],
  [['binding for 66x84', 'and how much batting'], expectCalculation('batting', createSize(66, 84))],
  [['binding for 60x72', 'on the bias instead?'], expectCalculation('binding_bias', createSize(60, 72))],
  [
    ['backing for 50x60', 'thanks! how about binding for the same quilt'],
    expectCalculation('binding_straight', createSize(50, 60)),
  ],
  [
    ['binding 60x72', 'what if I cut them 2.25'],
    expectCalculation('binding_straight', { ...createSize(60, 72), stripWidthIn: 2.25 }),
  ],
  [['I need to bind a quilt', '55 by 65 inches'], expectCalculation('binding_straight', createSize(55, 65))],
  [
    ['how much batting for a 75x75', 'what about backing?', 'and binding'],
    expectCalculation('binding_straight', createSize(75, 75)),
  ],
  [
    ['backing for 72x90', 'ok and how many binding strips'],
    expectCalculation('binding_straight', createSize(72, 90)),
  ],
  [['backing for 54x54', 'binding?'], expectCalculation('binding_straight', createSize(54, 54))],
  [['help me with binding', '36 x 36'], expectCalculation('binding_straight', createSize(36, 36))],
  [
    ['binding for 44x52', 'same question for 60x60'],
    expectCalculation('binding_straight', createSize(60, 60)),
  ],
  [['binding 40x40', '50x50?'], expectCalculation('binding_straight', createSize(50, 50))],
  [
    ['backing for 62x62', "actually it's 62 by 70", 'and binding'],
    expectCalculation('binding_straight', createSize(62, 70)),
  ],
  [['backing for 70x80', 'binding too please'], expectCalculation('binding_straight', createSize(70, 80))],
  [
    ['backing for 70x80', 'thank you', 'and the binding?'],
    expectCalculation('binding_straight', createSize(70, 80)),
  ],
  [
    ['5 inch borders on 50x60', 'how much binding then'],
    expectCalculation('binding_straight', createSize(60, 70)),
  ],
  [
    ['binding for 60x80 with a 1 inch flange', 'go ahead'],
    expectCalculation('binding_straight', createSize(60, 80)),
  ],
  [
    ['how many binding strips should I cut', 'my quilt is 49 by 63'],
    expectCalculation('binding_straight', createSize(49, 63)),
  ],
  [
    ['how much fabric for backing', '140 x 200 cm', 'and binding'],
    expectCalculation('binding_straight', createMetricSize(140, 200)),
  ],
  [['how many strips to bind it?', '78 x 78'], expectCalculation('binding_straight', createSize(78, 78))],
  [['backing for 56x70', 'do the binding too'], expectCalculation('binding_straight', createSize(56, 70))],
  [
    ['backing for 45x45', 'and how much to bind it?'],
    expectCalculation('binding_straight', createSize(45, 45)),
  ],
  [['backing for 52x60', 'and for binding?'], expectCalculation('binding_straight', createSize(52, 60))],
  [['binding for a 50x50', "no wait, it's 50x56"], expectCalculation('binding_straight', createSize(50, 56))],
  [
    ['how much backing for 68 by 68', 'binding as well?'],
    expectCalculation('binding_straight', createSize(68, 68)),
  ],
  [['backing for 66x84', 'what about binding'], expectCalculation('binding_straight', createSize(66, 84))],
  [
    ['border fabric for 45x45', '3 1/2 inches'],
    expectCalculation('borders', { borders: [{ widthIn: 3.5 }] }),
  ],
  [
    ['how much fabric for borders', '55 x 65', '4'],
    expectCalculation('borders', { ...createSize(55, 65), borders: [{ widthIn: 4 }] }),
  ],
  [
    ['side triangles for 9" blocks', 'and the corners?'],
    expectCalculation('corner_triangles', { blockIn: 9 }),
  ],
  [
    ['setting triangles for 11" blocks', 'what about the corner triangles'],
    expectCalculation('corner_triangles', { blockIn: 11 }),
  ],
  [
    ['how many 6" squares from a fat quarter', 'and from a half yard?'],
    expectCalculation('cut_list', { pieceWidthIn: 6, fabricWidthIn: 40, fabricLengthIn: 18 }),
  ],
  [
    ['how many squares can I get from a fat quarter', '3.5 inch squares'],
    expectCalculation('cut_list', { pieceWidthIn: 3.5, fabricWidthIn: 22 }),
  ],
  [
    ['how many 5" squares from a fat quarter', 'what about 4 inch'],
    expectCalculation('cut_list', { pieceWidthIn: 4, fabricWidthIn: 22 }),
  ],
  [['what size do i cut flying geese', '3x6'], expectCalculation('flying_geese', { finishedWidthIn: 6 })],
  [['what size do i cut for HSTs', '5 inch'], expectCalculation('hst', { finishedIn: 5 })],
  [['3" hsts', 'I need 60 of them'], expectCalculation('hst', { finishedIn: 3, count: 60 })],
  [['3" hsts', 'and 8 at a time?'], expectCalculation('hst', { finishedIn: 3, atATime: 8 })],
  [['3" hsts', 'what about 4 inch'], expectCalculation('hst', { finishedIn: 4 })],
  [['what size squares for HSTs?', 'they finish at 3.5'], expectCalculation('hst', { finishedIn: 3.5 })],
  [['6" hst', 'what if I make them 4 at a time'], expectCalculation('hst', { finishedIn: 6, atATime: 4 })],
  [['3" HSTs', 'how much fabric for 80'], expectCalculation('hst', { count: 80, finishedIn: 3 })],
  [
    ['how much will it cost to get my 60x70 quilted', '3 cents'],
    expectCalculation('longarm_cost', { ...createSize(60, 70), centsPerSquareInch: 3 }),
  ],
  [
    ['longarm 52x52 at 2.5 cents', 'what about 3 cents'],
    expectCalculation('longarm_cost', { centsPerSquareInch: 3 }),
  ],
  [['HST for 4"', 'and quarter square triangles?'], expectCalculation('qst', { finishedIn: 4 })],
  [
    ['setting triangles for 12" blocks', 'with 2 inch sashing'],
    expectCalculation('setting_triangles', { blockIn: 12, sashingIn: 2 }),
  ],
  [
    ['what size setting triangles do I need', 'my blocks are 10 inches'],
    expectCalculation('setting_triangles', { blockIn: 10 }),
  ],
  [
    ['setting triangles for 12" blocks', 'and for 10?'],
    expectCalculation('setting_triangles', { blockIn: 10 }),
  ],
  [
    ['how much fabric for 4 inch squares', '200'],
    expectCalculation('yardage', { pieces: [{ widthIn: 4, count: 200 }] }),
  ],
  [['backing for 60x80', 'who is the president'], expectOffTopic()],
  [['backing for 60x80', 'in metres please'], expectText(/Buy [\d.]+ m/)],
  [['backing for 40x50 in 60" minky', 'and the binding?'], expectText(/40 in of usable/)],
  [['backing for 60x70', 'what would a longarmer charge at 2 cents'], expectText(/84\.00/)],
  [['backing for 52x60', 'what would the longarm cost', '2.5 cents a square inch'], expectText(/78\.00/)],
  [['how many blocks do I need', '60 x 80', '10 inch'], expectText(/48 blocks/)],
  [['how many cornerstones for 5x5 blocks', '10 inch', '2 inch'], expectText(/36 cornerstones/)],
  [['5/8 yard in cm', 'and 3/4?'], expectText(/68\.58/)],

  [['how do I bind a quilt', 'mine is 50x60'], expectCalculation('binding_straight', createSize(50, 60))],
  [
    ['which batting for a baby quilt', 'how much for 36x45'],
    expectCalculation('batting', createSize(36, 45)),
  ],
  [
    ['how do I make half square triangles', 'for 5 inch finished'],
    expectCalculation('hst', { finishedIn: 5 }),
  ],
  [
    ['binding for 70x70', 'can I do that on the bias instead'],
    expectCalculation('binding_bias', createSize(70, 70)),
  ],
  [
    ['binding for 70x70', 'how many yards is that'],
    expectCalculation('binding_straight', createSize(70, 70)),
  ],
  [
    ['binding for 60x80', 'I prefer 2 inch strips'],
    expectCalculation('binding_straight', { stripWidthIn: 2 }),
  ],
  [['backing for 60x80', 'why so much?'], expectAnswer('needs-and-buy')],
  [
    ['sashing', '10 inch blocks', '2 inches', '3 by 5'],
    expectCalculation('sashing', { blockIn: 10, across: 3, down: 5 }),
  ],
  [
    ['20 10" blocks with 2 inch sashing', 'make it 5 x 6'],
    expectCalculation('sashing', { blockIn: 10, across: 5, down: 6 }),
  ],
  [
    ['20 10" blocks with 2 inch sashing', 'what about 42 blocks'],
    expectCalculation('sashing', { across: 6, down: 7 }),
  ],
  [['qst 4"', 'make that 7'], expectCalculation('qst', { finishedIn: 7 })],
];
