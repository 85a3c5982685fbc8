import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { notifications } from '@/shared/services/device/notifications';
import { useSend } from './useSend';

/** Whether this device lets the app show notifications, and the way to ask it. */
export function useNotificationPermission() {
  const granted = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.hasPermission,
    // Another screen may have asked since this one was last in view.
    enabled: useIsFocused(),
    networkMode: 'always',
    meta: { saved: false },
  });
  const asking = useSend({
    mutationFn: notifications.requestPermission,
    onSuccess: () => granted.refetch(),
  });
  return {
    isMissing: granted.data === false,
    wasDenied: asking.data === 'denied',
    ask: () => asking.mutate(),
  };
}
