import { addGeneratedFabrics } from '../../dev/sampleData/generateFabrics.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { calculate } from '../../src/utils/calculators/index.js';
import { createProject } from '../../src/utils/projects/projectChanges.js';
import { syncSourceItems } from '../../src/utils/shopping/syncSourceItems.js';
import { putRecord } from '../../src/utils/storage/changes.js';
import { createTestStore } from './createTestStore.js';

/** Each project has a back and a binding on the shopping list. */
export const USUAL_COUNTS = { fabricCount: 500, projectCount: 10, messageCount: 20 };

// Older than the sample projects, which therefore stay on Home.
const CLOCK = { getTime: () => Date.parse('2020-01-01T00:00:00Z') };

async function addProject(store, index) {
  const size = { widthIn: 40 + (index % 50), lengthIn: 90 };
  const id = `generated-${index}`;
  const entries = ['backing', 'binding_straight'].map(key => ({ need: calculate(key, size).needs[0] }));
  await store.runTransaction(transaction =>
    createProject(transaction, {
      id,
      name: `Quilt ${index + 1}`,
      finishedWidthIn: size.widthIn,
      finishedLengthIn: size.lengthIn,
    }),
  );
  await store.runTransaction(transaction =>
    syncSourceItems(transaction, { source: { type: 'finishPlan', id }, projectId: id, entries }),
  );
}

function createMessage(sequence, createdAt) {
  const isQuestion = sequence % 2 === 0;
  const text = isQuestion
    ? 'How much backing for a 60 × 80 quilt?'
    : 'Buy 5 yd, and join two panels with a vertical seam. '.repeat(4);
  return putRecord('chatMessages', {
    id: `generated-${sequence}`,
    createdAt,
    sequence,
    role: isQuestion ? 'user' : 'guide',
    text,
    status: 'sent',
  });
}

/** Writes generated records and the sample data to the page's storage. They show after a reload. */
export async function storeScreenData(page, { fabricCount, projectCount, messageCount }) {
  const storage = createMemoryStorage();
  const store = await createTestStore(storage, CLOCK);
  for (let index = 0; index < projectCount; index += 1) await addProject(store, index);
  await addGeneratedFabrics(store, fabricCount);
  await store.runTransaction(({ now }) =>
    Array.from({ length: messageCount }, (_, sequence) => createMessage(sequence, now)),
  );

  await page.evaluate(
    async json => {
      await window.piecewiseDev.loadSampleData();
      await window.piecewiseDev.services.storage.setMany(JSON.parse(json));
    },
    JSON.stringify(Object.fromEntries(storage.entries)),
  );
}
