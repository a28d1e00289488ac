const NODE_DIRECTORIES = ['browser', 'core', 'data', 'scripts', 'server'];
/** Tests that need React Native or Skia but cover no platform branch, so one platform suffices. */
const PLATFORM_INDEPENDENT_DIRECTORIES = ['drawing', 'state', 'theme'];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@server/(.*)$': '<rootDir>/server/src/$1',
  '^@(dev|scripts|test)/(.*)$': '<rootDir>/$1/$2',
};

// Jest resolves globals through a proxy, which slows numeric loops tenfold unless they are injected.
const sandboxInjectedGlobals = ['Math', 'Number', 'Infinity'];

function defineNodeProject(displayName, directories, options = {}) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
    },
    transformIgnorePatterns: ['/node_modules/(?!exifreader/)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
    moduleNameMapper,
    sandboxInjectedGlobals,
    ...options,
  };
}

function definePhoneProject(platform, ignoredDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ignoredDirectories.map((directory) => `<rootDir>/test/${directory}/`),
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|exifreader)',
      '/node_modules/@react-native/babel-preset/',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupPropertyTests.ts',
      '<rootDir>/test/support/setupPhoneTests.ts',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro bundles these two from source, in which Babel finds their worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    sandboxInjectedGlobals,
  };
}

module.exports = {
  // The default leaves one core idle, which on two cores doubles the run time.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  testSequencer: '<rootDir>/test/support/testSequencer.js',
  testTimeout: 120_000,
  projects: [
    defineNodeProject('node', ['core', 'data', 'scripts']),
    defineNodeProject('server', ['server'], { globalSetup: '<rootDir>/test/support/setupServerTests.ts' }),
    defineNodeProject('chromium', ['browser'], {
      globalSetup: '<rootDir>/test/support/setupBrowserTests.ts',
    }),
    definePhoneProject('ios', NODE_DIRECTORIES),
    definePhoneProject('android', [...NODE_DIRECTORIES, ...PLATFORM_INDEPENDENT_DIRECTORIES]),
  ],
};
