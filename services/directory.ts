import { t } from '@/localization';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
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

function groupBy<T, K>(items: T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function build({ nodes, users }: Tailnet): Directory {
  const usersById = new Map<string | null | undefined, TailnetUser>(users.map((user) => [user.id, user]));
  const usersByName = groupBy(users, nameOf);
  // By id: from 0.27 a node goes on carrying its owner's old name after a rename.
  const nodesByOwner = groupBy(nodes, (node) => node.userId);

  const sharesName = (user: TailnetUser): boolean => (usersByName.get(nameOf(user))?.length ?? 0) > 1;
  const labelOf = (user: TailnetUser): string =>
    sharesName(user) ? t.users.withId(nameOf(user), user.id) : nameOf(user);
  const ownerLabel = ({ userId }: TailnetNode): string => {
    if (userId === null) return t.nodes.taggedDevices;
    const owner = usersById.get(userId);
    return owner ? labelOf(owner) : t.users.byId(userId);
  };
  // With the "@" that a policy puts after a name, so that a name copied from there is found.
  const namesById = new Map<string | null, string>(
    users.map(({ id, name, displayName, email }) => [id, foldText(`${name}@ ${displayName} ${email}`)]),
  );
  const nodeTexts = new Map(
    nodes.map((node) => {
      const own = `${node.givenName} ${node.hostname} ${ownerLabel(node)} ${node.ipAddresses} ${node.tags}`;
      return [node, `${foldText(own)} ${namesById.get(node.userId) ?? ''}`];
    }),
  );
  const userTexts = new Map(
    users.map((user) => [
      user,
      `${namesById.get(user.id)} ${foldText(`${user.provider} ${user.providerId}@ #${user.id}`)}`,
    ]),
  );
  return {
    user: (id) => usersById.get(id),
    labelOf,
    sharesName,
    ownerLabel,
    nodesOf: (user) => nodesByOwner.get(user.id) ?? [],
    nodeSearchText: (node) => nodeTexts.get(node) ?? '',
    userSearchText: (user) => userTexts.get(user) ?? '',
  };
}

const built = new WeakMap<TailnetNode[], { users: TailnetUser[]; directory: Directory }>();

/** Built once for all screens, and again only when a refresh changes something. */
export function directoryOf(tailnet: Tailnet): Directory {
  const known = built.get(tailnet.nodes);
  if (known?.users === tailnet.users) return known.directory;
  const directory = build(tailnet);
  built.set(tailnet.nodes, { users: tailnet.users, directory });
  return directory;
}
