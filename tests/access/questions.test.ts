import * as fc from 'fast-check';
import { accessModelOf } from '@/services/access/model/model';
import { answerTo } from '@/services/access/questions/answer';
import { obstaclesTo } from '@/services/access/questions/obstacles';
import { readParty, typedAddress } from '@/services/access/questions/parties';
import { proposeRule } from '@/services/access/questions/proposal';
import { reachOf } from '@/services/access/questions/reach';
import { readService, writeService } from '@/services/access/questions/services';
import { describeReachLine, ruleName } from '@/services/access/words/lines';
import { nearMisses } from '@/services/access/words/misses';
import { reasonsFor, summarise } from '@/services/access/words/reasons';
import { abilitiesOf, inferredRelease } from '@/services/headscale/releases';
import { allow, OFFICE, officePolicy, situationOf } from './worlds';

const [BRUNO, CHEN, DB] = ['user=2', 'user=3', 'node=4'];
const office = (more?, minor = 28, patches = {}) =>
  situationOf(
    minor,
    { ...OFFICE, devices: OFFICE.devices.map((each) => ({ ...each, ...patches[each.name] })) },
    officePolicy(more),
  );

function ask(situation, from, to, service, clock = { now: 10, isStale: false }) {
  const model = accessModelOf(situation);
  const question = { from: readParty(from), to: readParty(to), service: readService(service) };
  const answer = answerTo(question, model);
  const inquiry = { question, answer, model, tailnet: situation.tailnet };
  return {
    verdict: answer.verdict,
    summary: summarise(inquiry),
    chain: reasonsFor(inquiry).chain.map((link) => link.name ?? ruleName(link.rule)),
    misses: nearMisses(inquiry).map(({ rule, note }) => `${ruleName(rule)}: ${note}`),
    obstacles: obstaclesTo(inquiry, clock).map(({ kind, nodes, isTotal }) => [
      kind,
      ...nodes.map((node) => node.givenName),
      isTotal,
    ]),
    proposal: proposeRule(question, answer.asked.families, model),
  };
}

test('an allowed answer gives the chain, and a blocked one the nearest misses', () => {
  expect(ask(office(), BRUNO, DB, '22')).toMatchObject({
    verdict: 'allowed',
    chain: ['bruno', 'group:dev', 'Rule 2', 'tag:db', 'db'],
  });
  expect(ask(office(), BRUNO, DB, '5432')).toMatchObject({
    verdict: 'blocked',
    misses: ['Rule 2: Allows only port 22.', 'Rule 1: Allows group:admin, and bruno is not in it.'],
  });
});

test('it says which of a user’s devices are allowed, when IPv6 differs, and when there is no device', () => {
  expect(ask(office({ acls: [allow('100.64.0.2', '*:*')] }, 29), BRUNO, DB, '22')).toMatchObject({
    verdict: 'partial',
    summary: 'Allowed from bruno-laptop, but not from bruno-phone. Over IPv6: blocked.',
  });
  expect(ask(office({ acls: [allow('chen@', '*:*')] }), CHEN, DB, '22')).toMatchObject({
    verdict: 'allowed',
    summary: expect.stringContaining('chen has no untagged device'),
  });
  expect(ask(office(), DB, 'tag=tag:db', '22').verdict).toBe('nobody');
  expect(ask(office(), 'user=99', 'node=99', '22').verdict).toBe('nobody');
});

test('it explains a name that does not mean what it seems to', () => {
  const broken = {
    groups: { 'group:dev': ['bruno@', 'gone@'] },
    acls: [allow('group:dev', 'tag:db:22', 'autogroup:self:*')],
  };
  expect(ask(office(broken, 27), BRUNO, DB, '22').misses[0]).toContain('gone@ in it is not one known user');
  const tagged = office({}, 27, { 'bruno-phone': { tags: ['tag:kiosk'] } });
  expect(ask(tagged, 'node=3', DB, '22').misses[0]).toContain('bruno-phone is tagged');
  const twins = situationOf(28, { ...OFFICE, users: [...OFFICE.users, { name: 'bruno' }] }, officePolicy());
  expect(ask(twins, BRUNO, DB, '22').misses[0]).toContain('more than one user answers to');
});

test('it names what blocks outside the policy', () => {
  expect(ask(office(), BRUNO, '10.2.0.7', '443')).toMatchObject({
    verdict: 'blocked',
    summary: 'The policy allows it, but no approved route leads to 10.2.0.7.',
    obstacles: [['notApproved', 'router', true]],
  });
  expect(ask(office(), BRUNO, '10.9.0.0/24', '443').obstacles).toEqual([['noRoute', true]]);
  expect(ask(office(), 'user=1', 'internet=', '443').obstacles).toEqual([['noExitNode', true]]);
  const down = office({}, 28, { router: { online: false }, 'bruno-phone': { expiry: 5 } });
  expect(ask(down, BRUNO, 'host=lan', '443').obstacles).toEqual([
    ['expired', 'bruno-phone', false],
    ['routersDown', 'router', true],
  ]);
  expect(ask(down, 'node=2', 'host=lan', '443', { now: 10, isStale: true }).obstacles).toEqual([]);
  const ssh = [{ ...allow('chen@', 'tag:db'), users: ['root'] }];
  expect(ask(office({ ssh }), CHEN, DB, 'root@').obstacles).toEqual([['sshPortClosed', true]]);
});

test('a model outlasts a refresh in which a router goes down, and its answer does not', () => {
  const before = office({ acls: [allow('bruno@', 'lan:443')] });
  const nodes = before.tailnet.nodes.map((node) => ({ ...node, online: node.givenName !== 'router' }));
  const after = { ...before, tailnet: { ...before.tailnet, nodes } };
  expect(ask(before, BRUNO, 'host=lan', '443').obstacles).toEqual([]);
  expect(ask(after, BRUNO, 'host=lan', '443').obstacles).toEqual([['routersDown', 'router', true]]);
  expect(accessModelOf(after) === accessModelOf(before)).toBe(true);
});

test('a group with an unknown member is skipped where real servers skip it', () => {
  const groups = { 'group:dev': ['bruno@', 'gone@'] };
  const acls = [allow('group:dev', 'lan:443')];
  const uselessLogin = { ...allow('ana@', 'autogroup:self'), users: ['*'] };
  expect(ask(office({ groups, acls, ssh: [uselessLogin] }, 27), BRUNO, 'host=lan', '443').verdict).toBe(
    'blocked',
  );
  const grants = [{ src: ['bruno@'], dst: ['lan'], ip: ['22'], via: ['tag:db'] }];
  expect(ask(office({ groups, acls, grants }, 29), BRUNO, 'host=lan', '443').obstacles).toEqual([
    ['otherRouter', 'router', true],
  ]);
});

test('what it does not model makes only the answers that it could change unknown', () => {
  const odd = office({ acls: [allow('autogroup:admin', 'tag:db:22'), allow('ana@', '*:*')] });
  const verdicts = [
    [BRUNO, '22'],
    [BRUNO, '80'],
    ['user=1', '22'],
  ].map(([from, port]) => ask(odd, from, DB, port).verdict);
  expect(verdicts).toEqual(['unknown', 'blocked', 'allowed']);
  const unclear = [
    situationOf(26, OFFICE, '{"acls": [], "ACLs": []}'),
    situationOf(26, OFFICE, { acls: [allow('bruno', '*:*')] }),
    situationOf(28, OFFICE, '{"acls": ['),
    { ...office(), policy: { text: '', unreadable: 'No such file' } },
    { ...office(), abilities: abilitiesOf(inferredRelease(23, 25, 'probe')) },
  ];
  for (const situation of unclear) expect(ask(situation, BRUNO, DB, '22').verdict).toBe('unknown');
});

test('a server with no policy allows all traffic, and no login', () => {
  const verdicts = ['22', 'root@'].map(
    (service) => ask(situationOf(26, OFFICE, ''), BRUNO, DB, service).verdict,
  );
  expect(verdicts).toEqual(['allowed', 'blocked']);
});

test.each([
  [BRUNO, DB, 'udp 53', 'tcp 53'],
  ['node=3', 'host=lan', 'ping', '80'],
  ['group=group:dev', DB, 'deploy@', 'root@'],
])('the rule offered for %s to %s allows %s and not %s', (from, to, service, other) => {
  const { section, content } = ask(office({ acls: [] }), from, to, service).proposal;
  const drafted = office({ acls: [], [section]: [content] });
  expect([service, other].map((each) => ask(drafted, from, to, each).verdict)).toEqual([
    'allowed',
    'blocked',
  ]);
});

test('the lists speak of groups, widest first, with logins', () => {
  const situation = office({ ssh: [{ ...allow('chen@', 'tag:db'), users: ['autogroup:nonroot'] }] });
  const model = accessModelOf(situation);
  const list = (ends) => {
    const reach = reachOf(ends, model);
    return reach.lines.map((line) =>
      Object.values(describeReachLine(line, reach, model, situation.tailnet)).flat(),
    );
  };
  expect(list({ to: readParty(DB) })).toEqual([
    ['Everyone in group:admin', 'All ports · Rule 1'],
    ['Everyone in group:dev', 'Port 22 · Rule 2'],
    ['chen', 'SSH as anyone but root · SSH rule 1', 'Port 22 is closed, so the login fails'],
  ]);
  expect(list({ from: readParty(BRUNO) })).toEqual([
    ['tag:db', 'Port 22 · Rule 2'],
    ['10.1.0.0/24', 'Port 443 · Rule 2'],
  ]);
});

test('ports and addresses are read as people type them', () => {
  const typed = [' 22\n', ':22', 'TCP/22', 'port 22', '２２', '\u200B22', '22/tcp'];
  expect(new Set(typed.map((text) => writeService(readService(text))))).toEqual(new Set(['TCP 22']));
  expect(['0', '65536', '22,80', 'tcp 22 udp', 'web', ''].filter(readService)).toEqual([]);
  expect(
    [' 10.1.0.9 / 24 ', '[FD00:0::1]', '10.1', '10.1.0.256', '10.0.0.0/33', '010.0.0.1'].map(typedAddress),
  ).toEqual(['10.1.0.0/24', 'fd00::1', null, null, null, null]);
  const inFull = (address) => new URL(`http://[${address}]`).hostname;
  fc.assert(
    fc.property(
      fc.ipV4(),
      fc.ipV6(),
      (v4, v6) => typedAddress(v4) === v4 && (v6.includes('.') || inFull(typedAddress(v6)) === inFull(v6)),
    ),
    { seed: 12 },
  );
});

test('what a patch of 0.29 has fixed is no longer said to be in the way', () => {
  const routes = ['0.0.0.0/0', '::/0', '172.20.0.0/24'];
  const on = (version, more) => ({
    ...office(more, 29, { db: { routes, approved: routes } }),
    abilities: abilitiesOf({ oldest: 29, newest: 29, source: 'reported', version }),
  });
  const steered = { grants: [{ src: ['chen@'], dst: ['autogroup:internet'], ip: ['*'], via: ['tag:db'] }] };
  expect(
    ['0.29.3', '0.29.4'].map((version) => ask(on(version, steered), CHEN, '8.8.8.8', '443').obstacles),
  ).toEqual([[['viaRouterHidden', 'db', true]], []]);
  const broken = {
    groups: { 'group:dev': ['chen@', 'gone@'] },
    acls: [allow('chen@', '*:443')],
    grants: [{ src: ['group:dev'], dst: ['172.20.0.0/24'], ip: ['*'], via: ['tag:other'] }],
  };
  expect(
    ['0.29.4', '0.29.5'].map((version) => ask(on(version, broken), CHEN, '172.20.0.1', '443').obstacles),
  ).toEqual([[], [['otherRouter', 'db', true]]]);
  const mixed = { acls: [allow('chen@', '8.0.0.0/5:443')] };
  expect(
    ['0.29.4', '0.29.5'].map((version) => ask(on(version, mixed), CHEN, '8.8.8.8', '443').verdict),
  ).toEqual(['blocked', 'allowed']);
});
