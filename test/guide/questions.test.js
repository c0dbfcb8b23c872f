import { askGuide } from '../support/askGuide.js';
import { CALCULATION_QUESTIONS } from './calculations.js';
import { CONVERSATIONS } from './conversations.js';
import { OUT_OF_SCOPE_QUESTIONS } from './outOfScope.js';
import { WRITTEN_ANSWER_QUESTIONS } from './writtenAnswers.js';

test.each([
  ...CALCULATION_QUESTIONS,
  ...CONVERSATIONS,
  ...OUT_OF_SCOPE_QUESTIONS,
  ...WRITTEN_ANSWER_QUESTIONS,
])('the built-in guide answers %j', async (questions, checkReply) => {
  checkReply(await askGuide(questions));
});
