/** The server's hints only say what to fetch again, so a lost one is made good by any later fetch. */
import {
  HINT_TOPICS,
  LIVE_BEAT_SECONDS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  type HintTopic,
  type LiveMessage,
} from '@vendor-wallet/contract';
import ReconnectingSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { serverUrl } from '@/config';
import { letFetchesEnd, refreshTopics } from '@/shared/queries/client';
import { currentSessionToken, renewSessionToken } from './api/sessionToken';
import { useOnline } from './connectivity';

const POLL_EVERY_MS = 4000;
const DEAD_AFTER_MS = 1.5 * LIVE_BEAT_SECONDS * 1000;
const RECONNECTION = { minReconnectionDelay: 500, connectionTimeout: 15_000 };

const waitingTopics = new Set<HintTopic>();

/** Lets a fetch under way finish first. Restarted at every hint, a slow one would never end. */
async function catchUp(topic: HintTopic) {
  if (waitingTopics.has(topic)) return;
  waitingTopics.add(topic);
  await letFetchesEnd({ queryKey: [topic] });
  waitingTopics.delete(topic);
  await refreshTopics(topic);
}

const catchUpOnEverything = () => HINT_TOPICS.forEach(catchUp);

/** Listens for hints, and polls while it cannot. Returns the function that stops both. */
function listen() {
  const url = serverUrl.replace(/^http/, 'ws') + LIVE_PATH;
  const socket = new ReconnectingSocket(url, null, RECONNECTION);
  let isHearing = false;
  let token: string | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const polling = setInterval(() => isHearing || catchUpOnEverything(), POLL_EVERY_MS);

  // A link that fades out never closes, so only the missing beats give it away.
  function expectBeat() {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), DEAD_AFTER_MS);
  }

  socket.onopen = () => {
    token = currentSessionToken();
    socket.send(JSON.stringify({ token }));
    expectBeat();
  };

  socket.onmessage = ({ data }) => {
    const message: LiveMessage = JSON.parse(data);
    isHearing = true;
    expectBeat();
    if (message.type === 'ready') catchUpOnEverything();
    if (message.type === 'hint') message.topics.forEach(catchUp);
  };

  socket.onclose = ({ code }) => {
    isHearing = false;
    clearTimeout(silence);
    // If the renewal fails, the next connection is refused too and tries it again.
    if (code === LIVE_UNAUTHORIZED) renewSessionToken(token).catch(() => {});
  };

  return () => {
    clearInterval(polling);
    clearTimeout(silence);
    socket.close();
  };
}

/** Keeps a member's own data fresh. The end of an outage reconnects at once. */
export function useLiveUpdates() {
  const online = useOnline();
  useEffect(() => (online ? listen() : undefined), [online]);
}
