import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '@/server/listen';
import { createApi } from '.';

async function apiAnswering(handler) {
  const { port, close } = await listen(handler, { port: 0, host: '127.0.0.1' });
  onTestFinished(close);
  return createApi(`http://127.0.0.1:${port}/`);
}

test.each([
  ['a Wi-Fi sign-in page', 200, '<html>Welcome</html>'],
  ['a reply of another shape', 200, '{"version":1,"guides":[]}'],
  ['a proxy’s own 404', 404, 'Not Found'],
  ['a proxy’s own 401', 401, '{"error":"login required"}'],
  ['a server without its database', 503, '{"error":"unavailable"}'],
])('%s counts as no connection', async (_name, status, body) => {
  const api = await apiAnswering((_request, response) => response.writeHead(status).end(body));
  await expect(api.guides()).rejects.toThrow(/^Needs a connection$/);
  await expect(api.redeem('ACDE3467', { token: 'any' })).rejects.toThrow(/^Needs a connection$/);
});

test('a reply that stalls is given up after ten seconds', async () => {
  const api = await apiAnswering((_request, response) => response.write('{', () => vi.advanceTimersByTime(10_000)));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await expect(api.guides().finally(vi.useRealTimers)).rejects.toThrow('Needs a connection');
});
