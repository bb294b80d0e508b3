/** Milliseconds since 1970, or null for "never" and "not known". */
export type Moment = number | null;

export interface TailnetNode {
  id: string;
  givenName: string;
  hostname: string;
  /** Null when the node belongs to its tags and not to a user. */
  userId: string | null;
  ipAddresses: string[];
  machineKey: string;
  tags: string[];
  online: boolean;
  lastSeen: Moment;
  expiry: Moment;
  createdAt: Moment;
  availableRoutes: string[];
  approvedRoutes: string[];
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
  fetchedAt: number;
}

export interface NewUser {
  name: string;
  displayName?: string;
  email?: string;
}

export type NodeStatus = 'online' | 'offline' | 'expired';
