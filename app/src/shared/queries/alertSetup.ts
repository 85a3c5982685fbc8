import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { alertSetup, type AlertSetup } from '@/shared/services/device/alertSetup';
import { notifications } from '@/shared/services/device/notifications';
import { queryClient } from './client';
import { useMe } from './me';
import { useSend } from './useSend';

export interface AlertFacts extends AlertSetup {
  /** The account's Notifications switch. */
  isSwitchedOn: boolean;
}

const setupQuery = queryOptions({
  queryKey: ['alertSetup'],
  queryFn: alertSetup.read,
  networkMode: 'always',
  meta: { saved: false },
});

const readAgain = () => queryClient.invalidateQueries(setupQuery);

/** All that decides how news reaches this device. It is read again on each return to the app. */
export function useAlertFacts(): AlertFacts {
  const { data = { platform: alertSetup.platform } } = useQuery(setupQuery);
  useEffect(() => alertSetup.onChange(() => void readAgain()), []);
  return { ...data, isSwitchedOn: useMe().notificationsEnabled };
}

export const useAskPermission = () =>
  useSend({ mutationFn: notifications.requestPermission, onSuccess: readAgain });
