import { createStore } from 'zustand/vanilla';
import { getSettings } from '../settings/settingsRecord.js';
import { createId } from '../storage/changes.js';
import { settingValuesSchema } from '../storage/schemas/settings.js';
import { addQuestion, buildContext, settleQuestion } from './chatThread.js';

/**
 * Sends chat questions and stores their replies. It outlives the chat screen.
 *
 * `state` is a zustand store of:
 *   pendingIds  the ids of the questions that have a request in flight
 *   draftText   the text in the composer
 */
export function createChatSession({ recordStore, services: { chat, network } }) {
  const state = createStore(() => ({ pendingIds: [], draftText: '' }));

  function removePendingId(id) {
    state.setState(({ pendingIds }) => ({ pendingIds: pendingIds.filter(pendingId => pendingId !== id) }));
  }

  async function requestOutcome(text) {
    if (!(await network.isOnline())) return { failureCode: 'offline' };
    const request = {
      messages: buildContext(recordStore.listRecords('chatMessages'), { role: 'user', text }),
      settings: settingValuesSchema.parse(getSettings(recordStore)),
    };
    try {
      return { reply: await chat.requestReply(request) };
    } catch (error) {
      return { failureCode: error.code };
    }
  }

  async function deliverQuestion({ id, text }) {
    try {
      const outcome = await requestOutcome(text);
      await recordStore.runTransaction(transaction => settleQuestion(transaction, id, outcome));
    } catch (error) {
      // The question stays 'sending', which buildThread reports as failed once its id is not pending.
      console.warn('Chat outcome was not stored', error);
    }
    removePendingId(id);
  }

  /**
   * Stores a question and starts its request. Pass the `id` of a failed question to retry it. Resolves to the
   * commit without waiting for the reply, or to null if `id` is already pending.
   */
  async function sendQuestion({ id = createId(), text }) {
    const { pendingIds } = state.getState();
    if (pendingIds.includes(id)) return null;
    state.setState({ pendingIds: [...pendingIds, id] });
    try {
      const commit = await recordStore.runTransaction(transaction => addQuestion(transaction, { id, text }));
      deliverQuestion({ id, text });
      return commit;
    } catch (error) {
      removePendingId(id);
      throw error;
    }
  }

  return {
    state,
    sendQuestion,
    setDraftText: draftText => state.setState({ draftText }),
    prependDraftText: text =>
      state.setState(({ draftText }) => ({ draftText: `${text}\n${draftText}`.trim() })),
  };
}
