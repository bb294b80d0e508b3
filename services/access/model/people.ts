import { pointsIn, setOf, type PointSet } from '@/services/access/sets/pointSets';
import { groupBy } from '@/services/collections';
import { cached } from '@/services/memo';
import { identityIn } from '@/services/policy/names/aliases';
import type { Section } from '@/services/policy/names/mentions';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import type { Ground } from './owners';

/** Whom a name means, and which nodes are theirs. */
export interface People {
  /** Everyone who answers to a name. The server takes it to mean nobody unless that is one user. */
  answeringTo: (alias: string, section: Section) => TailnetUser[];
  userNamed: (alias: string, section: Section) => TailnetUser | undefined;
  /** The nodes that the user's name covers, which leaves out the tagged ones. */
  devicesOf: (userId: string) => TailnetNode[];
  /** The users' points and their devices. */
  pointsOf: (users: TailnetUser[], withTagged?: boolean) => PointSet;
  /** The same for one user: what `autogroup:self` means to them. */
  ownPoints: (user: TailnetUser) => PointSet;
  /** The users who have any of their own points in a set. */
  ownersIn: (set: PointSet) => TailnetUser[];
}

export function findPeople(
  { nodes, users, abilities, points }: Omit<Ground, 'policy'>,
  isPersonal: (node: TailnetNode) => boolean,
): People {
  const dialect = abilities.policy;
  const usersBy = cached((field: 'name' | 'email' | 'providerId') => groupBy(users, (user) => user[field]));
  const nodesByOwner = groupBy(nodes, ({ userId }) => userId);

  function holdersOf(identity: string | null): TailnetUser[] {
    if (!identity) return [];
    const byName = usersBy('name').get(identity) ?? [];
    if (!dialect.matchesEmail) return byName;
    const byEmail = usersBy('email').get(identity);
    return usersBy('providerId').get(identity) ?? (byEmail ? [...new Set([...byName, ...byEmail])] : byName);
  }
  const holdersIn = cached((section: Section) =>
    cached((alias: string) => holdersOf(identityIn({ alias, section }, dialect))),
  );

  const devicesOf = (userId: string): TailnetNode[] => nodesByOwner.get(userId)?.filter(isPersonal) ?? [];
  const listPoints = (userId: string, owned: TailnetNode[] = []): number[] =>
    owned.map(({ id }) => points.ofNode(id)).concat(points.ofUser(userId));
  const personalPoints = cached(({ id }: TailnetUser) => listPoints(id, devicesOf(id)));
  const allPoints = cached(({ id }: TailnetUser) => listPoints(id, nodesByOwner.get(id)));
  const ownerAt = new Map<number, TailnetUser>();

  return {
    answeringTo: (alias, section) => holdersIn(section)(alias),
    userNamed(alias, section) {
      const holders = holdersIn(section)(alias);
      return holders.length === 1 ? holders[0] : undefined;
    },
    devicesOf,
    pointsOf(owners, withTagged) {
      const found: number[] = [];
      for (const owner of owners) found.push(...(withTagged ? allPoints(owner) : personalPoints(owner)));
      return setOf(found);
    },
    ownPoints: cached((user: TailnetUser) => setOf(personalPoints(user))),
    ownersIn(set) {
      if (ownerAt.size === 0) {
        for (const user of users) for (const point of personalPoints(user)) ownerAt.set(point, user);
      }
      const owners = new Set(pointsIn(set).map((point) => ownerAt.get(point)));
      return [...owners].filter((user) => user !== undefined);
    },
  };
}
