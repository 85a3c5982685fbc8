import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { refreshOwnMerchant, useOwnMerchant } from '@/shared/queries/ownMerchant';
import { usePayoutSetup, useRequestLinkingPage } from '@/shared/queries/payouts';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { showToast } from '@/view/elements';

/** Opens the server's page for linking a payout account, and leaves it once one is linked. */
export function useAccountLink() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const setup = usePayoutSetup().data;
  const accountId = setup?.account?.id;
  const hadAutoDebit = useOwnMerchant().data?.autoDebit || setup?.unlinked?.endedAutoDebit;
  const [visit, setVisit] = useState<{ replaces?: string; hadAutoDebit?: boolean }>();

  const { mutate, isPending, error } = useRequestLinkingPage(url => {
    setVisit({ replaces: accountId, hadAutoDebit });
    navigation.navigate('WebPage', { url, title: 'Payout account' });
  });

  useWhen(!focused && !!visit && !!accountId && accountId !== visit.replaces, () => {
    navigation.dispatch(StackActions.pop());
    showToast(`Payout account linked${visit?.hadAutoDebit ? '. Automatic debit is off.' : ''}`);
  });
  useWhen(focused, () => {
    // The hint that tells of the new account may have been lost.
    if (visit) refreshOwnMerchant();
    setVisit(undefined);
  });

  return { onPress: () => mutate(), busy: isPending, disabled: !useOnline(), error };
}

export type AccountLink = ReturnType<typeof useAccountLink>;
