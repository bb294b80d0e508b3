import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { t } from '@/localization';
import { directoryOf, type Directory } from '@/services/directory';
import { abilitiesOf, type Abilities } from '@/services/headscale/releases';
import { isStale } from '@/services/time';
import { tailnetQuery } from '@/stores/servers/queries';
import { useServers } from '@/stores/servers/servers';
import type { Server } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { useLateWhenHidden } from '@/hooks/ui/useLateWhenHidden';
import { useNow } from '@/hooks/ui/useNow';

/** The open server. It comes from the route, so a screen can only ever show its own server's data. */
export const OpenServerContext = createContext<Server | null>(null);

export function useServer(): Server {
  const server = use(OpenServerContext);
  if (!server) throw new Error(t.general.notFound);
  return server;
}

export const useSavedServer = (serverId: string | undefined): Server | undefined =>
  useServers(({ servers }) => servers.find(({ id }) => id === serverId));

export function useAbilities(): Abilities {
  const { release } = useServer();
  return useMemo(() => abilitiesOf(release), [release]);
}

export interface TailnetView {
  tailnet: Tailnet;
  directory: Directory;
  /** By the server's clock. */
  now: number;
  /** Too old to say who is online now. */
  isStale: boolean;
}

const viewOf = (tailnet: Tailnet, now: number): TailnetView => ({
  tailnet,
  now,
  isStale: isStale(tailnet.serverTime, now),
  // Only when asked for: the overview opens without it.
  get directory() {
    return directoryOf(tailnet);
  },
});

/** Null while there is neither a cached copy nor an answer. */
export function useTailnet(): TailnetView | null {
  const { data } = useQuery({ ...tailnetQuery(useServer().id), enabled: false });
  const tailnet = useLateWhenHidden(data);
  const now = useNow(tailnet?.fetchedAt);
  return tailnet ? viewOf(tailnet, tailnet.serverTime + (now - tailnet.fetchedAt)) : null;
}
