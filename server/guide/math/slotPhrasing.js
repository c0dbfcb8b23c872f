const UNIT_NOUNS = 'hst qst geese squareinsquare unit block triangle';
const BLOCK_NAMES = 'pinwheel star sawtooth ohio churn bear basket ninepatch fourpatch';
const PIECE_NOUNS = 'square rectangle piece block patch brick charm';
const FABRIC_NOUNS = 'fabric wof bolt backing back minky fleece flannel cotton cuddle';

/**
 * How quilters speak of an input, beyond its declared label and keywords. Keys are field names
 * (`list.field` inside a list), or `calculator:field` where one calculator differs.
 *   label, question   the input's name in a reply, and how to ask for it
 *   cues              words beside a number that point to this input
 *   sentenceCues      words that point to it from anywhere in the message
 *   otherNouns        words after a number that rule this input out
 *   typical           the usual range, in the field's unit; a number outside it needs a cue
 *   need              'required': asked for; 'deferred': asked for after the figures that do not depend on it;
 *                     'assumed': its default is a convention; 'optional': it has no value unless given;
 *                     'cued': it is filled only when a cue names it
 *   implies           inputs that follow from giving this one
 *   namedSize         the kind of named size that fills it
 *   aspectRatio       width ÷ height, where one field stands for both
 *   seamState         it takes only a 'finished' or only a 'cut' size; `ignoresSeams` takes either unchanged
 *   isCueRequired, isTypicalRequired, isYardageOnly   a number without that property cannot fill it
 *   isSquareByDefault one number is both sides
 *   isFabric          one number is a length off the bolt
 *   isStripWidth      a precut strip gives its width
 *   isPerSide         "8 in bigger" gives half of that
 */
export const SLOT_PHRASING = {
  widthIn: {
    label: 'quilt',
    question: 'What size is the quilt? Give me its width and length, like 60 × 80.',
    cues: 'quilt top flimsy blanket throw table runner placemat wallhanging center panel it make',
    typical: [8, 130],
    namedSize: 'bed',
    ignoresSeams: true,
  },
  'shrinkage:widthIn': {
    label: 'finished size',
    cues: `quilt top it make ${PIECE_NOUNS}`,
    typical: [1, 130],
    isSquareByDefault: true,
  },
  mattressWidthIn: {
    label: 'mattress',
    question: 'What size should the quilt be, or which bed is it for? Say 60 × 80, or “a queen bed”.',
    sentenceCues: 'mattress bed drop tuck',
    isCueRequired: true,
    typical: [20, 90],
    namedSize: 'bed',
  },
  size: {
    question: 'Which size: baby, crib, lap, throw, twin, full, queen or king?',
    need: 'required',
    namedSize: 'bed',
  },
  dropIn: { cues: 'deep thick depth side', need: 'cued' },
  blockIn: {
    question: 'What size are the finished blocks?',
    cues: 'square finished finish center triangle',
    namedSize: 'precut',
    typical: [2, 30],
  },
  'quilt_size:blockIn': {
    question: 'Tell me the finished block size, and I’ll count the blocks.',
    need: 'deferred',
  },
  across: {
    label: 'blocks across and down',
    question: 'How many blocks across and down? Say 4 × 5, for example.',
    cues: 'block set setting layout grid laid arranged',
    typical: [1, 20],
  },
  blockCount: { need: 'cued' },
  'quilt_size:across': { need: 'optional' },
  'on_point:across': { need: 'deferred' },
  sashingIn: { question: 'How wide is the finished sashing?', cues: 'strip wide between', typical: [0.5, 5] },
  borderIn: { typical: [0.5, 12] },
  'borders.widthIn': {
    question: 'How wide is the finished border?',
    cues: 'inner outer wide finished strip',
    typical: [0.5, 14],
  },
  finishedIn: {
    question: 'What finished size do you want?',
    cues: `finish ${UNIT_NOUNS}`,
    otherNouns: BLOCK_NAMES,
    typical: [0.5, 16],
  },
  'seam_allowance:finishedIn': {
    cues: `finish want for get end ${UNIT_NOUNS} ${PIECE_NOUNS} strip`,
    seamState: 'finished',
  },
  cutIn: {
    question: 'What size is the cut piece?',
    otherNouns: BLOCK_NAMES,
    cues: `from with use start have ${PIECE_NOUNS} strip`,
    typical: [1, 24],
    namedSize: 'precut',
    seamState: 'cut',
  },
  finishedWidthIn: {
    question: 'What finished size are the geese? Say 2 × 4, for example.',
    cues: `finish tall high ${UNIT_NOUNS}`,
    otherNouns: BLOCK_NAMES,
    typical: [1, 24],
    aspectRatio: 2,
  },
  count: {
    label: 'quantity',
    question: 'Tell me how many you need, and I’ll work out the fabric too.',
    cues: `need make want them those total ${UNIT_NOUNS}`,
    need: 'deferred',
  },
  'corner_triangles:count': { need: 'assumed' },
  'strips:count': { question: 'How many strips do you need?', need: 'required' },
  'pieces.widthIn': {
    label: 'cut size',
    question: 'What size are the pieces, and how many? Say “48 squares at 5 in”, for example.',
    cues: `${PIECE_NOUNS} strip cut`,
    typical: [0.5, 40],
    namedSize: 'precut',
    isSquareByDefault: true,
  },
  'pieces.count': {
    label: 'quantity',
    question: 'How many pieces of each size do you need?',
    cues: `${PIECE_NOUNS} strip charm need them`,
  },
  pieceWidthIn: {
    label: 'cut size',
    question: 'What size are the cut pieces?',
    cues: `many into ${PIECE_NOUNS}`,
    typical: [0.5, 17],
    namedSize: 'precut',
    isSquareByDefault: true,
  },
  fabricWidthIn: {
    label: 'fabric',
    question: 'What are you cutting from? Say a fat quarter, half a yard or 18 × 22.',
    cues: 'from of out in per have got scrap remnant leftover strip wof square piece charm layercake jellyroll fatquarter fateighth',
    typical: [9, 3600],
    namedSize: 'precut',
    isFabric: true,
  },
  fabricLengthIn: {
    question: 'How much fabric is there?',
    cues: `of out have ${FABRIC_NOUNS}`,
    typical: [9, 3600],
    namedSize: 'precut',
    isFabric: true,
  },
  'unit_converter:lengthIn': {
    question: 'What length should I convert? Say ⅝ yd or 150 cm.',
  },
  stripWidthIn: {
    cues: 'bind bias wide cut',
    namedSize: 'precut',
    isStripWidth: true,
    typical: [1.25, 4],
    need: 'assumed',
    seamState: 'cut',
  },
  'strips:stripWidthIn': { question: 'How wide are the strips cut?', typical: [0.5, 13], need: 'required' },
  overhangIn: {
    cues: 'overage bigger side around round margin spare',
    isPerSide: true,
    typical: [0, 8],
    need: 'cued',
  },
  rollWidthIn: { cues: 'wide width batting', typical: [44, 130], need: 'assumed', implies: { form: 'roll' } },
  percent: { cues: 'shrink', need: 'assumed' },
  centsPerSquareInch: {
    question: 'What does your longarmer charge per square inch? Many ask 2 to 3.5 cents.',
    cues: 'at @ per longarm pantograph',
    need: 'deferred',
    typical: [0.5, 25],
  },
  areaRateCents: {
    question: 'What is the rate?',
    cues: 'squarefoot squareyard squaremeter',
    isCueRequired: true,
  },
  ownedIn: { need: 'optional', isYardageOnly: true },
  minimumCents: { cues: 'min' },
  seamAllowanceIn: { cues: 'seam allowance', typical: [0.125, 1], isTypicalRequired: true },
  usableWidthIn: {
    cues: `wide width usable ${FABRIC_NOUNS}`,
    typical: [30, 79],
    isTypicalRequired: true,
    implies: { type: 'pieced' },
  },
  wideBackWidthIn: {
    cues: `wide width wideback ${FABRIC_NOUNS}`,
    typical: [80, 130],
    need: 'assumed',
    isTypicalRequired: true,
    implies: { type: 'wide' },
  },
  squaringAllowanceIn: { cues: 'squareup straighten' },
};
