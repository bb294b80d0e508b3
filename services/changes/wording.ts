import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import { moveEffect } from '@/services/nodes/moves';
import { routeName } from '@/services/nodes/routes';
import { formatDate } from '@/services/time';
import type { Situation } from '@/services/users/impact';
import type { Change, NodeTarget } from '@/types/change';

const nodeNames = (nodes: NodeTarget[]): string => t.change.nodes(nodes.map(({ name }) => name));

/** A change as it is under way, and once it is done. */
export function wordsFor(change: Change): { title: string; done: string } {
  const words = t.change.words;
  switch (change.kind) {
    case 'add':
      return words.add(change.user.name);
    case 'rename':
      return words.rename(nameOf(change.user), change.newName);
    case 'undoRename':
      return words.undoRename(nameOf(change.rename.user));
    case 'remove':
      if (change.deleteUser) return words.remove(nameOf(change.user));
      return wordsFor(
        change.moveTo ? { ...change, kind: 'move', moveTo: change.moveTo } : { ...change, kind: 'delete' },
      );
    case 'expire':
      return words.expire(nodeNames(change.nodes));
    case 'move':
      return words.move(nodeNames(change.nodes), nameOf(change.moveTo));
    case 'delete':
      return words.delete(nodeNames(change.nodes));
    case 'renameNode':
      return words.rename(change.node.name, change.newName);
    case 'setExpiry':
      return words.setExpiry(change.node.name, change.expiry === null ? null : formatDate(change.expiry));
    case 'route':
      return words[change.approved ? 'approve' : 'withdraw'](routeName(change.prefixes), change.node.name);
    case 'policy':
      return { title: words.savingPolicy, done: change.doneMessage };
    case 'restorePolicy':
      return words.restorePolicy;
  }
}

/** What "done" leaves out: where the network does not follow the change yet. */
export function caveatOf(change: Change, situation: Situation): string | null {
  const isMove = 'moveTo' in change && change.moveTo !== null && change.nodes.length > 0;
  if (!isMove || moveEffect(situation) !== 'restart') return null;
  return change.kind === 'remove' && change.deleteUser ? t.nodes.moveLagsWithoutOwner : t.nodes.moveLags;
}
