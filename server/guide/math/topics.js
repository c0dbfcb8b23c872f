import { calculators, findCalculator } from '../../../src/utils/calculators/index.js';
import { tokenize } from '../language/tokenize.js';
import { isYardage } from '../mentions/readMentions.js';

const UNIT = '(inch|yard|centimeter|millimeter|meter|foot|metric|imperial|decimal|fraction)';
const AMOUNT = '(LENGTH|YARDAGE|SIZE|NUMBER)';
const PIECE = '(squar|rectangl|piec|patch|brick|block)';
const ASKS_FOR_FABRIC =
  '(yardag|meterag|much( \\w+)? fabric|many (yard|meter)|how much|buy|fabric (for|need|to))';

const matchAny = source => new RegExp(`\\b(?:${source})\\b`);
const matchAll = (...sources) =>
  new RegExp(`^${sources.map(source => `(?=.*\\b(?:${source})\\b)`).join('')}`);

/**
 * The first topic whose `pattern` matches a message's outline gives the calculators to try, in order.
 * Topics of one `group` are answered together: "backing and binding for 60 × 80".
 */
const TOPICS = [
  {
    keys: ['longarm_cost'],
    pattern: matchAll(
      'MONEY',
      'longarm|quilter|quilting|squareinch|squarefoot|squareyard|squaremeter|charg|rat|pantograph',
    ),
  },
  {
    keys: ['longarm_cost'],
    pattern: matchAll(
      'longarm|quilter|quilting|pantograph|(get|hav) .*(quilt|top|SIZE|BED|it) quilt|squareinch',
      'cost|pric|charg|pay|estimat|quot|bill|ow|fee|rat|per squareinch|much to',
    ),
  },
  {
    keys: ['setting_triangles', 'on_point'],
    group: 'edges',
    pattern: matchAny('(setting|sid|edg)(?<!corner setting)( and corner)? triangl'),
  },
  {
    keys: ['corner_triangles', 'on_point'],
    group: 'edges',
    pattern:
      /^(?!.*squareinsquar).*\bcorner( and)?( setting| sid)? triangl|triangl.* corner|^(and|what about) (the )?corner$/,
  },
  {
    keys: ['on_point'],
    values: { across: 1, down: 1 },
    pattern: matchAny('diagonal (of|measur|siz|on|for)|corner to corner'),
  },
  {
    keys: ['on_point'],
    values: { across: 1, down: 1 },
    pattern: /^(?!.*\b(SIZE|BED|quilt)\b)(?=.*\bonpoint\b).*\b(how (wid|big)|measur)\b/,
  },
  { keys: ['on_point'], pattern: matchAny('onpoint') },
  { keys: ['square_in_square'], pattern: matchAny('squareinsquar|sia') },
  { keys: ['flying_geese'], pattern: matchAny('gees') },
  { keys: ['qst', 'seam_allowance'], pattern: matchAny('qst') },
  { keys: ['hst', 'seam_allowance'], pattern: matchAny('hst|magic') },
  {
    keys: ['shrinkage'],
    pattern: matchAny('shrink|PERCENT.* (wash|prewash)|(wash|prewash).* PERCENT|after( the)? wash'),
  },
  {
    keys: ['backing'],
    group: 'finishing',
    pattern: matchAny(
      'backing|wideback|undersid|revers|lin(?=( fabric)? for)|(?<!(come|came|get|got|go|money) )back',
    ),
  },
  { keys: ['binding_bias'], group: 'finishing', pattern: matchAny('bias') },
  {
    keys: ['binding_straight'],
    group: 'finishing',
    pattern: /^(?!.*\bbias\b).*\b(bind|straight grain|perimeter|strip( \w+){0,4} (go|get) a?round)\b/,
  },
  { keys: ['batting'], group: 'finishing', pattern: matchAny('batting') },
  {
    keys: ['quilt_size'],
    pattern: matchAny(
      `many( ${AMOUNT}| PRECUT| finished| unfinished| quilt)* block(?!.* (from|out of) )|drop|tuck|mattress`,
    ),
  },
  { keys: ['sashing'], pattern: /^(?!.*\bborder\b).*\bcornerston\b|\bsashing\b/ },
  { keys: ['borders'], pattern: matchAny('border') },
  {
    keys: ['quilt_size'],
    pattern: matchAny(
      `many( \\w+){0,2} (squar|PRECUT)(?!.* (from|out of) ).* (BED|(for|mak)( a)? SIZE|SIZE( \\w+)? (quilt|top))`,
    ),
  },
  {
    keys: ['cut_list'],
    pattern: matchAny(`many( \\w+){0,2} (${PIECE}|SIZE)|many PRECUT.* (${PIECE}|SIZE|PRECUT|YARDAGE)`),
  },
  { keys: ['strips', 'yardage'], pattern: matchAny('strip') },
  { keys: ['cut_list'], pattern: matchAll('PRECUT|YARDAGE', `(LENGTH|NUMBER|SIZE) ${PIECE}`) },
  { keys: ['yardage'], pattern: matchAll(ASKS_FOR_FABRIC, `${PIECE}|NUMBER( x| of)? (SIZE|PRECUT)`) },
  {
    keys: ['quilt_size'],
    pattern: matchAll(
      'block',
      'BED|SIZE (quilt|top)|(for|reach|mak|get|about)( a)? SIZE(?! (finished )?block)',
    ),
  },
  {
    keys: ['quilt_size'],
    pattern: matchAll(
      'SIZE',
      '(LENGTH|NUMBER)( finished)? (block|squar)|block( are)? LENGTH',
      'big|siz|measur',
    ),
  },
  {
    keys: ['unit_converter'],
    pattern: matchAny(
      `convert|conversion|${AMOUNT}( \\w+){0,3} (in|to|into|as|many) ${UNIT}|(LENGTH|SIZE) ${UNIT}|many ${UNIT}( (is|are|in|there|to|mak|equal|a|an|would|of|fabric))* (LENGTH|YARDAGE)|${UNIT} (in|equivalent of|per) (LENGTH|YARDAGE)|(long|big|much|what) is( a)? YARDAGE`,
    ),
  },
  {
    keys: ['seam_allowance'],
    pattern: matchAll(AMOUNT, 'cut|unfinished|seam|sew|siz|what', 'finish|finished|unfinished|seam|sew'),
  },
  { keys: ['seam_allowance'], pattern: matchAll('PRECUT', 'finish|finished') },
  {
    keys: ['yardage'],
    pattern: matchAny(
      `NUMBER( x| of)?( LENGTH| SIZE| NUMBER) ${PIECE}|NUMBER ${PIECE}( \\w+){0,2} (LENGTH|SIZE)`,
    ),
  },
  {
    keys: ['standard_sizes'],
    pattern: matchAll(
      'BED',
      'how (big|wid|long)|what siz|dimension|measur|(standard|typical|usual|normal|average|good|the)( \\w+){0,2} siz|siz (of|for|is)|siz$',
    ),
  },
  {
    keys: ['standard_sizes'],
    values: { size: 'us_throw' },
    pattern: matchAny('(standard|common|typical|usual) (quilt |bed )?siz|siz chart'),
  },
  { keys: ['longarm_cost'], pattern: matchAll('MONEY', 'SIZE|BED') },
  { keys: ['unit_converter'], pattern: matchAll('LENGTH|YARDAGE', UNIT) },
  ...calculators.map(({ key, title }) => ({
    keys: [key],
    pattern: matchAny(
      tokenize(title)
        .map(token => token.term)
        .join(' '),
    ),
  })),
].map(({ keys, ...topic }) => ({ ...topic, calculators: keys.map(findCalculator) }));

/** Returns the terms of a message as one string, with each mention replaced by its kind: "backing for a SIZE". */
export function createOutline(tokens, mentions) {
  const terms = tokens.map(({ type, term }) => (type === 'word' ? term : null));
  for (const mention of mentions) {
    terms.fill(null, mention.start, mention.end);
    terms[mention.start] = isYardage(mention) ? 'YARDAGE' : mention.kind.toUpperCase();
  }
  return terms.filter(Boolean).join(' ');
}

/** Returns `{ calculators, values? }` for each topic that `outline` asks about. */
export function findTopics(outline) {
  const topic = TOPICS.find(({ pattern }) => pattern.test(outline));
  if (!topic?.group) return topic ? [topic] : [];
  return TOPICS.filter(({ group, pattern }) => group === topic.group && pattern.test(outline));
}
