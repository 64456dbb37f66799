/** Name prefixes of the packages that ship ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'lucide-react-native',
];

const COMMON_SETUP_FILE = '<rootDir>/testing/jest/set-up-tests.ts';

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // The path prefixes of tsconfig.json, which the jest-expo presets read by themselves.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@testing/(.*)$': '<rootDir>/testing/$1' },
  setupFilesAfterEnv: [COMMON_SETUP_FILE],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/testing/jest/canvaskit-environment.js',
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/testing/jest/mock-native-libraries.ts',
    ],
    setupFilesAfterEnv: [COMMON_SETUP_FILE, '<rootDir>/testing/jest/set-up-platform-tests.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // On a cold cache, the first test that renders a route also transpiles the app and its libraries.
  testTimeout: 180_000,
  // With a higher limit, a worker can miss Jest's 500 ms exit timeout, which prints a warning.
  workerIdleMemoryLimit: '700MB',
};
