/** Calls a server over plain HTTP, and gives each reply's status beside its fields. */
export function clientOf(url, headers = {}) {
  async function send(method, path, body = undefined) {
    const response = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }
  const client = {
    headers,
    send,
    with: (more) => clientOf(url, { ...headers, ...more }),
    at: (otherUrl) => clientOf(otherUrl, headers),
    as: ({ token }) => client.with({ Authorization: `Bearer ${token}` }),
    anonymous: async () => client.as(await send('POST', '/auth/anonymous')),
    login: (body) => send('POST', '/auth/login', body),
    code: async () => (await send('POST', '/referrals/code')).code,
    redeem: (code) => send('POST', '/referrals/redeem', { code }),
    days: async () => (await send('GET', '/entitlement')).freeDaysLeft,
    strangersCode: async () => (await clientOf(url).anonymous()).code(),
  };
  return client;
}
