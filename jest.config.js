function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    clearMocks: true,
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest has no XMLHttpRequest, so the API client's tests need the Node build for real HTTP.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // Metro resolves this source too. The compiled copy's gesture callbacks are not converted to worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first test of a file compiles the whole app when the transform cache is empty.
  testTimeout: 300_000,
};
