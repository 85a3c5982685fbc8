/** Keeps the page at the release, and in the mode, that the server has now. */
import { onlineManager } from '@tanstack/react-query';
import { routes, SERVER_MODE_HEADER, WORKER_PATH } from '@vendor-wallet/contract';
import { OWN_MERCHANT, queryClient } from '../src/shared/queries/client';
import { http } from '../src/shared/services/api/http';
import { serverAnswers } from '../src/shared/services/connectivity';
import { factOf, pageMode, pageRelease } from '../src/shared/services/device/pageFacts.web';
import { wouldInterrupt } from './interruption';

const LOOK_EVERY_MS = 15 * 60_000;
const TRY_EVERY_MS = 2000;

/** Missing on a page that is not served securely. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

export const isFromWorker = () => !!workers?.controller;

/** Reloads from the server and not from the worker, as soon as the server answers. */
export async function reloadFromServer() {
  while (!(await serverAnswers())) await new Promise(wake => setTimeout(wake, TRY_EVERY_MS));
  await (await workers?.getRegistration())?.unregister();
  window.location.reload();
}

/** No answer from the other mode reaches the app, where it could be saved or end a sign-in. */
export function refuseOtherMode(onChanged: () => void) {
  let hasChanged = false;
  http.interceptors.response.use(response => {
    const mode = response.headers[SERVER_MODE_HEADER];
    const isFromProbe = response.config.url === routes.getHealth.path;
    if (!pageMode || !mode || mode === pageMode || isFromProbe) return response;
    if (!hasChanged) onChanged();
    hasChanged = true;
    return new Promise(() => {});
  });
}

let waiting: ReturnType<typeof setInterval> | undefined;

function reloadWhenItSuits() {
  const sinceMs = Date.now();
  waiting ??= setInterval(() => {
    if (wouldInterrupt(Date.now() - sinceMs)) return;
    clearInterval(waiting);
    window.location.reload();
  }, TRY_EVERY_MS);
}

/** Asks for the page that a reload would bring, which is the worker's if there is one. */
async function compareReleases() {
  const page = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html');
  const release = factOf(page, 'release');
  if (release && release !== pageRelease) reloadWhenItSuits();
}

async function lookForRelease() {
  // A browser that refuses workers still gets each release, from the server.
  await workers
    ?.register(WORKER_PATH)
    .then(registration => registration.update())
    .catch(() => {});
  await compareReleases();
}

export function followReleases() {
  if (!pageRelease) return;
  // Without a signal, the next look will do.
  const look = () => void lookForRelease().catch(() => {});
  workers?.addEventListener('controllerchange', () => compareReleases().catch(() => {}));
  // By then the app's files are in the browser's cache, and the worker takes them from there.
  window.addEventListener('load', () => document.fonts.ready.then(look));
  document.addEventListener('visibilitychange', () => document.hidden || look());
  onlineManager.subscribe(isOnline => isOnline && look());
  setInterval(look, LOOK_EVERY_MS);

  // The next release takes this one's scanner off the server, so a stall loads it ahead of need.
  const stop = queryClient.getQueryCache().subscribe(event => {
    const isAnswer = event.type === 'updated' && event.action.type === 'success';
    if (!isAnswer || event.query.queryKey[0] !== OWN_MERCHANT) return;
    stop();
    import('jsqr').catch(() => {});
  });
}
