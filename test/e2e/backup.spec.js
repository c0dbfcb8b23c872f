import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import {
  controlBilling,
  expect,
  getAnswer,
  getButton,
  getText,
  openWithSampleData,
  startTrial,
  test,
} from './fixtures.js';
import { expectAccessibleLayout } from './screenChecks.js';

const CSV_LINES = [
  '\uFEFFMy fabric',
  '',
  'NAME;Colour;Amount;Bin',
  'Harbor Ticking;navy;1,5 yd;A',
  'Crème Pinstripe;ivory;2 FQ;A',
  'blue dot;blue;FQ;B',
  'Mystery Print;red;lots;B',
  'Fern Batik;green;3;C',
];

const getDialog = (page, name) => page.getByRole('dialog', { name });

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ mimeType: 'application/octet-stream', ...file });
}

const chooseBackup = (page, file) => chooseFile(page, /^Restore a backup/, file);
const chooseCsv = (page, lines, encoding) =>
  chooseFile(page, 'Choose a CSV file', {
    name: 'stash.csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });

/** Every stored record by key, and a digest of every photo by name. */
function readStoredData(page) {
  return page.evaluate(async () => {
    const { storage, files } = window.piecewiseDev.services;
    const keys = (await storage.getAllKeys()).filter(key => key.includes(':'));
    const records = Object.entries(await storage.getMany(keys)).map(([key, json]) => [
      key,
      JSON.parse(json).data,
    ]);
    const photos = {};
    for (const name of await files.listFiles('photos'))
      photos[name] = new Uint8Array(
        await crypto.subtle.digest('SHA-1', await files.readFile(`photos/${name}`)),
      ).join();
    return { records: Object.fromEntries(records), photos };
  });
}

async function readFabricValues(page) {
  return Object.entries((await readStoredData(page)).records)
    .filter(([key]) => key.startsWith('fabrics:'))
    .map(([, { id, photoPath, thumbnailPath, ...values }]) => values)
    .sort((a, b) => a.name.localeCompare(b.name));
}

const listFiles = (page, directory) =>
  page.evaluate(name => window.piecewiseDev.services.files.listFiles(name), directory);

async function sendToBackground(page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.visibilityState;
  });
  await expect.poll(() => listFiles(page, 'snapshots')).toHaveLength(1);
}

async function deleteAllData(page) {
  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(getText(page, 'All data deleted.')).toBeVisible();
}

async function confirmRestore(page) {
  await getButton(getDialog(page, 'Restore this backup?'), 'Restore').click();
  await expect(getText(page, 'Backup restored.')).toBeVisible();
}

test('a backup restores identically into an empty app', async ({ page }) => {
  await openWithSampleData(page, '/backup');
  await expect(getAnswer(page)).toContainText('No backup yet');
  await expectAccessibleLayout(page);
  const expected = await readStoredData(page);
  expect(expected.photos).not.toEqual({});
  const backup = await downloadFile(page, 'Save a backup');
  await expect(getAnswer(page)).toContainText('Backed up');

  await deleteAllData(page);
  await page.goto('/backup');
  await chooseBackup(page, backup);
  await confirmRestore(page);
  await page.reload();
  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(await readStoredData(page)).toEqual(expected);
});

test('a restore into a full app says what it replaces, and can be undone after a relaunch', async ({
  page,
}) => {
  await openWithSampleData(page, '/backup');
  const backup = await downloadFile(page, 'Save a backup');
  const backupData = await readStoredData(page);
  const fabricCount = (await readFabricValues(page)).length;
  await page.goto('/stash-csv');
  await chooseCsv(page, CSV_LINES);
  await getButton(page, 'Add 2 fabrics').click();
  await expect(getText(page, '2 fabrics added')).toBeVisible();
  const laterData = await readStoredData(page);

  await page.goto('/backup');
  await chooseBackup(page, backup);
  await expect(page.getByLabel(`Fabrics: ${fabricCount + 2} now, ${fabricCount} after`)).toBeVisible();
  await expectAccessibleLayout(page);
  await confirmRestore(page);
  expect(await readStoredData(page)).toEqual(backupData);

  await page.reload();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo restore').click();
  await expect(getText(page, 'Your earlier work is back.')).toBeVisible();
  expect(await readStoredData(page)).toEqual(laterData);
});

test('a lapsed subscriber can save a backup from the paywall', async ({ page }) => {
  await openWithSampleData(page);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await controlBilling(page, 'expireSubscription');
  await page.reload();
  const { buffer } = await downloadFile(page, 'Export my saved work');
  expect(Object.keys(unzipSync(buffer))).toContain('records/fabrics-0.json');
});

test('a truncated backup is refused and changes nothing', async ({ page }) => {
  await openWithSampleData(page, '/backup');
  const { name, buffer } = await downloadFile(page, 'Save a backup');
  const expected = await readStoredData(page);
  await chooseBackup(page, { name, buffer: buffer.subarray(0, -100) });
  await expect(getDialog(page, 'That backup is damaged')).toBeVisible();
  expect(await readStoredData(page)).toEqual(expected);
});

test('a backup shows its progress and can be stopped', async ({ page }) => {
  await openWithSampleData(page, '/backup');
  await expect(getAnswer(page)).toBeVisible();
  await page.evaluate(() => {
    const { files } = window.piecewiseDev.services;
    const { readFile } = files;
    const resumed = new Promise(resolve => (window.resumeReads = resolve));
    files.readFile = path => resumed.then(() => readFile(path));
  });
  await getButton(page, 'Save a backup').click();
  await expect(getDialog(page, 'Making your backup')).toContainText(/[1-9]\d*% done/);
  await expectAccessibleLayout(page);
  await getButton(page, 'Stop').click();
  await page.evaluate(() => window.resumeReads());
  await expect(getDialog(page, 'Making your backup')).toBeHidden();
  expect(await listFiles(page, 'backups')).toEqual([]);
});

test('an emptied storage is recovered from the background snapshot', async ({ page }) => {
  await openWithSampleData(page, '/backup');
  await expect(getAnswer(page)).toBeVisible();
  const expected = await readStoredData(page);
  await page.evaluate(() => window.piecewiseDev.services.files.deleteFile('snapshots'));
  await sendToBackground(page);
  await page.evaluate(() => window.piecewiseDev.services.storage.clear());
  await page.reload();
  await expect(getAnswer(page)).toContainText('fabrics');
  expect(await readStoredData(page)).toEqual(expected);
});

test('Delete all data removes photos and snapshots', async ({ page }) => {
  await openWithSampleData(page, '/backup');
  await expect(getAnswer(page)).toBeVisible();
  await sendToBackground(page);
  await deleteAllData(page);
  await page.reload();
  await expect(getButton(page, 'Create your first project')).toBeVisible();
  expect(await readStoredData(page)).toEqual({ records: {}, photos: {} });
  expect(await listFiles(page, 'snapshots')).toEqual([]);
});

test('the CSV preview names each bad row and duplicate, and asks for a missing unit', async ({ page }) => {
  await openWithSampleData(page, '/stash-csv');
  await expect(getButton(page, 'Choose a CSV file')).toBeVisible();
  await expectAccessibleLayout(page);
  await chooseCsv(page, CSV_LINES);
  await expect(getAnswer(page)).toContainText('2 fabrics to add');
  for (const text of [
    'Row 7 · Mystery Print',
    'Amount “lots”',
    'Matches Blue Dot in your stash',
    'not imported: Bin',
  ])
    await expect(getText(page, text)).toBeVisible();
  await expectAccessibleLayout(page);

  await page.getByRole('radio', { name: 'Yards' }).click();
  await page.getByRole('switch', { name: 'Add these again' }).click();
  await getButton(page, 'Add 4 fabrics').click();
  await expect(page.getByRole('heading', { name: 'Stash', exact: true })).toBeVisible();
  expect(await readFabricValues(page)).toContainEqual(
    expect.objectContaining({ name: 'Fern Batik', lengthIn: 108 }),
  );
});

test('a CSV import can be undone', async ({ page }) => {
  await startTrial(page);
  await page.goto('/stash-csv');
  await chooseCsv(page, CSV_LINES);
  await getButton(page, 'Add 3 fabrics').click();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Import a spreadsheet')).toBeVisible();
  expect(await readFabricValues(page)).toEqual([]);
});

test('a CSV that is not UTF-8 is refused with how to save it', async ({ page }) => {
  await startTrial(page);
  await page.goto('/stash-csv');
  await chooseCsv(page, CSV_LINES.slice(2), 'latin1');
  await expect(getDialog(page, 'That file cannot be imported')).toContainText('Save As, then “CSV UTF-8”');
});

test('CSV export then import gives the same stash', async ({ page }) => {
  await openWithSampleData(page, '/stash-csv');
  const file = await downloadFile(page, /^Export \d+ fabrics/);
  const expected = (await readFabricValues(page)).map(values => ({ ...values, projectIds: [] }));
  await deleteAllData(page);
  await page.goto('/stash-csv');
  await chooseFile(page, 'Choose a CSV file', file);
  await getButton(page, `Add ${expected.length} fabrics`).click();
  await expect.poll(() => readFabricValues(page)).toEqual(expected);
});
