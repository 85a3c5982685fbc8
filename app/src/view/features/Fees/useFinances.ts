import { useConfig, useMoney } from '@/shared/queries/config';
import { useFees } from '@/shared/queries/fees';
import { useStall } from '@/shared/queries/merchant';
import { usePayoutSetup } from '@/shared/queries/payouts';
import { useWallet } from '@/shared/queries/wallet';

/** All that decides what a merchant has, owes and can do about it, read as one query. */
export function useFinances() {
  const { dailyFeeMinor, tradeInArrears } = useConfig();
  const { currency } = useMoney();
  const parts = [useFees(), useWallet(), useStall(), usePayoutSetup()] as const;
  const [{ data: fees }, { data: wallet }, { data: stall }, { data: payoutSetup }] = parts;
  const loaded = fees && wallet && stall && payoutSetup;
  return {
    data: loaded && {
      ...payoutSetup,
      currency,
      dailyFeeMinor,
      tradeInArrears,
      feeStatus: fees.feeStatus,
      owedMinor: fees.owedMinor,
      unpaidCount: fees.unpaidCount,
      nextChargeAt: fees.nextChargeAt,
      balanceMinor: wallet.balanceMinor,
      heldMinor: wallet.heldMinor,
      cardPending: wallet.pendingTopUps.length > 0,
      autoDebit: !!stall.autoDebit,
      timeZone: stall.timeZone,
    },
    error: parts.find(part => part.error)?.error ?? null,
    isFetching: parts.some(part => part.isFetching),
    refetch: () => parts.forEach(part => part.refetch()),
  };
}

export type Finances = NonNullable<ReturnType<typeof useFinances>['data']>;
