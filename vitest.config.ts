import { defineConfig } from 'vitest/config';

// Screens need the React Native presets and run in Jest: see client/jest.config.js.
export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    // No test mocks a module, so files can share a worker and load the server's dependencies once.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/tests/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['server/tests/**/*.test.ts'] } },
      { extends: true, test: { name: 'client', include: ['client/tests/node/**/*.test.ts'] } },
      { extends: true, test: { name: 'dev', include: ['dev/tests/**/*.test.ts'] } },
      'admin/vitest.config.*',
    ],
  },
});
