import { Linking, Platform } from 'react-native';
import { openDirections } from '@/shared/services/device/directions';

const STALL = { addressText: 'Joe’s (rear) & Co #2?z=1', lat: 51.4779, lng: -1e-7 };
const ADDRESS = 'Joe%E2%80%99s%20rear%20%26%20Co%20%232%3Fz%3D1';

test.each([
  ['ios', false, 'https://maps.apple.com/?daddr=51.477900%2C-0.000000'],
  ['ios', true, `https://maps.apple.com/?daddr=${ADDRESS.replace('rear', '(rear)')}`],
  ['android', false, `geo:51.477900,-0.000000?q=51.477900,-0.000000(${ADDRESS})`],
  ['android', true, `geo:51.477900,-0.000000?q=${ADDRESS}`],
])('on %s, with isTownCentre %s, it opens %s', async (system, isTownCentre, link) => {
  jest.replaceProperty(Platform, 'OS', system);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  expect(await openDirections({ ...STALL, isTownCentre })).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith(link);
});

test('it says so if no app takes the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  expect(await openDirections({ ...STALL, isTownCentre: false })).toBe(false);
});
