import { getRoutePath } from '../../dev/web/routePath.js';
import { SCREEN_VIEWS } from '../support/screenViews.js';
import { controlBilling, expect, getButton, openWithSampleData, startTrial, test } from './fixtures.js';
import { expectAccessibleLayout } from './screenChecks.js';

const DISPLAYS = [
  { colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  { colorScheme: 'dark', width: 320, height: 568, fontScale: 1 },
  { colorScheme: 'dark', width: 820, height: 1180, fontScale: 1 },
  { colorScheme: 'light', width: 320, height: 568, fontScale: 2 },
];

async function visitView(page, { route, params, heading, tabs = [] }) {
  await test.step(route, async () => {
    await page.goto(`/${getRoutePath(route)}?${new URLSearchParams(params)}`);
    await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
    await expectAccessibleLayout(page);
    for (const name of tabs) {
      await page
        .getByRole('tab', { name, exact: true })
        .or(page.getByRole('radio', { name, exact: true }))
        .click();
      await expectAccessibleLayout(page);
    }
  });
}

/** Pads each project and fabric name to the 60-character limit with one unbreakable word. */
function lengthenStoredNames(page) {
  return page.evaluate(async () => {
    const { storage } = window.piecewiseDev.services;
    for (const key of (await storage.getAllKeys()).filter(name => /^(projects|fabrics):/.test(name))) {
      const stored = JSON.parse(await storage.getItem(key));
      stored.data.name = `${stored.data.name} `.padEnd(60, 'w');
      await storage.setItem(key, JSON.stringify(stored));
    }
  });
}

test.describe.configure({ timeout: 360_000 });

for (const { colorScheme, width, height, fontScale } of DISPLAYS) {
  test.describe(`${colorScheme}, ${width} wide, ${100 * fontScale}% text`, () => {
    test.use({ colorScheme, viewport: { width, height } });
    test.beforeEach(async ({ page }) => {
      await page.addInitScript(scale => localStorage.setItem('dev.fontScale', scale), fontScale);
      await openWithSampleData(page);
    });

    test('every subscriber screen is accessible and fits', async ({ page }) => {
      for (const view of SCREEN_VIEWS) await visitView(page, view);
    });

    test('the paywall is accessible and fits', async ({ page }) => {
      await controlBilling(page, 'expireSubscription');
      await page.reload();
      await expect(getButton(page, /a year/)).toBeVisible();
      await expectAccessibleLayout(page);
    });
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('every screen is accessible and fits with the longest names', async ({ page }) => {
    await openWithSampleData(page);
    await lengthenStoredNames(page);
    for (const view of SCREEN_VIEWS) await visitView(page, view);
  });

  test('every screen is accessible and fits when its records do not exist', async ({ page }) => {
    await startTrial(page);
    for (const { route, params } of SCREEN_VIEWS) await visitView(page, { route, params, heading: /./ });
  });
});
