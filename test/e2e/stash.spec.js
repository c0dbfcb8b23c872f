import { drawFabricPrint } from '../../dev/sampleData/fabricPrints.js';
import { encodePng } from '../../src/utils/image/png.js';
import {
  expect,
  getButton,
  getField,
  getRadio,
  getText,
  listPhotoFiles,
  openWithSampleData,
  startTrial,
  test,
} from './fixtures.js';
import { expectNoAxeViolations, expectNoHorizontalOverflow } from './screenChecks.js';
import {
  addBlueDot,
  chooseCut,
  fillFabric,
  getFabricCard,
  getFabricCards,
  saveSecondBlueDot,
  storeGeneratedFabrics,
} from './stashFixtures.js';

async function chooseNavyPhoto(page) {
  const image = drawFabricPrint({ pattern: 'dots', ground: '#1F3566', ink: '#4E6DA3' }, 200);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'navy.png', mimeType: 'image/png', buffer: Buffer.from(encodePng(image)) });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
}

test.describe('with Blue Dot in the stash', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await addBlueDot(page);
  });

  test('Keep adds the duplicate as a fabric of its own', async ({ page }) => {
    await saveSecondBlueDot(page);
    await getButton(page, 'Keep').click();
    await expect(getFabricCards(page)).toHaveCount(2);
  });

  test('Cancel leaves the duplicate in the editor', async ({ page }) => {
    await saveSecondBlueDot(page);
    await getButton(page, 'Cancel').click();
    await expect(getField(page, 'Name')).toHaveValue('blue dot');
  });

  test('a duplicate can add to the quantity', async ({ page }) => {
    await saveSecondBlueDot(page);
    await getButton(page, 'Add 1 to its quantity').click();
    await expect(getFabricCards(page)).toHaveText([/2 fat quarters/]);
  });
});

test.describe('the fabric editor', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await page.goto('/stash');
    await getButton(page, 'Add fabric').click();
  });

  test('suggests the color and value of a photo', async ({ page }) => {
    await chooseNavyPhoto(page);
    await expect(getRadio(page, 'Blue')).toBeChecked();
    await expect(getRadio(page, 'Dark')).toBeChecked();
  });

  test('saves a photo, whose thumbnail the stash shows after a reload', async ({ page }) => {
    await chooseNavyPhoto(page);
    await getField(page, 'Name').fill('Navy');
    await getButton(page, 'Save').click();
    await expect(getFabricCard(page, 'Navy')).toBeVisible();
    await page.goto('/stash');
    await expect(getFabricCard(page, 'Navy').locator('img')).toHaveJSProperty('naturalWidth', 200);
  });

  test('deletes the photo of a discarded fabric', async ({ page }) => {
    await chooseNavyPhoto(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect.poll(() => listPhotoFiles(page)).toEqual([]);
  });

  test('suggests a light value for white', async ({ page }) => {
    await getRadio(page, 'White or cream').click();
    await expect(getRadio(page, 'Light')).toBeChecked();
  });

  test('fills the dimensions of a cut', async ({ page }) => {
    await chooseCut(page, '10 in square');
    await expect(getField(page, 'Width')).toHaveValue('10');
  });

  test('keeps the line and cut for the next fabric', async ({ page }) => {
    await fillFabric(page, 'First');
    await getField(page, 'Designer or line').fill('Hedgerow');
    await chooseCut(page, 'Fat eighth');
    await getButton(page, 'Save and add another').click();
    await expect(getField(page, 'Name')).toHaveValue('');
    await expect(getField(page, 'Designer or line')).toHaveValue('Hedgerow');
    await expect(getButton(page, 'Cut Fat eighth')).toBeVisible();
  });

  test('names each field that is missing or out of range', async ({ page }) => {
    await getField(page, 'Width').fill('250');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText([
      'Give the fabric a name',
      'Choose the nearest color',
      'Must be 200 in or less',
    ]);
  });

  test('saves once on a double tap', async ({ page }) => {
    await fillFabric(page, 'Once');
    await getButton(page, 'Save and add another').dblclick();
    await expect(getField(page, 'Name')).toHaveValue('');
    await page.goto('/stash');
    await expect(getFabricCards(page)).toHaveCount(1);
  });
});

test.describe('with the sample stash', () => {
  test.beforeEach(({ page }) => openWithSampleData(page, '/stash'));

  test('a search and a filter narrow the fabrics and their total', async ({ page }) => {
    await page.getByRole('searchbox').fill('harbor');
    await getButton(page, 'Value').click();
    await getRadio(page, 'Dark').click();
    await expect(getFabricCards(page)).toHaveText([/Midnight Spot/]);
    await expect(getText(page, '1 found · 3 yd')).toBeVisible();
  });

  test('the gray switch orders the fabrics from light to dark', async ({ page }) => {
    await page.getByRole('switch', { name: 'Gray' }).click();
    await expect(page.getByTestId('gray-picture').locator('img').first()).toBeAttached();
    const pictures = await page.getByTestId('gray-picture').evaluateAll(elements =>
      elements.map(element => ({
        ...element.getBoundingClientRect().toJSON(),
        color: getComputedStyle(element).backgroundColor,
      })),
    );
    const grays = pictures
      .sort((a, b) => a.top - b.top || a.left - b.left)
      .map(({ color }) => Number(/\((\d+), \1, \1\)/.exec(color)[1]));
    expect(grays).toEqual([...grays].sort((a, b) => b - a));
  });

  test('a designer line is completed from the stash', async ({ page }) => {
    await getButton(page, 'Add fabric').click();
    await getField(page, 'Designer or line').fill('harb');
    await getButton(page, 'Harbor Basics').click();
    await expect(getField(page, 'Designer or line')).toHaveValue('Harbor Basics');
  });

  test('recording use shortens a fabric', async ({ page }) => {
    await getFabricCard(page, 'Midnight Spot').click();
    await getButton(page, 'Record use').click();
    await getField(page, 'Length used').fill('1 1/4');
    await getButton(page, 'Record').click();
    await expect(getText(page, '1¾ yd')).toBeVisible();
  });

  test('recording use for the quilt that reserved a fabric lists nothing to buy', async ({ page }) => {
    await getFabricCard(page, 'Madder Stripe').click();
    await getButton(page, 'Record use').click();
    await getButton(page.getByRole('dialog'), 'Mark used for Binding').click();
    await expect(getText(page, 'Taken out of your stash.')).toHaveText('Taken out of your stash.');
  });

  test('finishing a project can take its items off the list', async ({ page }) => {
    await page.goto('/project?projectId=sample-baby-stars');
    await expect(getButton(page, /^Still to buy/)).toBeVisible();
    await getButton(page, /^Status/).click();
    await getRadio(page, 'Finished').click();
    await getButton(page, 'Tidy up').click();
    await expect(getText(page, 'All tidied up.')).toBeVisible();
    await expect(getText(page, 'Still to buy')).toBeHidden();
  });

  test('a project opens its own fabrics in gray', async ({ page }) => {
    await page.goto('/project?projectId=sample-baby-stars');
    await getButton(page, 'Compare them in gray').click();
    await expect(page.getByTestId('gray-picture')).toHaveCount(2);
  });

  test('undoing a deletion restores the fabric and its reservation', async ({ page }) => {
    await getFabricCard(page, 'Madder Stripe').click();
    await getButton(page, 'Delete fabric').click();
    await expect(getText(page, '1 item is back on your list')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(getFabricCard(page, 'Madder Stripe')).toContainText('¾ yd · ⅝ yd reserved');
  });

  test('a project lists the fabric that is added to it', async ({ page }) => {
    await page.goto('/project?projectId=sample-baby-stars');
    await getButton(page, 'Add a fabric').click();
    await page.getByRole('searchbox').fill('marigold');
    await getButton(page, /^Marigold/).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, /^Marigold/)).toBeVisible();
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`each screen and dialog is accessible at 320 pt in the ${colorScheme} theme`, async ({ page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width: 320, height: 568 });
      const states = [
        ['/stash', 'Color'],
        ['/fabric?fabricId=sample-madder-stripe', 'Record use'],
        [`/fabric-editor?inputs=${JSON.stringify({ name: 'Blue Dot', colorFamily: 'blue' })}`, 'Save'],
        ['/shopping-list', 'Edit Backing'],
        ['/check-stash?itemId=sample-star-points', 'Use this: Blue Dot'],
      ];
      for (const [url, buttonName] of states) {
        await page.goto(url);
        await expect(getButton(page, buttonName)).toBeVisible();
        await expectNoAxeViolations(page);
        await expectNoHorizontalOverflow(page);
        await getButton(page, buttonName).click();
        // A dialog fails the contrast check while it fades in.
        await expect(() => expectNoAxeViolations(page)).toPass({ timeout: 15_000 });
        await expectNoHorizontalOverflow(page);
      }
    });
  }
});

test('a stash of 5,000 mounts only the cards near the viewport', async ({ page }) => {
  await startTrial(page);
  await storeGeneratedFabrics(page, 5000);
  await page.goto('/stash');
  await getFabricCards(page).first().click();
  await expect(getButton(page, 'Record use')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getFabricCards(page).first()).toBeVisible();
  expect(await page.getByTestId('fabric-card').count()).toBeLessThan(30);
});
