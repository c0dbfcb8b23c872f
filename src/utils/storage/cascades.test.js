import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { launchApp, readAppData } from '../../../test/support/backupApp.js';
import { getFixtureDirectory } from '../../../test/support/formatFixtures.js';
import { failEachWrite } from '../../../test/support/injectWriteFailure.js';
import { deleteProject } from '../projects/projectChanges.js';
import { deleteFabric } from '../stash/index.js';
import { FORMAT_VERSION } from './recordFormat.js';

const STORED_ENTRIES = JSON.parse(readFileSync(`${getFixtureDirectory(FORMAT_VERSION)}/storage.json`));

const launchFullApp = () => launchApp({ storage: createMemoryStorage(STORED_ENTRIES) });
const deleteFirstProject = transaction =>
  deleteProject(transaction, transaction.listRecords('projects')[0].id);

function deleteReservedFabric(transaction) {
  const item = transaction.listRecords('shoppingItems').find(({ reservations }) => reservations.length > 0);
  return deleteFabric(transaction, item.reservations[0].fabricId);
}

test.each([
  ['a project', deleteFirstProject],
  ['a reserved fabric', deleteReservedFabric],
])('deleting %s is whole or absent after a crash at each write', async (_, buildChanges) => {
  const reference = await launchFullApp();
  const dataBefore = await readAppData(reference);
  await reference.recordStore.runTransaction(buildChanges);

  const outcomes = await failEachWrite(
    async () => {
      const { services, recordStore } = await launchFullApp();
      return { services, runOperation: () => recordStore.runTransaction(buildChanges) };
    },
    { isCrash: true },
  );

  const relaunchedApps = await Promise.all(outcomes.map(({ services }) => launchApp(services)));
  expect(await Promise.all(relaunchedApps.map(readAppData))).toEqual([
    dataBefore,
    await readAppData(reference),
  ]);
});
