import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { SEWING_UNIT_OPTIONS } from '../../../src/constants/units.js';
import { createMeasureContext } from '../../../src/utils/measure/index.js';
import { createCalculatorLink } from '../links.js';
import { runCalculator, SUGGESTION_NOTE } from '../runCalculator.js';
import { listAssumptions } from './assumptions.js';
import { describeInputs } from './describeInputs.js';
import { describeResult } from './describeResult.js';
import { findUnitDoubt } from './readUnits.js';
import { getSlots } from './slots.js';

/** Two unrelated values of each type, to find the figures that do not depend on a missing input. */
const PROBE_VALUES = { count: [2, 9], number: [2, 90], length: [19, 23] };

const SELVAGE_NOTE = 'If that fabric width includes the selvages, give me the width without them.';

const joinParagraphs = paragraphs => paragraphs.filter(Boolean).join('\n\n');

function formatInputs(leadIn, request, result) {
  const phrases = describeInputs(request, result);
  return phrases.length > 0 && `${leadIn}: ${phrases.join('; ')}.`;
}

function createLink({ calculator, inputs, measure }, settings) {
  const overrides = Object.keys(DEFAULT_SETTINGS)
    .filter(name => measure[name] !== settings[name])
    .map(name => [name, measure[name]]);
  return createCalculatorLink(calculator.key, { ...inputs, ...Object.fromEntries(overrides) });
}

function describeErrors(errors, request) {
  const { calculator } = request;
  const fields = [...calculator.fields, ...getSlots(calculator).map(slot => slot.field)];
  const sentences = Object.entries(errors).map(([name, error]) => {
    const field = fields.find(candidate => candidate.name === name && candidate.type !== 'list');
    return `${field ? `${field.label}: ` : ''}${error.replace(/\.$/, '')}.`;
  });
  return `I can’t work that one out. ${sentences.join(' ')}`;
}

function askForSlot(slot, { values, measure }) {
  const lacksOnlyLength = slot.field.projectProperty && values[slot.path];
  return lacksOnlyLength
    ? `I have a width of ${measure.formatLength(values[slot.path])}. What is the length?`
    : slot.question;
}

function askForUnit(mention) {
  const [imperial, metric] = SEWING_UNIT_OPTIONS.map(option => option.label.toLowerCase());
  return `Is “${mention.text}” in ${imperial} or ${metric}?`;
}

/** Runs `request` once, or with each probe value where an input is missing. */
function runRequest({ calculator, inputs, measure, missingSlots }) {
  const createProbe = index =>
    missingSlots.flatMap(({ field, path, lengthPath }) =>
      (field.type === 'count' && lengthPath ? [path, lengthPath] : [path]).map(name => [
        name,
        PROBE_VALUES[field.type][index],
      ]),
    );
  const probes = missingSlots.length > 0 ? [0, 1].map(createProbe) : [[]];
  return Promise.all(
    probes.map(probe => runCalculator(calculator.key, { ...inputs, ...Object.fromEntries(probe) }, measure)),
  );
}

async function answerRequest(request, settings) {
  const { calculator, missingSlots } = request;
  const questions = missingSlots.map(slot => slot.question);
  const requiredSlot = missingSlots.find(slot => slot.need === 'required');
  const unitDoubt = findUnitDoubt(request);
  if (requiredSlot) {
    const text = joinParagraphs([askForSlot(requiredSlot, request), formatInputs('So far I have', request)]);
    return { text: unitDoubt ? askForUnit(unitDoubt) : text, link: createCalculatorLink(calculator.key) };
  }

  const results = await runRequest(request);
  const [result] = results;
  const errors = results.find(candidate => candidate.errors)?.errors;
  if (errors) {
    const question = unitDoubt ? askForUnit(unitDoubt) : formatInputs('I read', request);
    return {
      text: result.errors ? joinParagraphs([describeErrors(errors, request), question]) : questions[0],
    };
  }
  if (unitDoubt) return { text: askForUnit(unitDoubt) };

  const [lines, probeLines = lines] = results.map(candidate => describeResult(candidate, request, settings));
  return {
    assumptions: listAssumptions(request),
    text: joinParagraphs([
      lines.filter(line => probeLines.includes(line)).join('\n'),
      formatInputs('This is a suggestion, based on', request, result) || SUGGESTION_NOTE,
      request.measure.usableWidthIn > settings.usableWidthIn && SELVAGE_NOTE,
      questions[0] ?? result.tip,
    ]),
    link: createLink(request, settings),
  };
}

function askAboutMention(mention, requests) {
  if (mention.error) return `I couldn’t read “${mention.text}”. ${mention.error}.`;
  const missingSlot = requests[0].missingSlots.find(slot => slot.need === 'required' || slot.lengthField);
  const nextStep = missingSlot
    ? `so I’ve left it out. ${missingSlot.question}`
    : 'and I won’t guess. Give it to me again with what it measures, or say “go ahead” and I’ll leave it out.';
  return joinParagraphs([
    `I’m not sure where “${mention.name ?? mention.text}” fits in, ${nextStep}`,
    formatInputs(`For ${requests[0].calculator.title.toLowerCase()}, so far I have`, requests[0]),
  ]);
}

/** Returns the reply to a `turn` of readConversation: figures, or the question that has to come first. */
export async function answerMath({ requests, unassigned, quiltValues }, settings) {
  if (quiltValues) {
    const size = createMeasureContext({ ...settings, ...quiltValues }).formatSize(
      quiltValues.widthIn,
      quiltValues.lengthIn,
    );
    return {
      text: `A quilt of ${size}, got it. What shall I work out: backing, binding, batting, borders, how many blocks, or the longarm cost?`,
    };
  }
  if (unassigned.length > 0) {
    return {
      text: askAboutMention(unassigned[0], requests),
      link: createCalculatorLink(requests[0].calculator.key),
    };
  }
  const replies = await Promise.all(requests.map(request => answerRequest(request, settings)));
  // A paragraph that several replies share is said once, at its last position.
  const paragraphs = replies.flatMap(reply => reply.text.split('\n\n'));
  return {
    text: joinParagraphs([
      ...new Set(replies.flatMap(reply => reply.assumptions ?? [])),
      ...paragraphs.filter((paragraph, index) => paragraphs.lastIndexOf(paragraph) === index),
    ]),
    link: replies[0].link,
  };
}
