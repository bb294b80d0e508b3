import type { AccessModel } from '@/services/access/model/model';
import { carriedBy } from '@/services/access/model/routers';
import { BOTH_FAMILIES, formatRange, rangeOf } from '@/services/access/sets/addresses';
import {
  intersect,
  isEmpty,
  minus,
  NO_POINTS,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { cleanTyped } from '@/services/typedText';
import type { Party } from '@/types/access';
import type { Tailnet } from '@/types/tailnet';

/** One end of a question, in a model's terms. */
export interface End {
  points: PointSet;
  families: number;
}

function addressEnd(prefix: string, { points, routers }: AccessModel): End {
  const range = rangeOf(prefix);
  if (!range) return { points: NO_POINTS, families: BOTH_FAMILIES };
  const nodes = points.nodesWithin(range);
  const stretches = points.stretchesOf(prefix);
  if (isEmpty(nodes)) return { points: stretches, families: range.family };
  // Among nodes, an address that no node has is nothing to ask about.
  const routed = range.end - range.first > 1n ? intersect(stretches, carriedBy(routers)) : NO_POINTS;
  return { points: union([nodes, routed]), families: range.family };
}

function namedBy({ kind, id }: Party, { nodes, users, points, owners, sideOf }: AccessModel): PointSet {
  if (kind === 'node') return nodes.some((node) => node.id === id) ? setOf([points.ofNode(id)]) : NO_POINTS;
  if (kind === 'user') return owners.pointsOf(users.filter((user) => user.id === id));
  return kind === 'internet' ? points.internet : sideOf(id).points;
}

/** A user stands for their devices, or while they have none for the first that they will add. */
export function endOf(party: Party, model: AccessModel): End {
  const { points, owners, policy } = model;
  if (party.kind === 'address') return addressEnd(party.id, model);
  if (party.kind === 'host') return addressEnd(policy.hosts.get(party.id) ?? '', model);
  const named = namedBy(party, model);
  const equipped = points.usersIn(named).filter(({ id }) => owners.devicesOf(id).length > 0);
  return {
    points: minus(named, setOf(equipped.map(({ id }) => points.ofUser(id)))),
    families: BOTH_FAMILIES,
  };
}

export function isGone({ kind, id }: Party, { nodes, users }: Tailnet): boolean {
  if (kind !== 'node' && kind !== 'user') return false;
  return !(kind === 'node' ? nodes : users).some((each) => each.id === id);
}

const KINDS: Party['kind'][] = ['node', 'user', 'group', 'tag', 'host', 'address', 'internet'];

/** As one word, for a link or a picker. */
export const writeParty = ({ kind, id }: Party): string => (kind === 'address' ? id : `${kind}=${id}`);

export function readParty(written = ''): Party | undefined {
  if (rangeOf(written)) return { kind: 'address', id: written };
  const kind = KINDS.find((each) => written.startsWith(`${each}=`));
  return kind && { kind, id: written.slice(kind.length + 1) };
}

/** An address or subnet as people type or paste it, written in full. Null if it is neither. */
export function typedAddress(typed: string): string | null {
  const range = rangeOf(cleanTyped(typed.normalize('NFKC')).replace(/\s*\/\s*/, '/'));
  return range && formatRange(range.first, range.end);
}
