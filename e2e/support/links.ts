import { expect } from 'vitest';
import { openApp } from './browser.ts';
import { soon } from './ordering.ts';

/** Opens the app by a link. `options` are those of `openApp`. */
export async function openLink(market, path, options) {
  const page = await openApp(market, options);
  await page.waitForURL('**/app/*');
  await page.goto(market.url + path);
  return page;
}

/** The screen that is on top has this heading, the tab its title, and the address bar this path. */
export async function expectAt(page, path, heading) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await soon(() => page.url().replace(new URL(page.url()).origin, '')).toBe(path);
  await soon(() => page.title()).toContain(heading);
}
