import type { AccessModel } from '@/services/access/model/model';
import { INTERNET } from '@/services/access/model/rules';
import { familyOf, formatRange, rangeOf } from '@/services/access/sets/addresses';
import { protocolName } from '@/services/access/words/traffic';
import { userSpeller } from '@/services/policy/names/aliases';
import type { Party, Question } from '@/types/access';
import type { RuleContent, RuleSection } from '@/types/policy';

export interface Proposal {
  section: RuleSection;
  content: Partial<RuleContent>;
}

/** The narrowest name that the policy has for a party. A node has none but its address. */
function aliasFor(
  { kind, id }: Party,
  families: number,
  { nodes, users, abilities }: AccessModel,
): string | null {
  if (kind === 'internet') return INTERNET;
  if (kind === 'node') {
    const addresses = nodes.find((node) => node.id === id)?.ipAddresses;
    return addresses?.find((address) => familyOf(address) & families) ?? null;
  }
  if (kind === 'user') {
    const user = users.find((each) => each.id === id);
    return user ? userSpeller(users, abilities.policy)(user) : null;
  }
  const range = kind === 'address' && rangeOf(id);
  return range ? formatRange(range.first, range.end) : id;
}

/** An SSH rule cannot name an address, so a node goes by its tag or else its owner. */
function forSsh(party: Party, { nodes }: AccessModel): Party {
  const node = party.kind === 'node' && nodes.find(({ id }) => id === party.id);
  if (!node) return party;
  return node.tags[0] === undefined
    ? { kind: 'user', id: node.userId ?? '' }
    : { kind: 'tag', id: node.tags[0] };
}

/** The rule that would allow what was asked. Null where the policy has no way to say it. */
export function proposeRule(question: Question, families: number, model: AccessModel): Proposal | null {
  const { service } = question;
  const asNamed = (party: Party): Party => (service.kind === 'login' ? forSsh(party, model) : party);
  const [from, to] = [asNamed(question.from), asNamed(question.to)];
  const [source, target] = [aliasFor(from, families, model), aliasFor(to, families, model)];
  if (source === null || target === null || from.kind === 'internet') return null;

  const src = [source];
  if (service.kind === 'ping')
    return { section: 'acls', content: { src, dst: [`${target}:*`], proto: 'icmp' } };
  if (service.kind === 'port') {
    const proto = protocolName(service.protocol).toLowerCase();
    return { section: 'acls', content: { src, dst: [`${target}:${service.port}`], proto } };
  }
  const fitsEveryRelease =
    ['user', 'group', 'tag'].includes(from.kind) &&
    (to.kind === 'tag' || (to.kind === 'user' && source === target));
  return fitsEveryRelease
    ? { section: 'ssh', content: { src, dst: [target], users: [service.login] } }
    : null;
}
