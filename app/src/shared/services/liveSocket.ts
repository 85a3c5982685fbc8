/** The socket that brings hints. Libraries that reconnect do so by timers that stop in a pocket. */
import {
  LIVE_BEAT_SECONDS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  type LiveMessage,
} from '@vendor-wallet/contract';
import { serverUrl } from '@/config';
import { currentSessionToken, renewSessionToken } from './api/sessionToken';
import { after, backOffMs } from './timers';

const CONNECT_WITHIN_MS = 15_000;
const DEAD_AFTER_MS = 1.5 * LIVE_BEAT_SECONDS * 1000;
const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 15_000;

/** Keeps one socket open and signed in, until it is closed. */
export function openLiveSocket(onMessage: (message: LiveMessage) => void) {
  let socket: WebSocket;
  let isHearing = false;
  let failures = 0;
  let cancelNextStep = () => {};

  function nextStep(delayMs: number, step: () => void) {
    cancelNextStep();
    cancelNextStep = after(delayMs, step);
  }

  function close() {
    cancelNextStep();
    isHearing = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    close();
    nextStep(backOffMs(failures++, FIRST_RETRY_MS, SLOWEST_RETRY_MS), connect);
  }

  function connect() {
    let token: string | undefined;
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    nextStep(CONNECT_WITHIN_MS, reconnect);

    socket.onopen = () => {
      token = currentSessionToken();
      socket.send(JSON.stringify({ token }));
    };

    socket.onmessage = ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      isHearing = true;
      // A socket that is greeted and dropped, over and over, must still back off.
      if (message.type !== 'ready') failures = 0;
      // A link that fades out never closes, so only the missing beats give it away.
      nextStep(DEAD_AFTER_MS, reconnect);
      onMessage(message);
    };

    // A close follows every error.
    socket.onerror = () => {};

    socket.onclose = ({ code }) => {
      reconnect();
      // If the renewal fails or is late, the next connection is refused too and tries it again.
      if (code === LIVE_UNAUTHORIZED) renewSessionToken(token).catch(() => {});
    };
  }

  connect();
  return { isHearing: () => isHearing, close };
}
