import { digestOf } from '@/services/digest';
import type { Abilities } from '@/services/headscale/releases';
import type { Change, LongChange, NodeTarget } from '@/types/change';

const LONG_KINDS = ['add', 'rename', 'remove', 'expire', 'move', 'delete'] satisfies LongChange['kind'][];

export const isLong = (change: Change): change is LongChange =>
  LONG_KINDS.some((kind) => kind === change.kind);

export function nodesOf(change: Change): NodeTarget[] {
  if ('nodes' in change) return change.nodes;
  return 'node' in change ? [change.node] : [];
}

export function userIdOf(change: Change): string | undefined {
  if (change.kind === 'add') return change.created?.id;
  return 'user' in change ? change.user?.id : undefined;
}

/** Names a change by its kind and subject. A later change with the same name takes over from it. */
export function changeKey(change: Change): string {
  if (change.kind === 'undoRename') return changeKey(change.rename);
  if (change.kind === 'add') return `add-${change.user.name}`;
  if ('user' in change && change.user) return `${change.kind}-${change.user.id}`;
  const ids = nodesOf(change).map(({ id }) => id);
  return `${change.kind}-nodes-${digestOf(ids.join())}`;
}

/** It changes who the policy names, and so cannot be mixed with another such change that is half done. */
export function editsNames(change: Change): boolean {
  if (change.kind === 'add') return change.groups.length > 0;
  if (change.kind === 'policy') return !change.isDraft;
  return 'updatePolicy' in change && change.updatePolicy;
}

/** One such change at a time, and nothing more for a user, or their names, while they are half renamed. */
export function standsInTheWay(unfinished: Change, next: Change): boolean {
  if (editsNames(unfinished) && editsNames(next)) return true;
  if (unfinished.kind !== 'rename') return false;
  const names = [unfinished.user.name, unfinished.newName];
  if (next.kind === 'add') return names.includes(next.user.name);
  if (next.kind === 'rename' && names.includes(next.newName)) return true;
  return (next.kind === 'rename' || next.kind === 'remove') && next.user.id === unfinished.user.id;
}

const APART_FROM_POLICY: Change['kind'][] = ['expire', 'delete', 'renameNode', 'setExpiry', 'route'];

export const dependsOnPolicy = ({ kind }: Change): boolean => !APART_FROM_POLICY.includes(kind);

/** Where a bare name can also be a host, what a rename does depends on whether the user has a node. */
export const dependsOnNodes = ({ kind }: Change, { policy }: Abilities): boolean =>
  kind === 'rename' ? !policy.strictNames : kind !== 'add';

/** It is about one node, or the policy, which is on the screen. The others start from a fresh read. */
export const isAboutOneThing = (change: Change): boolean =>
  !('user' in change && change.user) && change.kind !== 'undoRename' && nodesOf(change).length <= 1;
