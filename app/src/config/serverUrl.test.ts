test.each([
  ['android', '', 'http://10.0.2.2:3000'],
  ['ios', '', 'http://127.0.0.1:3000'],
  ['android', 'https://wallet.example/', 'https://wallet.example'],
])('on %s the setting "%s" gives %s', (os, setting, expected) => {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  expect(jest.requireActual('./serverUrl').serverUrl).toBe(expected);
});
