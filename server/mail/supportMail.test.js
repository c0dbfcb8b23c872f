import { SUPPORT_SUBMISSION } from '../../test/support/apiSamples.js';
import { registerCleanup } from '../../test/support/server/cleanup.js';
import { startSmtpServer } from '../../test/support/server/smtpServer.js';
import { readConfig } from '../config.js';
import { createSmtpTransport } from './smtpTransport.js';
import { createSupportMail } from './supportMail.js';

const MAIL_CONFIG = { fromAddress: 'app@example.org', teamAddress: 'team@example.org' };

async function deliverMail(requestOverride, variables) {
  const smtp = await startSmtpServer();
  const transport = createSmtpTransport(readConfig({ ...smtp.variables, ...variables }, ['smtp']).smtp);
  registerCleanup(() => transport.close());
  await transport.sendMail(createSupportMail({ ...SUPPORT_SUBMISSION, ...requestOverride }, MAIL_CONFIG));
  const [{ recipients, source }] = smtp.messages;
  const bodyIndex = source.indexOf('\r\n\r\n');
  return { recipients, headers: source.slice(0, bodyIndex), body: source.slice(bodyIndex) };
}

test('goes to the team with Reply-To and a Message-ID derived from the request', async () => {
  const { headers } = await deliverMail();
  expect(headers.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Piecewise <app@example.org>',
      'To: team@example.org',
      'Reply-To: quilter@example.com',
      'Message-ID: <support-request-1@example.org>',
    ]),
  );
});

test('the body has the message and the diagnostics', async () => {
  const { body } = await deliverMail({ diagnostics: { appVersion: '1.2.0' } });
  expect(body).toContain(`App version: 1.2.0\r\n\r\n${SUPPORT_SUBMISSION.message}`);
});

test('header syntax in the name and message stays in the body', async () => {
  const text = 'Text\r\nBcc: other@example.com\r\n.\r\nRCPT TO:<other@example.com>';
  const { recipients, headers, body } = await deliverMail({ name: text, message: text });
  expect(recipients).toEqual(['team@example.org']);
  expect(headers).not.toContain('other@example.com');
  expect(body).toContain(text);
});

test('by default the transport refuses a server without STARTTLS', async () => {
  await expect(deliverMail({}, { SMTP_SECURITY: '' })).rejects.toMatchObject({ code: 'ETLS' });
});
