import { routes, type Wallet } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { queryClient, refreshTopics } from './client';
import { useSend } from './useSend';
import { walletQuery } from './wallet';

const timesStored = () => queryClient.getQueryState(walletQuery.queryKey)?.dataUpdateCount;

/** A wallet has no version, so a reply is stored only if no other copy has come in the meantime. */
async function storeReply(send: () => Promise<Wallet>) {
  const before = timesStored();
  const wallet = await send();
  if (timesStored() === before) queryClient.setQueryData(walletQuery.queryKey, wallet);
}

/** Both changes are safe to repeat. After a lost reply, the wallet itself says what happened. */
const useWalletChange = (send: () => Promise<Wallet>) =>
  useSend({ mutationFn: () => storeReply(send), onSettled: () => void refreshTopics('wallet') });

export const useRequestBalance = () => useWalletChange(() => api(routes.requestRefund));

export const useWithdrawBalanceRequest = () =>
  useWalletChange(() => api(routes.withdrawRefundRequest));
