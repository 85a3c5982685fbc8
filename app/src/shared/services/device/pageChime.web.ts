import chime from '@/view/assets/sounds/new-order.wav';
import type { AlertSetup } from './alertSetup';

type Autoplay = NonNullable<AlertSetup['autoplay']>;

// Safari allows sound to one element at a time. A test on another would prove nothing of the alarm.
const audio = Object.assign(new Audio(), { preload: 'none', src: String(chime) });

const listeners = new Set<() => void>();
let autoplay: Autoplay = 'untouched';

function learn(news: Autoplay) {
  if (news === autoplay) return;
  autoplay = news;
  listeners.forEach(listener => listener());
}

function allowSound() {
  if (autoplay !== 'untouched') return;
  // Safari lets an element play later if it was loaded during a tap.
  if (audio.paused) audio.load();
  learn('untried');
}

document.addEventListener('click', allowSound, { capture: true, once: true });

/** The page's one player. expo-audio's leaves a refusal to play as an unhandled rejection. */
export const pageChime = {
  /** Rejects when the browser will not play it. */
  async play() {
    audio.currentTime = 0;
    try {
      await audio.play();
      learn('allowed');
    } catch (error) {
      const isRefusal = error instanceof DOMException && error.name === 'NotAllowedError';
      if (isRefusal && autoplay !== 'untouched') learn('refused');
      throw error;
    }
  },

  pause: () => audio.pause(),

  autoplay: () => autoplay,

  onChange(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
