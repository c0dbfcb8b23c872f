import { getButton, getField, getText } from './fixtures.js';

export const QUESTION = 'How do I cancel my subscription?';

export const MESSAGE = 'My backing came out short.';

export const getQuestions = page => page.getByTestId('user-message');

export const getReplies = page => page.getByTestId('guide-message');

export const getStatusBadge = (page, label) => getText(page, new RegExp(`^${label}$`));

export async function askQuestion(page, text = QUESTION) {
  await getField(page, 'Your question').fill(text);
  await getButton(page, 'Send').click();
}

export async function fillSupportForm(page) {
  await getField(page, 'Your name').fill('Test Quilter');
  await getField(page, 'Email for our reply').fill('quilter@example.com');
  await getField(page, 'Message').fill(MESSAGE);
}
