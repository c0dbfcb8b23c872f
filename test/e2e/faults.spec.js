import { test as testAllowingErrors } from '@playwright/test';
import {
  createFirstProject,
  expect,
  fillQuiltSize,
  getButton,
  getField,
  getText,
  startTrial,
  test,
} from './fixtures.js';

function writeStorageItem(page, key, value) {
  return page.evaluate(entry => window.piecewiseDev.services.storage.setItem(...entry), [key, value]);
}

test('a corrupt record is reported, and the others open', async ({ page }) => {
  await startTrial(page);
  await createFirstProject(page);
  await writeStorageItem(page, 'projects:corrupt', '{"version":1,"da');
  await page.goto('/');
  await expect(getText(page, '1 saved item could not be read')).toBeVisible();
  await expect(getButton(page, /Baby Stars/)).toBeVisible();
});

test('data from a newer version asks for an update', async ({ page }) => {
  await startTrial(page);
  await writeStorageItem(page, 'formatVersion', '99');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Please update Piecewise' })).toBeVisible();
});

test('a double tap creates one project', async ({ page }) => {
  await startTrial(page);
  await getButton(page, 'Create your first project').click();
  await getField(page, 'Name').fill('Once');
  await fillQuiltSize(page, '36', '48');
  await getButton(page, 'Create project').dblclick();
  await expect(getField(page, 'Name')).toHaveCount(0);
  await page.goto('/projects');
  await expect(getButton(page, /^Once/)).toHaveCount(1);
});

testAllowingErrors.describe('a render error', () => {
  testAllowingErrors.beforeEach(async ({ page }) => {
    await startTrial(page);
    await page.evaluate(() => window.piecewiseDev.loadSampleData());
    await page.reload();
    await expect(getButton(page, /^Stash/)).toBeVisible();
    await page.evaluate(async () => {
      const { files, storage } = window.piecewiseDev.services;
      const { thumbnailPath } = JSON.parse(await storage.getItem('fabrics:sample-blue-dot')).data;
      const { getUri } = files;
      files.getUri = path => {
        if (path.endsWith(thumbnailPath)) throw new Error('Injected render error');
        return getUri(path);
      };
    });
    await getButton(page, /^Stash/).click();
  });

  testAllowingErrors('offers a way back', async ({ page }) => {
    await getButton(page, 'Go back').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
  });

  testAllowingErrors('links to support', async ({ page }) => {
    await getButton(page, 'Contact support').click();
    await expect(page.getByRole('radio', { name: 'Bug' })).toBeChecked();
  });
});
