import { targetOf } from '@/services/changes/targets';
import { checkConnection } from '@/services/connection/check';
import * as clients from '@/services/headscale/client';
import { followServers, followUp } from '@/stores/changes/followUp';
import { unfinishedIn } from '@/stores/changes/journal';
import { loadRecords, runChange } from '@/stores/changes/runner';
import { readSituation } from '@/stores/changes/situation';
import { useToast } from '@/stores/device/toast';
import { adoptServer } from '@/stores/servers/connections';
import { rereadTailnet, shownPolicy, shownTailnet } from '@/stores/servers/queries';
import { loadServers } from '@/stores/servers/servers';
import { resetDevice } from './device';
import { endpointFor } from './headscale';

// Lets a saved server be a fake in this process.
const standIns = new Map();
const { createHeadscaleClient } = clients;
jest
  .spyOn(clients, 'createHeadscaleClient')
  .mockImplementation((endpoint, release) =>
    createHeadscaleClient({ ...standIns.get(endpoint.baseUrl), ...endpoint }, release),
  );

followServers();
beforeEach(async () => {
  resetDevice();
  useToast.setState({ toasts: [] });
  await loadServers();
});

/** Adds a server to the app as an admin does, and drives the app's own commands. Takes `{ url, apiKey }` or `inProcess()`. */
export async function manage(server) {
  const endpoint = server.endpoint
    ? { ...server.endpoint, baseUrl: `https://hs${standIns.size}.test` }
    : endpointFor(server);
  standIns.set(endpoint.baseUrl, endpoint);
  const { findings } = await checkConnection(endpoint, new AbortController().signal, () => {});
  const id = await adoptServer(
    { label: 'Test', baseUrl: endpoint.baseUrl, isDemo: false },
    await endpoint.credentials(),
    findings,
  );
  await loadRecords(id);
  const policy = () => shownPolicy(id);
  /** Also waits for the read that follows a change. */
  async function run(change, options?) {
    const result = await runChange(id, change, options);
    if (result.awaitsRead) await rereadTailnet(id).then(() => followUp(id));
    return result;
  }
  return {
    id,
    policy,
    tailnet: () => shownTailnet(id),
    user: (name) => shownTailnet(id).users.find((user) => user.name === name),
    nodes: (...names) =>
      names.map((name) => targetOf(shownTailnet(id).nodes.find((node) => node.givenName === name))),
    run,
    finish: (change) => run(change, { resumes: true }),
    undo: (rename) => run({ kind: 'undoRename', rename }, { resumes: true }),
    savePolicy: (text, base = policy()) =>
      run({ kind: 'policy', base, text, isDraft: true, doneMessage: 'Policy saved' }),
    unfinished: () => unfinishedIn(id),
    /** Gives what the server holds, once the app has drawn its conclusions. */
    async refresh() {
      const situation = await readSituation(id, { kind: 'restorePolicy' });
      await followUp(id);
      return situation;
    },
  };
}

export const toasts = () => useToast.getState().toasts.map(({ message }) => message);

export const additionOf = (name, groups = []) => ({
  kind: 'add',
  user: { name },
  groups,
  newestUserAt: null,
  created: null,
});

export const renameOf = (user, newName, extra = {}) => ({
  kind: 'rename',
  user,
  newName,
  sharedWith: [],
  updatePolicy: true,
  ...extra,
});

export const removalOf = (user, nodes = [], extra = {}) => ({
  kind: 'remove',
  user,
  nodes,
  moveTo: null,
  expireMoved: false,
  deleteUser: true,
  updatePolicy: true,
  ...extra,
});

export const moveOf = (nodes, moveTo, extra = {}) => ({
  kind: 'move',
  nodes,
  moveTo,
  expireMoved: false,
  ...extra,
});

export const expiryOf = (nodes) => ({ kind: 'expire', nodes, user: null });

export const routeOf = ([node], prefix, approved) => ({ kind: 'route', node, prefixes: [prefix], approved });
