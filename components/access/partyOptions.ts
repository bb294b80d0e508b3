import { ALIAS_LOOKS, type Look } from '@/components/policy/looks';
import type { PickerOption } from '@/components/ui/PickerSheet';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { AccessModel } from '@/services/access/model/model';
import { writeParty } from '@/services/access/questions/parties';
import { COMMON_SERVICES, serviceName, writeService } from '@/services/access/questions/services';
import { loginsIn } from '@/services/access/sets/traffic';
import { THE_INTERNET } from '@/services/access/words/parties';
import { listUsers } from '@/services/users/listing';
import type { Party, Service } from '@/types/access';

export const PARTY_LOOKS: Record<Party['kind'], Look> = {
  user: ALIAS_LOOKS.user,
  group: ALIAS_LOOKS.group,
  tag: ALIAS_LOOKS.tag,
  node: ALIAS_LOOKS.address,
  host: ALIAS_LOOKS.word,
  address: { icon: 'git-network-outline', tone: 'quiet' },
  internet: ALIAS_LOOKS.any,
};

/** The value of the option that leaves a part of the question open. */
export const LEFT_OPEN = 'any';

const leftOpen = (label: string): PickerOption => ({
  value: LEFT_OPEN,
  label,
  detail: t.access.listsAll,
  icon: 'list-outline',
  tone: 'quiet',
});

export function partyOptions(
  end: 'from' | 'to',
  { policy }: AccessModel,
  { tailnet, directory }: TailnetView,
): PickerOption[] {
  const option = (
    party: Party,
    label: string,
    detail: string = t.access.kinds[party.kind],
  ): PickerOption => ({
    value: writeParty(party),
    label,
    detail,
    ...PARTY_LOOKS[party.kind],
  });
  const users = listUsers(tailnet.users, directory, 'all', 'name').map((user) =>
    option(
      { kind: 'user', id: user.id },
      directory.labelOf(user),
      user.displayName || user.email || undefined,
    ),
  );
  const groups = [...policy.groups].map(([id, members]) =>
    option({ kind: 'group', id }, id, t.policy.memberCount(members.length)),
  );
  const tagNames = new Set([...policy.tagOwners.keys(), ...tailnet.nodes.flatMap((node) => node.tags)]);
  const tags = [...tagNames].map((id) => option({ kind: 'tag', id }, id));
  const hosts = [...policy.hosts].map(([id, address]) => option({ kind: 'host', id }, id, address));
  const nodes = tailnet.nodes.map(({ id, givenName, ipAddresses }) =>
    option({ kind: 'node', id }, givenName, ipAddresses[0]),
  );
  const internet = option(THE_INTERNET, t.access.leading(t.access.internet));
  return end === 'from'
    ? [leftOpen(t.access.anyone), ...users, ...groups, ...tags, ...nodes]
    : [leftOpen(t.access.anything), internet, ...tags, ...hosts, ...nodes, ...groups, ...users];
}

export function serviceOptions({ permits }: AccessModel): PickerOption[] {
  const inPolicy = permits.flatMap(({ rule, traffic }) =>
    rule.place?.section === 'ssh' ? loginsIn(traffic).logins : [],
  );
  const logins = [...new Set(['root', ...inPolicy])].map((login): Service => ({ kind: 'login', login }));
  return [
    leftOpen(t.access.anyPort),
    ...[...COMMON_SERVICES.map(([, service]) => service), ...logins].map((service): PickerOption => ({
      value: writeService(service),
      label: serviceName(service),
      detail: writeService(service),
      icon: service.kind === 'login' ? 'terminal-outline' : 'flash-outline',
      tone: service.kind === 'login' ? 'tag' : 'accent',
    })),
  ];
}
