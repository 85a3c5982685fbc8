import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import {
  routes,
  type KeyedPath,
  type Page,
  type Route,
  type RouteOutput,
} from '@vendor-wallet/contract';
import { useEffect, useEffectEvent } from 'react';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { api, callRoute, isRefusal, mayHaveTakenEffect, type BodyOf } from '@/shared/services/api';
import { CannotStore } from '@/shared/services/cannotStore';
import { attempts, type Attempt } from '@/shared/services/storage/attempts';
import { queryClient } from './client';
import { useSend } from './useSend';

const ASK_EVERY_MS = 3000;
const SAY_UNSENT_FOR_MS = 10 * 60_000;
const NOT_SAVED = 'This device couldn’t save your request, so nothing was sent. Try again.';

type KeyedRoute = Route & { path: KeyedPath; body: z.ZodType };

type ItemOf<List extends Route> = RouteOutput<List> extends Page<infer Item> ? Item : never;

interface Options<Send extends Route, List extends Route, About> {
  route: Send;
  /** The list route that finds a record by its key. */
  lookUp: List;
  /** The request took effect. It may be one from before a restart, or from another screen. */
  onDone: (result: RouteOutput<Send> | ItemOf<List>, about?: About) => void;
}

interface Extras<About> {
  params?: Record<string, string>;
  /** Stored with the key, and given back with the outcome, also after a restart. */
  about?: About;
}

type Request<Send extends Route, About> = Extras<About> & { body: BodyOf<Send> };

type Progress = Pick<Attempt, 'about'> &
  ({ phase: 'idle' | 'sending' | 'unsent' } | { phase: 'checking'; key: string });

/** How far a route's latest request is. Every screen that can send one shares it. */
const progressOf = (route: Route) =>
  queryOptions({
    queryKey: ['attempt', route.path],
    async queryFn(): Promise<Progress> {
      const stored = await attempts.read(route);
      return stored
        ? { phase: 'checking', key: stored.key, about: stored.about }
        : { phase: 'idle' };
    },
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
    meta: { saved: false },
  });

const setProgress = (route: Route, progress: Progress) =>
  queryClient.setQueryData(progressOf(route).queryKey, progress);

const isUnderWay = (progress?: Progress) =>
  progress?.phase === 'sending' || progress?.phase === 'checking';

const isRouteUnderWay = (route: Route) =>
  isUnderWay(queryClient.getQueryData(progressOf(route).queryKey));

/** Whether any request that moves money is on its way or in doubt. */
export const isAnyUnderWay = () =>
  queryClient
    .getQueriesData<Progress>({ queryKey: ['attempt'] })
    .some(([, progress]) => isUnderWay(progress));

/** A key that another tab has stored is checked here too, since that tab may close at any moment. */
async function joinWaitingKey(route: Route) {
  const stored = await attempts.read(route);
  if (stored && !isRouteUnderWay(route)) setProgress(route, { ...stored, phase: 'checking' });
}

async function conclude(route: Route, key: string, outcome: Progress = { phase: 'idle' }) {
  // A key that stays behind is only checked once more.
  await attempts.forget(route, key).catch(() => {});
  setProgress(route, outcome);
}

/** Gives nothing if no answer came, or if an earlier request is not settled yet. */
async function sendUnderNewKey<Send extends Route>(
  route: Send,
  { body, params, about }: Request<Send, unknown>,
) {
  await queryClient.query(progressOf(route));
  await joinWaitingKey(route);
  // Read after the wait, so that of two calls in one frame the second sees the first.
  if (isRouteUnderWay(route)) return null;
  const key = uuid();
  setProgress(route, { phase: 'sending', about });
  try {
    await attempts.keep(route, { key, about });
  } catch (error) {
    await conclude(route, key);
    throw error instanceof CannotStore ? error : new CannotStore(NOT_SAVED, { cause: error });
  }
  try {
    const result = await callRoute(route, { body, params, key });
    await conclude(route, key);
    return { result };
  } catch (error) {
    if (mayHaveTakenEffect(error)) setProgress(route, { phase: 'checking', key, about });
    else await conclude(route, key);
    if (isRefusal(error)) throw error;
    return null;
  }
}

/** A look-up alone would not do: the request may arrive just after it has found nothing. */
async function withdrawOrFind<List extends Route>({ path }: KeyedRoute, lookUp: List, key: string) {
  const { outcome } = await api(routes.withdrawKey, { body: { path, key } });
  if (outcome !== 'used') return { isWithdrawn: outcome === 'withdrawn' };
  const { items } = (await callRoute(lookUp, { query: { key } })) as Page<ItemOf<List>>;
  return { record: items[0] };
}

/**
 * Sends a request that moves money, so that it happens at most once. Each `send` has a key of its
 * own, which is stored first.
 *
 * After a 5xx or no answer, `phase` is `checking` and `send` does nothing. That lasts, also across a
 * restart, until the server has given the record or withdrawn the key. Only then is it `unsent`: the
 * request took no effect, and never will. `error` is the refusal of the last `send`.
 */
export function useKeyedRequest<Send extends KeyedRoute, List extends Route, About = unknown>({
  route,
  lookUp,
  onDone,
}: Options<Send, List, About>) {
  const progress = useQuery(progressOf(route)).data;
  const keyInDoubt = progress?.phase === 'checking' ? progress.key : undefined;

  const sending = useSend({
    settlesDoubt: true,
    mutationFn: (request: Request<Send, About>) =>
      attempts.sendAlone(route, () => sendUnderNewKey(route, request)),
    onSuccess(answer, request) {
      if (answer) onDone(answer.result, request.about);
    },
  });
  const phase = sending.isPending ? 'sending' : (progress?.phase ?? 'idle');
  const about = sending.isPending
    ? sending.variables.about
    : (progress?.about as About | undefined);

  const { data: finding } = useQuery({
    queryKey: ['attempt', route.path, keyInDoubt],
    queryFn: keyInDoubt
      ? () => attempts.settleInTurn(route, () => withdrawOrFind(route, lookUp, keyInDoubt))
      : skipToken,
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
    meta: { saved: false },
  });

  const takeRecord = useEffectEvent((record: ItemOf<List>) => {
    if (keyInDoubt) conclude(route, keyInDoubt);
    sending.reset();
    onDone(record, about);
  });
  const takeWithdrawal = useEffectEvent(() => {
    if (keyInDoubt) conclude(route, keyInDoubt, { phase: 'unsent', about });
  });

  useEffect(() => attempts.onChangeElsewhere(route, () => joinWaitingKey(route)), [route]);

  useEffect(() => {
    if (finding?.record) takeRecord(finding.record);
    if (finding?.isWithdrawn) takeWithdrawal();
  }, [finding]);

  useEffect(() => {
    if (phase !== 'unsent') return;
    const timer = setTimeout(() => setProgress(route, { phase: 'idle' }), SAY_UNSENT_FOR_MS);
    return () => clearTimeout(timer);
  }, [route, phase]);

  // A 5xx is why a request is unsent, so it shows for just as long as that does.
  const isWhyUnsent = isRefusal(sending.error) && mayHaveTakenEffect(sending.error);

  function clearError() {
    if (sending.error && !isWhyUnsent) sending.reset();
  }

  /** For when what was to be sent has itself been thrown away. */
  function forgetFailure() {
    if (sending.error) sending.reset();
    if (phase === 'unsent') setProgress(route, { phase: 'idle' });
  }

  return {
    phase,
    error: phase === (isWhyUnsent ? 'unsent' : 'idle') ? sending.error : null,
    about,
    send: (body: BodyOf<Send>, extras?: Extras<About>) => sending.mutate({ body, ...extras }),
    clearError,
    forgetFailure,
  };
}
