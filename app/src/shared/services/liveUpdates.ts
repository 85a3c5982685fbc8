/** The server's hints only say what to fetch again, so a lost one is made good by any later fetch. */
import { HINT_TOPICS, type HintTopic } from '@vendor-wallet/contract';
import { dropRetries, letFetchesEnd, markStale, refreshTopics } from '@/shared/queries/client';
import { isInFront, whileOnlineIs } from './connectivity';
import { openLiveSocket } from './liveSocket';
import { canTellOutOfSight } from './outOfSight';
import { repeat } from './timers';

const POLL_EVERY_MS = 4000;
const POLL_OUT_OF_SIGHT_MS = 15_000;

export const pollDelayMs = () => (isInFront() ? POLL_EVERY_MS : POLL_OUT_OF_SIGHT_MS);

/** False while news of an order is better left to the mail. */
export const mayFetchOrders = async () => (await canTellOutOfSight()) || isInFront();

const waitingTopics = new Set<HintTopic>();

/** Lets a fetch under way finish first. Restarted at every hint, a slow one would never end. */
async function catchUp(topic: HintTopic) {
  const reads = { queryKey: [topic] };
  if (!isInFront()) {
    if (topic === 'orders' && !(await mayFetchOrders())) return markStale(reads);
    await dropRetries(reads);
  }
  if (waitingTopics.has(topic)) return;
  waitingTopics.add(topic);
  await letFetchesEnd(reads);
  waitingTopics.delete(topic);
  await refreshTopics(topic);
}

const catchUpOnEverything = () => HINT_TOPICS.forEach(catchUp);

/** Listens for hints, and polls while it cannot. Returns the function that stops both. */
function listen() {
  const socket = openLiveSocket(message => {
    if (message.type === 'ready') catchUpOnEverything();
    if (message.type === 'hint') message.topics.forEach(catchUp);
  });
  const stopPolling = repeat(pollDelayMs, () => socket.isHearing() || catchUpOnEverything());
  return () => {
    stopPolling();
    socket.close();
  };
}

/** Keeps a member's own data fresh, until its result is called. The end of an outage reconnects at once. */
export const startLiveUpdates = () => whileOnlineIs(true, listen);
