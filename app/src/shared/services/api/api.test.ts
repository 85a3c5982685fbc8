import { onlineManager } from '@tanstack/react-query';
import { routes, SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { tokenVault } from '@/shared/services/device/tokenVault';
import { forgetSignIn, keepTokens } from '@/shared/services/signIn';
import { api } from '.';
import { UnknownOutcome } from './errors';
import { http } from './http';

async function signInWithLapsedToken(email) {
  const tokens = await api(routes.verifyCode, { body: { email, code: SANDBOX_SIGN_IN_CODE } });
  await keepTokens(tokens);
  await api(routes.chooseRole, { body: { role: 'consumer', displayName: 'Test Customer' } });
  await keepTokens({ ...tokens, sessionToken: 'lapsed' });
}

test('five requests that get 401 together share one refresh, and all succeed', async () => {
  await signInWithLapsedToken('five@example.com');
  const answers = [];
  http.interceptors.response.use(response => {
    answers.push(`${response.config.url} ${response.status}`);
    return response;
  });

  const users = await Promise.all(Array.from({ length: 5 }, () => api(routes.getMe)));

  expect(users.map(({ email }) => email)).toEqual(Array(5).fill('five@example.com'));
  expect(answers.sort()).toEqual([
    '/auth/refresh 200',
    ...Array(5).fill('/me 200'),
    ...Array(5).fill('/me 401'),
  ]);
  expect((await tokenVault.read()).sessionToken).not.toBe('lapsed');
});

test('a request that outlives its sign-in is neither answered nor sent again', async () => {
  const body = { email: 'next@example.com', code: SANDBOX_SIGN_IN_CODE };
  const nextTokens = await api(routes.verifyCode, { body });
  await signInWithLapsedToken('leaver@example.com');
  const sent = jest.spyOn(http, 'request');
  const settled = jest.fn();

  api(routes.getMe).then(settled, settled);
  await Promise.all([forgetSignIn(), keepTokens(nextTokens)]);
  await sent.mock.results[0].value;
  await api(routes.getConfig);

  expect(settled).not.toHaveBeenCalled();
  expect(sent.mock.calls.map(([{ url }]) => url)).toEqual(['/me', '/config']);
});

describe('with a server that never answers', () => {
  const silent = createServer(() => {});
  beforeAll(() => once(silent.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    jest.useRealTimers();
    silent.close().closeAllConnections();
  });

  test('a request gives up after 15 s, goes offline and keeps the sign-in', async () => {
    await signInWithLapsedToken('slow@example.com');
    http.defaults.baseURL = `http://127.0.0.1:${silent.address().port}`;
    jest.useFakeTimers();
    const outcome = api(routes.getMe).catch(error => error);
    await once(silent, 'request');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onlineManager.isOnline()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await outcome).toBeInstanceOf(UnknownOutcome);
    expect(onlineManager.isOnline()).toBe(false);
    expect(await tokenVault.read()).not.toBeNull();
  });
});
