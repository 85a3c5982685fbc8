/** "Online" means that our server answers. The query library's online manager holds that fact. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { routes, SERVER_TIME_HEADER } from '@vendor-wallet/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { http } from './api/http';
import { backOffMs, repeat } from './timers';

const PROBE_EVERY_MS = 2000;
const SLOWEST_PROBE_MS = 15_000;

// Left alone, the library polls a third party's server to judge the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = () => onlineManager.isOnline();
export const onOnlineChange = (listener: () => void) => onlineManager.subscribe(listener);
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

/** False while another app, or another of the browser's tabs, is in front. */
export const isInFront = () => focusManager.isFocused();
export const onFrontChange = (listener: () => void) => focusManager.subscribe(listener);
export const useIsInFront = () => useSyncExternalStore(onFrontChange, isInFront);

export const reportUnreachable = () => onlineManager.setOnline(false);

/** Any answer of its own counts, also the one that says that its database is away. */
export const serverAnswers = (signal?: AbortSignal) =>
  http.get(routes.getHealth.path, { signal, validateStatus: null }).then(
    ({ headers }) => SERVER_TIME_HEADER in headers,
    () => false,
  );

/** Runs `start` whenever being online becomes as `wanted`, and what it returns when that ends. */
export function whileOnlineIs(wanted: boolean, start: () => () => void) {
  let stop: (() => void) | undefined;
  function follow() {
    stop?.();
    stop = isOnline() === wanted ? start() : undefined;
  }
  const unsubscribe = onOnlineChange(follow);
  follow();
  return () => {
    unsubscribe();
    stop?.();
  };
}

/** Out of sight it asks less and less often, to spare the battery. */
function probeUntilAnswered() {
  const outage = new AbortController();
  async function probe() {
    const answered = await serverAnswers(outage.signal);
    if (answered && !outage.signal.aborted) onlineManager.setOnline(true);
  }
  const startProbing = () =>
    repeat(
      failures => backOffMs(isInFront() ? 0 : failures, PROBE_EVERY_MS, SLOWEST_PROBE_MS),
      probe,
    );
  let stopProbing = startProbing();
  const unsubscribe = onFrontChange(() => {
    stopProbing();
    stopProbing = startProbing();
  });
  return () => {
    unsubscribe();
    stopProbing();
    outage.abort();
  };
}

function startWatching() {
  focusManager.setFocused(AppState.currentState !== 'background');
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportUnreachable();
  });
  const stopProbing = whileOnlineIs(false, probeUntilAnswered);
  return () => {
    appState.remove();
    stopNetInfo();
    stopProbing();
  };
}

let watchers = 0;
let stopWatching: () => void;

/**
 * Notices a lost network and a return to the foreground, and probes until the server is back. It
 * goes on until every caller has called the function that it was given.
 */
export function watchConnectivity() {
  if (watchers++ === 0) stopWatching = startWatching();
  return () => {
    if (--watchers === 0) stopWatching();
  };
}

export const useConnectivityWatch = () => useEffect(watchConnectivity, []);
