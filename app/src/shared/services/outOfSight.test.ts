import { AppState } from 'react-native';
import { signedIn, userChanged } from '@/shared/redux/session';
import { store } from '@/shared/redux/store';
import { alertSetup } from './device/alertSetup';
import { canTellOutOfSight } from './outOfSight';

function canTell(role, setup) {
  store.dispatch(signedIn());
  store.dispatch(userChanged({ id: 'someone', role }));
  jest.spyOn(alertSetup, 'read').mockResolvedValue({ permission: 'granted', ...setup });
  return canTellOutOfSight();
}

test.each([
  ['merchant', { platform: 'android', channel: 'blocked' }, false],
  ['merchant', { platform: 'android', channel: 'muted', newsChannel: 'blocked' }, true],
  ['consumer', { platform: 'android', channel: 'blocked' }, true],
  ['consumer', { platform: 'browser' }, true],
  ['consumer', { platform: 'browser', permission: 'unasked', autoplay: 'allowed' }, false],
  ['merchant', { platform: 'browser', permission: 'refused', autoplay: 'untried' }, true],
  ['merchant', { platform: 'browser', permission: 'refused', autoplay: 'untouched' }, false],
  ['merchant', { platform: 'browser', permission: 'refused', autoplay: 'refused' }, false],
])('a %s with %j can be told: %s', async (role, setup, answer) => {
  expect(await canTell(role, setup)).toBe(answer);
});

test.each([
  ['inactive', true],
  ['background', false],
])('an iPhone that is %s can tell: %s', async (state, answer) => {
  AppState.currentState = state;
  expect(await canTell('merchant', { platform: 'ios' })).toBe(answer);
});
