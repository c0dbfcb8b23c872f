import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useMessaging } from '../../hooks/useMessaging.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRetryableWrite, useTransaction } from '../../hooks/useTransaction.js';
import { buildThread, deleteThread } from '../../utils/chat/chatThread.js';
import { deleteRecord } from '../../utils/storage/changes.js';

/** The thread and its actions. The actions keep their identity between renders. */
export function useChat() {
  const { chatSession } = useMessaging();
  const { confirmAction } = useFeedback();
  const runWrite = useRetryableWrite();
  const runTransaction = useTransaction();
  const records = useRecords('chatMessages');
  const pendingIds = useStore(chatSession.state, state => state.pendingIds);
  const messages = useMemo(() => buildThread(records, pendingIds), [records, pendingIds]);

  const actions = useMemo(
    () => ({
      /** Resolves to the commit, or null when the question was not stored. */
      sendQuestion: question => runWrite(() => chatSession.sendQuestion(question)),

      /** Moves a failed question from the thread to the composer. */
      async editQuestion({ id, text }) {
        if (await runTransaction(() => [deleteRecord('chatMessages', id)]))
          chatSession.prependDraftText(text);
      },

      async clearHistory() {
        const isConfirmed = await confirmAction({
          title: 'Clear your chat with Perle?',
          message: 'Every question and answer is removed from this phone.',
          confirmLabel: 'Clear',
          isDestructive: true,
        });
        if (isConfirmed) await runTransaction(deleteThread);
      },
    }),
    [chatSession, confirmAction, runTransaction, runWrite],
  );

  return { messages, isAwaitingReply: messages.some(({ status }) => status === 'sending'), ...actions };
}
