import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Short files that run long. By size alone they would start last, and leave the other workers idle. */
const LONG_RUNNING = /\/test\/(access\/|upgrade\/|demo\.)|\/platform\/(jobs|outages)\./;

class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (LONG_RUNNING.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((one, other) => rank(one) - rank(other));
  }
}

export default defineConfig({
  test: {
    include: ['{domain,server,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    globalSetup: 'test/support/template-database.ts',
    // Loading the server takes longer than most files' tests, so a worker loads it once.
    isolate: false,
    // More would run PostgreSQL out of its default 100 connections.
    maxWorkers: 3,
    sequence: { sequencer: LongestFirst },
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
