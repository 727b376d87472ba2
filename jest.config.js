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

// These render nothing, so they skip the slow React Native set-up.
const NODE_ROOTS = ['<rootDir>/src/domain/', '<rootDir>/src/database/', '<rootDir>/src/sync/', '<rootDir>/test/sync/'];

const nodeConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/crypto-setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^axios$': require.resolve('axios'),
  },
};

const nativeConfig = {
  ...nodeConfig,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: [...nodeConfig.setupFilesAfterEnv, '<rootDir>/test/native-setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
};

module.exports = {
  // The first test of a file also pays for cold Babel transforms.
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...nodeConfig, displayName: 'node', roots: NODE_ROOTS },
    {
      ...nativeConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testPathIgnorePatterns: NODE_ROOTS,
    },
    { ...nativeConfig, displayName: 'android', preset: 'jest-expo/android', roots: ['<rootDir>/src/services/native'] },
  ],
};
