import { drawSimilarPair } from '../support/valueScenes.js';
import {
  controlBilling,
  createFirstProject,
  expect,
  fillQuiltSize,
  getAnswer,
  getButton,
  getField,
  getRadio,
  getText,
  openCalculator,
  startTrial,
  test,
} from './fixtures.js';
import {
  QUESTION,
  getQuestions,
  getReplies,
  getStatusBadge,
  askQuestion,
  fillSupportForm,
} from './messagingFixtures.js';
import { addBlueDot, chooseCut, getDuplicatePrompt, saveSecondBlueDot } from './stashFixtures.js';
import { getGrayPicture, openScene, readPicture, setDevSettings } from './valueCheckFixtures.js';

test('1. a fresh install shows both plans, and the trial leads to an empty Home', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, /\$4\.99 a month/)).toBeVisible();
  await getButton(page, /\$39\.99 a year/).click();
  await expect(getButton(page, 'Create your first project')).toBeVisible();
  await expect(getText(page, 'Free trial: 3 days left')).toBeVisible();
});

test.describe('during the trial', () => {
  test.beforeEach(({ page }) => startTrial(page));

  test('2. a new project appears on Home and in Projects', async ({ page }) => {
    await createFirstProject(page);
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Baby Stars/)).toContainText('36 × 48 in');
    await getButton(page, /^Projects/).click();
    await expect(getButton(page, 'New project')).toBeVisible();
    await expect(getButton(page, /Baby Stars/)).toBeVisible();
  });

  test('3. a pieced back for 36 × 48 is 2 horizontal panels from 2⅝ yd', async ({ page }) => {
    await createFirstProject(page);
    await getButton(page, 'Add a calculation').click();
    await page.getByRole('searchbox').fill('backing');
    await getButton(page, /^Backing/).click();
    await expect(getAnswer(page)).toContainText('Buy 2⅝ yd');
    await expect(getAnswer(page)).toContainText('2 panels, horizontal seam · back 44 × 56 in');
  });

  test('4. straight binding for 60 × 80 is 292 in, 8 strips and ⅝ yd', async ({ page }) => {
    await openCalculator(page, 'binding_straight');
    await fillQuiltSize(page, '60', '80');
    await getField(page, 'Cut strip width').fill('2.5');
    await expect(getAnswer(page)).toContainText(/Buy ⅝ yd.*8 strips.*292 in/);
  });

  test('5. a 3 in half-square triangle is cut from a 3⅞ in square', async ({ page }) => {
    await openCalculator(page, 'hst');
    await getField(page, 'Finished size').fill('3');
    await expect(getAnswer(page)).toContainText('3⅞ in');
  });

  test('6. with the camera denied, a library photo of two mid-tones shows in gray and blends', async ({
    page,
  }) => {
    await setDevSettings(page, { cameraPermission: 'denied' });
    await getButton(page, /^Value Check/).click();
    await expect(getText(page, /Camera access is off. You can still choose a photo/)).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await openScene(page, drawSimilarPair());
    await expect(getAnswer(page)).toHaveText('Whole photo: blends');
    const [red, green, blue] = (await readPicture(getGrayPicture(page))).data;
    expect([green, blue]).toEqual([red, red]);
  });

  test('7. a second "blue dot" raises the duplicate prompt', async ({ page }) => {
    await addBlueDot(page);
    await saveSecondBlueDot(page);
    await expect(getDuplicatePrompt(page)).toContainText(/Blue Dot.*1 fat quarter/);
  });

  test('8. Blue Dot is suggested for 0.25 yd of a blue fat quarter, and covers it', async ({ page }) => {
    await addBlueDot(page);
    await page.goto('/shopping-list');
    await getButton(page, 'Add item').click();
    await getField(page, 'What to buy').fill('Star points');
    await getField(page, 'Amount').fill('0.25');
    await chooseCut(page, 'Fat quarter');
    await getRadio(page, 'Blue').click();
    await getButton(page, 'Add to list').click();
    await getButton(page, /^Check stash/).click();
    await getButton(page, 'Use this: Blue Dot').click();
    await getButton(page, 'Back to the list').click();
    await expect(page.getByRole('heading', { name: 'Covered by your stash' })).toBeVisible();
    await expect(getText(page, '1 fat quarter of your Blue Dot')).toBeVisible();
  });

  test('9. offline, chat fails with a retry, and support queues until the connection returns', async ({
    page,
    context,
  }) => {
    await page.goto('/chat');
    await getField(page, 'Your question').waitFor();
    await context.setOffline(true);
    await askQuestion(page);
    await expect(getQuestions(page)).toContainText(/Failed.*offline, try later/);
    await context.setOffline(false);
    await getButton(page, 'Retry').click();
    await expect(getReplies(page)).toHaveCount(1);
    await expect(getQuestions(page)).toHaveText([QUESTION]);

    await page.goto('/support');
    await fillSupportForm(page);
    await context.setOffline(true);
    await getButton(page, 'Send').click();
    await expect(getStatusBadge(page, 'Queued')).toBeVisible();
    await context.setOffline(false);
    await expect(getStatusBadge(page, 'Sent')).toBeVisible();
  });

  test('10. projects are intact after an expiry and a restore', async ({ page }) => {
    await createFirstProject(page);
    await controlBilling(page, 'expireSubscription');
    await page.reload();
    await expect(getButton(page, /a year/)).toBeVisible();
    await controlBilling(page, 'addRestorablePurchase');
    await getButton(page, 'Restore purchases').click();
    await expect(getButton(page, /Baby Stars/)).toBeVisible();
  });

  for (const [text, expectedError] of [
    ['0', 'Must be more than 0'],
    ['250', 'Must be 200 in or less'],
  ]) {
    test(`11. a dimension of ${text} shows an inline error and no result`, async ({ page }) => {
      await openCalculator(page, 'backing');
      await getField(page, 'Finished width').fill(text);
      await expect(getText(page, expectedError)).toBeVisible();
      await expect(getAnswer(page)).toHaveCount(0);
    });
  }

  test('12. deleting all data empties every list', async ({ page }) => {
    await createFirstProject(page);
    await openCalculator(page, 'backing');
    await getButton(page, 'Add to list').click();
    await expect(getText(page, 'Added to your shopping list')).toBeVisible();
    await addBlueDot(page);
    await page.goto('/settings');
    await getButton(page, 'Delete all data').click();
    await getButton(page, 'Delete everything').click();
    await expect(getButton(page, 'Create your first project')).toBeVisible();
    await page.goto('/shopping-list');
    await expect(page.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
    await page.goto('/');
    await expect(getButton(page, /^Stash/)).toContainText('Add your fabrics');
  });
});
