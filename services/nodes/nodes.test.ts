import { directoryOf } from '@/services/directory';
import { inferredRelease } from '@/services/headscale/releases';
import { abilitiesFor, inProcess } from '@/tests/support/headscale';
import { cutOffCautions, selectionCautions } from './cautions';
import { parseNodeExpiry } from './expiry';
import { searchNodes, sortNodes } from './listing';
import { nodeNameProblem } from './names';
import { routesOf } from './routes';
import { countTailnet, NODE_FILTERS, passesFilter } from './status';

const seed = {
  users: [{ name: 'josé' }],
  nodes: [
    { name: 'up', hostname: 'Büro-PC', owner: 1, online: true, expiry: '2999-01-01T00:00:00Z' },
    { name: 'lapsed', owner: 1, online: true, expiry: '2020-01-01T00:00:00Z' },
    {
      name: 'router',
      owner: 1,
      tags: ['tag:edge'],
      routes: ['0.0.0.0/0', '::/0', '10.0.0.0/24'],
      approved: ['10.9.0.0/24'],
    },
  ],
};
const read = async (given = seed) => (await inProcess(28, given).client.readTailnet()).tailnet;

test('counts and filters agree with the badge, and an exit node is one route', async () => {
  const tailnet = await read();
  const now = tailnet.serverTime;
  expect(countTailnet(tailnet, now)).toMatchObject({ online: 1, offline: 1, expired: 1, pendingRoutes: 2 });
  const ids = NODE_FILTERS.map((filter) =>
    tailnet.nodes
      .filter((node) => passesFilter(node, filter, now))
      .map(({ id }) => id)
      .join(),
  );
  expect(ids).toEqual(['1,2,3', '1', '3', '2', '3', '3', '3']);
  expect(routesOf(tailnet.nodes[2]).map(({ advertised, approved }) => [advertised, approved])).toEqual([
    [true, false],
    [false, true],
    [true, false],
  ]);
});

test.each([
  ['LAPSED ', '2'],
  ['buro', '1'],
  ['jose', '1,2'],
  ['100.64.0.3', '3'],
  ['a1e0::2', '2'],
  ['edge tagged', '3'],
  ['.*', ''],
  ['10.0.0.', '3'],
  ['10.0.0.255', '3'],
  ['10.0.1.0', ''],
  ['edge 10.0.0.128/25', '3'],
  ['\u200Bhttp://10.0.0.7:8080/admin\n', '3'],
  ['１０．０．０．７', '3'],
  ['8.8.8.8', ''],
])('searching for %j finds %s', async (query, ids) => {
  const tailnet = await read();
  expect(
    searchNodes(tailnet.nodes, query, directoryOf(tailnet))
      .map(({ id }) => id)
      .join(),
  ).toBe(ids);
});

test('names follow the spec and the release', () => {
  const accepted = (minor) =>
    ['a', '-ab', 'work-laptop', 'Work_Laptop', 'a.b', '', 'a'.repeat(64)].filter(
      (name) => !nodeNameProblem(name, abilitiesFor(minor)),
    );
  expect([23, 26, 28, 29].map(accepted)).toEqual([
    ['a', '-ab', 'work-laptop'],
    ['-ab', 'work-laptop'],
    ['work-laptop'],
    ['a', 'work-laptop'],
  ]);
});

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

test('nodes sort as a person would have them, and the unseen are those gone for 30 days', async () => {
  const never = '0001-01-01T00:00:00Z';
  const { nodes, serverTime } = await read({
    ...seed,
    nodes: [
      { name: 'web-10', owner: 1, createdAt: inDays(-50), lastSeen: inDays(-29), expiry: inDays(9) },
      { name: 'web-2', owner: 1, createdAt: inDays(-90), lastSeen: inDays(-80), online: true },
      { name: 'db', owner: 1, createdAt: inDays(-40), lastSeen: inDays(-31), expiry: inDays(-1) },
      { name: 'new', owner: 1, createdAt: inDays(-1), lastSeen: never },
    ],
  });
  const names = (list) => list.map(({ givenName }) => givenName).join(' ');
  expect(
    ['name', 'lastSeen', 'expiry', 'newest', 'oldest'].map((sort) => names(sortNodes(nodes, sort))),
  ).toEqual([
    'db new web-2 web-10',
    'web-2 web-10 db new',
    'db web-10 web-2 new',
    'new db web-10 web-2',
    'web-2 web-10 db new',
  ]);
  expect(names(nodes.filter((node) => passesFilter(node, 'unseen', serverTime)))).toBe('db');
});

test.each([
  ['2030-03-04', new Date(2030, 2, 4, 23, 59, 59)],
  [' 4 March 2030\n', new Date(2030, 2, 4, 23, 59, 59)],
  ['2030-01-10', new Date(2030, 0, 10, 23, 59, 59)],
  ['30d', new Date(2030, 1, 9, 12, 30, 15)],
  ['0d', /still to come/],
  ['2030-01-09', /has passed/],
  ['04/03/2030', /year-month-day/],
  ['', /year-month-day/],
  ['9999y', /Choose Never/],
])('an expiry typed as %j is %s', (typed, expected) => {
  const { value, error } = parseNodeExpiry(typed, new Date(2030, 0, 10, 12, 30, 15, 500).getTime());
  if (expected instanceof Date) expect(value).toBe(expected.getTime());
  else expect(error).toMatch(expected);
});

describe('before nodes are cut off', () => {
  const lan = { routes: ['10.0.0.0/24'], approved: ['10.0.0.0/24'] };
  const key = { id: 7, owner: 2, reusable: true, expiration: inDays(5) };
  const site = {
    users: [{ name: 'ana' }, { name: "o'hara; reboot" }],
    nodes: [
      { name: 'gate-a', owner: 1, online: true, ...lan },
      { name: 'gate-b', owner: 1, online: true, ...lan },
      { name: 'db', owner: 1, tags: ['tag:db'], preAuthKey: { ...key, id: 8, expiration: inDays(-1) } },
      { name: 'web', owner: 1, preAuthKey: { ...key, id: 9, reusable: false } },
      { name: 'ci-1', owner: 2, preAuthKey: key },
      { name: 'ci-2', owner: 2, preAuthKey: key },
    ],
  };
  const text = JSON.stringify({
    hosts: { lan: '10.0.0.0/24', pg: '100.64.0.3/32', all: '100.64.0.0/10' },
    acls: [{ action: 'accept', src: ['all'], dst: ['fd7a:115c:a1e0:0::4:443'] }],
  });

  async function cautionsFor(act, pattern, minor = 26) {
    const { tailnet } = await inProcess(minor, site).client.readTailnet();
    const nodes = tailnet.nodes.filter(({ givenName }) => pattern.test(givenName));
    const situation = { tailnet, policy: { text }, abilities: abilitiesFor(minor) };
    return cutOffCautions(act, nodes, situation, inferredRelease(minor, minor, 'probe'));
  }

  test('a subnet is named when its serving router or its last one goes', async () => {
    expect((await cautionsFor('expire', /gate-b/)).lines).toEqual([]);
    expect((await cautionsFor('expire', /gate-a/)).lines).toEqual([
      expect.stringContaining('10.0.0.0/24 on gate-a is withdrawn first'),
    ]);
    expect((await cautionsFor('delete', /gate-a/)).lines).toEqual([]);
    expect((await cautionsFor('delete', /gate-a/, 28)).lines.join()).toContain(
      'on gate-a is withdrawn first',
    );
    expect((await cautionsFor('expire', /gate/)).lines.join()).toContain('last router for lan (10.0.0.0/24)');
  });

  test('a node that the policy names by its own address is named, however that is spelt', async () => {
    expect((await cautionsFor('delete', /db|web|ci/)).lines).toEqual([
      expect.stringContaining('names db (as pg) and web (as fd7a:115c:a1e0:0::4) by address'),
    ]);
    expect((await cautionsFor('expire', /db/)).lines).toEqual([]);
  });

  test.each([
    [24, String.raw`headscale preauthkeys expire --user 'o'\''hara; reboot' KEY`],
    [26, 'headscale preauthkeys expire --user 2 KEY'],
    [28, 'headscale preauthkeys expire --id 7'],
  ])('on 0.%i the one key that is reusable and valid is revoked by %s', async (minor, expire) => {
    expect((await cautionsFor('delete', /./, minor)).openKeys).toMatchObject([
      { id: '7', commands: { expire } },
    ]);
  });

  test('a selection calls out routers, tagged nodes and those online', async () => {
    const { nodes, serverTime } = await read(site);
    expect(selectionCautions(nodes.slice(1), serverTime)).toEqual([
      'gate-b is a router.',
      'db is tagged, and may serve others.',
      'gate-b is online now.',
    ]);
  });
});
