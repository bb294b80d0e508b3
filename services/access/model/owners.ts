import { cached } from '@/services/memo';
import { groupBy } from '@/services/collections';
import { pointsIn, setOf, type PointSet } from '@/services/access/sets/pointSets';
import type { Abilities } from '@/services/headscale/releases';
import { identityIn } from '@/services/policy/names/aliases';
import type { Section } from '@/services/policy/names/mentions';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import type { Points } from './points';
import type { AccessPolicy } from './rules';

/** What a model is worked out from. */
export interface Ground extends Pick<Tailnet, 'nodes' | 'users'> {
  policy: AccessPolicy;
  abilities: Abilities;
  points: Points;
}

/** Whom the policy's names mean, and which nodes are theirs. */
export interface Owners {
  /** Everyone who answers to a name. The server takes it to mean nobody unless that is one user. */
  answeringTo: (alias: string, section: Section) => TailnetUser[];
  userNamed: (alias: string, section: Section) => TailnetUser | undefined;
  membersOf: (group: string) => TailnetUser[];
  ownersOfTag: (tag: string) => TailnetUser[];
  /** The nodes that the user's name covers, which leaves out the tagged ones. */
  devicesOf: (userId: string) => TailnetNode[];
  /** The users' points and their devices. */
  pointsOf: (users: TailnetUser[], withTagged?: boolean) => PointSet;
  /** The same for one user: what `autogroup:self` means to them. */
  ownPoints: (user: TailnetUser) => PointSet;
  /** The users who have any of their own points in a set. */
  ownersIn: (set: PointSet) => TailnetUser[];
}

export const hasForcedTag = ({ tags, advertisedTags }: TailnetNode): boolean =>
  tags.length > advertisedTags.length;

export const asksForDefinedTag = ({ advertisedTags }: TailnetNode, { tagOwners }: AccessPolicy): boolean =>
  advertisedTags.some((tag) => tagOwners.has(tag));

export function findOwners({ nodes, users, policy, abilities, points }: Ground): Owners {
  const dialect = abilities.policy;
  const usersBy = cached((field: 'name' | 'email' | 'providerId') => groupBy(users, (user) => user[field]));
  const nodesByOwner = groupBy(nodes, ({ userId }) => userId);

  const holdersOf = cached((identity: string): TailnetUser[] => {
    const byName = usersBy('name').get(identity) ?? [];
    if (!dialect.matchesEmail) return byName;
    const byEmail = usersBy('email').get(identity) ?? [];
    return (
      usersBy('providerId').get(identity) ?? [...byName, ...byEmail.filter(({ name }) => name !== identity)]
    );
  });
  const answeringTo: Owners['answeringTo'] = (alias, section) => {
    const identity = identityIn({ alias, section }, dialect);
    return identity ? holdersOf(identity) : [];
  };
  const userNamed: Owners['userNamed'] = (alias, section) => {
    const holders = answeringTo(alias, section);
    return holders.length === 1 ? holders[0] : undefined;
  };
  const memberNamed = cached((member: string) => userNamed(member, 'groups'));
  const membersOf = cached((group: string) =>
    (policy.groups.get(group) ?? []).map(memberNamed).filter((user) => user !== undefined),
  );

  const isPersonal = (node: TailnetNode): boolean =>
    !hasForcedTag(node) && !(abilities.access.askedTagsLeaveUser && asksForDefinedTag(node, policy));
  const devicesOf = (userId: string): TailnetNode[] => nodesByOwner.get(userId)?.filter(isPersonal) ?? [];
  const listPoints = (userId: string, owned: TailnetNode[] = []): number[] => [
    points.ofUser(userId),
    ...owned.map(({ id }) => points.ofNode(id)),
  ];
  const personalPoints = cached(({ id }: TailnetUser) => listPoints(id, devicesOf(id)));
  const allPoints = cached(({ id }: TailnetUser) => listPoints(id, nodesByOwner.get(id)));
  let ownerAt: Map<number, TailnetUser> | undefined;

  return {
    answeringTo,
    userNamed,
    membersOf,
    ownersOfTag: cached((tag: string) =>
      (policy.tagOwners.get(tag) ?? []).flatMap((owner) =>
        policy.groups.has(owner) ? membersOf(owner) : (userNamed(owner, 'tagOwners') ?? []),
      ),
    ),
    devicesOf,
    pointsOf(owners, withTagged) {
      const found: number[] = [];
      for (const owner of owners) found.push(...(withTagged ? allPoints(owner) : personalPoints(owner)));
      return setOf(found);
    },
    ownPoints: cached((user: TailnetUser) => setOf(personalPoints(user))),
    ownersIn(set) {
      ownerAt ??= new Map(
        users.flatMap((user) => personalPoints(user).map((point) => [point, user] as const)),
      );
      const owners = new Set(pointsIn(set).map((point) => ownerAt?.get(point)));
      return [...owners].filter((user) => user !== undefined);
    },
  };
}
