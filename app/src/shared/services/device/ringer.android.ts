import { RINGER_MODE, VolumeManager } from 'react-native-volume-manager';
import type * as Other from './ringer';

async function read(): Promise<Other.Volumes> {
  const [mode, levels] = await Promise.all([
    VolumeManager.getRingerMode(),
    VolumeManager.getVolume(),
  ]);
  const media = levels.volume > 0 ? 'on' : 'zero';
  if (mode === RINGER_MODE.silent) return { ringer: 'silent', media };
  if (mode === RINGER_MODE.vibrate) return { ringer: 'vibrate', media };
  // Notifications may have a volume of their own, which the library gives but does not declare.
  const isZero = 'notification' in levels && levels.notification === 0;
  return { ringer: isZero ? 'zero' : 'on', media };
}

const listeners = new Set<() => void>();
let stopListening: (() => void) | undefined;

function listen() {
  const tell = () => listeners.forEach(listener => listener());
  const mode = VolumeManager.addRingerListener(tell);
  const volume = VolumeManager.addVolumeListener(tell);
  return () => {
    VolumeManager.removeRingerListener(mode);
    volume.remove();
  };
}

export const ringer: typeof Other.ringer = {
  read,

  // The library stops telling anybody once one listener leaves, so all share one.
  onChange(listener) {
    if (listeners.size === 0) stopListening = listen();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopListening?.();
    };
  },
};
