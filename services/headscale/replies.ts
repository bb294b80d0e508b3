import { z } from 'zod';
import type { JoinKey, Moment, TailnetNode, TailnetUser } from '@/types/tailnet';

/** The owner that 0.28 and later report for tagged nodes. It is not in the user list. */
export const TAGGED_DEVICES_ID = '2147455555';

// Id 0 is refused: up to 0.26 the server reads it as "the first node".
const id = z.string().regex(/^[1-9]\d*$/);
const text = z.string().nullish();
const texts = z.array(z.string()).nullish();
const time = z.unknown().optional();

/** Year 1 is Go's "unset". Fractions are cut to the milliseconds that every engine parses. */
export function toMoment(value: unknown): Moment {
  if (typeof value !== 'string') return null;
  const parsed = Date.parse(value.replace(/(\.\d{3})\d+/, '$1'));
  return parsed >= 0 ? parsed : null;
}

const wireUser = z.object({
  id,
  name: text,
  displayName: text,
  email: text,
  provider: text,
  providerId: text,
  createdAt: time,
});

// Only the fields named here get past this point, which drops the key's secret.
const wirePreAuthKey = z.object({
  id: text,
  user: z.union([z.string(), z.object({ id: z.string() })]).nullish(),
  reusable: z.boolean().nullish(),
  ephemeral: z.boolean().nullish(),
  expiration: time,
});

const wireNode = z.object({
  id,
  name: text,
  givenName: text,
  user: z.object({ id: z.string() }).nullish(),
  ipAddresses: texts,
  machineKey: text,
  nodeKey: text,
  online: z.boolean().nullish(),
  lastSeen: time,
  expiry: time,
  createdAt: time,
  tags: texts,
  forcedTags: texts,
  validTags: texts,
  availableRoutes: texts,
  approvedRoutes: texts,
  subnetRoutes: texts,
  registerMethod: text,
  preAuthKey: wirePreAuthKey.nullish(),
});

const wireRoute = z.object({
  id,
  node: z.object({ id: z.string() }).nullish(),
  prefix: z.string(),
  advertised: z.boolean(),
  enabled: z.boolean(),
  isPrimary: z.boolean().nullish(),
});

export type WireUser = z.infer<typeof wireUser>;
export type WireNode = z.infer<typeof wireNode>;
export type WireRoute = z.infer<typeof wireRoute>;

export const usersReply = z.object({ users: z.array(wireUser) });
export const userReply = z.object({ user: wireUser });
export const nodesReply = z.object({ nodes: z.array(wireNode) });
export const nodeReply = z.object({ node: wireNode });
export const routesReply = z.object({ routes: z.array(wireRoute) });
export const policyReply = z.object({ policy: z.string(), updatedAt: time });
export const versionReply = z.object({ version: z.string() });
export const anyObjectReply = z.object({});

export function toUser(user: WireUser): TailnetUser {
  return {
    id: user.id,
    name: user.name ?? '',
    displayName: user.displayName ?? '',
    email: user.email ?? '',
    provider: user.provider ?? '',
    providerId: user.providerId ?? '',
    createdAt: toMoment(user.createdAt),
  };
}

const NODE_KEY_KEPT = 'nodekey:'.length + 12;

const JOINED_BY: Partial<Record<string, TailnetNode['joinedBy']>> = {
  REGISTER_METHOD_AUTH_KEY: 'key',
  REGISTER_METHOD_CLI: 'approval',
  REGISTER_METHOD_OIDC: 'oidc',
};

/** Up to 0.25 a key names its owner, by the first of these that they have. */
const keyOwnerName = ({ email, name, providerId, id }: TailnetUser): string =>
  email || name || providerId || id;

function toJoinKey(key: z.infer<typeof wirePreAuthKey>, userIds: Map<string, string>): JoinKey {
  return {
    id: key.id ?? '',
    ownerId: (typeof key.user === 'string' ? userIds.get(key.user) : key.user?.id) ?? null,
    isReusable: key.reusable ?? false,
    isEphemeral: key.ephemeral ?? false,
    expiry: toMoment(key.expiration),
  };
}

function toNode(node: WireNode, userIds: Map<string, string>): TailnetNode {
  const ownerId = node.user?.id;
  const forcedTags = node.forcedTags ?? [];
  const advertisedTags = (node.validTags ?? []).filter((tag) => !forcedTags.includes(tag));
  return {
    id: node.id,
    givenName: node.givenName || node.name || node.id,
    hostname: node.name ?? '',
    userId: !ownerId || ownerId === '0' || ownerId === TAGGED_DEVICES_ID ? null : ownerId,
    ipAddresses: node.ipAddresses ?? [],
    machineKey: node.machineKey ?? '',
    nodeKey: node.nodeKey?.slice(0, NODE_KEY_KEPT) ?? '',
    tags: node.tags ?? [...forcedTags, ...advertisedTags],
    advertisedTags,
    online: node.online ?? false,
    lastSeen: toMoment(node.lastSeen),
    expiry: toMoment(node.expiry),
    createdAt: toMoment(node.createdAt),
    availableRoutes: node.availableRoutes ?? [],
    approvedRoutes: node.approvedRoutes ?? [],
    servedRoutes: node.subnetRoutes ?? [],
    joinedBy: JOINED_BY[node.registerMethod ?? ''] ?? 'unknown',
    preAuthKey: node.preAuthKey ? toJoinKey(node.preAuthKey, userIds) : null,
  };
}

/** Puts the separate routes resource of 0.23-0.25 into the nodes, where later releases keep it. */
export function toNodes(wireNodes: WireNode[], routes: WireRoute[], users: TailnetUser[]): TailnetNode[] {
  const userIds = new Map(users.map((user) => [keyOwnerName(user), user.id]));
  const nodes = wireNodes.map((node) => toNode(node, userIds));
  if (routes.length === 0) return nodes;
  const byId = new Map(nodes.map((node) => [node.id, node]));
  for (const route of routes) {
    const node = byId.get(route.node?.id ?? '');
    if (route.advertised) node?.availableRoutes.push(route.prefix);
    if (route.enabled) node?.approvedRoutes.push(route.prefix);
    // Exit routes are never primary, and disabling a route can leave it so.
    if (route.enabled && (route.isPrimary || route.prefix.endsWith('/0')))
      node?.servedRoutes.push(route.prefix);
  }
  return nodes;
}
