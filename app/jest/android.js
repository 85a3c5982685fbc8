/**
 * Android 12 as the app meets it, following the sources of React Native and of the notification
 * library. Out of sight no service may start, and no JavaScript timer fires, as on the strictest
 * makers' phones. Import it before the app.
 */
/* global afterAll */
import { setImmediate as nextTask } from 'node:timers/promises';
import { AppState } from 'react-native';
import BackgroundTimer from 'react-native-background-timer-android';
import notifyKit, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';

const PULSE_MS = 20;

const real = { setTimeout, setInterval, clearTimeout, now: Date.now };
const frozenTimers = new Map();
const appStateListeners = new Set();
const channels = new Map();
const shade = new Map();
const pulses = new Set();
const handlers = {};
let skippedMs = 0;
let lastTapped = null;
let isPermitted = true;
let blockedChannelId;
let service;
let isOver = false;

// A timer that fired once Jest had torn the modules down would crash the worker.
afterAll(() => void (isOver = true));

const isInFront = () => !isOver && AppState.currentState === 'active';

const freezable =
  start =>
  (action, delayMs, ...args) => {
    const run = () => action(...args);
    const timer = start(() => (isInFront() ? run() : frozenTimers.set(timer, run)), delayMs);
    return timer;
  };
global.setTimeout = freezable(real.setTimeout);
global.setInterval = freezable(real.setInterval);
global.clearTimeout = global.clearInterval = timer => {
  frozenTimers.delete(timer);
  real.clearTimeout(timer);
};
Date.now = global.performance.now = () => real.now() + skippedMs;

AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((name, listener) => {
  if (name === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

BackgroundTimer.setInterval.mockImplementation(action => {
  const pulse = real.setInterval(action, PULSE_MS);
  pulses.add(pulse);
  return pulse;
});
BackgroundTimer.clearInterval.mockImplementation(async pulse => {
  pulses.delete(pulse);
  real.clearTimeout(pulse);
});

const settings = () => ({
  authorizationStatus: AuthorizationStatus[isPermitted ? 'AUTHORIZED' : 'DENIED'],
});

function display(request) {
  const notification = validateNotification(request);
  const channel = channels.get(notification.android.channelId);
  if (channel.id === blockedChannelId) return;
  if (!notification.android.asForegroundService) {
    shade.set(notification.id, { ...notification, channel });
    android.posted.push(notification.title);
    return;
  }
  if (!service && !isInFront()) throw new Error('ForegroundServiceStartNotAllowedException');
  if (!service) real.setTimeout(() => handlers.service(notification), 0);
  service = { ...notification, channel };
}

const LIBRARY = {
  getNotificationSettings: async () => settings(),
  requestPermission: async () => settings(),
  createChannel: async channel => channels.set(channel.id, validateChannel(channel)) && channel.id,
  getChannel: async id => (id === blockedChannelId ? { id, blocked: true } : null),
  displayNotification: async request => display(request),
  cancelDisplayedNotification: async id => void shade.delete(id),
  cancelDisplayedNotifications: async () => shade.clear(),
  stopForegroundService: async () => void (service = undefined),
  getInitialNotification: async () => lastTapped && { notification: lastTapped },
  registerForegroundService: task => void (handlers.service = task),
  onForegroundEvent: handler => void (handlers.front = handler),
  onBackgroundEvent: handler => void (handlers.back = handler),
};
Object.entries(LIBRARY).forEach(([name, act]) => notifyKit[name].mockImplementation(act));

function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach(listener => listener(state));
}

export const android = {
  /** The title of every notification but the service's, oldest first. */
  posted: [],
  notifications: () => [...shade.values()],
  ring: () => android.notifications().find(shown => shown.android.loopSound),
  service: () => service,
  holdsWakeLock: () => pulses.size > 0,

  permitNotifications: permitted => void (isPermitted = permitted),
  blockChannel: id => void (blockedChannelId = id),
  pocket: () => setAppState('background'),

  async permitInSettings() {
    android.pocket();
    await nextTask();
    isPermitted = true;
    android.takeOut();
  },

  /** As when its reason went while it started, or in a new process that has no screens. */
  startServiceUnasked() {
    service = { id: 'listening' };
    handlers.service(service);
  },

  takeOut() {
    setAppState('active');
    for (const [timer, run] of frozenTimers) {
      frozenTimers.delete(timer);
      run();
    }
  },

  /** Moves the phone's clocks on, which fires no JavaScript timer. */
  skip: ms => void (skippedMs += ms),

  /** A tap that starts the process is not `heard`: the app must ask for it. */
  tap(notification, { heard = true } = {}) {
    lastTapped = notification;
    shade.delete(notification.id);
    const handler = isInFront() ? handlers.front : handlers.back;
    if (heard) handler({ type: EventType.PRESS, detail: { notification } });
    android.takeOut();
  },
};
