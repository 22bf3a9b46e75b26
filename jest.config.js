const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      // Plain Node, because jest-expo stubs fetch and these tests talk to real servers.
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/backend', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.m?[jt]s$': '<rootDir>/test/transform.js' },
      transformIgnorePatterns: [],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/phoneSetup.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@maplibre|@dr.pogodin|standard-navigation|flatbush|flatqueue|tinyqueue|encoding-sniffer|@exodus|color))',
      ],
    },
  ],
  // V8's counters leave the code at full speed, which the seeded tests need. They are taken
  // from the node project alone: counts from two different transforms do not merge.
  coverageProvider: 'v8',
  collectCoverageFrom: ['src/core/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { './src/core/': { statements: 90, branches: 90, functions: 90, lines: 90 } },
};
