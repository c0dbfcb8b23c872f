import fc from 'fast-check';
import { parseReplyLines } from './parseReplyLines.js';

test('splits a calculator result into its headline, steps and note', () => {
  expect(parseReplyLines('Backing: Buy 5 yd\n• 2 panels\n\nA suggestion.')).toEqual([
    { type: 'headline', text: 'Backing: Buy 5 yd' },
    { type: 'bullet', text: '2 panels' },
    { type: 'paragraph', text: 'A suggestion.' },
  ]);
});

test.each([
  ['a single line', 'Buy 5 yd'],
  ['a sentence', 'Press first.\nThen cut.'],
  ['a long first line', `${'x'.repeat(81)}\nMore`],
])('%s is not a headline', (description, text) => {
  expect(parseReplyLines(text)[0].type).toBe('paragraph');
});

test('removes only whitespace and bullet markers', () => {
  const removeFormatting = text => text.replace(/[\s•-]/g, '');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', '5', '.', ' ', '\n', '• ', '- ') }), text => {
      const parsedTexts = parseReplyLines(text).map(line => line.text);
      expect(removeFormatting(parsedTexts.join(''))).toBe(removeFormatting(text));
    }),
  );
});
