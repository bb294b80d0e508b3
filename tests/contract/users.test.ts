import { countTailnet } from '@/services/nodes/status';
import { openPolicy } from '@/services/policy/text/document';
import { referencesTo } from '@/services/policy/names/references';
import { clientOf } from '@/stores/servers/clients';
import { serverById } from '@/stores/servers/servers';
import { additionOf, expiryOf, manage, removalOf, renameOf } from '../support/changes';
import { dialectOf, spelled } from '../support/headscale';
import { policyNaming, threeUsers } from '../support/policies';
import { contract } from './suite';

contract('users', (start) => {
  async function startWithPolicy() {
    const server = await start(threeUsers);
    await server.changePolicy(policyNaming(server.minor, 'ana'));
    const app = await manage(server);
    // Proves that the server can start on its policy after every write.
    const client = clientOf(serverById(app.id));
    for (const write of ['writePolicy', 'renameUser', 'deleteUser']) {
      const send = client[write];
      client[write] = (...args) => send(...args).finally(() => server.restart());
    }
    return { ...server, app, policyText: async () => (await client.readPolicy()).text };
  }

  test('are created, and a duplicate is refused in the server’s words', async () => {
    const { client, user, minor } = await start();
    await client.createUser({ name: 'ana', displayName: 'Ana Silva', email: 'ana@example.com' });
    expect(await user('1')).toMatchObject({
      name: 'ana',
      ...(minor >= 24 && { displayName: 'Ana Silva', email: 'ana@example.com' }),
    });
    await expect(client.createUser({ name: 'ana' })).rejects.toMatchObject({
      kind: 'refused',
      evidence: { status: minor >= 30 ? 409 : 500 },
      message: expect.stringMatching(/user already exists|UNIQUE constraint failed: users.name/),
    });
  });

  test('have the name rules that the app assumes', async () => {
    const { client, minor } = await start();
    const refused = [];
    for (const name of ['a_b', 'a', '1ab']) await client.createUser({ name }).catch(() => refused.push(name));
    expect(refused).toEqual(minor <= 24 ? ['a_b'] : minor <= 26 ? ['a', '1ab'] : []);
  });

  test('are told apart from a user whose name is their id', async () => {
    const { client, user, tailnet, minor } = await start({ users: [{ name: 'ana' }, { name: 'bo' }] });
    const names = async () => (await tailnet()).users.map(({ name }) => name).sort();
    const digits = minor === 25 || minor === 26 ? 'two' : '2';
    await client.createUser({ name: digits });
    await client.renameUser(await user('2'), 'bob');
    expect(await names()).toEqual([digits, 'ana', 'bob'].sort());
    await client.deleteUser(await user('3'));
    await client.createUser({ name: digits });
    await client.deleteUser(await user('2'));
    await client.renameUser(
      (await tailnet()).users.find(({ name }) => name === digits),
      'cy',
    );
    expect(await names()).toEqual(['ana', 'cy']);
  });

  test('cannot be deleted while they own nodes, tagged ones included up to 0.28', async () => {
    const seed = {
      users: [
        { name: 'ana' },
        { name: 'bo' },
        { name: 'cy', provider: 'oidc', providerId: 'https://id.test/1' },
      ],
      nodes: [
        { name: 'laptop', owner: 1 },
        { name: 'web', owner: 2, tags: ['tag:web'] },
        { name: 'db', owner: 3, tags: ['tag:db'] },
      ],
    };
    const { client, user, tailnet, minor } = await start(seed);
    await expect(client.deleteUser(await user('1'))).rejects.toThrow('user not empty: node(s) found');
    expect(await client.findHiddenNodes(await user('2'), await tailnet())).toEqual(minor === 28 ? ['2'] : []);
    expect(await client.findHiddenNodes(await user('3'), await tailnet())).toEqual(minor === 28 ? ['3'] : []);
    expect(
      await client.deleteUser(await user('2')).then(
        () => 'deleted',
        () => 'blocked',
      ),
    ).toBe(minor <= 28 ? 'blocked' : 'deleted');
  });

  test('join groups as they are added', async () => {
    const { app, minor, policyText } = await startWithPolicy();
    expect((await app.run(additionOf('cy', ['group:dev', 'group:ops']))).outcome).toBe('done');
    const { groups } = openPolicy(await policyText()).model;
    expect([...groups.values()].map((members) => members.at(-1))).toEqual([
      spelled(minor, 'cy'),
      spelled(minor, 'cy'),
    ]);
  });

  test('are renamed in every section of the policy', async () => {
    const { app, minor, user, node, policyText } = await startWithPolicy();
    expect(await app.run(renameOf(await user('1'), 'bea'))).toMatchObject({ outcome: 'done' });
    expect(await policyText()).toBe(policyNaming(minor, 'bea'));
    expect([(await user('1')).name, (await node('1')).userId]).toEqual(['bea', '1']);
  });

  test.each(['moved where the release can', 'deleted'])('are removed with their nodes %s', async (fate) => {
    const { app, minor, user, tailnet, policyText } = await startWithPolicy();
    const moveTo = fate !== 'deleted' && minor <= 27 ? await user('2') : null;
    expect(await app.run(removalOf(await user('1'), app.nodes('laptop', 'phone'), { moveTo }))).toMatchObject(
      {
        outcome: 'done',
      },
    );
    const { users, nodes } = await tailnet();
    expect(users.map(({ name }) => name)).toEqual(['bo', 'ana-maria']);
    expect(nodes.map(({ userId }) => userId)).toEqual(moveTo ? ['2', '2', '2'] : ['2']);
    expect(referencesTo(openPolicy(await policyText()), ['ana'], dialectOf(minor))).toEqual([]);
    // The comments on her own entries go with them.
    expect((await policyText()).match(/\/\/.*/g)).toEqual(['// ana wrote this']);
  });

  test('have all their nodes expired', async () => {
    const { tailnet, ...server } = await start(threeUsers);
    const app = await manage(server);
    await app.run(expiryOf(app.nodes('laptop', 'phone')));
    const after = await tailnet();
    expect(countTailnet(after, after.serverTime)).toMatchObject({ expired: 2, offline: 1 });
  });
});
