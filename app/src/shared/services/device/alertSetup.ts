import { Linking, Platform } from 'react-native';
import notifyKit, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import { isAllowed } from './displayNotice';
import { NEWS_CHANNEL } from './notifications';
import { pocketRing } from './pocketRing';
import { ringer, type Volumes } from './ringer';

type ChannelState = 'on' | 'muted' | 'blocked';

/** What on this device bears on an alert. Whatever could not be read is left out. */
export interface AlertSetup extends Volumes {
  platform: 'android' | 'ios' | 'browser';
  permission?: 'granted' | 'unasked' | 'refused' | 'unsupported';
  /** Android's own switch and sound for the ring. */
  channel?: ChannelState;
  /** The same for all other news of an order. */
  newsChannel?: ChannelState;
  battery?: 'free' | 'saving';
  /** The phone's maker is known for a power manager of its own, which no app can read. */
  hasPowerManager?: boolean;
  /** A browser plays nothing before a tap, and some refuse even then. */
  autoplay?: 'untouched' | 'untried' | 'allowed' | 'refused';
}

export type SettingsPage = 'notifications' | 'channel' | 'sound' | 'battery' | 'powerManager';

const isAndroid = Platform.OS === 'android';
const platform: AlertSetup['platform'] = isAndroid ? 'android' : 'ios';

async function readPermission(): Promise<Partial<AlertSetup>> {
  const settings = await notifyKit.getNotificationSettings();
  if (isAllowed(settings)) return { permission: 'granted' };
  const isUnasked = settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return { permission: isUnasked ? 'unasked' : 'refused' };
}

async function stateOfChannel(id: string): Promise<ChannelState> {
  const channel = await notifyKit.getChannel(id);
  // Its first notification makes it, with its sound. Android 7 has none.
  if (!channel) return 'on';
  const { blocked, soundURI, importance = AndroidImportance.DEFAULT } = channel;
  if (blocked) return 'blocked';
  return soundURI && importance >= AndroidImportance.DEFAULT ? 'on' : 'muted';
}

const readChannel = async () => ({ channel: await stateOfChannel(pocketRing.channelId) });
const readNewsChannel = async () => ({ newsChannel: await stateOfChannel(NEWS_CHANNEL.id) });

async function readBattery(): Promise<Partial<AlertSetup>> {
  return { battery: (await notifyKit.isBatteryOptimizationEnabled()) ? 'saving' : 'free' };
}

async function readPowerManager(): Promise<Partial<AlertSetup>> {
  return { hasPowerManager: !!(await notifyKit.getPowerManagerInfo()).activity };
}

const READINGS = isAndroid
  ? [readPermission, readChannel, readNewsChannel, ringer.read, readBattery, readPowerManager]
  : [readPermission];

const PAGES: Record<SettingsPage, () => Promise<void>> = {
  notifications: () => (isAndroid ? notifyKit.openNotificationSettings() : Linking.openSettings()),
  channel: () => notifyKit.openNotificationSettings(pocketRing.channelId),
  sound: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
  battery: () => notifyKit.openBatteryOptimizationSettings(),
  powerManager: () => notifyKit.openPowerManagerSettings(),
};

export const alertSetup = {
  platform: platform as AlertSetup['platform'],

  /** Never prompts, and never rejects. */
  async read(): Promise<AlertSetup> {
    const parts = await Promise.all(READINGS.map(reading => reading().catch(() => ({}))));
    return Object.assign({ platform }, ...parts);
  },

  /** Tells of changes that are made without leaving the app. Returns its undoing. */
  onChange: ringer.onChange,

  /** Opens a page of the system's settings, or the app's own page there if the phone lacks it. */
  open: (page: SettingsPage): Promise<void> =>
    PAGES[page]()
      .catch(() => Linking.openSettings())
      .catch(() => {}),
};
