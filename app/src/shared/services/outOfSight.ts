/** The server mails only the news that no app has fetched, so an app that cannot tell of it must not. */
import type { Role } from '@vendor-wallet/contract';
import { AppState } from 'react-native';
import { store } from '@/shared/redux/store';
import { alertSetup, type AlertSetup } from './device/alertSetup';

/** Whether the device lets through the notifications that this role waits for. */
export const showsNotices = (setup: AlertSetup, role: Role | undefined) =>
  setup.permission === 'granted' &&
  (role === 'merchant' ? setup.channel : setup.newsChannel) !== 'blocked';

export async function canTellOutOfSight() {
  const setup = await alertSetup.read();
  const role = store.getState().session.user?.role;
  switch (setup.platform) {
    case 'android':
      return showsNotices(setup, role);
    case 'ios':
      // Under the control centre it runs on. Put away, it may be suspended before an answer comes.
      return AppState.currentState !== 'background';
    case 'browser': {
      const playsAlarm = setup.autoplay === 'allowed' || setup.autoplay === 'untried';
      return showsNotices(setup, role) || (role === 'merchant' && playsAlarm);
    }
  }
}
