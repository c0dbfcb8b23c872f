import { json } from 'node:stream/consumers';
import { startHttpStub } from './httpStub.js';

// The response bodies follow the Chat Completions types of the openai package.

export function createCompletion(message, finishReason = 'stop') {
  return {
    status: 200,
    body: {
      id: 'chatcmpl-1',
      object: 'chat.completion',
      created: 1,
      model: 'test-model',
      choices: [
        {
          index: 0,
          message: { role: 'assistant', content: null, refusal: null, ...message },
          logprobs: null,
          finish_reason: finishReason,
        },
      ],
    },
  };
}

export function createToolCall(name, argumentsText) {
  return createCompletion(
    { tool_calls: [{ id: 'call_1', type: 'function', function: { name, arguments: argumentsText } }] },
    'tool_calls',
  );
}

export function createApiError(status, type, code) {
  return { status, body: { error: { message: 'The request failed.', type, param: null, code } } };
}

/**
 * Serves `responses` in order on loopback, repeating the last. A null response never ends.
 * Resolves to `{ baseUrl, requests }`.
 */
export async function startModelStub(responses) {
  const requests = [];
  const origin = await startHttpStub(async (request, response) => {
    const reply = responses[Math.min(requests.length, responses.length - 1)];
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (reply)
      response
        .writeHead(reply.status, { 'content-type': 'application/json' })
        .end(JSON.stringify(reply.body));
  });
  return { baseUrl: `${origin}/v1`, requests };
}
