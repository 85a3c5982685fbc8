import { routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { openTab } from './browser.ts';

export const field = (page, label) => page.getByLabel(label, { exact: true });

export const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

export const jpeg = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: '#d9822b' } })
    .jpeg()
    .toBuffer();

export async function choosePhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /Add a photo|Change photo/ }).click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The next such request reaches the server, and its reply never comes back. */
export async function loseNextReply(page, method, pattern) {
  let lost = false;
  await page.route(pattern, async route => {
    if (lost || route.request().method() !== method) {
      return route.fallback();
    }
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

export const profileOf = async merchant =>
  merchant.call(routes.getMerchant, {
    params: { id: (await merchant.call(routes.getMe)).merchantId },
  });

/** Opens a row of the Settings tab, by the start of its text. */
export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: title }).click();
}

export const scrollTo = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate(heading => heading.scrollIntoView());
