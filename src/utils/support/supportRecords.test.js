import { applyPrefill } from './supportRecords.js';

const DRAFT = { topic: 'bug', message: 'Typed earlier.' };

test('a prefilled message is appended to the draft', () => {
  expect(applyPrefill(DRAFT, { topic: 'billing', message: 'From Perle.' })).toEqual({
    topic: 'billing',
    message: 'Typed earlier.\n\nFrom Perle.',
  });
});

test('a prefilled message that the draft contains is not repeated', () => {
  expect(applyPrefill(DRAFT, { message: 'Typed earlier.' })).toEqual(DRAFT);
});

test('an unknown prefilled topic is ignored', () => {
  expect(applyPrefill(DRAFT, { topic: 'sales' })).toEqual(DRAFT);
});
