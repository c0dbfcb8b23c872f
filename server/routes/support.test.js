import { SUPPORT_SUBMISSION } from '../../test/support/apiSamples.js';
import { createTestServer } from '../../test/support/server/testServer.js';

test('answers 201 to a new request and 200 to its resend, and mails it once', async () => {
  const { postJson, mailTransport } = await createTestServer();
  expect((await postJson('/support', SUPPORT_SUBMISSION)).statusCode).toBe(201);
  expect((await postJson('/support', SUPPORT_SUBMISSION)).statusCode).toBe(200);
  expect(mailTransport.sendMail).toHaveBeenCalledTimes(1);
});

test('answers 409 to a different message under a stored id', async () => {
  const { postJson } = await createTestServer();
  await postJson('/support', SUPPORT_SUBMISSION);
  expect((await postJson('/support', { ...SUPPORT_SUBMISSION, message: 'Different' })).statusCode).toBe(409);
});

test('answers 400 and names each invalid field', async () => {
  const { postJson } = await createTestServer();
  const response = await postJson('/support', { ...SUPPORT_SUBMISSION, id: 'a>b', email: 'none' });
  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().error.fields).sort()).toEqual(['email', 'id']);
});

test('answers 500 when the commit fails', async () => {
  const { postJson, store } = await createTestServer();
  jest.spyOn(store, 'insertSupportRequest').mockRejectedValue(new Error('Connection refused'));
  expect((await postJson('/support', SUPPORT_SUBMISSION)).statusCode).toBe(500);
});

test('answers 429 past SUPPORT_REQUESTS_PER_HOUR', async () => {
  const { postJson } = await createTestServer({ SUPPORT_REQUESTS_PER_HOUR: '1' });
  await postJson('/support', SUPPORT_SUBMISSION);
  expect((await postJson('/support', SUPPORT_SUBMISSION)).statusCode).toBe(429);
});
