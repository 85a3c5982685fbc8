import { act, renderAsync, renderHook, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { QrScanner } from '@/shared/services/device/QrScanner';
import { useQrOutput as useAndroidOutput } from '@/shared/services/device/useQrOutput.ts';

const onCode = jest.fn();
const onUnavailable = jest.fn();
const camera = () => screen.UNSAFE_queryByType('Camera');
const see = (...texts) =>
  camera().props.outputs[0].onObjectsScanned(texts.map(value => ({ type: 'qr', value })));

function open(permission = 'authorized', isGrantedWhenAsked = false) {
  VisionCamera.cameraPermissionStatus = permission;
  VisionCamera.requestCameraPermission.mockResolvedValue(isGrantedWhenAsked);
  return renderAsync(<QrScanner onCode={onCode} onUnavailable={onUnavailable} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  getDefaultCameraDevice.mockResolvedValue({ id: 'back' });
});

test('asks for permission once, then scans', async () => {
  await open('not-determined', true);
  see('first', undefined);
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  expect(onCode.mock.calls).toEqual([['first']]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('codes held before the camera count once each, until shown again', async () => {
  await open();
  for (let frame = 0; frame < 100; frame++) {
    see('first', 'second');
    jest.advanceTimersByTime(100);
  }
  expect(onCode.mock.calls).toEqual([['first'], ['second']]);

  jest.advanceTimersByTime(5000);
  see('first');
  expect(onCode).toHaveBeenCalledTimes(3);
});

test.each(['not-determined', 'denied', 'restricted'])('refused from %s', async permission => {
  await open(permission);
  expect(onUnavailable.mock.calls).toEqual([['denied']]);
  expect(camera()).toBeNull();
});

test('a device without a back camera is not asked for permission', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);
  await open('not-determined');
  expect(onUnavailable.mock.calls).toEqual([['no_camera']]);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('a camera that cannot be listed has failed', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('Camera service is down'));
  await open();
  expect(onUnavailable.mock.calls).toEqual([['failed']]);
});

test('a camera that breaks while running has failed', async () => {
  await open();
  camera().props.onError(new Error('Camera is in use'));
  expect(onUnavailable.mock.calls).toEqual([['failed']]);
});

test('the camera rests while the app is in the background', async () => {
  await open();
  expect(camera().props.isActive).toBe(true);
  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(camera().props.isActive).toBe(false);
});

test("Android's decoder passes on readable codes and its errors", () => {
  const { current } = renderHook(() => useAndroidOutput(onCode, onUnavailable)).result;
  current.onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'first' }]);
  current.onError(new Error('Failed to process the frame'));
  expect(onCode.mock.calls).toEqual([['first']]);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
