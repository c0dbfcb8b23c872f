import { BABY_STARS, createTestStore } from '../../../test/support/createTestStore.js';
import { IMPERIAL, METRIC } from '../../../test/support/stashFixtures.js';
import { LONGARM_CHECKLIST, OVERHANG_ITEM_TEXT } from '../../constants/projects.js';
import { createProject } from '../projects/projectChanges.js';
import {
  addChecklistItem,
  canMarkReady,
  formatItemText,
  moveChecklistItem,
  removeChecklistItem,
  selectChecklist,
  updateChecklistItem,
} from './checklist.js';

let store;
const listItems = () => selectChecklist(store.listRecords('checklistItems'), BABY_STARS.id);
const listTexts = () => listItems().map(item => item.text);

beforeEach(async () => {
  store = await createTestStore();
  await store.runTransaction(transaction => createProject(transaction, BABY_STARS));
});

test('a new item goes last, also after a removal', async () => {
  await store.runTransaction(() => removeChecklistItem(listItems()[0].id));
  await store.runTransaction(transaction =>
    addChecklistItem(transaction, { id: '0', projectId: BABY_STARS.id, text: 'Pack the label' }),
  );
  expect(listTexts()).toEqual([...LONGARM_CHECKLIST.slice(1), 'Pack the label']);
});

test('moving an item up swaps it with the one above', async () => {
  await store.runTransaction(transaction => moveChecklistItem(transaction, listItems()[2], -1));
  expect(listTexts().slice(0, 3)).toEqual(['Press top and backing', 'Trim threads', 'Square up']);
});

test('moving the first item up changes nothing', async () => {
  await store.runTransaction(transaction => moveChecklistItem(transaction, listItems()[0], -1));
  expect(listTexts()).toEqual(LONGARM_CHECKLIST);
});

test('updating a removed item does not bring it back', async () => {
  const [{ id }] = listItems();
  await store.runTransaction(() => removeChecklistItem(id));
  await store.runTransaction(transaction => updateChecklistItem(transaction, id, { done: true }));
  expect(listTexts()).toEqual(LONGARM_CHECKLIST.slice(1));
});

test.each([
  ['piecing', [true, true], true],
  ['piecing', [true, false], false],
  ['piecing', [], false],
  ['finished', [true], false],
])('canMarkReady for status %s and ticks %j is %s', (status, ticks, expected) => {
  expect(
    canMarkReady(
      { status },
      ticks.map(done => ({ done })),
    ),
  ).toBe(expected);
});

describe('the overhang item', () => {
  const item = { text: OVERHANG_ITEM_TEXT, builtIn: true };

  test('follows the overhang and the units', () => {
    expect(formatItemText(item, { overhangIn: 15 / 2.54 }, METRIC)).toBe(
      'Backing and batting 15 cm larger on each side',
    );
  });

  test('keeps its text once it is edited', () => {
    expect(formatItemText({ ...item, builtIn: false }, { overhangIn: 6 }, IMPERIAL)).toBe(OVERHANG_ITEM_TEXT);
  });
});
