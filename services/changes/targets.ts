import { t } from '@/localization';
import { perObject } from '@/services/collections';
import { directoryOf, nameOf } from '@/services/directory';
import type { NodeTarget } from '@/types/change';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';

export const targetOf = ({ id, givenName, machineKey, userId, tags }: TailnetNode): NodeTarget => ({
  id,
  name: givenName,
  machineKey,
  ownerId: userId,
  isTagged: tags.length > 0,
});

const byId = perObject((nodes: TailnetNode[]) => new Map(nodes.map((node) => [node.id, node])));

/** Whichever node has the target's id now. */
export const nodeAt = ({ id }: NodeTarget, { nodes }: Tailnet): TailnetNode | undefined =>
  byId(nodes).get(id);

export const isSameDevice = ({ machineKey, name }: NodeTarget, node: TailnetNode): boolean =>
  machineKey === null ? node.givenName === name : node.machineKey === machineKey;

/** How the node differs from the one that the admin chose, if it does. `newOwnerId` is a difference that they asked for. */
export function nodeChange(target: NodeTarget, tailnet: Tailnet, newOwnerId?: string): string | undefined {
  const node = nodeAt(target, tailnet);
  if (!node) return t.changed.nodeGone;
  if (!isSameDevice(target, node)) return t.changed.otherDevice(node.givenName);
  if (node.tags.length > 0 && !target.isTagged) return t.changed.nodeTagged(node.tags);
  if (node.userId === target.ownerId || node.userId === newOwnerId) return undefined;
  return t.changed.nodeMoved(directoryOf(tailnet).ownerLabel(node));
}

/** The same user now. An id can be used again, and is on any other server. */
export const currentUser = ({ id, createdAt }: TailnetUser, { users }: Tailnet): TailnetUser | undefined =>
  users.find((user) => user.id === id && (createdAt === null || user.createdAt === createdAt));

export function userChange(user: TailnetUser, tailnet: Tailnet): string | undefined {
  const current = currentUser(user, tailnet);
  if (!current) return t.changed.userGone(nameOf(user));
  return current.name === user.name ? undefined : t.changed.userRenamed(nameOf(user), nameOf(current));
}
