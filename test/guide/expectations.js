import assert from 'node:assert/strict';
import { ANSWERS } from '../../server/guide/answers/index.js';

// Each function returns a check that throws unless the guide's reply is as expected.

const TOLERANCE = 0.01;

function assertContains(actual, expected, path) {
  if (typeof expected === 'number') {
    assert.ok(Math.abs(actual - expected) < TOLERANCE, `${path} is ${actual}, expected ${expected}`);
  } else if (typeof expected === 'object') {
    if (Array.isArray(expected)) {
      assert.equal(actual?.length, expected.length, `${path} has the wrong length`);
    }
    for (const [key, value] of Object.entries(expected)) {
      assertContains(actual?.[key], value, `${path}.${key}`);
    }
  } else {
    assert.equal(actual, expected, `${path} is ${actual}, expected ${expected}`);
  }
}

export const expectText =
  (...patterns) =>
  reply =>
    patterns.forEach(pattern => assert.match(reply.text, pattern));

export const expectCalculation =
  (calculatorKey, inputs, ...patterns) =>
  reply => {
    expectText(/suggestion/, ...patterns)(reply);
    assertContains(reply.link?.params, { calculatorKey, inputs }, 'link.params');
  };

/** Expects the reply to include one of the written answers `ids`. */
export const expectAnswer =
  (...ids) =>
  reply => {
    const givenIds = ANSWERS.filter(answer => reply.text.includes(answer.text)).map(answer => answer.id);
    assert.ok(
      givenIds.some(id => ids.includes(id)),
      `Got "${givenIds.join(', ') || reply.text}", expected ${ids.join(' or ')}`,
    );
  };

/** Expects a question or a refusal that matches `pattern`, and no figures. */
export const expectNoFigures = pattern => reply => {
  assert.match(reply.text, pattern);
  assert.doesNotMatch(reply.text, /suggestion/);
};

export const expectOffTopic = () => expectText(/only help with quilting and the app/);
export const expectUnsure = () => expectText(/not sure/, /support/);

export const createSize = (widthIn, lengthIn) => ({ widthIn, lengthIn });
export const createMetricSize = (widthCm, lengthCm) => createSize(widthCm / 2.54, lengthCm / 2.54);
