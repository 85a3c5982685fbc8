import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TopUp } from '@vendor-wallet/contract';

/** The screens that take card payments. */
export type PayingScreen = 'Wallet' | 'CartReview' | 'Dashboard' | 'Earnings' | 'FeeIntro';

export interface Visit {
  topUp: TopUp;
  from: PayingScreen;
}

/** The latest visit to a provider's checkout page, during which the app may be closed. */
interface Checkout {
  visit: Visit | null;
  /** `returning` lasts until the screen that the payer set out from has reopened its sheet. */
  phase: 'away' | 'returning' | 'over';
}

const none: Checkout = { visit: null, phase: 'over' };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: none,
  reducers: {
    payerLeft: (_, { payload: visit }: PayloadAction<Visit>): Checkout => ({
      visit,
      phase: 'away',
    }),
    payerReturned: (_, { payload: visit }: PayloadAction<Visit>): Checkout => ({
      visit,
      phase: 'returning',
    }),
    visitEnded(checkout) {
      checkout.phase = 'over';
    },
  },
});

export const { payerLeft, payerReturned, visitEnded } = checkoutSlice.actions;
