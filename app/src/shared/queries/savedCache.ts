import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, type InfiniteData, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { HINT_TOPICS } from '@vendor-wallet/contract';
import { store } from '@/shared/redux/store';
import { otherTabs } from '@/shared/services/device/otherTabs';
import { onSignInChange } from '@/shared/services/signInScope';
import { storage } from '@/shared/services/storage';
import { CACHE_LIFE_MS, CONFIG_KEY, queryClient } from './client';

/** Android cannot read back a stored value over 2 MB, and a character takes up to three bytes. */
const BUDGET_CHARACTERS = 650_000;

const ESSENTIAL: unknown[] = [CONFIG_KEY, ...HINT_TOPICS];

const SAVED_PAGES = 2;

const KEY = 'queries';

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

/** A list that was scrolled far would be slow to save, and too large to keep at all. */
function withFirstPages(data: unknown) {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, SAVED_PAGES),
    pageParams: data.pageParams.slice(0, SAVED_PAGES),
  };
}

let savedElsewhere: PersistedClient['clientState']['queries'] = [];

onSignInChange(() => (savedElsewhere = []));

/** The newest of each answer. A tab that has slept would otherwise save over another's pickup code. */
function withOtherTabs(client: PersistedClient): PersistedClient {
  const text = otherTabs.written(KEY);
  if (text) savedElsewhere = (JSON.parse(text) as PersistedClient).clientState.queries;
  if (savedElsewhere.length === 0) return client;
  const oldestFirst = [...savedElsewhere, ...client.clientState.queries].sort(
    (a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt,
  );
  const queries = [...new Map(oldestFirst.map(query => [query.queryHash, query])).values()];
  return { ...client, clientState: { mutations: [], queries } };
}

/** Saves what fits: one's own orders and money before what was only browsed, newest first. */
function serialize(client: PersistedClient) {
  const whole = JSON.stringify(client);
  if (whole.length <= BUDGET_CHARACTERS) return whole;

  const rank = (key: readonly unknown[]) => Number(ESSENTIAL.includes(key[0]));
  let room = BUDGET_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort(
      (a, b) =>
        rank(b.queryKey) - rank(a.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function isWorthSaving({ queryKey, state, meta }: Pick<Query, 'queryKey' | 'state' | 'meta'>) {
  // Signing out removes answers one by one, and each removal saves those that are left.
  if (store.getState().session.stage === 'signedOut' && queryKey[0] !== CONFIG_KEY) return false;
  // By default a failed refetch would drop the last good answer.
  return state.data !== undefined && meta?.saved !== false;
}

const dehydrateOptions = {
  shouldDehydrateMutation: () => false,
  serializeData: withFirstPages,
  shouldDehydrateQuery: isWorthSaving,
};

/**
 * Keeps answers for reading offline. A query opts out with `meta: { saved: false }`. Saved answers
 * outlive an upgrade, so a change to their shape needs a step in services/storage/migrations.ts.
 */
export const savedCache: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: storage,
    key: KEY,
    throttleTime: 500,
    serialize: client => serialize(withOtherTabs(client)),
  }),
  maxAge: CACHE_LIFE_MS,
  dehydrateOptions,
};

/** Ordinary saving waits on a timer and ends with the screens. A phone in a pocket may have neither. */
export function saveCacheNow() {
  const clientState = dehydrate(queryClient, dehydrateOptions);
  const client = { buster: '', timestamp: Date.now(), clientState };
  storage.setItem(KEY, serialize(withOtherTabs(client))).catch(() => {});
}
