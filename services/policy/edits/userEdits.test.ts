import * as fc from 'fast-check';
import { newState } from '@/services/fake/state';
import { policyObjection } from '@/services/fake/policyApi';
import { generatedPolicy, notesIn } from '@/tests/support/generatedPolicies';
import { dialectOf, MINORS } from '@/tests/support/headscale';
import { policyNaming } from '@/tests/support/policies';
import { openPolicy } from '@/services/policy/text/document';
import { joinGroups, leaveGroup } from './groups';
import { mentionsIn } from '@/services/policy/names/mentions';
import { referencesTo } from '@/services/policy/names/references';
import { bridgeRename, dropTwins, finishRename, removeUser } from './userEdits';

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
      expect(dropTwins(bridge, 'bea', 'ana', dialect).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }));

  test('removing a user keeps every comment, and only takes names away', () =>
    holds((text) => {
      const after = removeUser(text, ['ana'], dialect);
      expect(objection(minor, [], after)).toBeNull();
      expect(notesIn(after)).toEqual(notesIn(text));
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

test('on 0.27 with autogroup:self, no group ever has a missing member', () => {
  const text =
    '{"groups": {"group:a": ["ana@", "bo@"]}, "acls": [{"src": ["group:a"], "dst": ["autogroup:self:*"]}]}';
  const aliases = mentionsIn(openPolicy(bridgeRename(text, there, dialectOf(27)))).map(({ alias }) => alias);
  expect(aliases).toEqual(['bo@', 'group:a', 'autogroup:self']);
});

test('joining a group and leaving it restores the bytes, and a member is not added twice', () => {
  const [text, dialect] = [policyNaming(28, 'ana'), dialectOf(28)];
  const joined = joinGroups(text, ['group:ops'], 'cy@', ['cy'], dialect);
  expect(joined).toContain('"ana@", // on call\n      "cy@"\n');
  expect(joinGroups(joined, ['group:ops'], 'cy@x.test', ['cy@x.test', 'cy'], dialect)).toBe(joined);
  expect(leaveGroup(joined, 'group:ops', ['cy'], dialect)).toBe(text);
});
