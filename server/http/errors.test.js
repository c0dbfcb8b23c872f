import fc from 'fast-check';
import { CHAT_REQUEST, SUPPORT_SUBMISSION } from '../../test/support/apiSamples.js';
import { createTestServer } from '../../test/support/server/testServer.js';

describe.each([
  ['/chat', { ...CHAT_REQUEST, settings: {} }],
  ['/support', SUPPORT_SUBMISSION],
])('POST %s', (url, validBody) => {
  test.each([
    [400, 'invalid_request', 'application/json', '{"unterminated'],
    [413, 'body_too_large', 'application/json', JSON.stringify('x'.repeat(300_000))],
    [415, 'unsupported_media_type', 'text/plain', JSON.stringify(validBody)],
  ])('answers %i with the code "%s"', async (expectedStatus, expectedCode, contentType, payload) => {
    const { postJson } = await createTestServer();
    const response = await postJson(url, payload, { headers: { 'content-type': contentType } });
    expect([response.statusCode, response.json().error.code]).toEqual([expectedStatus, expectedCode]);
  });

  test('never answers 5xx, whatever JSON value a field has', async () => {
    const { postJson } = await createTestServer({
      CHAT_REQUESTS_PER_MINUTE: '9999',
      SUPPORT_REQUESTS_PER_HOUR: '9999',
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(validBody)), fc.jsonValue(), async (field, value) => {
        expect((await postJson(url, { ...validBody, [field]: value })).statusCode).toBeLessThan(500);
      }),
    );
  });
});
