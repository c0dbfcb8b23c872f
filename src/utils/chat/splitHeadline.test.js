import { splitHeadline } from './splitHeadline.js';

test('splits a calculator result from its steps', () => {
  expect(splitHeadline('Backing: Buy 5 yd\n2 panels\n\nA suggestion.')).toEqual({
    headline: 'Backing: Buy 5 yd',
    body: '2 panels\n\nA suggestion.',
  });
});

test.each([
  ['a single line', 'Buy 5 yd'],
  ['a sentence', 'Press first.\nThen cut.'],
  ['a long first line', `${'x'.repeat(81)}\nMore`],
])('%s is not a headline', (description, text) => {
  expect(splitHeadline(text)).toEqual({ headline: null, body: text });
});
