import { reviewChange } from '@/services/changes/review';
import { additionOf, manage, removalOf, renameOf, toasts } from '@/tests/support/changes';
import sample from '@/tests/fixtures/stored-format-1.json';
import { storage } from '@/tests/support/device';
import { MINORS } from '@/tests/support/headscale';
import { later, office, OFFICE, officePolicy } from '@/tests/support/office';
import { policyNaming, threeUsers } from '@/tests/support/policies';
import { readRecord } from '@/services/storage/records';
import { journalRecord } from '@/services/storage/changeRecords';
import { journal } from './journal';

const withSelf = () =>
  officePolicy(27, { groups: { 'group:dev': ['ana@', 'bo@'] } }).replace(
    '"db:22"',
    '"db:22", "autogroup:self:*"',
  );

test.each(MINORS)('on 0.%i a name that is passed on carries no access with it', async (minor) => {
  const { app, ports } = await office(minor);
  await app.run(renameOf(app.user('ana'), 'ana-old'));
  await app.run(renameOf(app.user('bo'), 'ana'));
  await app.refresh();
  expect([ports('laptop'), ports('desktop'), app.tailnet().users.length, app.unfinished()]).toEqual([
    [5432],
    [22],
    3,
    [],
  ]);
});

test.each(MINORS)('on 0.%i a rename that leaves the policy alone takes effect at once', async (minor) => {
  const { app, ports } = await office(minor);
  await app.run(renameOf(app.user('bo'), 'bob', { updatePolicy: false }));
  expect(ports('desktop')).toEqual([]);
});

test.each([25, 28])('a rename that 0.%i refuses leaves nothing behind', async (minor) => {
  const { app, fake, text } = await office(minor);
  fake.fault = { kind: 'refusal', on: /rename\// };
  expect(await app.run(renameOf(app.user('ana'), 'bea'))).toMatchObject({
    outcome: 'refused',
    isUnfinished: false,
  });
  expect([text(), fake.state.users.length, app.unfinished()]).toEqual([officePolicy(minor), 3, []]);
});

test('a user who shares a name never hands its access to the other', async () => {
  const seed = {
    users: [...OFFICE.users, { name: 'bo', provider: 'oidc', providerId: 'https://id/1' }],
    nodes: [...OFFICE.nodes, { name: 'theirs', owner: 4 }],
  };
  for (const changeOf of [
    (app) => renameOf(app.user('bo'), 'bob', { sharedWith: ['4'] }),
    (app) => removalOf(app.user('bo'), app.nodes('desktop')),
  ]) {
    const { app, fake, ports } = await office(28, seed);
    const seen = [];
    fake.onRequest = () => seen.push(...ports('theirs'));
    expect([(await app.run(changeOf(app))).outcome, seen]).toEqual(['done', []]);
  }
});

describe('nothing is written', () => {
  const keyed = { nodes: OFFICE.nodes.map((node) => ({ ...node, preAuthKey: { owner: 1 } })) };
  const withEmail = { ...keyed, users: [{ name: 'ana', email: 'a@example.com' }, ...OFFICE.users.slice(1)] };
  const nearlyFull = `${officePolicy(28)}//`.padEnd(1024 * 1024 - 8) + '\n';
  const ownNodes = (app) => app.nodes('laptop', 'phone');
  const alone = { updatePolicy: false };
  test.each([
    ['to a taken name', 28, {}, (app) => renameOf(app.user('ana'), 'bo'), 'already a user named bo'],
    ['for a user who is there', 28, {}, () => additionOf('bo', ['group:dev']), 'already a user named bo'],
    [
      'with a node left out',
      28,
      {},
      (app) => removalOf(app.user('ana'), app.nodes('phone')),
      "this user's nodes first",
    ],
    ['to the name of a host', 25, {}, (app) => renameOf(app.user('cy'), 'db'), 'has a host named db'],
    ['for a new user with a host’s name', 23, {}, () => additionOf('db'), 'has a host named db'],
    [
      'to an address for a name',
      24,
      {},
      (app) => renameOf(app.user('cy'), '100.64.0.4'),
      'address for a name',
    ],
    [
      'when moved nodes hold the user’s key',
      27,
      keyed,
      (app) => removalOf(app.user('ana'), ownNodes(app), { moveTo: app.user('bo') }),
      'laptop, phone, desktop and server joined',
    ],
    [
      'when others’ nodes hold it',
      24,
      withEmail,
      (app) => removalOf(app.user('ana'), ownNodes(app)),
      'desktop and server joined',
    ],
    [
      'when a rename would cut off a group',
      27,
      { policy: withSelf() },
      (app) => renameOf(app.user('ana'), 'bea', alone),
      'everyone in group:dev',
    ],
    [
      'when a removal would',
      27,
      { policy: withSelf() },
      (app) => removalOf(app.user('ana'), ownNodes(app), alone),
      'everyone in group:dev',
    ],
    [
      'when the server would not start',
      29,
      { ...threeUsers, policy: policyNaming(29, 'ana') },
      (app) => renameOf(app.user('ana'), 'bea', alone),
      'would not start',
    ],
    [
      'when the policy would grow too large',
      28,
      { policy: nearlyFull },
      (app) => renameOf(app.user('ana'), 'bea'),
      'past the limit',
    ],
    [
      'when a test would fail afterwards',
      29,
      { policy: officePolicy(29, { tests: [{ src: 'group:dev', accept: ['db:5432'] }] }) },
      (app) => removalOf(app.user('ana'), ownNodes(app)),
      'test(s) failed',
    ],
  ])('%s', async (_, minor, seed, changeOf, words) => {
    const { app, writes } = await office(minor, seed);
    const { problem } = await app.run(changeOf(app));
    expect([problem, writes(), app.unfinished()]).toEqual([expect.stringContaining(words), [], []]);
  });

  test('when the policy is not as previewed', async () => {
    const { app, writes } = await office(28);
    const { problem } = await app.run(renameOf(app.user('ana'), 'bea'), { previewed: '{}' });
    expect([problem, writes()]).toEqual([expect.stringContaining('Policy changed on server'), []]);
  });
});

describe('a rename that is cut short', () => {
  async function cutShort(minor, seed?) {
    const started = await office(minor, seed);
    const change = renameOf(started.app.user('ana'), 'bea');
    started.fake.fault = { kind: 'timeout', late: true, on: /rename\//, times: 1 };
    await started.app.run(change);
    return { ...started, change };
  }

  test('keeps the whole group’s access on 0.27, and is undone to the byte', async () => {
    const { app, change, ports, text } = await cutShort(27, { policy: withSelf() });
    expect([ports('laptop'), ports('desktop')]).toEqual([[5432], [22, 5432]]);
    expect((await later(61_000, () => app.undo(change))).outcome).toBe('done');
    expect([text(), app.unfinished()]).toEqual([withSelf(), []]);
  });

  test('holds back other changes to the policy, from this device and from another', async () => {
    const { app, server, writes } = await cutShort(29);
    const other = await manage(server);
    expect((await app.run(renameOf(app.user('bo'), 'bob'))).problem).toContain('Renaming ana did not finish');
    expect((await app.run(additionOf('bea'))).problem).toContain('Renaming ana did not finish');
    expect((await other.run(renameOf(other.user('bo'), 'bob'))).problem).toContain('from another device');
    expect(writes()).toHaveLength(2);
  });

  test.each([26, 29])(
    'is not undone while it may land, and comes back if it lands later still, on 0.%i',
    async (minor) => {
      const { app, fake, change, ports } = await cutShort(minor);
      expect((await app.undo(change)).problem).toContain('may still be carried out');
      await later(61_000, () => app.undo(change));
      await app.refresh();
      expect(app.unfinished()).toEqual([]);
      fake.landLateRequests();
      await app.refresh();
      expect(app.unfinished()).toMatchObject([{ change }]);
      expect([(await app.finish(change)).outcome, ports('laptop')]).toEqual(['done', [5432]]);
    },
  );
});

test('a rename that another admin’s save crossed is reported, at once or at the next refresh', async () => {
  const { app, fake, ports } = await office(28);
  const change = renameOf(app.user('ana'), 'bea');
  fake.onRequest = (line) =>
    line === 'GET /api/v1/policy' &&
    !fake.state.policy.text.includes('ana@') &&
    fake.changePolicy(officePolicy(28));
  expect(await app.run(change)).toMatchObject({ outcome: 'refused', isUnfinished: true });
  expect(toasts()).toEqual([expect.stringContaining('no longer shows it')]);

  fake.onRequest = () => {};
  await app.finish(change);
  fake.changePolicy(officePolicy(28));
  await app.refresh();
  expect(app.unfinished()).toMatchObject([{ change }]);
  await app.finish(change);
  expect(ports('laptop')).toEqual([5432]);
});

describe('what format 1 left unfinished', () => {
  async function reopened(minor, seed) {
    const started = await office(minor, seed);
    const record = journalRecord(started.app.id);
    storage()[record.key] = sample.storage['server/s1/user-changes'];
    journal.set(started.app.id, (await readRecord(record)).data);
    return { ...started, entries: started.app.unfinished() };
  }
  const bothNames = officePolicy(25).replace('"ana"', '"ana", "bea"');
  const renamed = [{ name: 'bea' }, ...OFFICE.users.slice(1)];

  test('a rename that waited for its old name to be dropped is finished', async () => {
    const { app, entries, text, ports } = await reopened(25, { users: renamed, policy: bothNames });
    expect((await app.finish(entries[0].change)).outcome).toBe('done');
    expect([text(), ports('laptop')]).toEqual([officePolicy(25).replace('"ana"', '"bea"'), [5432]]);
  });

  test('the old name’s next holder keeps their groups', async () => {
    const { app, entries, text } = await reopened(25, {
      users: [...renamed, { name: 'ana' }],
      policy: bothNames,
    });
    expect((await app.finish(entries[0].change)).problem).toContain('has taken the name ana');
    expect(text()).toBe(bothNames);
  });

  test('a half-made rename is undone', async () => {
    const { app, entries, text } = await reopened(25, { policy: bothNames });
    await app.undo(entries[0].change);
    expect(text()).toBe(officePolicy(25));
  });

  test('a node goes by its name and owner', async () => {
    const nodes = Array.from({ length: 7 }, (_, index) => ({ name: `node-${index}`, owner: 3 }));
    const { app, fake, entries } = await reopened(27, { nodes });
    const stateNow = async () => reviewChange(entries[3], await app.refresh()).reports[0].state;
    expect(await stateNow()).toBe('changed');
    Object.assign(fake.state.nodes[6], { name: 'laptop', owner: 2 });
    expect(await stateNow()).toBe('waiting');
  });
});

test('a user whom someone else has deleted is not reported as taken out of the policy', async () => {
  const { app, fake } = await office(27, { nodes: [] });
  const change = removalOf(app.user('bo'));
  fake.state.users.splice(1, 1);
  expect(await app.run(change)).toMatchObject({ outcome: 'notSent', problem: 'bo has been deleted since.' });
});
