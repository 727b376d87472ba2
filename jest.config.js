const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@lodev09',
  '@notifee',
  '@shopify/flash-list',
  'nanoid',
  'lucide-react-native',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^axios$': require.resolve('axios'),
  },
};

module.exports = {
  // The first test of a file also pays for cold Babel transforms.
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo/ios', testPathIgnorePatterns: ['<rootDir>/test/sync/'] },
    { ...sharedConfig, displayName: 'android', preset: 'jest-expo/android', roots: ['<rootDir>/src/services/native'] },
    // These run against the real server and render nothing, so they skip the React Native set-up.
    { displayName: 'sync', roots: ['<rootDir>/test/sync'], moduleNameMapper: sharedConfig.moduleNameMapper },
  ],
};
