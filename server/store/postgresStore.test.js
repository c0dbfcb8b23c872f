import { createLogMock, describeServerStoreContract } from '../../test/contracts/serverStoreContract.js';
import { SUPPORT_SUBMISSION } from '../../test/support/apiSamples.js';
import { registerCleanup } from '../../test/support/server/cleanup.js';
import { describeWithDatabase, reserveScratchSchema } from '../../test/support/server/database.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { readConfig } from '../config.js';
import { openPostgresStore } from './postgresStore.js';

function openStore(variables, options) {
  const { database } = readConfig(variables, ['database']);
  return openPostgresStore({ database, migrationsDirectory: 'server/store/migrations', ...options });
}

/** Opens `count` stores concurrently on one new schema. */
async function openInstances(count) {
  const scratch = reserveScratchSchema();
  const sendSupportMail = jest.fn();
  const stores = await Promise.all(
    Array.from({ length: count }, () =>
      openStore(scratch.variables, { sendSupportMail, log: createLogMock() }),
    ),
  );
  registerCleanup(() => Promise.all(stores.map(store => store.close())));
  return { ...scratch, stores, sendSupportMail };
}

describeWithDatabase('PostgreSQL store', () => {
  describeServerStoreContract('PostgreSQL', options => openStore(reserveScratchSchema().variables, options));

  test('rolls the row back when its mail job cannot be inserted', async () => {
    const { stores, schema, queryRows } = await openInstances(1);
    await queryRows(`ALTER TABLE ${schema}_jobs.job ADD CONSTRAINT reject_all CHECK (false)`);
    await expect(stores[0].insertSupportRequest(SUPPORT_SUBMISSION)).rejects.toThrow('reject_all');
    expect(await stores[0].getSupportRequest(SUPPORT_SUBMISSION.id)).toBeNull();
  });

  test('three instances mail each request once', async () => {
    const { stores, schema, queryRows, sendSupportMail } = await openInstances(3);
    const ids = Array.from({ length: 30 }, (_, index) => `request-${index}`);
    await Promise.all(
      ids.flatMap(id => stores.map(store => store.insertSupportRequest({ ...SUPPORT_SUBMISSION, id }))),
    );
    await waitUntil(
      async () => (await queryRows(`SELECT FROM ${schema}_jobs.job WHERE state <> 'completed'`)).length === 0,
    );
    expect(sendSupportMail.mock.calls.map(([{ id }]) => id).sort()).toEqual(ids.sort());
  });

  test('instances share the model usage counters', async () => {
    const { stores } = await openInstances(3);
    const usage = { day: '2027-01-08', key: 'total', limit: 2 };
    const results = await Promise.all(stores.map(store => store.incrementModelUsage(usage)));
    expect(results.sort()).toEqual([false, true, true]);
  });
});
