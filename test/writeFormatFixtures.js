// `node test/writeFormatFixtures.js` writes the fixtures of the current format from the sample data.
// See docs/stored-data.md for when to run it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { loadSampleData } from '../dev/sampleData/index.js';
import { SAMPLE_PROJECTS } from '../dev/sampleData/projects.js';
import { createCalculationDraft, saveCalculation } from '../src/utils/calculators/calculationRecords.js';
import { calculate, calculators } from '../src/utils/calculators/index.js';
import { createMeasureContext } from '../src/utils/measure/index.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../src/utils/photos/photoFiles.js';
import { updateSettings } from '../src/utils/settings/settingsRecord.js';
import { putRecord } from '../src/utils/storage/changes.js';
import { FORMAT_VERSION } from '../src/utils/storage/recordFormat.js';
import { exportBackupBytes, launchApp } from './support/backupApp.js';
import { describeSchemas, getFixtureDirectory } from './support/formatFixtures.js';
import { createTestPhotoServices } from './support/photoServices.js';

// The formats treat a photo as opaque bytes, so the fixture keeps only the start of each.
const PHOTO_BYTE_COUNT = 64;

/** A record for each collection that the sample data leaves empty. */
function listRemainingChanges(transaction) {
  const projectId = SAMPLE_PROJECTS[0].id;
  const putValues = (collection, id, values) =>
    putRecord(collection, { id, createdAt: transaction.now, ...values });
  const draft = createCalculationDraft(
    calculators.find(({ key }) => key === 'hst'),
    {
      projectId,
      inputs: {},
      measure: createMeasureContext(),
      result: calculate('hst', {}),
    },
  );
  return [
    ...updateSettings(transaction, { buyingUnits: 'metric' }),
    ...saveCalculation(transaction, 'calculation', draft),
    putValues('finishPlans', projectId, { projectId }),
    putValues('chatMessages', 'question', { role: 'user', text: 'What is a fat quarter?', status: 'sent' }),
    putValues('supportRequests', 'request', {
      name: 'Quilter',
      email: 'quilter@example.com',
      topic: 'other',
      message: 'How do I move my stash to a new phone?',
      includeDiagnostics: false,
      status: 'queued',
    }),
  ];
}

const { services } = await launchApp();
const { files, storage } = services;
await loadSampleData({ ...services, ...createTestPhotoServices(files) });
const app = await launchApp(services);
await app.recordStore.runTransaction(listRemainingChanges);
await app.recordStore.saveSnapshot();
for (const path of (await files.listFiles(PHOTO_DIRECTORY)).map(getPhotoPath))
  await files.writeFile(path, (await files.readFile(path)).subarray(0, PHOTO_BYTE_COUNT));

const directory = getFixtureDirectory(FORMAT_VERSION);
const formatJson = value => `${JSON.stringify(value, null, 2)}\n`;
mkdirSync(directory, { recursive: true });
writeFileSync(`${directory}/storage.json`, formatJson(Object.fromEntries(storage.entries)));
writeFileSync(`${directory}/snapshot.jsonl`, await files.readFile('snapshots/1.jsonl'));
writeFileSync(`${directory}/backup.zip`, await exportBackupBytes(app));
writeFileSync(`${directory}/schemas.json`, formatJson(describeSchemas()));
console.log(`Wrote ${directory}`);
