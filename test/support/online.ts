import { test as offlineTest } from './app';
import { startTestServer } from './server';

/** A test that also asks for `server` has its `app` connected to a real one. */
export const test = offlineTest.extend<{ server: Awaited<ReturnType<typeof startTestServer>> }>({
  server: async ({ page }, run) => {
    const server = await startTestServer();
    await server.connect(page);
    await run(server);
    await server.stop();
  },
});
