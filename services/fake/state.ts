/** The releases that the fake can answer as, with the version that each reports. */
export const FAKE_VERSIONS = {
  23: '0.23.0',
  24: '0.24.3',
  25: '0.25.1',
  26: '0.26.1',
  27: '0.27.1',
  28: '0.28.0',
  29: '0.29.2',
} as const;
export type FakeMinor = keyof typeof FAKE_VERSIONS;

export interface SeedUser {
  name: string;
  displayName?: string;
  email?: string;
  provider?: string;
  providerId?: string;
  createdAt?: string;
}

interface SeedKey {
  /** For a key that several nodes joined with. Any other has its node's id. */
  id?: number;
  /** The id of the user whom the key was made for. */
  owner: number;
  reusable?: boolean;
  ephemeral?: boolean;
  expiration?: string;
}

export interface SeedNode {
  name: string;
  /** The owner's place in the seed's users, from 1, which is also their id. */
  owner: number;
  hostname?: string;
  online?: boolean;
  tags?: string[];
  /** The tags that the device advertises itself. */
  requestTags?: string[];
  /** The key that it joined with. Without one, it was approved. */
  preAuthKey?: SeedKey | null;
  routes?: string[];
  approved?: string[];
  lastSeen?: string;
  expiry?: string;
  createdAt?: string;
}

export interface Seed {
  users?: SeedUser[];
  nodes?: SeedNode[];
  policy?: string;
  policyMode?: 'database' | 'file';
}

export type FakeUser = Required<SeedUser> & { id: number };
export type FakeNode = Required<SeedNode> & { id: number; ownerName: string };

export interface FakeState {
  minor: FakeMinor;
  users: FakeUser[];
  nodes: FakeNode[];
  nextUserId: number;
  nextNodeId: number;
  policyMode: 'database' | 'file';
  policy: { text: string; updatedAt: string } | null;
  /** What the policy engine last loaded, and so what devices are held to. `owners` goes by node id. */
  inForce: { policy: string; users: FakeUser[]; owners: Record<number, number> };
  /** By node id, the values that the database still holds and a restart brings back. */
  onDisk: Record<number, Partial<FakeNode>>;
  /** Deleted while connected, and still in the running for their subnets until a restart. */
  deletedRouters: FakeNode[];
  /** How far the server's clock is ahead of this one. */
  clockAheadMs: number;
}

export const UNSET_TIME = '0001-01-01T00:00:00Z';
const SEED_TIME = '2026-01-05T09:00:00.123456789Z';

export function newUser(id: number, seed: SeedUser): FakeUser {
  return { id, displayName: '', email: '', provider: '', providerId: '', createdAt: SEED_TIME, ...seed };
}

export function newNode(minor: FakeMinor, id: number, seed: SeedNode, users: FakeUser[]): FakeNode {
  const { tags = [], requestTags = [] } = seed;
  return {
    online: false,
    routes: [],
    approved: [],
    preAuthKey: null,
    lastSeen: SEED_TIME,
    expiry: UNSET_TIME,
    createdAt: SEED_TIME,
    hostname: seed.name,
    ...seed,
    id,
    requestTags,
    tags: minor >= 28 ? [...tags, ...requestTags] : tags,
    ownerName: users.find((user) => user.id === seed.owner)?.name ?? '',
  };
}

export const loadedUsers = (users: FakeUser[]): FakeUser[] => users.map((user) => ({ ...user }));

export const loadedOwners = (nodes: FakeNode[]): Record<number, number> =>
  Object.fromEntries(nodes.map(({ id, owner }) => [id, owner]));

export function newState(minor: FakeMinor, { policy, policyMode = 'database', ...seed }: Seed): FakeState {
  const users = (seed.users ?? []).map((user, index) => newUser(index + 1, user));
  const nodes = (seed.nodes ?? []).map((node, index) => newNode(minor, index + 1, node, users));
  return {
    minor,
    users,
    nodes,
    nextUserId: users.length + 1,
    nextNodeId: nodes.length + 1,
    policyMode,
    policy: policy === undefined ? null : { text: policy, updatedAt: SEED_TIME },
    inForce: { policy: policy ?? '', users: loadedUsers(users), owners: loadedOwners(nodes) },
    onDisk: {},
    deletedRouters: [],
    clockAheadMs: 0,
  };
}

export const nowOn = ({ clockAheadMs }: FakeState): number => Date.now() + clockAheadMs;

export const addressesOf = ({ id }: FakeNode): string[] => [
  `100.64.${id >> 8}.${id & 255}`,
  `fd7a:115c:a1e0::${id.toString(16)}`,
];

/** An error in Headscale's own form. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly status = 500,
    readonly code = 2,
  ) {
    super(message);
  }
}

interface ApiRequest {
  params: string[];
  query: URLSearchParams;
  body: Record<string, unknown>;
}

export interface ApiRoute {
  /** Such as "POST /node/:/expire", where each colon is a parameter. */
  route: string;
  since?: number;
  until?: number;
  answer: (state: FakeState, request: ApiRequest) => object;
}

export function numericId(value: unknown, parameter: string): number {
  if (!/^\d+$/.test(String(value)))
    throw new Refusal(`type mismatch, parameter: ${parameter}, error: invalid syntax`, 400, 3);
  return Number(value);
}
