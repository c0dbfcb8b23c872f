import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createRecordStore } from '../../src/utils/storage/recordStore.js';

export const START_TIME = Date.parse('2027-01-08T12:00:00Z');
export const BABY_STARS = { id: 'baby-stars', name: 'Baby Stars', finishedWidthIn: 36, finishedLengthIn: 48 };

export function createTestClock() {
  let time = START_TIME;
  return {
    getTime: () => time,
    advanceHours(hours) {
      time += hours * 3_600_000;
    },
  };
}

/** Returns a loaded record store over `storage`. */
export async function createTestStore(storage = createMemoryStorage(), clock = createTestClock()) {
  const store = createRecordStore({ storage, clock });
  await store.loadRecords();
  return store;
}
