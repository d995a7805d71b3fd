import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    globalSetup: 'test/support/template-database.ts',
    // Loading the server takes longer than most files' tests, so a worker loads it once.
    isolate: false,
    // More would run PostgreSQL out of its default 100 connections.
    maxWorkers: 3,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
