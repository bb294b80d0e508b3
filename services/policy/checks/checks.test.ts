import * as fc from 'fast-check';
import { abilitiesOf, inferredRelease } from '@/services/headscale/releases';
import { parseForCards } from '@/services/policy/outline/parseForCards';
import { summariseChange } from '@/services/policy/review/summary';
import { describeProblem } from '@/services/policy/text/document';
import { applyEdits } from '@/services/policy/text/splices';
import { abilitiesFor, dialectOf, inProcess } from '@/tests/support/headscale';
import { generatedFor } from '@/tests/verdicts/samples';
import { WORLD } from '@/tests/verdicts/vocabulary';
import { findingsAdded, findingsOf } from './findings';
import { guesserFor } from './likelyName';
import { refusalsOf } from './refusals';

// Whether a release refuses a policy is held by tests/verdicts/. These are about what is said, and where.

const tailnets = {};
beforeAll(async () => {
  for (const minor of [23, 25, 26, 27, 28, 29])
    tailnets[minor] = (await inProcess(minor, WORLD).client.readTailnet()).tailnet;
});

const rule = (src, dst, extra = {}) => ({ action: 'accept', src: [src], dst: [dst], ...extra });
const policy = (acls, rest = {}) => JSON.stringify({ acls, ...rest });
const find = (text, minor) => findingsOf(text, abilitiesFor(minor), tailnets[minor] ?? null);
/** Each finding as its severity, the text at its place, and its message. */
const said = (text, minor) =>
  find(text, minor).map(
    ({ severity, offset, length, message }) =>
      `${severity} ${text.slice(offset, offset + length)} ${message}`,
  );

test.each([
  ['{\n  "acls": [\n    {} {}\n]}', 'Line 3, column 8: Expected a comma.'],
  ['{“acls”: []}', 'Line 1, column 2: This is a curly quote'],
  ['{"acls”: []}', 'Line 1, column 7: This is a curly quote'],
  ['# hello\n{}', 'Comments start with //'],
  ["{'acls': []}", 'single quote'],
  ['{"acls": [], "ACLs": []}', 'Line 1, column 14: Duplicate key "ACLs".'],
  ['{"acls": {}}', 'acls must be a list'],
  ['[]', 'one object'],
  [' // nothing\n', 'never uploaded'],
  [policy([rule('*', 'tag:web')]), 'tag:web must end in ports'],
  ['{"hosts": {"nas": "10"}}', 'Host nas must be'],
  [`{"a": ${'['.repeat(64)}${']'.repeat(64)}}`, 'more than 64 levels'],
  ['['.repeat(500_000), 'more than 64 levels'],
  [`{"a": "${'é'.repeat(530_000)}"}`, '1 MiB'],
])('names refusal %#', (text, message) => {
  const [first, ...others] = refusalsOf(text, abilitiesFor(28));
  expect([describeProblem(text, first), others]).toEqual([expect.stringContaining(message), []]);
});

const open = rule('*', '*:22');
const ssh = (src, dst) => ({ ssh: [rule(src, dst, { users: ['root'] })] });

test.each([
  [26, policy([rule('anna@', '*:22')]), /^advice "anna@" anna@ matches no user. Did you mean ana@\?$/],
  [25, policy([rule('ana@', '*:22')]), /^advice "ana@" .* Did you mean ana\?$/],
  [26, policy([rule('ana', '*:22')]), /^refusal "ana" .* Did you mean ana@\?$/],
  [28, policy([rule('twin@example.com', '*:22')]), /^advice .* fits 2 users/],
  [26, JSON.stringify({ acl: [open] }), /^advice "acl" .*all traffic is denied. Did you mean acls\?$/],
  [
    27,
    JSON.stringify({ acl: [open] }),
    /^refusal "acl" This release has no "acl" here. Did you mean acls\?$/,
  ],
  [26, policy([open], { grants: [] }), /^advice "grants" This release ignores "grants".$/],
  [26, policy([rule('*', '*:22', { protocol: 'tcp' })]), /^advice "protocol" .* Did you mean proto\?$/],
  [26, policy([{ action: 'accept', src: ['*'], ports: ['*:22'] }]), /^advice "ports" .* old style.* dst\?$/],
  [26, policy([rule('autogroup:member', '*:22')]), /^refusal .* This release has no autogroup:member.$/],
  [27, policy([rule('autogroup:members', '*:22')]), /^refusal .* Did you mean autogroup:member\?$/],
  [
    27,
    policy([open], ssh('*', 'ana@')),
    /^refusal "\*" \* cannot be an SSH source .* a tag or an autogroup.$/,
  ],
  [25, policy([rule('*', '*:22', { proto: 'TCP' })]), /^refusal "TCP" .* Did you mean tcp\?$/],
  [25, policy([rule('*', 'tag:none:22')]), /^refusal "tag:none:22" tag:none is not defined in tagOwners.$/],
  [23, policy([rule('*', '*:0')]), /^advice "\*:0" .* port 0/],
  [28, policy([open], { groups: { 'group:a': [] } }), /^advice "group:a" group:a has no members.$/],
  [28, policy([open], { groups: { 'group:a': ['ana@'] } }), /^advice "group:a" group:a is not used/],
  [28, policy([open], { hosts: { nas: '10.0.0.1' } }), /^advice "nas" Host nas is not used/],
  [28, policy([open], { tagOwners: { 'tag:a': [], 'tag:db': [] } }), /^advice "tag:a" tag:a is not used/],
  [28, policy([rule('cy@', '*:22')]), /^advice .* sources match no node/],
  [28, policy([rule('ana@', 'cy@:22')]), /^advice .* destinations match no node/],
  [
    28,
    policy([rule('ana@', 'bo@:22'), rule('ana@', '*:1-100')]),
    /^advice .* Rule 2 already allows all that/,
  ],
  [28, policy([rule('*', '*:*'), rule('ana@', 'bo@:22')]), /^advice .* Rule 1 allows all traffic/],
  [30, policy([open], { postures: {} }), /^advice "postures"/],
])('on 0.%i, %s has one finding', (minor, text, finding) => {
  expect(said(text, minor)).toEqual([expect.stringMatching(finding)]);
});

test.each([
  [26, policy([open], { _acls: 'note', $schema: 'x', comment: 'y' })],
  [29, policy([rule(' ana@ ', '*:22', { '#note': 'x' })])],
  [25, policy([rule('ana@example.com', 'tag:forced:22')])],
  [23, policy([rule('group:a', '*:22')], { groups: { 'group:a': ['Ana@example.org'] } })],
])('on 0.%i, %s has none', (minor, text) => expect(said(text, minor)).toEqual([]));

test('tags that own each other are refused on 0.28, and a chain of them is not', () => {
  const owning = (last) =>
    policy([open], { tagOwners: { 'tag:a': ['tag:b'], 'tag:b': ['tag:c'], 'tag:c': [last] } });
  expect(['tag:a', 'ana@'].map((last) => refusalsOf(owning(last), abilitiesFor(28)).length)).toEqual([3, 0]);
});

test.each([
  ['{"acls": [], "_acls": "note", "nodeAttrs": 5}', undefined],
  ['{"acls": [], "ACLs": []}', 'Duplicate key "ACLs".'],
  ['{"ssh": [{"src": "*"}]}', 'src must be a list, in [ and ].'],
])('the cards’ objection to %s is %s', (text, message) => {
  expect(parseForCards(text).problem?.message).toBe(message);
});

test('a finding knows its rule or definition, and a likely name mends it and keeps the ports', () => {
  const text = policy([rule('group:a', '*:1'), rule('*', 'anna@:22,80')], {
    groups: { 'group:a': ['bo@', 'Ana@'] },
  });
  const findings = find(text, 28);
  expect(findings).toMatchObject([
    { rule: { section: 'acls', index: 1 } },
    { definition: { section: 'groups', name: 'group:a' } },
  ]);
  const edits = findings.map(({ offset, length, likely }) => ({
    offset,
    length,
    content: likely.replacement,
  }));
  expect(applyEdits(text, edits)).toBe(text.replace('anna@', 'ana@').replace('Ana@', 'ana@'));
});

test('a name is guessed from any one slip, and not from an unrelated word', () => {
  const guess = guesserFor(['kenji@', 'priya@example.com', 'dev1@', 'nas']);
  const slips = ['kenj@', 'kenjii@', 'kanji@', 'kneji@', 'Kenji', ' kenji@'];
  expect(slips.map(guess)).toEqual(slips.map(() => 'kenji@'));
  expect(['kenji@', 'kevin@', 'k@', 'dev2@', 'ana'].filter(guess)).toEqual([]);
});

test('what the server already took is not held against a save, and a second one is', () => {
  const odd = rule('*', '*:22', { proto: 'new' });
  const added = (acls) => findingsAdded(policy([odd]), policy(acls), abilitiesFor(28), null);
  expect([added([open, odd]).length, added([odd, odd]).length]).toEqual([0, 1]);
});

test('a warning is not new because the rules have been renumbered', () => {
  const acls = [rule('ana@', '*:1-100'), rule('ana@', 'bo@:22')];
  expect(
    findingsAdded(policy(acls), policy([rule('bo@', '*:9'), ...acls]), abilitiesFor(28), tailnets[28]),
  ).toEqual([]);
});

test('findings are worked out once for the same text, nodes and users', () => {
  const text = policy([rule('anna@', '*:22')]);
  const ask = (tailnet) => findingsOf(text, abilitiesFor(28), tailnet);
  const first = ask(tailnets[28]);
  expect(ask({ ...tailnets[28] })).toBe(first);
  expect(ask({ ...tailnets[28], users: [] })[0].likely).toBeUndefined();
});

test('every one of 12,000 problems is found, and none is held against a save twice', () => {
  const names = Array.from({ length: 12_000 }, (_, index) => `group:g${index}`);
  const textOf = (src) => policy([{ ...open, src }]);
  expect(refusalsOf(textOf(names), abilitiesFor(28))).toHaveLength(12_000);
  expect(findingsAdded(textOf(names.slice(1)), textOf(names), abilitiesFor(28), null)).toMatchObject([
    { missing: { name: 'group:g0' } },
  ]);
});

test('no policy, however damaged, makes the checks or the summary throw', () => {
  const junk = fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 3, numRuns: 50 });
  const texts = junk.map((value) =>
    JSON.stringify({ acls: value, groups: value, ssh: [value], grants: [value] }),
  );
  for (const minor of [25, 29]) {
    for (const text of [...texts, ...generatedFor(minor, 3, 100)]) {
      expect(find(text, minor).filter(({ offset }) => !(offset >= 0 && offset <= text.length))).toEqual([]);
      expect(summariseChange(text, text, dialectOf(minor))).toMatchObject({ names: [], otherSections: [] });
    }
  }
});

describe('later 0.29 releases', () => {
  const reporting = (version) => abilitiesOf({ oldest: 29, newest: 29, version, source: 'reported' });
  const blocks = (rest, version) => refusalsOf(policy([], rest), reporting(version), tailnets[29]).length > 0;

  test.each([
    { grants: [{ '#ui': 1, src: ['*'], dst: ['*'], ip: ['*'] }] },
    { tagOwners: { '#tag:old': ['group:gone'] } },
    { nodeAttrs: [{ target: ['nobody@'], attr: ['drive:share'] }] },
  ])('are left to judge %j, which 0.29.2 refuses', (rest) => {
    const versions = ['0.29.0-beta.3', '0.29.2', '0.29.5', '0.29.10'];
    expect(versions.map((version) => blocks(rest, version))).toEqual([true, true, false, false]);
    const behindProxy = abilitiesOf(inferredRelease(29, 29, 'probe'));
    expect(refusalsOf(policy([], rest), behindProxy, tailnets[29])).toEqual([]);
  });

  test('still need their names defined, and keep their table', () => {
    expect(blocks({ tagOwners: { 'tag:old': ['group:gone'] } }, '0.29.9')).toBe(true);
    expect(reporting('0.29.9')).toBe(reporting('0.29.9'));
  });
});
