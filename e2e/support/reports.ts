import { routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { openApp, tap } from './browser.ts';

export const REPORT = 'Report this stall or a photo';

async function photoForm(background) {
  const form = new FormData();
  const create = { width: 64, height: 64, channels: 3, background };
  form.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]));
  return form;
}

/** A customer on the page of a stall that has a photo, as has each of its dishes. */
export async function openStallWithPhotos(market, dishes = ['Tacos']) {
  const merchant = await market.merchant({ menu: dishes.map(name => ({ name, priceMinor: 450 })) });
  const { id } = merchant.profile;
  await merchant.call(routes.setMerchantPhoto, { params: { id }, body: await photoForm('teal') });
  const menu = [];
  for (const { id: itemId } of merchant.menu) {
    const body = await photoForm('orange');
    menu.push(await merchant.call(routes.setMenuItemPhoto, { params: { id, itemId }, body }));
  }
  const page = await openApp(market, { as: await market.consumer() });
  await tap(page, /Taco Truck/);
  return { page, menu };
}
