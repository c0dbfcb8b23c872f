import { SUPPORT_SUBMISSION } from '../../test/support/apiSamples.js';
import { createTestServer } from '../../test/support/server/testServer.js';

test('request logs have the route and status, and no text, email, URL or IP address', async () => {
  const { postJson, getLog } = await createTestServer();
  const options = { remoteAddress: '192.0.2.7', headers: { 'content-type': 'application/json' } };
  await postJson('/chat?q=confidential', { messages: [{ role: 'user', text: 'confidential' }] }, options);
  await postJson('/chat', '{confidential', options);
  await postJson('/confidential', {}, options);
  await postJson(
    '/support',
    { ...SUPPORT_SUBMISSION, name: 'confidential', message: 'confidential' },
    options,
  );
  expect(getLog()).toContain('"route":"/support","statusCode":201');
  expect(getLog()).not.toMatch(/confidential|quilter@|192\.0\.2\.7/);
});

test('an error is logged with its code and stack, and without its message or detail', async () => {
  const { postJson, store, getLog } = await createTestServer();
  const error = Object.assign(new Error('Row confidential\n    at confidential'), {
    code: '23514',
    detail: 'confidential',
  });
  jest.spyOn(store, 'insertSupportRequest').mockRejectedValue(error);
  const response = await postJson('/support', SUPPORT_SUBMISSION);
  expect(getLog()).toMatch(/"code":"23514".*logging\.test\.js/);
  expect(getLog() + response.body).not.toContain('confidential');
});
