/** A foreground service. It outlives the app's screens, and is not restarted if its process dies. */
import BackgroundTimer from 'react-native-background-timer-android';
import notifyKit, {
  AndroidDefaults,
  AndroidImportance,
  type AndroidChannel,
} from 'react-native-notify-kit';
import { canTellOutOfSight } from '@/shared/services/outOfSight';
import { runOverdueTimers } from '@/shared/services/timers';
import { displayNotice, inTurn } from './displayNotice';
import type { ListeningService } from './listeningService';

const PULSE_MS = 1000;

const CHANNEL = {
  id: 'listening',
  name: 'Listening for orders',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
} satisfies AndroidChannel;

let isWanted = false;

/** Ends each task that Android has started. Nothing else shows that the service really runs. */
const taskEndings = new Set<() => void>();

async function endTasks() {
  // Asked to stop a service that does not run, the library starts it, and may crash in doing so.
  if (isWanted || taskEndings.size === 0) return;
  await notifyKit.stopForegroundService().catch(() => {});
  taskEndings.forEach(end => end());
  taskEndings.clear();
}

function stop() {
  isWanted = false;
  return inTurn(endTasks);
}

notifyKit.registerForegroundService(async () => {
  // This clock also holds a wake lock, without which a sleeping phone would miss a dead link.
  const pulse = BackgroundTimer.setInterval(runOverdueTimers, PULSE_MS);
  const ended = new Promise<void>(end => taskEndings.add(end));
  // Its reason may have gone while it started.
  inTurn(endTasks);
  await ended;
  await BackgroundTimer.clearInterval(pulse);
});

export const listeningService: ListeningService = {
  /** From Android 12 on, a start from the background is refused unless the app is exempt. */
  async show(notice) {
    isWanted = true;
    // Nothing that it heard could be told.
    if (!(await inTurn(canTellOutOfSight))) return stop();
    if (!isWanted) return;
    await displayNotice({ ...notice, id: 'listening' }, CHANNEL, {
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Android 7 has no channels, and by default would sound.
      importance: CHANNEL.importance,
      defaults: [AndroidDefaults.LIGHTS],
    });
  },

  stop,
  isRunning: () => taskEndings.size > 0,
};
