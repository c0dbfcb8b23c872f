import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures.js';

/** Describes visible text that lies past the viewport's sides, outside any horizontal scroller. */
function findOverflowingText() {
  const isInHorizontalScroller = element =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  const overflowing = [...document.querySelectorAll('#app [dir]')].filter(element => {
    const { left, right } = element.getBoundingClientRect();
    return (
      element.checkVisibility({ visibilityProperty: true }) &&
      (left < -1 || right > innerWidth + 1) &&
      !isInHorizontalScroller(element)
    );
  });
  const pageOverflow = document.documentElement.scrollWidth > innerWidth ? ['the page'] : [];
  return [...pageOverflow, ...overflowing.map(element => element.textContent)];
}

export async function expectNoHorizontalOverflow(page) {
  expect(await page.evaluate(findOverflowingText)).toEqual([]);
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('#app').analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)),
  ).toEqual([]);
}

export async function expectAccessibleLayout(page) {
  await expect(page.getByTestId('loading').filter({ visible: true })).toHaveCount(0);
  await expectNoHorizontalOverflow(page);
  await expectNoAxeViolations(page);
}
