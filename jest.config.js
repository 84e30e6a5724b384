// Name prefixes of the packages that ship untranspiled code.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'eventsource-parser',
  'expo',
  'gifted-charts-core',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
