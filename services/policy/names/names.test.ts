import { openPolicy } from '@/services/policy/text/document';
import { dialectOf } from '@/tests/support/headscale';
import { meaningOf } from './meanings';
import { nameObjection, renameObjection, writtenName } from './naming';
import { tidyPorts, tidyTraffic, typedDestination } from './ports';
import { spellTyped, suggestAliases } from './suggestions';

const user = (id, name, email = '') => ({ id, name, email, providerId: '', displayName: '' });
const node = (id, givenName) => ({ id, givenName, ipAddresses: [`100.64.0.${id}`], tags: [] });
const scopeOn = (minor) => ({
  model: openPolicy('{"groups": {"group:dev": []}, "hosts": {"nas": "100.64.0.1/32"}}').model,
  users: [user('1', 'ana'), user('2', 'bo'), user('3', 'bo', 'bo@x.test'), user('4', '')],
  nodes: [node('1', 'storage'), node('2', 'laptop')],
  dialect: dialectOf(minor),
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

test('a grant’s ports are read as typed', () => {
  expect(['TCP 80, 443', 'udp: 53', '6:22', '8000 – 8100', 'icmp:*', '*'].map(tidyTraffic)).toEqual([
    'tcp:80,443',
    'udp:53',
    '6:22',
    '8000-8100',
    'icmp:*',
    '*',
  ]);
});

test.each([
  [25, 'acls.dst', '* group:dev autogroup:internet ana bo@x.test nas 100.64.0.2'],
  [26, 'acls.src', '* group:dev ana@ bo@x.test nas 100.64.0.2'],
  [28, 'ssh.dst', 'autogroup:member autogroup:tagged autogroup:self nas ana@ bo@x.test'],
  [28, 'groups', 'ana@ bo@x.test'],
])('on 0.%i the picker of %s offers %s', (minor, place, offered) => {
  expect(suggestAliases(place, scopeOn(minor)).map(({ value }) => value)).toEqual(offered.split(' '));
});

test('a node is offered by its name, and a typed user is spelled as the release needs', () => {
  expect(suggestAliases('acls.src', scopeOn(26)).slice(-2)).toMatchObject([
    { label: 'storage' },
    { label: 'laptop' },
  ]);
  expect([spellTyped('ana', 'acls.src', scopeOn(26)), spellTyped('ana@', 'groups', scopeOn(25))]).toEqual([
    'ana@',
    'ana',
  ]);
});

test.each([
  [25, 'ana', { userId: '1' }],
  [25, 'ana@', { isMissing: true }],
  [26, 'ana@', { userId: '1' }],
  [26, 'ana', { isMissing: true, definition: { section: 'hosts', name: 'ana' } }],
  [26, 'bo@', { isMissing: true }],
  [26, '100.64.0.2/32', { nodeId: '2' }],
  [23, 'nas', { definition: { section: 'hosts', name: 'nas' } }],
])('on 0.%i the source %s stands for %j', (minor, alias, meaning) => {
  expect(meaningOf(alias, 'acls.src', scopeOn(minor))).toMatchObject(meaning);
});

test.each([
  ['groups', ' Dev team\u200B', 'group:Dev-team', null],
  ['groups', 'Group: dev', 'group:dev', /already exists/],
  ['groups', 'a@b', 'group:a@b', /none of these signs/],
  ['tagOwners', 'tag:Web', 'tag:web', null],
  ['tagOwners', '1st', 'tag:1st', /starts with a letter/],
  ['hosts', '10.0.0.1', '10.0.0.1', /cannot be an address/],
  ['hosts', 'ana', 'ana', /as the user/],
])('in %s, %j is written %s', (section, typed, name, objection) => {
  expect(writtenName(section, typed)).toBe(name);
  expect(nameObjection({ section, name }, scopeOn(25))).toEqual(
    objection && expect.stringMatching(objection),
  );
});

test('a name that rules use can be defined, but nothing can be renamed into its rules', () => {
  const document = openPolicy(
    '{"tagOwners": {"tag:test": []}, "acls": [{"src": ["tag:prod"], "dst": ["*:*"]}]}',
  );
  const scope = { ...scopeOn(25), model: document.model };
  const tag = (name) => ({ section: 'tagOwners', name });
  expect(nameObjection(tag('tag:prod'), scope)).toBeNull();
  expect(renameObjection(tag('tag:prod'), document, scope)).toContain('already uses tag:prod');
  expect(renameObjection(tag('tag:staging'), document, scope)).toBeNull();
});
