import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import chime from '@/view/assets/sounds/new-order.wav';

export interface AlarmBell {
  /** One chime and one buzz. Rejects when the device will not play sound just now. */
  ring: (buzzMs: number) => Promise<void>;
  release: () => void;
}

export function createAlarmBell(): AlarmBell {
  const player = createAudioPlayer(chime);
  let isReleased = false;

  return {
    async ring(buzzMs) {
      Vibration.vibrate(buzzMs);
      // A merchant's phone is often on silent, or playing music.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      await player.seekTo(0);
      if (!isReleased) {
        player.play();
      }
    },

    release() {
      isReleased = true;
      Vibration.cancel();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
