import { t } from '@/localization';
import { addressValue, rangeOf } from '@/services/access/sets/addresses';
import { minus, NO_POINTS, setOf } from '@/services/access/sets/pointSets';
import type { TailnetUser } from '@/types/tailnet';
import type { Ground, Owners } from './owners';
import type { Side } from './sides';

const loginOf = ({ email, name, providerId, id }: TailnetUser): string => email || name || providerId || id;

/** The server joins neighbouring addresses into a subnet and sends only its first. Which it joins depends on the destination. */
function withNeighboursInDoubt(alias: string, side: Side, { points, policy }: Ground): Side {
  const unsure = { points: side.points, doubt: t.access.doubt.neighbours };
  const range = rangeOf(policy.hosts.get(alias) ?? alias);
  if (range && range.end - range.first > 1n) return { points: NO_POINTS, unsure };

  const held = points
    .nodesIn(side.points)
    .flatMap(({ id, ipAddresses }) =>
      ipAddresses.map((address) => ({ id, value: addressValue(address) ?? 0n })),
    );
  const taken = new Set(held.map(({ value }) => value));
  const joined = held.filter(
    ({ value }) => taken.has(value - 1n) && (value % 2n === 1n || taken.has(value + 1n)),
  );
  if (joined.length === 0) return side;
  const skipped = setOf(joined.map(({ id }) => points.ofNode(id)));
  return { points: minus(side.points, skipped), unsure: { ...unsure, points: skipped } };
}

/** Up to 0.25, a name does not mean the same among an SSH rule's sources as it does elsewhere. */
export function asSshSource(alias: string, side: Side, ground: Ground, owners: Owners): Side {
  const { sshSourcesGoByLogin, sshSkipsNeighbours } = ground.abilities.access;
  if (alias === '*' || side.unsure) return side;
  const isGroup = alias.startsWith('group:');
  if (sshSkipsNeighbours && !isGroup) return withNeighboursInDoubt(alias, side, ground);
  const user = owners.userNamed(alias, 'ssh');
  if (!sshSourcesGoByLogin || !(user || isGroup)) return side;
  const logins = new Set((user ? [user] : owners.membersOf(alias)).map(loginOf));
  const sharers = ground.users.filter((each) => logins.has(loginOf(each)));
  return { points: owners.pointsOf(sharers, true) };
}
