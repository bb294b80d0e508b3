import { targetOf } from '@/services/changes/targets';
import { attentionFor } from '@/tests/support/attention';
import { inProcess } from '@/tests/support/headscale';

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const routing = (...routes) => ({ routes, approved: routes });

function serverWith(nodes) {
  const seed = { users: [{ name: 'ana' }], nodes: nodes.map((node) => ({ owner: 1, ...node })) };
  const { client, fake } = inProcess(28, seed);
  return { nodes: fake.state.nodes, read: async () => (await client.readTailnet()).tailnet };
}

test('sleeping laptops, lapsed phones, passing runners and a site’s one router raise nothing', async () => {
  const { read } = serverWith([
    { name: 'laptop', expiry: inDays(7.1) },
    { name: 'phone', expiry: inDays(-3) },
    { name: 'runner', tags: ['tag:ci'], preAuthKey: { owner: 1, ephemeral: true } },
    { name: 'gate', online: true, ...routing('10.0.0.0/24', '0.0.0.0/0', '::/0') },
    { name: 'desktop', ...routing('0.0.0.0/0', '::/0') },
  ]);
  expect(attentionFor(await read())).toEqual([]);
});

test('the same nodes are judged anew as time passes', async () => {
  const tailnet = await serverWith([
    { name: 'gate', online: true, expiry: inDays(10), ...routing('10.0.0.0/24') },
  ]).read();
  const titlesAfter = (days) =>
    attentionFor({ ...tailnet, serverTime: Date.parse(inDays(days)) }).map(({ title }) => title);
  expect([0, 5, 8, 11].map(titlesAfter)).toEqual([
    [],
    ['gate expires in 5 days'],
    ['gate expires in 2 days'],
    ['10.0.0.0/24 is down'],
  ]);
});

test('everything that needs attention is named once, worst first', async () => {
  const tailnet = await serverWith([
    { name: 'stolen', online: true },
    { name: 'new', routes: ['10.3.0.0/24', '0.0.0.0/0', '::/0'] },
    { name: 'laptop', expiry: inDays(6.9) },
    { name: 'db', tags: ['tag:db'], lastSeen: inDays(-2) },
    { name: 'east', ...routing('10.2.0.0/24') },
    { name: 'west', online: true, ...routing('10.2.0.0/24') },
    {
      name: 'gate',
      tags: ['tag:edge'],
      lastSeen: inDays(-0.125),
      ...routing('10.1.0.0/24', '0.0.0.0/0', '::/0'),
    },
  ]).read();
  const [stolen] = tailnet.nodes;
  const listed = attentionFor(tailnet, {
    policy: '{"hosts": {"cabin": "10.1.0.0/24"}}',
    revocations: [{ node: targetOf(stolen), nodeKey: stolen.nodeKey, prefixes: null }],
    findings: { refusals: 0, advice: 1, first: 'Nobody is called anna@.', digest: '' },
    unfinished: [{ kind: 'delete', nodes: tailnet.nodes.map(targetOf) }],
    keyExpiry: { at: 0, isAssumed: true, daysLeft: 3, phase: 'near' },
  });
  expect(listed.map(({ title }) => title)).toEqual([
    'cabin is down',
    'No exit node is online',
    '10.2.0.0/24 is on its last router',
    'stolen is no longer expired',
    'db is offline',
    'laptop expires in 7 days',
    'new has 2 pending routes',
    'The policy has 1 warning',
    'Deleting 7 nodes did not finish',
    'API key may expire in 3 days',
  ]);
  expect(listed[0].detail).toBe('10.1.0.0/24 · gate was last seen 3 hours ago.');
});

test.each([
  [routing('10.1.0.0/24'), { lastSeen: inDays(-1) }],
  [{ tags: ['tag:db'] }, { lastSeen: inDays(-1) }],
  [{ tags: ['tag:db'] }, { expiry: inDays(-1) }],
  [{ expiry: inDays(2) }, { expiry: inDays(3) }],
  [{ routes: ['10.1.0.0/24'] }, { routes: ['10.1.0.0/24', '10.0.0.0/8'] }],
])('a mute of %j outlasts a rename, and ends with %j', async (node, change) => {
  const { nodes, read } = serverWith([{ name: 'box', ...node }]);
  const idAfter = async (patch) => {
    Object.assign(nodes[0], patch);
    return attentionFor(await read())[0].id;
  };
  const id = await idAfter({});
  expect(await idAfter({ name: 'crate' })).toBe(id);
  expect(await idAfter(change)).not.toBe(id);
});
