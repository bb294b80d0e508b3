import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import type { Change } from '@/types/change';
import type { Look, OwnWrite, Sighting } from '@/types/overview';
import type { Tailnet } from '@/types/tailnet';

const KEY_END_KEPT = 8;

export const sightingsIn = ({
  nodes,
  users,
}: Pick<Tailnet, 'nodes' | 'users'>): Pick<Look, 'nodes' | 'users'> => ({
  nodes: nodes.map(({ id, machineKey, givenName }) => [id, machineKey.slice(-KEY_END_KEPT), givenName]),
  users: users.map((user) => [user.id, String(user.createdAt), nameOf(user)]),
});

/** The nodes and users that a change adds or deletes, those that it makes for a moment included. */
export function touchedBy(change: Change): Partial<Omit<OwnWrite, 'at'>> | null {
  switch (change.kind) {
    case 'add':
      return { userNames: [change.user.name] };
    // A user who was added and then renamed arrives under the new name.
    case 'rename':
      return { userNames: [change.newName, t.steps.throwawayForRename(change.user.id)] };
    case 'undoRename':
      return touchedBy(change.rename);
    case 'remove':
      return {
        ...touchedBy(
          change.moveTo ? { ...change, kind: 'move', moveTo: change.moveTo } : { ...change, kind: 'delete' },
        ),
        userIds: change.deleteUser ? [change.user.id] : [],
      };
    case 'move':
      return { userNames: [t.steps.throwawayForMove] };
    case 'delete':
      return { nodeIds: change.nodes.map(({ id }) => id) };
    default:
      return null;
  }
}

/** A change that began this long before a look can still have been writing after it. */
const LONGEST_CHANGE_MS = 60 * 60_000;

export const writesSince = ({ at }: Look, writes: OwnWrite[]): OwnWrite[] =>
  writes.filter((write) => write.at > at - LONGEST_CHANGE_MS);

export const NEWS_KINDS = ['nodesCame', 'nodesWent', 'usersCame', 'usersWent'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];
export type News = Record<NewsKind, Sighting[]>;

function missingFrom(others: Sighting[], sightings: Sighting[]): Sighting[] {
  const marks = new Map(others.map(([id, mark]) => [id, mark]));
  return sightings.filter(([id, mark]) => marks.get(id) !== mark);
}

/** Who came and went between two looks, but for what this device did itself. */
export function newsSince(before: Look, now: Pick<Look, 'nodes' | 'users'>, ownWrites: OwnWrite[]): News {
  const writes = writesSince(before, ownWrites);
  const nodeIds = new Set(writes.flatMap((write) => write.nodeIds));
  const userIds = new Set(writes.flatMap((write) => write.userIds));
  const userNames = new Set(writes.flatMap((write) => write.userNames));
  const isThrowaway = (name: string): boolean =>
    userNames.has(name) && name.startsWith(t.steps.throwawayPrefix);
  return {
    nodesCame: missingFrom(before.nodes, now.nodes),
    nodesWent: missingFrom(now.nodes, before.nodes).filter(([id]) => !nodeIds.has(id)),
    usersCame: missingFrom(before.users, now.users).filter(([, , name]) => !userNames.has(name)),
    usersWent: missingFrom(now.users, before.users).filter(
      ([id, , name]) => !userIds.has(id) && !isThrowaway(name),
    ),
  };
}
