import chime from '@/view/assets/sounds/new-order.wav';
import type { AlarmBell } from './alarmBell';

/** expo-audio's browser player leaves a refusal to play as an unhandled rejection. */
export function createAlarmBell(): AlarmBell {
  const audio = new Audio(String(chime));

  return {
    async ring(buzzMs) {
      audio.currentTime = 0;
      // A browser refuses both until the user has touched the page.
      await audio.play();
      navigator.vibrate?.(buzzMs);
    },

    release: () => audio.pause(),
  };
}
