import { createApiClients } from '../src/utils/api/apiClients.js';
import { SUPPORT_SUBMISSION } from '../test/support/apiSamples.js';
import { describeWithDatabase, reserveScratchSchema } from '../test/support/server/database.js';
import { spawnServerProcess, startServerProcess } from '../test/support/server/serverProcess.js';
import { startSmtpServer } from '../test/support/server/smtpServer.js';
import { MAIL_VARIABLES } from '../test/support/server/testServer.js';
import { waitUntil } from '../test/support/waitUntil.js';

const REQUEST_COUNT = 1000;
const CLIENT_COUNT = 16;
const CRASH_TEST_TIMEOUT_MS = 240_000;

async function createDeployment() {
  const database = reserveScratchSchema();
  const smtp = await startSmtpServer();
  return {
    database,
    smtp,
    variables: {
      ...database.variables,
      ...smtp.variables,
      ...MAIL_VARIABLES,
      PGAPPNAME: database.schema,
      MAIL_JOB_TIMEOUT_SECONDS: '5',
      SUPPORT_REQUESTS_PER_HOUR: '100000',
    },
  };
}

/** Resolves to whether `server` acknowledged the request. */
function submitRequest({ baseUrl }, id) {
  return createApiClients({ baseUrl })
    .support.submitRequest({ ...SUPPORT_SUBMISSION, id })
    .then(
      () => true,
      () => false,
    );
}

test('without its variables the server exits with code 1 and names them', async () => {
  const { exitCode, getOutput } = spawnServerProcess({});
  expect(await exitCode).toBe(1);
  expect(getOutput().match(/\w+(?=: not set)/g)).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'SMTP_HOST',
  ]);
});

describeWithDatabase('server process', () => {
  test('on SIGTERM it finishes the request in progress and exits with code 0', async () => {
    const { database, variables } = await createDeployment();
    const server = await startServerProcess(variables);
    const lock = await database.lockTable('support_requests');
    // Like a reverse proxy, fetch keeps its connection open for as long as the server allows.
    const response = fetch(`${server.baseUrl}/support`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(SUPPORT_SUBMISSION),
    });
    await lock.waitForBlockedQuery();

    const exitCode = server.stopProcess('SIGTERM');
    await waitUntil(() => server.getOutput().includes('Shutting down'));
    await lock.release();
    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });

  test('it accepts the resend of a request whose database connection was terminated', async () => {
    const { database, variables } = await createDeployment();
    const server = await startServerProcess(variables);
    const lock = await database.lockTable('support_requests');
    const isAcknowledged = submitRequest(server, 'interrupted');
    await lock.waitForBlockedQuery();

    await database.queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = '${database.schema}'`,
    );
    expect(await isAcknowledged).toBe(false);
    await lock.release();
    await waitUntil(() => submitRequest(server, 'interrupted'));
    expect(await database.queryRows(`SELECT id FROM ${database.schema}.support_requests`)).toEqual([
      { id: 'interrupted' },
    ]);
  });

  test(
    '1,000 requests sent twice, through a SIGKILL and a mail outage, end as 1,000 mailed rows',
    async () => {
      const { database, smtp, variables } = await createDeployment();
      const ids = Array.from({ length: REQUEST_COUNT }, (_, index) => `request-${index}`);
      const unsentIds = ids.flatMap(id => [id, id]);
      const servers = [await startServerProcess(variables)];

      async function crashAndRestart() {
        await servers[0].stopProcess('SIGKILL');
        smtp.isAvailable = false;
        servers.push(await startServerProcess(variables));
      }

      async function runClient() {
        while (unsentIds.length > 0) {
          const id = unsentIds.pop();
          // The other clients have requests in flight during the crash.
          if (unsentIds.length === REQUEST_COUNT) await crashAndRestart();
          await waitUntil(() => submitRequest(servers.at(-1), id));
        }
      }

      const listRows = () =>
        database.queryRows(`SELECT id, mailed_at FROM ${database.schema}.support_requests`);

      await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
      await waitUntil(() => smtp.refusalCount >= 50);
      smtp.isAvailable = true;
      await waitUntil(() => smtp.messages.length >= REQUEST_COUNT, CRASH_TEST_TIMEOUT_MS);
      await waitUntil(async () => (await listRows()).every(row => row.mailed_at));

      const mailedIds = smtp.messages.map(({ source }) => source.match(/^Request: (\S+)/m)[1]);
      expect(await listRows()).toHaveLength(REQUEST_COUNT);
      expect([...new Set(mailedIds)].sort()).toEqual(ids.sort());
      // Only the batch of 5 that was in flight during the crash can be delivered twice.
      expect(mailedIds.length).toBeLessThanOrEqual(REQUEST_COUNT + 5);
    },
    CRASH_TEST_TIMEOUT_MS,
  );

  test('it logs an SMTP refusal without the address that the refusal quotes', async () => {
    const { smtp, variables } = await createDeployment();
    smtp.isAvailable = false;
    const server = await startServerProcess(variables);
    await submitRequest(server, 'refused');
    await waitUntil(() => server.getOutput().includes('"status":451'));
    expect(server.getOutput()).not.toMatch(/@example|127\.0\.0\.1/);
  });
});
