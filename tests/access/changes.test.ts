import { altersAccess, effectsOf } from '@/services/access/changes/effects';
import { describeEffect, describeEffectLine } from '@/services/access/words/lines';
import { targetOf } from '@/services/changes/targets';
import { whyNotResume, whyNotStart } from '@/stores/changes/admission';
import { MINORS } from '../support/headscale';
import { chooser, generateTailnet, policyWriter } from './scenarios';
import { allow, OFFICE, officePolicy, saveOf, situationOf } from './worlds';

const office = situationOf(27, OFFICE, officePolicy());
const [ana, bruno] = office.tailnet.users;
const target = (at) => targetOf(office.tailnet.nodes[at]);
const renameOf = (user, newName, updatePolicy = true) => ({
  kind: 'rename',
  user,
  newName,
  sharedWith: [],
  updatePolicy,
});
const removalOf = (user, nodes, moveTo = null) => ({
  kind: 'remove',
  user,
  nodes,
  moveTo,
  deleteUser: true,
  updatePolicy: true,
});

const shown = (change, situation = office) =>
  effectsOf(change, situation).effects.flatMap((effect) =>
    effect.lines.map((line) => {
      const { title, detail, notes } = describeEffectLine(line, effect, situation.tailnet);
      return [effect.kind, describeEffect(effect, situation.tailnet).who, title, detail, ...notes].join(
        ' | ',
      );
    }),
  );
const saving = (more) => shown(saveOf(office, officePolicy(more)));

test('a user with no device shows when they join a group', () => {
  const groups = (admins) => ({ groups: { 'group:admin': admins, 'group:dev': ['ana@', 'bruno@'] } });
  expect(saving(groups(['ana@', 'chen@']))).toEqual(['gain | chen | Everything | All ports · Rule 1']);
  expect(saving(groups(['bruno@']))).toEqual([
    'gain | bruno | Everything | All ports · Rule 1 | Besides what is already allowed',
    'loss | ana | Everything | All ports · Rule 1 | Except what other rules still allow',
  ]);
});

test('a rule counts only for those who had no other, and the widest comes first', () => {
  const [admins] = officePolicy().acls;
  expect(saving({ acls: [admins, allow('chen@', 'lan:80'), allow('group:dev', 'tag:db:22,5432')] })).toEqual([
    'gain | bruno | tag:db | Port 5432 · Rule 3',
    'gain | chen | lan | Port 80 · Rule 2',
    'loss | bruno | 10.1.0.0/24 | Port 443 · Rule 2',
  ]);
  expect(
    altersAccess(
      saveOf(office, officePolicy({ acls: [...officePolicy().acls, allow('ana@', 'lan:22')] })),
      office,
    ),
  ).toBe(false);
});

test('a first rule cuts off everyone else', () => {
  const open = situationOf(27, OFFICE, '');
  expect(shown(saveOf(open, { acls: [allow('ana@', '*:*')] }), open)).toEqual([
    'loss | Everyone except ana | Everything | All ports · No rules',
  ]);
});

test('a rule for one’s own devices is one line', () => {
  const closed = situationOf(28, OFFICE, { acls: [] });
  expect(shown(saveOf(closed, { acls: [allow('autogroup:member', 'autogroup:self:22')] }), closed)).toEqual([
    'gain | All users | Their own devices | Port 22 · Rule 1',
  ]);
});

test('users, moves and routes', () => {
  expect(shown(renameOf(bruno, 'bo'))).toEqual([]);
  expect(shown(renameOf(bruno, 'bo', false))).toEqual([
    'loss | bruno | tag:db | Port 22 · Rule 2',
    'loss | bruno | 10.1.0.0/24 | Port 443 · Rule 2',
  ]);
  expect(
    shown({ kind: 'add', user: { name: 'di' }, groups: ['group:admin'], newestUserAt: null, created: null }),
  ).toEqual([
    'gain | The new user | Everything | All ports · Rule 1',
    'gain | ana | The new user’s devices | All ports · Rule 1',
  ]);
  expect(shown({ kind: 'move', nodes: [target(2)], moveTo: ana })).toEqual([
    'gain | bruno-phone | Everything | All ports · Rule 1 | Besides what is already allowed',
  ]);
  expect(shown({ kind: 'route', node: target(4), prefixes: ['10.2.0.0/24'], approved: true })).toEqual([
    'gain | ana | 10.2.0.0/24 | All ports · Rule 1',
    'gain | ana and bruno | 10.2.0.0/24 | Port 443 · Rule 2',
  ]);
});

test('a save says what the server may go on to do by itself', () => {
  const doubts = (more) => effectsOf(saveOf(office, officePolicy(more)), office).doubts.join();
  expect(doubts({ autoApprovers: { routes: { '10.0.0.0/8': ['infra@'] } } })).toContain(
    'pending routes of router',
  );
  expect(doubts({ autoApprovers: { routes: { '10.1.0.0/16': ['infra@'] }, exitNode: ['infra@'] } })).toBe('');
  expect(doubts({ tagOwners: { 'tag:db': ['group:dev'] } })).toContain('More users may hand out tag:db');
});

test('a plan is refused if a step on the way would give access that the outcome does not', () => {
  // On 0.27 this group gives nothing, but the names that stand in for it during a rename would.
  const situation = situationOf(27, OFFICE, {
    groups: { 'group:ops': ['ana@', 'gone@'] },
    acls: [allow('group:ops', '*:*'), allow('bruno@', 'autogroup:self:*')],
  });
  const refusal = /would let ana reach everything.*ignores group:ops today, because gone@ in it/;
  expect(whyNotStart(renameOf(ana, 'anna'), [], situation)).toMatch(refusal);
  expect(whyNotResume(renameOf(ana, 'anna'), { mayLandUntil: 0 }, situation)).toMatch(refusal);
});

test('a preview stands while devices go off line, and not when one changes hands', () => {
  const change = renameOf(bruno, 'bo', false);
  const withNodes = (fields) => ({
    ...office,
    tailnet: { ...office.tailnet, nodes: office.tailnet.nodes.map((node) => ({ ...node, ...fields })) },
  });
  const headcount = (situation) =>
    describeEffect(effectsOf(change, situation).effects[0], situation.tailnet).count;
  expect(effectsOf(change, withNodes({ online: false }))).toBe(effectsOf(change, office));
  expect([office, withNodes({ userId: bruno.id })].map(headcount)).toEqual(['2 devices', '4 devices']);
});

test('no step of a rename or removal gives access, under generated policies', () => {
  for (let seed = 0; seed < Number(process.env.ACCESS_ROUNDS ?? 14); seed += 1) {
    const [choose, minor] = [chooser(seed), MINORS[seed % MINORS.length]];
    const writer = policyWriter(minor, choose);
    const several = (section) => Array.from({ length: 6 }, writer[section]);
    const policy = {
      ...writer.definitions(),
      acls: several('acls'),
      ssh: several('ssh'),
      ...(minor >= 29 && { grants: several('grants') }),
    };
    // The one case that is refused, above.
    if (minor === 27)
      policy.groups = {
        'group:one': ['ada@', 'ben@'],
        'group:two': ['cleo@'],
        'group:stale': ['gone@'],
        'group:empty': [],
      };
    const situation = situationOf(minor, generateTailnet(choose), policy);
    const { users, nodes } = situation.tailnet;
    for (const user of users.slice(0, 4)) {
      const owned = nodes.filter(({ userId }) => userId === user.id).map(targetOf);
      for (const change of [
        renameOf(user, choose.one(['zed', 'gone'])),
        removalOf(user, owned, choose.one([null, users[4]])),
      ])
        expect([seed, change.kind, user.name, whyNotStart(change, [], situation)]).toEqual([
          seed,
          change.kind,
          user.name,
          null,
        ]);
    }
  }
});
