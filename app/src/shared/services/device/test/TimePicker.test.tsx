import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '@/shared/services/device/TimePicker';

// Jest resolves iOS files, so the library's Android dialog is named outright.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);

const onChange = jest.fn();
const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

function renderOn(os) {
  Platform.OS = os;
  render(<TimePicker label="Monday opens" value="02:30" onChange={onChange} />);
  return screen.getByLabelText('Monday opens');
}

test.each(['00:00', '09:05', '23:59'])('iOS shows the time and gives back %s', time => {
  const picker = renderOn('ios');
  expect(picker.props).toMatchObject({
    date: Date.parse('2024-01-15T02:30Z'),
    timeZoneName: 'UTC',
  });
  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse(`2024-01-15T${time}Z`) } });
  expect(onChange.mock.calls).toEqual([[time]]);
});

test('Android gives back the time chosen in its dialog', async () => {
  mockAndroidDialogDateChange(new Date('2026-03-08T18:45Z'));
  const field = renderOn('android');
  expect(field).toHaveAccessibilityValue({ text: /2.30/ });
  await userEvent.press(field);
  expect(onChange.mock.calls).toEqual([['18:45']]);
});

test('Android’s dialog closes with its field', async () => {
  mockAndroidDialogDismissal();
  await userEvent.press(renderOn('android'));
  screen.unmount();
  expect(dismiss.mock.calls).toEqual([['time']]);
});

test('a dismissed dialog changes nothing', async () => {
  mockAndroidDialogDismissal();
  await userEvent.press(renderOn('android'));
  expect(onChange).not.toHaveBeenCalled();
});
