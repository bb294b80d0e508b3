import { routesOf } from '@/services/nodes/routes';
import { countTailnet, statusOf } from '@/services/nodes/status';
import { manage, routeOf } from '../support/changes';
import { contract } from './suite';

const EXIT = ['0.0.0.0/0', '::/0'];
const seed = {
  users: [{ name: 'ana' }, { name: 'bo' }],
  nodes: [
    { name: 'laptop', owner: 1 },
    {
      name: 'router',
      owner: 1,
      routes: ['10.0.0.0/24', '10.1.0.0/24', '10.2.0.0/24', ...EXIT],
      approved: ['10.2.0.0/24'],
    },
    { name: 'old', owner: 2, expiry: '2020-01-01T00:00:00Z' },
    { name: 'web', owner: 2, tags: ['tag:web'] },
  ],
};

contract('nodes', (start) => {
  test('are listed in one form', async () => {
    const server = await start(seed);
    const tailnet = await server.tailnet();
    expect(countTailnet(tailnet, tailnet.serverTime)).toEqual({
      nodes: 4,
      users: 2,
      online: 0,
      offline: 3,
      expired: 1,
      pendingRoutes: 3,
    });
    expect(tailnet.nodes[0]).toMatchObject({
      id: '1',
      givenName: 'laptop',
      userId: '1',
      expiry: null,
      createdAt: expect.any(Number),
      machineKey: expect.stringMatching(/^mkey:[0-9a-f]{64}$/),
      ipAddresses: ['100.64.0.1', 'fd7a:115c:a1e0::1'],
    });
    expect(tailnet.nodes[3]).toMatchObject({ tags: ['tag:web'], userId: server.minor >= 28 ? null : '2' });
  });

  test('are renamed, expired and deleted', async () => {
    const { client, node, tailnet } = await start(seed);
    await client.renameNode('1', 'work-laptop');
    await client.expireNode('1');
    const { nodes, serverTime } = await tailnet();
    expect([nodes[0].givenName, statusOf(nodes[0], serverTime)]).toEqual(['work-laptop', 'expired']);
    await expect(client.renameNode('1', 'router')).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringContaining('name is not unique: router'),
    });

    await client.deleteNode('1');
    expect(await node('1')).toBeUndefined();
    for (const write of [
      () => client.deleteNode('1'),
      () => client.expireNode('1'),
      () => client.setRouteApproval('1', EXIT, true),
    ]) {
      await expect(write()).rejects.toMatchObject({ kind: 'refused' });
    }
  });

  test('take an expiry date, or never, from 0.29, and are not logged out by one before', async () => {
    const { client, node, minor } = await start(seed);
    const date = Date.UTC(2040, 5, 1, 12);
    const outcome = await client.setNodeExpiry('1', date).then(
      () => {},
      (error) => error.message,
    );
    await client.setNodeExpiry('3', null).catch(() => {});
    expect([outcome, (await node('1')).expiry, (await node('3')).expiry]).toEqual(
      minor >= 29
        ? [undefined, date, null]
        : ['Headscale keeps a chosen expiry only from 0.29.', null, Date.UTC(2020, 0, 1)],
    );
  });

  test('move to another user up to 0.27', async () => {
    const { client, node, user, minor } = await start(seed);
    const outcome = await client.moveNode('1', await user('2')).then(
      () => {},
      (error) => error.message,
    );
    expect([outcome, (await node('1')).userId]).toEqual(
      minor <= 27 ? [undefined, '2'] : ['Headscale removed moving nodes in 0.28.', '1'],
    );
  });

  test('take two approvals at once, and switch both exit prefixes together', async () => {
    const server = await start(seed);
    const { client, node } = server;
    const app = await manage(server);
    const approved = async () => [...(await node('2')).approvedRoutes].sort();
    await Promise.all([
      app.run(routeOf(app.nodes('router'), '10.0.0.0/24', true)),
      app.run({ ...routeOf(app.nodes('router'), EXIT[0], true), prefixes: EXIT }),
    ]);
    expect(await approved()).toEqual(['0.0.0.0/0', '10.0.0.0/24', '10.2.0.0/24', '::/0']);
    expect(routesOf(await node('2')).map((route) => route.approved)).toEqual([true, false, true, true]);

    await client.setRouteApproval('2', EXIT, false);
    await client.setRouteApproval('2', ['10.2.0.0/24'], false);
    expect(await approved()).toEqual(['10.0.0.0/24']);
    await client.setRouteApproval('2', ['10.0.0.0/24'], false);
    expect(await approved()).toEqual([]);
  });
});
