import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';

type Refusal = 'denied' | 'timed_out' | 'unavailable';

type PositionResult = { status: 'found'; lat: number; lng: number } | { status: Refusal };

const FIX_TIMEOUT_MS = 12_000;
// The library's time-out never starts while a permission prompt goes unanswered.
const PROMPT_TIMEOUT_MS = 30_000;
const ROUGH_FIX_MAX_AGE_MS = 5 * 60_000;

/**
 * Where the device is, asking for permission if need be. `rough` is quick and suits a search;
 * `exact` waits for a fresh satellite fix and suits a merchant's pin.
 */
export async function currentPosition(
  accuracy: 'rough' | 'exact' = 'rough',
): Promise<PositionResult> {
  const result = await locate(accuracy === 'exact');
  // Android answers "unavailable" to an exact request when only approximate location is allowed.
  return accuracy === 'exact' && result.status === 'unavailable' ? locate(false) : result;
}

function locate(isExact: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({ status: 'timed_out' }), PROMPT_TIMEOUT_MS);
    const finish = (result: PositionResult) => {
      clearTimeout(timer);
      resolve(result);
    };
    Geolocation.getCurrentPosition(
      ({ coords }) => finish({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
      error => finish({ status: refusalOf(error) }),
      {
        enableHighAccuracy: isExact,
        timeout: FIX_TIMEOUT_MS,
        maximumAge: isExact ? 0 : ROUGH_FIX_MAX_AGE_MS,
      },
    );
  });
}

function refusalOf(error: GeolocationError): Refusal {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'denied';
    case error.TIMEOUT:
      return 'timed_out';
    default:
      return 'unavailable';
  }
}
