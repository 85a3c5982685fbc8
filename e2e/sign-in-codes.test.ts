import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { from, LIMITS_ON, tally } from '../server/test/support/limits.ts';
import { sharedMarket } from '../server/test/support/market.ts';
import { doubleTap, holdReply, recordRequests } from './support/mishaps.ts';
import { button, openApp, signIn, tap } from './support/browser.ts';
import { field, loseNextReply, openSetting } from './support/forms.ts';

const market = sharedMarket({ env: LIMITS_ON });
const walletTab = page => page.getByRole('tab', { name: 'Wallet' });
const newEmail = () => `${randomUUID()}@example.com`;
const mailsTo = email => market.mails.filter(({ to }) => to === email);
const codeFor = email => /\d{6}/.exec(mailsTo(email).at(-1).text)[0];
const wrongCodeFor = email => (codeFor(email) === '111111' ? '222222' : '111111');
const enter = (page, code) => field(page, 'Sign-in code').fill(code);

async function typeEmail(page, email) {
  await tap(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
}

async function askForCode(page, email) {
  await typeEmail(page, email);
  await tap(page, 'Send code');
  await expect(page).toShow('Check your email');
}

async function guessWrongly(page, email) {
  await Promise.all([page.waitForResponse('**/auth/verify'), enter(page, wrongCodeFor(email))]);
  await page.locator('[aria-label="Sign-in code"][value=""]').waitFor();
}

/** The app learns that the clock has moved from the answer to a guess. */
async function skipResendWait(page, email) {
  await market.advance(60);
  await guessWrongly(page, email);
}

test('a right code whose reply was lost gets in with one more tap', async () => {
  const { email } = await market.consumer();
  const page = await openApp(market);
  await askForCode(page, email);
  await loseNextReply(page, 'POST', '**/auth/verify');
  await enter(page, codeFor(email));
  await expect(page).toShow('We couldn’t reach the server');
  await tap(page, 'Sign in');
  await expect(walletTab(page)).toBeVisible();
});

test('used-up tries are named, and the code can be sent again with no wait', async () => {
  const { email } = await market.consumer();
  const page = await openApp(market);
  await askForCode(page, email);
  const code = codeFor(email);
  for (let guess = 0; guess < 5; guess++) await guessWrongly(page, email);
  await enter(page, code);
  await expect(page).toShow('You have used all five tries');
  expect(await button(page, 'Resend code').count()).toBe(1);

  await tap(page, 'Resend code');
  await expect(page).toShow('Another email is on its way');
  await enter(page, code);
  await expect(walletTab(page)).toBeVisible();
});

test('strangers who use up an email’s limits do not keep out a browser that it has used', async () => {
  const { email } = await market.consumer();
  const firstTab = await openApp(market);
  await signIn(firstTab, email);
  await openSetting(firstTab, 'Sign out');
  await tap(firstTab.getByRole('dialog'), 'Sign out');
  await expect(firstTab).toShow('Continue with email');

  const stranger = n => from(market, `2001:db8:${n}::1`);
  const ask = n => stranger(n).call(routes.requestCode, { body: { email } });
  const guess = n =>
    stranger(n).call(routes.verifyCode, { body: { email, code: wrongCodeFor(email) } });
  expect(await tally(61, ask, 10)).toHaveProperty('rate_limited');
  expect(await tally(101, guess, 10)).toHaveProperty('rate_limited');

  const page = await firstTab.context().newPage();
  await page.goto(market.url);
  await askForCode(page, email);
  await enter(page, codeFor(email));
  await expect(walletTab(page)).toBeVisible();
});

test('a double tap sends one email, and so does a double tap on Resend', async () => {
  const email = newEmail();
  const page = await openApp(market);
  const asked = recordRequests(page, 'POST', /auth\/code/);
  await typeEmail(page, email);
  await doubleTap(page, 'Send code');
  await expect(page).toShow('Check your email');
  expect([asked.length, mailsTo(email).length]).toEqual([1, 1]);

  await skipResendWait(page, email);
  await doubleTap(page, 'Resend code');
  await expect(page).toShow('on its way');
  expect([asked.length, mailsTo(email).length]).toEqual([2, 2]);
});

test('trying again after a lost reply sends no second email', async () => {
  const email = newEmail();
  const page = await openApp(market);
  async function loseAndRetry(label) {
    await loseNextReply(page, 'POST', '**/auth/code');
    await tap(page, label);
    await expect(page).toShow('We couldn’t reach the server');
    await tap(page, label);
    await expect(page).toShow('Resend in');
  }
  await typeEmail(page, email);
  await loseAndRetry('Send code');
  expect(mailsTo(email)).toHaveLength(1);

  await skipResendWait(page, email);
  await loseAndRetry('Resend code');
  expect(mailsTo(email)).toHaveLength(2);
});

test('late replies about one email do nothing once the person has changed it', async () => {
  const [{ email }, other] = [await market.consumer(), newEmail()];
  const page = await openApp(market);
  await askForCode(page, email);
  await skipResendWait(page, email);
  const resent = await holdReply(page, 'POST', '**/auth/code', () => tap(page, 'Resend code'));
  const verified = await holdReply(page, 'POST', '**/auth/verify', () =>
    enter(page, codeFor(email)),
  );
  await tap(page, 'Change email');
  await page.getByRole('textbox', { name: 'Email' }).fill(other);
  await tap(page, 'Send code');
  await expect(page).toShow(`we sent to ${other}`);

  for (const reply of [verified, resent]) {
    await reply.deliver();
    expect(await page.locator('body').innerText()).toContain(`we sent to ${other}`);
  }
});

test.each([
  ['a zero-width space', email => `\u200b${email}\u200b`],
  ['a name', email => `Ana Núñez <${email}>`],
])('an email pasted with %s signs in', async (_, paste) => {
  const { email } = await market.consumer();
  const page = await openApp(market);
  await askForCode(page, paste(email));
  const told = await page.getByText('Enter the code we sent to').textContent();
  expect(told).toBe(`Enter the code we sent to ${email}`);
  await enter(page, codeFor(email));
  await expect(walletTab(page)).toBeVisible();
});

test('an account with no role can be deleted, and the device keeps its key', async () => {
  const email = newEmail();
  const accounts = market.db.selectFrom('users').select('id').where('email', '=', email);
  const page = await openApp(market);
  const verified = recordRequests(page, 'POST', /auth\/verify/);
  await signIn(page, email);
  await tap(page, 'Delete account');
  await tap(page, 'Keep my account');
  expect(await accounts.execute()).toHaveLength(1);

  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await expect(page).toShow('Your account was deleted.');
  expect(await accounts.execute()).toEqual([]);

  await page.reload();
  await signIn(page, email);
  await expect(page).toShow('What brings you here?');
  const [before, after] = verified.map(request => request.postDataJSON().deviceKey);
  expect(before).toHaveLength(36);
  expect(after).toBe(before);
});
