import { Platform } from 'react-native';

// The bundler writes the value in. It refuses a release bundle without an https address.
declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

// Android's emulator reaches its host's loopback at 10.0.2.2; the iOS simulator shares it.
const developmentUrl = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://127.0.0.1:3000';

/** The server's address, with no trailing slash. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || developmentUrl).replace(/\/+$/, '');
