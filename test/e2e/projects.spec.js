import {
  createFirstProject,
  expect,
  getAnswer,
  getButton,
  getField,
  getText,
  openCalculator,
  startTrial,
  test,
} from './fixtures.js';

test.beforeEach(({ page }) => startTrial(page));

async function searchAndOpen(page, title) {
  await page.getByRole('searchbox').fill(title);
  await getButton(page, new RegExp(`^${title}`)).click();
}

test('a project’s backing and binding are on the list after a reload', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Add a calculation').click();
  for (const title of ['Backing', 'Straight binding']) {
    await searchAndOpen(page, title);
    await getButton(page, 'Add to list').click();
    await expect(getButton(page, 'Delete calculation')).toBeVisible();
    await page.goBack();
  }
  await page.goto('/shopping-list');
  await expect(page.getByRole('checkbox', { name: /Backing/ })).toContainText('2⅝ yd');
  await expect(page.getByRole('checkbox', { name: /Binding/ })).toContainText('½ yd');
});

test('a back of another size can replace the project’s listed one', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Add a calculation').click();
  await searchAndOpen(page, 'Backing');
  await getButton(page, 'Add to list').click();
  await getButton(page, 'Dismiss').click();
  await getField(page, 'Finished width').fill('40');
  await getButton(page, 'Add to list').click();
  await getButton(page, 'Replace').click();
  await getButton(page, 'Use the new one').click();
  await getButton(page, 'View').click();
  await expect(page.getByRole('checkbox', { name: /Backing/ })).toHaveText([/2⅞ yd/]);
});

test('a saved calculation reopens with its inputs', async ({ page }) => {
  await createFirstProject(page);
  await openCalculator(page, 'hst');
  await getField(page, 'Finished size').fill('2-1/2"');
  await getButton(page, 'Save to project').click();
  await page.getByRole('radio', { name: /Baby Stars/ }).click();
  await expect(getText(page, 'Saved to Baby Stars')).toBeVisible();
  await page.goto('/');
  await getButton(page, /Baby Stars/).click();
  await getButton(page, /^Half-square triangles/).click();
  await expect(getField(page, 'Finished size')).toHaveValue('2½');
});

test('a fraction key completes the typed number', async ({ page }) => {
  await page.goto('/project-editor');
  await getField(page, 'Finished width').click({ delay: 100 });
  await page.keyboard.type('36');
  await getButton(page, '⅞').click();
  await expect(getField(page, 'Finished width')).toHaveValue('36⅞');
});

test('a fraction key replaces the text that focus selected', async ({ page }) => {
  await openCalculator(page, 'hst');
  await getField(page, 'Finished size').focus();
  await getButton(page, '¾').click();
  await expect(getField(page, 'Finished size')).toHaveValue('¾');
});

test('the focused field stays in view when the keyboard takes the lower part of the screen', async ({
  page,
}) => {
  await page.goto('/settings');
  await getField(page, 'Squaring allowance').focus();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(getField(page, 'Squaring allowance')).toBeInViewport({ ratio: 1 });
});

test('the error of a field stays in view after the focus moves to it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await page.goto('/settings');
  await getField(page, 'Seam allowance').focus();
  await expect(getButton(page, 'Done')).toBeVisible();
  await getField(page, 'Wide-back width').evaluate(input => input.scrollIntoView({ block: 'end' }));
  await getField(page, 'Wide-back width').fill('0');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('switching units and back leaves a size unchanged', async ({ page }) => {
  await page.goto('/project-editor');
  await getField(page, 'Finished width').fill('3⅞');
  await page.getByRole('radio', { name: 'Centimeters' }).click();
  await expect(getField(page, 'Finished width')).toHaveValue('9.84');
  await page.getByRole('radio', { name: 'Inches' }).click();
  await expect(getField(page, 'Finished width')).toHaveValue('3⅞');
});

test('a standard size fills the editor', async ({ page }) => {
  await page.goto('/project-editor');
  await getButton(page, 'Start from a standard size').click();
  await page.getByRole('radio', { name: /^Queen/ }).click();
  await expect(getField(page, 'Finished width')).toHaveValue('90');
});

test('leaving the editor with edits asks first', async ({ page }) => {
  await getButton(page, 'Create your first project').click();
  await getField(page, 'Name').fill('Unsaved');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Unsaved');
});

test('a failed save can be retried', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Edit project').click();
  await getField(page, 'Name').fill('Renamed');
  await page.evaluate(() => {
    const { storage } = window.piecewiseDev.services;
    const { setMany } = storage;
    storage.setMany = async () => {
      storage.setMany = setMany;
      throw new Error('disk full');
    };
  });
  await getButton(page, 'Save').click();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
});

test('deleting a project returns to an empty Home', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Delete project').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Create your first project')).toBeVisible();
});

test('the buying unit is independent of the sewing unit', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Meters', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Meters', exact: true })).toBeChecked();
  await openCalculator(page, 'backing');
  await expect(getAnswer(page)).toContainText(/Buy 4\.6 m.*68 × 88 in/);
});

test('a toast with an action can be dismissed', async ({ page }) => {
  await openCalculator(page, 'backing');
  await getButton(page, 'Add to list').click();
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, 'View')).toHaveCount(0, { timeout: 2000 });
});
