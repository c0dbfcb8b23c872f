import { z } from 'zod';
import { MAX_QUESTION_LENGTH } from '../../../src/constants/chat.js';
import { SETTING_FIELDS } from '../../../src/constants/settings.js';
import { calculators, findCalculator } from '../../../src/utils/calculators/index.js';
import { applyFieldDefaults, getInputFields } from '../../../src/utils/fields/validateFields.js';
import { createCalculatorLink } from '../links.js';
import { readMessage } from '../readMessage.js';
import { runCalculator } from '../runCalculator.js';
import { searchAnswers } from '../searchAnswers.js';

const SEARCH_TOOL_NAME = 'search_answers';
const SEARCH_RESULT_COUNT = 3;

const FIELD_SCHEMAS = {
  length: field => z.number().describe(`${field.label}, in inches`),
  yardage: field => z.number().describe(`${field.label}, in inches`),
  count: field => z.number().describe(field.label),
  number: field => z.number().describe(field.label),
  money: field => z.number().describe(`${field.label}, in whole cents`),
  toggle: field => z.boolean().describe(field.label),
  choice: field => z.literal(field.options.map(option => option.value)).describe(field.label),
  list: field => z.array(createInputSchema(field.itemFields)).describe(field.label),
};

function createInputSchema(fields) {
  const shape = getInputFields(fields).map(field => [field.name, FIELD_SCHEMAS[field.type](field)]);
  return z.strictObject(Object.fromEntries(shape)).partial();
}

async function runCalculatorTool(key, inputs, settings) {
  const result = await runCalculator(key, inputs, { ...settings, ...inputs });
  if (result.errors) return { output: { errors: result.errors } };
  const { headline, detail, steps, fabrics, tip } = result;
  const inputsUsed = applyFieldDefaults(findCalculator(key).fields, inputs);
  return {
    output: { headline, detail, steps, fabrics, tip, inputsUsed },
    link: createCalculatorLink(key, inputs),
    isCalculation: true,
  };
}

function runSearchTool({ query }, settings) {
  const matches = searchAnswers(readMessage(query, settings.units));
  const answers = matches.slice(0, SEARCH_RESULT_COUNT).map(match => match.answer);
  return { output: { answers: answers.map(answer => answer.text) }, link: answers[0]?.link };
}

const TOOLS = [
  {
    name: SEARCH_TOOL_NAME,
    description: 'Searches written answers on technique, fabric, color, batting, mishaps, terms and the app.',
    schema: z.strictObject({ query: z.string().max(MAX_QUESTION_LENGTH) }),
    run: runSearchTool,
  },
  ...calculators.map(({ key, title, summary, fields, settingNames }) => ({
    name: `calculate_${key}`,
    description: `${title}: ${summary}. An omitted input takes an example value, listed in inputsUsed.`,
    schema: createInputSchema([
      ...fields,
      ...SETTING_FIELDS.filter(({ name }) => settingNames.includes(name)),
    ]),
    run: (inputs, settings) => runCalculatorTool(key, inputs, settings),
  })),
];

/** The `tools` parameter of a chat completion request. */
export const TOOL_DEFINITIONS = TOOLS.map(({ name, description, schema }) => ({
  type: 'function',
  function: { name, description, parameters: z.toJSONSchema(schema, { target: 'openapi-3.0' }) },
}));

/**
 * Runs one of the model's tool calls. Resolves to `{ output, link?, isCalculation? }`. A malformed call gives
 * `output.errors`, so that the model can correct it.
 */
export async function runToolCall(toolCall, settings) {
  const tool = TOOLS.find(({ name }) => name === toolCall.function.name);
  if (!tool) return { output: { errors: { name: 'Unknown tool' } } };
  let toolArguments;
  try {
    toolArguments = tool.schema.parse(JSON.parse(toolCall.function.arguments));
  } catch (error) {
    return { output: { errors: { arguments: error.message } } };
  }
  return tool.run(toolArguments, settings);
}
