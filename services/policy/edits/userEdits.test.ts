import * as fc from 'fast-check';
import { parse } from 'jsonc-parser';
import { newState } from '@/services/fake/state';
import { policyObjection } from '@/services/fake/policyApi';
import { generatedPolicy, notesIn } from '@/tests/support/generatedPolicies';
import { dialectOf, MINORS } from '@/tests/support/headscale';
import { policyNaming } from '@/tests/support/policies';
import { openPolicy } from '@/services/policy/text/document';
import { setNamedList } from './edits';
import { joinGroups, leaveGroup } from './groups';
import { fatalReferences, referencesTo } from '@/services/policy/names/references';
import {
  bridgeRename,
  dropTwins,
  finishRename,
  hasBridge,
  removeUser,
  rulesLostWith,
  undoBridge,
} from './userEdits';

const there = { from: 'ana', to: 'bea', shared: false };
const back = { from: 'bea', to: 'ana', shared: false };
const renamed = (text, rename, dialect) => finishRename(bridgeRename(text, rename, dialect), rename, dialect);
const objection = (minor, names, text) =>
  policyObjection(newState(minor, { users: [...names, 'bo', 'ana-maria'].map((name) => ({ name })) }), text);

describe.each([23, 25, 28, 29])('on any policy of 0.%i', (minor) => {
  const dialect = dialectOf(minor);
  const holds = (check) =>
    fc.assert(fc.property(generatedPolicy(minor), fc.boolean(), check), { seed: minor, numRuns: 120 });

  test('renaming and renaming back restores the bytes', () =>
    holds((text, shared) => {
      const after = renamed(text, { ...there, shared }, dialect);
      expect(after).toBe(finishRename(text, there, dialect));
      expect(referencesTo(openPolicy(after), ['ana'], dialect)).toEqual([]);
      expect(renamed(after, back, dialect)).toBe(text);
    }));

  test('the bridge is valid under either name, is built once, and can be taken down', () =>
    holds((text) => {
      const bridge = bridgeRename(text, there, dialect);
      expect([objection(minor, ['ana'], bridge), objection(minor, ['bea'], bridge)]).toEqual([null, null]);
      expect(bridgeRename(bridge, there, dialect)).toBe(bridge);
      expect(notesIn(bridge)).toEqual(notesIn(text));
      expect([hasBridge(text), hasBridge(bridge)]).toEqual([false, bridge !== text]);
      expect(undoBridge(bridge, there, dialect)).toBe(text);
    }));

  test('undoing keeps a new name that was there before, and what another admin has changed since', () =>
    holds((text, shared) => {
      const rename = { from: 'ana', to: 'bo', shared };
      const bridge = bridgeRename(text, rename, dialect);
      expect([undoBridge(bridge, rename, dialect), undoBridge(text, rename, dialect)]).toEqual([text, text]);
      const members = (policy) => openPolicy(policy).model.groups.get('group:dev');
      const edited = setNamedList(bridge, 'groups', 'group:dev', [...members(bridge), 'cy@']);
      expect(members(undoBridge(edited, rename, dialect)).sort()).toEqual([...members(text), 'cy@'].sort());
    }));

  test("one rename leaves another's bridge standing", () =>
    holds((text, shared) => {
      const first = bridgeRename(text, { ...there, shared }, dialect);
      const second = { from: 'ana-maria', to: 'c*/y', shared: !shared };
      expect(undoBridge(bridgeRename(first, second, dialect), second, dialect)).toBe(first);
      expect(hasBridge(renamed(first, second, dialect))).toBe(hasBridge(first));
    }));

  test('removing a user only takes names away', () =>
    holds((text) => {
      const after = removeUser(text, ['ana'], dialect);
      expect(objection(minor, [], after)).toBeNull();
      const others = (values) => values.filter((value) => !/^ana@?(:|$)/.test(value));
      const expected = openPolicy(text)
        .model.acls.map((rule) => ({ ...rule, src: others(rule.src), dst: others(rule.dst) }))
        .filter(({ src, dst }) => src.length > 0 && dst.length > 0);
      expect(openPolicy(after).model.acls).toEqual(expected);
      expect(referencesTo(openPolicy(after), ['ana'], dialect)).toEqual([]);
    }));
});

test.each(MINORS)('a rename on 0.%i leaves logins, comments, hosts and longer names alone', (minor) => {
  expect(renamed(policyNaming(minor, 'ana'), there, dialectOf(minor))).toBe(policyNaming(minor, 'bea'));
});

test('a user is found by email and provider id, in any letter case of a section', () => {
  const text =
    '{"Tag_Owners": {"tag:a": ["ana@x.test", "https://id/1@", "Ana@", "@"]}, "SSHTests": [{"src": "ana@", "accept": ["ana@"]}]}';
  const found = referencesTo(openPolicy(text), ['ana', 'ana@x.test', 'https://id/1', ''], dialectOf(29));
  expect(found.map(({ alias }) => alias)).toEqual(['ana@x.test', 'https://id/1@', 'ana@']);
});

test('on 0.23 group members match as the server normalises them, and a host is never a user', () => {
  const text =
    '{"groups": {"group:a": ["Ana@x.test"]}, "hosts": {"ana": "10.0.0.1"}, "acls": [{"src": ["ana"]}]}';
  expect(renamed(text, there, dialectOf(23))).toBe(text.replace('Ana@', 'bea@'));
});

test('the only rule stays, emptied, where a policy without rules is refused', () => {
  const text = '{"acls": [{"action": "accept", "src": ["ana"], "dst": ["*:*"]}]}';
  expect(removeUser(text, ['ana'], dialectOf(25))).toBe(text.replace('"ana"', ''));
});

test('a user who is removed takes their own comments along, and no other', () => {
  const comments = (text) => text.match(/\/\/.*|\/\*.*?\*\//g);
  expect(comments(policyNaming(29, 'ana'))).toHaveLength(4);
  expect(comments(removeUser(policyNaming(29, 'ana'), ['ana'], dialectOf(29)))).toEqual([
    '// ana wrote this',
  ]);
  expect(comments(removeUser(policyNaming(29, 'ana'), ['ana-maria'], dialectOf(29)))).toHaveLength(4);
});

const read = (text) => parse(text, [], { allowTrailingComma: true });

test('on 0.27 with autogroup:self, no group in a rule has a missing member, and the user keeps its access', () => {
  const text = `{"groups": {"group:a": ["ana@", "bo@"], "group:b": ["ana@"]}, "tagOwners": {"tag:a": ["group:a"]},
    "acls": [{"src": ["group:a"], "dst": ["autogroup:self:*", "group:a:22"]}]}`;
  const bridge = bridgeRename(text, there, dialectOf(27));
  expect(read(bridge)).toEqual({
    groups: { 'group:a': ['bo@'], 'group:b': ['bea@', 'ana@'] },
    tagOwners: { 'tag:a': ['ana@', 'bea@', 'group:a'] },
    acls: [
      { src: ['ana@', 'bea@', 'group:a'], dst: ['autogroup:self:*', 'ana@:22', 'bea@:22', 'group:a:22'] },
    ],
  });
  expect(undoBridge(bridge, there, dialectOf(27))).toBe(text);
  expect(finishRename(bridge, there, dialectOf(27))).toBe(text.replaceAll('ana', 'bea'));
});

test('on 0.29 the user stays in a group that nodeAttrs name, and its other members keep the attribute', () => {
  const text = '{"groups": {"group:a": ["ana@", "bo@"]}, "nodeAttrs": [{"target": [" group:a"]}]}';
  expect(read(bridgeRename(text, there, dialectOf(29)))).toEqual({
    groups: { 'group:a': ['bea@', 'ana@', 'bo@'] },
    nodeAttrs: [{ target: ['bo@'] }],
  });
  const document = openPolicy(text);
  const references = referencesTo(document, ['ana'], dialectOf(29));
  expect(fatalReferences(document, references, dialectOf(29))).toHaveLength(1);
});

test('0.29 ignores spaces around a name in some places, and only there is it the user', () => {
  const policy = (name) => `{"groups": {"group:a": ["ana@ "]}, "tagOwners": {"tag:a": [" ana@"]},
    "autoApprovers": {"exitNode": ["ana@ "]}, "tests": [{"src": "ana@ ", "accept": [" ana@:1"]}],
    "acls": [{"src": [" ${name}@"], "dst": [" ana@:22"]}], "ssh": [{"src": ["${name}@\\t"], "dst": ["${name}@ "]}],
    "grants": [{"src": ["${name}@\u00a0"], "dst": ["\u0085${name}@"]}], "nodeAttrs": [{"target": ["${name}@ "]}],
    "sshTests": [{"src": " ${name}@ ", "dst": ["${name}@ "]}]}`;
  expect(renamed(policy('ana'), there, dialectOf(29))).toBe(policy('bea'));
  expect(renamed(policy('ana'), there, dialectOf(28))).toBe(policy('ana'));
});

test.each(['ana_silva@example.com', 'Ana Silva', "an'a+_silva@x@y", 'ANA:SILVA'])(
  '0.23 reads the member %s as ana-silva',
  (member) => {
    const document = openPolicy(
      JSON.stringify({ groups: { 'group:a': [member] }, acls: [{ src: [member] }] }),
    );
    const sections = (minor) =>
      referencesTo(document, ['ana-silva'], dialectOf(minor)).map((at) => at.section);
    expect([sections(23), sections(24)]).toEqual([['groups'], []]);
  },
);

test('a bridge that 1.0.0 left finishes, and is undone', () => {
  const policy = (a, b) =>
    `{"groups": {"group:a": [${a}"bo@"], "group:b": [${b}], "group:c": ["bea@", "ana@"]}}`;
  const left = policy('/* paused for a rename: "ana@", */ ', '"ana@", "bea@"');
  expect(hasBridge(left)).toBe(true);
  expect(undoBridge(left, { ...there, unmarked: true }, dialectOf(29))).toBe(policy('"ana@", ', '"ana@"'));
  expect(finishRename(left, there, dialectOf(29))).toBe(policy('"bea@", ', '"bea@"').replace(', "ana@"', ''));
});

test('once the old name has a new holder, only the places of the bridge are renamed', () => {
  const text = '{"groups": {"group:a": ["ana@"], "group:b": []}, "nodeAttrs": [{"target": ["ana@"]}]}';
  const theirs = (policy) => policy.replace('[]', '["ana@"]');
  expect(dropTwins(theirs(bridgeRename(text, there, dialectOf(29))), 'ana', 'bea', dialectOf(29))).toBe(
    theirs(text.replaceAll('ana', 'bea')),
  );
});

test('the rules that go with a user are named', () => {
  expect(rulesLostWith(openPolicy(policyNaming(29, 'ana')), ['ana'], dialectOf(29))).toEqual(
    ['acls', 'ssh', 'grants', 'nodeAttrs', 'tests'].map((section) => ({ section, index: 0 })),
  );
});

test('joining a group and leaving it restores the bytes, and a member is not added twice', () => {
  const [text, dialect] = [policyNaming(28, 'ana'), dialectOf(28)];
  const joined = joinGroups(text, ['group:ops'], 'cy@', ['cy'], dialect);
  expect(joined).toContain('"ana@", // on call\n      "cy@"\n');
  expect(joinGroups(joined, ['group:ops'], 'cy@x.test', ['cy@x.test', 'cy'], dialect)).toBe(joined);
  expect(leaveGroup(joined, 'group:ops', ['cy'], dialect)).toBe(text);
});
