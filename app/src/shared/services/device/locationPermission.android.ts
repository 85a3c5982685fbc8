import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

const { ACCESS_COARSE_LOCATION: APPROXIMATE, ACCESS_FINE_LOCATION: PRECISE } =
  PermissionsAndroid.PERMISSIONS;

// At every call, the library would ask someone who chose "approximate" for precise location.
Geolocation.setRNConfiguration({ skipPermissionRequests: true });

async function ask() {
  if (await PermissionsAndroid.check(APPROXIMATE)) return true;
  const answers = await PermissionsAndroid.requestMultiple([APPROXIMATE, PRECISE]);
  return answers[APPROXIMATE] === PermissionsAndroid.RESULTS.GRANTED;
}

let asking: Promise<boolean> | undefined;

/** Prompts if need be. Callers share one prompt, since Android refuses a second while one shows. */
export const mayLocate = (): Promise<boolean> =>
  (asking ??= ask().finally(() => (asking = undefined)));
