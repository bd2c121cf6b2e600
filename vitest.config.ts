import { defineConfig } from 'vitest/config';

const TEST_DIRECTORIES = '{packages/*,apps/server,apps/connector,dev,bench}/test';

function defineSuite(name, options) {
  return {
    test: {
      name,
      setupFiles: ['./dev/test/support/seed-property-tests.ts'],
      testTimeout: 30_000,
      hookTimeout: 60_000,
      expect: { poll: { timeout: 15_000, interval: 20 } },
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      defineSuite('standard', {
        include: [`${TEST_DIRECTORIES}/**/*.test.ts`],
        exclude: ['**/test/{extended,conformance}/**'],
        // Each file starts its own server, so a worker can reuse the loaded modules.
        isolate: false,
      }),
      defineSuite('extended', {
        include: [`${TEST_DIRECTORIES}/extended/**/*.test.ts`],
        testTimeout: 600_000,
        hookTimeout: 600_000,
        fileParallelism: false,
      }),
      defineSuite('conformance', { include: [`${TEST_DIRECTORIES}/conformance/**/*.test.ts`] }),
    ],
    coverage: {
      include: ['{packages/*,apps/server,apps/connector}/src/**/*.ts'],
      exclude: ['**/*_pb.ts'],
      reporter: ['text-summary', 'html'],
      thresholds: { 'apps/server/src/**': { lines: 90 }, 'packages/*/src/**': { lines: 90 } },
    },
  },
});
