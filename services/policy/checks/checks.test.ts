import * as fc from 'fast-check';
import { generatedPolicy } from '@/tests/support/generatedPolicies';
import { dialectOf } from '@/tests/support/headscale';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { describeProblem, openPolicy } from '@/services/policy/text/document';
import { tidyPorts, typedDestination } from '@/services/policy/names/ports';
import { spellTyped, suggestAliases } from '@/services/policy/names/suggestions';
import { summariseChange } from '@/services/policy/review/summary';
import { problemsIntroduced, validatePolicy } from './validate';

const problems = (text, minor = 28) =>
  validatePolicy(text, dialectOf(minor)).map((problem) => describeProblem(text, problem));
const rule = (src, dst, extra = {}) => ({ action: 'accept', src: [src], dst: [dst], ...extra });
const policy = (acls, rest = {}) => JSON.stringify({ acls, ...rest });

test.each([
  '*:*',
  '*:80,443',
  '*:22,8000-8100',
  '*:0-10',
  '*:080',
  '10.0.0.0/24:22',
  'fd00::1:22',
  '::/0:*',
  '[fd00::1]:22',
  'autogroup:internet:*',
  'a@b.c:1',
])('accepts the destination %s', (dst) => expect(problems(policy([rule('*', dst)]))).toEqual([]));

test.each(['*:0', '*:65536', '*:90-80', '*:80, 443', '*:80,', '*:80,*', '*:http', '*:', '*', 'tag:web'])(
  'refuses the destination %s',
  (dst) => expect(problems(policy([rule('*', dst)]))).toEqual([expect.stringContaining('must end in ports')]),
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
  [policy([rule('*', '*:*', { action: 'deny' })]), 'must be "accept"'],
  ['{"groups": {"group:a": ["ana"]}}', 'as in ana@'],
  ['{"hosts": {"nas": "10"}}', 'Host nas must be'],
  [`{"a": ${'['.repeat(64)}${']'.repeat(64)}}`, 'more than 64 levels'],
  ['['.repeat(500_000), 'more than 64 levels'],
  [`{"a": "${'é'.repeat(530_000)}"}`, '1 MiB'],
])('names problem %#', (text, message) => expect(problems(text)[0]).toContain(message));

test('an undefined group is always caught, and a tag or host from 0.26', () => {
  const text = policy([rule('group:a', 'tag:b:1'), rule('nas', '*:1')]);
  const missing = (minor) =>
    validatePolicy(text, dialectOf(minor)).map(({ missing: { section, name } }) => `${section} ${name}`);
  expect(missing(25)).toEqual(['groups group:a']);
  expect(missing(26)).toEqual(['groups group:a', 'tagOwners tag:b', 'hosts nas']);
});

test('what the server already accepted does not block a save, and a second one does', () => {
  const base = policy([rule('*', '*:0')]);
  expect([problems(base, 26).length, problems(base, 27).length]).toEqual([0, 1]);
  expect(problemsIntroduced(base, policy([rule('*', '*:0'), rule('*', '*:1')]), dialectOf(25))).toEqual([]);
  expect(problemsIntroduced(base, policy([rule('*', '*:0'), rule('*', '*:0')]), dialectOf(25))).toHaveLength(
    1,
  );
});

test('generated policies pass, and no damage to one makes the checker throw', () =>
  fc.assert(
    fc.property(
      generatedPolicy(29),
      fc.nat(),
      fc.nat(40),
      fc.jsonValue({ maxDepth: 2 }),
      (text, at, length, junk) => {
        expect(problems(text, 29)).toEqual([]);
        const cut = at % text.length;
        for (const damaged of [
          text.slice(0, cut) + text.slice(cut + length),
          JSON.stringify({ acls: junk, groups: junk, ssh: [junk] }),
        ]) {
          expect(problems(damaged, 29).every((message) => message.startsWith('Line '))).toBe(true);
          expect(summariseChange(text, damaged, dialectOf(29)).trafficBefore).toMatch(/all|listed/);
        }
      },
    ),
    { seed: 3, numRuns: 200 },
  ));

test('a closing comment gets its line end', () => {
  expect(['{} // end }', '{"a": "//"}', '{} /* a */'].map(readyForUpload)).toEqual([
    '{} // end }\n',
    '{"a": "//"}',
    '{} /* a */',
  ]);
});

test('ports and destinations are read as typed', () => {
  expect(['80, 443', ' 8000 – 8100 ', '22 80,', '８０'].map(tidyPorts)).toEqual([
    '80,443',
    '8000-8100',
    '22,80',
    '80',
  ]);
  expect(
    ['tag:db:5432', 'tag:db', 'tag:1', 'fd00::1', '*:*'].map(typedDestination).map(Object.values),
  ).toEqual([
    ['tag:db', '5432'],
    ['tag:db', ''],
    ['tag:1', ''],
    ['fd00::1', ''],
    ['*', '*'],
  ]);
});

test('pickers spell users as the release needs, and name a node by its host entry', () => {
  const user = (id, name, email = '') => ({ id, name, email, providerId: '', displayName: '' });
  const users = [user('1', 'ana'), user('2', 'bo'), user('3', 'bo', 'bo@x.test'), user('4', '')];
  const tailnet = {
    users,
    nodes: ['100.64.0.1', '100.64.0.2'].map((ip) => ({ ipAddresses: [ip], tags: [], givenName: 'n' })),
  };
  const { model } = openPolicy('{"hosts": {"nas": "100.64.0.1/32"}}');
  const values = (minor) => suggestAliases(model, tailnet, dialectOf(minor)).map(({ value }) => value);
  expect(values(25)).toEqual(['*', 'ana', 'bo@x.test', 'nas', '100.64.0.2']);
  expect(values(26)).toEqual(['*', 'ana@', 'bo@x.test', 'nas', '100.64.0.2']);
  expect([
    spellTyped('ana', model, tailnet, dialectOf(26), false),
    spellTyped('ana@', model, tailnet, dialectOf(25), false),
  ]).toEqual(['ana@', 'ana']);
});

test('the summary tells added, removed, changed and reordered rules, and names other sections', () => {
  const [a, b, c, d] = ['a@', 'b@', 'c@', 'd@'].map((name, port) => rule(name, `*:${port + 1}`));
  const after = policy([b, a, { ...c, proto: 'udp' }, rule('e@', '*:9')], { ssh: [] });
  expect(summariseChange(policy([a, b, c, d]), after, dialectOf(28))).toMatchObject({
    added: [{ src: ['e@'] }],
    removed: [{ src: ['d@'] }],
    changed: [{ before: { proto: '' }, after: { proto: 'udp' } }],
    reordered: true,
    otherSections: ['ssh'],
  });
});

test.each([
  ['', 'all all all'],
  ['{"groups": {"group:a": []}}', 'none all all'],
  ['{"acls": []}', 'none none none'],
  ['{"grants": []}', 'none all none'],
  [policy([rule('*', '*:*')]), 'all all all'],
  [policy([rule('*', '*:*', { proto: 'tcp' })]), 'listed listed listed'],
  [policy([], { grants: [{ src: ['a@'], dst: ['*'], ip: ['*'] }] }), 'none none listed'],
])('%j lets through, on 0.26, 0.27 and 0.29: %s', (text, traffic) => {
  expect(
    [26, 27, 29].map((minor) => summariseChange('', text, dialectOf(minor)).trafficAfter).join(' '),
  ).toBe(traffic);
});
