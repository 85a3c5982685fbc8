import {
  combineReducers,
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';
import { onStoredElsewhere, storage } from '@/shared/services/storage';
import { cartSlice } from './cart';
import { checkoutSlice } from './checkout';
import { clockSlice } from './clock';
import { draftsSlice } from './drafts';
import { handOversSlice } from './handOvers';
import { linkSlice, unmetPath } from './link';
import { searchAreaSlice } from './searchArea';
import { sessionSlice, signedOut } from './session';
import { topUpNewsSlice } from './topUpNews';

/** Each of these survives a restart. */
const remembered = {
  cart: cartSlice.reducer,
  checkout: checkoutSlice.reducer,
  clock: clockSlice.reducer,
  drafts: draftsSlice.reducer,
  handOvers: handOversSlice.reducer,
  link: linkSlice.reducer,
  searchArea: searchAreaSlice.reducer,
  session: sessionSlice.reducer,
  topUpNews: topUpNewsSlice.reducer,
};

const slices = combineReducers({
  ...remembered,
  restored: (done: boolean | undefined, { type }: UnknownAction) =>
    done || type === REMEMBER_REHYDRATED,
});

type RootState = ReturnType<typeof slices>;

const changedInOtherTab = createAction<Partial<RootState>>('changedInOtherTab');

function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && changedInOtherTab.match(action)) return { ...state, ...action.payload };
  if (!signedOut.match(action)) return slices(state, action);
  // Signing out empties all but the clock, and a link that met a lapsed sign-in.
  const link = action.payload.wasRefused ? { path: unmetPath(state?.link) } : {};
  return slices({ clock: state?.clock, link, restored: true }, action);
}

export const store = configureStore({
  reducer: rememberReducer(reducer),
  // With no throttle, a change is stored before a browser can leave for a checkout page.
  enhancers: defaults =>
    defaults().concat(rememberEnhancer(storage, Object.keys(remembered), { persistThrottle: 0 })),
});

// A browser's tabs have one of each between them, so a cart that one has paid is gone from all.
for (const slice of ['cart', 'handOvers', 'topUpNews'] satisfies (keyof RootState)[]) {
  const key = `@@remember-${slice}`;
  onStoredElsewhere(key, async () => {
    const text = await storage.getItem(key);
    if (text) store.dispatch(changedInOtherTab({ [slice]: JSON.parse(text) }));
  });
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
