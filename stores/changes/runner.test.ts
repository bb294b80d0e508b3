import { comebacksIn } from '@/services/nodes/revocations';
import { revocations } from '@/stores/nodes/revocations';
import { additionOf, expiryOf, moveOf, removalOf, renameOf, routeOf, toasts } from '@/tests/support/changes';
import { interceptWrites, storage } from '@/tests/support/device';
import { MINORS } from '@/tests/support/headscale';
import { office, OFFICE, officePolicy, WRITES } from '@/tests/support/office';
import { inTurn } from './turns';

const states = ({ reports }) => reports.map(({ state }) => state);

describe.each(MINORS)('on 0.%i', (minor) => {
  const CHANGES = {
    rename: (app) => renameOf(app.user('ana'), 'bea'),
    removal: (app) => removalOf(app.user('ana'), app.nodes('laptop', 'phone')),
    addition: () => additionOf('dee', ['group:dev']),
    ...(minor <= 27 && { move: (app) => moveOf(app.nodes('laptop', 'phone'), app.user('cy')) }),
  };
  const FAULTS = [
    { kind: 'refusal', times: 1 },
    { kind: 'unauthorized' },
    { kind: 'cut' },
    { kind: 'cut', afterActing: true },
  ];
  const held = ({ state }) => [
    state.policy.text,
    state.users.map(({ name }) => name),
    state.nodes.map(({ owner }) => owner),
    state.inForce.owners,
  ];

  test.each(Object.keys(CHANGES))(
    'a fault at any write of a %s gives nobody access, and the rest can be done',
    async (name) => {
      const clean = await office(minor);
      expect((await clean.app.run(CHANGES[name](clean.app))).outcome).toBe('done');
      for (const skip of clean.writes().keys()) {
        for (const fault of FAULTS) {
          const { app, fake, ports } = await office(minor);
          const change = CHANGES[name](app);
          const seen = new Set();
          fake.onRequest = () => seen.add(`${ports('desktop')}`);
          fake.fault = { ...fault, on: WRITES, skip };
          const { outcome, isUnfinished } = await app.run(change);
          fake.fault = null;
          if (outcome !== 'done')
            expect((await app.run(change, { resumes: isUnfinished })).outcome).toBe('done');
          expect([held(fake), app.unfinished(), [...seen]]).toEqual([held(clean.fake), [], ['22']]);
        }
      }
    },
  );
});

test('one node’s refusal lets the other nodes go on, and keeps the user', async () => {
  const { app, fake } = await office(27);
  fake.fault = { kind: 'refusal', on: /^DELETE .*node\/1/ };
  const result = await app.run(removalOf(app.user('ana'), app.nodes('laptop', 'phone')));
  expect(states(result)).toEqual(['done', 'refused', 'done', 'skipped']);
  expect(toasts()).toEqual(['Deleting ana did not succeed. Delete node laptop: database is locked']);
});

describe('a moved node', () => {
  test.each([
    [23, 'database'],
    [27, 'database'],
    [27, 'file'],
  ])('gets its new owner’s access on 0.%i with a %s policy', async (minor, policyMode) => {
    const { app, ports } = await office(minor, { policyMode });
    expect(await app.run(moveOf(app.nodes('laptop'), app.user('bo')))).toMatchObject({
      outcome: 'done',
      caveat: null,
    });
    expect([ports('laptop'), app.tailnet().users.length]).toEqual([[22], 3]);
  });

  test.each([24, 25, 26])(
    'is said to keep the old access on 0.%i, and can be expired with the move',
    async (minor) => {
      const { app, ports } = await office(minor);
      const { caveat } = await app.run(moveOf(app.nodes('laptop'), app.user('bo')));
      expect([ports('laptop'), caveat]).toEqual([
        [5432],
        expect.stringContaining('until Headscale restarts'),
      ]);
      await app.run(moveOf(app.nodes('phone'), app.user('bo'), { expireMoved: true }));
      expect(app.tailnet().nodes.map(({ expiry }) => expiry !== null)).toEqual([false, true, false, false]);
    },
  );
});

describe('a step leaves alone a node that', () => {
  test.each([
    ['was tagged', 28, (node) => (node.tags = ['tag:db']), 'tagged tag:db'],
    ['was tagged and kept its owner', 26, (node) => (node.tags = ['tag:db']), 'tagged tag:db'],
    ['went to someone else', 26, (node) => (node.owner = 2), 'gone to bo'],
  ])('%s', async (_, minor, alter, words) => {
    const { app, fake } = await office(minor);
    const change = removalOf(app.user('ana'), app.nodes('laptop', 'phone'));
    fake.fault = { kind: 'cut', on: /^DELETE .*node\/2/, times: 1 };
    await app.run(change);
    alter(fake.state.nodes[0]);
    expect((await app.finish(change)).problem).toContain(words);
    expect(fake.state.nodes[0].name).toBe('phone');
  });

  test('is another device with the same id', async () => {
    const { app, writes } = await office(27);
    const nodes = app.nodes('laptop', 'phone').map((node) => ({ ...node, machineKey: 'mkey:other' }));
    expect(states(await app.run({ kind: 'delete', nodes }))).toEqual(['changed', 'changed']);
    expect(writes()).toEqual([]);
  });
});

test('a user with the same id and name, created at another time, is not the one to delete', async () => {
  const { app, fake, writes } = await office(27, { nodes: [] });
  const change = removalOf(app.user('ana'));
  fake.state.users[0].createdAt = '2026-09-09T00:00:00Z';
  await app.run(change);
  expect(writes()).toEqual([]);
});

test.each([false, true])(
  'finishing an addition never creates a renamed user again (answer lost: %s)',
  async (isLost) => {
    const { app, fake, goDownAt, comeBack } = await office(27);
    const change = additionOf('dee', ['group:dev']);
    if (isLost) goDownAt(/^POST/, true);
    else fake.fault = { kind: 'cut', on: /^PUT/ };
    await app.run(change);
    comeBack();
    fake.state.users[3].name = 'deirdre';
    await app.refresh();
    expect((await app.finish(change)).problem).toContain('deirdre');
    expect(fake.state.users).toHaveLength(4);
  },
);

test('a name that someone else took first is not given the groups', async () => {
  const { app, fake, text } = await office(27);
  fake.onRequest = (line) =>
    line === 'POST /api/v1/user' && fake.state.users.push({ ...fake.state.users[0], id: 50, name: 'dee' });
  expect(await app.run(additionOf('dee', ['group:dev']))).toMatchObject({
    outcome: 'refused',
    isUnfinished: false,
  });
  expect(text()).toBe(officePolicy(27));
});

describe('the outcome', () => {
  test('of a write whose own first read fails is "not sent"', async () => {
    const { app, goDownAt, writes } = await office(27);
    goDownAt(/^GET .*node\/4$/);
    const result = await app.run(routeOf(app.nodes('server'), '10.0.1.0/24', true));
    expect([result.outcome, result.problem, writes()]).toEqual([
      'notSent',
      'Cannot reach server. Nothing was changed.',
      [],
    ]);
  });

  test.each([
    [true, 'done', 'Renamed to work'],
    [false, 'notSent', 'it does not show the change'],
  ])(
    'is unknown while the server is down, and told once it is back (landed: %s)',
    async (hasLanded, outcome, words) => {
      const { app, goDownAt, comeBack, writes } = await office(27);
      const told = [];
      goDownAt(/rename/, hasLanded);
      await app.run(
        { kind: 'renameNode', node: app.nodes('laptop')[0], newName: 'work' },
        { onResult: (result) => !told.push(result.outcome) },
      );
      comeBack();
      await app.refresh();
      await app.refresh();
      expect([told, toasts(), writes().length]).toEqual([
        ['unknown', outcome],
        [expect.stringContaining(words)],
        1,
      ]);
    },
  );

  test('of a rename whose answer was lost shows the step as done', async () => {
    const { app, fake } = await office(28);
    fake.fault = { kind: 'cut', on: /rename/, afterActing: true };
    expect(states(await app.run(renameOf(app.user('ana'), 'bea')))).toEqual(['done', 'done', 'skipped']);
  });
});

test('switches flipped on a server that hangs are not sent later', async () => {
  const { app, fake, writes } = await office(27);
  fake.fault = { kind: 'timeout' };
  const flips = [0, 1, 2].map((third) =>
    app.run(routeOf(app.nodes('server'), `10.0.${third}.0/24`, third > 0)),
  );
  await flips[0];
  fake.fault = null;
  expect((await Promise.all(flips)).map(({ outcome }) => outcome)).toEqual(['notSent', 'notSent', 'notSent']);
  expect(writes()).toEqual([]);
});

test('a change whose turn is late is given up before the one ahead of it times out', async () => {
  const { app, writes } = await office(27);
  jest.useFakeTimers();
  const ahead = inTurn(app.id, () => new Promise((resolve) => setTimeout(resolve, 15_000)));
  const behind = app.run(expiryOf(app.nodes('laptop')));
  await jest.advanceTimersByTimeAsync(15_000).finally(() => jest.useRealTimers());
  await ahead;
  expect([(await behind).outcome, writes()]).toEqual(['notSent', []]);
});

test('a change of several writes is stored before the first, and a full device stops no expiry', async () => {
  const { app, fake, writes } = await office(27);
  const restore = interceptWrites(() => {
    throw new Error('disk is full');
  });
  const outcomes = [
    await app.run(renameOf(app.user('ana'), 'bea')),
    await app.run(expiryOf(app.nodes('laptop', 'phone'))),
    await app.run({ kind: 'delete', nodes: app.nodes('desktop') }),
  ];
  restore();
  expect([outcomes.map(({ problem }) => problem), writes().length]).toEqual([
    [expect.stringContaining('disk is full'), null, null],
    3,
  ]);

  let stored;
  fake.onRequest = (line) => WRITES.test(line) && (stored ??= storage()[`server/${app.id}/user-changes`]);
  await app.run(renameOf(app.user('ana'), 'bea'));
  expect(stored).toContain('"newName":"bea"');
});

test('a node that only the phone’s clock thinks expired is expired', async () => {
  const expiry = new Date(Date.now() - 60_000).toISOString();
  const { app, fake, writes } = await office(27, {
    nodes: OFFICE.nodes.map((node) => ({ ...node, expiry })),
  });
  fake.state.clockAheadMs = -120_000;
  await app.run({ ...expiryOf(app.nodes('laptop', 'phone')), user: app.user('ana') });
  expect(writes()).toHaveLength(2);
});

test.each([26, 27, 28, 29])(
  'what a restart of 0.%i brings back is reported until it is revoked again',
  async (minor) => {
    const { app, fake } = await office(minor);
    const comebacks = async () => comebacksIn(revocations.get(app.id) ?? [], (await app.refresh()).tailnet);
    await app.run(expiryOf(app.nodes('laptop')));
    await app.run(routeOf(app.nodes('server'), '10.0.0.0/24', false));
    expect(await comebacks()).toEqual([]);
    fake.restart();
    const back = await comebacks();
    expect(back.map(({ node }) => node.givenName)).toEqual(
      [27, 28].includes(minor) ? ['laptop', 'server'] : [],
    );
    for (const { change } of back) await app.run(change);
    await app.run(routeOf(app.nodes('server'), '10.0.0.0/24', true));
    expect(await comebacks()).toEqual([]);
  },
);
