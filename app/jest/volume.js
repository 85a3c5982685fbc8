/** The native side of react-native-volume-manager, which only Android links. Its ringer is on. */
/* global jest */
const { NativeModules, Platform } = require('react-native');

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

if (Platform.OS === 'android') {
  NativeModules.VolumeManager = {
    ...emitter(),
    getRingerMode: jest.fn(async () => 2),
    getVolume: jest.fn(async () => ({ volume: 0.5, notification: 0.5 })),
  };
  NativeModules.VolumeManagerSilentListener = {
    ...emitter(),
    registerObserver: jest.fn(),
    unregisterObserver: jest.fn(),
  };
}
