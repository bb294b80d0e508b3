import { policyAllows } from './access';
import { isAddress, membersOf, nodesCalled, userCalled } from './matching';
import { decodePolicy, splitDestination, type FakePolicy } from './policyText';
import type { FakeNode, FakeState } from './state';

// Each check yields the faults that it finds, in the server's words.
type Check = (state: FakeState, policy: FakePolicy) => Iterable<string>;

const PROTOCOLS = /^(|\d+|tcp|udp|sctp|icmp|igmp|ipv4|ip-in-ip|egp|igp|gre|esp|ah)$/;
const AUTOGROUPS_FROM_27 = /^autogroup:(member|tagged|self)$/;

const aclAliases = ({ acls = [] }: FakePolicy): string[] =>
  acls.flatMap(({ src, dst }) => [...src, ...dst.map((each) => splitDestination(each).alias)]);

function arePortsValid(minor: number, ports: string): boolean {
  if (ports === '*') return true;
  return ports.split(',').every((item) => {
    const [first = 0, last = first] = item.split('-').map(Number);
    const isInOrder = minor <= 25 || first <= last;
    return /^\d+(-\d+)?$/.test(item) && last <= 65535 && isInOrder && (minor <= 26 || item !== '0');
  });
}

const portFaults: Check = function* ({ minor }, { acls = [] }) {
  for (const destination of acls.flatMap(({ dst }) => dst)) {
    const isExcused = minor === 26 && !destination.includes(':');
    if (!isExcused && !arePortsValid(minor, splitDestination(destination).ports))
      yield `invalid port in "${destination}"`;
  }
};

const ruleFaults: Check = function* ({ minor }, { acls = [] }) {
  for (const [index, { action, proto }] of acls.entries()) {
    if (action !== 'accept' && (action || minor <= 28)) yield 'invalid action';
    const isKnown =
      PROTOCOLS.test(minor >= 27 ? proto.toLowerCase() : proto) ||
      (minor >= 29 && /^(ipv6-icmp|fc)$/i.test(proto));
    if (!isKnown) yield `parsing policy, acl index: ${index}: parsing protocol number: "${proto}"`;
  }
};

/** Up to 0.25 a name is judged only when a rule uses it, and an unknown word matches nothing. */
const looseNameFaults: Check = function* (state, policy) {
  for (const alias of aclAliases(policy)) {
    const isUndefined =
      (alias.startsWith('group:') && !policy.groups[alias]) ||
      (alias.startsWith('tag:') &&
        !policy.tagowners[alias] &&
        nodesCalled(state, policy, alias).length === 0) ||
      (alias.startsWith('autogroup:') && !alias.startsWith('autogroup:internet'));
    if (isUndefined) yield `parsing policy, acl index: 0->0: "${alias}" isn't registered`;
    if (policy.groups[alias]?.some((member) => member.startsWith('group:')))
      yield 'parsing policy, acl index: 0->0: A group cannot be composed of groups';
  }
};

const strictNameFaults: Check = function* ({ minor }, policy) {
  const { groups, tagowners, hosts, ssh, grants = [], nodeattrs, autoapprovers } = policy;
  for (const member of Object.values(groups).flat())
    if (!member.includes('@')) yield `Username has to contain @, got: "${member}"`;
  const owners = [
    ...Object.values({ ...tagowners, ...autoapprovers.routes }).flat(),
    ...autoapprovers.exitnode,
  ];
  for (const owner of owners) if (!/@|^(group|tag):/.test(owner)) yield `Invalid Owner "${owner}"`;

  const aliases = [
    ...owners,
    ...aclAliases(policy),
    ...[...ssh, ...grants].flatMap(({ src, dst }) => [...src, ...dst]),
    ...nodeattrs.flatMap(({ target }) => target),
  ].map((alias) => (minor >= 29 ? alias.trim().replace(/^\[(.*)\]/, '$1') : alias));
  for (const alias of aliases) {
    const isBuiltIn =
      ['*', 'autogroup:internet'].includes(alias) ||
      (minor >= 27 && AUTOGROUPS_FROM_27.test(alias)) ||
      (minor >= 29 && alias === 'autogroup:danger-all');
    const isDefined = [groups, tagowners, hosts].some((section) => Object.hasOwn(section, alias));
    if (!isBuiltIn && !isDefined && !alias.includes('@') && !isAddress(alias))
      yield `"${alias}" is not defined in the Policy`;
  }
};

const parseFaults: Check = function* (state, policy) {
  const { minor } = state;
  const { groups, hosts, acls = [], ssh } = policy;
  for (const [name, address] of Object.entries(hosts))
    if (!isAddress(address)) yield `Hostname "${name}" contains an invalid IP address: "${address}"`;
  if (minor <= 25 && Object.keys({ ...groups, ...hosts }).length + acls.length === 0) yield 'empty policy';
  if (minor >= 26) yield* [...strictNameFaults(state, policy), ...portFaults(state, policy)];
  if (minor >= 27) yield* ruleFaults(state, policy);
  for (const { src, dst } of minor >= 28 ? ssh : []) {
    const stranger = dst.find((user) => user.includes('@') && src.some((other) => other !== user));
    if (stranger) yield `user destination requires source to contain only that same user "${stranger}"`;
  }
};

interface PolicyTest {
  src: string;
  targets: { alias: string; ports: string; expected?: boolean }[];
}

const testsOf = ({ tests, sshtests }: FakePolicy): PolicyTest[] => [
  ...tests.map(({ src, accept, deny }) => ({
    src,
    targets: [...accept, ...deny].map((each) => ({
      ...splitDestination(each),
      expected: accept.includes(each),
    })),
  })),
  ...sshtests.map(({ src, dst }) => ({ src, targets: dst.map((alias) => ({ alias, ports: '' })) })),
];

export const strangersInTests: Check = function* (state, policy) {
  for (const { src, targets } of testsOf(policy)) {
    for (const alias of [src, ...targets.map((target) => target.alias)])
      if (membersOf(state, policy, alias).some((name) => name.includes('@') && !userCalled(state, name)))
        yield `${src}: failed to resolve "${alias}": resolving: user not found`;
  }
};

const failedTests: Check = function* (state, policy) {
  const resolve = (alias: string): FakeNode[] => nodesCalled(state, policy, alias);
  const isEmpty = (alias: string): boolean =>
    !isAddress(alias) && !Object.hasOwn(policy.hosts, alias) && resolve(alias).length === 0;
  for (const { src, targets } of testsOf(policy)) {
    if (isEmpty(src)) yield `${src}: source "${src}" resolved to no IP addresses`;
    for (const { alias, ports, expected } of targets) {
      if (isEmpty(alias) && !alias.startsWith('autogroup:'))
        yield `${src}: error testing "${alias}": destination resolved to no IP addresses`;
      const [sources, destinations] = [resolve(src), resolve(alias)];
      if (expected === undefined || sources.length === 0 || destinations.length === 0) continue;
      const isAllowed = sources.every((from) =>
        destinations.some((to) => policyAllows(state, policy, from, to, Number(ports))),
      );
      if (isAllowed !== expected)
        yield `${src} -> ${alias}:${ports}: expected ${expected ? 'ALLOWED, got DENIED' : 'DENIED, got ALLOWED'}`;
    }
  }
};

const compileFaults: Check = function* (state, policy) {
  const { minor } = state;
  const inRules = [
    ...(minor <= 26 ? ruleFaults(state, policy) : []),
    ...(minor <= 25 ? [...looseNameFaults(state, policy), ...portFaults(state, policy)] : []),
  ];
  yield* inRules.map((fault) => `compiling filter rules: ${fault}`);
  const targets = policy.nodeattrs.flatMap(({ target, attr }) => (attr.length > 0 ? target : []));
  for (const name of targets.flatMap((alias) => membersOf(state, policy, alias.trim())))
    if (name.includes('@') && !userCalled(state, name))
      yield `compiling nodeAttrs: user with token "${name}" not found`;
};

export interface Objection {
  /** A policy that gets as far as `compile` has already replaced the one in memory. */
  stage: 'parse' | 'test' | 'compile';
  reason: string;
}

/** Why this release would refuse the policy now. A server that is starting makes no `testChecks`. */
export function objectionTo(
  state: FakeState,
  text: string,
  testChecks = [strangersInTests, failedTests],
): Objection | null {
  const policy = decodePolicy(state.minor, text);
  if (typeof policy === 'string') return { stage: 'parse', reason: `parsing policy: ${policy}` };
  const [unparsed] = parseFaults(state, policy);
  if (unparsed) return { stage: 'parse', reason: `parsing policy: ${unparsed}` };
  const [failed] = testChecks.flatMap((check) => [...check(state, policy)]);
  if (failed) return { stage: 'test', reason: `test(s) failed:\n${failed}` };
  const [uncompiled] = compileFaults(state, policy);
  return uncompiled ? { stage: 'compile', reason: uncompiled } : null;
}
