// A zone with daylight saving time, so that tests can cross a clock change.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@(application|domain|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
  '^@(assets|dev|modules|test)/(.*)$': '<rootDir>/$1/$2',
};

const sharedOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
};

/** `*.test.tsx` files use React Native and run under both phone presets. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@iconify-icons|@shopify/flash-list|standard-navigation))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
