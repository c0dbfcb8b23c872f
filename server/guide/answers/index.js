import { BATTING_ANSWERS } from './batting.js';
import { CARE_ANSWERS } from './care.js';
import { COLOR_ANSWERS } from './color.js';
import { FABRIC_ANSWERS } from './fabric.js';
import { FINISHING_ANSWERS } from './finishing.js';
import { MISHAP_ANSWERS } from './mishaps.js';
import { PIECING_ANSWERS } from './piecing.js';
import { SCREEN_ANSWERS } from './screens.js';
import { SUBSCRIPTION_ANSWERS } from './subscription.js';
import { TERM_ANSWERS } from './terms.js';

/**
 * Each answer is `{ id, questions, keywords, text, link? }`. The search matches `questions` most strongly,
 * then `keywords` (further words that a question may use), then `text`.
 */
export const ANSWERS = [
  ...PIECING_ANSWERS,
  ...FINISHING_ANSWERS,
  ...FABRIC_ANSWERS,
  ...COLOR_ANSWERS,
  ...BATTING_ANSWERS,
  ...MISHAP_ANSWERS,
  ...CARE_ANSWERS,
  ...TERM_ANSWERS,
  ...SCREEN_ANSWERS,
  ...SUBSCRIPTION_ANSWERS,
];
