import axe from 'axe-core';
import { expect } from 'vitest';

export const FOLDER = process.env.SCREENS_DIR ?? '.cache/screens';

/** As long as a name may be. */
export const LONG_NAME = 'Doña Esperanza’s Extraordinary Oaxacan Tlayudas & Agua Stand';

const LOOKS = [
  { suffix: '320', viewport: { width: 320, height: 640 }, colorScheme: 'light' },
  { suffix: 'dark', viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  { suffix: '390', viewport: { width: 390, height: 844 }, colorScheme: 'light' },
];

/** What axe rates serious or critical on the page as it stands, one line for each element. */
async function accessibilityFaults(page) {
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves the screen small, dark and as usual, and has axe check each. */
export async function photograph(page, name, looks = LOOKS) {
  await page.evaluate(axe.source);
  for (const { suffix, viewport, colorScheme } of looks) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    // Sheets and lists measure themselves again after a resize.
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${FOLDER}/${name}.${suffix}.png` });
    expect.soft(await accessibilityFaults(page), `${name}.${suffix}`).toEqual([]);
  }
}

export async function photographAt(page, text, name) {
  await expect(page).toShow(text);
  await photograph(page, name);
}

/** Makes the server fail every request whose path matches, for a screen's error state. */
export const breakRoute = (page, pattern) =>
  page.route(
    url => pattern.test(url.pathname),
    route => route.fulfill({ status: 500 }),
  );
