import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { currentPosition } from '@/shared/services/device/currentPosition';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(found => found({ coords: { latitude: 1, longitude: 2 } })),
}));
jest.mock('@/shared/services/device/locationPermission', () =>
  jest.requireActual('@/shared/services/device/locationPermission.android'),
);

const [configuration] = Geolocation.setRNConfiguration.mock.lastCall;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

/** An Android phone whose owner gives this answer about approximate location, and refuses precise. */
function promptAnswered(answer) {
  let standing = {};
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => standing[name] === 'granted');
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => {
    standing = { [ACCESS_COARSE_LOCATION]: answer, [ACCESS_FINE_LOCATION]: 'denied' };
    return standing;
  });
}

test('someone who chose “approximate” is asked once', async () => {
  const prompt = promptAnswered('granted');
  const results = await Promise.all([currentPosition(), currentPosition('fresh')]);
  results.push(await currentPosition('exact'));

  expect(results.map(({ status }) => status)).toEqual(['found', 'found', 'found']);
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(configuration).toEqual({ skipPermissionRequests: true });
});

test.each(['denied', 'never_ask_again'])('the answer %s is a refusal', async answer => {
  promptAnswered(answer);
  expect(await currentPosition()).toEqual({ status: 'denied' });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});
