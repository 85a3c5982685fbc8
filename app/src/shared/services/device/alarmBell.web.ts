import type { AlarmBell } from './alarmBell';
import { pageChime } from './pageChime.web';

let rangLast: AlarmBell | undefined;

export function createAlarmBell(): AlarmBell {
  const bell: AlarmBell = {
    async ring(buzzMs) {
      rangLast = bell;
      // A browser refuses both until the user has touched the page.
      await pageChime.play();
      navigator.vibrate?.(buzzMs);
    },

    release() {
      // Bells share the player, and the end of a test must not cut an order's chime short.
      if (rangLast === bell) pageChime.pause();
    },
  };
  return bell;
}
