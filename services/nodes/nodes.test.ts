import { directoryOf } from '@/services/directory';
import { search } from '@/services/typedText';
import { abilitiesFor, inProcess } from '@/tests/support/headscale';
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
const read = async () => (await inProcess(28, seed).client.readTailnet()).tailnet;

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
  expect(ids).toEqual(['1,2,3', '1', '3', '2', '3']);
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
])('searching for %j finds %s', async (query, ids) => {
  const tailnet = await read();
  expect(
    search(tailnet.nodes, query, directoryOf(tailnet).nodeSearchText)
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
