import { expect, getAnswer, getButton, getField, getText, startTrial, test } from './fixtures.js';
import {
  QUESTION,
  MESSAGE,
  getQuestions,
  getReplies,
  getStatusBadge,
  askQuestion,
  fillSupportForm,
} from './messagingFixtures.js';
import { expectAccessibleLayout } from './screenChecks.js';

function failNextRequest(page, path, status) {
  return page.route(`**/api/${path}`, route => route.fulfill({ status }), { times: 1 });
}

async function countStoredRecords(page, collection) {
  const keys = await page.evaluate(() => window.piecewiseDev.services.storage.getAllKeys());
  return keys.filter(key => key.startsWith(`${collection}:`)).length;
}

test.describe('chat', () => {
  test.beforeEach(async ({ page }) => {
    await startTrial(page);
    await page.goto('/chat');
  });

  test('a starter question’s reply links to a calculator with the same answer', async ({ page }) => {
    await getButton(page, /half-square triangles/).click();
    await expect(getReplies(page)).toContainText(/4⅞ in[^]*suggestion/);
    await getReplies(page).getByRole('button').click();
    await expect(getAnswer(page)).toContainText('4⅞ in');
  });

  test('a slow reply shows the typing indicator and fails after 20 s', async ({ page }) => {
    await page.clock.install();
    await page.reload();
    await page.route('**/api/chat', () => {});
    await Promise.all([page.waitForRequest('**/api/chat'), askQuestion(page)]);
    await expect(getText(page, 'Perle is typing')).toBeVisible();
    await page.clock.fastForward(20_000);
    await expect(getQuestions(page)).toContainText('took too long');
  });

  test('a question in flight during a restart can be retried', async ({ page }) => {
    await page.route('**/api/chat', () => {});
    await askQuestion(page);
    await expect(getText(page, 'Perle is typing')).toBeVisible();
    await page.reload();
    await expect(getButton(page, 'Retry')).toBeEnabled();
  });

  test('a question that fails offline links to the calculators', async ({ page, context }) => {
    await getField(page, 'Your question').waitFor();
    await context.setOffline(true);
    await askQuestion(page);
    await getButton(page, 'Calculators work offline').click();
    await expect(page.getByRole('heading', { name: 'Calculators' })).toBeVisible();
  });

  test('Edit moves a rejected question to the composer', async ({ page }) => {
    await failNextRequest(page, 'chat', 400);
    await askQuestion(page);
    await getButton(page, 'Edit').click();
    await expect(getField(page, 'Your question')).toHaveValue(QUESTION);
    await expect(getQuestions(page)).toHaveCount(0);
  });

  test('a question over the length limit shows an error and cannot be sent', async ({ page }) => {
    await getField(page, 'Your question').fill('x'.repeat(1001));
    await expect(page.getByRole('alert')).toContainText('1000 characters');
    await expect(getButton(page, 'Send')).toBeDisabled();
  });

  test('a long thread reopens at its last reply and pages back to its first question', async ({ page }) => {
    for (let questionCount = 1; questionCount <= 11; questionCount += 1) {
      await askQuestion(page);
      await expect.poll(() => countStoredRecords(page, 'chatMessages')).toBe(2 * questionCount);
    }
    await page.reload();
    await expect(getReplies(page).last()).toBeInViewport();
    await getButton(page, 'Show earlier messages').click();
    await expect(getQuestions(page)).toHaveCount(11);
    await expect(getReplies(page).last()).not.toBeInViewport();
  });

  test('clearing the history shows the starter questions again', async ({ page }) => {
    await askQuestion(page);
    await getButton(page, 'Clear history').click();
    await getButton(page, 'Clear').click();
    await expect(page.getByRole('heading', { name: 'Try asking' })).toBeVisible();
  });
});

test.describe('support, without a subscription', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/support');
    await fillSupportForm(page);
  });

  test('an invalid email shows its error and keeps the message', async ({ page }) => {
    await getField(page, 'Email for our reply').fill('quilter@');
    await getButton(page, 'Send').click();
    await expect(page.getByRole('alert')).toContainText('name@example.com');
    await expect(getField(page, 'Message')).toHaveValue(MESSAGE);
  });

  test('the draft survives a restart', async ({ page }) => {
    await expect.poll(() => countStoredRecords(page, 'supportRequests')).toBe(1);
    await page.reload();
    await expect(getField(page, 'Your name')).toHaveValue('Test Quilter');
  });

  test('no diagnostics are sent by default', async ({ page }) => {
    const request = page.waitForRequest('**/api/support');
    await getButton(page, 'Send').click();
    expect((await request).postDataJSON().diagnostics).toBeNull();
  });

  test('the diagnostics that are sent are those in the preview', async ({ page }) => {
    await page.getByRole('switch', { name: 'Include app diagnostics' }).click();
    await expect(page.getByTestId('diagnostic-value')).toHaveCount(4);
    const previewValues = await page.getByTestId('diagnostic-value').allTextContents();
    const request = page.waitForRequest('**/api/support');
    await getButton(page, 'Send').click();
    expect(Object.values((await request).postDataJSON().diagnostics)).toEqual(previewValues);
  });

  test('a queued request is sent at launch while the paywall shows', async ({ page }) => {
    await page.route('**/api/support', route => route.abort());
    await getButton(page, 'Send').click();
    await expect(getStatusBadge(page, 'Queued')).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll();
    const response = page.waitForResponse('**/api/support');
    await page.goto('/');
    await expect(getButton(page, /a year/)).toBeVisible();
    expect((await response).status()).toBe(201);
  });

  test('a rejected request can be edited and sent, and is listed once', async ({ page }) => {
    await failNextRequest(page, 'support', 400);
    await getButton(page, 'Send').click();
    await getButton(page, 'Edit message').click();
    await getButton(page, 'Send').click();
    await getButton(page, 'Write another').click();
    await expect(getButton(page, new RegExp(MESSAGE))).toHaveText([/Sent/]);
  });

  test('removing a request can be undone', async ({ page }) => {
    await getButton(page, 'Send').click();
    await getButton(page, 'Write another').click();
    await getButton(page, new RegExp(MESSAGE)).click();
    await getButton(page, 'Remove').click();
    await expect(getText(page, MESSAGE)).toHaveCount(0);
    await getButton(page, 'Undo').click();
    await expect(getText(page, MESSAGE)).toHaveCount(1);
  });
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`at 320 wide in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    test('each chat state passes the screen checks', async ({ page }) => {
      await startTrial(page);
      await page.goto('/chat');
      await getField(page, 'Your question').waitFor();
      await expectAccessibleLayout(page);
      await askQuestion(page);
      await getReplies(page).waitFor();
      await failNextRequest(page, 'chat', 429);
      await askQuestion(page, 'w'.repeat(60));
      await getButton(page, 'Retry').waitFor();
      await expectAccessibleLayout(page);
    });

    test('each support state passes the screen checks', async ({ page }) => {
      await page.goto('/support');
      await page.getByRole('switch').click();
      await getButton(page, 'Send').click();
      await getText(page, 'Enter your name').waitFor();
      await expectAccessibleLayout(page);
      await fillSupportForm(page);
      await getButton(page, 'Send').click();
      await getStatusBadge(page, 'Sent').waitFor();
      await expectAccessibleLayout(page);
      await getButton(page, 'Write another').click();
      await getButton(page, new RegExp(MESSAGE)).click();
      await page.getByRole('dialog').waitFor();
      await expectAccessibleLayout(page);
    });
  });
}
