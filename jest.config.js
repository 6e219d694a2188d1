const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const sharedConfig = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

module.exports = {
  // The first rendered test of a worker also pays for transforming React Native.
  testTimeout: 240_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'rendered',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpRenderedTests.ts'],
    },
  ],
};
