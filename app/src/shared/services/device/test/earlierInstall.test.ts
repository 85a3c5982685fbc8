import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceKeyVault } from '@/shared/services/device/deviceKeyVault';
import { tokenVault } from '@/shared/services/device/tokenVault';
import { migrateStore } from '@/shared/services/storage/migrations';

const tokens = { sessionToken: 'session', refreshToken: 'refresh' };

async function secretsAfterStartWith(stored) {
  await Promise.all([tokenVault.write(tokens), deviceKeyVault.write('key'), AsyncStorage.clear()]);
  for (const [key, value] of Object.entries(stored)) await AsyncStorage.setItem(key, value);
  await migrateStore();
  return [await tokenVault.read(), await deviceKeyVault.read()];
}

test('a new install does not inherit the sign-in that iOS kept from the last one', async () => {
  expect(await secretsAfterStartWith({})).toEqual([null, null]);
});

test.each([
  ['release 0.1.0, which marked no format', { '@@remember-session': '{}' }],
  ['a later release, whose store is emptied', { format: '999' }],
])('an update from %s keeps the sign-in', async (_, stored) => {
  expect(await secretsAfterStartWith(stored)).toEqual([tokens, 'key']);
});
