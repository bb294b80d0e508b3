import type { PointSet } from '@/services/access/sets/pointSets';
import type { Abilities } from '@/services/headscale/releases';
import { cached, recentResults } from '@/services/memo';
import type { TailnetUser } from '@/types/tailnet';
import type { ModelNode } from './nodes';
import { findBelongings, findPeople, type Belongings, type People } from './people';
import type { Points } from './points';
import type { Vocabulary } from './rules';

/** What the names in a rule get their meaning from. */
export interface Ground {
  nodes: ModelNode[];
  users: TailnetUser[];
  policy: Vocabulary;
  abilities: Abilities;
  points: Points;
}

/** The people, and the groups and tags that a policy gives them. */
export interface Owners extends People, Belongings {
  ownersIn: (set: PointSet) => TailnetUser[];
  membersOf: (group: string) => TailnetUser[];
  /** A member of the group who is not exactly one user. */
  strayIn: (group: string) => string | undefined;
  ownersOfTag: (tag: string) => TailnetUser[];
}

export const hasForcedTag = ({ tags, advertisedTags }: ModelNode): boolean =>
  tags.length > advertisedTags.length;

export const asksForDefinedTag = ({ advertisedTags }: ModelNode, { tagOwners }: Vocabulary): boolean =>
  advertisedTags.some((tag) => tagOwners.has(tag));

const knownPeople = recentResults<People>(2);
const knownBelongings = recentResults<Belongings>(2);

export function findOwners(ground: Ground): Owners {
  const { nodes, users, policy, abilities, points } = ground;
  const { askedTagsLeaveUser } = abilities.access;
  const isPersonal = (node: ModelNode): boolean =>
    !hasForcedTag(node) && !(askedTagsLeaveUser && asksForDefinedTag(node, policy));
  const tagsThatCount = askedTagsLeaveUser ? [...policy.tagOwners.keys()].join() : '';
  const people = knownPeople([users, abilities], () => findPeople(ground));
  const belongings = knownBelongings([nodes, points, tagsThatCount], () =>
    findBelongings(ground, isPersonal),
  );
  const ownersIn = (set: PointSet): TailnetUser[] => people.usersWithIds(belongings.ownerIdsIn(set));

  const membersOf = cached((group: string) =>
    (policy.groups.get(group) ?? [])
      .map((member) => people.userNamed(member, 'groups'))
      .filter((user) => user !== undefined),
  );
  const ownersOfTag = cached((tag: string) =>
    (policy.tagOwners.get(tag) ?? []).flatMap((owner) =>
      policy.groups.has(owner) ? membersOf(owner) : (people.userNamed(owner, 'tagOwners') ?? []),
    ),
  );
  const strayIn = cached((group: string) =>
    policy.groups.get(group)?.find((member) => !people.userNamed(member, 'groups')),
  );
  return { ...people, ...belongings, ownersIn, membersOf, strayIn, ownersOfTag };
}
