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

interface SeedNode {
  name: string;
  /** The owner's place in the seed's users, from 1, which is also their id. */
  owner: number;
  hostname?: string;
  online?: boolean;
  tags?: string[];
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
  policyMode: 'database' | 'file';
  policy: { text: string; updatedAt: string } | null;
}

export const UNSET_TIME = '0001-01-01T00:00:00Z';
const SEED_TIME = '2026-01-05T09:00:00.123456789Z';

export function newUser(id: number, seed: SeedUser): FakeUser {
  return { id, displayName: '', email: '', provider: '', providerId: '', createdAt: SEED_TIME, ...seed };
}

export function newState(
  minor: FakeMinor,
  { users = [], nodes = [], policy, policyMode = 'database' }: Seed,
): FakeState {
  const unset = {
    online: false,
    tags: [],
    routes: [],
    approved: [],
    lastSeen: SEED_TIME,
    expiry: UNSET_TIME,
    createdAt: SEED_TIME,
  };
  return {
    minor,
    users: users.map((user, index) => newUser(index + 1, user)),
    nodes: nodes.map((node, index) => ({
      ...unset,
      hostname: node.name,
      ...node,
      id: index + 1,
      ownerName: users[node.owner - 1]?.name ?? '',
    })),
    nextUserId: users.length + 1,
    policyMode,
    policy: policy === undefined ? null : { text: policy, updatedAt: SEED_TIME },
  };
}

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
