import { renderHook } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { useOrderAlarm } from '@/shared/services/device/useOrderAlarm';

const player = () => createAudioPlayer.mock.results[0].value;
const renderAlarm = isRinging => renderHook(useOrderAlarm, { initialProps: isRinging });

beforeEach(() => jest.useFakeTimers());

test('is quiet with nothing to answer', async () => {
  renderAlarm(false);
  await jest.advanceTimersByTimeAsync(7000);
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test('repeats, on silent too, until it is stopped', async () => {
  const { rerender } = renderAlarm(true);
  await jest.advanceTimersByTimeAsync(7000);
  rerender(false);
  await jest.advanceTimersByTimeAsync(7000);

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
  expect(player().seekTo.mock.calls).toEqual([[0], [0], [0]]);
  expect(player().play).toHaveBeenCalledTimes(3);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(3);
  expect(player().release).toHaveBeenCalledTimes(1);
});

test('a ring still being prepared stays silent once stopped', async () => {
  renderAlarm(true).unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(player().play).not.toHaveBeenCalled();
});

test('vibrates while sound is refused, and sounds when it is allowed again', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  renderAlarm(true);
  await jest.advanceTimersByTimeAsync(4000);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
  expect(player().play).toHaveBeenCalledTimes(1);
});
