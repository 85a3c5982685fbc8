import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { Client } from '../../../../scripts/lib/client.ts';
import { sharedMarket } from '../../../test/support/market.ts';
import { runToEnd } from '../../platform/jobs/index.ts';
import { sweepExpired } from './sweep.ts';

const market = sharedMarket({ at: '2030-03-04T12:00:00Z' });
const refresh = ({ refreshToken }) =>
  market.anyone.call(routes.refreshTokens, { body: { refreshToken } });
const statusWith = async tokens => (await new Client(market.url, tokens).send(routes.getMe)).status;
const unauthorized = { status: 401, code: 'unauthorized' };

describe('signing in', () => {
  test('a newcomer has no user until a role is chosen, once, with the same tokens', async () => {
    const person = await market.signIn();
    expect(person.user).toBeNull();
    await expect(person.call(routes.getWallet)).rejects.toMatchObject({ code: 'forbidden' });

    const body = { role: 'consumer', displayName: '  Table   Four ' };
    expect(await person.call(routes.chooseRole, { body })).toMatchObject({
      role: 'consumer',
      displayName: 'Table Four',
      merchantId: null,
    });
    expect(await person.call(routes.getWallet)).toMatchObject({ balanceMinor: 0, currency: 'USD' });
    await expect(
      person.call(routes.chooseRole, { body: { ...body, role: 'merchant' } }),
    ).rejects.toMatchObject({ code: 'invalid_state' });
  });

  test('an email matches whatever its case and surrounding spaces', async () => {
    const first = await market.consumer({ email: 'lunch@example.com' });
    expect((await market.signIn('  Lunch@Example.COM ')).user.id).toBe(first.user.id);
  });

  test('a wrong code is refused', async () => {
    const body = { email: 'lunch@example.com', code: '123456' };
    await expect(market.anyone.call(routes.verifyCode, { body })).rejects.toMatchObject(
      unauthorized,
    );
  });

  test('signing out ends that sign-in and no other', async () => {
    const phone = await market.consumer();
    const tablet = await market.signIn(phone.email);
    await phone.call(routes.signOut);
    expect([await statusWith(phone.tokens), await statusWith(tablet.tokens)]).toEqual([401, 200]);
    await expect(refresh(phone.tokens)).rejects.toMatchObject(unauthorized);
  });
});

describe('tokens', () => {
  test('a session token lasts an hour', async () => {
    const { tokens } = await market.consumer();
    await market.advance(3599);
    expect(await statusWith(tokens)).toBe(200);
    await market.advance(1);
    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith(await refresh(tokens))).toBe(200);
  });

  test('a replaced refresh token works for 60 seconds, and later reuse ends the sign-in', async () => {
    const { tokens } = await market.consumer();
    const lost = await refresh(tokens);
    await market.advance(60);
    const retried = await refresh(tokens);
    expect(retried.refreshToken).toBe(lost.refreshToken);
    expect(retried.refreshToken).not.toBe(tokens.refreshToken);

    await market.advance(1);
    await expect(refresh(tokens)).rejects.toMatchObject(unauthorized);
    expect(await statusWith(retried)).toBe(401);
    await expect(refresh(retried)).rejects.toMatchObject(unauthorized);
  });

  test('a refresh token lasts 60 days, and is then swept away', async () => {
    const [active, absent] = [await market.consumer(), await market.consumer()];
    await market.advance(60 * 86_400 - 1);
    const renewed = await refresh(active.tokens);
    await market.advance(1);
    await expect(refresh(absent.tokens)).rejects.toMatchObject(unauthorized);

    await runToEnd(market.ctx, sweepExpired);
    expect(await market.db.selectFrom('signIns').select('userId').execute()).toEqual([
      { userId: active.user.id },
    ]);
    expect(await statusWith(await refresh(renewed))).toBe(200);
  });
});
