import { controlBilling, expect, getButton, getText, startTrial, test } from './fixtures.js';

async function openPaywall(page) {
  await page.goto('/');
  await expect(getButton(page, /a year/)).toBeVisible();
}

for (const [outcome, expectedMessage] of [
  ['failure', 'could not complete'],
  ['pending', 'waiting for approval'],
]) {
  test(`a purchase that ends in ${outcome} explains itself and keeps the paywall`, async ({ page }) => {
    await openPaywall(page);
    await controlBilling(page, 'setPurchaseOutcome', outcome);
    await getButton(page, /a month/).click();
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(getButton(page, /a month/)).toBeEnabled();
  });
}

test('an unreachable store is reported as such', async ({ page }) => {
  await openPaywall(page);
  await controlBilling(page, 'setUnreachable', true);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('can’t reach the store');
});

test('a lapsed subscriber is not offered the trial', async ({ page }) => {
  await startTrial(page);
  await controlBilling(page, 'expireSubscription');
  await openPaywall(page);
  await expect(getText(page, /trial/)).toHaveCount(0);
});

test('Terms opens from the paywall, and returns to it after a reload', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Terms').click();
  await expect(page).toHaveURL(/terms/);
  await page.reload();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /a year/)).toBeVisible();
});
