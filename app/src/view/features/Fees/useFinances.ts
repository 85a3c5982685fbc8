import { useConfig, useMarket, useMoney } from '@/shared/queries/config';
import { useFees } from '@/shared/queries/fees';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { usePayoutSetup } from '@/shared/queries/payouts';
import { useWallet } from '@/shared/queries/wallet';
import { useOnline } from '@/shared/services/connectivity';
import { topUpUnderWay } from '@/view/features/TopUp';

/** All that decides what a merchant has, owes and can do about it, read as one query. */
export function useFinances() {
  const { tradeInArrears } = useConfig();
  const { supportEmail } = useMarket();
  const { currency } = useMoney();
  const online = useOnline();
  const parts = [useFees(), useWallet(), useOwnMerchant(), usePayoutSetup()] as const;
  const [{ data: fees }, { data: wallet }, { data: merchant }, { data: payoutSetup }] = parts;
  const loaded = fees && wallet && merchant && payoutSetup;
  return {
    data: loaded && {
      ...payoutSetup,
      currency,
      online,
      tradeInArrears,
      supportEmail,
      feeStatus: fees.feeStatus,
      owedMinor: fees.owedMinor,
      unpaidCount: fees.unpaidCount,
      owedAgain: fees.owedAgain,
      nextChargeAt: fees.nextChargeAt,
      dailyFeeMinor: fees.dailyFeeMinor,
      feeRise: fees.feeRise,
      waivedUntil: fees.waivedUntil,
      card: fees.card,
      balanceMinor: wallet.balanceMinor,
      heldMinor: wallet.heldMinor,
      cardWaitsFor: topUpUnderWay(wallet)?.waitingFor,
      autoDebit: !!merchant.autoDebit,
      timeZone: merchant.timeZone,
    },
    error: parts.find(part => part.error)?.error ?? null,
    isFetching: parts.some(part => part.isFetching),
    refetch: () => parts.forEach(part => part.refetch()),
  };
}

export type Finances = NonNullable<ReturnType<typeof useFinances>['data']>;
