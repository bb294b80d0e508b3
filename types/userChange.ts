import type { NewUser, TailnetUser } from './tailnet';

export interface AddUser {
  kind: 'add';
  user: NewUser;
  groups: string[];
}

export interface RenameUser {
  kind: 'rename';
  /** The user as they were before the change. */
  user: TailnetUser;
  newName: string;
  /** Ids of the other users who had the old name when the change began. */
  sharedWith: string[];
  updatePolicy: boolean;
}

interface NamedNode {
  id: string;
  name: string;
}

export interface RemoveUser {
  kind: 'remove';
  user: TailnetUser;
  nodes: NamedNode[];
  /** Who gets the nodes; null deletes them. */
  moveTo: TailnetUser | null;
  /** False when some nodes stay, so the user has to as well. */
  deleteUser: boolean;
  updatePolicy: boolean;
}

export interface ExpireNodes {
  kind: 'expire';
  user: TailnetUser;
  nodes: NamedNode[];
}

/** A change to a user that takes several writes. It is stored until its last write is done. */
export type UserChange = AddUser | RenameUser | RemoveUser | ExpireNodes;
