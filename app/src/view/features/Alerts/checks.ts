/** What would keep a merchant from hearing of an order, most serious first. */
import type { AlertFacts } from '@/shared/queries/alertSetup';
import type { AlertSetup, SettingsPage } from '@/shared/services/device/alertSetup';

export type Remedy = 'switchOn' | 'ask' | SettingsPage;

export interface Check {
  /** `stops` the ring, `limits` it or other news a little, or is `advice` on what cannot be read. */
  state: 'fine' | 'stops' | 'limits' | 'advice';
  title: string;
  detail?: string;
  remedy?: Remedy;
}

const NOT_IN_POCKET = 'It can’t ring with the screen off.';

const check =
  (state: Check['state']) =>
  (title: string, detail?: string, remedy?: Remedy): Check => ({ state, title, detail, remedy });
const fine = check('fine');
const stops = check('stops');
const limits = check('limits');
const advice = check('advice');

function switchCheck({ platform, isSwitchedOn }: AlertFacts) {
  if (isSwitchedOn) return fine('Notifications are on');
  const title = 'Notifications are off';
  return platform === 'android'
    ? stops(title, 'No ring with the screen off, and no emails.', 'switchOn')
    : limits(title, 'Orders that you miss aren’t emailed.', 'switchOn');
}

function permissionCheck({ platform, permission }: AlertFacts) {
  const device = platform === 'browser' ? 'browser' : 'phone';
  const fault = (title: string, remedy: Remedy) =>
    platform === 'android'
      ? stops(title, NOT_IN_POCKET, remedy)
      : limits(title, 'Orders ring, but show no banner.', remedy);
  switch (permission) {
    case 'granted':
      return fine(`This ${device} allows notifications`);
    case 'unasked':
      return fault('Notifications not allowed', 'ask');
    case 'refused':
      return platform === 'browser'
        ? limits('This browser blocks notifications', 'Allow them in this site’s settings.')
        : fault('Notifications are blocked', 'notifications');
    case 'unsupported':
      return advice('No notifications in this browser', 'Orders ring, but show no banner.');
    default:
      return advice('Allow notifications', 'We can’t tell whether they are.', 'notifications');
  }
}

/** A check for each value of a reading, and advice for when it could not be read. */
type ByReading<Name extends keyof AlertSetup> = Record<
  (AlertSetup[Name] & string) | 'unread',
  Check
>;

const CHANNEL: ByReading<'channel'> = {
  on: fine('“New orders” has its sound'),
  muted: stops('“New orders” is muted', NOT_IN_POCKET, 'channel'),
  blocked: stops('“New orders” is blocked', NOT_IN_POCKET, 'channel'),
  unread: advice('Let “New orders” sound', 'We can’t tell whether it does.', 'channel'),
};

const RINGER: ByReading<'ringer'> = {
  on: fine('The ringer is on'),
  vibrate: stops('Phone is on vibrate', NOT_IN_POCKET, 'sound'),
  silent: stops(
    'Phone is silenced',
    'Silent mode and Do Not Disturb mute it with the screen off.',
    'sound',
  ),
  zero: stops('Alert volume is off', NOT_IN_POCKET, 'sound'),
  unread: advice('Keep the ringer on', 'We can’t tell whether it is.', 'sound'),
};

const MEDIA: ByReading<'media'> = {
  on: fine('Media volume is on'),
  zero: stops('Media volume is off', 'It can’t ring while this app is on screen.', 'sound'),
  unread: advice('Keep the volume up', 'We can’t check it. Set it while the ring plays.'),
};

const BATTERY: ByReading<'battery'> = {
  free: fine('No battery saving for this app'),
  saving: limits(
    'Battery saving is on',
    'It may stop the ring. Turn it off for this app.',
    'battery',
  ),
  unread: advice(
    'Turn battery saving off for this app',
    'We can’t tell whether it’s on.',
    'battery',
  ),
};

/** Battery saving is every app's default, and spares a service unless the phone's maker adds to it. */
function batteryCheck({ battery, hasPowerManager }: AlertFacts): Check {
  const found = BATTERY[battery ?? 'unread'];
  return battery === 'saving' && hasPowerManager ? { ...found, state: 'stops' } : found;
}

const UNTRIED = advice('Allow sound', 'Play the ring to check it.');

const AUTOPLAY: ByReading<'autoplay'> = {
  allowed: fine('This browser allows sound'),
  refused: stops('Sound is blocked', 'Allow it in this site’s settings, then play the ring.'),
  untouched: UNTRIED,
  untried: UNTRIED,
  unread: UNTRIED,
};

const DO_NOT_DISTURB = advice('Keep Do Not Disturb off', 'We can’t always tell when it’s on.');
const POWER_MANAGER = advice(
  'Let this app run in the background',
  'This phone’s maker may close it. We can’t check that.',
  'powerManager',
);

export function checksOf(facts: AlertFacts): Check[] {
  const notifications = [switchCheck(facts), permissionCheck(facts)];
  const media = MEDIA[facts.media ?? 'unread'];
  switch (facts.platform) {
    case 'ios':
      return [...notifications, media];
    case 'browser':
      return [...notifications, AUTOPLAY[facts.autoplay ?? 'unread'], media];
    case 'android':
      return [
        ...notifications,
        CHANNEL[facts.channel ?? 'unread'],
        RINGER[facts.ringer ?? 'unread'],
        media,
        batteryCheck(facts),
        facts.hasPowerManager ? POWER_MANAGER : [],
        facts.ringer === 'silent' ? [] : DO_NOT_DISTURB,
      ].flat();
  }
}

/** The first thing that is known to stand in the ring's way. */
export const obstacleOf = (facts: AlertFacts) =>
  checksOf(facts).find(({ state }) => state === 'stops');
