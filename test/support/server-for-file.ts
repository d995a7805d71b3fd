import { afterAll, afterEach, vi } from 'vitest';
import { startTestServer, type TestServerOptions } from './server';

/** One server for a test file: `const server = await serverForFile()`. Each test makes its own people. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(async () => {
    await server.settle();
    server.clock.reset();
    vi.restoreAllMocks();
  });
  afterAll(() => server.close());
  return server;
}
