import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error or a console error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium logs each failed request itself, including those that a test fails deliberately.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

// Screens lower in the stack stay in the DOM, hidden. These locators match only visible elements.
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });
export const getAnswer = page => page.getByTestId('answer').filter({ visible: true });

/** Calls a method of the billing stand-in's controls. */
export function controlBilling(page, method, value) {
  return page.evaluate(
    ([name, argument]) => window.piecewiseDev.billingControls[name](argument),
    [method, value],
  );
}

export async function startTrial(page) {
  await page.goto('/');
  await getButton(page, /a year/).click();
  await expect(getButton(page, 'Settings')).toBeVisible();
}

/** Starts the trial, loads the sample data and opens `url`. */
export async function openWithSampleData(page, url = '/') {
  await startTrial(page);
  await page.evaluate(() => window.piecewiseDev.loadSampleData());
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export async function fillQuiltSize(scope, width, length) {
  await getField(scope, 'Finished width').fill(width);
  await getField(scope, 'Finished length').fill(length);
}

/** Starts on Home with no projects, and ends on the new project's screen. */
export async function createFirstProject(page, { name = 'Baby Stars', width = '36', length = '48' } = {}) {
  await getButton(page, 'Create your first project').click();
  await getField(page, 'Name').fill(name);
  await fillQuiltSize(page, width, length);
  await getButton(page, 'Create project').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export function openCalculator(page, calculatorKey) {
  return page.goto(`/calculator?calculatorKey=${calculatorKey}`);
}

export const listPhotoFiles = page =>
  page.evaluate(() => window.piecewiseDev.services.files.listFiles('photos'));

export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
