import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { outcomesOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import { startSmtp } from '../../../test/support/smtp.ts';

const smtp = await startSmtp();
const log = [];
const at = '2030-03-04T12:00:00Z';
const market = sharedMarket({
  at,
  env: {
    SMTP_URL: smtp.url,
    MAIL_FROM: 'market@example.com',
    RATE_LIMITS: 'on',
    LOG_LEVEL: 'debug',
  },
  logTo: { write: line => log.push(line) },
});
afterAll(() => smtp.close());
beforeEach(() => market.advance(86_400).then(() => undefined));

const ask = (email, server = market) => server.anyone.call(routes.requestCode, { body: { email } });
const enter = (email, code) => market.anyone.call(routes.verifyCode, { body: { email, code } });
const receive = email => ask(email).then(() => smtp.codeFor(email));
const otherThan = code => (code === '111111' ? '222222' : '111111');
const unauthorized = { status: 401, code: 'unauthorized' };

test('a mailed code signs in once, also as pasted', async () => {
  await ask(' Once@Example.com');
  expect(smtp.inbox.at(-1)).toMatchObject({ from: 'market@example.com', to: 'once@example.com' });
  const pasted = smtp.codeFor('once@example.com').replace(/.../, '$& ');
  const outcomes = await outcomesOf([1, 2, 3].map(() => enter('ONCE@example.com', pasted)));
  expect(outcomes.sort()).toEqual(['ok', 'unauthorized', 'unauthorized']);
});

test('a code lasts ten minutes, and is good for its own email only', async () => {
  const [early, late] = [await receive('early@example.com'), await receive('late@example.com')];
  await market.advance(599);
  await expect(enter('other@example.com', early)).rejects.toMatchObject(unauthorized);
  await expect(enter('early@example.com', early)).resolves.toHaveProperty('sessionToken');
  await market.advance(1);
  await expect(enter('late@example.com', late)).rejects.toMatchObject(unauthorized);
});

test.each([
  [4, 'ok'],
  [5, 'unauthorized'],
])('after %i wrong tries the right code gets %s', async (tries, outcome) => {
  const code = await receive('guess@example.com');
  await outcomesOf(
    Array.from({ length: tries }, () => enter('guess@example.com', otherThan(code))),
  );
  expect(await outcomesOf([enter('guess@example.com', code)])).toEqual([outcome]);
});

test('nothing tells whether an account exists', async () => {
  const member = await market.consumer();
  async function seenFor(email) {
    const { status } = await market.anyone.send(routes.requestCode, { body: { email } });
    const body = { email, code: otherThan(smtp.codeFor(email)) };
    return [status, await (await market.anyone.send(routes.verifyCode, { body })).text()];
  }
  expect(await seenFor(member.email)).toEqual(await seenFor('stranger@example.com'));
});

test('one email gets five codes in a quarter of an hour, whichever server is asked', async () => {
  const second = onPostgres
    ? await startMarket({ at, env: { ...market.env, LOG_LEVEL: 'error' } })
    : null;
  onTestFinished(() => second?.close());
  const asked = [1, 2, 3].flatMap(() => [
    ask('busy@example.com'),
    ask('Busy@example.com', second ?? market),
  ]);
  expect((await outcomesOf(asked)).sort()).toEqual([...Array(5).fill('ok'), 'rate_limited']);

  const refused = await market.anyone.send(routes.requestCode, {
    body: { email: 'busy@example.com' },
  });
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
  await market.advance(900);
  expect(await outcomesOf([ask('busy@example.com')])).toEqual(['ok']);
});

test('an untrusted forwarding header does not make another address', async () => {
  const askAs = n =>
    fetch(`${market.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${n}` },
      body: JSON.stringify({ email: 'wanted@example.com' }),
    });
  const answers = await Promise.all(Array.from({ length: 7 }, (_, n) => askAs(n)));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(204), 429, 429]);
});

test('mail that is down gets a clear refusal', async () => {
  smtp.down = true;
  onTestFinished(() => void (smtp.down = false));
  await expect(ask('unlucky@example.com')).rejects.toMatchObject({
    status: 503,
    code: 'unavailable',
  });
});

test('even the most detailed log holds no code, token or contact detail', async () => {
  const code = await receive('private@example.com');
  const { sessionToken, refreshToken } = await enter('private@example.com', code);
  const person = await market.consumer();
  await person.call(routes.updateMe, { body: { phone: '+1 512 555 0100' } });

  const written = log.join('');
  expect(written).toContain('/auth/verify');
  expect(written).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [
    sessionToken,
    refreshToken,
    person.tokens.sessionToken,
    '@example.com',
    '555 0100',
  ]) {
    expect(written).not.toContain(secret);
  }
});
