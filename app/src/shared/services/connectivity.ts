/** "Online" means that our server answers. The query library's online manager holds that fact. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { routes, SERVER_TIME_HEADER } from '@vendor-wallet/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { http } from './api/http';

const PROBE_EVERY_MS = 2000;

// Left alone, the library polls a third party's server to judge the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribe = (notify: () => void) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

const subscribeToFocus = (notify: () => void) => focusManager.subscribe(notify);

/** False while another app, or another of the browser's tabs, is in front. */
export const useIsInFront = () =>
  useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

export const reportUnreachable = () => onlineManager.setOnline(false);

/** Any answer of its own counts, also the one that says that its database is away. */
export const serverAnswers = (signal?: AbortSignal) =>
  http.get(routes.getHealth.path, { signal, validateStatus: null }).then(
    ({ headers }) => SERVER_TIME_HEADER in headers,
    () => false,
  );

async function probeServer(signal: AbortSignal) {
  const answered = await serverAnswers(signal);
  if (!signal.aborted) onlineManager.setOnline(answered);
}

/** Notices a lost network and a return to the foreground, and probes until the server is back. */
export function useConnectivityWatch() {
  const online = useOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) reportUnreachable();
      }),
    [],
  );

  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);

  useEffect(() => {
    if (online) return;
    const outage = new AbortController();
    const timer = setInterval(() => probeServer(outage.signal), PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      outage.abort();
    };
  }, [online]);
}
