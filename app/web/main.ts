import { AppRegistry, InteractionManager, TextInput } from 'react-native';
import App from '../src/App';

// The bottom sheet's text input calls this on blur; react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// With no deadline, a list draws its next rows only when the browser is idle, which may be never.
InteractionManager.setDeadline(8);

// A page that Back or Forward brings out of the browser's cache holds the tokens and the cart of
// the moment that it was left. The tab's storage has today's.
window.addEventListener('pageshow', ({ persisted }) => persisted && window.location.reload());

AppRegistry.registerComponent('VendorWallet', () => App);
AppRegistry.runApplication('VendorWallet', { rootTag: document.getElementById('root') });
