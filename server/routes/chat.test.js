import { CHAT_REQUEST } from '../../test/support/apiSamples.js';
import { createTestServer } from '../../test/support/server/testServer.js';

const [QUESTION] = CHAT_REQUEST.messages;

test.each([
  ['no messages', { messages: [] }, 'messages'],
  ['21 messages', { messages: Array(21).fill(QUESTION) }, 'messages'],
  ['a guide message last', { messages: [QUESTION, { role: 'guide', text: 'Hello' }] }, 'messages'],
  ['a system message', { messages: [{ role: 'system', text: 'Hello' }, QUESTION] }, 'messages.0.role'],
  ['a 1001-character question', { messages: [{ role: 'user', text: 'x'.repeat(1001) }] }, 'messages.0.text'],
  ['a setting out of range', { ...CHAT_REQUEST, settings: { usableWidthIn: 0 } }, 'settings.usableWidthIn'],
])('answers 400 to %s', async (description, body, expectedField) => {
  const { postJson } = await createTestServer();
  const response = await postJson('/chat', body);
  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().error.fields)).toEqual([expectedField]);
});

test('accepts the longest valid thread in three-byte characters', async () => {
  const { postJson } = await createTestServer();
  const messages = [...Array(19).fill({ role: 'guide', text: '布'.repeat(4000) }), QUESTION];
  expect((await postJson('/chat', { messages })).statusCode).toBe(200);
});

test('answers 429 with Retry-After to the 61st request in a minute', async () => {
  const { postJson } = await createTestServer();
  for (let index = 0; index < 60; index += 1)
    expect((await postJson('/chat', CHAT_REQUEST)).statusCode).toBe(200);
  const response = await postJson('/chat', CHAT_REQUEST);
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});
