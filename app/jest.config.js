// These packages ship ES modules, JSX or Flow.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@?expo',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/jest/setup.js',
    '<rootDir>/jest/volume.js',
  ],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/jest/svg.js',
    '\\.wav$': '<rootDir>/jest/asset.js',
    '^#jest/(.*)$': '<rootDir>/jest/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  clearMocks: true,
});

module.exports = {
  // An adapter's own test sets the platform where it matters.
  projects: [
    { ...phone('ios'), testPathIgnorePatterns: ['\\.android\\.'] },
    {
      ...phone('android'),
      testMatch: [
        '**/{App,WebPage,AlertTestSheet,alertSetup}.test.{ts,tsx}',
        '**/*.android.test.tsx',
      ],
    },
  ],
  globalSetup: '<rootDir>/jest/start-server.js',
  globalTeardown: '<rootDir>/jest/stop-server.js',
  // A file's first render compiles much of React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
