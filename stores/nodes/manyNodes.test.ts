import { targetOf } from '@/services/changes/targets';
import { journalRecord } from '@/services/storage/changeRecords';
import { readRecord } from '@/services/storage/records';
import { expiryOf, moveOf } from '@/tests/support/changes';
import { office } from '@/tests/support/office';

const COUNT = 500;
const NODE_WRITE = /^(?:POST|DELETE) \/api\/v1\/node\/(\d+)/;
const FAULTS = [
  { kind: 'cut', afterActing: true },
  { kind: 'cut' },
  { kind: 'serverError', afterActing: true },
  { kind: 'unauthorized' },
  { kind: 'truncated', afterActing: true },
];

const CHANGES = {
  delete: { of: (nodes) => ({ kind: 'delete', nodes }), isLeft: () => true },
  expire: { of: expiryOf, isLeft: ({ expiry }) => expiry.startsWith('0001') },
  move: { of: moveOf, isLeft: ({ owner }) => owner === 1 },
};

/** 500 nodes to change and one to spare. `acted` gathers the node of each write that the server carries out. */
async function selection(kind) {
  const nodes = Array.from({ length: COUNT + 1 }, (_, index) => ({ name: `node-${index}`, owner: 1 }));
  const { app, fake } = await office(26, { nodes });
  const targets = app.tailnet().nodes.slice(1).map(targetOf);
  const acted = [];
  const listings = [];
  fake.onRequest = (line) => {
    const { fault } = fake;
    const isStopped = fault && !fault.skip && fault.times > 0 && !fault.afterActing;
    if (NODE_WRITE.test(line) && !isStopped) acted.push(NODE_WRITE.exec(line)[1]);
    if (line === 'GET /api/v1/node') listings.push(acted.length);
  };
  const expectWhole = () => {
    expect(acted.toSorted((a, b) => a - b)).toEqual(targets.map(({ id }) => id));
    expect(fake.state.nodes.filter(CHANGES[kind].isLeft).map(({ name }) => name)).toEqual(['node-0']);
    expect(app.unfinished()).toEqual([]);
  };
  return { app, fake, acted, listings, expectWhole, change: CHANGES[kind].of(targets, app.user('bo')) };
}

// Every write in turn takes a minute, and is tried when FAULT_AT_EVERY_WRITE is set.
const FAULTY_WRITES = process.env.FAULT_AT_EVERY_WRITE
  ? [...Array(COUNT).keys()]
  : [0, 1, 2, 124, 250, 376, 498, 499];

test.each(Object.keys(CHANGES))(
  '%s, for 500 nodes, loses nothing and repeats nothing at a fault',
  async (kind) => {
    const { app, fake, acted, change, expectWhole } = await selection(kind);
    for (const write of FAULTY_WRITES) {
      fake.fault = { ...FAULTS[write % FAULTS.length], on: NODE_WRITE, skip: write - acted.length, times: 1 };
      const { reports } = await app.run(change, { resumes: write > 0 });
      expect([fake.fault.times, reports.filter(({ state }) => state === 'done').length]).toEqual([
        0,
        acted.length,
      ]);
    }
    if (acted.length < COUNT) {
      // As after a kill, from what is stored.
      const [stored] = (await readRecord(journalRecord(app.id))).data;
      expect((await app.finish(stored.change)).outcome).toBe('done');
    }
    expectWhole();
  },
);

test('one refusal among 500 stops no other, and the list is read once before and once after', async () => {
  const { app, fake, listings, change, expectWhole } = await selection('delete');
  fake.fault = { kind: 'refusal', on: NODE_WRITE, skip: 250, times: 1 };
  const { reports } = await app.run(change);
  expect(reports.filter(({ state }) => state !== 'done')).toMatchObject([
    { label: 'Delete node node-251', state: 'refused', note: 'database is locked' },
  ]);
  expect(listings).toEqual([0, COUNT - 1]);
  await app.finish(change);
  expectWhole();
});

test.each(['delete', 'expire'])(
  '%s, for a serving router, ends with its standby serving after any fault',
  async (kind) => {
    const routes = ['10.0.0.0/24'];
    const nodes = ['east', 'west'].map((name) => ({
      name,
      owner: 1,
      online: true,
      routes,
      approved: routes,
    }));
    for (const fault of [...FAULTS, { kind: 'refusal' }]) {
      for (const skip of [0, 1]) {
        const { app, fake } = await office(28, { nodes });
        const change = CHANGES[kind].of(app.nodes('east'));
        fake.fault = { ...fault, on: NODE_WRITE, skip, times: 1 };
        const { outcome, isUnfinished } = await app.run(change);
        if (outcome !== 'done')
          expect((await app.run(change, { resumes: isUnfinished })).outcome).toBe('done');
        expect([app.tailnet().nodes.at(-1).servedRoutes, app.unfinished()]).toEqual([routes, []]);
      }
    }
  },
);
