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
    transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
    moduleNameMapper,
    sandboxInjectedGlobals,
    ...options,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [defineNodeProject('node', ['core', 'data', 'scripts']), defineNodeProject('server', ['server'])],
};
