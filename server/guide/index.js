import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { answerBuiltIn } from './builtInGuide.js';
import { createModelGuide } from './model/modelGuide.js';

/**
 * Returns `{ answerChat }`. `model` is null, or the `{ baseUrl, apiKey, name, timeoutMs? }` of an
 * OpenAI-compatible API.
 */
export function createGuide({ model }) {
  const answerWithModel = model && createModelGuide(model);

  /**
   * Resolves to `{ text, link? }` for the last of `messages`. The model answers when `reserveModelCall()`
   * resolves to true. If it fails, `onModelError(error)` is called and the built-in guide answers.
   */
  async function answerChat({ messages, settings, reserveModelCall, onModelError }) {
    const chat = { messages, settings: { ...DEFAULT_SETTINGS, ...settings } };
    if (answerWithModel && (await reserveModelCall())) {
      try {
        return await answerWithModel(chat);
      } catch (error) {
        onModelError(error);
      }
    }
    return answerBuiltIn(chat);
  }

  return { answerChat };
}
