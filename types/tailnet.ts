/** Milliseconds since 1970, or null for "never" and "not known". */
export type Moment = number | null;

/** The pre-auth key that a node joined with. Its secret is never kept. */
export interface JoinKey {
  id: string;
  ownerId: string | null;
  isReusable: boolean;
  isEphemeral: boolean;
  expiry: Moment;
}

export interface TailnetNode {
  id: string;
  givenName: string;
  hostname: string;
  /** Null when the node belongs to its tags and not to a user. */
  userId: string | null;
  ipAddresses: string[];
  machineKey: string;
  /** The start of the public node key, which changes when the device logs in again. */
  nodeKey: string;
  tags: string[];
  /** Those of `tags` that the device asked for, which it has only while its owner may hand them out. */
  advertisedTags: string[];
  online: boolean;
  lastSeen: Moment;
  expiry: Moment;
  createdAt: Moment;
  availableRoutes: string[];
  approvedRoutes: string[];
  /** The routes that the server sends through this node, and not through a standby. */
  servedRoutes: string[];
  joinedBy: 'key' | 'approval' | 'oidc' | 'unknown';
  preAuthKey: JoinKey | null;
}

export interface TailnetUser {
  id: string;
  name: string;
  displayName: string;
  email: string;
  provider: string;
  providerId: string;
  createdAt: Moment;
}

/** What one refresh learns of a server. */
export interface Tailnet {
  nodes: TailnetNode[];
  users: TailnetUser[];
  /** By this device's clock. */
  fetchedAt: number;
  /** The same moment by the server's clock, which is the one that expiries go by. */
  serverTime: number;
  /** Writes have been put in since it was read, without their wider effects, such as a failover. */
  isProvisional?: true;
}

export interface NewUser {
  name: string;
  displayName?: string;
  email?: string;
}

export type NodeStatus = 'online' | 'offline' | 'expired';

/** What the reply to a write shows of one node or user. Null means that it is gone. */
export type Proof =
  | { userId: string; user: TailnetUser | null }
  | { nodeId: string; fields: Partial<TailnetNode> | null }
  | { nodeId: string; expired: DeviceKeys };

export type DeviceKeys = Pick<TailnetNode, 'machineKey' | 'nodeKey'>;
