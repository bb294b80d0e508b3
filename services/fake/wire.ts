import { TAGGED_DEVICES_ID } from '@/services/headscale/replies';
import { EXIT_PREFIXES } from '@/services/nodes/routes';
import { permittedTags } from './matching';
import { addressesOf, newUser, UNSET_TIME, type FakeNode, type FakeState, type FakeUser } from './state';

const TAGGED_DEVICES = newUser(Number(TAGGED_DEVICES_ID), {
  name: 'tagged-devices',
  displayName: 'Tagged Devices',
  createdAt: UNSET_TIME,
});

export function userOnWire(
  { minor }: FakeState,
  { id, name, createdAt, displayName, email, provider, providerId }: FakeUser,
): object {
  if (minor === 23) return { id: String(id), name, createdAt };
  const listedName = minor >= 28 ? name || email || providerId : name;
  return {
    id: String(id),
    name: listedName,
    createdAt,
    displayName,
    email,
    providerId,
    provider,
    profilePicUrl: '',
  };
}

const keyFor = (id: number, salt: number): string =>
  Array.from({ length: 8 }, (_, word) =>
    (Math.imul(id * 8 + word + salt, 2654435761) >>> 0).toString(16).padStart(8, '0'),
  ).join('');

function ownerOnWire(
  state: FakeState,
  node: FakeNode,
  owner: FakeUser | undefined,
  inList: boolean,
): object | null {
  if (state.minor >= 28 && node.tags.length > 0) {
    if (inList) return userOnWire(state, TAGGED_DEVICES);
    if (state.minor >= 29) return null;
  }
  // From 0.27 a node keeps the name that its owner had when it was loaded.
  return owner ? userOnWire(state, state.minor >= 27 ? { ...owner, name: node.ownerName } : owner) : null;
}

function preAuthKeyOnWire(state: FakeState, { id, preAuthKey, createdAt }: FakeNode): object | null {
  if (!preAuthKey) return null;
  const { reusable = false, ephemeral = false, expiration = UNSET_TIME } = preAuthKey;
  const owner = state.users.find((user) => user.id === preAuthKey.owner);
  return {
    id: String(preAuthKey.id ?? id),
    user: state.minor <= 25 ? owner?.email || owner?.name || '' : owner ? userOnWire(state, owner) : null,
    key: state.minor <= 27 ? `preauth-secret-${id}` : 'hskey-auth-AbCdEfGhIjKl-***',
    reusable,
    ephemeral,
    used: !reusable,
    expiration,
    createdAt,
    aclTags: [],
  };
}

const routesInEffect = ({ approved, routes }: FakeNode): string[] =>
  approved.filter((prefix) => routes.includes(prefix));

/** The one node that serves each subnet. Up to 0.25 an offline router keeps the role if no other can take it. */
export function primaryRouters({ minor, nodes, deletedRouters }: FakeState): Map<string, FakeNode> {
  const primaries = new Map<string, FakeNode>();
  const connected = [...nodes, ...deletedRouters].filter(({ online }) => online).sort((a, b) => a.id - b.id);
  for (const node of [...connected, ...(minor <= 25 ? nodes : [])]) {
    for (const prefix of routesInEffect(node))
      if (!primaries.has(prefix) && !EXIT_PREFIXES.includes(prefix)) primaries.set(prefix, node);
  }
  return primaries;
}

export const routesServedBy = (node: FakeNode, primaries: Map<string, FakeNode>): string[] =>
  routesInEffect(node).filter((prefix) => EXIT_PREFIXES.includes(prefix) || primaries.get(prefix) === node);

/** What only the list of nodes knows. */
interface Listing {
  owners: Map<number, FakeUser>;
  primaries: Map<string, FakeNode>;
}

export function nodeOnWire(state: FakeState, node: FakeNode, listing?: Listing): object {
  const { minor } = state;
  const { id, tags, routes, approved } = node;
  const inList = listing !== undefined;
  const owner = listing?.owners.get(node.owner) ?? state.users.find((user) => user.id === node.owner);
  const permitted = inList ? permittedTags(state, node) : [];
  return {
    id: String(id),
    machineKey: `mkey:${keyFor(id, 0)}`,
    nodeKey: `nodekey:${keyFor(id, 1e6)}`,
    discoKey: `discokey:${keyFor(id, 2e6)}`,
    ipAddresses: addressesOf(node),
    name: node.hostname,
    givenName: node.name,
    user: ownerOnWire(state, node, owner, inList),
    lastSeen: node.lastSeen,
    expiry: node.expiry,
    preAuthKey: preAuthKeyOnWire(state, node),
    createdAt: node.createdAt,
    registerMethod: node.preAuthKey ? 'REGISTER_METHOD_AUTH_KEY' : 'REGISTER_METHOD_CLI',
    online: node.online,
    ...(minor >= 28
      ? { tags }
      : {
          forcedTags: tags,
          invalidTags:
            inList && minor === 23 ? node.requestTags.filter((tag) => !permitted.includes(tag)) : [],
          validTags: inList && minor >= 24 ? [...new Set([...permitted, ...tags])] : permitted,
        }),
    ...(minor >= 26 && {
      approvedRoutes: approved,
      availableRoutes: routes,
      subnetRoutes: listing ? routesServedBy(node, listing.primaries) : [],
    }),
  };
}

export function nodesOnWire(state: FakeState, nodes: FakeNode[]): object[] {
  const owners = new Map(state.users.map((user) => [user.id, user]));
  const listing = { owners, primaries: primaryRouters(state) };
  return nodes.map((node) => nodeOnWire(state, node, listing));
}

/** Route rows are numbered by their node, which leaves room for this many on each. */
export const ROUTES_PER_NODE = 1000;

export function routesOnWire(state: FakeState, nodes: FakeNode[]): object[] {
  const primaries = primaryRouters(state);
  return nodes.flatMap((node) =>
    node.routes.map((prefix, index) => ({
      id: String(node.id * ROUTES_PER_NODE + index),
      node: { ...nodeOnWire(state, node), online: false, preAuthKey: null },
      prefix,
      advertised: true,
      enabled: node.approved.includes(prefix),
      isPrimary: primaries.get(prefix) === node,
      createdAt: node.createdAt,
      updatedAt: node.createdAt,
      deletedAt: null,
    })),
  );
}
