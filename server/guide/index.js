import { answerBuiltIn } from './builtInGuide.js';

/** Returns `{ answerChat }`, which resolves to `{ text, link? }` for the last user message. */
export function createGuide() {
  return {
    async answerChat({ messages, settings }) {
      return answerBuiltIn({ messages, settings });
    },
  };
}
