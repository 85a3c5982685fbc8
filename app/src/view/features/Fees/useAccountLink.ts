import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { useState } from 'react';
import { refreshTopics } from '@/shared/queries/client';
import { usePayoutSetup } from '@/shared/queries/payouts';
import { api } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { showToast } from '@/view/elements';
import { useWhen } from '@/view/features/TopUp';

/** Opens the server's page for linking a payout account, and leaves it once one is linked. */
export function useAccountLink() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const accountId = usePayoutSetup().data?.account?.id;
  const [visit, setVisit] = useState<{ replaces?: string }>();

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api(routes.linkPayoutAccount),
    onSuccess({ url }) {
      setVisit({ replaces: accountId });
      navigation.navigate('WebPage', { url, title: 'Payout account' });
    },
  });

  useWhen(!focused && !!visit && !!accountId && accountId !== visit.replaces, () => {
    navigation.dispatch(StackActions.pop());
    showToast('Payout account linked');
  });
  useWhen(focused, () => {
    // The hint that tells of the new account may have been lost.
    if (visit) refreshTopics('stall');
    setVisit(undefined);
  });

  return { onPress: () => mutate(), busy: isPending, disabled: !useOnline(), error };
}

export type AccountLink = ReturnType<typeof useAccountLink>;
