import { chatReplySchema } from '../../../src/utils/api/chatSchemas.js';
import { askGuide } from '../../../test/support/askGuide.js';
import { ANSWERS } from './index.js';

test('ids are unique', () => {
  expect(new Set(ANSWERS.map(answer => answer.id)).size).toBe(ANSWERS.length);
});

test('every answer is a valid chat reply', () => {
  expect(ANSWERS.filter(answer => !chatReplySchema.safeParse(answer).success)).toEqual([]);
});

test.each(ANSWERS.flatMap(({ questions, text }) => questions.map(question => [question, text])))(
  '"%s" finds its own answer',
  async (question, text) => {
    expect((await askGuide(question)).text).toContain(text);
  },
);
