import { execFileSync } from 'node:child_process';
import { commandsToRevoke, openKeysOf } from '@/services/nodes/joinKeys';
import { comebacksIn } from '@/services/nodes/revocations';
import { statusOf } from '@/services/nodes/status';
import { revocations } from '@/stores/nodes/revocations';
import { serverById } from '@/stores/servers/servers';
import { accept, named } from '../contract/releaseFacts';
import { contract, testIf } from '../contract/suite';
import { expiryOf, manage, routeOf } from '../support/changes';
import { AT_FIRST, DONE, liveOffice, policyOf } from './liveOffice';

const SUBNET = '10.0.0.0/24';
const HOUR = 3_600_000;

const comebacksOf = async (app) => comebacksIn(revocations.get(app.id) ?? [], (await app.refresh()).tailnet);

/** Sets the phone's clock wrong, and leaves the server's right. */
function skewPhone({ fake }, ms) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + ms);
  if (fake) fake.state.clockAheadMs = -ms;
}

contract('a node', (start, minor) => {
  const forgetsAtRestart = minor === 27 || minor === 28;
  afterEach(() => Date.now.mockRestore?.());

  test('keeps its access when renamed, and loses it when deleted', async () => {
    const { app, expectAccess, expectLasting } = await liveOffice(start, policyOf(minor));
    const [laptop, phone] = app.nodes('laptop', 'phone');
    expect(await app.run({ kind: 'renameNode', node: laptop, newName: 'work' })).toMatchObject(DONE);
    await expectAccess(AT_FIRST);
    expect(await app.run({ kind: 'delete', nodes: [phone] })).toMatchObject(DONE);
    await expectLasting({ ...AT_FIRST, phone: [] }, 'bo', [22]);
  });

  test('is cut off by an expiry, and the app says so if a restart lets it back in', async () => {
    const { app, devices, restart, expectAccess } = await liveOffice(start, policyOf(minor));
    const expired = { ...AT_FIRST, laptop: [], phone: [] };
    expect(await app.run({ ...expiryOf(app.nodes('laptop', 'phone')), user: app.user('ana') })).toMatchObject(
      DONE,
    );
    await expectAccess(expired);
    await devices.join('newcomer', { user: 'ana', byKey: true });
    await expectAccess({ ...expired, newcomer: [5432] });
    expect(await comebacksOf(app)).toEqual([]);

    await restart();
    await expectAccess(forgetsAtRestart ? AT_FIRST : expired);
    const comebacks = await comebacksOf(app);
    expect(comebacks.map(({ node }) => node.givenName)).toEqual(forgetsAtRestart ? ['laptop', 'phone'] : []);
    for (const { change } of comebacks) await app.run(change);
    await expectAccess(expired);
    expect(await comebacksOf(app)).toEqual([]);
  });

  test('routes a subnet while that is approved, and the app says so if a restart brings it back', async () => {
    const policy = policyOf(minor, {
      rules: [accept('group:dev', `${SUBNET}:*`, 'router:1')],
      hosts: { db: '100.64.0.1', router: '100.64.0.5' },
    });
    const { app, devices, restart } = await liveOffice(start, policy, {
      devices: { router: { user: 'it', routes: [SUBNET] } },
    });
    const expectRoutes = async (routes, from = 'laptop') => {
      const read = ({ reaches, routesVia }) => [reaches(from, 'router', 1), routesVia('router', from)];
      expect(await devices.observe(read, [true, routes])).toEqual([true, routes]);
    };
    await expectRoutes([]);
    await app.refresh();
    expect(await app.run(routeOf(app.nodes('router'), SUBNET, true))).toMatchObject(DONE);
    await expectRoutes([SUBNET]);
    await restart();
    await expectRoutes([SUBNET]);

    await app.refresh();
    expect(await app.run(routeOf(app.nodes('router'), SUBNET, false))).toMatchObject(DONE);
    await expectRoutes([]);
    await devices.join('newcomer', { user: 'ana', byKey: true });
    await expectRoutes([], 'newcomer');
    await restart();
    await expectRoutes(forgetsAtRestart ? [SUBNET] : []);
    const comebacks = await comebacksOf(app);
    expect(comebacks).toHaveLength(forgetsAtRestart ? 1 : 0);
    for (const { change } of comebacks) await app.run(change);
    await expectRoutes([]);
  });

  testIf(minor >= 29)(
    'keeps a chosen expiry, or none, through a restart, and with it its access',
    async () => {
      const { app, restart, expectAccess } = await liveOffice(start, policyOf(minor));
      const [laptop, phone] = app.nodes('laptop', 'phone');
      const expiry = Date.parse('2040-05-06T23:59:59Z');
      expect(await app.run(expiryOf([phone]))).toMatchObject(DONE);
      expect(await app.run({ kind: 'setExpiry', node: laptop, expiry })).toMatchObject(DONE);
      await expectAccess({ ...AT_FIRST, phone: [] });

      // As the dialog warns, this lets an expired device back in.
      expect(await app.run({ kind: 'setExpiry', node: phone, expiry: null })).toMatchObject(DONE);
      await expectAccess(AT_FIRST);
      await restart();
      await expectAccess(AT_FIRST);
      const { nodes } = (await app.refresh()).tailnet;
      expect([laptop, phone].map(({ id }) => nodes.find((node) => node.id === id).expiry)).toEqual([
        expiry,
        null,
      ]);
    },
  );

  testIf(process.env.HEADSCALE_BIN)('joined with a key that the app’s commands revoke', async () => {
    const laptop = { name: 'laptop', owner: 1, preAuthKey: { owner: 2, reusable: true } };
    const phone = { name: 'phone', owner: 1, preAuthKey: { owner: 2 } };
    const server = await start({ ...named('ana', 'bo'), nodes: [phone, laptop] });
    const app = await manage(server);
    const openKeys = () => openKeysOf(app.tailnet().nodes, app.tailnet().serverTime);
    const run = (command) => {
      const words = [...command.split(' ').slice(1), '-c', server.configPath, '-o', 'json'];
      return JSON.parse(execFileSync(process.env.HEADSCALE_BIN, words));
    };
    const [key] = openKeys();
    const { list, expire } = commandsToRevoke(key, app.tailnet().users, serverById(app.id).release);
    run(list ? expire.replace('KEY', run(list).find(({ id }) => String(id) === key.id).key) : expire);
    await app.refresh();
    // From 0.27 a node's record keeps its key as it was, until a restart.
    expect(openKeys()).toHaveLength(minor >= 27 ? 1 : 0);
    await server.restart();
    await app.refresh();
    expect(openKeys()).toEqual([]);
  });

  test('is judged expired by the server’s clock, whatever the phone’s says', async () => {
    const expiry = new Date(Date.now() + HOUR).toISOString();
    const server = await start({ users: [{ name: 'ana' }], nodes: [{ name: 'laptop', owner: 1, expiry }] });
    const statusIn = (app) => statusOf(app.tailnet().nodes[0], app.tailnet().serverTime);
    skewPhone(server, 2 * HOUR);
    const app = await manage(server);
    expect(statusIn(app)).toBe('offline');
    expect(await app.run({ ...expiryOf(app.nodes('laptop')), user: app.user('ana') })).toMatchObject(DONE);
    expect(Date.parse((await server.send('GET', '/node/1')).node.expiry)).toBeLessThan(Date.parse(expiry));

    skewPhone(server, -120_000);
    expect(statusIn(await manage(server))).toBe('expired');
  });
});
