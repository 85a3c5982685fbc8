import Geolocation from '@react-native-community/geolocation';
import { currentPosition } from '@/shared/services/device/currentPosition';

const { getCurrentPosition } = Geolocation;
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const fix = found => found({ coords: { latitude: 30.27, longitude: -97.74 } });
const refusal = code => (_found, refused) => refused({ code, ...CODES });

beforeEach(() => jest.useFakeTimers());

test('an exact position is fresh and of high accuracy', async () => {
  getCurrentPosition.mockImplementationOnce(fix);
  expect(await currentPosition('exact')).toEqual({ status: 'found', lat: 30.27, lng: -97.74 });
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
  });
});

test.each([
  [CODES.PERMISSION_DENIED, 'denied'],
  [CODES.POSITION_UNAVAILABLE, 'unavailable'],
  [CODES.TIMEOUT, 'timed_out'],
])('error %i is %s', async (code, status) => {
  getCurrentPosition.mockImplementationOnce(refusal(code));
  expect(await currentPosition()).toEqual({ status });
});

test('someone who allows only approximate location still gets a position', async () => {
  getCurrentPosition
    .mockImplementationOnce(refusal(CODES.POSITION_UNAVAILABLE))
    .mockImplementationOnce(fix);
  expect(await currentPosition('exact')).toMatchObject({ status: 'found' });
  expect(getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});

test('a permission prompt that nobody answers times out', async () => {
  getCurrentPosition.mockImplementationOnce(() => {});
  const result = currentPosition();
  jest.runAllTimers();
  expect(await result).toEqual({ status: 'timed_out' });
});
