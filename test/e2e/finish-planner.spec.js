import { readFileSync } from 'node:fs';
import { readPdfPages } from '../support/pdfFiles.js';
import {
  createFirstProject,
  expect,
  fillQuiltSize,
  getAnswer,
  getButton,
  getField,
  getRadio,
  getText,
  openWithSampleData,
  startTrial,
  test,
} from './fixtures.js';
import { expectNoAxeViolations, expectNoHorizontalOverflow } from './screenChecks.js';

const BABY_STARS_URL = '/finish-planner?projectId=sample-baby-stars';

const getTab = (page, name) => page.getByRole('tab', { name });
const openFabricOptions = page => getButton(page, /^Fabric, print and overhang/).click();

async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

async function resizeProject(page, width, length) {
  await getButton(page, 'Change size').click();
  await fillQuiltSize(page, width, length);
  await getButton(page, 'Save').click();
}

async function downloadPdf(page, buttonName = 'Print or share') {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return readPdfPages(readFileSync(await download.path()));
}

test('a 96 × 96 top goes from its back to the handover sheet', async ({ page }) => {
  test.slow();
  await startTrial(page);
  await createFirstProject(page, { name: 'Étoile pour Zoë', width: '96', length: '96' });
  await getButton(page, /^Backing and binding/).click();

  await test.step('compare the backs and choose one', async () => {
    await expect(getAnswer(page)).toContainText('Buy 8⅞ yd');
    await expect(getAnswer(page)).toContainText('3 panels, vertical seams · back 104 × 104 in');
    await fillFields(page, { 'Fabric price': '12', 'Wide-back price': '$24.00' });
    await expect(getRadio(page, /^Vertical seams/)).toContainText('$106.50');
    await expect(getRadio(page, /^One piece, upright/)).toContainText(/Lowest cost.*3 yd.*\$72\.00/);
    await getRadio(page, /^One piece, upright/).click();
    await expect(getAnswer(page)).toContainText('Buy 3 yd');
  });

  await test.step('list the back with a bias binding', async () => {
    await getRadio(page, 'Bias').click();
    await expect(page.getByTestId('binding-answer')).toContainText('in square');
    await getButton(page, 'Add to list').click();
    await expect(getText(page, 'Added to your shopping list')).toBeVisible();
  });

  await test.step('choose and list a batting', async () => {
    await getTab(page, 'Batting Helper').click();
    await getRadio(page, 'Warm').click();
    await expect(getAnswer(page)).toContainText(/High-loft washable wool.*King pack/);
    await expect(getRadio(page, /Runner-up/)).toContainText('High-loft bonded polyester');
    await getButton(page, 'Add to list').click();
    await expect(getText(page, 'Shopping list updated')).toBeVisible();
  });

  await test.step('measure the top and finish the checklist', async () => {
    await getTab(page, 'Longarm Checklist').click();
    await fillFields(page, {
      'Top edge': '96',
      'Across middle': '95 7/8',
      'Bottom edge': '96',
      'Left edge': '96',
      'Down middle': '96',
      'Right edge': '95¾',
    });
    await expect(getText(page, 'The top is square.')).toBeVisible();
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    await getButton(page, 'Mark ready').click();
  });

  await test.step('share the handover sheet', async () => {
    await getButton(page, 'Handover sheet').click();
    await fillFields(page, {
      'Thread color': 'Crème',
      'Quilting pattern': 'Baptist fans',
      'Rate per sq in': '3',
    });
    await expect(getAnswer(page)).toContainText('$276.48');
    const pages = await downloadPdf(page);
    expect(pages).toHaveLength(1);
    expect(pages[0].text).toMatch(
      /Étoile pour Zoë.*95⅞ in.*1 panel, no seam.*wool.*Crème.*Baptist fans.*\$276\.48.*7 of 7 done/,
    );
  });

  await test.step('find it all on the project and the list', async () => {
    await getButton(page, 'Back').click();
    await expect(getTab(page, 'Longarm Checklist')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Ready for longarm/)).toBeVisible();
    await expect(getButton(page, /^Backing and binding/)).toContainText('Backing 3 yd');
    await expect(getButton(page, /^Longarm checklist/)).toContainText('7 of 7 done');
    await page.goto('/shopping-list');
    for (const description of [/^Backing/, /^Binding/, 'Batting, high-loft washable wool']) {
      await expect(getText(page, description)).toHaveCount(1);
    }
  });
});

test.describe('a typed size', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await page.goto('/finish-planner');
  });

  test('keeps one-way minky upright', async ({ page }) => {
    await fillQuiltSize(page, '36', '48');
    await openFabricOptions(page);
    await getField(page, 'Fabric width').fill('58');
    await expect(getText(page, 'needs 1¼ yd')).toBeVisible();
    await page.getByRole('switch', { name: 'One-way print' }).click();
    await expect(getAnswer(page)).toContainText('Buy 1⅝ yd');
    await expect(getRadio(page, /turned/)).toHaveCount(0);
  });

  test('shows an inline error and no answer when it is invalid', async ({ page }) => {
    await getField(page, 'Finished width').fill('250');
    await expect(getText(page, 'Must be 200 in or less')).toBeVisible();
    await expect(getAnswer(page)).toHaveCount(0);
    await expect(getButton(page, 'Add to list')).toBeDisabled();
  });

  test('keeps its listed back current', async ({ page }) => {
    await fillQuiltSize(page, '36', '48');
    await getButton(page, 'Add to list').click();
    await expect(getButton(page, 'View list')).toBeVisible();
    await getRadio(page, /^Vertical seam/).click();
    await getButton(page, 'View list').click();
    await expect(page.getByRole('checkbox', { name: /Backing/ })).toContainText('3¼ yd');
  });

  test('becomes a project with its choices', async ({ page }) => {
    await fillQuiltSize(page, '72', '90');
    await getRadio(page, /^Tight fit/).click();
    await getButton(page, 'Save to project').click();
    await getField(page, 'Name').fill('Twin Rails');
    await getButton(page, 'Create').click();
    await expect(getText(page, 'Quilt top: 72 × 90 in')).toBeVisible();
    await page.reload();
    await expect(getAnswer(page)).toContainText(/Buy 5⅝ yd.*back 79 × 98 in/);
  });
});

test('a project forgets a half-typed value that ended up invalid', async ({ page }) => {
  await openWithSampleData(page, '/project?projectId=sample-baby-stars');
  await getButton(page, /^Backing and binding/).click();
  await openFabricOptions(page);
  await getField(page, 'Overhang each side').clear();
  await getField(page, 'Overhang each side').pressSequentially('25');
  await expect(getText(page, 'Must be 12 in or less')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Backing and binding/)).toContainText('Backing 2⅝ yd');
});

test.describe('a listed back', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await createFirstProject(page, { name: 'Baby Rails', width: '36', length: '48' });
    await getButton(page, /^Backing and binding/).click();
    await getButton(page, 'Add to list').click();
    await expect(getButton(page, 'View list')).toBeVisible();
  });

  test('follows the chosen layout', async ({ page }) => {
    await getRadio(page, /^Vertical seam/).click();
    await getButton(page, 'View list').click();
    await expect(page.getByRole('checkbox', { name: /Backing/ })).toContainText('3¼ yd');
  });

  test('follows the size in the project editor', async ({ page }) => {
    await resizeProject(page, '96', '96');
    await getButton(page, 'View list').click();
    await expect(page.getByRole('checkbox', { name: /Backing/ })).toContainText('8⅞ yd');
  });

  test('follows the fabric width in Settings', async ({ page }) => {
    await page.goto('/settings');
    await getField(page, 'Usable fabric width').clear();
    await getField(page, 'Usable fabric width').pressSequentially('44');
    await getButton(page, 'Back').click();
    await getButton(page, /^Shopping List/).click();
    await expect(page.getByRole('checkbox', { name: /Backing/ })).toContainText('1⅝ yd');
  });
});

test.describe('a measured top', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await createFirstProject(page, { name: 'Baby Rails', width: '36', length: '48' });
    await getButton(page, /^Longarm checklist/).click();
    await fillFields(page, {
      'Top edge': '37',
      'Across middle': '37',
      'Bottom edge': '38',
      'Left edge': '47',
      'Down middle': '47',
      'Right edge': '47',
    });
  });

  test('gets a back that covers it', async ({ page }) => {
    await getTab(page, 'Backing and Binding').click();
    await expect(getAnswer(page)).toContainText('back 46 × 56 in');
  });

  test('keeps its measurements when the project takes its size', async ({ page }) => {
    await getButton(page, 'Plan for 38 × 47 in').click();
    await expect(getText(page, 'Quilt top: 38 × 47 in')).toBeVisible();
    await expect(getField(page, 'Top edge')).toHaveValue('37');
  });

  test('loses its measurements when the project is resized', async ({ page }) => {
    await resizeProject(page, '60', '80');
    await expect(getField(page, 'Top edge')).toHaveValue('');
    await expect(getButton(page, /^Plan for/)).toHaveCount(0);
  });
});

test('the handover sheet shows the picture of the quilt plan', async ({ page }) => {
  await openWithSampleData(page, '/handover-sheet?projectId=sample-orchard');
  const [{ imageCount }] = await downloadPdf(page);
  expect(imageCount).toBe(1);
});

test('the planner opens on the latest unfinished project, and No project can be chosen', async ({ page }) => {
  await openWithSampleData(page, '/finish-planner');
  await expect(getText(page, 'Quilt top:')).toBeVisible();
  await getButton(page, /^Project/).click();
  await getRadio(page, 'No project').click();
  await expect(getField(page, 'Finished width')).toBeVisible();
});

test('the overhang item follows the overhang on screen and in the PDF', async ({ page }) => {
  const expectedText = 'Backing and batting 6 in larger on each side';
  await openWithSampleData(page, `${BABY_STARS_URL}&tab=batting`);
  await getField(page, 'Overhang each side').fill('6');
  await getTab(page, 'Longarm Checklist').click();
  await expect(getText(page, expectedText)).toBeVisible();
  await getButton(page, 'Handover sheet').click();
  const [{ text }] = await downloadPdf(page);
  expect(text).toContain(expectedText);
});

test.describe('the checklist', () => {
  test.beforeEach(({ page }) => openWithSampleData(page, `${BABY_STARS_URL}&tab=checklist`));

  test('adds an item and moves it up', async ({ page }) => {
    await getButton(page, 'Add an item').click();
    await getField(page, 'What to do').fill('  Pack the <label> ');
    await getButton(page, 'Add').click();
    await getButton(page, 'Edit list').click();
    await getButton(page, 'Move up: Pack the <label>').click();
    await getButton(page, 'Done editing').click();
    await expect(page.getByRole('checkbox').nth(6)).toContainText('Pack the <label>');
  });

  test('edits an item', async ({ page }) => {
    await getButton(page, 'Edit list').click();
    await getButton(page, 'Edit Square up').click();
    await getField(page, 'What to do').fill('Square up the back');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Edit Square up the back')).toBeVisible();
  });

  test('removes an item, and Undo puts it back', async ({ page }) => {
    await getButton(page, 'Edit list').click();
    await getButton(page, 'Edit Square up').click();
    await getButton(page, 'Remove').click();
    await expect(getText(page, '0 of 6 done')).toBeVisible();
    await getButton(page, 'Undo').click();
    await getButton(page, 'Done editing').click();
    await expect(page.getByRole('checkbox').nth(1)).toContainText('Square up');
  });

  test('refuses a blank item', async ({ page }) => {
    await getButton(page, 'Add an item').click();
    await getButton(page, 'Add').click();
    await expect(getText(page, 'Write what needs doing')).toBeVisible();
    await expectNoAxeViolations(page);
  });
});

test('the handover sheet names a character that it cannot print', async ({ page }) => {
  await openWithSampleData(page, '/handover-sheet?projectId=sample-baby-stars');
  await getField(page, 'Notes').fill('Thank you 🧵');
  await getButton(page, 'Print or share').click();
  await expect(getText(page, 'The PDF shows a box in place of 🧵')).toBeVisible();
  const [{ text }] = await downloadPdf(page, 'Share anyway');
  expect(text).toContain('Thank you □');
});

for (const colorScheme of ['light', 'dark']) {
  test(`every tab and the handover screen are accessible at 320 pt in ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme });
    await openWithSampleData(page, BABY_STARS_URL);
    const actions = [
      () => openFabricOptions(page),
      () => getTab(page, 'Batting Helper').click(),
      () => getTab(page, 'Longarm Checklist').click(),
      () => getButton(page, 'Edit list').click(),
      () => getButton(page, 'Handover sheet').click(),
    ];
    for (const runAction of actions) {
      await runAction();
      await expectNoAxeViolations(page);
      await expectNoHorizontalOverflow(page);
    }
  });
}
