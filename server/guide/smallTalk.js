import { LINKS } from './links.js';

const ABILITIES =
  'I can work out quilt math, answer questions on fabric and technique, and show you around the app. Try “How much backing for a 60 × 80 quilt?”';

/** Words that may accompany any small talk. */
const FILLER_WORDS = `a again all am and are dear do everyone for help helped helps i im is it lot makes me much
  my now oh perle really so that thats the then there this to today u very was you your youre`;

const SMALL_TALK = [
  {
    words: 'thanks thank thankyou thx ty cheers ta appreciate appreciated helpful',
    text: 'You’re welcome! Happy quilting.',
  },
  { words: 'bye goodbye goodnight night later see', text: 'Goodbye, and happy quilting!' },
  {
    words: 'hi hello hey hiya howdy greetings morning afternoon evening',
    text: `Hello! I’m Perle. ${ABILITIES}`,
  },
  {
    words: 'ok okay great good perfect cool nice awesome lovely brilliant wonderful got sense yes sure best',
    text: 'Lovely. What else can I help you with for your quilt?',
  },
  {
    words: 'no nope not wrong useless unhelpful understand confused right asked meant',
    text: 'I’m sorry that I missed. Try me again in other words, or write to support and a person will answer.',
    link: LINKS.support,
  },
  {
    words: 'who what whats name how can help ask with know about need question have',
    text: `I’m Perle, the automated guide in Piecewise. ${ABILITIES}`,
  },
].map(({ words, ...reply }) => ({ words: new Set(words.split(' ')), reply }));

const COMPLAINT = SMALL_TALK.find(({ words }) => words.has('not'));

export const SMALL_TALK_WORDS = new Set([
  ...FILLER_WORDS.split(/\s+/),
  ...SMALL_TALK.flatMap(({ words }) => [...words]),
]);

/** Returns the reply to `tokens` that are only a greeting, thanks or the like, and otherwise undefined. */
export function findSmallTalkReply(tokens) {
  const words = tokens.filter(token => token.type !== 'symbol').map(token => token.text);
  if (words.length === 0) return { text: ABILITIES };
  if (!words.every(word => SMALL_TALK_WORDS.has(word))) return undefined;
  if (words.includes('not')) return COMPLAINT.reply;
  return SMALL_TALK.find(entry => words.some(word => entry.words.has(word)))?.reply;
}
