import { isQuiltMath, plainlyAsksForCalculation, prefersCalculation } from './chooseReply.js';
import { isTopicTerm } from './language/terms.js';
import { LINKS } from './links.js';
import { answerMath } from './math/answerMath.js';
import { readConversation } from './math/readConversation.js';
import { readMessage } from './readMessage.js';
import { searchAnswers } from './searchAnswers.js';
import { findSmallTalkReply } from './smallTalk.js';

const NEAR_TIE_RATIO = 0.9;

const OFF_TOPIC_TEXT =
  'I’m just a ball of thread, so I can only help with quilting and the app. Ask me about yardage, fabric or technique.';
const UNSURE_TEXT =
  'I’m not sure about that one, and I’d rather not guess. I can only help with the quilting and app questions that I know, so try other words, or write to support and a person will answer.';

/** Gives the best answer, and the runner-up too when the search can hardly tell them apart. */
function createWrittenReply({ answer, score, isSameQuestion }, runnerUp) {
  const isNearTie = runnerUp?.score >= score * NEAR_TIE_RATIO && (!isSameQuestion || runnerUp.isSameQuestion);
  return {
    text: isNearTie ? `${answer.text}\n\nThis may help too. ${runnerUp.answer.text}` : answer.text,
    link: answer.link,
  };
}

/** Answers the last of `messages` from the calculators and the written answers. */
export async function answerBuiltIn({ messages, settings }) {
  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const userMessages = userTexts.map(text => readMessage(text, settings.units));
  const message = userMessages.at(-1);

  const turn = readConversation(userMessages, settings);
  const isMath = turn && isQuiltMath(turn, message);
  if (isMath && plainlyAsksForCalculation(turn, message)) return answerMath(turn, settings);

  const [match, runnerUp] = searchAnswers(message);
  if (isMath && prefersCalculation(turn, message, match)) {
    const { text, link } = await answerMath(turn, settings);
    // "Which batting for a 36 x 48 baby quilt?" asks for advice as well as a size.
    return { text: match && message.asksForChoice ? `${match.answer.text}\n\n${text}` : text, link };
  }

  const smallTalkReply = findSmallTalkReply(message.tokens);
  if (smallTalkReply) return smallTalkReply;
  if (match) return createWrittenReply(match, runnerUp);
  if (!message.terms.some(isTopicTerm)) return { text: OFF_TOPIC_TEXT };
  const supportDraft = { topic: 'other', message: userTexts.at(-1) };
  return { text: UNSURE_TEXT, link: { ...LINKS.support, params: { inputs: supportDraft } } };
}
