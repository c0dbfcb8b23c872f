import { readFile } from 'node:fs/promises';
import { storeScreenData } from '../support/screenData.js';
import {
  expect,
  getButton,
  getField,
  getRadio,
  getText,
  openCalculator,
  openWithSampleData,
  startTrial,
  test,
} from './fixtures.js';
import { chooseCut, fillFabric, getDuplicatePrompt, getFabricCard } from './stashFixtures.js';

const getItem = (page, description) => page.getByRole('checkbox', { name: description });

// The list mounts only its visible rows.
test.use({ viewport: { width: 390, height: 1600 } });

async function addBlueDotItem(page) {
  await getButton(page, 'Add item').click();
  await getField(page, 'What to buy').fill('BLUE  dot');
  await chooseCut(page, 'Fat quarter');
  await getButton(page, 'Add to list').click();
}

test.describe('with the sample list', () => {
  test.beforeEach(({ page }) => openWithSampleData(page, '/shopping-list'));

  test('four fat quarters yield 48 of 54 squares, and only the rest is listed', async ({ page }) => {
    await getButton(page, 'Check stash for Pinwheel blades').click();
    await getRadio(page, /^Covers part/).click();
    await expect(getText(page, 'Has the area for 54 squares, but yields 48.')).toBeVisible();
    await getButton(page, 'Use this: Orchard Blossom').click();
    await getButton(page, 'Buy only the rest').click();
    await expect(getItem(page, 'Pinwheel blades')).toContainText(
      /¼ yd.*4 fat quarters of your Orchard Blossom/,
    );
  });

  test('an edited amount changes the total', async ({ page }) => {
    await getButton(page, 'Edit Backing').click();
    await getField(page, 'Amount').fill('6');
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('list-total')).toContainText('Buy 7⅛ yd');
  });

  test('a project has its own total', async ({ page }) => {
    await getRadio(page, 'Baby Stars').click();
    await expect(page.getByTestId('list-total')).toContainText('Buy 1 fat quarter');
  });

  test('a deleted item can be restored', async ({ page }) => {
    await getButton(page, 'Edit Star points').click();
    await getButton(page, 'Delete item').click();
    await expect(getItem(page, 'Backing')).toBeVisible();
    await expect(getItem(page, 'Star points')).toBeHidden();
    await getButton(page, 'Undo').click();
    await expect(getItem(page, 'Star points')).toBeVisible();
  });

  test('a bought item becomes a fabric in one tap', async ({ page }) => {
    await getButton(page, 'Add to stash: Cream background').click();
    await expect(getText(page, 'Added to your stash')).toBeVisible();
    await page.goto('/stash');
    await expect(getFabricCard(page, 'Cream background')).toHaveText([/1½ yd/]);
  });

  test('a bought back gets a color, and stays reserved in the stash', async ({ page }) => {
    await getItem(page, 'Backing').click();
    await getButton(page, 'Add to stash: Backing').click();
    await getRadio(page, 'Teal').click();
    await expect(getText(page, 'Added to your stash')).toBeVisible();
    await page.goto('/stash');
    await expect(getFabricCard(page, 'Backing for Orchard Pinwheels')).toContainText(/Teal.*5 yd reserved/s);
  });

  test('clearing the bought items keeps their fabric reserved', async ({ page }) => {
    await getItem(page, 'Star points').click();
    await getButton(page, 'Add to stash: Star points').click();
    await expect(getText(page, 'Added to your stash')).toBeVisible();
    await getButton(page, 'Clear bought items').click();
    await expect(page.getByRole('heading', { name: 'Bought' })).toBeHidden();
    await page.goto('/stash');
    await expect(getFabricCard(page, 'Star points')).toContainText('reserved');
  });

  test('a cleared back stays bought in its plan', async ({ page }) => {
    await getItem(page, 'Backing').click();
    await expect(getButton(page, 'Add to stash: Backing')).toBeVisible();
    await getButton(page, 'Clear bought items').click();
    await expect(getItem(page, 'Backing')).toBeHidden();
    await page.goto('/quilt-plan?projectId=sample-orchard');
    await page.getByText('Shop', { exact: true }).click();
    await getButton(page, 'Add to list').click();
    await getButton(page, 'View list').click();
    await expect(getItem(page, 'Batting')).toBeVisible();
    await expect(getItem(page, 'Backing')).toBeHidden();
  });

  test('thread is listed without a length', async ({ page }) => {
    await getButton(page, 'Add item').click();
    await getRadio(page, 'Thread or notion').click();
    await getField(page, 'What to buy').fill('Gray thread 50wt');
    await getButton(page, 'Add to list').click();
    await expect(page.getByTestId('list-total')).toContainText('1 notion');
  });

  test('a filtered list does not repeat its project', async ({ page }) => {
    await expect(getItem(page, 'Star points')).toContainText('Baby Stars');
    await getRadio(page, 'Baby Stars').click();
    await expect(getItem(page, 'Star points')).not.toContainText('Baby Stars');
  });

  test('a double tap buys one item, not the one that takes its position', async ({ page }) => {
    await getItem(page, 'Backing').dblclick({ delay: 80 });
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
    await expect(getItem(page, 'Pinwheel blades')).not.toBeChecked();
  });

  test('an item that duplicates a fabric can use that fabric instead', async ({ page }) => {
    await addBlueDotItem(page);
    await getButton(getDuplicatePrompt(page), 'Use mine instead').click();
    await expect(getText(page, '1 fat quarter of your Blue Dot')).toBeVisible();
  });

  test('a purchase that duplicates a fabric can add to its quantity', async ({ page }) => {
    await addBlueDotItem(page);
    await getButton(page, 'Keep').click();
    await getItem(page, 'BLUE dot').click();
    await getButton(page, 'Add to stash: BLUE dot').click();
    await getButton(getDuplicatePrompt(page), 'Add 1 to its quantity').click();
    await expect(getText(page, 'Added to your stash')).toBeVisible();
    await page.goto('/stash');
    await expect(getFabricCard(page, 'Blue Dot')).toHaveText([/3 fat quarters/]);
  });

  test('the list is shared as text', async ({ page }) => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Share list').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '• 5 yd: Backing (for Orchard Pinwheels)',
    );
  });
});

test('a calculator raises the duplicate prompt, and Cancel lists nothing', async ({ page }) => {
  await startTrial(page);
  await page.goto('/fabric-editor');
  await fillFabric(page, 'backing');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'backing saved.')).toBeVisible();
  await openCalculator(page, 'backing');
  await getButton(page, 'Add to list').click();
  await getButton(getDuplicatePrompt(page), 'Cancel').click();
  await page.goto('/shopping-list');
  await expect(page.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
});

test('a list with many projects is filtered through a dialog', async ({ page }) => {
  await startTrial(page);
  await storeScreenData(page, { fabricCount: 0, projectCount: 9, messageCount: 0 });
  await page.goto('/shopping-list');
  await getButton(page, 'Project').click();
  await getRadio(page, 'Quilt 3').click();
  await expect(page.getByTestId('list-total')).toHaveText(/^Buy 5 yd\s*2 items$/);
});
