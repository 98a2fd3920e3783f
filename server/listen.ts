import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const GRACE_MS = 9000;

/** `close` lets requests under way finish, for a while. */
export async function listen(handler: RequestListener, address: { port: number; host?: string }) {
  // Proxies commonly reuse a connection for 60 seconds, and fail a request if this end closes it first.
  const server = createServer({ requestTimeout: 15_000, keepAliveTimeout: 65_000 }, handler);
  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
