import { AppRegistry, InteractionManager, TextInput } from 'react-native';
import App from '../src/App';

// The bottom sheet's text input calls this on blur; react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// With no deadline, a list draws its next rows only when the browser is idle, which may be never.
InteractionManager.setDeadline(8);

AppRegistry.registerComponent('VendorWallet', () => App);
AppRegistry.runApplication('VendorWallet', { rootTag: document.getElementById('root') });
