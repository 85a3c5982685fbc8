import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { onPostgres } from '../support/databases.ts';
import { from, LIMITS_ON, tally } from '../support/limits.ts';
import { outcomesOf, sharedMarket } from '../support/market.ts';

const inbox = [];
let mailServer;
const market = sharedMarket({
  at: '2030-03-04T12:00:00Z',
  env: LIMITS_ON,
  async sendMail(mail) {
    await mailServer?.();
    inbox.push(mail);
  },
});
beforeEach(() => void (mailServer = null));

const newEmail = () => `${randomUUID()}@example.com`;
const mailsTo = email => inbox.filter(({ to }) => to === email);
const codeFor = email => /\d{6}/.exec(mailsTo(email).at(-1).text)[0];
const wrongCodeFor = email => (codeFor(email) === '111111' ? '222222' : '111111');

let addressesUsed = 0;

/** Someone at the sign-in sheet, at an address of their own unless told otherwise. */
function visitor(email, { address = `2001:db8:${++addressesUsed}::1`, deviceKey } = {}) {
  const client = from(market, address);
  return {
    ask: key => client.call(routes.requestCode, { body: { email, deviceKey }, key }),
    enter: (code = codeFor(email)) =>
      client.call(routes.verifyCode, { body: { email, code, deviceKey } }),
    guess() {
      return this.enter(wrongCodeFor(email));
    },
  };
}

describe('a stranger', () => {
  test('who asks for 20 codes neither voids the owner’s nor stops the next', async () => {
    const email = newEmail();
    const [owner, stranger] = [visitor(email), visitor(email)];
    for (let quarterHour = 0; quarterHour < 3; quarterHour++) {
      expect(await tally(5, () => stranger.ask())).toEqual({ ok: 5 });
      await market.advance(900);
    }
    await owner.ask();
    const code = codeFor(email);
    expect(await tally(6, () => stranger.ask())).toEqual({ ok: 5, rate_limited: 1 });
    await expect(owner.enter(code)).resolves.toHaveProperty('sessionToken');

    await market.advance(900);
    await expect(stranger.ask()).rejects.toMatchObject({ code: 'rate_limited' });
    await owner.ask();
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('who guesses wrongly five times uses up their own tries, and is told so', async () => {
    const email = newEmail();
    const [owner, stranger] = [visitor(email), visitor(email)];
    await owner.ask();
    await tally(5, () => stranger.guess());
    await expect(stranger.enter()).rejects.toMatchObject({
      code: 'unauthorized',
      attemptsLeft: 0,
      detail: 'You have used all five tries. Ask for the code again.',
    });
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('gains nothing from new device keys, or from other addresses of one IPv6 network', async () => {
    const email = newEmail();
    await visitor(email).ask();
    const disguised = n =>
      visitor(email, { address: `2001:db8:bad::${n}`, deviceKey: randomUUID() });
    expect(await tally(30, n => disguised(n).guess())).toEqual({
      unauthorized: 25,
      rate_limited: 5,
    });
    expect(await tally(7, n => disguised(n).ask())).toEqual({ ok: 5, rate_limited: 2 });
  });

  test('with any number of addresses gets 100 guesses and 60 mails a day, and the owner’s device signs in', async () => {
    const email = newEmail();
    const owner = visitor(email, { deviceKey: randomUUID() });
    await owner.ask();
    await from(market, '192.0.2.1', await owner.enter()).call(routes.signOut);
    await market.advance(86_400);

    expect(await tally(65, () => visitor(email).ask(), 5)).toEqual({ ok: 60, rate_limited: 5 });
    expect(await tally(110, () => visitor(email).guess(), 5)).toEqual({
      unauthorized: 100,
      rate_limited: 10,
    });
    await expect(visitor(email).enter()).rejects.toMatchObject({ code: 'rate_limited' });

    await owner.ask();
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('at the owner’s address who guesses at other accounts does not stop the owner’s code', async () => {
    const address = '192.0.2.7';
    const owner = visitor(newEmail(), { address, deviceKey: randomUUID() });
    await owner.ask();
    const guess = () => visitor(newEmail(), { address }).enter('111111');
    expect(await tally(52, guess, 4)).toEqual({ unauthorized: 50, rate_limited: 2 });
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('who asks for the same code does not make the owner someone who never asked', async () => {
    const [address, email] = ['192.0.2.8', newEmail()];
    const owner = visitor(email, { address, deviceKey: randomUUID() });
    await owner.ask();
    await visitor(email).ask();
    await tally(50, () => visitor(newEmail(), { address }).enter('111111'), 4);
    await expect(visitor(email, { address }).enter()).rejects.toMatchObject({
      code: 'rate_limited',
    });
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('is still a stranger on a device that another account knows', async () => {
    const [own, other, deviceKey] = [newEmail(), newEmail(), randomUUID()];
    const intruder = visitor(own, { deviceKey });
    await intruder.ask();
    await intruder.enter();
    const address = '192.0.2.2';
    await tally(5, () => visitor(other, { address }).ask());
    expect(await outcomesOf([visitor(other, { address, deviceKey }).ask()])).toEqual([
      'rate_limited',
    ]);
  });
});

test.runIf(onPostgres)(
  '500 people at one address sign in, and it can still mail only 600 who do not',
  async () => {
    const [address, email] = ['192.0.2.3', newEmail()];
    const regular = visitor(email, { address, deviceKey: randomUUID() });
    await regular.ask();
    await regular.enter();
    async function signIn() {
      const person = visitor(newEmail(), { address });
      await person.ask();
      await person.enter();
    }
    expect(await tally(500, signIn, 10)).toEqual({ ok: 500 });
    expect(await tally(602, () => visitor(newEmail(), { address }).ask(), 10)).toEqual({
      ok: 600,
      rate_limited: 2,
    });

    // A code that was never counted makes no room by being used.
    await regular.ask();
    await visitor(email, { address, deviceKey: randomUUID() }).enter();
    expect(await outcomesOf([visitor(newEmail(), { address }).ask()])).toEqual(['rate_limited']);
  },
);

describe('mail', () => {
  const down = () => Promise.reject(new Error('The mail server is down.'));

  test('that fails counts for nothing, and the code that did arrive still works', async () => {
    const email = newEmail();
    const owner = visitor(email);
    await owner.ask();
    mailServer = down;
    expect(await tally(25, () => owner.ask(), 1)).toEqual({ unavailable: 25 });
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');

    mailServer = null;
    expect(await tally(5, () => owner.ask(), 1)).toEqual({ ok: 4, rate_limited: 1 });
  });

  test('that fails gives no new tries, and mail that goes out does', async () => {
    const owner = visitor(newEmail());
    await owner.ask();
    await tally(5, () => owner.guess());
    mailServer = down;
    await outcomesOf([owner.ask()]);
    await expect(owner.enter()).rejects.toMatchObject({ attemptsLeft: 0 });
    mailServer = null;
    await owner.ask();
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('that is sent again is good for ten minutes from then', async () => {
    const owner = visitor(newEmail());
    await owner.ask();
    await market.advance(590);
    await owner.ask();
    await market.advance(590);
    await expect(owner.enter()).resolves.toHaveProperty('sessionToken');
  });

  test('that hangs is given up on, and works if it arrives after all', async () => {
    const email = newEmail();
    let deliver;
    mailServer = () => new Promise(resolve => (deliver = resolve));
    await expect(visitor(email).ask()).rejects.toMatchObject({ code: 'unavailable' });
    deliver();
    await vi.waitUntil(() => mailsTo(email).length > 0);
    await expect(visitor(email).enter()).resolves.toHaveProperty('sessionToken');
  });

  test('goes out once for one key, on a double tap and on a retry', async () => {
    const [email, key] = [newEmail(), randomUUID()];
    const owner = visitor(email);
    expect(await tally(8, () => owner.ask(key), 4)).toEqual({ ok: 8 });
    expect(mailsTo(email)).toHaveLength(1);
    await owner.ask(randomUUID());
    expect(mailsTo(email)).toHaveLength(2);
  });

  test('goes out once for one key whoever asks in between, until the code has expired', async () => {
    const [email, key] = [newEmail(), randomUUID()];
    const owner = visitor(email);
    await owner.ask(key);
    await visitor(email).ask(randomUUID());
    await owner.ask(key);
    expect(mailsTo(email)).toHaveLength(2);

    await market.advance(600);
    await visitor(email).ask();
    await owner.ask(key);
    expect(mailsTo(email)).toHaveLength(4);
  });
});

describe('when the reply to a right code is lost', () => {
  async function loseReply() {
    const [email, deviceKey] = [newEmail(), randomUUID()];
    const phone = visitor(email, { deviceKey });
    await phone.ask();
    await phone.enter();
    return { email, deviceKey, phone, code: codeFor(email) };
  }

  test('the same device gets in with it, from any address, and no other does', async () => {
    const { email, deviceKey, code } = await loseReply();
    await visitor(email).ask();
    const others = [visitor(email), visitor(email, { deviceKey: randomUUID() })];
    expect(await tally(2, n => others[n].enter(code))).toEqual({ unauthorized: 2 });

    const tokens = await visitor(email, { deviceKey }).enter(code);
    const body = { role: 'consumer', displayName: 'Back Again' };
    const user = await from(market, '192.0.2.4', tokens).call(routes.chooseRole, { body });
    expect(user.email).toBe(email);
  });

  test('that ends with signing out, or after ten minutes', async () => {
    const [leaver, latecomer] = [await loseReply(), await loseReply()];
    await from(market, '192.0.2.5', await leaver.phone.enter()).call(routes.signOut);
    await expect(leaver.phone.enter()).rejects.toMatchObject({ code: 'unauthorized' });
    await market.advance(600);
    await expect(latecomer.phone.enter()).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('when the reply to a refresh is lost, hours later', () => {
  const refresh = ({ refreshToken }, key) =>
    market.anyone.call(routes.refreshTokens, { body: { refreshToken }, key });

  async function loseReply() {
    const [{ tokens }, key] = [await market.consumer(), randomUUID()];
    const lost = await refresh(tokens, key);
    await market.advance(6 * 3600);
    return { tokens, key, lost };
  }

  test('the same key still gets in, until the new token is used', async () => {
    const { tokens, key, lost } = await loseReply();
    const retried = await refresh(tokens, key);
    expect(retried.refreshToken).toBe(lost.refreshToken);
    expect((await from(market, '192.0.2.6', retried).send(routes.getMe)).status).toBe(200);

    const next = await refresh(retried, randomUUID());
    await expect(refresh(tokens, key)).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(refresh(next)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test.each([
    ['another key', 'stolen'],
    ['no key', undefined],
  ])('%s ends the sign-in', async (_, otherKey) => {
    const { tokens, key } = await loseReply();
    await expect(refresh(tokens, otherKey)).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(refresh(tokens, key)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
