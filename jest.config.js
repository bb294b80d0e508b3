const expoPreset = require('jest-expo/jest-preset');

const ES_MODULES = 'p-limit|yocto-queue|node-diff3|@badrap';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/setup/storage.ts',
    '<rootDir>/tests/setup/phone.tsx',
  ],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|@shopify|`),
  ),
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The built copies were compiled without the worklets plugin.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  globalSetup: process.env.HEADSCALE_BIN ? '<rootDir>/tests/setup/realRelease.ts' : undefined,
  projects: [
    {
      ...shared,
      // The phone presets stub fetch, so everything that speaks HTTP is tested here.
      displayName: 'node',
      testEnvironment: 'node',
      // Compiled as for a server, which keeps modern syntax. Both settings make the property tests much quicker.
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { isServer: true } }] },
      sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'Uint32Array'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/setup/storage.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}|expo/src)/)`],
    },
    phone('ios'),
    phone('android'),
  ],
};
