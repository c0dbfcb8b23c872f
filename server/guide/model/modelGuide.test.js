import { calculators } from '../../../src/utils/calculators/index.js';
import { askGuide } from '../../../test/support/askGuide.js';
import {
  createApiError,
  createCompletion,
  createToolCall,
  startModelStub,
} from '../../../test/support/server/modelStub.js';
import { createGuide } from '../index.js';

const QUESTION = 'How much backing for 60x80?';
const TEXT_REPLY = createCompletion({ content: 'Buy 5 yd.' });
const BACKING_CALL = createToolCall('calculate_backing', '{"widthIn":60,"lengthIn":80}');

async function askModel(responses, { isReserved = true, timeoutMs, settings, earlierMessages = [] } = {}) {
  const { baseUrl, requests } = await startModelStub(responses);
  const guide = createGuide({ model: { baseUrl, apiKey: 'test-key', name: 'test-model', timeoutMs } });
  const onModelError = jest.fn();
  const reply = await guide.answerChat({
    messages: [...earlierMessages, { role: 'user', text: QUESTION }],
    settings,
    reserveModelCall: async () => isReserved,
    onModelError,
  });
  return { reply, requests, onModelError };
}

const getToolOutput = requests => JSON.parse(requests[1].body.messages.at(-1).content);

test('a model without an address is refused', () => {
  expect(() => createGuide({ model: { apiKey: 'test-key', name: 'test-model' } })).toThrow('model.baseUrl');
});

test('sends the conversation to the configured model', async () => {
  const earlierMessages = [{ role: 'guide', text: 'Hello!' }];
  const { requests } = await askModel([TEXT_REPLY], { earlierMessages });
  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        messages: [
          { role: 'system' },
          { role: 'assistant', content: 'Hello!' },
          { role: 'user', content: QUESTION },
        ],
      },
    },
  ]);
});

test("replies with the model's text", async () => {
  expect((await askModel([TEXT_REPLY])).reply).toEqual({ text: 'Buy 5 yd.' });
});

test('offers the search and every calculator as tools', async () => {
  const { requests } = await askModel([TEXT_REPLY]);
  expect(requests[0].body.tools.map(tool => tool.function.name)).toEqual([
    'search_answers',
    ...calculators.map(({ key }) => `calculate_${key}`),
  ]);
});

test('answers a tool call by its id, after the message that made it', async () => {
  const { requests } = await askModel([BACKING_CALL, TEXT_REPLY]);
  expect(requests[1].body.messages.slice(-2)).toMatchObject([
    { role: 'assistant', tool_calls: [{ id: 'call_1' }] },
    { role: 'tool', tool_call_id: 'call_1' },
  ]);
});

test("runs a calculator with the user's settings", async () => {
  const { requests } = await askModel([BACKING_CALL, TEXT_REPLY], { settings: { buyingUnits: 'metric' } });
  expect(getToolOutput(requests).headline).toBe('Buy 4.6 m');
});

test('links to the calculator that the model used', async () => {
  const { reply } = await askModel([BACKING_CALL, TEXT_REPLY]);
  expect(reply.link.params).toEqual({ calculatorKey: 'backing', inputs: { widthIn: 60, lengthIn: 80 } });
});

test('labels a calculation a suggestion when the model does not', async () => {
  expect((await askModel([BACKING_CALL, TEXT_REPLY])).reply.text).toMatch(
    /^Buy 5 yd\.\s+This is a suggestion/,
  );
});

test('gives the model the written answers that it searches for', async () => {
  const { requests } = await askModel([
    createToolCall('search_answers', '{"query":"wavy borders"}'),
    TEXT_REPLY,
  ]);
  expect(getToolOutput(requests).answers[0]).toMatch(/^Wavy borders/);
});

test.each([
  ['an unknown tool', 'calculate_nothing', '{}', 'name'],
  ['invalid JSON', 'calculate_backing', '{"widthIn":', 'arguments'],
  ['an undeclared input', 'calculate_backing', '{"width":60}', 'arguments'],
  ['a size past the limit', 'calculate_backing', '{"widthIn":250}', 'widthIn'],
])('reports %s to the model', async (_, name, argumentsText, errorKey) => {
  const { requests } = await askModel([createToolCall(name, argumentsText), TEXT_REPLY]);
  expect(getToolOutput(requests).errors).toHaveProperty(errorKey);
});

test('does not call the model once a daily cap is reached', async () => {
  const { reply, requests } = await askModel([TEXT_REPLY], { isReserved: false });
  expect(requests).toEqual([]);
  expect(reply).toEqual(await askGuide(QUESTION));
});

test.each([
  ['a wrong key', createApiError(401, 'invalid_request_error', 'invalid_api_key')],
  ['an unknown model', createApiError(404, 'invalid_request_error', 'model_not_found')],
  ['an exhausted quota', createApiError(429, 'insufficient_quota', 'insufficient_quota')],
  ['a server error', createApiError(500, 'server_error', null)],
  ['a body without choices', { status: 200, body: {} }],
  ['a refusal', createCompletion({ refusal: 'I cannot help with that.' })],
  ['a truncated reply', createCompletion({ content: 'Buy 1' }, 'length')],
  ['a filtered reply', createCompletion({ content: '' }, 'content_filter')],
  ['endless tool calls', BACKING_CALL],
])('falls back to the built-in guide after %s', async (_, response) => {
  const { reply, onModelError } = await askModel([response]);
  expect(reply).toEqual(await askGuide(QUESTION));
  expect(onModelError).toHaveBeenCalledTimes(1);
});

test('falls back to the built-in guide when the model times out', async () => {
  const { reply } = await askModel([null], { timeoutMs: 200 });
  expect(reply).toEqual(await askGuide(QUESTION));
});
