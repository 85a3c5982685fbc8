import { getGenericPassword } from 'react-native-keychain';
import { deviceKeyVault } from './device/deviceKeyVault';
import { readDeviceKey } from './deviceKey';
import { forgetSignIn } from './signIn';

test('the key is made once, and stays in the keychain after signing out', async () => {
  const [first, second] = await Promise.all([readDeviceKey(), readDeviceKey()]);
  await forgetSignIn();
  expect([second, await deviceKeyVault.read()]).toEqual([first, first]);
});

test('a keychain that cannot be read still gives a key, and keeps the one that it has', async () => {
  await deviceKeyVault.write('from-an-earlier-start');
  getGenericPassword.mockRejectedValueOnce(new Error('The keychain is locked.'));
  expect(await readDeviceKey()).toHaveLength(36);
  expect(await readDeviceKey()).toBe('from-an-earlier-start');
});
