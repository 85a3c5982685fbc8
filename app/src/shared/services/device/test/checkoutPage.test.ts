import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { checkoutPage } from '@/shared/services/device/checkoutPage';

const ID = '23083bff-1e47-4710-adf9-db949db6df53';
const LINK = `vendorwallet://topups/${ID}`;

test('the link that launched the app is heard once, and later ones as they come', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  const [first, next] = [jest.fn(), jest.fn()];
  checkoutPage.onReturn(first);
  checkoutPage.onReturn(next);
  await Linking.getInitialURL();
  expect(first.mock.calls).toEqual([[ID]]);
  expect(next).not.toHaveBeenCalled();

  const [, open] = Linking.addEventListener.mock.lastCall;
  ['vendorwallet://topups/', `other://topups/${ID}`, `${LINK}?paid`].forEach(url => open({ url }));
  expect(next.mock.calls).toEqual([[ID]]);
});

test.each([
  ['android/app/src/main/AndroidManifest.xml', /scheme="vendorwallet" android:host="topups"/],
  ['ios/VendorWallet/Info.plist', /CFBundleURLSchemes<\/key>\s*<array>\s*<string>vendorwallet</],
])('%s declares that link', (file, declaration) => {
  expect(readFileSync(file, 'utf8')).toMatch(declaration);
});
