import { MAX_CHAT_CONTEXT_MESSAGES } from '../../constants/chat.js';
import { createId, deleteRecord, putRecord } from '../storage/changes.js';
import { sortAscending } from '../storage/sortRecords.js';

/**
 * Returns `messages` in thread order. A 'sending' message whose id is not in `pendingIds` has no request in
 * flight, as after a restart, so it is returned as failed.
 */
export function buildThread(messages, pendingIds) {
  return sortAscending(messages, 'sequence').map(message =>
    message.status === 'sending' && !pendingIds.includes(message.id)
      ? { ...message, status: 'failed', failureCode: 'interrupted' }
      : message,
  );
}

/** The `messages` of a chat request: the most recent sent messages, then `question`. */
export function buildContext(messages, question) {
  const sentMessages = messages.filter(message => message.status === 'sent');
  return [...sortAscending(sentMessages, 'sequence'), question]
    .slice(-MAX_CHAT_CONTEXT_MESSAGES)
    .map(({ role, text }) => ({ role, text }));
}

function appendMessage(transaction, message) {
  const lastSequence = transaction
    .listRecords('chatMessages')
    .reduce((maximum, { sequence }) => Math.max(maximum, sequence), 0);
  return putRecord('chatMessages', { ...message, createdAt: transaction.now, sequence: lastSequence + 1 });
}

/** An existing message with the same `id` moves to the end of the thread. */
export function addQuestion(transaction, { id, text }) {
  return [appendMessage(transaction, { id, role: 'user', text, status: 'sending' })];
}

/** Stores the `reply` or the `failureCode` of a question. A question that was deleted meanwhile gets neither. */
export function settleQuestion(transaction, questionId, { reply, failureCode }) {
  const question = transaction.getRecord('chatMessages', questionId);
  if (!question) return [];
  if (!reply) return [putRecord('chatMessages', { ...question, status: 'failed', failureCode })];
  return [
    putRecord('chatMessages', { ...question, status: 'sent' }),
    appendMessage(transaction, { ...reply, id: createId(), role: 'guide', status: 'sent' }),
  ];
}

export function deleteThread(transaction) {
  return transaction.listRecords('chatMessages').map(({ id }) => deleteRecord('chatMessages', id));
}
