import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { deviceStore } from '@/shared/services/device/deviceStore';
import { tokenVault } from '@/shared/services/device/tokenVault';

const tokens = { sessionToken: 'session', refreshToken: 'refresh' };

afterEach(() => tokenVault.clear());

test('the vault keeps the latest pair until it is cleared', async () => {
  expect(await tokenVault.read()).toBeNull();
  await tokenVault.write({ sessionToken: 'old', refreshToken: 'old' });
  await tokenVault.write({ ...tokens, user: { displayName: 'Ana' } });
  expect(await tokenVault.read()).toEqual(tokens);
  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

test('tokens stay on this device and need no fingerprint', async () => {
  await tokenVault.write(tokens);
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a save that the keychain answers with false is an error', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenVault.write(tokens)).rejects.toThrow('did not save');
});

test('an unreadable keychain is not mistaken for being signed out', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(tokenVault.read()).rejects.toThrow('not allowed');
});

test('the store removes one item or all, and leaves the vault alone', async () => {
  await tokenVault.write(tokens);
  await deviceStore.setItem('cart', 'tacos');
  await deviceStore.setItem('town', 'Austin');

  await deviceStore.removeItem('cart');
  expect(await deviceStore.getItem('cart')).toBeNull();
  expect(await deviceStore.getItem('town')).toBe('Austin');

  await deviceStore.clear();
  expect(await deviceStore.getItem('town')).toBeNull();
  expect(await tokenVault.read()).toEqual(tokens);
});
