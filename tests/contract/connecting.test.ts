import { checkConnection } from '@/services/connection/check';
import { endpointFor } from '../support/headscale';
import { contract } from './suite';

const check = (server) => checkConnection(endpointFor(server), new AbortController().signal, () => {});

contract('connecting', (start) => {
  test.each([
    ['an empty server', {}],
    ['a server with only a user', { users: [{ name: 'ana' }] }],
    ['a server with nodes', { users: [{ name: 'ana' }], nodes: [{ name: 'laptop', owner: 1 }] }],
  ])('identifies the release of %s', async (_, seed) => {
    const server = await start(seed);
    const { release } = (await check(server)).findings;
    expect([release.oldest, release.newest]).toEqual(
      [24, 25].includes(server.minor) ? [24, 25] : [server.minor, server.minor],
    );
    expect(release.version).toContain(`0.${server.minor}`);
  });

  test('calls a malformed, unknown or wrong key "Key rejected"', async () => {
    const server = await start();
    const flipped = (at) =>
      server.apiKey.slice(0, at) + (server.apiKey[at] === 'A' ? 'B' : 'A') + server.apiKey.slice(at + 1);
    for (const apiKey of ['nonsense', flipped(0), flipped(server.apiKey.length - 5)]) {
      const { diagnosis } = await check({ ...server, apiKey });
      expect(diagnosis).toMatchObject({ headline: 'Key rejected', cause: 'keyRejected', step: 'key' });
      expect(diagnosis.detail).toBe(`HTTP ${server.minor <= 26 ? 500 : 401}: Unauthorized`);
    }
  });

  test('offers the bare address when a console path is pasted', async () => {
    const server = await start();
    const { diagnosis } = await check({ ...server, url: `${server.url}/admin` });
    expect(diagnosis).toMatchObject({ headline: 'Not a compatible server API', suggestion: server.url });
  });
});
