import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { mayLocate } from './locationPermission';

type Refusal = 'denied' | 'timed_out' | 'unavailable';

export interface Fix {
  lat: number;
  lng: number;
  /** The device may be this far from the point. */
  accuracyMeters: number;
}

export type PositionResult = ({ status: 'found' } & Fix) | { status: Refusal };

const FIX_TIMEOUT_MS = 12_000;
// A browser's time-out never starts while its permission prompt goes unanswered.
const PROMPT_TIMEOUT_MS = 30_000;

const KINDS = {
  rough: { enableHighAccuracy: false, maximumAge: 5 * 60_000 },
  fresh: { enableHighAccuracy: false, maximumAge: 0 },
  exact: { enableHighAccuracy: true, maximumAge: 0 },
};
type Kind = keyof typeof KINDS;

/**
 * Where the device is, asking for permission if need be. `rough` is quick and suits a search;
 * `fresh` is never from before a drive; `exact` waits for satellites and suits a merchant's pin.
 */
export async function currentPosition(kind: Kind = 'rough'): Promise<PositionResult> {
  if (!(await mayLocate())) return { status: 'denied' };
  const result = await locateAfterPrompt(kind);
  // On Android an exact position is satellites alone. It times out indoors, and is unavailable to
  // someone who allows only approximate location.
  const isOutOfReach = result.status === 'timed_out' || result.status === 'unavailable';
  return kind === 'exact' && isOutOfReach ? locate('fresh') : result;
}

/** iOS runs the time-out while its permission prompt covers the app, so that try does not count. */
async function locateAfterPrompt(kind: Kind) {
  let wasCovered = false;
  let onUncovered = () => {};
  const watch = AppState.addEventListener('change', state => {
    if (state === 'active') onUncovered();
    else wasCovered = true;
  });
  try {
    const result = await locate(kind);
    if (result.status !== 'timed_out' || !wasCovered) return result;
    if (AppState.currentState !== 'active') await new Promise<void>(go => (onUncovered = go));
    return await locate(kind);
  } finally {
    watch.remove();
  }
}

function locate(kind: Kind): Promise<PositionResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({ status: 'timed_out' }), PROMPT_TIMEOUT_MS);
    const finish = (result: PositionResult) => {
      clearTimeout(timer);
      resolve(result);
    };
    Geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters } }) =>
        finish({ status: 'found', lat, lng, accuracyMeters }),
      error => finish({ status: refusalOf(error) }),
      { ...KINDS[kind], timeout: FIX_TIMEOUT_MS },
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
