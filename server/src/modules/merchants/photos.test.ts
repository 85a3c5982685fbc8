import { createHash } from 'node:crypto';
import { MAX_PHOTO_BYTES, routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';
import { transact } from '../../platform/context.ts';
import { erasePhotos } from './photo-store.ts';

const market = sharedMarket();

const plain = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } });
const JPEG = await plain(600, 400).jpeg().toBuffer();

function formWith(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

const paramsOf = merchant => ({ id: merchant.profile.id, itemId: merchant.menu[0].id });
const upload = async (merchant, bytes, route = routes.setMerchantPhoto) =>
  (await merchant.call(route, { params: paramsOf(merchant), body: formWith(bytes) })).photoUrl;
const download = path => fetch(market.url + path);
const bytesAt = async path => Buffer.from(await (await download(path)).arrayBuffer());
const statusesOf = (...paths) =>
  Promise.all(paths.map(async path => (await download(path)).status));
const pageOf = merchant => merchant.call(routes.getMerchant, { params: paramsOf(merchant) });

test('a photo is turned upright, resized, stripped of its location and cached', async () => {
  const sideways = await plain(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const url = await upload(await market.merchant(), sideways);

  expect(Object.fromEntries((await download(url)).headers)).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  const { width, height, exif } = await sharp(await bytesAt(url)).metadata();
  expect([width, height, exif]).toEqual([960, 1280, undefined]);
});

test('even pure noise has a list copy under 30 kB', async () => {
  const raw = { width: 700, height: 700, channels: 3 };
  const noise = createHash('shake128', { outputLength: 700 * 700 * 3 }).digest();
  const url = await upload(await market.merchant(), await sharp(noise, { raw }).png().toBuffer());
  expect((await bytesAt(`${url}?size=thumb`)).length).toBeLessThan(30_000);
});

test.each([
  ['WebP', () => plain().webp()],
  ['a transparent PNG', () => plain().ensureAlpha(0.5).png()],
  ['a 16-bit grey PNG', () => plain().toColourspace('grey16').png()],
  ['a CMYK JPEG', () => plain().toColourspace('cmyk').jpeg()],
])('%s is taken, and not enlarged', async (_kind, draw) => {
  const url = await upload(await market.merchant(), await draw().toBuffer());
  expect(await sharp(await bytesAt(url)).metadata()).toMatchObject({ width: 60, height: 40 });
});

test.each([{ progressive: false }, { progressive: true }])(
  'a JPEG (%o) is taken without its two closing bytes, but not without more',
  async options => {
    const raw = { width: 300, height: 200, channels: 3 };
    const noise = createHash('shake128', { outputLength: 300 * 200 * 3 }).digest();
    const whole = await sharp(noise, { raw }).jpeg(options).toBuffer();
    const merchant = await market.merchant();
    const copy = await bytesAt(await upload(merchant, whole));
    expect(await bytesAt(await upload(merchant, whole.subarray(0, -2)))).toEqual(copy);
    await expect(upload(merchant, whole.subarray(0, -2000))).rejects.toThrow('damaged');
  },
);

test('a large photo is taken, unless it would have to be unpacked whole', async () => {
  const merchant = await market.merchant();
  const large = options => plain(6000, 4500).jpeg(options).toBuffer();
  expect(await statusesOf(await upload(merchant, await large()))).toEqual([200]);
  await expect(upload(merchant, await large({ progressive: true }))).rejects.toThrow(
    'too many pixels',
  );
});

test('a picture whose rows alone would fill the memory is refused', async () => {
  const strip = await plain(100_000, 8).png().toBuffer();
  await expect(upload(await market.merchant(), strip)).rejects.toThrow('too many pixels');
});

test('a photo of exactly 15 MB is taken', async () => {
  const url = await upload(await market.merchant(), Buffer.concat([JPEG], MAX_PHOTO_BYTES));
  expect(await statusesOf(url)).toEqual([200]);
});

test.each([
  ['text', formWith('hello'), 415, /JPEG, PNG or WebP/],
  ['an empty file', formWith(''), 415, /JPEG, PNG or WebP/],
  ['a drawing', formWith('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /JPEG, PNG or WebP/],
  ['half a photo', formWith(JPEG.subarray(0, JPEG.length / 2)), 400, /damaged/],
  ['one byte too many', formWith(Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1)), 413, /15 MB/],
  ['far too much', formWith(Buffer.concat([JPEG], 2 * MAX_PHOTO_BYTES)), 413, /15 MB/],
  ['a form with no file', new FormData(), 400, /multipart/],
  ['JSON', { photo: 'x' }, 400, /multipart/],
])('%s is refused with the cause, and the old photo stays', async (_what, body, status, cause) => {
  const merchant = await market.merchant();
  const photoUrl = await upload(merchant, JPEG);
  await expect(
    merchant.call(routes.setMerchantPhoto, { params: paramsOf(merchant), body }),
  ).rejects.toMatchObject({
    status,
    code: 'invalid_request',
    detail: expect.stringMatching(cause),
  });
  expect(await pageOf(merchant)).toMatchObject({ photoUrl });
});

test('a photo that is replaced or removed is gone, and the others stay', async () => {
  const merchant = await market.merchant();
  const dish = await upload(merchant, JPEG, routes.setMenuItemPhoto);
  const [first, second] = [await upload(merchant, JPEG), await upload(merchant, JPEG)];
  expect(await statusesOf(first, second, dish)).toEqual([404, 200, 200]);

  await merchant.call(routes.removeMerchantPhoto, { params: paramsOf(merchant) });
  expect(await pageOf(merchant)).toMatchObject({ photoUrl: null, menu: [{ photoUrl: dish }] });
  expect(await statusesOf(second, dish)).toEqual([404, 200]);
});

test.each(['removeMenuItemPhoto', 'deleteMenuItem'])("%s deletes a dish's photo", async name => {
  const merchant = await market.merchant();
  const dish = await upload(merchant, JPEG, routes.setMenuItemPhoto);
  await merchant.call(routes[name], { params: paramsOf(merchant) });
  expect(await statusesOf(dish)).toEqual([404]);
});

test("erasing one merchant's photos leaves another's", async () => {
  const [leaving, staying] = [await market.merchant(), await market.merchant()];
  const urls = [
    await upload(leaving, JPEG),
    await upload(leaving, JPEG, routes.setMenuItemPhoto),
    await upload(staying, JPEG),
  ];
  await transact(market.ctx, tx => erasePhotos(tx, leaving.profile.id));
  expect(await statusesOf(...urls)).toEqual([404, 404, 200]);
});

test('only the owner sets a photo', async () => {
  const [owner, other] = [await market.merchant(), await market.merchant()];
  await expect(
    other.call(routes.setMerchantPhoto, { params: paramsOf(owner), body: formWith(JPEG) }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a form is refused where JSON is expected', async () => {
  await expect(upload(await market.merchant(), JPEG, routes.updateMerchant)).rejects.toMatchObject({
    status: 415,
  });
});
