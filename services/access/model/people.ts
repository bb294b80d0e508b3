import { pointsIn, setOf, type PointSet } from '@/services/access/sets/pointSets';
import { groupBy } from '@/services/collections';
import { cached } from '@/services/memo';
import { identityIn } from '@/services/policy/names/aliases';
import type { Section } from '@/services/policy/names/mentions';
import type { TailnetUser } from '@/types/tailnet';
import type { ModelNode } from './nodes';
import type { Ground } from './owners';

/** Which nodes are whose. It goes by id, and so outlasts a change to the users. */
export interface Belongings {
  /** The nodes that the user's name covers, which leaves out the tagged ones. */
  devicesOf: (userId: string) => ModelNode[];
  /** The users' points and their devices. */
  pointsOf: (users: TailnetUser[], withTagged?: boolean) => PointSet;
  /** The same for one user: what `autogroup:self` means to them. */
  ownPoints: (user: TailnetUser) => PointSet;
  /** The users who have any of their own points in a set. */
  ownerIdsIn: (set: PointSet) => (string | null)[];
}

export function findBelongings(
  { nodes, points }: Ground,
  isPersonal: (node: ModelNode) => boolean,
): Belongings {
  const nodesByOwner = groupBy(nodes, ({ userId }) => userId);
  const devicesOf = (userId: string): ModelNode[] => nodesByOwner.get(userId)?.filter(isPersonal) ?? [];
  const listPoints = (userId: string, owned: ModelNode[] = []): number[] => [
    ...owned.map(({ id }) => points.ofNode(id)),
    points.ofUser(userId),
  ];
  const personalPoints = cached((userId: string) => listPoints(userId, devicesOf(userId)));
  const allPoints = cached((userId: string) => listPoints(userId, nodesByOwner.get(userId)));
  const ownPoints = cached((userId: string) => setOf(personalPoints(userId)));
  let ownerAt: Map<number, string | null> | undefined;

  return {
    devicesOf,
    pointsOf(owners, withTagged) {
      const found: number[] = [];
      for (const { id } of owners) found.push(...(withTagged ? allPoints(id) : personalPoints(id)));
      return setOf(found);
    },
    ownPoints: ({ id }) => ownPoints(id),
    ownerIdsIn(set) {
      ownerAt ??= new Map(nodes.filter(isPersonal).map(({ id, userId }) => [points.ofNode(id), userId]));
      const ofDevices = pointsIn(set).map((point) => ownerAt?.get(point) ?? null);
      return [...new Set([...ofDevices, ...points.usersIn(set).map(({ id }) => id)])];
    },
  };
}

/** Whom a name means. */
export interface People {
  /** Everyone who answers to a name. The server takes it to mean nobody unless that is one user. */
  answeringTo: (alias: string, section: Section) => TailnetUser[];
  userNamed: (alias: string, section: Section) => TailnetUser | undefined;
  usersWithIds: (ids: (string | null)[]) => TailnetUser[];
}

export function findPeople({ users, abilities }: Ground): People {
  const dialect = abilities.policy;
  const usersBy = cached((field: 'id' | 'name' | 'email' | 'providerId') =>
    groupBy(users, (user) => user[field]),
  );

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

  return {
    answeringTo: (alias, section) => holdersIn(section)(alias),
    userNamed(alias, section) {
      const holders = holdersIn(section)(alias);
      return holders.length === 1 ? holders[0] : undefined;
    },
    usersWithIds: (ids) => ids.flatMap((id) => usersBy('id').get(id ?? '') ?? []),
  };
}
