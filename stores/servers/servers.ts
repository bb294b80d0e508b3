import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import { serverIdIn, serversRecord } from '@/services/storage/catalog';
import { readRecord, removeRecord, removeRecordsWhere, writeRecord } from '@/services/storage/records';
import { eraseCredentialsExcept, readCredentials, storeCredentials } from '@/services/storage/secrets';
import type { Credentials, Server } from '@/types/server';

interface ServersState {
  state: 'loading' | 'ready' | 'unreadable';
  servers: Server[];
}

export type ServerDetails = Pick<
  Server,
  'label' | 'baseUrl' | 'release' | 'policyMode' | 'responseMs' | 'isDemo'
>;

export const savedServers = createStore<ServersState>(() => ({ state: 'loading', servers: [] }));

export const serverById = (id: string): Server | undefined =>
  savedServers.getState().servers.find((server) => server.id === id);

// A sweep that ran between storing a key and listing its server would erase that key.
const inOrder = pLimit(1);

const refsInUse = (): string[] => savedServers.getState().servers.map(({ keyRef }) => keyRef);

const patched =
  (id: string, patch: Partial<Server>) =>
  (servers: Server[]): Server[] =>
    servers.map((server) => (server.id === id ? { ...server, ...patch } : server));

const failedToStore = (error: unknown): never => {
  throw new Error(t.failure.storage(messageOf(error)));
};

/** Without the list there is no telling which keys are in use, so nothing may be written or swept. */
function requireReadableList(): void {
  if (savedServers.getState().state !== 'ready') throw new Error(t.servers.unreadable);
}

/** The stored list is the one truth: a change counts once it is written, and not before. */
async function commit(change: (servers: Server[]) => Server[]): Promise<void> {
  requireReadableList();
  await writeRecord(serversRecord, change(savedServers.getState().servers));
  savedServers.setState(({ servers }) => ({ servers: change(servers) }));
}

/** Erases what no listed server owns. What fails here, or is cut short by a kill, goes at the next start. */
async function sweep(): Promise<void> {
  const isOrphan = (key: string): boolean => {
    const owner = serverIdIn(key);
    return owner !== undefined && !serverById(owner);
  };
  await Promise.allSettled([eraseCredentialsExcept(refsInUse()), removeRecordsWhere(isOrphan)]);
}

export const loadServers = (): Promise<void> =>
  inOrder(async () => {
    const { state, data = [] } = await readRecord(serversRecord);
    if (state === 'unreadable') return savedServers.setState({ state, servers: [] });
    // How a server was last time says nothing of how it is now.
    savedServers.setState({
      state: 'ready',
      servers: data.map((server) => ({ ...server, status: 'unknown' })),
    });
    await sweep();
  });

/** Adds a server, or repoints the one with `existingId`. Its old key is erased only once the new one is in use. */
export const saveServer = (
  details: ServerDetails,
  credentials: Credentials,
  existingId?: string,
): Promise<string> =>
  inOrder(async () => {
    requireReadableList();
    const id = existingId ?? randomUUID();
    const now = Date.now();
    const before = serverById(id);
    try {
      const oldKey = before && (await readCredentials(before).catch(() => null))?.apiKey;
      const keyRef = await storeCredentials({ id, baseUrl: details.baseUrl }, credentials, refsInUse());
      const { keyAddedAt, keyExpiresAt } =
        before && oldKey === credentials.apiKey ? before : { keyAddedAt: now, keyExpiresAt: null };
      const fields = {
        ...details,
        keyRef,
        keyAddedAt,
        keyExpiresAt,
        headerNames: credentials.headers.map(({ name }) => name),
        status: 'ok' as const,
      };
      const added = {
        ...fields,
        id,
        createdAt: now,
        lastSyncAt: null,
        policyReadAt: null,
        onlineCount: null,
      };
      await commit(existingId ? patched(id, fields) : (servers) => [...servers, added]);
      return id;
    } finally {
      await sweep();
    }
  }).catch(failedToStore);

/** Stores what the admin has noted about a server, which needs no test. */
export const amendServer = (
  id: string,
  notes: Partial<Pick<Server, 'label' | 'keyExpiresAt'>>,
): Promise<void> => inOrder(commit, patched(id, notes)).catch(failedToStore);

export const removeServer = (id: string): Promise<void> =>
  inOrder(async () => {
    await commit((servers) => servers.filter((server) => server.id !== id));
    await sweep();
  }).catch(failedToStore);

/** Shows what a request found out. */
export function noteServer(id: string, patch: Partial<Server>): void {
  savedServers.setState(({ servers }) => ({
    servers: replaceEqualDeep(servers, patched(id, patch)(servers)),
  }));
}

/** What cannot be stored is found out again. */
export function storeServerNotes(): void {
  if (inOrder.pendingCount === 0) inOrder(commit, (servers) => servers).catch(() => undefined);
}

/** The only way past an unreadable list, and only on the admin's word. */
export async function eraseServers(): Promise<void> {
  await removeRecord(serversRecord);
  await loadServers();
}
