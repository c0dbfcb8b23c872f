import { calculators, findCalculator } from '../../../src/utils/calculators/index.js';
import { getTerm } from '../language/terms.js';
import { joinTokens, tokenize } from '../language/tokenize.js';

// Patterns are regular expressions over a message's outline (see readMessage). Lowercase words are stemmed
// before matching, capitals are kinds of mention, and " ~" stands for up to three other words.

const UNIT = '(inch|yard|centimeter|millimeter|meter|foot|metric|imperial|decimal|fraction)';
const AMOUNT = '(LENGTH|YARDAGE|SIZE|NUMBER)';
const PIECE = '(square|rectangle|piece|patch|brick|block|charm)';
const NOT_FROM_FABRIC = '(?!.* (from|out of) )';
const QUILTER = 'longarm|quilter|quilting|pantograph|squareinch';
const FINISH_A_TOP = 'to finish (a|my) (SIZE|BED)|(SIZE|BED).* to finish it';
const ONE_BLOCK = { across: 1, down: 1 };

/**
 * The first topic that matches gives the calculators to try, in order. A topic matches when each pattern of
 * `all` does and `none` does not. Topics of one `group` are answered together: "backing and binding".
 */
const TOPICS = [
  { keys: ['longarm_cost'], all: ['MONEY', `${QUILTER}|squarefoot|squareyard|squaremeter|charge|rate`] },
  {
    keys: ['longarm_cost'],
    all: [
      `${QUILTER}|(get|have) ~ (quilt|top|SIZE|BED|it) quilted`,
      'cost|price|charge|pay|estimate|quote|bill|owe|fee|rate|(per|many) squareinch|much to',
    ],
  },
  { keys: ['shrinkage'], all: ['shrink', 'PERCENT'] },
  { keys: ['longarm_cost'], all: ['NUMBER ~ squareinch', 'SIZE|BED'] },
  {
    keys: ['backing'],
    group: 'finishing',
    all: [
      `${FINISH_A_TOP}|backing|wideback|underside|reverse|lining( fabric)? for|(?<!(come|came|get|got|go|money) )back`,
    ],
  },
  {
    keys: ['strips'],
    all: ['(for|need|cut) NUMBER bind strip'],
    none: 'SIZE|BED',
    values: { stripWidthIn: 2.5 },
  },
  { keys: ['binding_bias'], group: 'finishing', all: ['bias(?! edge)'] },
  {
    keys: ['binding_straight'],
    group: 'finishing',
    all: [`${FINISH_A_TOP}|bind|straight grain|perimeter|strip ~ ~ (go|get) (around|round)`],
    none: 'bias',
  },
  { keys: ['batting'], group: 'finishing', all: [`${FINISH_A_TOP}|batting`] },
  {
    keys: ['setting_triangles', 'on_point'],
    group: 'edges',
    all: ['(setting|side|edge)(?<!corner setting)( and corner)? triangle|triangle ~ the (side|edge)'],
  },
  {
    keys: ['corner_triangles', 'on_point'],
    group: 'edges',
    all: [
      'corner( and)?( setting| side)? triangle|triangle.* corner|^(and|(what|how) about) (the )?corner$|the corner .*onpoint|onpoint.* the corner',
    ],
    none: 'squareinsquare',
  },
  { keys: ['on_point'], values: ONE_BLOCK, all: ['diagonal (of|measure|size|on|for)|corner to corner'] },
  {
    keys: ['on_point'],
    values: ONE_BLOCK,
    all: ['onpoint', 'how (wide|big)|measure'],
    none: 'SIZE|BED|quilt',
  },
  { keys: ['on_point'], all: ['onpoint'] },
  { keys: ['square_in_square'], all: ['squareinsquare|sias'] },
  { keys: ['flying_geese'], all: ['geese(?! quilt)'] },
  { keys: ['qst', 'seam_allowance'], all: ['qst'] },
  { keys: ['hst', 'seam_allowance'], all: ['hst(?! quilt)|magic'] },
  {
    keys: ['shrinkage'],
    all: ['shrink|PERCENT.* (wash|prewash)|(wash|prewash).* PERCENT|after( the)? wash'],
  },
  {
    keys: ['quilt_size'],
    all: [
      `many( ${AMOUNT}| PRECUT| finished| unfinished| quilt)* block${NOT_FROM_FABRIC}|drop|tuck|mattress`,
    ],
  },
  { keys: ['sashing'], all: ['sashing'] },
  { keys: ['borders'], all: ['border'] },
  { keys: ['sashing'], all: ['cornerstone'] },
  {
    keys: ['quilt_size'],
    all: ['NUMBER ~ (block|square|PRECUT)', '(what size|how big|how large) ~ (quilt|top)'],
    none: 'SIZE',
  },
  {
    keys: ['quilt_size'],
    all: [`many ~ (square|PRECUT)\\b${NOT_FROM_FABRIC}.* (BED|(for|make)( a)? SIZE|SIZE ~ (quilt|top))`],
  },
  { keys: ['strips'], all: ['many PRECUT strip'] },
  {
    keys: ['cut_list'],
    all: [`many( \\w+){0,2} (${PIECE}|SIZE)|many PRECUT.* (${PIECE}|SIZE|PRECUT|YARDAGE)`],
  },
  { keys: ['seam_allowance'], all: [`${AMOUNT} strip( will)? finish`] },
  { keys: ['strips', 'yardage'], all: ['strip'] },
  { keys: ['cut_list', 'yardage'], all: ['PRECUT|YARDAGE', `(LENGTH|NUMBER|SIZE) ${PIECE}`] },
  {
    keys: ['yardage'],
    all: [
      'yardage|meterage|many (yard|meter)|how much|buy|fabric (for|need|to)',
      `${PIECE}|NUMBER( x| of)? (SIZE|PRECUT)`,
    ],
  },
  {
    keys: ['quilt_size'],
    all: ['block', 'BED|SIZE (quilt|top)|(for|reach|make|get|about)( a)? SIZE(?! (finished )?block)'],
  },
  {
    keys: ['quilt_size'],
    all: ['SIZE', '(LENGTH|NUMBER)( finished)? (block|square)|block( are)? LENGTH', 'big|size|measure'],
  },
  {
    keys: ['unit_converter'],
    all: [`convert|conversion|${AMOUNT} ~ (in|to|into|as|many) ${UNIT}|(LENGTH|SIZE) ${UNIT}`],
  },
  {
    keys: ['unit_converter'],
    all: [
      `${UNIT} ~ (in|is|of|per|make|equal) (LENGTH|YARDAGE)|(long|big|much) is( a)? YARDAGE|what is YARDAGE$`,
    ],
  },
  {
    keys: ['seam_allowance'],
    all: [`${AMOUNT}(?! seam)`, 'cut|unfinished|seam|sew|size|what', 'finish|finished|unfinished|seam|sew'],
  },
  { keys: ['seam_allowance'], all: ['PRECUT', 'finish|finished'] },
  {
    keys: ['yardage'],
    all: [`NUMBER( x| of)? (LENGTH|SIZE|NUMBER) ${PIECE}|NUMBER ${PIECE} ~ (LENGTH|SIZE)`],
    none: 'only|(come|came) out',
  },
  {
    keys: ['standard_sizes'],
    all: [
      'BED',
      'how (big|wide|long)|what size|dimension|measure|(standard|typical|usual|normal|average|good|the) ~ size|size (of|for|is)|size$',
    ],
  },
  {
    keys: ['standard_sizes'],
    values: { size: 'us_throw' },
    all: ['(standard|common|typical|usual) (quilt |bed )?size|size chart'],
  },
  { keys: ['longarm_cost'], all: ['MONEY', 'SIZE|BED'] },
  { keys: ['unit_converter'], all: ['LENGTH|YARDAGE', UNIT] },
  ...calculators.map(({ key, title }) => ({
    keys: [key],
    all: [joinTokens(tokenize(title))],
  })),
].map(({ keys, all, none, ...topic }) => ({
  ...topic,
  calculators: keys.map(findCalculator),
  patterns: all.map(compilePattern),
  exclusion: none && compilePattern(none),
}));

function compilePattern(source) {
  return new RegExp(`\\b(?:${source.replace(/[a-z]{2,}/g, getTerm).replaceAll(' ~', '(?: \\w+){0,3}')})\\b`);
}

/** Returns `{ calculators, values? }` for each topic that `outline` asks about. */
export function findTopics(outline) {
  const isMatch = ({ patterns, exclusion }) =>
    patterns.every(pattern => pattern.test(outline)) && !exclusion?.test(outline);
  const topic = TOPICS.find(isMatch);
  if (!topic?.group) return topic ? [topic] : [];
  // The topic after "how much" leads: "I have the backing, how much binding?"
  const question = /\bhow (much|many) .*/.exec(outline)?.[0] ?? '';
  const isInQuestion = ({ patterns }) => Number(patterns[0].test(question));
  return TOPICS.filter(other => other.group === topic.group && isMatch(other)).sort(
    (first, second) => isInQuestion(second) - isInQuestion(first),
  );
}
