// First, because libraries look for these globals as they load.
import './src/shared/services/device/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';

AppRegistry.registerComponent(name, () => App);
