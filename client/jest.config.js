const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that need Babel and are missing from the preset's list. */
const UNTRANSPILED_PACKAGES = ['@gorhom/bottom-sheet', 'supercluster', 'kdbush'];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    moduleNameMapper: {
      // Metro loads this package's source; the worklets of its CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // Metro resolves name.png to name@3x.png, the only density in which the map markers exist.
      '^(\\./(container_|cluster_|stop_|depot|disposal|target)\\w*)\\.png$': '$1@3x.png',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/serverSetup.ts',
  // With a cold cache, the first test of a run also waits for Babel to transform React Native's lazy imports.
  testTimeout: 120_000,
  // A worker with a larger heap can need more than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '500MB',
  projects: ['ios', 'android'].map(buildProject),
};
