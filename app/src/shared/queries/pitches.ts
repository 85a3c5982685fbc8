/** Where the signed-in merchant stands and has stood, and the pickups that follow a move. */
import { useQuery } from '@tanstack/react-query';
import { pitchOf } from '@vendor-wallet/contract';
import { ownMerchantQuery, useOwnMerchantId } from './ownMerchant';

export const useOwnPitch = () =>
  useQuery({ ...ownMerchantQuery(useOwnMerchantId()), refetchOnMount: false, select: pitchOf })
    .data;
