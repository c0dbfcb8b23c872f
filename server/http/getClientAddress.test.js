import { CHAT_REQUEST } from '../../test/support/apiSamples.js';
import { createTestServer } from '../../test/support/server/testServer.js';
import { getClientAddress } from './getClientAddress.js';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['192.0.2.1:50123', '192.0.2.1'],
  ['[2001:db8:1:2::6]:50123', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
])('%s is counted as %s', (ip, expectedAddress) => {
  expect(getClientAddress({ ip })).toBe(expectedAddress);
});

test.each([
  ['ignores X-Forwarded-For by default', '', '192.0.2.2', 429],
  ['ignores X-Forwarded-For from an untrusted peer', '10.1.0.0/16', '192.0.2.2', 429],
  ['separates clients behind a trusted proxy', 'loopback, 10.0.0.0/16', '192.0.2.2', 200],
  ['ignores an address that the client prepended', '10.0.0.0/16', '192.0.2.2, 192.0.2.1', 429],
])('the rate limit %s', async (description, trustedProxies, secondForwardedFor, expectedStatus) => {
  const { postJson } = await createTestServer({
    CHAT_REQUESTS_PER_MINUTE: '1',
    TRUSTED_PROXIES: trustedProxies,
  });
  const postThroughProxy = forwardedFor =>
    postJson('/chat', CHAT_REQUEST, {
      remoteAddress: '10.0.0.1',
      headers: { 'x-forwarded-for': forwardedFor },
    });
  await postThroughProxy('192.0.2.1');
  expect((await postThroughProxy(secondForwardedFor)).statusCode).toBe(expectedStatus);
});
