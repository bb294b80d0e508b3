import { nameOf, type Directory } from '@/services/directory';
import type { TailnetUser } from '@/types/tailnet';
import { isOidc } from './names';

export const USER_SORTS = ['name', 'nodes', 'age'] as const;
export const USER_FILTERS = ['all', 'oidc', 'empty'] as const;
export type UserSort = (typeof USER_SORTS)[number];
export type UserFilter = (typeof USER_FILTERS)[number];

export function listUsers(
  users: TailnetUser[],
  directory: Directory,
  filter: UserFilter,
  sort: UserSort,
): TailnetUser[] {
  const passes: Record<UserFilter, (user: TailnetUser) => boolean> = {
    all: () => true,
    oidc: isOidc,
    empty: (user) => directory.nodesOf(user).length === 0,
  };
  const rank: Record<UserSort, (user: TailnetUser) => number> = {
    name: () => 0,
    nodes: (user) => -directory.nodesOf(user).length,
    age: (user) => -(user.createdAt ?? 0),
  };
  // Plain comparison of lower-cased names: on a phone, localeCompare calls into the OS for each pair.
  return users
    .filter(passes[filter])
    .map((user) => ({ user, rank: rank[sort](user), name: nameOf(user).toLowerCase() }))
    .sort((a, b) => a.rank - b.rank || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ user }) => user);
}
