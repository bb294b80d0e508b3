import { addressValue, familyOf, IPV4, IPV6, rangeOf, type Family } from '@/services/access/sets/addresses';
import { intersect, minus, setOf, sizeOf, type PointSet } from '@/services/access/sets/pointSets';
import type { TailnetUser } from '@/types/tailnet';
import type { Ground, Owners } from './owners';
import type { Side } from './sides';

const loginOf = ({ email, name, providerId, id }: TailnetUser): string => email || name || providerId || id;

/**
 * The server joins neighbouring addresses into a subnet and sends only its first. It leaves the
 * destination out beforehand, so a skipped node still gets in to the neighbours that it was joined with.
 */
function withoutNeighbours(alias: string, { points: named }: Side, { points, policy }: Ground): Side {
  const range = rangeOf(policy.hosts.get(alias) ?? alias);
  const skipped: Record<Family, number[]> = { [IPV4]: [], [IPV6]: [] };
  const exceptions: Side['exceptions'] = [];
  for (const { id, ipAddresses } of points.nodesIn(named)) {
    for (const address of ipAddresses) {
      const [family, value] = [familyOf(address), addressValue(address) ?? 0n];
      // The smallest subnet that holds the address and does not begin with it.
      const half = value & -value;
      const subnet = { family, first: value - half, end: value + half };
      const neighbours = intersect(points.nodesWithin(subnet), named);
      const isWritten = range !== null && range.first <= subnet.first && subnet.end <= range.end;
      if (!isWritten && BigInt(sizeOf(neighbours)) < 2n * half) continue;
      skipped[family].push(points.ofNode(id));
      if (!isWritten) exceptions.push({ from: setOf([points.ofNode(id)]), to: neighbours, families: family });
    }
  }
  if (skipped[IPV4].length + skipped[IPV6].length === 0) return { points: named };
  const sent = (family: Family): PointSet => minus(named, setOf(skipped[family]));
  return { points: named, byFamily: { [IPV4]: sent(IPV4), [IPV6]: sent(IPV6) }, exceptions };
}

/** Up to 0.25, a name does not mean the same among an SSH rule's sources as it does elsewhere. */
export function asSshSource(alias: string, side: Side, ground: Ground, owners: Owners): Side {
  const { sshSourcesGoByLogin, sshSkipsNeighbours } = ground.abilities.access;
  if (alias === '*' || side.unsure) return side;
  const isGroup = alias.startsWith('group:');
  if (sshSkipsNeighbours && !isGroup) return withoutNeighbours(alias, side, ground);
  const user = owners.userNamed(alias, 'ssh');
  if (!sshSourcesGoByLogin || !(user || isGroup)) return side;
  const logins = new Set((user ? [user] : owners.membersOf(alias)).map(loginOf));
  const sharers = ground.users.filter((each) => logins.has(loginOf(each)));
  return { points: owners.pointsOf(sharers, true) };
}
