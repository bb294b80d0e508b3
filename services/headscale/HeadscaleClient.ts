import type { StoredPolicy } from '@/types/policy';
import type { Release } from '@/types/server';
import type { Moment, NewUser, Proof, Tailnet, TailnetUser } from '@/types/tailnet';

interface ReadOptions {
  /** Find out the release afresh, as the server may have been upgraded. */
  identify?: boolean;
  signal?: AbortSignal;
  /** Gives what the caller holds, whose unchanged nodes and users it gets back. */
  shown?: () => Tailnet | undefined;
}

/** Everything the app asks of a server, in one form for every release. Failures are `HeadscaleError`s. */
export interface HeadscaleClient {
  readTailnet(options?: ReadOptions): Promise<{ tailnet: Tailnet; release: Release }>;

  renameNode(nodeId: string, name: string): Promise<Proof>;
  expireNode(nodeId: string): Promise<Proof>;
  /** Null is never. */
  setNodeExpiry(nodeId: string, expiry: Moment): Promise<Proof>;
  moveNode(nodeId: string, owner: TailnetUser): Promise<Proof>;
  deleteNode(nodeId: string): Promise<Proof>;
  /** Approves or withdraws these prefixes and leaves the node's other routes as they are. */
  setRouteApproval(nodeId: string, prefixes: string[], approved: boolean): Promise<Proof | undefined>;

  readUsers(): Promise<TailnetUser[]>;
  createUser(user: NewUser): Promise<Proof>;
  renameUser(user: TailnetUser, name: string): Promise<Proof>;
  deleteUser(user: TailnetUser): Promise<Proof>;
  /** For a user whom the app made itself. Does nothing if there is none. */
  deleteUserNamed(name: string): Promise<Proof | undefined>;
  /** Ids of tagged nodes that are listed without an owner, yet stop this user from being deleted. */
  findHiddenNodes(user: TailnetUser, tailnet: Tailnet): Promise<string[]>;

  readPolicy(signal?: AbortSignal): Promise<StoredPolicy>;
  /** A refusal that has taken effect all the same is a `PolicyLeftInForce`. */
  writePolicy(text: string): Promise<StoredPolicy>;
}
