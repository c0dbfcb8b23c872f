import { CHAT_REQUEST } from '../../test/support/apiSamples.js';
import { startHttpStub } from '../../test/support/server/httpStub.js';
import { createTestServer } from '../../test/support/server/testServer.js';

const [QUESTION] = CHAT_REQUEST.messages;

test('calculates with the settings in the request', async () => {
  const { postJson } = await createTestServer();
  const messages = [{ role: 'user', text: 'How much backing for a 60 x 80 quilt?' }];
  const response = await postJson('/chat', { messages, settings: { buyingUnits: 'metric' } });
  expect(response.json()).toMatchObject({
    text: expect.stringContaining('4.6 m'),
    link: { route: 'Calculator' },
  });
});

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

describe('with a model', () => {
  const createCompletion = content => ({ choices: [{ finish_reason: 'stop', message: { content } }] });

  async function createServerWithModel(status, body, variables) {
    const modelUrl = await startHttpStub((request, response) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
    );
    const { postJson, getLog } = await createTestServer({
      MODEL_BASE_URL: modelUrl,
      MODEL_API_KEY: 'test-key',
      MODEL_NAME: 'test-model',
      ADDRESS_HASH_SECRET: 'x'.repeat(32),
      ...variables,
    });
    const getReplyText = async remoteAddress =>
      (await postJson('/chat', CHAT_REQUEST, { remoteAddress })).json().text;
    return { getReplyText, getLog };
  }

  const builtInText = expect.stringMatching(/subscription/i);

  test.each([
    ['MODEL_REPLIES_PER_ADDRESS_PER_DAY', ['Model reply', builtInText, 'Model reply']],
    ['MODEL_REPLIES_PER_DAY', ['Model reply', builtInText, builtInText]],
  ])('the built-in guide answers past %s', async (name, expectedTexts) => {
    const { getReplyText } = await createServerWithModel(200, createCompletion('Model reply'), {
      [name]: '1',
    });
    const texts = [];
    for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) texts.push(await getReplyText(address));
    expect(texts).toEqual(expectedTexts);
  });

  test('a reply is truncated to the length that a later request can include', async () => {
    const { getReplyText } = await createServerWithModel(200, createCompletion('x'.repeat(5000)));
    expect(await getReplyText()).toHaveLength(4000);
  });

  test('a model error is logged without the text that it quotes', async () => {
    const { getReplyText, getLog } = await createServerWithModel(400, { error: { message: QUESTION.text } });
    await getReplyText();
    expect(getLog()).toContain('"status":400');
    expect(getLog()).not.toContain(QUESTION.text);
  });
});
