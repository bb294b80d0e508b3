import { directoryOf } from '@/services/directory';
import { policyObjection } from '@/services/fake/policyApi';
import { identitiesOf } from '@/services/policy/names/aliases';
import { openPolicy } from '@/services/policy/text/document';
import { referencesTo } from '@/services/policy/names/references';
import { removalOf, renameOf, run } from '@/tests/support/changes';
import { abilitiesFor, dialectOf, inProcess, MINORS } from '@/tests/support/headscale';
import { policyNaming, threeUsers } from '@/tests/support/policies';
import { impactOf, inheritedPlaces } from './impact';
import { listUsers } from './listing';
import { suggestUserName, userNameProblem } from './names';

async function start(minor, seed = {}) {
  const server = inProcess(minor, { ...threeUsers, policy: policyNaming(minor, 'ana'), ...seed });
  const { tailnet } = await server.client.readTailnet();
  const situation = { tailnet, policy: await server.client.readPolicy(), dialect: dialectOf(minor) };
  return { ...server, situation, users: tailnet.users, text: () => server.fake.state.policy.text };
}

/** For each user, the lists in the policy that match them. */
function accessByUser({ minor, users, policy }) {
  const dialect = dialectOf(minor);
  const isOwn = (identity) =>
    users.filter((user) => identitiesOf(user, dialect).includes(identity)).length === 1;
  return users.flatMap((user) =>
    referencesTo(openPolicy(policy.text), identitiesOf(user, dialect).filter(isOwn), dialect).map(
      ({ section, under, ports }) => `${user.id} ${section} ${under}${ports}`,
    ),
  );
}

const WRITES = /^(?!GET|POST \/api\/v1\/policy\/check)/;

describe.each(MINORS)('on 0.%i', (minor) => {
  const CHANGES = { rename: ([ana]) => renameOf(ana, 'bea'), removal: ([ana]) => removalOf(ana, ['1', '2']) };

  test.each(Object.keys(CHANGES))(
    'a fault at any write of a %s is safe, and the rest can be finished',
    async (name) => {
      const options = { dropOldName: true };
      const clean = await start(minor);
      await run(clean.client, CHANGES[name](clean.users), options);
      const writeCount = clean.requests.filter((line) => WRITES.test(line)).length;
      expect(writeCount).toBe(name === 'rename' ? 3 : 4);

      const faults = [
        { kind: 'refusal' },
        { kind: 'unauthorized' },
        { kind: 'cut' },
        { kind: 'cut', afterActing: true },
        { kind: 'refusal', afterActing: true, times: 1 },
      ];
      for (let skip = 0; skip < writeCount; skip += 1) {
        for (const fault of faults) {
          const { client, fake, users, text } = await start(minor);
          // bo has group:ops's attribute, and stands in for the group while that is paused.
          const before = [...accessByUser(fake.state), '2 nodeAttrs target'];
          const change = CHANGES[name](users);
          fake.onRequest = () => {
            expect(policyObjection(fake.state, text())).toBeNull();
            expect(before).toEqual(expect.arrayContaining(accessByUser(fake.state)));
          };
          fake.fault = { ...fault, on: WRITES, skip };
          const { outcome } = await run(client, change, options);
          // Never a false success.
          if (outcome === 'done')
            expect([text(), fake.state.users]).toEqual([clean.text(), clean.fake.state.users]);

          fake.fault = null;
          expect((await run(client, change, { ...options, isNew: false })).outcome).toBe('done');
          expect([text(), fake.state.users, fake.state.nodes]).toEqual([
            clean.text(),
            clean.fake.state.users,
            clean.fake.state.nodes,
          ]);
        }
      }
    },
  );
});

test('one node’s refusal lets the other nodes go on, and stops the policy and the user', async () => {
  const { client, fake, users } = await start(27);
  fake.fault = { kind: 'refusal', on: /^DELETE .*node\/1/ };
  const { outcome, reports } = await run(client, removalOf(users[0], ['1', '2']));
  expect([outcome, ...reports.map(({ state, error }) => error ?? state)]).toEqual([
    'partial',
    'database is locked',
    'done',
    'skipped',
    'skipped',
  ]);
});

test('a refused rename takes the new name back out of the policy', async () => {
  const { client, fake, users, text } = await start(28);
  fake.fault = { kind: 'refusal', on: /rename/ };
  expect((await run(client, renameOf(users[0], 'bea'))).outcome).toBe('untouched');
  expect(text()).toBe(policyNaming(28, 'ana'));
});

test('on 0.24-0.26 the policy carries both names until the old one is dropped', async () => {
  const { client, users, text } = await start(25);
  expect((await run(client, renameOf(users[0], 'bea'))).outcome).toBe('parked');
  expect(text()).toMatch(/"group:dev": \["bea".*, "ana", "ana-maria"\]/);
});

test('dropping the old name leaves a new user of that name their own places', async () => {
  const { client, fake, users, text } = await start(26);
  await run(client, renameOf(users[0], 'bea'));
  await client.createUser({ name: 'ana' });
  fake.changePolicy(text().replace('"groups": {', '"groups": {"group:new": ["ana@"],'));
  await run(client, renameOf(users[0], 'bea'), { isNew: false, dropOldName: true });
  expect(text()).toBe(policyNaming(26, 'bea').replace('"groups": {', '"groups": {"group:new": ["ana@"],'));
});

test('a user who shares a name never hands its access to the other', async () => {
  const seed = {
    users: [...threeUsers.users, { name: 'ana', provider: 'oidc', providerId: 'https://id/1' }],
  };
  for (const changeOf of [
    (ana) => renameOf(ana, 'bea', { sharedWith: ['4'] }),
    (ana) => removalOf(ana, ['1', '2']),
  ]) {
    const { client, fake, users } = await start(28, seed);
    fake.onRequest = () =>
      expect(accessByUser(fake.state).filter((entry) => entry.startsWith('4 '))).toEqual([]);
    expect((await run(client, changeOf(users[0]))).outcome).toBe('done');
  }
});

test('nothing is written when the policy, the name or the nodes are not as previewed', async () => {
  const { client, requests, users } = await start(28);
  await expect(run(client, renameOf(users[0], 'bea'), { previewed: '{}' })).rejects.toThrow(
    'Policy changed on server',
  );
  await expect(run(client, renameOf(users[0], 'bo'))).rejects.toThrow('already a user named bo');
  await expect(run(client, { kind: 'add', user: { name: 'bo' }, groups: ['group:dev'] })).rejects.toThrow(
    'already a user named bo',
  );
  await expect(run(client, removalOf(users[0], ['1']))).rejects.toThrow(
    "Move or delete this user's nodes first",
  );
  expect(requests.filter((line) => WRITES.test(line))).toEqual([]);
});

test('on 0.29 a user named in nodeAttrs is never renamed or deleted without the policy', async () => {
  const { client, fake, users } = await start(29, { nodes: [] });
  for (const change of [
    renameOf(users[0], 'bea', { updatePolicy: false }),
    removalOf(users[0], [], { updatePolicy: false }),
  ]) {
    expect((await run(client, change)).reports[0].error).toContain('would not start');
  }
  expect(fake.state.users[0].name).toBe('ana');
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
