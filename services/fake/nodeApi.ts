import { EXIT_PREFIXES } from '@/services/nodes/routes';
import { restoreAtRestart, tellEngine } from './engine';
import { nowOn, numericId, Refusal, UNSET_TIME, type ApiRoute, type FakeNode, type FakeState } from './state';
import { userNamed, userWithId } from './userApi';
import { nodeOnWire, nodesOnWire, ROUTES_PER_NODE, routesOnWire } from './wire';

function nodeWithId({ minor, nodes }: FakeState, segment: unknown, isUpdate = false): FakeNode {
  const id = numericId(segment, 'node_id');
  const node = id === 0 && minor <= 26 ? nodes[0] : nodes.find((candidate) => candidate.id === id);
  if (node) return node;
  if (minor <= 26) throw new Refusal('record not found');
  if (!isUpdate) throw new Refusal('node not found', 404, 5);
  throw new Refusal(`node ${minor === 27 ? 'not found' : 'no longer exists'} in NodeStore: ${id}`);
}

function checkName({ minor, nodes }: FakeState, node: FakeNode, name: string): void {
  const isValid =
    (minor >= 29 ? /^[A-Za-z0-9-]{1,63}$/ : /^[a-z0-9.-]{1,63}$/).test(name) &&
    (minor <= 24 || minor >= 29 || name.length >= 2) &&
    (minor <= 26 || !/^[.-]|[.-]$/.test(name));
  if (!isValid) throw new Refusal(`renaming node: "${name}" is not a valid DNS label`);
  if (nodes.some((other) => other.name === name && (minor <= 26 || other !== node))) {
    throw new Refusal(`${minor >= 28 ? 'node ' : ''}name is not unique: ${name}`);
  }
}

/** These releases save neither an expiry nor an emptied list. */
const savesPartly = ({ minor }: FakeState): boolean => minor === 27 || minor === 28;

const withExitPair = (prefixes: string[]): string[] =>
  [
    ...new Set(prefixes.flatMap((prefix) => (EXIT_PREFIXES.includes(prefix) ? EXIT_PREFIXES : [prefix]))),
  ].sort();

const switchRoute = (verb: 'enable' | 'disable'): ApiRoute => ({
  route: `POST /routes/:/${verb}`,
  until: 25,
  answer({ nodes }, { params: [segment] }) {
    const id = numericId(segment, 'route_id');
    const node = nodes.find((candidate) => candidate.id === Math.floor(id / ROUTES_PER_NODE));
    const prefix = node?.routes[id % ROUTES_PER_NODE];
    if (!node || !prefix) throw new Refusal('record not found');
    const switched = withExitPair([prefix]);
    node.approved = [
      ...node.approved.filter((other) => !switched.includes(other)),
      ...(verb === 'enable' ? switched : []),
    ];
    return {};
  },
});

/** A write to one node, which answers with that node. */
const update = (
  route: string,
  change: (node: FakeNode, ...call: Parameters<ApiRoute['answer']>) => void,
): ApiRoute => ({
  route,
  answer(state, request) {
    const node = nodeWithId(state, request.params[0], true);
    change(node, state, request);
    return { node: { ...nodeOnWire(state, node), ...(state.minor <= 26 && { online: false }) } };
  },
});

/** Approving routes is the one write whose refusals are a 400. */
const asBadRequest = ({ route, answer }: ApiRoute): ApiRoute => ({
  route,
  answer(state, request) {
    try {
      return answer(state, request);
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(error.message, 400, 3) : error;
    }
  },
});

export const nodeApi: ApiRoute[] = [
  {
    route: 'GET /node',
    answer(state, { query }) {
      const filter = query.get('user') ? userNamed(state, query.get('user')) : null;
      const nodes = state.nodes.filter(
        ({ owner, tags }) => !filter || (owner === filter.id && (state.minor <= 28 || tags.length === 0)),
      );
      return { nodes: nodesOnWire(state, nodes) };
    },
  },
  {
    route: 'GET /node/:',
    answer: (state, { params }) => ({ node: nodeOnWire(state, nodeWithId(state, params[0])) }),
  },
  {
    route: 'DELETE /node/:',
    answer(state, { params }) {
      const node = nodeWithId(state, params[0]);
      state.nodes.splice(state.nodes.indexOf(node), 1);
      if (node.online && (state.minor === 27 || state.minor === 28)) state.deletedRouters.push(node);
      tellEngine(state, 'nodeDeleted');
      return {};
    },
  },
  update('POST /node/:/rename/:', (node, state, { params: [, name = ''] }) => {
    checkName(state, node, name);
    node.name = name;
  }),
  update('POST /node/:/expire', (node, state, { query }) => {
    if (savesPartly(state)) restoreAtRestart(state, node, { expiry: node.expiry });
    const chosen = state.minor >= 27 ? query.get('expiry') : null;
    const isNever = state.minor >= 29 && query.get('disableExpiry') === 'true';
    node.expiry = isNever ? UNSET_TIME : (chosen ?? new Date(nowOn(state)).toISOString());
  }),
  {
    ...update('POST /node/:/user', (node, state, { query, body }) => {
      const owner =
        state.minor >= 26
          ? userWithId(state, body.user)
          : userNamed(state, state.minor === 23 ? query.get('user') : body.user);
      Object.assign(node, { owner: owner.id, ownerName: owner.name });
    }),
    until: 27,
  },
  {
    ...asBadRequest(
      update('POST /node/:/approve_routes', (node, state, { body }) => {
        const approved = withExitPair((body.routes as string[] | undefined) ?? []);
        if (approved.length > 0) delete state.onDisk[node.id]?.approved;
        else if (savesPartly(state)) restoreAtRestart(state, node, { approved: node.approved });
        node.approved = approved;
      }),
    ),
    since: 26,
  },
  { route: 'GET /routes', until: 25, answer: (state) => ({ routes: routesOnWire(state, state.nodes) }) },
  {
    route: 'GET /node/:/routes',
    until: 25,
    answer: (state, { params }) => ({ routes: routesOnWire(state, [nodeWithId(state, params[0])]) }),
  },
  switchRoute('enable'),
  switchRoute('disable'),
];
