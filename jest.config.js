// A zone with daylight saving and a negative offset exposes date faults that UTC hides.
process.env.TZ = 'America/New_York';

/** Name prefixes of packages that are published as ES modules or with untranspiled syntax. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@shopify',
  'clipper2-ts',
  'expo',
  'polylabel',
  'react-native',
  'reanimated-color-picker',
  'standard-navigation',
  'tinyqueue',
];

const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

/** Tests of pure logic and of build tooling, which need no React Native environment. */
const LOGIC_TEST_PATTERN = '/(src/(logic|data|theme)|plugins|scripts)/.*\\.test\\.ts$';

/** Tests that render the whole app. */
const SCREEN_TEST_PATTERN = '/(src/(Root|screens/.*|components/.*)|test/acceptance)\\.test\\.ts$';

const reactNativeProject = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/setup/canvasKitEnvironment.js',
  transformIgnorePatterns,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
};

module.exports = {
  // With a cold cache, the first render of a route includes transforming every screen.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: LOGIC_TEST_PATTERN,
      transformIgnorePatterns,
      // Looking up a global is slow in Jest's sandbox, and the generators call Math in every inner loop.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...reactNativeProject,
      displayName: 'modules',
      testRegex: '/(src|test|dev)/.*\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', LOGIC_TEST_PATTERN, SCREEN_TEST_PATTERN],
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      testRegex: SCREEN_TEST_PATTERN,
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeModules.ts'],
      // expo-router's testing library forces Reanimated's mock, which lacks hooks that the app calls.
      moduleNameMapper: { '^react-native-reanimated/mock$': '<rootDir>/test/setup/actualReanimated.js' },
    },
  ],
};
