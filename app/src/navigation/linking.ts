/** Keeps the screens and the address in step, and holds a link back until its screen can open. */
import {
  CommonActions,
  findFocusedRoute,
  StackActions,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { APP_PATH, type User } from '@vendor-wallet/contract';
import { linkFollowed } from '@/shared/redux/link';
import { store } from '@/shared/redux/store';
import { addressOf, destinationOf } from './addresses';
import type { StackParams } from './types';

const TABS = { consumer: 'ConsumerTabs', merchant: 'MerchantTabs' } as const;

/** What comes before the tabs. While a link waits, these show its address, so a reload keeps it. */
const WAY_IN = ['Welcome', 'RoleChoice', 'MerchantSetup', 'FeeIntro'];

export const needsSetup = ({ role, merchantId }: User) => role === 'merchant' && !merchantId;

/** Nobody has to set up a business in order to leave. */
const opensDuringSetup = (screen?: { name: string }) => screen?.name === 'DeleteAccount';

/** The screens that an address gives whoever is here now. */
function stateAt(path: string) {
  const { stage, user } = store.getState().session;
  if (!user) return { routes: [{ name: stage === 'choosingRole' ? 'RoleChoice' : 'Welcome' }] };
  const { tab, screen } = destinationOf(path, user.role);
  const above = screen ? [screen] : [];
  return needsSetup(user)
    ? { routes: [{ name: 'MerchantSetup' }, ...above.filter(opensDuringSetup)] }
    : { routes: [{ name: TABS[user.role], state: { routes: [{ name: tab }] } }, ...above] };
}

export const startingState = (): InitialState => stateAt(store.getState().link.path ?? APP_PATH);

/** The library follows a browser's history. Links that open the app come by `IncomingLinks`. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => undefined,
  getStateFromPath: stateAt,
  getPathFromState(state) {
    const screen = findFocusedRoute(state) ?? { name: '' };
    return (WAY_IN.includes(screen.name) && store.getState().link.path) || addressOf(screen);
  },
};

/** Opens the link that waits, unless it must wait longer. What is open already stays beneath it. */
export function followLink(screens: NavigationContainerRef<StackParams>) {
  const { link, session } = store.getState();
  if (!link.path || !session.user || !screens.isReady()) return;
  const tabs = TABS[session.user.role];
  const { tab, screen } = destinationOf(link.path, session.user.role);
  if (screens.getRootState()?.routes[0]?.name !== tabs && !opensDuringSetup(screen)) return;

  store.dispatch(linkFollowed());
  const showing = screens.getCurrentRoute();
  if (showing && addressOf(showing) === addressOf(screen ?? { name: tab })) return;
  screens.dispatch(
    screen
      ? StackActions.push(screen.name, screen.params)
      : CommonActions.navigate(tabs, { screen: tab }, { pop: true }),
  );
}
