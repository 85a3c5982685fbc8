/**
 * Stand-ins for native code, from the library itself where it ships one. The phone that they make
 * is online, has no camera and refuses its position. A test changes what it needs.
 */
/* global jest */
const { timeoutManager } = require('@tanstack/react-query');

global.WebSocket = require('ws');

// Node shares idle connections between test files. While Jest compiles, it cannot notice that the
// server has closed one, and would send the next request down it.
const pooledFetch = global.fetch;
global.fetch = (...args) => {
  const request = new global.Request(...args);
  request.headers.set('connection', 'close');
  return pooledFetch(request);
};

const LIBRARY_NOISE = /scrollable node handle/;
const { warn } = console;
console.warn = (...words) => LIBRARY_NOISE.test(words[0]) || warn(...words);

// Cached answers are dropped after a week, and Jest would wait that long to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// On Android the picker looks its dialogs up as it loads.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

jest.mock('react-native-background-timer-android', () => ({
  setInterval: jest.fn(),
  clearInterval: jest.fn(),
}));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service, storage }) => {
      entries.set(service, { username, password, service, storage });
      return { service, storage };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => entries.delete(service)),
  };
});

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((_found, refused) => refused({ code: 1, PERMISSION_DENIED: 1 })),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
  Camera: 'Camera',
  useObjectOutput: options => options,
  getDefaultCameraDevice: jest.fn(async () => undefined),
  VisionCamera: { cameraPermissionStatus: 'authorized', requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
