import { createContext, use } from 'react';
import { t } from '@/localization';
import { directoryOf, type Directory } from '@/services/directory';
import { abilitiesOf, type Abilities } from '@/services/headscale/releases';
import { isStale } from '@/services/time';
import { useFollowed } from '@/stores/device/following';
import { answers, shownTailnet } from '@/stores/servers/queries';
import { serverById, savedServers } from '@/stores/servers/servers';
import type { Server } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { useNow } from '@/hooks/ui/useNow';

/**
 * The open server, as it was when it was opened. It comes from the route, so a screen can only ever
 * show its own server's data.
 */
export const OpenedServerContext = createContext<Server | null>(null);

function useOpened(): Server {
  const server = use(OpenedServerContext);
  if (!server) throw new Error(t.general.notFound);
  return server;
}

export const useServerId = (): string => useOpened().id;

function usePartOfServer<Part>(partOf: (server: Server) => Part): Part {
  const opened = useOpened();
  // A screen behind another outlasts its server for a moment.
  return useFollowed(savedServers, () => partOf(serverById(opened.id) ?? opened));
}

/** Every refresh changes it. What needs one field asks for that, and is redrawn less. */
export const useServer = (): Server => usePartOfServer((server) => server);

export const useServerField = <Name extends keyof Server>(name: Name): Server[Name] =>
  usePartOfServer((server) => server[name]);

export const useSavedServer = (serverId: string | undefined): Server | undefined =>
  useFollowed(savedServers, ({ servers }) => servers.find(({ id }) => id === serverId));

export const useAbilities = (): Abilities => abilitiesOf(useServerField('release'));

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
  const id = useServerId();
  const tailnet = useFollowed(answers, () => shownTailnet(id));
  const now = useNow(tailnet?.fetchedAt);
  return tailnet ? viewOf(tailnet, tailnet.serverTime + (now - tailnet.fetchedAt)) : null;
}
