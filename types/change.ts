import type { PolicyBase } from './policy';
import type { Moment, NewUser, TailnetUser } from './tailnet';

/** A node as the admin saw it. An id alone can come to mean another node, or one with another job. */
export interface NodeTarget {
  id: string;
  name: string;
  /** Null in a change stored in format 1, which goes by the name instead. */
  machineKey: string | null;
  ownerId: string | null;
  isTagged: boolean;
}

export interface AddUser {
  kind: 'add';
  user: NewUser;
  groups: string[];
  /** When the newest user had been created as this change began, which tells its user from older ones. */
  newestUserAt: Moment;
  created: TailnetUser | null;
}

export interface RenameUser {
  kind: 'rename';
  /** The user as they were before the change. */
  user: TailnetUser;
  newName: string;
  /** Ids of the other users who had the old name when the change began. */
  sharedWith: string[];
  updatePolicy: boolean;
  /** Stored in format 1, whose first write did not mark what it added to the policy. */
  isUnmarked?: boolean;
}

export interface UndoRename {
  kind: 'undoRename';
  rename: RenameUser;
}

export interface RemoveUser {
  kind: 'remove';
  user: TailnetUser;
  nodes: NodeTarget[];
  /** Who gets the nodes; null deletes them. */
  moveTo: TailnetUser | null;
  expireMoved: boolean;
  /** False when some nodes stay, so the user has to as well. */
  deleteUser: boolean;
  updatePolicy: boolean;
}

export interface ExpireNodes {
  kind: 'expire';
  nodes: NodeTarget[];
  /** Set when the nodes were chosen as this user's. */
  user: TailnetUser | null;
}

export interface MoveNodes {
  kind: 'move';
  nodes: NodeTarget[];
  moveTo: TailnetUser;
  expireMoved: boolean;
}

interface DeleteNodes {
  kind: 'delete';
  nodes: NodeTarget[];
}

export interface RenameNode {
  kind: 'renameNode';
  node: NodeTarget;
  newName: string;
}

export interface SetExpiry {
  kind: 'setExpiry';
  node: NodeTarget;
  /** Null for never. */
  expiry: Moment;
}

export interface SwitchRoute {
  kind: 'route';
  node: NodeTarget;
  prefixes: string[];
  approved: boolean;
}

export interface SavePolicy {
  kind: 'policy';
  /** The version that the admin saw, which the server must still hold. */
  base: PolicyBase;
  text: string;
  isDraft: boolean;
  doneMessage: string;
}

/** The changes that can take several writes, and so be cut short. */
export type LongChange = AddUser | RenameUser | RemoveUser | ExpireNodes | MoveNodes | DeleteNodes;

/** Everything that the app does to a server. */
export type Change =
  LongChange | UndoRename | RenameNode | SetExpiry | SwitchRoute | SavePolicy | { kind: 'restorePolicy' };

/** A change that is kept on the device, from before its first write. */
export interface JournalEntry {
  change: LongChange;
  /** The steps that are done, of those that leave no trace on the server. */
  acknowledged: string[];
  /** Until then, a write that got no answer may still be carried out. */
  mayLandUntil: number;
  /** Set once a rename is finished or undone: it is checked until then, and shows only if it does not hold. */
  watchUntil: Moment;
}

/** An expiry or a withdrawn route, on a release that forgets it at a restart. */
export interface Revocation {
  node: NodeTarget;
  /** A device that logs in again has a new one. */
  nodeKey: string;
  /** Null for an expiry. */
  prefixes: string[] | null;
}

/** The server may be running on another policy than the one that it stores and shows. */
export interface PolicyDoubt {
  cause: 'refused' | 'unanswered';
  /** Any save after this one ends the doubt. */
  updatedAt: Moment;
}
