import { renderHookAsync } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { useScreenAwake } from '@/shared/services/device/useScreenAwake';

test('holds the screen only while asked, and releases its own hold', async () => {
  const { rerenderAsync } = await renderHookAsync(useScreenAwake, { initialProps: false });
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await rerenderAsync(true);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await rerenderAsync(false);
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});

test('a refused hold is asked for again on return to the app', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Unable to activate keep awake'));
  await renderHookAsync(useScreenAwake, { initialProps: true });
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});
