import * as v from '@badrap/valita';
import { isExitPrefix } from '@/services/nodes/routes';
import type { DeviceKeys, JoinKey, Moment, TailnetNode, TailnetUser } from '@/types/tailnet';

/** The owner that 0.28 and later report for tagged nodes. It is not in the user list. */
export const TAGGED_DEVICES_ID = '2147455555';

// Id 0 is refused: up to 0.26 the server reads it as "the first node".
const id = v.string().assert((digits) => /^[1-9]\d*$/.test(digits));
const text = v.string().nullable().optional();
const texts = v.array(v.string()).nullable().optional();
const time = v.unknown().optional();

/** Year 1 is Go's "unset". Fractions are cut to the milliseconds that every engine parses. */
export function toMoment(value: unknown): Moment {
  if (typeof value !== 'string') return null;
  const parsed = Date.parse(value.replace(/(\.\d{3})\d+/, '$1'));
  return parsed >= 0 ? parsed : null;
}

const wireUser = v.object({
  id,
  name: text,
  displayName: text,
  email: text,
  provider: text,
  providerId: text,
  createdAt: time,
});

// Only the fields named here get past this point, which drops the key's secret.
const wirePreAuthKey = v.object({
  id: text,
  user: v
    .union(v.string(), v.object({ id: v.string() }))
    .nullable()
    .optional(),
  reusable: v.boolean().nullable().optional(),
  ephemeral: v.boolean().nullable().optional(),
  expiration: time,
});

/** A reply's text without its pre-auth keys' secrets, so that it can be kept to compare with the next. */
export const withoutSecrets = (body: string): string => body.replace(/"key"\s*:\s*"[^"]*"/g, '');

const wireNode = v.object({
  id,
  name: text,
  givenName: text,
  user: v.object({ id: v.string() }).nullable().optional(),
  ipAddresses: texts,
  machineKey: text,
  nodeKey: text,
  online: v.boolean().nullable().optional(),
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
  preAuthKey: wirePreAuthKey.nullable().optional(),
});

const wireRoute = v.object({
  id,
  node: v.object({ id: v.string() }).nullable().optional(),
  prefix: v.string(),
  advertised: v.boolean(),
  enabled: v.boolean(),
  isPrimary: v.boolean().nullable().optional(),
});

export type WireUser = v.Infer<typeof wireUser>;
export type WireNode = v.Infer<typeof wireNode>;
export type WireRoute = v.Infer<typeof wireRoute>;

export const usersReply = v.object({ users: v.array(wireUser) });
export const userReply = v.object({ user: wireUser });
export const nodesReply = v.object({ nodes: v.array(wireNode) });
export const nodeReply = v.object({ node: wireNode });
export const routesReply = v.object({ routes: v.array(wireRoute) });
export const policyReply = v.object({ policy: v.string(), updatedAt: time });
export const versionReply = v.object({ version: v.string() });
export const anyObjectReply = v.object({});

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

function toJoinKey(key: v.Infer<typeof wirePreAuthKey>, userIds: Map<string, string>): JoinKey {
  return {
    id: key.id ?? '',
    ownerId: (typeof key.user === 'string' ? userIds.get(key.user) : key.user?.id) ?? null,
    isReusable: key.reusable ?? false,
    isEphemeral: key.ephemeral ?? false,
    expiry: toMoment(key.expiration),
  };
}

export const toDeviceKeys = ({ machineKey, nodeKey }: WireNode): DeviceKeys => ({
  machineKey: machineKey ?? '',
  nodeKey: nodeKey?.slice(0, NODE_KEY_KEPT) ?? '',
});

function toNode(node: WireNode, userIds: Map<string, string>): TailnetNode {
  const ownerId = node.user?.id;
  const { machineKey, nodeKey } = toDeviceKeys(node);
  const forcedTags = node.forcedTags ?? [];
  const advertisedTags = (node.validTags ?? []).filter((tag) => !forcedTags.includes(tag));
  return {
    id: node.id,
    givenName: node.givenName || node.name || node.id,
    hostname: node.name ?? '',
    userId: !ownerId || ownerId === '0' || ownerId === TAGGED_DEVICES_ID ? null : ownerId,
    ipAddresses: node.ipAddresses ?? [],
    machineKey,
    nodeKey,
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

export type NodeRoutes = Pick<TailnetNode, 'availableRoutes' | 'approvedRoutes' | 'servedRoutes'>;

export function addRouteRow(routes: NodeRoutes, { prefix, advertised, enabled, isPrimary }: WireRoute): void {
  if (advertised) routes.availableRoutes.push(prefix);
  if (enabled) routes.approvedRoutes.push(prefix);
  // Exit routes are never primary, and disabling a route can leave it so.
  if (enabled && (isPrimary || isExitPrefix(prefix))) routes.servedRoutes.push(prefix);
}

/** Puts the separate routes resource of 0.23-0.25 into the nodes, where later releases keep it. */
export function toNodes(wireNodes: WireNode[], routes: WireRoute[], users: TailnetUser[]): TailnetNode[] {
  const userIds = new Map(users.map((user) => [keyOwnerName(user), user.id]));
  const nodes = wireNodes.map((node) => toNode(node, userIds));
  if (routes.length === 0) return nodes;
  const byId = new Map(nodes.map((node) => [node.id, node]));
  for (const route of routes) {
    const node = byId.get(route.node?.id ?? '');
    if (node) addRouteRow(node, route);
  }
  return nodes;
}
