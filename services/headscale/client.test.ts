import { inspect } from 'node:util';
import { newState } from '@/services/fake/state';
import { starterPolicy } from '@/services/policy/edits/edits';
import { API_KEY, inProcess, MINORS } from '@/tests/support/headscale';
import { threeUsers } from '@/tests/support/policies';
import { createHeadscaleClient } from './client';
import { mayHaveLanded } from './errors';
import { toMoment } from './replies';
import { api } from './transport';

/** Lets a test change what the fake says to one kind of request. */
function tamper(fake, pattern, change) {
  const handle = fake.handle.bind(fake);
  fake.handle = (request) => {
    const reply = handle(request);
    return pattern.test(`${request.method} ${request.url}`) ? { ...reply, ...change(reply, request) } : reply;
  };
}

test.each(MINORS)('a refresh of 0.%i makes 2 calls side by side, or 3 before 0.26', async (minor) => {
  const { client, requests, fake } = inProcess(minor, threeUsers);
  await client.readTailnet();
  requests.length = 0;
  fake.fault = { kind: 'timeout' };
  await client.readTailnet().catch(() => {});
  expect(requests).toEqual([
    'GET /api/v1/node',
    'GET /api/v1/user',
    ...(minor < 26 ? ['GET /api/v1/routes'] : []),
  ]);
});

test.each([
  [23, '0.23', 'shape'],
  [25, '0.24-0.25', 'shape'],
  [26, '0.26', 'probe'],
  [28, '0.28.0', 'reported'],
])('0.%i is shown as %s', async (minor, version, source) => {
  expect((await inProcess(minor, threeUsers).client.readTailnet()).release).toMatchObject({
    version,
    source,
  });
});

test.each(['dev', 'v0.27.2-0.20260101000000-abcdef123456', 'v0.23.0'])(
  'does not believe the version %s',
  async (version) => {
    const { client, fake } = inProcess(28, threeUsers);
    tamper(fake, /\/version/, () => ({ body: JSON.stringify({ version }) }));
    expect((await client.readTailnet()).release).toMatchObject({ version: '0.28', source: 'probe' });
  },
);

test('does not take a proxy’s 404 for an older release', async () => {
  const { client, fake } = inProcess(27);
  tamper(fake, /version|health/, () => ({ status: 404, body: '<html></html>' }));
  await expect(client.readTailnet()).rejects.toMatchObject({ kind: 'incompatible' });
});

test.each([
  [23, 24],
  [25, 26],
  [27, 28],
])('notices an upgrade from 0.%i to 0.%i on an ordinary refresh', async (from, to) => {
  const { client, fake } = inProcess(from, threeUsers);
  await client.readTailnet();
  fake.state.minor = to;
  expect((await client.readTailnet()).release.oldest).toBe(to);
});

test('addresses a user as the server does now, and only while they are who the admin saw', async () => {
  const { client, fake, requests } = inProcess(23, threeUsers);
  const [, bo, maria] = (await client.readTailnet()).tailnet.users;
  [fake.state.users[1].name, fake.state.users[0].name] = ['bob', 'bo'];
  await expect(client.deleteUser(bo)).rejects.toThrow('renamed or deleted elsewhere');
  fake.state.minor = 24;
  await client.deleteUser(maria);
  expect(requests.filter((line) => line.startsWith('DELETE'))).toEqual(['DELETE /api/v1/user/3']);
});

test('keeps approvals that a node no longer advertises', async () => {
  const { client, fake } = inProcess(26, {
    ...threeUsers,
    nodes: [{ name: 'r', owner: 1, routes: ['10.0.0.0/24'], approved: ['10.9.0.0/24'] }],
  });
  await client.setRouteApproval('1', ['10.0.0.0/24'], true);
  expect(fake.state.nodes[0].approved).toEqual(['10.0.0.0/24', '10.9.0.0/24']);
});

test('expiry goes by the server’s clock, wherever the phone’s stands', async () => {
  const nodes = ['11:59:00', '12:00:00.900', '12:01:00'].map((time) => ({
    name: 'a',
    owner: 1,
    expiry: `2001-01-01T${time}Z`,
  }));
  const { endpoint } = inProcess(28, { ...threeUsers, nodes });
  const adapter = async (config) => ({
    ...(await endpoint.adapter(config)),
    headers: { date: 'Mon, 01 Jan 2001 12:00:00 GMT' },
  });
  const { tailnet } = await createHeadscaleClient({ ...endpoint, adapter }).readTailnet();
  expect(tailnet.nodes.map(({ expiry }) => expiry < tailnet.serverTime)).toEqual([true, true, false]);
});

test('drops pre-auth keys, and takes unknown fields, null owners and odd dates', async () => {
  const { client, fake } = inProcess(27, threeUsers);
  tamper(fake, /node$/, ({ body }) => {
    const { nodes } = JSON.parse(body);
    return {
      body: JSON.stringify({
        nodes: [...nodes, { id: '9', user: null, expiry: 'soon', lastSeen: 5, ipAddresses: null, novel: {} }],
      }),
    };
  });
  const { tailnet } = await client.readTailnet();
  expect(JSON.stringify(tailnet)).not.toContain('preauth-secret');
  expect(tailnet.nodes.at(-1)).toMatchObject({
    givenName: '9',
    userId: null,
    expiry: null,
    lastSeen: null,
    ipAddresses: [],
  });
});

test('reads times of any precision and zone, and year 1 as never', () => {
  const times = [
    '2026-03-01T10:00:00.123456789Z',
    '2026-03-01T12:00:00.123+02:00',
    '0001-01-01T00:00:00Z',
    null,
  ];
  expect(times.map(toMoment)).toEqual([1772359200123, 1772359200123, null, null]);
});

test('keeps each value in one path segment', () => {
  expect(api`/user/${'a/../b?c#d é'}`).toBe('/api/v1/user/a%2F..%2Fb%3Fc%23d%20%C3%A9');
  for (const name of ['', '.', '..']) expect(() => api`/user/${name}`).toThrow('cannot be sent');
});

test('reads the error shape of 0.30', async () => {
  const { client, fake } = inProcess(29, threeUsers);
  const problem = (status, detail, message) => () => ({
    status,
    body: JSON.stringify({ title: 'Error', status, detail, errors: [{ message }] }),
  });
  tamper(fake, /^DELETE/, problem(400, 'deleting node', 'not today'));
  tamper(fake, /^GET .*policy$/, problem(500, 'loading ACL from database', 'acl policy not found'));
  await expect(client.deleteNode('1')).rejects.toMatchObject({
    kind: 'refused',
    message: 'deleting node: not today',
  });
  expect(await client.readPolicy()).toMatchObject({ mode: 'database', text: '' });
});

test('does not call an unreadable policy file "no policy"', async () => {
  const { client, fake } = inProcess(28);
  const message = 'reading policy from path "/etc/p": open /etc/p: permission denied';
  tamper(fake, /policy$/, () => ({ status: 500, body: JSON.stringify({ code: 2, message }) }));
  expect(await client.readPolicy()).toMatchObject({ mode: 'file', unreadable: message });
});

test('never uploads an empty policy', async () => {
  const { client, requests } = inProcess(26, { policy: starterPolicy() });
  await expect(client.writePolicy(' \n')).rejects.toThrow('never uploaded');
  expect(requests).toEqual([]);
});

test('times out even when the platform never ends a request that was aborted', async () => {
  const client = createHeadscaleClient({ ...inProcess(28).endpoint, adapter: () => new Promise(() => {}) });
  await expect(client.readPolicy()).rejects.toMatchObject({
    kind: 'unreachable',
    evidence: { timedOut: true },
  });
});

test('a missing key is "Key rejected", and nothing is sent', async () => {
  const { endpoint, requests } = inProcess(28);
  await expect(
    createHeadscaleClient({ ...endpoint, credentials: async () => null }).readTailnet(),
  ).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(requests).toEqual([]);
});

test('a keystore error is no missing key, and no write that may have landed', async () => {
  const { endpoint, requests } = inProcess(28);
  const credentials = () => Promise.reject(new Error('User interaction is not allowed.'));
  const error = await createHeadscaleClient({ ...endpoint, credentials })
    .deleteNode('1')
    .catch((failure) => failure);
  expect(error).toMatchObject({ kind: 'unreachable', message: 'Cannot read the saved key' });
  expect([mayHaveLanded(error), requests]).toEqual([false, []]);
});

describe.each([25, 27])('every call on 0.%i', (minor) => {
  const seed = {
    ...threeUsers,
    nodes: [{ name: 'r', owner: 1, routes: ['10.0.0.0/24'] }],
    policy: starterPolicy(),
  };
  const bo = { id: '2', name: 'bo', createdAt: null };
  const CALLS = {
    readTailnet: (client) => client.readTailnet(),
    readPolicy: (client) => client.readPolicy(),
    renameNode: (client) => client.renameNode('1', 'new-name'),
    expireNode: (client) => client.expireNode('1'),
    moveNode: (client) => client.moveNode('1', bo),
    deleteNode: (client) => client.deleteNode('1'),
    setRouteApproval: (client) => client.setRouteApproval('1', ['10.0.0.0/24'], true),
    createUser: (client) => client.createUser({ name: 'cy' }),
    renameUser: (client) => client.renameUser(bo, 'bob'),
    deleteUser: (client) => client.deleteUser(bo),
    writePolicy: (client) => client.writePolicy(`// new\n${seed.policy}`),
  };

  test.each([
    ['timeout', 'unreachable'],
    ['cut', 'unreachable'],
    ['serverError', 'unreachable'],
    ['truncated', 'unreachable'],
    ['wrongShape', 'incompatible'],
    ['notJson', 'incompatible'],
    ['unauthorized', 'unauthorized'],
  ])('fails on %s as %s, once and without the key', async (fault, kind) => {
    for (const [name, call] of Object.entries(CALLS)) {
      const { client, fake, requests } = inProcess(minor, seed);
      await client.readTailnet();
      const isRead = name.startsWith('read');
      fake.fault = { kind: fault, on: isRead ? /^GET/ : /^(?!GET)/ };
      const error = await call(client).catch((failure) => failure);
      expect([name, error?.kind]).toEqual([name, kind]);
      expect(requests.filter((line) => !line.startsWith('GET'))).toHaveLength(isRead ? 0 : 1);
      expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
      expect(fake.state).toEqual(newState(minor, seed));
    }
  });
});
