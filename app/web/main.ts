import { AppRegistry, TextInput } from 'react-native';
import App from '../src/App';

// The bottom sheet's text input calls this on blur; react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

AppRegistry.registerComponent('VendorWallet', () => App);
AppRegistry.runApplication('VendorWallet', { rootTag: document.getElementById('root') });
