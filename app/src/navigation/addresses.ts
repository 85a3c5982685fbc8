/** The address of each screen and tab, and which screens an address opens. */
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
} from '@react-navigation/native';
import { APP_PATH, appLinks, IdInput, Month, Role } from '@vendor-wallet/contract';
import { z } from 'zod';
import type { StackParams, TabName } from './types';

type ScreenName = Exclude<keyof StackParams, 'ConsumerTabs' | 'MerchantTabs'> | TabName;

interface Address {
  path: string;
  /** The tab that is, or lies beneath, this screen for each role that has it. */
  tabs?: Partial<Record<Role, TabName>>;
  /** No other parameter is read from an address, or written to one. */
  params?: z.ZodObject;
}

const at = (path: string) => `${APP_PATH}/${path}`;
const both = (tab: TabName) => ({ consumer: tab, merchant: tab });
const FIRST_TABS = { consumer: 'Discover', merchant: 'Dashboard' } as const;

const ADDRESSES: Record<ScreenName, Address> = {
  // With no tabs, these are opened only by the app. A link to one leads to the first tab.
  Welcome: { path: at('welcome') },
  RoleChoice: { path: at('role') },
  MerchantSetup: { path: at('set-up') },
  FeeIntro: { path: at('daily-fee') },
  WebPage: { path: at('page') },

  Discover: { path: at('discover'), tabs: { consumer: 'Discover' } },
  TownPrompt: { path: at('town'), tabs: { consumer: 'Discover' } },
  MerchantPage: {
    path: appLinks.stall(':merchantId'),
    tabs: { consumer: 'Discover' },
    params: z.object({ merchantId: IdInput }),
  },
  CartReview: { path: at('cart'), tabs: { consumer: 'Discover' } },
  Orders: { path: at('orders'), tabs: { consumer: 'Orders' } },
  Wallet: { path: at('wallet'), tabs: { consumer: 'Wallet' } },

  Dashboard: { path: at('dashboard'), tabs: { merchant: 'Dashboard' } },
  ScanCode: {
    path: at('scan/:orderId?'),
    tabs: { merchant: 'Dashboard' },
    params: z.object({ orderId: IdInput.optional() }),
  },
  PastOrders: {
    path: at('past-orders'),
    tabs: { merchant: 'Dashboard' },
    params: z.object({ onlyMissed: z.stringbool().optional() }),
  },
  Menu: { path: at('menu'), tabs: { merchant: 'Menu' } },
  MenuItemForm: {
    path: at('menu/dish/:itemId?'),
    tabs: { merchant: 'Menu' },
    params: z.object({ itemId: IdInput.optional() }),
  },
  Earnings: { path: at('earnings'), tabs: { merchant: 'Earnings' } },
  Statement: {
    path: at('statements/:month'),
    tabs: { merchant: 'Earnings' },
    params: z.object({ month: Month }),
  },
  MerchantProfile: { path: `${appLinks.settings}/business`, tabs: { merchant: 'Settings' } },

  OrderTracking: {
    path: appLinks.order(':orderId'),
    tabs: { consumer: 'Orders', merchant: 'Dashboard' },
    params: z.object({ orderId: IdInput }),
  },
  Settings: { path: appLinks.settings, tabs: both('Settings') },
  PersonalDetails: { path: `${appLinks.settings}/details`, tabs: both('Settings') },
  Feedback: { path: at('feedback'), tabs: both('Settings') },
  DeleteAccount: { path: appLinks.deleteAccount, tabs: both('Settings') },
  DeadLink: {
    path: appLinks.notFound,
    tabs: FIRST_TABS,
    params: z.object({ onlyFor: Role.optional() }),
  },
};

const PATHS = {
  screens: Object.fromEntries(Object.entries(ADDRESSES).map(([name, { path }]) => [name, path])),
};

const isScreen = (name: string): name is ScreenName => name in ADDRESSES;

export interface Place {
  name: string;
  params?: object;
}

export function addressOf({ name, params }: Place): string {
  if (!isScreen(name)) return APP_PATH;
  const shown = Object.entries(params ?? {}).filter(
    ([key, value]) => value !== undefined && key in (ADDRESSES[name].params?.shape ?? {}),
  );
  return getPathFromState({ routes: [{ name, params: Object.fromEntries(shown) }] }, PATHS);
}

const DEAD_LINK = { name: 'DeadLink' } as const;

/** The screen that a link asks for. There is none if it only opens the app. */
export function screenAt(path: string): (Place & { name: ScreenName }) | undefined {
  if (['/', APP_PATH, `${APP_PATH}/`].includes(path.replace(/\?.*/, ''))) return undefined;
  const state: InitialState | undefined = getStateFromPath(path, PATHS);
  const { name = '', params = {} } = (state && findFocusedRoute(state)) ?? {};
  if (!isScreen(name)) return DEAD_LINK;
  if (!ADDRESSES[name].tabs) return undefined;
  const checked = ADDRESSES[name].params?.safeParse(params);
  return checked?.error ? DEAD_LINK : { name, params: checked?.data };
}

export interface Destination {
  tab: TabName;
  /** What lies over the tab, if anything does. */
  screen?: Place;
}

export function destinationOf(path: string, role: Role): Destination {
  const screen = screenAt(path);
  if (!screen) return { tab: FIRST_TABS[role] };
  const tab = ADDRESSES[screen.name].tabs?.[role];
  if (tab) return tab === screen.name ? { tab } : { tab, screen };
  const onlyFor = role === 'consumer' ? 'merchant' : 'consumer';
  return { tab: FIRST_TABS[role], screen: { ...DEAD_LINK, params: { onlyFor } } };
}
