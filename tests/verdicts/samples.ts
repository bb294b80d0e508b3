import * as fc from 'fast-check';
import { policyFrom, vocabularyFor } from './vocabulary';

const SLOTS_BY_SECTION = {
  ssh: ['sshAction', 'sshSource', 'sshDestination', 'login'],
  check: ['period'],
  autoApprovers: ['approver', 'route'],
  grants: ['grantSource', 'grantDestination', 'traffic', 'via', 'capability'],
  nodeAttrs: ['target', 'attribute'],
  tests: [],
};
const SECTIONS = Object.keys(SLOTS_BY_SECTION);
const hasSection = (minor, section) => minor >= 29 || !['grants', 'nodeAttrs', 'tests'].includes(section);

/** Settings of other slots, under which a slot's values are tried as well. */
const companyFor = (ana) => ({
  proto: [{ ports: '*' }, { ports: '0-65535' }, { source: 'group:idle' }],
  member: [{ source: 'group:dev' }, { target: 'group:dev' }],
  owner: [{ source: 'tag:db' }],
  source: [{ destination: 'autogroup:self' }],
  grantSource: [{ grantDestination: 'autogroup:self' }],
  capability: [{ grantDestination: 'autogroup:internet' }],
  sshAction: [{ sshDestination: ana }, { sshSource: 'group:idle' }],
  sshSource: [{ sshDestination: ana }, { sshDestination: 'autogroup:self' }],
  period: [{ sshDestination: ana }],
});

const TWICE = '(again)';
const renamed = (rename) => (parent, key) => {
  const value = parent[key];
  delete parent[key];
  parent[rename(key)] = value;
};
const MISTYPINGS = [null, 5, 'text', [], {}].map((junk) => (parent, key) => (parent[key] = junk));
const MISNAMINGS = [
  renamed((key) => key.toUpperCase()),
  renamed((key) => key.slice(0, -1)),
  renamed((key) => `${key[0]}_${key.slice(1)}`),
  (parent, key) => (parent[key + TWICE] = parent[key]),
  (parent, key) => (parent[`_${key}`] = 'note'),
  (parent, key) => (parent[`#${key}`] = 'note'),
];

const pathsIn = (value, path = []) =>
  Object.entries(typeof value === 'object' ? value : {}).flatMap(([key, child]) => [
    [...path, key],
    ...pathsIn(child, [...path, key]),
  ]);

/** Each way of giving one value the wrong type, or one key the wrong name. */
const damagesTo = (policy) =>
  pathsIn(policy).flatMap((path) => {
    const isItem = /^\d+$/.test(path.at(-1));
    return [...MISTYPINGS, ...(isItem ? [] : MISNAMINGS)].map((damage) => ({ path, damage }));
  });

function damaged(policy, { path, damage }) {
  const copy = JSON.parse(JSON.stringify(policy));
  damage(
    path.slice(0, -1).reduce((parent, key) => parent[key], copy),
    path.at(-1),
  );
  return JSON.stringify(copy).replace(TWICE, '');
}

/** Policies that are each odd in one way: every value in every slot, and every damage to every part. */
export function probesFor(minor) {
  const vocabulary = vocabularyFor(minor);
  const build = (chosen, sections) =>
    policyFrom(minor, sections, (slot) => (slot in chosen ? chosen[slot] : vocabulary[slot].usual[0]));
  const company = companyFor(vocabulary.member.usual[0]);

  const withOddValues = Object.entries(vocabulary).flatMap(([slot, { usual, odd }]) =>
    [{}, ...(company[slot] ?? [])].flatMap((others) => {
      const slots = [slot, ...Object.keys(others)];
      const sections = SECTIONS.filter((section) =>
        SLOTS_BY_SECTION[section].some((each) => slots.includes(each)),
      );
      if (!sections.every((section) => hasSection(minor, section))) return [];
      return [...usual, ...odd].map((value) => JSON.stringify(build({ ...others, [slot]: value }, sections)));
    }),
  );
  const plain = build({}, []);
  const withDamage = [[], ...SECTIONS.map((section) => [section])].flatMap((sections) => {
    const policy = build({ proto: 'tcp' }, sections);
    const damages = damagesTo(policy).filter(({ path }) => sections.length === 0 || !(path[0] in plain));
    const isRead = sections.every((section) => section === 'tests' || hasSection(minor, section));
    return damages.filter(({ path }) => isRead || path.length === 1).map((each) => damaged(policy, each));
  });
  return [
    ...new Set([...withOddValues, ...withDamage, '{}', '{"acls": []}', '{"tagOwners": {"tag:a": []}}']),
  ];
}

const SLIPS = [
  '',
  ',',
  '"',
  ' ',
  '//',
  '/* */',
  '// note\n',
  '\r',
  '\u00A0',
  '\uFEFF',
  '\\',
  '#',
  '”',
  '}',
  ']',
];

/** Policies that mix everything: several rules, odd values in any slots, damage, and slips of the finger. */
export function generatedFor(minor, seed, count) {
  const vocabulary = vocabularyFor(minor);
  return fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: count }).map((dice) => {
    const oneOf = (items) => items[dice.next().value % items.length];
    const oneIn = (odds) => dice.next().value % odds === 0;
    const oddness = oneOf([20, 60, 200]);
    const sections = SECTIONS.filter((section) => oneIn(hasSection(minor, section) ? 3 : 25));
    const policy = policyFrom(
      minor,
      sections,
      (slot) => oneOf(vocabulary[slot][oneIn(oddness) ? 'odd' : 'usual']),
      (make) => Array.from({ length: oneOf([1, 1, 2, 3]) }, make),
    );
    if (oneIn(6)) return damaged(policy, oneOf(damagesTo(policy)));
    const text = JSON.stringify(policy, null, oneOf([0, 2]));
    // A slip could widen a network that is an SSH source.
    if (policy.ssh || !oneIn(4)) return text;
    const at = dice.next().value % text.length;
    return text.slice(0, at) + oneOf(SLIPS) + text.slice(at + oneOf([0, 1]));
  });
}
