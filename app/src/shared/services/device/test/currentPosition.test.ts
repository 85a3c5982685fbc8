import Geolocation from '@react-native-community/geolocation';
import { AppState } from 'react-native';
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

test.each([
  ['allows only approximate location', CODES.POSITION_UNAVAILABLE],
  ['stands indoors', CODES.TIMEOUT],
])('someone who %s still gets a position for a pin', async (_, code) => {
  getCurrentPosition.mockImplementationOnce(refusal(code)).mockImplementationOnce(fix);
  expect(await currentPosition('exact')).toMatchObject({ status: 'found' });
  expect(getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});

test('a permission prompt that nobody answers times out', async () => {
  getCurrentPosition.mockImplementationOnce(() => {});
  const result = currentPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ status: 'timed_out' });
});

function appBecomes(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

test.each(['before', 'after'])(
  'a slow yes to iOS’s prompt, %s the time-out, still gives a position',
  async when => {
    getCurrentPosition.mockImplementationOnce((found, refused) => {
      appBecomes('inactive');
      if (when === 'before') appBecomes('active');
      refusal(CODES.TIMEOUT)(found, refused);
    });
    getCurrentPosition.mockImplementationOnce(fix);
    const result = currentPosition();
    if (when === 'after') {
      await jest.advanceTimersByTimeAsync(60_000);
      expect(getCurrentPosition).toHaveBeenCalledTimes(1);
      appBecomes('active');
    }
    expect(await result).toMatchObject({ status: 'found' });
  },
);
