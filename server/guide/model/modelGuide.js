import OpenAI from 'openai';
import { SUGGESTION_NOTE } from '../runCalculator.js';
import { runToolCall, TOOL_DEFINITIONS } from './tools.js';

/** Leaves time, inside the app's 20 s, for the quota check, the built-in fallback and the network. */
const DEFAULT_TIMEOUT_MS = 12_000;
const MAX_REQUESTS_PER_REPLY = 4;
const MAX_TOOL_CALLS_PER_REQUEST = 8;
const MAX_COMPLETION_TOKENS = 1000;

function createSystemPrompt(settings) {
  return [
    'You are Perle, a friendly ball of thread and the guide in Piecewise, a phone app for planning a quilt.',
    'Answer only questions about quilting and the app. To anything else, say that you can only help with quilting and the app.',
    'Take every figure from a calculate tool, and never work one out yourself. Ask for any size that is missing instead of relying on an example value. Say which inputs you used, and call the result a suggestion.',
    'Take what you say about the app from search_answers. When you are unsure, say so and offer the support form.',
    'Reply in a few short sentences of plain text, without Markdown.',
    `The user's settings, with lengths in inches: ${JSON.stringify(settings)}`,
  ].join('\n');
}

function createReply(choice, toolResults) {
  const text = choice.message.content?.trim();
  if (choice.finish_reason !== 'stop' || !text) {
    throw new Error(`The model returned no complete reply (finish_reason "${choice.finish_reason}")`);
  }
  const calculation = toolResults.findLast(result => result.isCalculation);
  const needsNote = calculation && !/suggestion/i.test(text);
  return {
    text: needsNote ? `${text}\n\n${SUGGESTION_NOTE}` : text,
    link: (calculation ?? toolResults.findLast(result => result.link))?.link,
  };
}

/** Returns a function that answers a chat through an OpenAI-compatible API, and rejects when it cannot. */
export function createModelGuide({ baseUrl, apiKey, name, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });

  return async function answerWithModel({ messages, settings }) {
    const signal = AbortSignal.timeout(timeoutMs);
    const toolResults = [];
    const conversation = [
      { role: 'system', content: createSystemPrompt(settings) },
      ...messages.map(({ role, text }) => ({ role: role === 'user' ? 'user' : 'assistant', content: text })),
    ];

    for (let requestCount = 0; requestCount < MAX_REQUESTS_PER_REPLY; requestCount += 1) {
      const completion = await client.chat.completions.create(
        {
          model: name,
          messages: conversation,
          tools: TOOL_DEFINITIONS,
          max_completion_tokens: MAX_COMPLETION_TOKENS,
        },
        { signal },
      );
      const [choice] = completion.choices;
      const toolCalls = choice.message.tool_calls ?? [];
      if (toolCalls.length === 0) return createReply(choice, toolResults);
      if (toolCalls.length > MAX_TOOL_CALLS_PER_REQUEST) {
        throw new RangeError(
          `The model made ${toolCalls.length} tool calls; the limit is ${MAX_TOOL_CALLS_PER_REQUEST}`,
        );
      }

      conversation.push(choice.message);
      for (const toolCall of toolCalls) {
        signal.throwIfAborted();
        const result = await runToolCall(toolCall, settings);
        toolResults.push(result);
        conversation.push({
          role: 'tool',
          tool_call_id: toolCall.id,
          content: JSON.stringify(result.output),
        });
      }
    }
    throw new RangeError(`The model gave no reply in ${MAX_REQUESTS_PER_REPLY} requests`);
  };
}
