import { APP_PATH } from '@vendor-wallet/contract';
import { AppRegistry, InteractionManager, TextInput } from 'react-native';
import App from '../src/App';
import { unmetPath } from '../src/shared/redux/link';
import { store } from '../src/shared/redux/store';
import { browserStorage } from '../src/shared/services/device/browserStorage.web';
import { isStorageBlocked } from '../src/shared/services/device/chooseShelf.web';
import { isStoreNewer } from '../src/shared/services/storage/migrations';
import { followReleases, isFromWorker, refuseOtherMode, reloadFromServer } from './releases';

// The bottom sheet's text input calls this on blur; react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// With no deadline, a list draws its next rows only when the browser is idle, which may be never.
InteractionManager.setDeadline(8);

const rootTag = document.getElementById('root');

function say(textContent: string) {
  rootTag?.replaceChildren(
    Object.assign(document.createElement('p'), { className: 'notice', role: 'alert', textContent }),
  );
}

function takeServersPage() {
  browserStorage.leave();
  say('The app is being updated. It will open as soon as you have a signal.');
  reloadFromServer();
}

function run() {
  AppRegistry.registerComponent('VendorWallet', () => App);
  // React Native's types lack what react-native-web gives back.
  const app = AppRegistry.runApplication('VendorWallet', { rootTag }) as unknown as {
    unmount(): void;
  };

  /** Takes the last person off the screen at once, and with them any form that would ask to stay. */
  function close() {
    browserStorage.leave();
    app.unmount();
  }

  browserStorage.onSignInElsewhere(() => {
    close();
    // The address of one person's screen must not open for the next, but a link waits for a sign-in.
    window.history.replaceState(null, '', unmetPath(store.getState().link) ?? APP_PATH);
    window.location.reload();
  });
  // A page that Back or Forward brings out of the browser's cache holds the person, the tokens and
  // the cart of the moment that it was left. The storage has today's.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return;
    close();
    window.location.reload();
  });
  refuseOtherMode(() => {
    close();
    takeServersPage();
  });
  followReleases();
}

if (isStorageBlocked()) {
  say('This browser is blocking the site from saving data. Allow cookies for it, then reload.');
} else if (isFromWorker() && isStoreNewer()) {
  // The migration would empty the store, which is right only if the server itself has gone back.
  takeServersPage();
} else {
  run();
}
