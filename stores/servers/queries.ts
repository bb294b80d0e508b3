import { QueryClient, queryOptions, type DataTag, type UseQueryOptions } from '@tanstack/react-query';
import { t } from '@/localization';
import type { Findings } from '@/services/connection/check';
import { diagnose } from '@/services/connection/diagnosis';
import { HeadscaleError, lostContact, statusAfter } from '@/services/headscale/errors';
import { isDifferentRelease } from '@/services/headscale/releases';
import { countTailnet } from '@/services/nodes/status';
import type { StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { clientOf } from './clients';
import { policyCopies, tailnetCopies } from './copies';
import { noteServer, serverById, storeServerNotes } from './servers';
import { noteSession, sessionOf } from './sessions';

// By default the library retries, and holds writes while offline to replay them later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', retry: false },
  },
});

/** The query cache, as a store for screens to follow. */
export const answers = {
  getState: () => queryClient,
  subscribe: (listener: () => void) => queryClient.getQueryCache().subscribe(listener),
};

function existing(serverId: string): Server {
  const server = serverById(serverId);
  if (!server) throw new Error(t.general.notFound);
  return server;
}

export function noteTailnet(
  serverId: string,
  { tailnet, release, responseMs }: Omit<Findings, 'policy'>,
): void {
  const before = existing(serverId).release;
  const changedFrom = isDifferentRelease(before, release) ? before : sessionOf(serverId).changedFrom;
  const onlineCount = countTailnet(tailnet, tailnet.serverTime).online;
  noteServer(serverId, { status: 'ok', release, responseMs, lastSyncAt: Date.now(), onlineCount });
  noteSession(serverId, { isIdentified: true, failure: null, failuresInARow: 0, changedFrom });
  if (tailnetCopies.keepIfNews(serverId, tailnet) || before.version !== release.version) storeServerNotes();
}

/** The one place where a server's status is decided: every other failure leads to this read. */
async function fetchTailnet(serverId: string, signal: AbortSignal): Promise<Tailnet> {
  const server = existing(serverId);
  const startedAt = Date.now();
  try {
    const { tailnet, release } = await clientOf(server).readTailnet({
      identify: !sessionOf(serverId).isIdentified,
      signal,
      shown: () => shownTailnet(serverId),
    });
    if (signal.aborted) return tailnet;
    noteTailnet(serverId, { tailnet, release, responseMs: Date.now() - startedAt });
    return tailnet;
  } catch (error) {
    if (error instanceof HeadscaleError && !signal.aborted) {
      noteServer(serverId, { status: statusAfter(error) });
      // An outage is how an upgrade looks from here.
      const failuresInARow = sessionOf(serverId).failuresInARow + 1;
      noteSession(serverId, {
        isIdentified: false,
        failure: diagnose(error, server.baseUrl),
        failuresInARow,
      });
    }
    throw error;
  }
}

/** The first part of every key is the server, so one server's reply can never show under another. */
type Query<T> = UseQueryOptions<T, Error, T, string[]> & { queryKey: DataTag<string[], T, Error> };

export const tailnetQuery = (serverId: string): Query<Tailnet> =>
  queryOptions({
    queryKey: [serverId, 'tailnet'],
    queryFn: ({ signal }) => fetchTailnet(serverId, signal),
    // The client has matched nodes by id. The library would go by position, and through all of them.
    structuralSharing: false,
  });

export const policyQuery = (serverId: string): Query<StoredPolicy> =>
  queryOptions({
    queryKey: [serverId, 'policy'],
    queryFn: async ({ signal }) => {
      const policy = await clientOf(existing(serverId))
        .readPolicy(signal)
        .catch((error: unknown) => {
          if (lostContact(error)) void refreshTailnet(serverId);
          throw error;
        });
      if (!signal.aborted) notePolicy(serverId, policy);
      return policy;
    },
  });

export const shownTailnet = (serverId: string): Tailnet | undefined =>
  queryClient.getQueryData(tailnetQuery(serverId).queryKey);

export const shownPolicy = (serverId: string): StoredPolicy | undefined =>
  queryClient.getQueryData(policyQuery(serverId).queryKey);

export const showTailnet = (serverId: string, tailnet: Tailnet): void =>
  void queryClient.setQueryData(tailnetQuery(serverId).queryKey, tailnet);

export function notePolicy(serverId: string, policy: StoredPolicy): void {
  queryClient.setQueryData(policyQuery(serverId).queryKey, policy);
  noteServer(serverId, { policyMode: policy.mode, policyReadAt: Date.now() });
  if (policyCopies.keepIfNews(serverId, policy)) storeServerNotes();
}

/** With 0, a clock that is set back would make the last answer pass for fresh. */
const ALWAYS_STALE = -Infinity;

/** Joins a read that is under way, so that refreshes never overlap. */
export const refreshTailnet = (serverId: string): Promise<void> =>
  queryClient.prefetchQuery({ ...tailnetQuery(serverId), staleTime: ALWAYS_STALE });

export const refreshPolicy = (serverId: string): Promise<void> =>
  queryClient.prefetchQuery({ ...policyQuery(serverId), staleTime: ALWAYS_STALE });

const newestReread = new Map<string, Promise<unknown>>();

/** Starts over, as a read under way may predate a write. Null when the server did not answer. */
export async function rereadTailnet(serverId: string): Promise<Tailnet | null> {
  const { queryKey } = tailnetQuery(serverId);
  let reread: Promise<unknown> | undefined = queryClient
    .cancelQueries({ queryKey })
    .then(() => refreshTailnet(serverId));
  newestReread.set(serverId, reread);
  await reread;
  // A later reread cancels this one, and its answer serves both.
  while (reread !== newestReread.get(serverId)) {
    reread = newestReread.get(serverId);
    await reread;
  }
  return serverById(serverId)?.status === 'ok' ? (shownTailnet(serverId) ?? null) : null;
}

export async function rereadPolicy(serverId: string): Promise<StoredPolicy | null> {
  await queryClient.cancelQueries(policyQuery(serverId));
  return queryClient.fetchQuery({ ...policyQuery(serverId), staleTime: ALWAYS_STALE }).catch(() => null);
}

/** No write goes out until this read has confirmed the release. */
export function reidentify(serverId: string): Promise<Tailnet | null> {
  noteSession(serverId, { isIdentified: false });
  return rereadTailnet(serverId);
}
