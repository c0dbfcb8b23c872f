import { isTopicTerm } from './language/terms.js';
import { LINKS } from './links.js';
import { answerMath } from './math/answerMath.js';
import { hasRequiredInputs } from './math/createRequest.js';
import { readConversation } from './math/readConversation.js';
import { readMessage } from './readMessage.js';
import { searchAnswers } from './searchAnswers.js';
import { findSmallTalkReply } from './smallTalk.js';

/** A written answer this close is preferred to a calculation that was not plainly asked for. */
const CLOSE_MATCH_SCORE = 0.6;

const OFF_TOPIC_TEXT =
  'I’m just a ball of thread, so I can only help with quilting and the app. Ask me about yardage, fabric or technique.';
const UNSURE_TEXT =
  'I’m not sure about that one, and I’d rather not guess. I can only help with the quilting and app questions that I know, so try other words, or write to support and a person will answer.';

/** Whether a message that names a calculator's subject wants that calculation more than a written answer. */
function prefersCalculation(turn, message, findMatch) {
  const isComplete = turn.unassigned.length === 0 && turn.requests.every(hasRequiredInputs);
  const isBare = message.otherTerms.length === 0 && !message.asksForAdvice;
  if (message.hasNumbers && (message.asksForAmount || isBare)) return true;
  if (isComplete && isBare && (turn.isFollowUp || message.continuesEarlier)) return true;
  if (isComplete && message.asksForAmount && message.mentions.some(({ kind }) => kind === 'bed')) return true;

  const match = findMatch();
  if (!match)
    return (
      message.hasNumbers ||
      message.otherTerms.length === 0 ||
      (message.asksForAmount && message.terms.some(isTopicTerm))
    );
  const isCloseMatch = match.score >= CLOSE_MATCH_SCORE;
  if (message.asksForAmount)
    return !(isCloseMatch && (match.isSameQuestion || message.otherTerms.length > 0));
  if (message.hasNumbers) {
    const matchesOtherTerms = message.otherTerms.some(term => match.subjectTerms.includes(term));
    return isComplete
      ? !(matchesOtherTerms && isCloseMatch) && !message.asksForChoice
      : !matchesOtherTerms && !message.asksForAdvice;
  }
  return isComplete && isBare && !(match.isSameQuestion && message.mentions.length > 0);
}

/** Answers the last of `messages` from the calculators and the written answers. */
export async function answerBuiltIn({ messages, settings }) {
  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const userMessages = userTexts.map(text => readMessage(text, settings.units));
  const message = userMessages.at(-1);
  let matches;
  const findMatch = () => (matches ??= searchAnswers(message))[0];

  const turn = readConversation(userMessages, settings);
  if (turn && prefersCalculation(turn, message, findMatch)) return answerMath(turn, settings);

  const reply = findSmallTalkReply(message.tokens) ?? findMatch()?.answer;
  if (reply) return { text: reply.text, link: reply.link };
  if (!message.terms.some(isTopicTerm)) return { text: OFF_TOPIC_TEXT };
  const supportDraft = { topic: 'other', message: userTexts.at(-1) };
  return { text: UNSURE_TEXT, link: { ...LINKS.support, params: { inputs: supportDraft } } };
}
