import type { AliasKind } from '@/services/policy/names/aliases';

// What each release has: its sections and fields, and the names that each place takes.

/** Whether the release may lie between two minor versions, both included. */
type Between = (first: number, last?: number) => boolean;

export type AliasPlace =
  | 'groups'
  | 'tagOwners'
  | 'autoApprovers'
  | `${'acls' | 'ssh' | 'grants'}.${'src' | 'dst'}`
  | 'grants.via'
  | 'nodeAttrs.target'
  | 'tests';

/** The names that work in a place. The kind `word` stands for a host. */
export interface PlaceGrammar {
  kinds: AliasKind[];
  autogroups: string[];
}

export interface ObjectShape {
  fields: Record<string, Shape>;
  /** Keys that start with `#` are notes. */
  takesNotes?: boolean;
}

/** The keys of `names` are the admin's own. */
export type Shape =
  'text' | 'textOrNumber' | 'boolean' | 'anything' | { list: Shape } | { names: Shape } | ObjectShape;

const when = <T extends string>(applies: boolean, ...items: T[]): T[] => (applies ? items : []);

function place(kinds: AliasKind[], autogroups: string[] = []): PlaceGrammar {
  return {
    kinds: [...kinds, ...when(autogroups.length > 0, 'autogroup')],
    autogroups: autogroups.map((name) => `autogroup:${name}`),
  };
}

export function aliasPlaces(between: Between): Record<AliasPlace, PlaceGrammar> {
  const named: AliasKind[] = ['user', 'group', 'tag'];
  const all: AliasKind[] = ['any', ...named, 'word', 'address'];
  const devices = when(between(27), 'member', 'tagged');
  const targets = [...devices, ...when(between(27), 'self')];
  const sources = place(all, [...devices, ...when(between(29), 'danger-all')]);
  const destinations = place(all, [...targets, 'internet']);
  const sshTargets = place(
    ['user', 'tag', ...when(between(26, 27), 'any'), ...when(between(27, 28), 'word')],
    targets,
  );
  return {
    groups: place(['user']),
    tagOwners: place(['user', 'group', ...when(between(28), 'tag')]),
    autoApprovers: place(between(0, 25) ? all : named),
    'acls.src': sources,
    'acls.dst': destinations,
    'ssh.src': between(0, 25) ? place(all) : place(named, devices),
    'ssh.dst': between(0, 25) ? place(all) : sshTargets,
    'grants.src': sources,
    'grants.dst': destinations,
    'grants.via': place(['tag']),
    'nodeAttrs.target': place(all, devices),
    tests: place(all, targets),
  };
}

export function policyShape(between: Between): ObjectShape {
  const texts: Shape = { list: 'text' };
  const ends = { src: texts, dst: texts };
  const proto = between(27) ? 'textOrNumber' : 'text';
  const listOf = (fields: ObjectShape['fields']): Shape => ({ list: { fields } });
  const ssh = { action: 'text', ...ends, users: texts, checkPeriod: 'text' } as const;
  const test = { src: 'text', accept: texts, deny: texts } as const;
  return {
    fields: {
      groups: { names: texts },
      tagOwners: { names: texts },
      hosts: { names: 'text' },
      acls: { list: { fields: { action: 'text', proto, ...ends }, takesNotes: true } },
      ssh: listOf(ssh),
      autoApprovers: { fields: { routes: { names: texts }, exitNode: texts } },
      // These releases read tests, and never run them.
      ...(between(0, 25) && { tests: listOf(test) }),
      ...(between(29) && {
        ssh: listOf({ ...ssh, checkPeriod: 'textOrNumber', acceptEnv: texts }),
        grants: listOf({ ...ends, ip: texts, via: texts, app: { names: { list: 'anything' } } }),
        nodeAttrs: listOf({ target: texts, attr: texts, ipPool: texts }),
        tests: listOf({ ...test, proto }),
        sshTests: listOf({ ...test, dst: texts, check: texts }),
        randomizeClientPort: 'boolean',
      }),
    },
  };
}

export const protocolNames = (between: Between): string[] => [
  ...['tcp', 'udp', 'icmp', 'sctp', 'igmp', 'ipv4', 'ip-in-ip', 'egp', 'igp', 'gre', 'esp', 'ah'],
  ...when(between(29), 'ipv6-icmp', 'fc'),
];
