import { t } from '@/localization';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { groupBy, perObject } from './collections';
import { foldText } from './typedText';

/** A tailnet joined up for the screens. */
export interface Directory {
  user: (id: string | null | undefined) => TailnetUser | undefined;
  /** Never empty, and never the same for two users. */
  labelOf: (user: TailnetUser) => string;
  sharesName: (user: TailnetUser) => boolean;
  ownerLabel: (node: TailnetNode) => string;
  nodesOf: (user: TailnetUser) => TailnetNode[];
  nodeSearchText: (node: TailnetNode) => string;
  userSearchText: (user: TailnetUser) => string;
}

export const nameOf = ({ name, displayName, email, id }: TailnetUser): string =>
  name || displayName || email || t.users.byId(id);

function namesAmong(users: TailnetUser[]): Omit<Directory, 'nodesOf'> {
  const usersById = new Map<string | null | undefined, TailnetUser>(users.map((user) => [user.id, user]));
  const usersByName = groupBy(users, nameOf);

  const sharesName = (user: TailnetUser): boolean => (usersByName.get(nameOf(user))?.length ?? 0) > 1;
  const labelOf = (user: TailnetUser): string =>
    sharesName(user) ? t.users.withId(nameOf(user), user.id) : nameOf(user);
  const ownerLabel = ({ userId }: TailnetNode): string => {
    if (userId === null) return t.nodes.taggedDevices;
    const owner = usersById.get(userId);
    return owner ? labelOf(owner) : t.users.byId(userId);
  };
  // With the "@" that a policy puts after a name, so that a name copied from there is found.
  const namesOf = perObject(({ name, displayName, email }: TailnetUser) =>
    foldText(`${name}@ ${displayName} ${email}`),
  );
  return {
    user: (id) => usersById.get(id),
    labelOf,
    sharesName,
    ownerLabel,
    nodeSearchText: perObject((node) => {
      const own = `${node.givenName} ${node.hostname} ${ownerLabel(node)} ${node.ipAddresses} ${node.tags}`;
      const owner = usersById.get(node.userId);
      return [foldText(own), owner && namesOf(owner)].join(' ');
    }),
    userSearchText: perObject((user) =>
      [namesOf(user), foldText(`${user.provider} ${user.providerId}@ #${user.id}`)].join(' '),
    ),
  };
}

// By id: from 0.27 a node goes on carrying its owner's old name after a rename.
const byOwner = perObject((nodes: TailnetNode[]) => groupBy(nodes, (node) => node.userId));

const directories = perObject((users: TailnetUser[]) => {
  const names = namesAmong(users);
  return perObject((nodes: TailnetNode[]): Directory => ({
    ...names,
    nodesOf: (user) => byOwner(nodes).get(user.id) ?? [],
  }));
});

/** Each part is built on its first use, once for all screens, and again only when a refresh changes it. */
export const directoryOf = ({ users, nodes }: Pick<Tailnet, 'users' | 'nodes'>): Directory =>
  directories(users)(nodes);
