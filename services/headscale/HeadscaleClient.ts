import type { StoredPolicy } from '@/types/policy';
import type { Release } from '@/types/server';
import type { Moment, NewUser, Tailnet, TailnetUser } from '@/types/tailnet';

interface ReadOptions {
  /** Find out the release afresh, as the server may have been upgraded. */
  identify?: boolean;
  signal?: AbortSignal;
}

/** Everything the app asks of a server, in one form for every release. Failures are `HeadscaleError`s. */
export interface HeadscaleClient {
  readTailnet(options?: ReadOptions): Promise<{ tailnet: Tailnet; release: Release }>;

  renameNode(nodeId: string, name: string): Promise<void>;
  expireNode(nodeId: string): Promise<void>;
  /** Null is never. */
  setNodeExpiry(nodeId: string, expiry: Moment): Promise<void>;
  moveNode(nodeId: string, owner: TailnetUser): Promise<void>;
  deleteNode(nodeId: string): Promise<void>;
  /** Approves or withdraws these prefixes and leaves the node's other routes as they are. */
  setRouteApproval(nodeId: string, prefixes: string[], approved: boolean): Promise<void>;

  createUser(user: NewUser): Promise<void>;
  renameUser(user: TailnetUser, name: string): Promise<void>;
  deleteUser(user: TailnetUser): Promise<void>;
  /** For a user whom the app made itself. Does nothing if there is none. */
  deleteUserNamed(name: string): Promise<void>;
  /** Ids of tagged nodes that are listed without an owner, yet stop this user from being deleted. */
  findHiddenNodes(user: TailnetUser, tailnet: Tailnet): Promise<string[]>;

  readPolicy(signal?: AbortSignal): Promise<StoredPolicy>;
  /** A refusal that has taken effect all the same is a `PolicyLeftInForce`. */
  writePolicy(text: string): Promise<StoredPolicy>;
}
