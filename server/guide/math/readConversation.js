import { MAX_QUESTION_LENGTH } from '../../../src/constants/chat.js';
import { readMessage } from '../readMessage.js';
import { getNextState, getStateAfterAdvice, INITIAL_STATE } from './conversationState.js';
import { isComplete, mayBeFollowUp, readTurn } from './readTurn.js';
import { findUnitDoubt, readUnits } from './readUnits.js';

// The server keeps no conversation, so earlier messages are read again. These limits bound that work.
const MAX_CONTEXT_MESSAGES = 9;
const MAX_CONTEXT_LENGTH = MAX_QUESTION_LENGTH;

function selectContext(texts) {
  const recentTexts = texts.slice(-MAX_CONTEXT_MESSAGES);
  return recentTexts.filter((_, index) => recentTexts.slice(index).join('').length <= MAX_CONTEXT_LENGTH);
}

/** "Which batting for a baby quilt?" gives later questions its calculator, but not its size. */
const isAdviceOnly = message => message.asksForAdvice && !message.hasNumbers;

function replayMessages(messages, settings) {
  let state = INITIAL_STATE;
  let turn = null;
  for (const [index, message] of messages.entries()) {
    const previousMessage = messages[index - 1];
    // The reply to "inches or centimeters?" makes the message before it be read again in that unit.
    const confirmedUnits = !message.hasNumbers && turn?.requests.some(findUnitDoubt) && readUnits(message);
    if (confirmedUnits?.units) {
      turn = readTurn({ ...previousMessage, confirmedUnits }, { state, settings });
    } else {
      if (previousMessage) {
        state =
          turn && isAdviceOnly(previousMessage)
            ? getStateAfterAdvice(state, turn)
            : getNextState(state, turn);
      }
      turn = readTurn(message, { state, settings });
    }
  }
  return turn;
}

/** Returns the result of readTurn for `message`, in the conversation of the user's `earlierTexts`. */
export function readConversation(message, earlierTexts, settings) {
  const turn = replayMessages([message], settings);
  const standsAlone = turn
    ? message.asksForAmount && !message.continuesEarlier && isComplete(turn)
    : !mayBeFollowUp(message);
  if (standsAlone || earlierTexts.length === 0) return turn;
  const earlierMessages = selectContext(earlierTexts).map(text => readMessage(text, settings.units));
  return replayMessages([...earlierMessages, message], settings);
}
