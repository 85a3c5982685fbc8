import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Role } from '@vendor-wallet/contract';

export type ConsumerTabParams = Record<'Discover' | 'Orders' | 'Wallet' | 'Settings', undefined>;

export type MerchantTabParams = Record<'Dashboard' | 'Menu' | 'Earnings' | 'Settings', undefined>;

export type TabName = keyof ConsumerTabParams | keyof MerchantTabParams;

export type StackParams = {
  Welcome: undefined;
  RoleChoice: undefined;

  ConsumerTabs: NavigatorScreenParams<ConsumerTabParams> | undefined;
  MerchantPage: { merchantId: string };
  CartReview: undefined;
  OrderTracking: { orderId: string };
  TownPrompt: undefined;

  MerchantSetup: undefined;
  FeeIntro: undefined;
  MerchantTabs: NavigatorScreenParams<MerchantTabParams> | undefined;
  MerchantProfile: undefined;
  MenuItemForm: { itemId?: string } | undefined;
  ScanCode: { orderId?: string } | undefined;
  PastOrders: { onlyMissed?: boolean } | undefined;
  /** `month` is like `2030-01`. */
  Statement: { month: string };

  /** It closes on reaching a path that starts with `endsAt`. */
  WebPage: { url: string; title: string; endsAt?: string };
  PersonalDetails: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
  DeadLink: { onlyFor?: Role } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how the library is told the types of `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
