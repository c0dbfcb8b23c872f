import { readFile } from 'node:fs/promises';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { copyStorageToPage } from '../support/copyStorageToPage.js';
import { BABY_STARS } from '../support/createTestStore.js';
import { readPdfPages } from '../support/pdfFiles.js';
import { createPlanStore } from '../support/planFixtures.js';
import { createFabric } from '../support/stashFixtures.js';
import {
  createFirstProject,
  expect,
  getAnswer,
  getButton,
  getRadio,
  getText,
  openWithSampleData,
  startTrial,
  test,
} from './fixtures.js';
import { expectNoAxeViolations, expectNoHorizontalOverflow } from './screenChecks.js';

const FAT_QUARTERS = [
  createFabric('navy', { name: 'Navy Dot', value: 'dark', quantity: 5 }),
  createFabric('ivory', { name: 'Ivory Sprig', colorFamily: 'white', value: 'light', quantity: 4 }),
];

const getTool = (page, name) => page.getByRole('tab', { name, exact: true });
const getPicture = page => page.getByTestId('quilt-picture');
const getSize = page => page.getByTestId('quilt-size');
const getSupply = (page, name) => page.getByRole('group', { name: new RegExp(`^${name}\\.`) });
const getListItem = (page, name) => page.getByRole('checkbox', { name });

/** The sources of the picture's images, from the top left. */
const readImageSources = page =>
  getPicture(page)
    .locator('img')
    .evaluateAll(images => images.map(image => image.src));

/** Opens the screen of a 36 × 48 in project that has no plan, with `fabrics` in the stash. */
async function openProject(page, fabrics = FAT_QUARTERS) {
  const storage = createMemoryStorage();
  await createPlanStore({ storage, fabrics });
  await startTrial(page);
  await copyStorageToPage(storage, page);
  await page.goto(`/project?projectId=${BABY_STARS.id}`);
}

async function openNewPlan(page) {
  await openProject(page);
  await getButton(page, /^Plan this quilt/).click();
  await expect(getPicture(page).locator('img')).toHaveCount(12);
}

async function pressRepeatedly(page, name, count) {
  for (let index = 0; index < count; index++) await getButton(page, name).click();
}

test('plans 108 half-square triangles from fat quarters through to the list in at most 12 taps', async ({
  page,
}) => {
  await openProject(page);
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await getButton(page, /^Plan this quilt/).click();
  await getRadio(page, 'Half-Square Triangle').click();
  await getTool(page, 'Size').click();
  await getRadio(page, '4 in').click();
  await expect(getSize(page)).toHaveText('36 × 48 in · 108 blocks');
  await getTool(page, 'Fabrics').click();
  await getRadio(page, 'Navy Dot').click();
  await getRadio(page, 'Background').click();
  await getRadio(page, 'Ivory Sprig').click();
  await getRadio(page, 'Shop').click();
  await expect(getSupply(page, 'Navy Dot')).toHaveAccessibleName(/From stash: 5 fat quarters. To buy: none/);
  await expect(getSupply(page, 'Ivory Sprig')).toHaveAccessibleName(
    /From stash: 4 fat quarters. To buy: ¼\syd/,
  );
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View list').click();

  await expect(getListItem(page, /Ivory Sprig/)).toContainText('¼ yd');
  await expect(getListItem(page, /Backing/)).toContainText('2⅝ yd');
  await expect(getListItem(page, /Indigo binding/)).toContainText('½ yd');
  await expect(getListItem(page, /Batting/)).toContainText('Crib');
  await expect(page.getByRole('heading', { name: 'Covered by your stash' })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(11);
});

test('a one-way border is cut along the selvage and takes more fabric', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Nine Patch').click();
  await getTool(page, 'Borders').click();
  await getButton(page, 'Increase Border 1').click();
  await getTool(page, 'Fabrics').click();
  await getRadio(page, 'Border 1').click();
  await page.getByRole('switch', { name: 'Madder is a one-way print' }).click();

  await getRadio(page, 'Shop').click();
  await expect(getSupply(page, 'Madder')).toHaveAccessibleName(/one-way print. Need: 1½\syd/);
  await getRadio(page, 'Cut').click();
  await getButton(page, /^Madder Border 1/).click();
  await expect(getText(page, /^Cut 1 full-width panel 48½\sin long/)).toBeVisible();
});

test('plans 25 blocks on point that finish at 96 × 96 in through to the list', async ({ page }) => {
  await openNewPlan(page);
  await getTool(page, 'Size').click();
  await getButton(page, 'Increase Across').click();
  await getTool(page, 'Layout').click();
  await getRadio(page, 'On point').click();
  await getTool(page, 'Borders').click();
  await pressRepeatedly(page, 'Increase Sashing', 3);
  await expect(getRadio(page, 'Whole')).toBeChecked();
  await pressRepeatedly(page, 'Increase Border 1', 3);
  await pressRepeatedly(page, 'Increase Border 2', 7);
  await expect(getSize(page)).toHaveText('96 × 96 in · 25 blocks');

  await getRadio(page, 'Cut').click();
  await getButton(page, /^Sage Sashing/).click();
  await expect(getText(page, '64 rectangles 2½ × 12½ in')).toBeVisible();
  await getRadio(page, 'Shop').click();
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View list').click();
  await expect(getListItem(page, /Backing/)).toContainText('8⅞ yd');
  await expect(getListItem(page, /Sage/)).toContainText('1½ yd');

  await page.goto(`/finish-planner?projectId=${BABY_STARS.id}`);
  await expect(getText(page, '96 × 96 in').first()).toBeVisible();
});

test('a change updates the list and leaves a bought item alone', async ({ page }) => {
  // The list mounts only the rows that are near the viewport.
  await page.setViewportSize({ width: 390, height: 1600 });
  await openNewPlan(page);
  await getRadio(page, 'Shop').click();
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View list').click();
  await getListItem(page, /Gold/).click();
  await expect(page.getByRole('heading', { name: 'Bought' })).toBeVisible();

  await page.goto(`/quilt-plan?projectId=${BABY_STARS.id}`);
  await getRadio(page, 'Pinwheel').click();
  await getRadio(page, 'Shop').click();
  await getButton(page, 'View list').click();
  await expect(getListItem(page, /Gold/)).toBeChecked();
  await expect(getListItem(page, /Madder/)).toHaveCount(0);
});

test('the first accent fabric replaces both default colors', async ({ page }) => {
  await openNewPlan(page);
  await getTool(page, 'Fabrics').click();
  await getRadio(page, 'Accent').click();
  await getRadio(page, 'Navy Dot').click();
  await getRadio(page, 'Shop').click();
  await expect(getSupply(page, 'Navy Dot')).toBeVisible();
  await expect(getSupply(page, '(Madder|Gold)')).toHaveCount(0);
});

test('a new plan starts in the fabrics of its project', async ({ page }) => {
  await openProject(
    page,
    FAT_QUARTERS.map(fabric => ({ ...fabric, projectIds: [BABY_STARS.id] })),
  );
  await getButton(page, /^Plan this quilt/).click();
  await getRadio(page, 'Shop').click();
  await expect(getSupply(page, 'Navy Dot')).toContainText('Main, Accent');
  await expect(getSupply(page, 'Ivory Sprig')).toContainText('Background');
});

test('a small phone shows swatch names and reaches the plain colors without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewPlan(page);
  await getTool(page, 'Fabrics').click();
  await expect(getButton(page, 'Colors')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Colors').click();
  await expect(getRadio(page, 'Indigo')).toBeInViewport({ ratio: 1 });
});

test('a tap turns one block, and Undo turns it back', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Rail Fence').click();
  await expect(getPicture(page)).toHaveAccessibleName(/^Rail Fence/);
  const sources = await readImageSources(page);
  const listChangedIndexes = async () =>
    (await readImageSources(page)).flatMap((source, index) => (source === sources[index] ? [] : index));

  await getPicture(page).click({ position: { x: 120, y: 40 } });
  // The image after the twelve blocks is the one that animates the turn.
  await expect.poll(listChangedIndexes).toEqual([1, 12]);
  await getButton(page, 'Undo').click();
  await expect.poll(listChangedIndexes).toEqual([12]);
});

test('a block can be turned by its row and column', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Rail Fence').click();
  await expect(getPicture(page)).toHaveAccessibleName(/^Rail Fence/);
  const sources = await readImageSources(page);
  await getTool(page, 'Layout').click();
  await getButton(page, /^Turn one block/).click();
  await getButton(page, 'Increase Row').click();
  await getButton(page, 'Turn this block').click();
  await expect
    .poll(async () => (await readImageSources(page)).findIndex((source, index) => source !== sources[index]))
    .toBe(3);
});

test('Perle points out touching fabrics that blend', async ({ page }) => {
  await openNewPlan(page);
  await getTool(page, 'Fabrics').click();
  await getRadio(page, 'Ivory Sprig').click();
  await getButton(page, /Perle/).click();
  await expect(page.getByRole('dialog')).toContainText('Ivory Sprig and Cream touch, and they blend.');
});

test('a design and its ticked steps are there after a restart, with a thumbnail', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Ohio Star').click();
  await getRadio(page, 'Cut').click();
  await page.getByRole('checkbox', { name: /^48 hourglass units/ }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('plan-thumbnail').filter({ visible: true })).toBeVisible();

  await page.reload();
  await getButton(page, /^Ohio Star/).click();
  await getRadio(page, 'Cut').click();
  await expect(page.getByRole('checkbox', { name: /^48 hourglass units/ })).toBeChecked();
});

test('refuses a change that takes the top past 200 in', async ({ page }) => {
  await startTrial(page);
  await createFirstProject(page, { width: '200', length: '200' });
  await getButton(page, /^Plan this quilt/).click();
  await getTool(page, 'Size').click();
  await getButton(page, 'Increase Down').click();
  await expect(getText(page, 'A side can be up to 200 in.')).toBeVisible();
  await expect(getSize(page)).toContainText('200 × 200 in');
});

test('removing a plan returns the project to its invitation', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Nine Patch').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Remove plan').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, /^Plan this quilt/)).toBeVisible();
});

test('prints a pattern', async ({ page }) => {
  await openNewPlan(page);
  await getRadio(page, 'Cut').click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Print pattern').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Baby Stars pattern.pdf');
  const [firstPage] = await readPdfPages(await readFile(await download.path()));
  expect(firstPage.text).toContain('Fabric requirements');
});

for (const colorScheme of ['light', 'dark']) {
  test(`every tool and tab passes the screen checks at 320 pt in the ${colorScheme} theme`, async ({
    page,
  }) => {
    async function checkScreen() {
      await expectNoAxeViolations(page);
      await expectNoHorizontalOverflow(page);
    }
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await openWithSampleData(page, '/quilt-plan?projectId=sample-orchard');
    await getRadio(page, 'Log Cabin').click();
    const textsByTool = {
      Block: 'Nine Patch',
      Size: 'Fit a bed',
      Layout: 'Arrangement',
      Borders: 'Border 1',
      Fabrics: 'Mix several fabrics',
    };
    for (const [tool, text] of Object.entries(textsByTool)) {
      await getTool(page, tool).click();
      await expect(getText(page, text)).toBeVisible();
      await checkScreen();
    }
    await getRadio(page, 'Cut').click();
    await expect(getText(page, 'Cut the fabric')).toBeVisible();
    await checkScreen();
    await getRadio(page, 'Shop').click();
    await expect(getAnswer(page)).toBeVisible();
    await checkScreen();
  });
}
