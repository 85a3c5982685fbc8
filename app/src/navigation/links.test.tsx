/** Links that open the phone app, as it starts and while it runs. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { appLinks } from '@vendor-wallet/contract';
import { Linking } from 'react-native';
import { PATIENCE, see, signIn, signOut, signUp, tap, type } from '#jest/driver';
import App from '@/App';
import { serverUrl } from '@/config';
import { forgetSignIn } from '@/shared/services/signIn';

const NOBODYS = '00000000-0000-4000-8000-000000000000';

function launchBy(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  return render(<App />);
}

function open(url) {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([name]) => name === 'url');
  listener({ url });
}

const seeTab = name => screen.findByRole('tab', { name, selected: true }, PATIENCE);

afterEach(() => forgetSignIn());

test('a link that launches the app waits for a sign-in, and for no later one', async () => {
  launchBy(serverUrl + appLinks.deleteAccount);
  await signUp('Consumer', 'linked');
  await screen.findByRole('heading', { name: 'Delete account' }, PATIENCE);
  await tap('Back');
  await seeTab('Settings');

  await signOut();
  await signIn('linked');
  await seeTab('Discover');
});

test('someone who is signed in is taken there, at a launch and later', async () => {
  const first = launchBy(null);
  await signUp('Consumer', 'returning');
  await seeTab('Discover');
  first.unmount();

  launchBy('vendorwallet://app/wallet');
  await seeTab('Wallet');
  open(`${serverUrl}${appLinks.order(NOBODYS)}?from=mail#top`);
  await see('This order isn’t in your account');
  open(`vendorwallet://stalls/${NOBODYS}`);
  await see('This vendor has left');
  open('vendorwallet://app/earnings');
  await see('This link is for vendors');
  open('vendorwallet://app/orders/%E0%A');
  await see('This link leads nowhere');

  open('vendorwallet://app/settings');
  open('vendorwallet://app/page?title=Pay&url=https://example.com');
  open('https://example.com/app/wallet');
  await seeTab('Settings');
});

test('a link asks before it takes unsaved changes away', async () => {
  launchBy('vendorwallet://app/feedback');
  await signUp('Consumer', 'writing');
  await type('Your feedback', 'More salsa');
  await screen.findByDisplayValue('More salsa');
  open('vendorwallet://app/wallet');
  await tap('Discard changes');
  await seeTab('Wallet');
});

test('what is typed into set-up is stored on the phone, and shown at the next launch', async () => {
  const first = launchBy(null);
  await signUp('Merchant', 'halfway');
  await type('Business name', 'Corner Cart');
  await waitFor(
    async () => expect(await AsyncStorage.getItem('@@remember-drafts')).toContain('Corner Cart'),
    PATIENCE,
  );
  first.unmount();

  launchBy(null);
  expect(await screen.findByDisplayValue('Corner Cart', {}, PATIENCE)).toBeOnTheScreen();
});
