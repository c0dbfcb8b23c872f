import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { registerCleanup } from './cleanup.js';

/**
 * Starts a loopback SMTP server without TLS. It appends `{ recipients, source }` to `messages`, or answers 451
 * while `isAvailable` is false. `variables` are the environment variables that select it.
 */
export async function startSmtpServer() {
  const smtp = { messages: [], isAvailable: true, refusalCount: 0 };

  async function receiveMessage(stream, session) {
    const source = await readText(stream);
    if (!smtp.isAvailable) {
      smtp.refusalCount += 1;
      // Real servers also quote addresses in their refusals.
      throw Object.assign(new Error(`Deferred ${source.match(/Reply-To: .*/)}`), { responseCode: 451 });
    }
    smtp.messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(receiveMessage),
  });
  // A client that is killed resets its connection.
  server.on('error', () => {});
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  registerCleanup(() => new Promise(resolve => server.close(resolve)));

  smtp.variables = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(socketServer.address().port),
    SMTP_SECURITY: 'none',
  };
  return smtp;
}
