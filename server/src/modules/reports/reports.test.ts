import { MAX_REPORTS_A_DAY, routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { operate } from '../operator/index.ts';

const ORIGIN = 'https://market.example';
const market = sharedMarket({ env: { PUBLIC_URL: ORIGIN, SUPPORT_EMAIL: 'help@market.example' } });

const report = (consumer, { profile }, body = { reason: 'scam' }) =>
  consumer.call(routes.reportMerchant, { params: { id: profile.id }, body });

async function queueOf({ email }) {
  const { cases, latestReports } = (await operate(market.ctx, { command: 'cases' })).report;
  const own = cases.filter(one => one.email === email);
  return { cases: own, reports: latestReports.filter(({ caseId }) => caseId === own[0]?.id) };
}

const resolve = ({ id }, more) =>
  operate(market.ctx, { command: 'resolve', subject: `${id}`, reason: 'Seen', by: 'Al', ...more });

async function pictureDish(merchant) {
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  const body = new FormData();
  body.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]));
  const params = { id: merchant.profile.id, itemId: merchant.menu[0].id };
  return (await merchant.call(routes.setMenuItemPhoto, { params, body })).photoUrl;
}

test('the operator sees the stall, the reason and the photo as it was when reported', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const photoUrl = await pictureDish(merchant);
  await report(consumer, merchant, { reason: 'offensive', note: ' Rude\r\nsign ', photoUrl });
  const shown = {
    business: 'Taco Truck',
    reason: 'Offensive',
    note: 'Rude\nsign',
    photoUrl: ORIGIN + photoUrl,
    dishName: 'Tacos',
    reporter: consumer.email,
  };
  expect(await queueOf(merchant)).toMatchObject({
    cases: [{ kind: 'stall_report', summary: 'Reports of “Taco Truck”: Offensive (1).' }],
    reports: [{ ...shown, stillUp: true }],
  });

  await pictureDish(merchant);
  const { cases } = await queueOf(merchant);
  expect((await resolve(cases[0])).report).toMatchObject({
    outcome: 'done',
    latestReports: [{ ...shown, stillUp: false }],
  });
});

test('a photo that has just gone can be reported, but not another stall’s', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const [gone, current] = [await pictureDish(merchant), await pictureDish(merchant)];
  const photoUrl = `https://elsewhere.example${gone}?size=thumb`;
  await report(consumer, merchant, { reason: 'offensive', photoUrl });
  expect((await queueOf(merchant)).reports).toMatchObject([{ photoUrl: ORIGIN + gone }]);

  await expect(
    report(consumer, await market.merchant(), { reason: 'offensive', photoUrl: current }),
  ).rejects.toThrow('This photo belongs to another stall');
});

test('a report that is sent again is one report, also just after its case is resolved', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  await Promise.all([report(consumer, merchant), report(consumer, merchant)]);
  await market.advance(2 * 86_400);
  await report(consumer, merchant, { reason: 'scam', note: ' ', photoUrl: '' });
  const { cases, reports } = await queueOf(merchant);
  expect(reports).toHaveLength(1);

  await report(consumer, merchant, { reason: 'unsafe' });
  await resolve(cases[0]);
  await report(consumer, merchant, { reason: 'unsafe' });
  expect((await queueOf(merchant)).cases).toEqual([]);
  await market.advance(86_400);
  await report(consumer, merchant, { reason: 'unsafe' });
  expect((await queueOf(merchant)).cases).toMatchObject([
    { summary: 'Reports of “Taco Truck”: Unsafe food (1).' },
  ]);
});

test('a crowd’s reports are one case, which is not resolved past a report that nobody saw', async () => {
  const merchant = await market.merchant();
  const [late, ...crowd] = await Promise.all(Array.from({ length: 8 }, () => market.consumer()));
  await Promise.all(crowd.map(consumer => report(consumer, merchant)));
  const { cases, reports } = await queueOf(merchant);
  expect(cases).toMatchObject([{ summary: 'Reports of “Taco Truck”: Scam (7).' }]);
  expect(reports).toHaveLength(5);
  const user = await operate(market.ctx, { command: 'user', subject: merchant.email, limit: '6' });
  expect([user.report.reports.length, user.report.more]).toEqual([6, true]);

  const agreedTo = (await resolve(cases[0], { preview: true })).report.summary;
  await report(late, merchant, { reason: 'unsafe' });
  await expect(resolve(cases[0], { agreedTo })).rejects.toThrow('moved since the preview');
});

test('a person has a bounded number a day, and a repeat is never refused', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const send = n => report(consumer, merchant, { reason: 'other', note: `Fault ${n}` });
  await send(0);
  const outcomes = await outcomesOf(Array.from({ length: 12 }, (_, n) => send(n)));
  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(MAX_REPORTS_A_DAY);
  await expect(send(99)).rejects.toThrow('write to help@market.example');
  await send(0);
  await market.advance(86_400);
  await send(99);
});

test('the merchant sees and hears nothing of it', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const seen = async () => [
    await merchant.call(routes.getMerchant, { params: { id: merchant.profile.id } }),
    await merchant.call(routes.getWallet),
    market.mails.filter(({ to }) => to === merchant.email),
  ];
  await market.advance(1);
  const before = await seen();
  await report(consumer, merchant);
  await resolve((await queueOf(merchant)).cases[0]);
  await market.advance(1);
  expect(await seen()).toEqual(before);
});

test('deleting the reporter erases who it was and the note, and deleting the stall the rest', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  await report(consumer, merchant, { reason: 'scam', note: 'Call me on 555 0100' });
  const stored = market.db.selectFrom('stallReports').where('merchantId', '=', merchant.profile.id);
  await consumer.call(routes.deleteMe);
  const [left] = await stored.selectAll().execute();
  expect(left).toMatchObject({ reason: 'scam', reporterId: null, note: null });

  await merchant.call(routes.deleteMe);
  expect(await stored.selectAll().execute()).toEqual([]);
  expect((await resolve({ id: left.caseId })).report.outcome).toBe('unchanged');
  await expect(report(await market.consumer(), merchant)).rejects.toThrow('could not find');
});
