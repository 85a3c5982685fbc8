/** Matchers for pages and locators. Each waits for its answer, also after `.not`, so await it. */
import { expect, vi } from 'vitest';

const PATIENCE = { timeout: 30_000, interval: 50 };

function eventually(state, holds) {
  return async function (subject, expected) {
    const wanted = !this.isNot;
    // A page that reloads by itself cuts a look short, and the next one sees the new page.
    const look = () => holds(subject, expected).catch(() => undefined);
    const met = await vi
      .waitUntil(async () => (await look()) === wanted, PATIENCE)
      .catch(() => false);
    const page = subject.page?.() ?? subject;
    const screen = met ? '' : await page.locator('body').ariaSnapshot();
    const claim = [wanted ? 'to' : 'not to', state, expected].join(' ');
    return {
      pass: met === wanted,
      message: () => `Expected ${page === subject ? 'the page' : subject} ${claim}\n\n${screen}`,
    };
  };
}

// Screens under the top one stay in the document, hidden only from assistive technology.
const isOnTop = locator =>
  locator
    .filter({ visible: true })
    .evaluateAll(found => found.some(element => !element.closest('[aria-hidden="true"]')));

expect.extend({
  toShow: eventually('show', (scope, text) => isOnTop(scope.getByText(text))),
  toBeVisible: eventually('be visible', isOnTop),
  toBeDisabled: eventually('be disabled', locator => locator.isDisabled()),
});
