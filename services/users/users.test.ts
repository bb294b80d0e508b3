import { directoryOf } from '@/services/directory';
import { abilitiesFor, inProcess } from '@/tests/support/headscale';
import { policyNaming, threeUsers } from '@/tests/support/policies';
import { tagsLostByMove } from '@/services/nodes/moves';
import { impactOf, inheritedPlaces } from './impact';
import { listUsers } from './listing';
import { suggestUserName, userNameProblem } from './names';

async function start(minor, seed = {}) {
  const { client } = inProcess(minor, { ...threeUsers, policy: policyNaming(minor, 'ana'), ...seed });
  const { tailnet } = await client.readTailnet();
  const situation = { tailnet, policy: await client.readPolicy(), abilities: abilitiesFor(minor) };
  return { situation, users: tailnet.users };
}

test('a removal’s preview says which rules go entirely', async () => {
  const { situation, users } = await start(28);
  const lost = impactOf('remove', users[0], situation).places.filter(({ losesRule }) => losesRule);
  expect(lost.map(({ title }) => title)).toEqual([
    'Source in rule 1',
    'Source in SSH rule 1',
    'Destination in SSH rule 1',
  ]);
});

test('a rename’s preview knows of a user who is named by email alone', async () => {
  const policy = '{"groups": {"group:dev": ["a@example.com"]}}';
  const { situation, users } = await start(28, {
    users: [{ name: 'ana', email: 'a@example.com' }],
    nodes: [],
    policy,
  });
  expect(impactOf('rename', users[0], situation)).toMatchObject({ places: [], untouchedCount: 1 });
});

test('a move costs a node the tags that it asked for and its new owner may not hand out', async () => {
  const policy =
    '{"groups": {"group:ops": ["bo@"]}, "tagOwners": {"tag:web": ["ana@"], "tag:ci": ["ana@", "group:ops"]}}';
  const nodes = [{ name: 'web', owner: 1, tags: ['tag:fixed'], requestTags: ['tag:web', 'tag:ci'] }];
  const { situation, users } = await start(26, { nodes, policy });
  expect(tagsLostByMove(situation.tailnet.nodes[0], users[1], situation)).toEqual(['tag:web']);
});

test('the preview lists each place with its line, and blocks a name that is also a host', async () => {
  const { situation, users } = await start(28);
  const { places } = impactOf('rename', users[0], situation);
  expect(places).toHaveLength(9);
  expect(places[3]).toMatchObject({
    title: 'Source in rule 1',
    line: 14,
    written: 'ana@ → bo@:22, ana-nas:*',
  });

  const old = await start(25, { policy: policyNaming(25, 'ana').replaceAll('ana-nas', 'ana') });
  expect(impactOf('remove', old.users[0], old.situation).blocker).toContain('also has a host named ana');
});

test('a new user is told what a mentioned name brings, through groups too', async () => {
  const { situation } = await start(28, { users: [{ name: 'bo' }], nodes: [] });
  expect(inheritedPlaces({ name: 'ana-maria' }, null, situation).map(({ title }) => title)).toEqual([
    'Member of group:dev',
    'Source in rule 2',
  ]);
  expect(inheritedPlaces({ name: 'maria' }, null, situation)).toEqual([]);
});

test('names follow the spec and the release, and a valid spelling is offered', () => {
  const refused = (minor) =>
    ['ana', 'a_b', 'a', '1a', 'Ana', '-a', 'a b', 'a'.repeat(64)]
      .filter((name) => userNameProblem(name, [], abilitiesFor(minor)))
      .slice(0, -4);
  expect([refused(23), refused(26), refused(28)]).toEqual([['a_b'], ['a', '1a'], []]);
  const offers = ['Ana Silva', ' José  O’Neil ', 'Ana.Silva@example.com', '山田', 'Bo'].map((typed) =>
    suggestUserName(typed, [{ name: 'bo' }], abilitiesFor(28)),
  );
  expect(offers).toEqual(['ana-silva', 'jose-oneil', 'ana.silva', null, null]);
});

test('every user has a label of their own, and the list sorts and filters', async () => {
  const oidc = { provider: 'oidc', name: '' };
  const users = [
    { name: 'bo' },
    { ...oidc, displayName: 'Ana' },
    { ...oidc, email: 'cy@x.test' },
    oidc,
    { ...oidc, name: 'bo', createdAt: '2026-06-01T00:00:00Z' },
  ];
  const { tailnet } = (await start(27, { users })).situation;
  const directory = directoryOf(tailnet);
  const labels = (filter, sort) => listUsers(tailnet.users, directory, filter, sort).map(directory.labelOf);
  expect(labels('all', 'name')).toEqual(['Ana', 'bo #1', 'bo #5', 'cy@x.test', 'User 4']);
  expect(labels('all', 'nodes').slice(0, 2)).toEqual(['bo #1', 'Ana']);
  expect(labels('empty', 'age')).toEqual(['bo #5', 'cy@x.test', 'User 4']);
  expect(labels('oidc', 'name')).not.toContain('bo #1');
});
