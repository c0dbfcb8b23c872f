import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { answerBuiltIn } from './builtInGuide.js';

/**
 * Returns `{ answerChat }`. `model` is null, or the `{ baseUrl, apiKey, name, timeoutMs? }` of an
 * OpenAI-compatible API.
 */
export function createGuide({ model }) {
  // Without an address, the API client would send the user's messages to its own default one.
  if (model && !model.baseUrl) throw new TypeError('model.baseUrl is required');
  // The API client takes memory, so it is loaded only where a model is configured.
  const modelGuide = model && import('./model/modelGuide.js').then(module => module.createModelGuide(model));

  /**
   * Resolves to `{ text, link? }` for the last of `messages`. The model answers when `reserveModelCall()`
   * resolves to true. If it fails, `onModelError(error)` is called and the built-in guide answers.
   */
  async function answerChat({ messages, settings, reserveModelCall, onModelError }) {
    const chat = { messages, settings: { ...DEFAULT_SETTINGS, ...settings } };
    if (modelGuide && (await reserveModelCall())) {
      try {
        const answerWithModel = await modelGuide;
        return await answerWithModel(chat);
      } catch (error) {
        onModelError(error);
      }
    }
    return answerBuiltIn(chat);
  }

  return { answerChat };
}
