import { isQuiltMath, plainlyAsksForCalculation, prefersCalculation } from './chooseReply.js';
import { LINKS } from './links.js';
import { answerMath } from './math/answerMath.js';
import { readConversation } from './math/readConversation.js';
import { readMessage } from './readMessage.js';
import { searchAnswers } from './searchAnswers.js';
import { findSmallTalkReply } from './smallTalk.js';

const NEAR_TIE_RATIO = 0.85;

const OFF_TOPIC_TEXT =
  'I’m just a ball of thread, so I can only help with quilting and the app. Ask me about yardage, fabric or technique.';
const TOO_MANY_NUMBERS_TEXT =
  'That’s more numbers than I can keep straight. Ask me one thing at a time, or enter a long list in the calculator itself.';
const UNSURE_TEXT =
  'I’m not sure about that one. I can only help with quilting and the app, and I don’t know all of either. Try other words, or write to support and a person will answer.';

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
  const message = readMessage(userTexts.at(-1), settings.units);
  if (message.isOffTopic) return { text: OFF_TOPIC_TEXT };
  if (message.hasTooManyMentions) return { text: TOO_MANY_NUMBERS_TEXT, link: LINKS.calculators };

  const turn = readConversation(message, userTexts.slice(0, -1), settings);
  const isMath = turn && isQuiltMath(turn, message);
  if (isMath && plainlyAsksForCalculation(turn, message)) return answerMath(turn, settings);

  const matches = searchAnswers(message);
  const [match, runnerUp] = matches.filter(({ isConfident }) => isConfident);
  if (isMath && prefersCalculation(turn, message, match)) {
    const { text, link } = await answerMath(turn, settings);
    // "Which batting for a 36 x 48 baby quilt?" asks for advice as well as a size.
    return { text: match && message.asksForChoice ? `${match.answer.text}\n\n${text}` : text, link };
  }

  const smallTalkReply = findSmallTalkReply(message.tokens);
  if (smallTalkReply) return smallTalkReply;
  if (match) return createWrittenReply(match, runnerUp);
  if (matches.length === 0 && !message.hasTopicWord) return { text: OFF_TOPIC_TEXT };
  const supportDraft = { topic: 'other', message: userTexts.at(-1) };
  const text =
    matches.length > 0
      ? `${UNSURE_TEXT}\n\nThis is the closest I have. ${matches[0].answer.text}`
      : UNSURE_TEXT;
  return { text, link: { ...LINKS.support, params: { inputs: supportDraft } } };
}
