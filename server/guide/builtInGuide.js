import MiniSearch from 'minisearch';
import { SUBSCRIPTION_ANSWERS } from './answers/subscription.js';
import { LINKS } from './links.js';

const index = new MiniSearch({ fields: ['questions', 'keywords'], storeFields: ['text', 'link'] });
index.addAll(SUBSCRIPTION_ANSWERS);

export function answerBuiltIn({ messages }) {
  const [match] = index.search(messages.at(-1).text, { fuzzy: 0.2 });
  return match
    ? { text: match.text, link: match.link }
    : { text: 'I’m not sure about that one. Our support team can help.', link: LINKS.support };
}
